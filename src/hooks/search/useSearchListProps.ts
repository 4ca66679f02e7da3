import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';

const SEARCH_LIST_PROPS = {
  onScrollBeginDrag: (): void => Keyboard.dismiss(),
  // FlashList would otherwise follow the first visible row to its position in the next result.
  maintainVisibleContentPosition: { disabled: true },
} as const;

export type SearchListProps<TItem> = typeof SEARCH_LIST_PROPS & {
  ref: RefObject<FlashListRef<TItem> | null>;
};

/** Returns the props of a FlashList of results, which returns to its top when `searchKey` changes. */
export function useSearchListProps<TItem>(searchKey: unknown): SearchListProps<TItem> {
  const ref = useRef<FlashListRef<TItem>>(null);
  useLayoutEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);
  return { ...SEARCH_LIST_PROPS, ref };
}
