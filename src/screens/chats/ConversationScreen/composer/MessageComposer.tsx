import { memo, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { ComposerBar } from '../../../../components/common/ComposerBar';
import { AttachButton } from '../../../../components/media/AttachButton';
import { AttachmentTray } from '../../../../components/media/AttachmentTray';
import { useContentComposer } from '../../../../hooks/content/useContentComposer';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useDialogs } from '../../../../hooks/useDialogs';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { draftChanged } from '../../../../reducers/drafts.reducer';
import { getMessageSummary } from '../getMessageSummary';
import type { DisplayMessage } from '../rows/ConversationRow';
import { useMessage } from '../useMessage';
import { ComposerBanner } from './ComposerBanner';
import { ReplyBanner } from './ReplyBanner';
import { useStyles } from './styles';

export interface ComposerHandle {
  startReply: (messageId: string) => Promise<void>;
  startEdit: (message: DisplayMessage) => Promise<void>;
}

interface MessageComposerProps {
  ref: Ref<ComposerHandle>;
  channelId: string;
  onSent: () => void;
}

/** Returns the current version of the message being edited. Its deletion ends the edit. */
function useEditedMessage(
  channelId: string,
): [DisplayMessage | null, (message: DisplayMessage | null) => void] {
  const [selectedMessage, setSelectedMessage] = useState<DisplayMessage | null>(null);
  const message = useMessage(channelId, selectedMessage?.id ?? null).message ?? selectedMessage;
  if (message !== null && message.deletedAt !== null) setSelectedMessage(null);
  return [message, setSelectedMessage];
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
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { confirm } = useDialogs();
  const [editedMessage, setEditedMessage] = useEditedMessage(channelId);
  const { draft, uploads, hasUnsavedEdit, canSend, updateDraft, sendDraft } = useContentComposer({
    draftKey: channelId,
    getDestination: ({ replyToId }) => ({ kind: 'message', channelId, replyToId }),
    original: editedMessage,
    onQueued: editedMessage ? () => setEditedMessage(null) : onSent,
  });

  function setReplyToId(replyToId: string | null): void {
    dispatch(draftChanged({ key: channelId, changes: { replyToId } }));
  }

  async function confirmEditEnd(): Promise<boolean> {
    return (
      !hasUnsavedEdit ||
      confirm({
        title: t('messages.composer.discardEdit'),
        confirmLabel: t('common.discard.confirm'),
        isDestructive: true,
      })
    );
  }

  useImperativeHandle(ref, () => ({
    startReply: async (messageId) => {
      if (!(await confirmEditEnd())) return;
      setEditedMessage(null);
      setReplyToId(messageId);
      inputRef.current?.focus();
    },
    startEdit: async (message) => {
      if (!(await confirmEditEnd())) return;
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
      value={draft.text}
      onChangeText={(text) => updateDraft({ text })}
      canSend={canSend}
      onSend={sendDraft}
    >
      {editedMessage ? (
        <ComposerBanner
          icon="create-outline"
          title={t('messages.composer.editing')}
          text={isOnline ? getMessageSummary(editedMessage) : t('common.requiresConnection')}
          cancelLabel={t('messages.composer.cancelEdit')}
          onCancel={() => setEditedMessage(null)}
        />
      ) : (
        <>
          {draft.replyToId !== null && (
            <ReplyBanner
              channelId={channelId}
              messageId={draft.replyToId}
              onCancel={() => setReplyToId(null)}
            />
          )}
          {draft.attachments.length > 0 && (
            <View style={styles.tray}>
              <AttachmentTray uploads={uploads} />
            </View>
          )}
        </>
      )}
    </ComposerBar>
  );
});
