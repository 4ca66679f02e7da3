import { TYPING_TIMEOUT_MS } from '@clubroom/domain';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParticipantStates } from './useParticipantStates';

/**
 * Returns true for `TYPING_TIMEOUT_MS` after each change of the other participant's `typingAt`.
 * It never compares that server time with the device's clock, which may be wrong.
 */
function useIsOtherTyping(channelId: string): boolean {
  const { otherState, isSharing } = useParticipantStates(channelId);
  const typingAt = isSharing ? (otherState?.typingAt ?? null) : undefined;
  const [expiredTypingAt, setExpiredTypingAt] = useState(typingAt);
  // The first value after connecting has an unknown age. A member who is typing renews it.
  if ((typingAt === undefined) !== (expiredTypingAt === undefined)) setExpiredTypingAt(typingAt);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredTypingAt(typingAt), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [typingAt]);

  return typeof typingAt === 'number' && typingAt !== expiredTypingAt;
}

/** Replaces `children` while the other participant of `channelId` is typing. */
export function TypingStatus({
  channelId,
  children,
}: PropsWithChildren<{ channelId: string }>): ReactNode {
  const { t } = useTranslation();
  return useIsOtherTyping(channelId) ? t('messages.typing') : children;
}
