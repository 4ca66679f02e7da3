import { listReceivedMessages, TYPING_TIMEOUT_MS } from '@clubroom/domain';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberId } from '../../../../hooks/useAccount';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { selectChannelsById } from '../../../../store/chats/channelSelectors';
import { useParticipantStates } from './useParticipantStates';

/**
 * Returns true for `TYPING_TIMEOUT_MS` after each change of the other participant's `typingAt`, or
 * until their message. It never compares a server time with the device's clock, which may be wrong.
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

  const memberId = useMemberId();
  return useAppSelector((state) => {
    if (typeof typingAt !== 'number' || typingAt === expiredTypingAt) return false;
    const channel = selectChannelsById(state)[channelId];
    const start = { createdAt: typingAt, id: '' };
    return !channel || listReceivedMessages(channel, memberId, start).length === 0;
  });
}

/** Replaces `children` while the other participant of `channelId` is typing. */
export function TypingStatus({
  channelId,
  children,
}: PropsWithChildren<{ channelId: string }>): ReactNode {
  const { t } = useTranslation();
  return useIsOtherTyping(channelId) ? t('messages.typing') : children;
}
