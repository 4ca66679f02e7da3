import type { FlashListRef } from '@shopify/flash-list';
import type { ConversationRow } from '../rows/ConversationRow';

export type MessageListRef = FlashListRef<ConversationRow>;

export function findRowIndex(
  rows: readonly ConversationRow[] | null | undefined,
  key: string | null | undefined,
): number | undefined {
  const index = key ? rows?.findIndex((row) => row.key === key) : undefined;
  return index === -1 ? undefined : index;
}

export function getDistanceToEnd(list: MessageListRef): number {
  const viewportEnd = list.getAbsoluteLastScrollOffset() + list.getWindowSize().height;
  return list.getChildContainerDimensions().height - viewportEnd;
}

export async function scrollToRow(
  list: MessageListRef,
  key: string,
  viewOffset: number,
): Promise<void> {
  const index = findRowIndex(list.props.data, key);
  if (index === undefined) return;
  await list.scrollToIndex({ index, viewOffset, animated: false });
  // FlashList does not hold its position during `scrollToIndex`, when an older page may arrive.
  if (findRowIndex(list.props.data, key) !== index) await scrollToRow(list, key, viewOffset);
}
