import {
  compareCursors,
  createMessageIndex,
  isMessageInScope,
  type GetMemberName,
  type Message,
  type MessageSearchScope,
} from '@clubroom/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { MessageScanState } from './MessageScan';

const getMessageIndex = weakMapMemoize(createMessageIndex);

/** Returns the scanned messages within `scope` that contain `text`, newest first. */
export function findMatches(
  { batches, resultStartMs }: Pick<MessageScanState, 'batches' | 'resultStartMs'>,
  scope: MessageSearchScope,
  text: string,
  getName?: GetMemberName,
): Message[] {
  return batches
    .flatMap((batch) => getMessageIndex(batch, getName).filter(text))
    .filter((message) => message.createdAt > resultStartMs && isMessageInScope(message, scope))
    .sort((left, right) => compareCursors(right, left));
}
