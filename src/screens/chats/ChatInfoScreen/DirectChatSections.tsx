import { getOtherMemberId } from '@clubroom/domain';
import type { ReactElement } from 'react';
import { useBlockAction } from '../../../hooks/chats/useBlockAction';
import { useChatSubjectAction } from '../../../hooks/chats/useChatSubjectAction';
import { useMemberId } from '../../../hooks/useAccount';
import { ActionCard } from './ActionCard';

export function DirectChatSections({ channelId }: { channelId: string }): ReactElement | null {
  const memberId = useMemberId();
  const profileAction = useChatSubjectAction(channelId);
  const blockAction = useBlockAction(getOtherMemberId(channelId, memberId) ?? memberId);
  return profileAction && <ActionCard actions={[profileAction, blockAction]} />;
}
