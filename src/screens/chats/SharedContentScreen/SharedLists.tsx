import type { SharedKind } from '@clubroom/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SharedMediaTile } from '../../../components/chats/SharedMediaTile';
import { AppList } from '../../../components/common/AppList';
import { AsyncContent } from '../../../components/common/AsyncContent';
import { EmptyState } from '../../../components/common/EmptyState';
import { Spinner } from '../../../components/common/Spinner';
import { SHARED_KIND_ICONS } from '../../../constants/sharedKindIcons';
import {
  useSharedItems,
  type SharedItem,
  type SharedItems,
} from '../../../hooks/chats/useSharedItems';
import { SharedFileRow, SharedLinkRow } from './SharedRows';
import { useStyles } from './styles';

const MIN_COLUMN_COUNT = 3;
const TARGET_TILE_WIDTH = 120;

interface SharedListProps<TContent> {
  kind: SharedKind;
  list: SharedItems<TContent>;
  columnCount?: number;
  renderItem: (item: SharedItem<TContent>) => ReactElement;
}

function SharedList<TContent>({
  kind,
  list,
  columnCount,
  renderItem,
}: SharedListProps<TContent>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <AsyncContent
      result={list}
      empty={
        <EmptyState
          icon={SHARED_KIND_ICONS[kind]}
          title={t(`chatInfo.shared.empty.${kind}`)}
          message={t('chatInfo.shared.emptyMessage')}
        />
      }
    >
      {(items) => (
        <AppList
          data={items}
          numColumns={columnCount}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => renderItem(item)}
          ListFooterComponent={list.isLoadingOlder ? <Spinner style={styles.spinner} /> : null}
          onEndReached={list.loadOlder}
          onEndReachedThreshold={1}
          contentContainerStyle={styles.list}
        />
      )}
    </AsyncContent>
  );
}

export function MediaGrid({ channelId }: { channelId: string }): ReactElement {
  const styles = useStyles();
  const list = useSharedItems(channelId, 'media');
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <SharedList
        kind="media"
        list={list}
        columnCount={Math.max(MIN_COLUMN_COUNT, Math.round(width / TARGET_TILE_WIDTH))}
        renderItem={(item) => (
          <View style={styles.cell}>
            <SharedMediaTile item={item} />
          </View>
        )}
      />
    </View>
  );
}

export function FileList({ channelId }: { channelId: string }): ReactElement {
  const list = useSharedItems(channelId, 'file');
  return (
    <SharedList kind="file" list={list} renderItem={(item) => <SharedFileRow item={item} />} />
  );
}

export function LinkList({ channelId }: { channelId: string }): ReactElement {
  const list = useSharedItems(channelId, 'link');
  return (
    <SharedList kind="link" list={list} renderItem={(item) => <SharedLinkRow item={item} />} />
  );
}
