import { memo, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { ComposerBar } from '../../../../components/common/ComposerBar';
import { AttachButton } from '../../../../components/media/AttachButton';
import { AttachmentTray } from '../../../../components/media/AttachmentTray';
import { getMessageSummary } from '../getMessageSummary';
import type { DisplayMessage } from '../rows/ConversationRow';
import { ComposerBanner } from './ComposerBanner';
import { ReplyBanner } from './ReplyBanner';
import { useStyles } from './styles';
import { useMessageDraft } from './useMessageDraft';
import { useMessageEdit } from './useMessageEdit';

export interface ComposerHandle {
  startReply: (messageId: string) => Promise<void>;
  startEdit: (message: DisplayMessage) => Promise<void>;
}

interface MessageComposerProps {
  ref: Ref<ComposerHandle>;
  channelId: string;
  onSent: () => void;
}

/** The only component that reads the typed text, so a keystroke renders nothing outside it. */
export const MessageComposer = memo(function MessageComposer({
  ref,
  channelId,
  onSent,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const { replyToId, setReplyToId, uploads, hasAttachments, ...draft } = useMessageDraft(
    channelId,
    onSent,
  );
  const { editedMessage, setEditedMessage, ...edit } = useMessageEdit();

  useImperativeHandle(ref, () => ({
    startReply: async (messageId) => {
      if (!(await edit.confirmDiscard())) return;
      setEditedMessage(null);
      setReplyToId(messageId);
      inputRef.current?.focus();
    },
    startEdit: async (message) => {
      if (!(await edit.confirmDiscard())) return;
      setEditedMessage(message);
      inputRef.current?.focus();
    },
  }));

  return (
    <ComposerBar
      ref={inputRef}
      label={t('messages.composer.label')}
      isEditing={editedMessage !== null}
      leading={<AttachButton uploads={uploads} isDisabled={editedMessage !== null} />}
      {...(editedMessage ? edit.inputProps : draft.inputProps)}
    >
      {editedMessage ? (
        <ComposerBanner
          icon="create-outline"
          title={t('messages.composer.editing')}
          text={edit.isOnline ? getMessageSummary(editedMessage) : t('common.requiresConnection')}
          cancelLabel={t('messages.composer.cancelEdit')}
          onCancel={() => setEditedMessage(null)}
        />
      ) : (
        <>
          {replyToId !== null && (
            <ReplyBanner
              channelId={channelId}
              messageId={replyToId}
              onCancel={() => setReplyToId(null)}
            />
          )}
          {hasAttachments && (
            <View style={styles.tray}>
              <AttachmentTray uploads={uploads} />
            </View>
          )}
        </>
      )}
    </ComposerBar>
  );
});
