import type { Comment } from '@clubroom/domain';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { ComposerBar } from '../../../components/common/ComposerBar';
import { Notice } from '../../../components/common/Notice';
import { AttachButton } from '../../../components/media/AttachButton';
import { AttachmentTray } from '../../../components/media/AttachmentTray';
import { useContentComposer } from '../../../hooks/content/useContentComposer';
import { useAttachmentSources } from '../../../hooks/media/useAttachmentSources';
import { useStyles } from './styles';

interface CommentComposerProps {
  postId: string;
  /** The comment being edited. */
  original: Comment | null;
  inputRef: Ref<TextInput>;
  onSent: () => void;
  onEditEnd: () => void;
}

export function CommentComposer({
  postId,
  original,
  inputRef,
  onSent,
  onEditEnd,
}: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isEdit = original !== null;
  const { draft, updateDraft, uploads, canSend, sendDraft } = useContentComposer({
    draftKey: `comment/${postId}`,
    getDestination: () => ({ kind: 'comment', postId }),
    original,
    onQueued: isEdit ? onEditEnd : onSent,
  });
  const sources = useAttachmentSources(uploads);

  return (
    <ComposerBar
      ref={inputRef}
      label={t('feed.comment.placeholder')}
      value={draft.text}
      onChangeText={(text) => updateDraft({ text })}
      autoFocus={isEdit}
      isEditing={isEdit}
      canSend={canSend}
      onSend={sendDraft}
      leading={<AttachButton sources={sources} />}
    >
      {isEdit && (
        <Notice
          icon="create-outline"
          message={t('feed.comment.editing')}
          action={{ label: t('common.cancel'), onPress: onEditEnd }}
          style={styles.composerAccessory}
        />
      )}
      {draft.attachments.length > 0 && (
        <View style={styles.composerAccessory}>
          <AttachmentTray uploads={uploads} />
        </View>
      )}
    </ComposerBar>
  );
}
