import { collections } from '@clubroom/domain';
import { createPdfFile, createPhotoFile } from '../../../dev/media/samples/sampleFiles';
import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildMessage } from '../../builders/message';
import { adminFirestore, createTestGroup } from '../../support/admin';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test, VIEWPORTS } from '../../support/browser';
import { getChatRow, swipeRow } from '../chats/chatHelpers';
import {
  attachFiles,
  expectImageLoaded,
  getDraftAttachments,
  setPermission,
} from '../media/mediaHelpers';
import {
  createDirectChat,
  getComposer,
  getMessage,
  getStatus,
  scrollToMessage,
  sendMessage,
  setVisibilityState,
  startVoiceMessage,
  writeHistory,
  writeReadCursor,
} from './conversationHelpers';

test('a voice message is recorded, survives an interruption and a restart, and is sent', async ({
  openApp,
}) => {
  const { mei, ada, path } = await createDirectChat();
  const page = await openApp(mei, { path });

  await test.step('a denied microphone explains itself', async () => {
    await setPermission(page, 'microphone', 'denied');
    await getButton(page, 'Record a voice message').click();
    await expect(page.getByRole('dialog')).toContainText('to record voice messages');
    await getButton(page, 'Not now').click();
    await setPermission(page, 'microphone', 'granted');
  });

  await startVoiceMessage(page);
  await getButton(page, 'Delete recording').click();
  await expect(getComposer(page)).toBeVisible();

  await startVoiceMessage(page, 2);
  await setVisibilityState(page, 'hidden');
  await expect(getButton(page, 'Play voice message')).toBeVisible();
  await page.goto(path);
  await getButton(page, 'Play voice message').click();
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await getButton(page, 'Send').click();
  await expect(getStatus(page, '', 'Sent')).toBeVisible();

  const recipientPage = await openApp(ada, { path });
  await getButton(recipientPage, 'Play voice message').click();
  await expect(recipientPage.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await getButton(recipientPage, 'Back').click();
  await expect(recipientPage.getByText('Voice message')).toBeVisible();
});

test('a voice message seeks, and keeps playing while its row is scrolled away', async ({
  openApp,
}) => {
  const { mei, channelId, path } = await createDirectChat();
  await writeHistory(channelId, mei.id, 80);
  const attachments = await storeSampleAttachments(mei.id, ['voice']);
  const message = buildMessage({
    channelId,
    senderId: mei.id,
    text: 'The tune',
    attachments,
    createdAt: Date.now(),
  });
  await writeMessages([message]);
  await writeReadCursor(mei.id, message);
  const page = await openApp(mei, { path });
  const slider = page.getByRole('slider');
  await slider.click();
  await expect(slider).toHaveAttribute('aria-valuetext', /^0:1[12] of 0:24$/);
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(0, (await slider.boundingBox())!.y + 22, { steps: 20 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuenow', '0');

  await getButton(page, 'Play voice message').click();
  await scrollToMessage(page, 'Note 1.', -2000);
  await scrollToMessage(page, 'The tune', 2000);
  await expect(slider).not.toHaveAttribute('aria-valuenow', '0');
  await getButton(page, '1× speed').click();
  await getButton(page, 'Pause voice message').click();
  await expect(getButton(page, '1.5× speed')).toBeVisible();
});

test('a voice message keeps playing when a touch on the chat list preloads another chat', async ({
  openApp,
}) => {
  const { mei, ada, channelId, path } = await createDirectChat();
  const group = await createTestGroup({ admins: [mei] });
  const attachments = await storeSampleAttachments(ada.id, ['voice']);
  await writeMessages([buildMessage({ channelId, senderId: ada.id, attachments })]);
  const page = await openApp(mei, { path, viewport: VIEWPORTS.landscape });
  await getButton(page, 'Play voice message').click();

  await swipeRow(getChatRow(page, group.name));
  await expect(getButton(page, 'Mute')).toBeVisible();
  await expect(getButton(page, 'Pause voice message')).toBeVisible();
});

test('voice, a photo and a file sent offline survive a restart and arrive in order', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const { mei, channelId, path } = await createDirectChat();
  await writeHistory(channelId, mei.id, 1);
  const page = await openApp(mei, { path });
  await expect(getMessage(page, 'Note 1.')).toBeVisible();
  await page.context().setOffline(true);
  await startVoiceMessage(page);
  await getButton(page, 'Send').click();
  await attachFiles(page, 'Choose photos', [await createPhotoFile('lake')]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await attachFiles(page, 'Choose files', [await createPdfFile('Route')]);
  await expect(getDraftAttachments(page)).toHaveCount(2);
  await sendMessage(page, 'From the lake');
  await sendMessage(page, 'See you');

  // The page itself needs a connection to load, so only the uploads stay blocked.
  await page.route('**/createUploadUrl', (route) => route.abort('internetdisconnected'));
  await page.context().setOffline(false);
  await page.goto(path);
  const photoMessage = getMessage(page, 'From the lake');
  await expect(photoMessage).toContainText('Waiting to upload');
  await expectImageLoaded(photoMessage.getByRole('button', { name: 'Photo 1 of 1' }));

  await page.unrouteAll();
  await expect(getStatus(page, 'See you', 'Sent')).toBeVisible();
  const { docs } = await adminFirestore
    .collection(collections.messages.getPath(channelId))
    .orderBy('createdAt')
    .get();
  expect(docs.slice(1).map((message) => message.data())).toMatchObject([
    { attachments: [{ kind: 'voice' }] },
    { attachments: [{ kind: 'photo', width: 1200 }, { fileName: 'Route.pdf' }] },
    { text: 'See you' },
  ]);
});
