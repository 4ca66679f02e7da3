import type { ReactElement } from 'react';
import { ReplyBanner } from '../../../../components/content/ComposerBanner';
import { useQuote } from '../useQuote';

interface MessageReplyBannerProps {
  channelId: string;
  messageId: string;
  onCancel: () => void;
}

export function MessageReplyBanner({
  channelId,
  messageId,
  onCancel,
}: MessageReplyBannerProps): ReactElement {
  const { sender, text } = useQuote(channelId, messageId);
  return <ReplyBanner author={sender} text={text} onCancel={onCancel} />;
}
