import { buildAttachment } from '../../builders/attachment';
import { createTestGroup } from '../../support/admin';
import { readChannel } from '../../support/chats';
import { createCaller, readData } from '../admin/adminHelpers';
import {
  publishPost,
  readReports,
  REPORT_FORM,
  sendMessage,
  waitForTriggers,
} from './contentHelpers';

test('a post with a malformed attachment is reported and removed like any other', async () => {
  const [admin, author] = await Promise.all([createCaller(), createCaller()]);
  const group = await createTestGroup({ admins: [admin], members: [author] });
  const { documentPath } = await publishPost(author, group.id, { text: 'Spam', attachments: [0] });

  await admin.call('reportContent', { ...REPORT_FORM, documentPath });
  await admin.call('removeContent', { documentPath });

  expect(await readReports(documentPath)).toMatchObject([{ text: 'Spam', attachments: [] }]);
  expect(await readData(documentPath)).toMatchObject({ text: '', isRemovedByAdmin: true });
});

test('oversized attachment data does not persist, from a creation or an edit', async () => {
  const [sender, recipient] = await Promise.all([createCaller(), createCaller()]);
  const photo = buildAttachment();
  const padding = 'x'.repeat(20_000);
  const attachments = [{ ...photo, padding }, buildAttachment({ fileName: padding }), 0];
  const { documentPath, editContent } = await sendMessage(sender, recipient, { attachments });
  await waitForTriggers();
  const message = await readData(documentPath);
  expect(message?.attachments).toEqual([photo]);
  expect(await readChannel(message?.channelId as string)).toMatchObject({
    lastMessage: { text: 'Hello' },
  });

  await editContent({ attachments });
  await waitForTriggers();
  expect((await readData(documentPath))?.attachments).toEqual([photo]);
});
