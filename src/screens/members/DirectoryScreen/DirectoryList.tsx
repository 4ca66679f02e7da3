import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '../../../components/common/SectionHeading';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import type { DirectoryItem, DirectoryListing } from './directoryItems';
import { DirectoryRow } from './DirectoryRow';
import { LetterIndex } from './LetterIndex';
import { useStyles } from './styles';
import type { DirectoryFilter } from './useDirectoryListing';

/** A shorter list is quicker to scroll than to jump through. */
const MIN_INDEXED_ITEM_COUNT = 20;

interface DirectoryListProps {
  listing: DirectoryListing;
  filter: DirectoryFilter;
  nowMs: number;
  header: ReactElement;
  empty: ReactElement;
}

function getItemKey(item: DirectoryItem): string {
  return typeof item === 'string' ? item : item.id;
}

function getItemType(item: DirectoryItem): string {
  return typeof item;
}

export function DirectoryList({
  listing: { items, sections },
  filter,
  nowMs,
  header,
  empty,
}: DirectoryListProps): ReactElement {
  const styles = useStyles();
  const listProps = useSearchListProps<DirectoryItem>(filter);
  const { query, tab } = filter;
  const hasLetterIndex =
    tab === 'all' && sections.length > 1 && items.length >= MIN_INDEXED_ITEM_COUNT;
  const headingIndices = useMemo(() => sections.map(({ itemIndex }) => itemIndex), [sections]);

  const renderItem = useCallback(
    ({ item }: { item: DirectoryItem }) =>
      typeof item === 'string' ? (
        <View style={styles.heading}>
          <SectionHeading title={item} />
        </View>
      ) : (
        <DirectoryRow
          member={item}
          query={query}
          nowMs={nowMs}
          style={hasLetterIndex && styles.indexedRow}
        />
      ),
    [styles, query, nowMs, hasLetterIndex],
  );

  return (
    <>
      <FlashList
        {...listProps}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        stickyHeaderIndices={headingIndices}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
      />
      {hasLetterIndex && (
        <LetterIndex
          sections={sections}
          onSelect={({ itemIndex }) =>
            void listProps.ref.current?.scrollToIndex({ index: itemIndex, animated: false })
          }
        />
      )}
    </>
  );
}
