import { randomUUID } from 'node:crypto';
import { collections } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { createRulesMember, seedDocuments } from '../../support/rules';
import { buildMessageData, DELETION } from './createRulesChat';

const HISTORY_START = new Timestamp(1_700_000_000, 2000);
const BEFORE_HISTORY_START = new Timestamp(1_700_000_000, 1000);

/** Stores two messages of the reader with a reaction each: at the start, and 1 µs before it. */
async function createCutOffChat() {
  const channelId = randomUUID();
  const reactorId = randomUUID();
  const { id: readerId, firestore } = await createRulesMember({
    groupIds: [channelId],
    chatHistoryStarts: { [channelId]: HISTORY_START },
  });
  await seedDocuments({ [collections.groups.getDocumentPath(channelId)]: {} });
  const reactions = collection(firestore, collections.reactions.getPath(channelId));

  async function seedMessage(createdAt: Timestamp) {
    const messageId = randomUUID();
    const path = collections.messages.getDocumentPath(channelId, messageId);
    const reactionPath = collections.reactions.getDocumentPath(channelId, messageId, reactorId);
    await seedDocuments({
      [path]: buildMessageData(channelId, readerId, { createdAt, updatedAt: Timestamp.now() }),
      [reactionPath]: { messageId, memberId: reactorId, emoji: '👍' },
    });
    const ownReaction = doc(reactions, `${messageId}_${readerId}`);
    return {
      reference: doc(firestore, path),
      reactionOperations: [
        () => getDoc(doc(firestore, reactionPath)),
        () => getDoc(ownReaction),
        () => getDocs(query(reactions, where('messageId', '==', messageId))),
        () => setDoc(ownReaction, { messageId, memberId: readerId, emoji: '👍' }),
      ],
    };
  }

  return {
    account: doc(firestore, collections.accounts.getDocumentPath(readerId)),
    messages: collection(firestore, collections.messages.getPath(channelId)),
    reactions,
    earlierMessage: await seedMessage(BEFORE_HISTORY_START),
    firstMessage: await seedMessage(HISTORY_START),
  };
}

test('a message is readable from the history start on, even if an earlier one was edited since', async () => {
  const { earlierMessage, firstMessage, messages } = await createCutOffChat();
  await assertSucceeds(getDoc(firstMessage.reference));
  await assertSucceeds(getDoc(doc(messages, randomUUID())));
  await assertFails(getDoc(earlierMessage.reference));
});

test('a page, a change query and a count need a filter at or after the history start', async () => {
  const { messages } = await createCutOffChat();
  const history = query(messages, where('createdAt', '>=', HISTORY_START));
  expect((await getDocs(query(history, orderBy('createdAt', 'desc')))).size).toBe(1);
  expect((await getDocs(query(history, orderBy('updatedAt')))).size).toBe(1);
  expect((await getCountFromServer(history)).data().count).toBe(1);

  for (const deniedQuery of [
    messages,
    query(messages, where('createdAt', '>=', BEFORE_HISTORY_START)),
    query(messages, where('updatedAt', '>=', HISTORY_START)),
  ]) {
    await assertFails(getDocs(deniedQuery));
    await assertFails(getCountFromServer(deniedQuery));
  }
});

test('reactions are read and set only on messages from the history start on', async () => {
  const { earlierMessage, firstMessage, reactions } = await createCutOffChat();
  for (const runOperation of firstMessage.reactionOperations) await assertSucceeds(runOperation());
  for (const runOperation of earlierMessage.reactionOperations) await assertFails(runOperation());
  await assertFails(getDocs(reactions));
});

test('a member deletes an own earlier message, but cannot change the history start', async () => {
  const { account, earlierMessage } = await createCutOffChat();
  await assertSucceeds(updateDoc(earlierMessage.reference, DELETION));
  await assertFails(updateDoc(account, { chatHistoryStarts: {} }));
});
