import {
  canModerateContent,
  canModerateGroup,
  canPinMessages,
  getChannelKind,
  isForwardingAllowed,
  type ClosedReason,
  type MessageViewer,
  type WriteRestriction,
} from '@clubroom/domain';
import { useMemo } from 'react';
import { useJoinedGroup } from '../../../../hooks/groups/useMyGroups';
import { useWriteRestriction } from '../../../../hooks/moderation/useWriteRestriction';
import { useAccount } from '../../../../hooks/useAccount';

/** Returns what the member may do with the messages of `channelId`, and a group's reason against writing. */
export function useMessageViewer(
  channelId: string,
  closedReason: ClosedReason | null,
): { viewer: MessageViewer; restriction: WriteRestriction | null } {
  const account = useAccount();
  const group = useJoinedGroup(channelId);
  const restriction = useWriteRestriction(group, 'message');
  const memberId = account.id;
  const canWrite = restriction === null && closedReason === null;
  const canReact = useWriteRestriction(group, 'reaction') === null && closedReason === null;
  const canModerate =
    getChannelKind(channelId) === 'group' && canModerateContent(account, channelId);
  const canSanction = canModerateGroup(account, channelId);
  const canPin = canWrite && canPinMessages(account, channelId);
  const canForward = isForwardingAllowed(channelId, group);
  const viewer = useMemo(
    () => ({ memberId, canWrite, canReact, canModerate, canSanction, canPin, canForward }),
    [memberId, canWrite, canReact, canModerate, canSanction, canPin, canForward],
  );
  return { viewer, restriction };
}
