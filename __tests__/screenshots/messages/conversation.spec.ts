import { collections, DAY_MS, MINUTE_MS, type Message } from '@clubroom/domain';
import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildMessage } from '../../builders/message';
import {
  createDirectChat,
  getComposer,
  getMessage,
  openMessageMenu,
  sendMessage,
  writeReadCursor,
} from '../../e2e/messages/conversationHelpers';
import { expectImageLoaded } from '../../e2e/media/mediaHelpers';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

function createMessageBuilder(channelId: string) {
  return (sender: { id: string }, ageMs: number, text: string, overrides: Partial<Message> = {}) =>
    buildMessage({
      channelId,
      senderId: sender.id,
      text,
      createdAt: Date.now() - ageMs,
      updatedAt: Date.now(),
      ...overrides,
    });
}

test('direct conversation', async ({ openApp, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const { mei, ada, channelId, path } = await createDirectChat();
  const buildSample = createMessageBuilder(channelId);
  const quotedMessage = buildSample(mei, DAY_MS + MINUTE_MS, 'Of course. Here is the programme.');
  const programme = buildSample(mei, DAY_MS, '', {
    attachments: await storeSampleAttachments(mei.id, [{ pdf: 'Winter programme' }]),
    reactionCounts: { '👍': 1 },
  });
  await writeMessages([
    buildSample(ada, DAY_MS + 8 * MINUTE_MS, 'Hi! I just joined. Is Thursday open to new members?'),
    quotedMessage,
    programme,
    buildSample(ada, 2 * MINUTE_MS, 'Thank you, that helps a lot.', {
      replyToId: quotedMessage.id,
      editedAt: Date.now(),
    }),
    buildSample(ada, MINUTE_MS, 'Perfect, see you at seven!'),
  ]);
  await writeReadCursor(mei.id, programme);
  const page = await openApp(mei, { path });
  await expect(page.getByText('2 unread messages')).toBeVisible();
  await captureScreen(page, 'direct');

  await openMessageMenu(page, 'see you at seven');
  await captureScreen(page, 'message-menu');
  await getButton(page, 'React with ❤️').click();
  await expect
    .poll(
      async () => (await adminFirestore.collection(`channels/${channelId}/reactions`).get()).size,
    )
    .toBe(1);

  await adminFirestore.doc(collections.blocks.getDocumentPath(ada.id, mei.id)).set({});
  await sendMessage(page, 'Shall I bring anything?');
  await expect(getButton(page, 'Retry sending')).toBeVisible();
  await page.context().setOffline(true);
  await sendMessage(page, 'I’ll save you a seat');
  await openMessageMenu(page, 'see you at seven');
  await getButton(page, 'Reply').click();
  await getComposer(page).fill('Seven it is');
  await captureScreen(page, 'offline');
});

test('group conversation', async ({ openApp }) => {
  const { mei, ada } = await createDirectChat();
  const noor = await createTestMember({ displayName: 'Noor Example', isOrganizationAdmin: true });
  const tom = await createTestMember({ displayName: 'Tom Tester' });
  const { id: channelId } = await createTestGroup({
    admins: [noor],
    members: [mei, ada, tom],
    name: 'Trail Runners',
  });
  await adminFirestore
    .doc(collections.blocks.getDocumentPath(mei.id, tom.id))
    .set({ memberId: mei.id, blockedMemberId: tom.id, createdAt: new Date() });
  const page = await openApp(mei, { path: `/chats/${channelId}` });
  await expect(page.getByText('Everyone in the group can read this chat.')).toBeVisible();
  await captureScreen(page, 'empty');

  const buildSample = createMessageBuilder(channelId);
  await writeMessages([
    buildSample(noor, 30 * MINUTE_MS, 'The route for Saturday is up: example.org/routes/lake'),
    buildSample(noor, 29 * MINUTE_MS, 'From this morning', {
      attachments: await storeSampleAttachments(noor.id, ['sunrise', 'trail']),
      reactionCounts: { '❤️': 3, '😮': 1 },
    }),
    buildSample(tom, 20 * MINUTE_MS, 'Too steep for me'),
    buildSample(ada, 12 * MINUTE_MS, '🎉'),
    buildSample(ada, 11 * MINUTE_MS, '', { deletedAt: Date.now() }),
    buildSample(mei, 5 * MINUTE_MS, 'Count me in. North gate at nine?'),
  ]);
  await expectImageLoaded(
    getMessage(page, 'From this morning').getByRole('button', { name: 'Photo 1' }),
  );
  await captureScreen(page, 'group');

  await adminFirestore.doc(`accounts/${mei.id}`).update({ groupIds: [] });
  await expect(page.getByText('This chat is closed')).toBeVisible();
  await captureScreen(page, 'closed');
});
