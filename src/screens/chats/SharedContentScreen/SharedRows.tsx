import { collections, type Attachment, type Message } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { RowIcon } from '../../../components/common/RowIcon';
import { FileRow } from '../../../components/media/FileRow';
import type { SharedItem } from '../../../hooks/chats/useSharedItems';
import { useMemberSummary } from '../../../hooks/members/useMemberSummary';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatDate } from '../../../utils/formatDate';
import { openUrl } from '../../../utils/openUrl';
import { useStyles } from './styles';

function Origin({ message: { senderId, createdAt } }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const name = useMemberSummary(senderId).displayName;
  return (
    <AppText variant="caption" color="textSecondary">
      {t('chatInfo.shared.origin', { name, date: formatDate(createdAt) })}
    </AppText>
  );
}

function ShowInChatButton({ message: { id, channelId } }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="chatbubble-outline"
      size="md"
      color="textSecondary"
      label={t('chatInfo.shared.showInChat')}
      onPress={() => navigation.popTo('Conversation', { channelId, messageId: id })}
    />
  );
}

export function SharedFileRow({
  item: { key, message, content },
}: {
  item: SharedItem<Attachment>;
}): ReactElement {
  const styles = useStyles();
  const documentPath = collections.messages.getDocumentPath(message.channelId, message.id);
  return (
    <View style={styles.fileItem}>
      <Origin message={message} />
      <View style={styles.fileLine}>
        <View style={styles.file}>
          {/* The key keeps a recycled row from showing another file's download. */}
          <FileRow key={key} attachment={content} documentPath={documentPath} />
        </View>
        <ShowInChatButton message={message} />
      </View>
    </View>
  );
}

export function SharedLinkRow({
  item: { message, content: url },
}: {
  item: SharedItem<string>;
}): ReactElement {
  return (
    <ListRow
      role="link"
      leading={<RowIcon name="link" />}
      title={
        <AppText color="primaryText" numberOfLines={2}>
          {url.replace(/^https:\/\//, '')}
        </AppText>
      }
      subtitle={<Origin message={message} />}
      action={<ShowInChatButton message={message} />}
      onPress={() => openUrl(url)}
    />
  );
}
