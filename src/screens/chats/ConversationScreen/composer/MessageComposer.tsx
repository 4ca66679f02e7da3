import { getChannelKind, toDisplayAttachments } from '@clubroom/domain';
import { memo, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { shallowEqual } from 'react-redux';
import { ComposerBar } from '../../../../components/common/ComposerBar';
import { IconButton } from '../../../../components/common/IconButton';
import { ComposerBanner } from '../../../../components/content/ComposerBanner';
import { MentionSuggestions } from '../../../../components/content/MentionSuggestions';
import { AttachButton } from '../../../../components/media/AttachButton';
import { AttachmentTray } from '../../../../components/media/AttachmentTray';
import type { SheetAction } from '../../../../context/DialogContext';
import { useChannelParticipantIds } from '../../../../hooks/chats/useChannelParticipantIds';
import { useContentComposer } from '../../../../hooks/content/useContentComposer';
import { useMentionInput } from '../../../../hooks/content/useMentions';
import { useAttachmentSources } from '../../../../hooks/media/useAttachmentSources';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useDialogs } from '../../../../hooks/useDialogs';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useServices } from '../../../../hooks/useServices';
import { draftChanged } from '../../../../reducers/drafts.reducer';
import { getMessageSummary } from '../../../../utils/getContentSummary';
import type { DisplayMessage } from '../rows/ConversationRow';
import { useMessage } from '../useMessage';
import { MessageReplyBanner } from './MessageReplyBanner';
import { useStyles } from './styles';
import { useVoiceRecorder } from './useVoiceRecorder';
import { RecordingControls, ReviewControls } from './VoiceControls';

const DOUBLE_TAP_MS = 300;

export interface ComposerHandle {
  startReply: (messageId: string) => Promise<void>;
  startEdit: (message: DisplayMessage) => Promise<void>;
}

interface MessageComposerProps {
  ref: Ref<ComposerHandle>;
  channelId: string;
  /** Hides the composer, unless it shows the controls of a recording. */
  isSelecting: boolean;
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

/** `onOpen` scrolls the chat to its end, where the poll will appear. */
function usePollActions(channelId: string, onOpen: () => void): SheetAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  function onPress(): void {
    onOpen();
    navigation.navigate('ChatPoll', { channelId });
  }
  return getChannelKind(channelId) === 'direct'
    ? []
    : [{ label: t('polls.editor.add'), icon: 'stats-chart-outline', onPress }];
}

// Without a comparator, `memo` freezes the component's effect events in React 19.2.
/** The only component that reads the typed text, so a keystroke renders nothing outside it. */
export const MessageComposer = memo(function MessageComposer({
  ref,
  channelId,
  isSelecting,
  onSent,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const { linkBaseUrl } = useServices().config;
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
  const { inputProps, suggestionProps } = useMentionInput(draft.text, (text) =>
    updateDraft({ text }),
  );
  const memberIds = useChannelParticipantIds(channelId);
  const sources = useAttachmentSources(uploads);
  const pollActions = usePollActions(channelId, onSent);
  const isEditing = editedMessage !== null;
  const cameraAction = sources.actions.find(({ name }) => name === 'takePhoto');
  const recording = toDisplayAttachments(draft.attachments).find(({ kind }) => kind === 'voice');
  const canRecord =
    !isEditing && draft.text === '' && draft.attachments.length === 0 && !uploads.isPicking;

  // The microphone takes the position of Send, where the second tap of a double tap would hit it.
  const sentAtMsRef = useRef(-Infinity);

  function sendMessage(): Promise<void> {
    sentAtMsRef.current = performance.now();
    return sendDraft();
  }

  const recorder = useVoiceRecorder(channelId, sendMessage);

  function startRecording(): void {
    if (performance.now() - sentAtMsRef.current > DOUBLE_TAP_MS) void recorder.startRecording();
  }

  function renderVoiceControls(): ReactElement | undefined {
    if (recorder.progress)
      return <RecordingControls progress={recorder.progress} onStop={recorder.stopRecording} />;
    if (recording === undefined || isEditing) return undefined;
    return (
      <ReviewControls
        recording={recording}
        uploads={uploads}
        canSend={canSend}
        onSend={sendMessage}
      />
    );
  }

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
      recorder.stopRecording('interrupt');
      setEditedMessage(message);
      inputRef.current?.focus();
    },
  }));

  const voiceControls = renderVoiceControls();
  return (
    <ComposerBar
      ref={inputRef}
      label={t('messages.composer.label')}
      isEditing={isEditing}
      leading={<AttachButton sources={sources} extraActions={pollActions} isDisabled={isEditing} />}
      fieldAction={
        cameraAction && !isEditing && <IconButton {...cameraAction} label={t('media.camera')} />
      }
      primaryAction={
        canRecord
          ? { icon: 'mic', label: t('media.voice.record'), onPress: startRecording }
          : undefined
      }
      replacement={voiceControls}
      isHidden={isSelecting && voiceControls === undefined}
      {...inputProps}
      canSend={canSend}
      onSend={sendMessage}
    >
      {suggestionProps && (
        <MentionSuggestions
          audience={memberIds ? { memberIds } : { groupId: channelId }}
          canMentionEveryone
          {...suggestionProps}
        />
      )}
      {editedMessage ? (
        <ComposerBanner
          icon="create-outline"
          title={t('messages.composer.editing')}
          text={
            isOnline
              ? getMessageSummary(editedMessage, linkBaseUrl)
              : t('common.requiresConnection')
          }
          cancelLabel={t('messages.composer.cancelEdit')}
          onCancel={() => setEditedMessage(null)}
        />
      ) : (
        <>
          {draft.replyToId !== null && (
            <MessageReplyBanner
              channelId={channelId}
              messageId={draft.replyToId}
              onCancel={() => setReplyToId(null)}
            />
          )}
          {(uploads.isPicking || draft.attachments.some(({ kind }) => kind !== 'voice')) && (
            <View style={styles.tray}>
              <AttachmentTray uploads={uploads} />
            </View>
          )}
        </>
      )}
    </ComposerBar>
  );
}, shallowEqual);
