import { DAY_MS } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import { createRulesChat, type RulesChat, type RulesMember } from './createRulesChat';

const TYPING = { typingAt: serverTimestamp() };
const RECEIPT = { readAt: new Date(2020, 0, 1) };

function getStates({ channelId }: RulesChat, { firestore }: RulesMember) {
  return collection(firestore, 'channels', channelId, 'participantStates');
}

function listStates(chat: RulesChat, caller: RulesMember) {
  return getDocs(query(getStates(chat, caller), limit(2)));
}

function mergeState(chat: RulesChat, caller: RulesMember, changes: object, ownerId = caller.id) {
  return setDoc(doc(getStates(chat, caller), ownerId), changes, { merge: true });
}

test('a participant writes only their own state, and both read it', async () => {
  const chat = await createRulesChat('direct');
  for (const changes of [TYPING, RECEIPT, { typingAt: null }]) {
    await assertSucceeds(mergeState(chat, chat.sender, changes));
    await assertFails(mergeState(chat, chat.recipient, changes, chat.sender.id));
  }
  await assertSucceeds(listStates(chat, chat.recipient));
});

test('non-members and suspended participants neither read nor write', async () => {
  const chat = await createRulesChat('direct');
  for (const caller of chat.nonMembers) {
    await assertFails(listStates(chat, caller));
    await assertFails(mergeState(chat, caller, TYPING));
  }
  await chat.suspendMember(chat.sender);
  await assertFails(listStates(chat, chat.sender));
  await assertFails(mergeState(chat, chat.sender, TYPING));
});

test('a state holds only a past readAt and the server time as typingAt', async () => {
  const chat = await createRulesChat('direct');
  const tomorrow = new Date(Date.now() + DAY_MS);
  for (const changes of [
    { readAt: tomorrow },
    { readAt: 'now' },
    { typingAt: tomorrow },
    { text: 'Hello' },
  ]) {
    await assertFails(mergeState(chat, chat.sender, changes));
  }
});

test('a receipt never moves back', async () => {
  const chat = await createRulesChat('direct');
  for (const changes of [RECEIPT, RECEIPT, { readAt: new Date(2021, 0, 1) }])
    await assertSucceeds(mergeState(chat, chat.sender, changes));
  await assertFails(mergeState(chat, chat.sender, RECEIPT));
});

test('a blocked member sends no typing signal', async () => {
  const chat = await createRulesChat('direct');
  await chat.blockSender();
  await assertFails(mergeState(chat, chat.sender, TYPING));
});

test('a group chat has no participant states', async () => {
  const chat = await createRulesChat('group');
  await assertFails(mergeState(chat, chat.sender, RECEIPT));
  await assertFails(listStates(chat, chat.sender));
});
