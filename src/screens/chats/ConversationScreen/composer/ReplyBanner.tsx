import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ComposerBanner } from '../../../../components/content/ComposerBanner';
import { useQuote } from '../useQuote';

interface ReplyBannerProps {
  channelId: string;
  messageId: string;
  onCancel: () => void;
}

export function ReplyBanner({ channelId, messageId, onCancel }: ReplyBannerProps): ReactElement {
  const { t } = useTranslation();
  const { sender, text } = useQuote(channelId, messageId);
  const titleKey = sender?.isOwn
    ? 'messages.composer.replyingToSelf'
    : 'messages.composer.replyingTo';
  return (
    <ComposerBanner
      icon="arrow-undo-outline"
      title={sender ? t(titleKey, { name: sender.name }) : t('messages.menu.reply')}
      text={text}
      cancelLabel={t('messages.composer.cancelReply')}
      onCancel={onCancel}
    />
  );
}
