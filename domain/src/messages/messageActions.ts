import { isReportable } from '../revision';
import type { Message } from './message';

export type MessageAction =
  'retry' | 'react' | 'reply' | 'copy' | 'edit' | 'report' | 'delete' | 'remove' | 'discard';

interface MessageViewer {
  memberId: string;
  /** False in a closed chat. */
  canWrite: boolean;
  canModerate: boolean;
}

/** Returns what `viewer` may do with `message`, in menu order. `status` is its delivery status. */
export function listMessageActions(
  { senderId, text, deletedAt }: Pick<Message, 'senderId' | 'text' | 'deletedAt'>,
  status: string | null,
  { memberId, canWrite, canModerate }: MessageViewer,
  nowMs: number,
): MessageAction[] {
  const isOwn = senderId === memberId;
  if (deletedAt !== null) return !isOwn && isReportable({ deletedAt }, nowMs) ? ['report'] : [];
  const isFailed = status === 'failed';
  const isSent = !isFailed && status !== 'pending';
  const conditions: [MessageAction, boolean][] = [
    ['retry', isFailed && canWrite],
    ['react', isSent && canWrite],
    ['reply', isSent && canWrite],
    ['copy', text !== ''],
    ['edit', isSent && isOwn && canWrite],
    ['report', !isOwn],
    ['delete', isSent && isOwn],
    ['remove', !isOwn && canModerate],
    ['discard', isFailed],
  ];
  return conditions.filter(([, isAllowed]) => isAllowed).map(([action]) => action);
}
