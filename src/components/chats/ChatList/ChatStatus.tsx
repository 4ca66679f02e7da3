import { MAX_UNREAD_COUNT } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../../theme';
import type { Chat } from '../../../types/Chat';
import { formatChatListDate } from '../../../utils/formatDate';
import { AppText } from '../../common/AppText';
import { CountBadge } from '../../common/CountBadge';
import { Icon } from '../../common/Icon';

export function ChatStatus({ chat, nowMs }: { chat: Chat; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { lastMessage, outboxStatus, unreadCount: count, isMuted } = chat;
  return (
    <View style={styles.status}>
      <AppText variant="caption" color="textSecondary">
        {lastMessage &&
          !lastMessage.isJoinNotice &&
          formatChatListDate(lastMessage.createdAt, nowMs)}
      </AppText>
      <View style={styles.markers}>
        {outboxStatus === 'pending' && (
          <Icon
            name="time-outline"
            size="sm"
            color="textSecondary"
            label={t('messages.status.pending')}
          />
        )}
        {outboxStatus === 'failed' && (
          <Icon name="warning" size="md" color="danger" label={t('messages.status.failed')} />
        )}
        {chat.isPinned && (
          <Icon name="pin" size="sm" color="textSecondary" label={t('chats.pin.pinned')} />
        )}
        {chat.hasUnreadMention && (
          <Icon name="at" size="md" color="accentText" label={t('messages.mentions.unread')} />
        )}
        {isMuted && (
          <Icon
            name="notifications-off"
            size="sm"
            color="textSecondary"
            label={t('chats.mute.muted')}
          />
        )}
        {chat.isMarkedUnread && count === 0 && (
          <View
            role="img"
            aria-label={t('chats.markedUnread')}
            style={[styles.unreadMark, isMuted && styles.mutedUnreadMark]}
          />
        )}
        <CountBadge
          count={count}
          isMuted={isMuted}
          label={
            count < MAX_UNREAD_COUNT ? t('chats.unreadCount', { count }) : t('chats.manyUnread')
          }
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText, radii, sizes, spacing }) => ({
  status: isLargeText
    ? { flexDirection: 'row', justifyContent: 'space-between' }
    : { alignSelf: 'flex-start', alignItems: 'flex-end', gap: spacing.xs, marginTop: spacing.xxs },
  unreadMark: {
    width: spacing.md,
    height: spacing.md,
    margin: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  mutedUnreadMark: { backgroundColor: colors.muted },
  markers: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: sizes.badge },
}));
