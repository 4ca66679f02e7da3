import type { SharedKind } from '@clubroom/domain';
import { useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  useSharedItems,
  type SharedItemOfKind,
  type SharedScope,
} from '../../../hooks/content/useSharedItems';
import { useSearchListProps } from '../../../hooks/search/useSearchListProps';
import { AppList } from '../../common/AppList';
import { AsyncContent } from '../../common/AsyncContent';
import { Spinner } from '../../common/Spinner';
import { PausedSearchStatus } from '../../search/PausedSearchStatus';
import { SharedFileRow, SharedLinkRow, SharedMediaCell } from './SharedRows';
import { useStyles } from './styles';

const MIN_COLUMN_COUNT = 3;
const TARGET_TILE_WIDTH = 120;

const ITEM_COMPONENTS: { [TKind in SharedKind]: ComponentType<{ item: SharedItemOfKind<TKind> }> } =
  {
    media: SharedMediaCell,
    file: SharedFileRow,
    link: SharedLinkRow,
  };

interface SharedContentListProps<TKind> {
  scope: SharedScope;
  kind: TKind;
  query?: string;
  empty: ReactElement;
}

/** A grid of photos and videos, or a list of files or links. */
export function SharedContentList<TKind extends SharedKind>({
  scope,
  kind,
  query,
  empty,
}: SharedContentListProps<TKind>): ReactElement {
  const styles = useStyles();
  const list = useSharedItems(scope, kind, query);
  const listProps = useSearchListProps<SharedItemOfKind<TKind>>(query);
  const [width, setWidth] = useState(0);
  const isGrid = kind === 'media';
  const ItemComponent: ComponentType<{ item: SharedItemOfKind<TKind> }> = ITEM_COMPONENTS[kind];
  const pausedStatus = list.isPaused && list.scannedUntil !== null && (
    <PausedSearchStatus
      sourceKind={'channelId' in scope ? 'messages' : 'posts'}
      scannedUntil={list.scannedUntil}
      hasMatches={list.items.length > 0}
      onResume={list.resumeSearch}
    />
  );
  const spinner = list.isLoadingOlder ? <Spinner style={styles.spinner} /> : null;
  return (
    <View
      style={[styles.fill, isGrid && styles.grid]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <AsyncContent key={kind} result={list} empty={pausedStatus || empty}>
        {(items) => (
          <AppList
            {...listProps}
            data={items}
            numColumns={
              isGrid ? Math.max(MIN_COLUMN_COUNT, Math.round(width / TARGET_TILE_WIDTH)) : 1
            }
            keyExtractor={({ key }) => key}
            renderItem={({ item }) => <ItemComponent item={item} />}
            ListFooterComponent={pausedStatus || spinner}
            onEndReached={pausedStatus ? undefined : list.loadOlder}
            onEndReachedThreshold={1}
            contentContainerStyle={styles.list}
          />
        )}
      </AsyncContent>
    </View>
  );
}
