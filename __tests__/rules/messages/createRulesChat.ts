import { randomUUID } from 'node:crypto';
import { collections, getDirectChannelId } from '@clubroom/domain';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { createRulesMember, getFirestoreAs, seedDocuments } from '../../support/rules';

export type RulesMember = Awaited<ReturnType<typeof createRulesMember>>;

export function buildMessageData(channelId: string, senderId: string, overrides = {}) {
  return {
    channelId,
    senderId,
    text: 'Hello',
    attachments: [],
    replyToId: null,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    editedAt: null,
    deletedAt: null,
    ...overrides,
  };
}

export const DELETION = {
  text: '',
  attachments: [],
  deletedAt: serverTimestamp(),
  updatedAt: serverTimestamp(),
};

/** Creates a chat of two members with one message from `sender`, and the callers without access. */
export async function createRulesChat(kind: 'direct' | 'group') {
  const groupId = randomUUID();
  const [sender, recipient, nonMember, organizationAdmin] = await Promise.all([
    createRulesMember({ groupIds: [groupId] }),
    createRulesMember({ groupIds: [groupId], adminGroupIds: [groupId] }),
    createRulesMember(),
    createRulesMember({ isOrganizationAdmin: true }),
    seedDocuments({ [`groups/${groupId}`]: { visibility: 'public' } }),
  ]);
  const channelId = kind === 'group' ? groupId : getDirectChannelId(sender.id, recipient.id);
  const messageId = randomUUID();
  const messagePath = collections.messages.getDocumentPath(channelId, messageId);
  await setDoc(doc(sender.firestore, messagePath), buildMessageData(channelId, sender.id));

  return {
    sender,
    recipient,
    nonMembers: [
      nonMember,
      organizationAdmin,
      { id: randomUUID(), firestore: getFirestoreAs(null) },
    ],
    channelId,
    messageId,
    messagePath,
    blockSender: () =>
      seedDocuments({ [collections.blocks.getDocumentPath(recipient.id, sender.id)]: {} }),
    suspendMember: ({ id }: RulesMember) =>
      createRulesMember({ id, status: 'suspended', groupIds: [groupId] }),
  };
}

export type RulesChat = Awaited<ReturnType<typeof createRulesChat>>;
