import {
  channelSchema,
  collections,
  compareCursors,
  getDirectChannelId,
  timestampSchema,
  type Message,
} from '@clubroom/domain';
import { pick } from 'es-toolkit';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { messageType } from '../../../functions/src/content/contentTypes';
import { handleContentWrite } from '../../../functions/src/content/handleContentWrite';
import {
  parseDocument,
  toTimestamp,
  type DocumentChange,
} from '../../../functions/src/core/documents';
import { buildMessage } from '../../builders/message';
import { recordChange } from '../../support/recordChange';
import { triggerlessContext } from '../../support/triggerlessContext';

const { firestore } = triggerlessContext;

const operationsArbitrary = fc.array(
  fc.record({
    type: fc.constantFrom('create', 'edit', 'delete'),
    targetIndex: fc.nat(),
    messageId: fc.uuid(),
    /** Each of the event's two deliveries waits for this many later writes. */
    deliveryDelays: fc.tuple(fc.nat(8), fc.nat(8)),
  }),
  { minLength: 5, maxLength: 9 },
);

type Operations = typeof operationsArbitrary extends fc.Arbitrary<infer T> ? T : never;

function planWrites(operations: Operations, channelId: string, senderId: string) {
  const liveMessages = new Map<string, Message>();
  const writes = operations.map(({ type, targetIndex, messageId }, index) => {
    const committedAt = 1000 + index;
    const before =
      type === 'create'
        ? null
        : ([...liveMessages.values()][targetIndex % liveMessages.size] ?? null);
    // Pairs of messages share a timestamp.
    const createdAt = committedAt - (index % 2);
    const changes =
      before && type === 'delete'
        ? { text: '', deletedAt: committedAt }
        : { text: `Text ${index}` };
    const after = {
      ...(before ?? buildMessage({ id: messageId, channelId, senderId, createdAt })),
      ...changes,
    };
    if (after.deletedAt === null) liveMessages.set(after.id, after);
    else liveMessages.delete(after.id);
    return after;
  });
  return { writes, newestMessages: [...liveMessages.values()].sort(compareCursors).reverse() };
}

test('replaying events twice and shuffled gives the same channel state', async () => {
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const [senderId, recipientId] = [randomUUID(), randomUUID()];
    const channelId = getDirectChannelId(senderId, recipientId);
    const prefReference = firestore.doc(
      collections.chatPrefs.getDocumentPath(recipientId, channelId),
    );
    await prefReference.set({
      memberId: recipientId,
      channelId,
      archived: true,
      archivedAt: 1,
      mutedUntil: null,
    });
    const { writes, newestMessages } = planWrites(operations, channelId, senderId);
    const [newestMessage] = newestMessages;
    const deliveries = writes.flatMap((_, index) =>
      (operations[index]?.deliveryDelays ?? []).map((delay) => ({
        writeIndex: index,
        dueIndex: Math.min(index + delay, writes.length - 1),
      })),
    );

    const changes: DocumentChange[] = [];
    for (const [index, message] of writes.entries()) {
      const reference = firestore.doc(collections.messages.getDocumentPath(channelId, message.id));
      const data = { ...message, createdAt: toTimestamp(message.createdAt) };
      changes.push(await recordChange(reference, () => reference.set(data)));
      for (const { writeIndex } of deliveries
        .filter(({ dueIndex }) => dueIndex === index)
        .reverse()) {
        await handleContentWrite(triggerlessContext, messageType, changes[writeIndex]);
      }
    }

    const channel = parseDocument(
      await firestore.doc(`channels/${channelId}`).get(),
      channelSchema,
    );
    expect(channel).toMatchObject({
      id: channelId,
      kind: 'direct',
      memberIds: [senderId, recipientId].sort(),
      groupId: null,
      lastMessage: newestMessage
        ? { ...pick(newestMessage, ['id', 'senderId', 'text', 'createdAt']), attachment: null }
        : null,
      recentMessages: newestMessages.map((message) =>
        pick(message, ['id', 'senderId', 'createdAt']),
      ),
    });
    expect(channel?.updatedAt).toBeGreaterThan(
      timestampSchema.parse(changes.at(-1)?.after.updateTime),
    );
    expect((await prefReference.get()).get('archived')).toBe(false);
  });

  await fc.assert(property, { seed: 4, numRuns: 8, endOnFailure: true });
});
