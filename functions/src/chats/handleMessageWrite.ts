import type { Message } from '@clubroom/domain';
import { isEqual, pick } from 'es-toolkit';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteRemovedAttachments } from '../media/deleteRemovedAttachments';
import { sendMessageNotification } from '../notifications/contentNotifications';
import { unarchiveChats } from './unarchiveChats';
import { updateChannel } from './updateChannel';

export interface MessageWrite {
  before: Message | null;
  after: Message | null;
  /** The commit time of the write, in epoch ms. */
  committedAt: number;
}

function getContent(message: Message | null): Partial<Message> | null {
  return message && pick(message, ['text', 'attachments', 'deletedAt']);
}

/** Applies a message's creation, edit or deletion. Safe to run twice and out of order. */
export async function handleMessageWrite(
  context: FunctionsContext,
  { before, after, committedAt }: MessageWrite,
): Promise<void> {
  const message = after ?? before;
  if (message === null || isEqual(getContent(before), getContent(after))) return;

  const channelUpdate = updateChannel(context.firestore, message.channelId, committedAt);
  if (before === null) {
    await Promise.all([channelUpdate, unarchiveChats(context.firestore, message)]);
    // Last, so that a retry after a failed write does not repeat the push.
    await sendMessageNotification(context, message);
  } else {
    await channelUpdate;
    const remainingAttachments = after?.attachments ?? [];
    await deleteRemovedAttachments(
      context,
      message.senderId,
      before.attachments,
      remainingAttachments,
    );
  }
}
