import type { Attachment } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../common/AppText';
import { IconButton } from '../../common/IconButton';
import { ListRow } from '../../common/ListRow';
import { RowIcon } from '../../common/RowIcon';
import { FileRow } from '../../media/FileRow';
import type { SharedItem } from '../../../hooks/content/useSharedItems';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDate } from '../../../utils/formatDate';
import { openUrl } from '../../../utils/openUrl';
import { SharedMediaTile } from './SharedMediaTile';
import { useStyles } from './styles';

interface ItemProps<TContent = unknown> {
  item: SharedItem<TContent>;
}

function SourceCaption({ item: { authorId, source } }: ItemProps): ReactElement {
  const { t } = useTranslation();
  const name = useMemberSummary(authorId).displayName;
  return (
    <AppText variant="caption" color="textSecondary">
      {t('chatInfo.shared.origin', { name, date: formatDate(source.createdAt) })}
    </AppText>
  );
}

function ShowSourceButton({ item: { source } }: ItemProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isMessage = 'channelId' in source;
  return (
    <IconButton
      icon={isMessage ? 'chatbubble-outline' : 'newspaper-outline'}
      size="md"
      label={t(isMessage ? 'chatInfo.shared.showInChat' : 'groups.files.showPost')}
      onPress={() =>
        isMessage
          ? navigation.popTo('Conversation', { channelId: source.channelId, messageId: source.id })
          : navigation.navigate('PostDetail', { postId: source.id })
      }
    />
  );
}

export function SharedMediaCell({ item }: ItemProps<Attachment>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <SharedMediaTile item={item} />
    </View>
  );
}

export function SharedFileRow({
  item,
  query,
}: ItemProps<Attachment> & { query?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fileItem}>
      <SourceCaption item={item} />
      <View style={styles.fileLine}>
        <View style={styles.fill}>
          {/* The key keeps a recycled row from showing another file's download. */}
          <FileRow
            key={item.key}
            attachment={item.content}
            documentPath={item.documentPath}
            query={query}
          />
        </View>
        <ShowSourceButton item={item} />
      </View>
    </View>
  );
}

export function SharedLinkRow({ item }: ItemProps<string>): ReactElement {
  return (
    <ListRow
      role="link"
      leading={<RowIcon name="link" />}
      title={
        <AppText color="primaryText" numberOfLines={2}>
          {item.content.replace(/^https:\/\//, '')}
        </AppText>
      }
      subtitle={<SourceCaption item={item} />}
      action={<ShowSourceButton item={item} />}
      onPress={() => openUrl(item.content)}
    />
  );
}
