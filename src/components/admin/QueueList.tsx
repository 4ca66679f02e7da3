import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import type { Subscription } from '../../hooks/useSubscription';
import { createStyles } from '../../theme';
import { AsyncContent } from '../common/AsyncContent';
import { Skeleton } from '../common/Skeleton';

interface QueueListProps<TItem> {
  result: Subscription<TItem[]>;
  renderCard: (item: TItem) => ReactElement;
  header?: ReactElement;
  empty: ReactElement;
}

/** A list of cards to act on. FlashList would recycle a card's running request to another item. */
export function QueueList<TItem extends { id: string }>({
  result,
  renderCard,
  header,
  empty,
}: QueueListProps<TItem>): ReactElement {
  const styles = useStyles();
  return (
    <AsyncContent result={result} skeleton={<Skeleton variant="cards" />} empty={empty}>
      {(items) => (
        <FlatList
          data={items}
          renderItem={({ item }) => renderCard(item)}
          ListHeaderComponent={header}
          contentContainerStyle={styles.content}
        />
      )}
    </AsyncContent>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    gap: spacing.md,
    padding: spacing.md,
  },
}));
