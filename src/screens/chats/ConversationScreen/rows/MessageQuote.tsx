import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppPressable } from '../../../../components/common/AppPressable';
import { AppText } from '../../../../components/common/AppText';
import { showToast } from '../../../../utils/toast';
import { useConversation } from '../ConversationContext';
import { useQuote } from '../useQuote';
import { useStyles } from './styles';

interface MessageQuoteProps {
  channelId: string;
  messageId: string;
  isOnPrimary: boolean;
  onLongPress: () => void;
}

/** Always two lines, so the row keeps its height when the quoted message loads or changes. */
export function MessageQuote({
  channelId,
  messageId,
  isOnPrimary,
  onLongPress,
}: MessageQuoteProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showMessage } = useConversation();
  const { sender, text, isCutOff } = useQuote(channelId, messageId);
  return (
    <AppPressable
      accessibilityHint={isCutOff ? undefined : t('messages.quote.hint')}
      onPress={
        isCutOff ? () => showToast(t('messages.cutOffHistory.title')) : () => showMessage(messageId)
      }
      onLongPress={onLongPress}
      style={[styles.quote, isOnPrimary && styles.quoteOnPrimary]}
    >
      <AppText
        variant="caption"
        weight="semibold"
        color={isOnPrimary ? 'onPrimary' : 'text'}
        numberOfLines={1}
      >
        {sender?.isOwn ? t('messages.you') : (sender?.name ?? t('messages.menu.reply'))}
      </AppText>
      <AppText variant="small" color={isOnPrimary ? 'onPrimary' : 'text'} numberOfLines={1}>
        {text}
      </AppText>
    </AppPressable>
  );
}
