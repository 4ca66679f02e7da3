import type { Group, Post } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { formatCount } from '../../utils/formatNumber';
import { IconButton } from '../common/IconButton';
import { ReactionButtons } from '../reactions/ReactionButtons';
import { FooterButton } from './FooterButton';

interface PostFooterProps {
  post: Post;
  group: Group | null | undefined;
  onCommentsPress: () => void;
  onShare: () => unknown;
}

export function PostFooter({
  post,
  group,
  onCommentsPress,
  onShare,
}: PostFooterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = post.commentCount;
  const commentsLabel = t('feed.commentCount', { count });
  return (
    <View style={styles.footer}>
      <View style={styles.actions}>
        <ReactionButtons content={post} groupId={post.groupId} group={group} />
        <FooterButton
          icon={post.commentLock ? 'lock-closed-outline' : 'chatbubble-outline'}
          label={count > 0 || post.commentLock ? formatCount(count) : commentsLabel}
          aria-label={post.commentLock ? t('comments.closedCount', { count }) : commentsLabel}
          onPress={onCommentsPress}
        />
      </View>
      <IconButton icon="share-outline" size="md" label={t('common.share')} onPress={onShare} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginLeft: -spacing.xs,
    marginRight: -spacing.md,
    paddingTop: spacing.xs,
  },
  actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
