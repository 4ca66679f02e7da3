import type { ProfileField } from '@clubroom/domain';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { AppList } from '../../../components/common/AppList';
import { SectionHeading } from '../../../components/common/SectionHeading';
import type { SearchListProps } from '../../../hooks/search/useSearchListProps';
import { MAX_BAR_FONT_SCALE, useTheme } from '../../../theme';
import type { DirectoryFilter } from './directoryFilter';
import {
  arrangeCards,
  type DirectoryItem,
  type DirectoryListing,
  type DirectorySection,
} from './directoryItems';
import { DirectoryRow } from './DirectoryRow';
import { LetterIndex } from './LetterIndex';
import { NewMemberCard } from './NewMemberCard';
import { useStyles } from './styles';
import { useSharedGroupCounts } from './useCommonText';

/** The mean character width of Inter 600, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.53;
/** The characters that a full join date needs. With large text, the New tag shares its line. */
const FULL_JOIN_DATE_LENGTHS = { regular: 23, largeText: 26 };

interface RowLayout {
  /** The number of characters that fit on the name's line. */
  lineLength: number;
  isJoinDateCompact: boolean;
  /** The number of cards in a row. */
  columnCount: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** A shorter list is quicker to scroll than to jump through. */
const MIN_INDEXED_ITEM_COUNT = 20;

interface DirectoryListProps {
  listProps: SearchListProps<DirectoryItem>;
  listing: DirectoryListing;
  fields: ProfileField[];
  filter: DirectoryFilter;
  nowMs: number;
  header: ReactElement;
  footer: ReactElement | null;
  empty: ReactElement;
}

/** Estimates how much text fits in a row of the list that receives `onLayout`. */
function useRowLayout(hasLetterIndex: boolean): RowLayout {
  const { fontScale, isLargeText, sizes, spacing, typography } = useTheme();
  const [listWidth, setListWidth] = useState(useWindowDimensions().width);
  // The avatar, the message button and the letter index are each about one touch target wide.
  const lineWidth = listWidth - (hasLetterIndex ? 3 : 2) * sizes.touchTarget - 2 * spacing.lg;
  const getLineLength = (fontSize: number): number =>
    Math.floor(lineWidth / (fontSize * CHARACTER_WIDTH_RATIO));
  return {
    lineLength: getLineLength(typography.body.fontSize * fontScale),
    isJoinDateCompact:
      getLineLength(typography.small.fontSize * Math.min(fontScale, MAX_BAR_FONT_SCALE)) <
      FULL_JOIN_DATE_LENGTHS[isLargeText ? 'largeText' : 'regular'],
    columnCount: Math.max(
      1,
      Math.floor(listWidth / (sizes.memberCardMinWidth * Math.max(1, fontScale))),
    ),
    onLayout: ({ nativeEvent }) => setListWidth(nativeEvent.layout.width),
  };
}

function getItemKey(item: DirectoryItem): string {
  if (typeof item === 'string') return item;
  return Array.isArray(item) ? `cards/${item[0]?.entry.id ?? ''}` : item.entry.id;
}

function getItemType(item: DirectoryItem): string {
  return Array.isArray(item) ? 'cards' : typeof item;
}

export function DirectoryList({
  listProps,
  listing: { items, sections },
  fields,
  filter,
  nowMs,
  header,
  footer,
  empty,
}: DirectoryListProps): ReactElement {
  const styles = useStyles();
  const { query, tab, sortOrder } = filter;
  const hasLetterIndex =
    tab === 'all' &&
    sortOrder === 'name' &&
    sections.length > 1 &&
    items.length >= MIN_INDEXED_ITEM_COUNT;
  const { lineLength, isJoinDateCompact, columnCount, onLayout } = useRowLayout(hasLetterIndex);
  const hasCards = tab === 'new';
  const data = useMemo(
    () => (hasCards ? arrangeCards(items, columnCount) : items),
    [hasCards, items, columnCount],
  );
  const sharedGroupCounts = useSharedGroupCounts(items, hasCards && query === '');
  const headingIndices = useMemo(() => sections.map(({ itemIndex }) => itemIndex), [sections]);
  // A scrolled list keeps its rows in position through a live change or a new width, until the
  // filter changes.
  const [scrolledFilter, setScrolledFilter] = useState<DirectoryFilter | null>(null);

  const renderItem = useCallback(
    ({ item }: { item: DirectoryItem }) => {
      if (typeof item === 'string') {
        return (
          <View style={!hasCards && styles.heading}>
            <SectionHeading title={item} />
          </View>
        );
      }
      const commonProps = { fields, query, nowMs };
      return Array.isArray(item) ? (
        <View style={styles.cardRow}>
          {item.map((member, columnIndex) => (
            <View key={columnIndex} style={[styles.cardCell, { width: `${100 / columnCount}%` }]}>
              <NewMemberCard
                {...commonProps}
                member={member}
                sharedGroupCount={sharedGroupCounts?.[member.entry.id]}
              />
            </View>
          ))}
        </View>
      ) : (
        <DirectoryRow
          {...commonProps}
          member={item}
          lineLength={lineLength}
          isJoinDateCompact={isJoinDateCompact}
          style={hasLetterIndex && styles.indexedRow}
        />
      );
    },
    [
      styles,
      fields,
      query,
      nowMs,
      lineLength,
      isJoinDateCompact,
      columnCount,
      hasCards,
      hasLetterIndex,
      sharedGroupCounts,
    ],
  );

  function scrollToSection({ itemIndex }: DirectorySection): void {
    const list = listProps.ref.current;
    if (!list) return;
    setScrolledFilter(filter);
    const remainingHeight =
      list.getChildContainerDimensions().height - (list.getLayout(itemIndex)?.y ?? 0);
    // FlashList renders the rows of the requested offset even if it is past the end. If the list is
    // already at its end, no scroll event corrects that, and the rows above stay blank.
    const target =
      remainingHeight < list.getWindowSize().height
        ? { index: items.length - 1, viewPosition: 1 }
        : { index: itemIndex };
    void list.scrollToIndex({ ...target, animated: false });
  }

  return (
    <>
      <AppList
        {...listProps}
        maintainVisibleContentPosition={{ disabled: scrolledFilter !== filter }}
        onScroll={({ nativeEvent }) =>
          setScrolledFilter(nativeEvent.contentOffset.y > 0 ? filter : null)
        }
        data={data}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        stickyHeaderIndices={hasCards ? undefined : headingIndices}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={empty}
        onLayout={onLayout}
      />
      {hasLetterIndex && <LetterIndex sections={sections} onSelect={scrollToSection} />}
    </>
  );
}
