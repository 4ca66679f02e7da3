import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { CountBadge } from '../../../components/common/CountBadge';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { useUnreadChatCount } from '../../../hooks/chats/useChatCounts';
import { formatCount } from '../../../utils/formatNumber';
import { useStyles } from './styles';

export function ArchivedRow({
  count,
  onPress,
}: {
  count: number;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCount = useUnreadChatCount('archived');
  return (
    <ListRow
      title={t('chats.archive.title')}
      leading={
        <View style={styles.archiveIcon}>
          <Icon name="archive-outline" color="textSecondary" />
        </View>
      }
      trailing={
        <>
          <CountBadge count={unreadCount} label={t('chats.unreadCount', { count: unreadCount })} />
          <AppText variant="small" color="textSecondary">
            {formatCount(count)}
          </AppText>
        </>
      }
      onPress={onPress}
    />
  );
}
