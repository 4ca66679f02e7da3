import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { messagesApi } from '../../../../api/messages.api';
import { useDialogs } from '../../../../hooks/useDialogs';
import { useDiscardPrompt } from '../../../../hooks/useDiscardPrompt';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { showErrorToast } from '../../../../utils/toast';
import type { DisplayMessage } from '../rows/ConversationRow';
import type { ComposerInputProps } from './ComposerInputProps';

interface MessageEdit {
  inputProps: ComposerInputProps;
  isOnline: boolean;
  editedMessage: DisplayMessage | null;
  setEditedMessage: (message: DisplayMessage | null) => void;
  /** Resolves with true if the edit may end. It asks first if the text has changed. */
  confirmDiscard: () => Promise<boolean>;
}

/** Holds an edit apart from the draft, so that the draft returns afterwards. */
export function useMessageEdit(): MessageEdit {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const isOnline = useIsOnline();
  const [editMessage, { isLoading }] = messagesApi.useEditMessageMutation();
  const [message, setMessage] = useState<DisplayMessage | null>(null);
  const [value, setValue] = useState('');
  const text = value.trim();
  const isChanged = message !== null && text !== message.text;
  useDiscardPrompt(isChanged);

  async function saveEdit(): Promise<void> {
    try {
      if (isChanged)
        await editMessage({ channelId: message.channelId, messageId: message.id, text }).unwrap();
      setMessage((current) => (current === message ? null : current));
    } catch (error) {
      showErrorToast(error);
    }
  }

  return {
    inputProps: {
      value,
      canSend: isOnline && !isLoading && (text !== '' || !!message?.attachments.length),
      onChangeText: setValue,
      onSend: saveEdit,
    },
    isOnline,
    editedMessage: message,
    setEditedMessage: (nextMessage) => {
      setMessage(nextMessage);
      setValue(nextMessage?.text ?? '');
    },
    confirmDiscard: async () =>
      !isChanged ||
      confirm({
        title: t('messages.composer.discardEdit'),
        confirmLabel: t('common.discard.confirm'),
        isDestructive: true,
      }),
  };
}
