import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOtherTyping } from './useIsOtherTyping';

/** Replaces `children` while the other participant of `channelId` is typing. */
export function TypingStatus({
  channelId,
  children,
}: PropsWithChildren<{ channelId: string }>): ReactNode {
  const { t } = useTranslation();
  return useIsOtherTyping(channelId) ? t('messages.typing') : children;
}
