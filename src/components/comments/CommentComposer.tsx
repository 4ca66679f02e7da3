import { createMentionToken, getThreadFields, type Comment, type Thread } from '@clubroom/domain';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useContentComposer } from '../../hooks/content/useContentComposer';
import { useMentionInput } from '../../hooks/content/useMentions';
import { useComment } from '../../hooks/feed/useComments';
import { useAttachmentSources } from '../../hooks/media/useAttachmentSources';
import { useMemberLookup } from '../../hooks/members/useMemberLookup';
import { useMemberId } from '../../hooks/useAccount';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectDraft } from '../../reducers/drafts.reducer';
import { useTheme } from '../../theme';
import { getContentSummary } from '../../utils/getContentSummary';
import { ComposerBar } from '../common/ComposerBar';
import { Notice } from '../common/Notice';
import { ReplyBanner } from '../content/ComposerBanner';
import { MentionSuggestions } from '../content/MentionSuggestions';
import { AttachButton } from '../media/AttachButton';
import { AttachmentTray } from '../media/AttachmentTray';
import { useStyles } from './styles';

export interface CommentComposerHandle {
  focusInput: () => void;
  startReply: (comment: Comment) => void;
}

interface CommentComposerProps {
  ref: Ref<CommentComposerHandle>;
  thread: Thread;
  loadedComments: readonly Comment[];
  /** The comment being edited. */
  original: Comment | null;
  onSent: () => void;
  onEditEnd: () => void;
}

function CommentReplyBanner({
  comment,
  onCancel,
}: {
  comment: Comment | null;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const getMember = useMemberLookup();
  const memberId = useMemberId();
  return (
    <ReplyBanner
      author={
        comment && {
          name: getMember(comment.authorId).displayName,
          isOwn: comment.authorId === memberId,
        }
      }
      text={comment?.deletedAt === null ? getContentSummary(comment) : t('comments.earlierComment')}
      onCancel={onCancel}
    />
  );
}

export function CommentComposer({
  ref,
  thread,
  loadedComments,
  original,
  onSent,
  onEditEnd,
}: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const memberId = useMemberId();
  const inputRef = useRef<TextInput>(null);
  const isEdit = original !== null;
  const draftKey = `comment/${thread.id}`;
  const replyToId = useAppSelector((state) =>
    isEdit ? null : selectDraft(state, draftKey).replyToId,
  );
  const replyTarget = useComment(replyToId, loadedComments);
  const { draft, updateDraft, uploads, canSend, sendDraft } = useContentComposer({
    draftKey,
    getDestination: () => ({
      kind: 'comment',
      ...getThreadFields(thread),
      ...(replyTarget && { replyToId: replyTarget.replyToId ?? replyTarget.id }),
    }),
    original,
    onQueued: isEdit ? onEditEnd : onSent,
  });
  const { inputProps, suggestionProps } = useMentionInput(draft.text, (text) =>
    updateDraft({ text }),
  );
  const sources = useAttachmentSources(uploads);

  useImperativeHandle(ref, () => ({
    focusInput: () => inputRef.current?.focus(),
    startReply: (comment) => {
      // A reply to a reply is stored under their common parent, so a mention names its addressee.
      const token = createMentionToken(comment.authorId);
      const needsMention =
        comment.replyToId !== undefined &&
        comment.authorId !== memberId &&
        !draft.text.includes(token);
      updateDraft({
        replyToId: comment.id,
        text: needsMention ? `${token} ${draft.text}` : draft.text,
      });
      inputRef.current?.focus();
    },
  }));

  return (
    <ComposerBar
      ref={inputRef}
      label={t('feed.comment.label')}
      placeholder={t(isLargeText ? 'feed.comment.shortLabel' : 'feed.comment.label')}
      {...inputProps}
      autoFocus={isEdit}
      isEditing={isEdit}
      canSend={canSend && (replyToId === null || replyTarget !== null)}
      onSend={sendDraft}
      leading={<AttachButton sources={sources} />}
    >
      {suggestionProps && (
        <MentionSuggestions audience={{ groupId: thread.groupId }} {...suggestionProps} />
      )}
      {isEdit && (
        <Notice
          icon="create-outline"
          message={t('feed.comment.editing')}
          action={{ label: t('common.cancel'), onPress: onEditEnd }}
          style={styles.composerAccessory}
        />
      )}
      {replyToId !== null && (
        <CommentReplyBanner
          comment={replyTarget}
          onCancel={() => updateDraft({ replyToId: null })}
        />
      )}
      {(uploads.isPicking || draft.attachments.length > 0) && (
        <View style={styles.composerAccessory}>
          <AttachmentTray uploads={uploads} />
        </View>
      )}
    </ComposerBar>
  );
}
