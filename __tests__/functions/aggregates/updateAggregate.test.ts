import { randomUUID } from 'node:crypto';
import { collections, messageSchema, type Message } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { aggregates } from '../../../functions/src/aggregates/aggregates';
import { updateAggregate } from '../../../functions/src/aggregates/updateAggregate';
import { parseDocument, type DocumentChange } from '../../../functions/src/core/documents';
import { buildMessage } from '../../builders/message';
import { adminFirestore } from '../../support/admin';
import { recordChange } from '../../support/recordChange';
import { triggerlessContext } from '../../support/triggerlessContext';
import { waitUntil } from '../../support/waitUntil';

const deliverEvent = (change: DocumentChange) =>
  updateAggregate(aggregates.messageReactionCounts, change);

async function createMessage(
  overrides: Partial<Message> = {},
  firestore = triggerlessContext.firestore,
) {
  const message = buildMessage({ channelId: randomUUID(), createdAt: 1000, ...overrides });
  const { id: messageId, channelId } = message;
  await writeMessages([message], firestore);
  const reference = firestore.doc(collections.messages.getDocumentPath(channelId, messageId));
  return {
    reference,
    readMessage: async () => parseDocument(await reference.get(), messageSchema),
    writeReaction: (memberId: string, emoji: string | null) =>
      recordChange(
        firestore.doc(collections.reactions.getDocumentPath(channelId, messageId, memberId)),
        (reaction) => (emoji ? reaction.set({ messageId, memberId, emoji }) : reaction.delete()),
      ),
  };
}

test('the trigger follows added, changed and removed reactions', async () => {
  const { readMessage, writeReaction } = await createMessage({}, adminFirestore);
  const waitForCounts = (expected: object) =>
    waitUntil(async () => expect((await readMessage())?.reactionCounts).toEqual(expected));

  await Promise.all([writeReaction('ada', '👍'), writeReaction('ben', '👍')]);
  await waitForCounts({ '👍': 2 });
  await writeReaction('ben', '❤️');
  await waitForCounts({ '👍': 1, '❤️': 1 });
  await writeReaction('ada', null);
  await waitForCounts({ '❤️': 1 });

  const message = await readMessage();
  expect(message?.updatedAt).toBeGreaterThan(1000);
  expect(message?.editedAt).toBeNull();
});

test('one write settles a backlog of events', async () => {
  const { reference, readMessage, writeReaction } = await createMessage();
  const changes = await Promise.all(range(30).map((index) => writeReaction(`m${index}`, '👍')));
  await deliverEvent(changes[0]);
  const { updateTime } = await reference.get();

  await Promise.all(changes.map(deliverEvent));
  expect((await reference.get()).updateTime).toEqual(updateTime);
  expect((await readMessage())?.reactionCounts).toEqual({ '👍': 30 });
});

test('concurrent additions and removals end at the exact count', async () => {
  const { readMessage, writeReaction } = await createMessage();
  await Promise.all(
    range(60).map(async (index) => {
      await deliverEvent(await writeReaction(`m${index}`, '👍'));
      if (index % 3 === 0) await deliverEvent(await writeReaction(`m${index}`, null));
    }),
  );
  expect((await readMessage())?.reactionCounts).toEqual({ '👍': 40 });
});

test('changes that cancel out still advance updatedAt', async () => {
  const { readMessage, writeReaction } = await createMessage();
  await deliverEvent(await writeReaction('ada', '👍'));
  const previousMessage = await readMessage();

  await writeReaction('ada', null);
  await deliverEvent(await writeReaction('mei', '👍'));
  const message = await readMessage();
  expect(message?.reactionCounts).toEqual(previousMessage?.reactionCounts);
  expect(message?.updatedAt).toBeGreaterThan(previousMessage?.updatedAt ?? Infinity);
});

test('a late event neither changes a deleted message nor recreates a missing one', async () => {
  const { reference, readMessage, writeReaction } = await createMessage({ deletedAt: 1000 });
  const change = await writeReaction('ada', '👍');
  await deliverEvent(change);
  expect(await readMessage()).toMatchObject({ updatedAt: 1000 });

  await reference.delete();
  await deliverEvent(change);
  expect(await readMessage()).toBeNull();
});
