import type { StoredAttachment } from '@clubroom/domain';

export interface AttachmentContextProps {
  /** The Firestore path of the post, comment, message or report. */
  documentPath: string;
  variant?: 'card' | 'bubble' | 'ownBubble';
  onLongPress?: () => void;
}

export interface AttachmentProps extends AttachmentContextProps {
  attachment: StoredAttachment;
}
