import type { Comment, Post } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMemberSummary } from '../../hooks/members/useMemberSummary';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { createStyles, type AvatarSize } from '../../theme';
import { formatRelativeTime } from '../../utils/formatDate';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { MemberAvatar } from '../members/MemberAvatar';
import { MemberName } from '../members/MemberName';

const SEPARATOR = ' · ';

interface ContentHeaderProps {
  content: Post | Comment;
  avatarSize: AvatarSize;
  groupName?: string;
  isLinkPublic?: boolean;
  menuLabel: string;
  onOpenMenu: (() => void) | undefined;
}

/** The author, time and menu of a post or comment. */
export function ContentHeader({
  content: { authorId, createdAt, editedAt },
  avatarSize,
  groupName,
  isLinkPublic,
  menuLabel,
  onOpenMenu,
}: ContentHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { displayName, status } = useMemberSummary(authorId);
  const nowMs = useNow();

  return (
    <View style={styles.header}>
      <AppPressable
        aria-label={t('feed.viewProfile', { name: displayName })}
        disabled={status === 'deleted'}
        onPress={() => navigation.navigate('MemberProfile', { memberId: authorId })}
        style={[styles.avatar, avatarSize !== 'md' && styles.smallAvatar]}
      >
        <MemberAvatar memberId={authorId} size={avatarSize} />
      </AppPressable>
      <View style={styles.texts}>
        <MemberName memberId={authorId} />
        <AppText variant="caption" color="textSecondary">
          {groupName}
          {!!groupName && SEPARATOR}
          {formatRelativeTime(createdAt, nowMs)}
          {editedAt !== null && SEPARATOR + t('common.edited')}
          {isLinkPublic && SEPARATOR + t('sharing.publicLink')}
        </AppText>
      </View>
      {onOpenMenu && (
        <IconButton
          icon="ellipsis-horizontal"
          size="md"
          label={menuLabel}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  avatar: { alignItems: 'center', justifyContent: 'center', marginRight: spacing.md },
  // Offsets the space by which the touch target exceeds the avatar.
  smallAvatar: { marginLeft: -spacing.xs, marginRight: spacing.xs },
  texts: { flex: 1, alignSelf: 'center', gap: spacing.xxs },
  menuButton: { marginRight: -spacing.md },
}));
