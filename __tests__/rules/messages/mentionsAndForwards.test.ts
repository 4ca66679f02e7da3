import {
  collections,
  createMentionToken,
  EVERYONE_MENTION_ID,
  MAX_MENTION_COUNT,
  MAX_TEXT_LENGTH,
} from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createRulesMember } from '../../support/rules';
import { buildMessageData, createRulesChat, DELETION, type RulesChat } from './createRulesChat';

const EDIT = { text: 'Hello again', editedAt: serverTimestamp(), updatedAt: serverTimestamp() };
const mentionIds = Array.from({ length: MAX_MENTION_COUNT }, () => randomUUID());

let chat: RulesChat;
beforeAll(async () => {
  chat = await createRulesChat('group');
});

async function createMessage(overrides: object, sender = chat.sender) {
  const { channelId } = chat;
  const reference = doc(
    sender.firestore,
    collections.messages.getDocumentPath(channelId, randomUUID()),
  );
  await setDoc(reference, buildMessageData(channelId, sender.id, overrides));
  return reference;
}

test('each mention counts as one character of the text limit', async () => {
  const text =
    mentionIds.map(createMentionToken).join('') + '😀'.repeat(MAX_TEXT_LENGTH - MAX_MENTION_COUNT);
  await assertSucceeds(createMessage({ text, mentionIds }));
  await assertFails(createMessage({ text: `${text}x`, mentionIds }));
});

test.each([
  ['too many ids', [...mentionIds, randomUUID()]],
  ['a name', ['Ada Sample']],
  ['a map', [{ id: randomUUID() }]],
  ['no list', randomUUID()],
])('denies mentionIds with %s', (_name, value) =>
  assertFails(createMessage({ mentionIds: value })),
);

test('an edit changes mentionIds, and a deletion must remove them', async () => {
  const reference = await createMessage({});
  await assertSucceeds(updateDoc(reference, { ...EDIT, mentionIds }));
  await assertFails(updateDoc(reference, DELETION));
  await assertSucceeds(updateDoc(reference, { ...DELETION, mentionIds: deleteField() }));
});

test("only a group's admin mentions everyone, and can still edit it after stepping down", async () => {
  const groupIds = [chat.channelId];
  const mention = { mentionIds: [EVERYONE_MENTION_ID] };
  const admin = await createRulesMember({ groupIds, adminGroupIds: groupIds });
  for (const roles of [{}, { moderatorGroupIds: groupIds }, { isOrganizationAdmin: true }])
    await assertFails(createMessage(mention, await createRulesMember({ groupIds, ...roles })));
  await assertFails(updateDoc(await createMessage({}), { ...EDIT, ...mention }));

  const reference = await assertSucceeds(createMessage(mention, admin));
  await createRulesMember({ id: admin.id, groupIds });
  await assertSucceeds(updateDoc(reference, { ...EDIT, ...mention }));
});

test('a forward can be deleted but neither edited nor unmarked', async () => {
  await assertFails(createMessage({ isForwarded: 'Ada' }));
  const reference = await createMessage({ isForwarded: true });
  await assertFails(updateDoc(reference, EDIT));
  await assertFails(updateDoc(reference, { ...EDIT, isForwarded: deleteField() }));
  await assertSucceeds(updateDoc(reference, DELETION));
});

test("not even a group's admin writes pins directly", async () => {
  const reference = doc(
    chat.recipient.firestore,
    collections.channels.getDocumentPath(chat.channelId),
  );
  await assertFails(setDoc(reference, { pins: [] }, { merge: true }));
});
