import { MINUTE_MS } from '@clubroom/domain';
import { createPhotoFile } from '../../../dev/media/samples/sampleFiles';
import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildMessage } from '../../builders/message';
import { attachFiles } from '../../e2e/media/mediaHelpers';
import { createDirectChat, startVoiceMessage } from '../../e2e/messages/conversationHelpers';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('voice messages and queued attachments', async ({ openApp, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const { mei, ada, channelId, path } = await createDirectChat();
  const messages = [ada, mei].map(async ({ id: senderId }, index) =>
    buildMessage({
      channelId,
      senderId,
      text: '',
      attachments: await storeSampleAttachments(senderId, ['voice']),
      createdAt: Date.now() - (5 - index) * MINUTE_MS,
    }),
  );
  await writeMessages(await Promise.all(messages));
  const page = await openApp(mei, { path });
  await expect(page.getByRole('slider')).toHaveCount(2);
  for (const slider of await page.getByRole('slider').all()) await slider.click();
  await getButton(page, '1× speed').first().click();
  await captureScreen(page, 'voice');

  await startVoiceMessage(page, 3);
  await captureScreen(page, 'voice-recording');
  await page.context().setOffline(true);
  await getButton(page, 'Stop and listen').click();
  await expect(page.getByRole('slider')).toHaveCount(3);
  await captureScreen(page, 'voice-review');

  await getButton(page, 'Send').click();
  await attachFiles(page, 'Choose photos', [await createPhotoFile('lake')]);
  await getButton(page, 'Send').click();
  await expect(page.getByText('Waiting to upload')).toHaveCount(2);
  await captureScreen(page, 'queued-attachments');
});
