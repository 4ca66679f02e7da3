import { randomUUID } from 'node:crypto';
import { collections, getDirectChannelId, NEW_CHAT_POLICIES } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { createRulesMember, seedDocuments } from '../../support/rules';
import { buildMessageData } from './createRulesChat';

const [groupId, otherGroupId] = [randomUUID(), randomUUID()];

it.each(NEW_CHAT_POLICIES)('a member can store the policy %s', async (newChatPolicy) => {
  const { id, firestore } = await createRulesMember();
  await assertSucceeds(setDoc(doc(firestore, `memberSettings/${id}`), { newChatPolicy }));
});

it.each([
  {
    description: 'any member, with the policy everyone',
    newChatPolicy: 'everyone',
    isAllowed: true,
  },
  { description: 'a member without a group', isAllowed: false },
  {
    description: 'the admin of another group',
    account: { groupIds: [otherGroupId], adminGroupIds: [otherGroupId] },
    isAllowed: false,
  },
  {
    description: 'a member of a shared group',
    account: { groupIds: [otherGroupId, groupId] },
    isAllowed: true,
  },
  { description: 'an organization admin', account: { isOrganizationAdmin: true }, isAllowed: true },
  { description: 'a member of an existing conversation', hasChannel: true, isAllowed: true },
])(
  'a direct message and typing by $description: isAllowed=$isAllowed',
  async ({ newChatPolicy = 'sharedGroups', account, hasChannel, isAllowed }) => {
    const [sender, recipient] = await Promise.all([
      createRulesMember(account),
      createRulesMember({ groupIds: [groupId] }),
    ]);
    const channelId = getDirectChannelId(sender.id, recipient.id);
    await seedDocuments({
      [`memberSettings/${recipient.id}`]: { newChatPolicy },
      ...(hasChannel && { [`channels/${channelId}`]: {} }),
    });

    const assertResult = isAllowed ? assertSucceeds : assertFails;
    const messagePath = collections.messages.getDocumentPath(channelId, randomUUID());
    const statePath = collections.participantStates.getDocumentPath(channelId, sender.id);
    await assertResult(
      setDoc(doc(sender.firestore, messagePath), buildMessageData(channelId, sender.id)),
    );
    await assertResult(setDoc(doc(sender.firestore, statePath), { typingAt: serverTimestamp() }));
  },
);
