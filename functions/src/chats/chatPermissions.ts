import {
  acceptsNewChat,
  accountSchema,
  collections,
  DEFAULT_MEMBER_SETTINGS,
  getDirectChannelId,
  listMultiChannelIds,
  MAX_MULTI_CHATS_PER_MEMBER,
  memberSettingsSchema,
  type Account,
} from '@clubroom/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocument } from '../core/documents';
import { readChannel } from './readChannel';

interface Recipient {
  account: Account;
  acceptsSender: boolean;
  hasBlockedSender: boolean;
}

async function readRecipient(
  firestore: Firestore,
  reader: Firestore | Transaction,
  sender: Account,
  memberId: string,
): Promise<Recipient | null> {
  const [accountSnapshot, settingsSnapshot, blockSnapshot] = await reader.getAll(
    firestore.doc(collections.accounts.getDocumentPath(memberId)),
    firestore.doc(collections.memberSettings.getDocumentPath(memberId)),
    firestore.doc(collections.blocks.getDocumentPath(memberId, sender.id)),
  );
  const account = parseDocument(accountSnapshot, accountSchema);
  const settings = parseDocument(settingsSnapshot, memberSettingsSchema) ?? DEFAULT_MEMBER_SETTINGS;
  return (
    account && {
      account,
      acceptsSender: acceptsNewChat(account, settings.newChatPolicy, sender),
      hasBlockedSender: blockSnapshot?.exists === true,
    }
  );
}

export function isChatLimitReached(account: Account): boolean {
  return listMultiChannelIds(account).length >= MAX_MULTI_CHATS_PER_MEMBER;
}

/** Returns those of `memberIds` whom `sender` cannot add to a multi-person chat. */
export async function listRefusedMemberIds(
  firestore: Firestore,
  transaction: Transaction,
  sender: Account,
  memberIds: string[],
): Promise<string[]> {
  const recipients = await Promise.all(
    memberIds.map((memberId) => readRecipient(firestore, transaction, sender, memberId)),
  );
  return memberIds.filter((_, index) => {
    const recipient = recipients[index];
    return (
      recipient?.account.status !== 'active' ||
      !recipient.acceptsSender ||
      recipient.hasBlockedSender ||
      isChatLimitReached(recipient.account)
    );
  });
}

export const getDirectChatPermission: CallableHandler<'getDirectChatPermission'> = async (
  { firestore },
  { input: { memberId }, caller },
) => {
  const [recipient, channel] = await Promise.all([
    readRecipient(firestore, firestore, caller, memberId),
    readChannel(firestore, getDirectChannelId(caller.id, memberId)),
  ]);
  // To a moved account, an earlier chat counts as new.
  const isExistingChat = channel?.memberIds?.includes(caller.id) ?? false;
  return { isAllowed: isExistingChat || (recipient?.acceptsSender ?? true) };
};
