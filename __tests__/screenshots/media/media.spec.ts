import { getDirectChannelId, MINUTE_MS } from '@clubroom/domain';
import { noop } from 'es-toolkit';
import {
  createPdfFile,
  createPhotoFile,
  readVideoFile,
} from '../../../dev/media/samples/sampleFiles';
import { storeSampleAttachments, type Sample } from '../../../dev/media/samples/storeSamples';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildMessage } from '../../builders/message';
import { HTML_FILE, UPLOAD_FAILURE_PATTERN, waitForPlayback } from '../../e2e/media/mediaFixtures';
import {
  attachFiles,
  chooseProfilePhoto,
  expectImageLoaded,
  openAttachmentSource,
  setPermission,
} from '../../e2e/media/mediaHelpers';
import { createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';
import { setUploadFailure } from '../../support/devServer';

test('attachments, viewers and the recorder', async ({ openApp, expectedErrors }) => {
  expectedErrors.push(UPLOAD_FAILURE_PATTERN);
  const member = await createTestMember({ displayName: 'Ines Sample' });
  const other = await createTestMember({ displayName: 'Jonas Example' });
  const channelId = getDirectChannelId(member.id, other.id);
  const rows: [senderId: string, text: string, samples: Sample[]][] = [
    [other.id, 'From the weekend', ['sunrise', 'campfire', 'trail', 'lighthouse', 'garden']],
    [member.id, '', ['video']],
    [other.id, '', [{ file: HTML_FILE }]],
    [member.id, '', [{ pdf: 'Winter programme' }]],
  ];
  for (const [index, [senderId, text, samples]] of rows.entries()) {
    const attachments = await storeSampleAttachments(senderId, samples);
    await writeMessages([
      buildMessage({
        channelId,
        senderId,
        text,
        attachments,
        createdAt: Date.now() - (rows.length - index) * MINUTE_MS,
      }),
    ]);
  }
  const page = await openApp(member, { path: `/chats/${channelId}` });
  await expectImageLoaded(getButton(page, 'Play video'));
  await captureScreen(page, 'chat-attachments');

  await getButton(page, 'Photo 2 of 5').click();
  await expect(page.getByRole('img', { name: 'Photo', exact: true })).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
  await captureScreen(page, 'photo-viewer');
  await getButton(page, 'Back').click();

  await getButton(page, 'Play video').click();
  await waitForPlayback(page);
  await captureScreen(page, 'video-viewer');
  await getButton(page, 'Back').click();

  await page.getByRole('button', { name: 'Open Winter programme.pdf' }).click();
  await expect(page.frameLocator('iframe').getByText('Order of the evening')).toBeVisible();
  await captureScreen(page, 'pdf-viewer');
  await getButton(page, 'Back').click();

  const outage = { status: 503, headers: { 'access-control-allow-origin': '*' } };
  await page.route('**/media/objects/**', (route) => route.fulfill(outage), { times: 1 });
  await page.getByRole('button', { name: 'Open Winter programme.pdf' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'pdf-unavailable');
  await getButton(page, 'Back').click();

  await getButton(page, 'Add attachment').click();
  await captureScreen(page, 'attachment-sources');
  await setPermission(page, 'camera', 'denied');
  await getButton(page, 'Record a video').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'permission-denied');
  await getButton(page, 'Not now').click();

  await setPermission(page, 'camera', 'granted');
  await openAttachmentSource(page, 'Record a video');
  await expect(getButton(page, 'Start recording')).toBeEnabled();
  await captureScreen(page, 'recorder');
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00 / 3:00');
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Retake')).toBeVisible();
  await captureScreen(page, 'recorder-review');
  await getButton(page, 'Retake').click();
  await getButton(page, 'Close').click();

  await attachFiles(page, 'Choose a video', [await readVideoFile()]);
  await attachFiles(page, 'Choose files', [await createPdfFile('Agenda')]);
  await expect(getButton(page, 'Send')).toBeEnabled();
  await setUploadFailure(member.id, true);
  await attachFiles(page, 'Choose photos', [await createPhotoFile('clubhouse')]);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await page.route('**/media/objects/uploads/**', noop);
  await attachFiles(page, 'Choose photos', [await createPhotoFile('books')]);
  await expect(page.getByRole('progressbar', { name: 'Uploading books.jpg' })).toBeVisible();
  await captureScreen(page, 'uploads');

  const profilePage = await openApp(member);
  await profilePage.getByRole('tab', { name: 'Profile' }).click();
  await getButton(profilePage, 'Edit profile').click();
  await chooseProfilePhoto(profilePage, await createPhotoFile('lighthouse'));
  await expect(getButton(profilePage, 'Retry')).toBeVisible();
  await captureScreen(profilePage, 'profile-photo-failed');
});
