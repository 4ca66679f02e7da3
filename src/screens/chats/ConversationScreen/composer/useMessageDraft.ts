import { useRef } from 'react';
import { useAttachmentUploads } from '../../../../hooks/media/useAttachmentUploads';
import { useMemberId } from '../../../../hooks/useAccount';
import { useAppDispatch } from '../../../../hooks/useAppStore';
import { useDraft } from '../../../../hooks/useDraft';
import { sendDraft } from '../../../../store/outbox';
import { showErrorToast } from '../../../../utils/toast';
import type { ComposerInputProps } from './ComposerInputProps';

interface MessageDraft {
  inputProps: ComposerInputProps;
  uploads: ReturnType<typeof useAttachmentUploads>;
  hasAttachments: boolean;
  replyToId: string | null;
  setReplyToId: (messageId: string | null) => void;
}

export function useMessageDraft(channelId: string, onSent: () => void): MessageDraft {
  const dispatch = useAppDispatch();
  const memberId = useMemberId();
  const { draft, updateDraft } = useDraft(channelId);
  const uploads = useAttachmentUploads({
    draftKey: channelId,
    ownerType: 'message',
    attachments: draft.attachments,
    onChange: (attachments) => updateDraft({ attachments }),
  });
  // The draft stays until the outbox has stored it, so a second tap would send it again.
  const isSendingRef = useRef(false);
  const hasAttachments = draft.attachments.length > 0;

  async function sendMessage(): Promise<void> {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    try {
      await dispatch(sendDraft(memberId, channelId, onSent));
    } catch (error) {
      showErrorToast(error);
    } finally {
      isSendingRef.current = false;
    }
  }

  return {
    inputProps: {
      value: draft.text,
      canSend: uploads.isComplete && (hasAttachments || draft.text.trim() !== ''),
      onChangeText: (text) => updateDraft({ text }),
      onSend: sendMessage,
    },
    uploads,
    hasAttachments,
    replyToId: draft.replyToId,
    setReplyToId: (replyToId) => updateDraft({ replyToId }),
  };
}
