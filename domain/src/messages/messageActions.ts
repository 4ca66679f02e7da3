import { compact } from 'es-toolkit/array/compact';
import type { Account } from '../auth/account';
import { getChannelKind, isChannelParticipant } from '../chats/channel';
import type { Group } from '../groups/group';
import { canModerateGroup } from '../groups/groupPermissions';
import { isReportable } from '../revision';
import type { Message } from './message';

export const MAX_SELECTED_MESSAGE_COUNT = 30;
export const MAX_FORWARD_CHAT_COUNT = 5;

export type MessageAction =
  | 'retry'
  | 'react'
  | 'reply'
  | 'forward'
  | 'copy'
  | 'edit'
  | 'pin'
  | 'unpin'
  | 'select'
  | 'report'
  | 'delete'
  | 'remove'
  | 'sanction'
  | 'discard';

export interface MessageViewer {
  memberId: string;
  /** False in a closed chat. */
  canWrite: boolean;
  /** Also true where only moderators can write. */
  canReact: boolean;
  canModerate: boolean;
  canSanction: boolean;
  canPin: boolean;
  canForward: boolean;
}

/** `status` is a message's delivery status, which is null for an incoming one. */
export function isMessageSent(status: string | null): boolean {
  return status !== 'failed' && status !== 'pending';
}

/** Any participant pins, but in a group's chat only its admins and moderators. */
export function canPinMessages(account: Account, channelId: string): boolean {
  return getChannelKind(channelId) === 'group'
    ? canModerateGroup(account, channelId)
    : isChannelParticipant(account, channelId);
}

/** Returns false for the chat of a hidden group, and of one that is unknown. */
export function isForwardingAllowed(
  channelId: string,
  group: Pick<Group, 'visibility'> | null | undefined,
): boolean {
  return getChannelKind(channelId) !== 'group' || (group?.visibility ?? 'hidden') !== 'hidden';
}

/** Returns what `viewer` may do with `message`, in menu order. `status` is its delivery status. */
export function listMessageActions(
  { senderId, text, poll, deletedAt, isForwarded, isPinned }: Message & { isPinned: boolean },
  status: string | null,
  { memberId, canWrite, canReact, canModerate, canSanction, canPin, canForward }: MessageViewer,
  nowMs: number,
): MessageAction[] {
  const isOwn = senderId === memberId;
  if (deletedAt !== null) return !isOwn && isReportable({ deletedAt }, nowMs) ? ['report'] : [];
  const isFailed = status === 'failed';
  const isSent = isMessageSent(status);
  const conditions: [MessageAction, boolean][] = [
    ['retry', isFailed && canWrite],
    ['react', isSent && canReact],
    ['reply', isSent && canWrite],
    ['forward', isSent && canForward && !poll],
    ['copy', text !== ''],
    ['edit', isSent && isOwn && canWrite && !isForwarded && !poll],
    [isPinned ? 'unpin' : 'pin', isSent && canPin],
    ['select', isSent],
    ['report', !isOwn],
    ['delete', isSent && isOwn],
    ['remove', !isOwn && canModerate],
    ['sanction', !isOwn && canSanction],
    ['discard', isFailed],
  ];
  return conditions.filter(([, isAllowed]) => isAllowed).map(([action]) => action);
}

/** Returns what `viewer` may do with all of the selected `messages` at once. */
export function listCommonActions(
  messages: readonly Pick<Message, 'senderId' | 'text' | 'poll'>[],
  { memberId, canModerate, canForward }: MessageViewer,
): MessageAction[] {
  const isAllOwn = messages.every(({ senderId }) => senderId === memberId);
  return compact<MessageAction | false>([
    canForward && messages.every(({ poll }) => !poll) && 'forward',
    messages.some(({ text }) => text !== '') && 'copy',
    isAllOwn ? 'delete' : canModerate && 'remove',
  ]);
}
