import { randomUUID } from 'node:crypto';
import { collections, type Channel, type ChatNotice } from '@clubroom/domain';
import { without } from 'es-toolkit';
import {
  FieldPath,
  FieldValue,
  type DocumentData,
  type Transaction,
} from 'firebase-admin/firestore';
import { recordDeletion } from '../collections/recordDeletion';
import type { FunctionsContext } from '../core/FunctionsContext';
import { enqueueNotification } from '../notifications/notificationQueue';

/** One change of a multi-person chat. All server timestamps of its commit are equal. */
export interface ChatChange {
  context: FunctionsContext;
  transaction: Transaction;
  channelId: string;
  actorId: string;
}

/** Merges `fields` into the channel and shows `notice` in its conversation. */
export function writeChatChange(
  { context: { firestore }, transaction, channelId, actorId }: ChatChange,
  notice: ChatNotice,
  fields: DocumentData,
): void {
  const now = FieldValue.serverTimestamp();
  const channelFields = { ...fields, updatedAt: now };
  transaction.set(firestore.doc(collections.channels.getDocumentPath(channelId)), channelFields, {
    mergeFields: Object.keys(channelFields),
  });
  transaction.create(firestore.doc(collections.messages.getDocumentPath(channelId, randomUUID())), {
    channelId,
    senderId: actorId,
    notice,
    text: '',
    attachments: [],
    replyToId: null,
    createdAt: now,
    updatedAt: now,
    editedAt: null,
  });
}

function writeHistoryStart(
  { context, transaction, channelId }: ChatChange,
  memberId: string,
  value: FieldValue,
): void {
  const account = context.firestore.doc(collections.accounts.getDocumentPath(memberId));
  transaction.update(account, new FieldPath('chatHistoryStarts', channelId), value);
}

/** Gives `memberIds` access from this commit on, and notifies them. */
export function writeJoins(change: ChatChange, memberIds: string[]): void {
  const { context, transaction, channelId, actorId } = change;
  for (const memberId of memberIds)
    writeHistoryStart(change, memberId, FieldValue.serverTimestamp());
  enqueueNotification(context, transaction, {
    type: 'chatParticipantAdded',
    parameters: { channelId },
    audience: { type: 'chat', channelId, memberIds },
    actorId,
    groupId: null,
  });
}

/** The last departure sets `closedAt`, by which the schedule deletes the chat with its files. */
export function writeDeparture(change: ChatChange, channel: Channel, memberId: string): void {
  const { context, transaction, channelId, actorId } = change;
  const memberIds = without(channel.memberIds ?? [], memberId);
  writeChatChange(
    change,
    { type: memberId === actorId ? 'left' : 'removed', memberIds: [memberId] },
    { memberIds, ...(memberIds.length === 0 && { closedAt: FieldValue.serverTimestamp() }) },
  );
  writeHistoryStart(change, memberId, FieldValue.delete());
  // Un-archiving by a later message would disclose to a former participant when it was sent.
  transaction.delete(
    context.firestore.doc(collections.chatPrefs.getDocumentPath(memberId, channelId)),
  );
  recordDeletion(transaction, context.firestore, collections.chatPrefs, memberId);
}

/** Returns the update that removes the name of a chat without a notice. */
export function createNameRemovalFields(): DocumentData {
  return { name: null, namedBy: null, updatedAt: FieldValue.serverTimestamp() };
}
