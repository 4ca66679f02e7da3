import { isThreadParticipant, type Comment, type Group, type Thread } from '@clubroom/domain';
import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useComment, useComments } from '../../hooks/feed/useComments';
import { useWriteRestriction } from '../../hooks/moderation/useWriteRestriction';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppList } from '../common/AppList';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import type { ScreenHeaderProps } from '../common/ScreenHeader';
import { WriteRestrictionNotice } from '../moderation/WriteRestrictionNotice';
import { buildCommentRows, type CommentRowData } from './buildCommentRows';
import { CommentComposer, type CommentComposerHandle } from './CommentComposer';
import { CommentListStatus } from './CommentListStatus';
import { CommentRow, EarlierCommentRow } from './CommentRow';
import { useStyles } from './styles';

export type ThreadScreenHandle = Pick<CommentComposerHandle, 'focusInput'>;

interface ThreadScreenProps extends Pick<ScreenHeaderProps, 'title' | 'actions'> {
  thread: Thread;
  group: Group | null | undefined;
  /** Highlighted, and scrolled into view once it is loaded. */
  markedCommentId: string | undefined;
  /** The post or event, above its comments. */
  children: ReactNode;
  ref?: Ref<ThreadScreenHandle>;
}

/** The comments of a post or an event, with their composer. */
export function ThreadScreen({
  thread,
  group,
  markedCommentId,
  children,
  ref,
  ...headerProps
}: ThreadScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const restriction = useWriteRestriction(group, 'comment');
  const canComment =
    isThreadParticipant(useAccount(), thread) && !thread.commentLock && !restriction;
  const comments = useComments(thread);
  const rows = useMemo(() => buildCommentRows(comments.items), [comments.items]);
  const [editedCommentId, setEditedCommentId] = useState<string | null>(null);
  const [sentCommentCount, setSentCommentCount] = useState(0);
  const [isListLoaded, setIsListLoaded] = useState(false);
  const listRef = useRef<FlashListRef<CommentRowData>>(null);
  const composerRef = useRef<CommentComposerHandle>(null);
  useImperativeHandle(ref, () => ({ focusInput: () => composerRef.current?.focusInput() }));
  const startReply = useCallback(
    (comment: Comment) => composerRef.current?.startReply(comment),
    [],
  );
  const selectedComment = useComment(editedCommentId, comments.items);
  const editedComment = selectedComment?.deletedAt === null ? selectedComment : null;

  const scrollToComment = useEffectEvent((commentId: string | undefined) => {
    const index = rows.findIndex(({ id }) => id === commentId);
    if (index === rows.length - 1) listRef.current?.scrollToEnd({ animated: false });
    else void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  const scrollToNewest = useEffectEvent(() => scrollToComment(comments.items[0]?.id));
  useEffect(() => {
    if (sentCommentCount > 0) scrollToNewest();
  }, [sentCommentCount]);
  const isMarkedLoaded = isListLoaded && rows.some(({ id }) => id === markedCommentId);
  useEffect(() => {
    if (isMarkedLoaded) scrollToComment(markedCommentId);
  }, [isMarkedLoaded, markedCommentId]);

  function renderFooter(): ReactNode {
    if (canComment) {
      return (
        <CommentComposer
          key={editedComment?.id}
          ref={composerRef}
          thread={thread}
          loadedComments={comments.items}
          original={editedComment}
          onSent={() => setSentCommentCount((count) => count + 1)}
          onEditEnd={() => setEditedCommentId(null)}
        />
      );
    }
    if (restriction)
      return <WriteRestrictionNotice restriction={restriction} style={styles.notice} />;
    if (thread.commentLock) {
      const message = t(`comments.lock.${thread.commentLock}`);
      return (
        <Notice tint="neutral" icon="lock-closed-outline" message={message} style={styles.notice} />
      );
    }
    return (
      group && (
        <Notice
          message={t('feed.comment.membersOnly')}
          action={{
            label: t('feed.comment.viewGroup'),
            onPress: () => navigation.navigate('Group', { groupId: group.id }),
          }}
          style={styles.notice}
        />
      )
    );
  }

  function renderRow({ item: { id, comment } }: { item: CommentRowData }): ReactElement {
    const canStartDraft = canComment && editedComment === null;
    const rowProps = {
      groupId: thread.groupId,
      group,
      isMarked: id === markedCommentId,
      onEdit: canStartDraft ? setEditedCommentId : undefined,
      onReply: canStartDraft ? startReply : undefined,
    };
    return comment ? (
      <CommentRow comment={comment} {...rowProps} />
    ) : (
      <EarlierCommentRow commentId={id} {...rowProps} />
    );
  }

  return (
    <Screen
      {...headerProps}
      subtitle={group?.name}
      background="surface"
      offlineMessage={canComment ? t('feed.comment.offline') : undefined}
      footer={renderFooter()}
    >
      <AppList
        ref={listRef}
        data={rows}
        keyExtractor={({ id }) => id}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.listContent}
        onLoad={() => setIsListLoaded(true)}
        ListHeaderComponent={
          <View style={styles.column}>
            {children}
            <CommentListStatus thread={thread} comments={comments} />
          </View>
        }
        renderItem={renderRow}
      />
    </Screen>
  );
}
