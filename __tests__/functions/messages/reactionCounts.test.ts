import { randomUUID } from 'node:crypto';
import { collections, getDirectChannelId, messageSchema, type Message } from '@clubroom/domain';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { parseDocument } from '../../../functions/src/core/documents';
import { updateReactionCounts } from '../../../functions/src/messages/updateReactionCounts';
import { buildMessage } from '../../builders/message';
import { adminFirestore, functionsContext } from '../../support/admin';
import { waitUntil } from '../../support/waitUntil';

async function createMessage(overrides: Partial<Message> = {}) {
  const senderId = randomUUID();
  const channelId = getDirectChannelId(senderId, randomUUID());
  const message = buildMessage({ channelId, senderId, createdAt: 1000, ...overrides });
  await writeMessages([message]);
  const getReaction = (memberId: string) =>
    adminFirestore.doc(`channels/${channelId}/reactions/${message.id}_${memberId}`);
  return {
    readMessage: async () =>
      parseDocument(
        await adminFirestore.doc(collections.messages.getDocumentPath(channelId, message.id)).get(),
        messageSchema,
      ),
    setReaction: (memberId: string, emoji: string) =>
      getReaction(memberId).set({ messageId: message.id, memberId, emoji }),
    removeReaction: (memberId: string) => getReaction(memberId).delete(),
    replayEvent: () => updateReactionCounts(functionsContext, channelId, message.id),
  };
}

test('the trigger follows added, changed and removed reactions, and a replay writes nothing', async () => {
  const { readMessage, setReaction, removeReaction, replayEvent } = await createMessage();
  const waitForCounts = (expected: object) =>
    waitUntil(async () => expect((await readMessage())?.reactionCounts).toEqual(expected));

  await Promise.all([setReaction('ada', '👍'), setReaction('ben', '👍')]);
  await waitForCounts({ '👍': 2 });
  await setReaction('ben', '❤️');
  await waitForCounts({ '👍': 1, '❤️': 1 });
  await removeReaction('ada');
  await waitForCounts({ '❤️': 1 });

  const message = await readMessage();
  expect(message?.updatedAt).toBeGreaterThan(1000);
  expect(message?.editedAt).toBeNull();
  await replayEvent();
  expect(await readMessage()).toEqual(message);
});

test('a late event leaves a deleted message unchanged', async () => {
  const { readMessage, setReaction, replayEvent } = await createMessage({
    text: '',
    deletedAt: 1000,
  });
  await setReaction('ada', '👍');
  await replayEvent();
  expect(await readMessage()).toMatchObject({ updatedAt: 1000 });
});

test('a late event does not recreate the message of a deleted group', async () => {
  const [channelId, messageId] = [randomUUID(), randomUUID()];
  await updateReactionCounts(functionsContext, channelId, messageId);
  expect(
    (await adminFirestore.doc(collections.messages.getDocumentPath(channelId, messageId)).get())
      .exists,
  ).toBe(false);
});
