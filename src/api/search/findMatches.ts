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
  { batches, changedMessages }: Pick<MessageScanState, 'batches' | 'changedMessages'>,
  scope: MessageSearchScope,
  text: string,
  getName?: GetMemberName,
): Message[] {
  const changedIds = new Set(changedMessages.map(({ id }) => id));
  return batches
    .flatMap((batch) => getMessageIndex(batch, getName).filter(text))
    .filter(({ id }) => !changedIds.has(id))
    .concat(getMessageIndex(changedMessages, getName).filter(text))
    .filter((message) => isMessageInScope(message, scope))
    .sort((left, right) => compareCursors(right, left));
}
