import { randomUUID } from 'node:crypto';
import { REACTION_EMOJIS } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { createRulesChat, DELETION, type RulesChat, type RulesMember } from './createRulesChat';

function getReference(
  { channelId, messageId }: RulesChat,
  caller: RulesMember,
  ownerId = caller.id,
) {
  return doc(caller.firestore, 'channels', channelId, 'reactions', `${messageId}_${ownerId}`);
}

function setReaction(chat: RulesChat, caller: RulesMember, overrides = {}, ownerId = caller.id) {
  return setDoc(getReference(chat, caller, ownerId), {
    messageId: chat.messageId,
    memberId: ownerId,
    emoji: '👍',
    ...overrides,
  });
}

describe.each(['direct', 'group'] as const)('reactions in a %s chat', (kind) => {
  test('a participant sets, changes and removes only their own', async () => {
    const chat = await createRulesChat(kind);
    const { sender, recipient } = chat;
    for (const emoji of REACTION_EMOJIS)
      await assertSucceeds(setReaction(chat, recipient, { emoji }));
    await assertSucceeds(getDoc(getReference(chat, sender, recipient.id)));
    await assertFails(setReaction(chat, sender, {}, recipient.id));
    await assertFails(setReaction(chat, sender, { memberId: sender.id }, recipient.id));
    await assertFails(deleteDoc(getReference(chat, sender, recipient.id)));
    await assertSucceeds(deleteDoc(getReference(chat, recipient)));
  });

  test('non-members and suspended participants neither read nor react', async () => {
    const chat = await createRulesChat(kind);
    await setReaction(chat, chat.recipient);
    for (const caller of [...chat.nonMembers, await chat.suspendMember(chat.sender)]) {
      await assertFails(getDoc(getReference(chat, caller, chat.recipient.id)));
      await assertFails(setReaction(chat, caller));
    }
  });
});

test('a reaction has exactly its fields and one of the emojis', async () => {
  const chat = await createRulesChat('direct');
  for (const overrides of [
    { emoji: '💩' },
    { emoji: 'Hello' },
    { count: 5 },
    { messageId: randomUUID() },
  ]) {
    await assertFails(setReaction(chat, chat.recipient, overrides));
  }
});

test('a missing or deleted message takes no reaction', async () => {
  const chat = await createRulesChat('direct');
  await assertFails(setReaction({ ...chat, messageId: randomUUID() }, chat.recipient));
  await updateDoc(doc(chat.sender.firestore, chat.messagePath), DELETION);
  await assertFails(setReaction(chat, chat.recipient));
});

test('a blocked member can only withdraw a reaction', async () => {
  const chat = await createRulesChat('direct');
  await setReaction(chat, chat.sender);
  await chat.blockSender();
  await assertFails(setReaction(chat, chat.sender, { emoji: '😂' }));
  await assertSucceeds(deleteDoc(getReference(chat, chat.sender)));
  await assertFails(setReaction(chat, chat.sender));
});
