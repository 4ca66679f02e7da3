import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { useStyles } from './styles';

export interface SectionProps {
  /** The number of cards that fit side by side. */
  columnCount: number;
  rowCount: number;
}

interface OverviewSectionProps<TItem> extends SectionProps {
  title: string;
  items: readonly TItem[];
  renderItem: (item: TItem) => ReactNode;
}

/** Shows as many of `items` as fit in the grid, and nothing if there are none. */
export function OverviewSection<TItem extends { id: string }>({
  title,
  items,
  columnCount,
  rowCount,
  renderItem,
}: OverviewSectionProps<TItem>): ReactElement | null {
  const styles = useStyles();
  if (items.length === 0) return null;
  return (
    <View style={styles.section}>
      <AppText role="heading" aria-level={2} variant="headline" style={styles.cell}>
        {title}
      </AppText>
      <View style={styles.grid}>
        {items.slice(0, columnCount * rowCount).map((item) => (
          <View key={item.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            {renderItem(item)}
          </View>
        ))}
      </View>
    </View>
  );
}
