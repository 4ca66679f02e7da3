import {
  canModerateContent,
  canPinMessages,
  getChannelKind,
  isForwardingAllowed,
  type MessageViewer,
} from '@clubroom/domain';
import { useMemo } from 'react';
import { useMyGroups } from '../../../../hooks/groups/useMyGroups';
import { useAccount } from '../../../../hooks/useAccount';

/** Returns what the member may do with the messages of `channelId`. */
export function useMessageViewer(channelId: string, isClosed: boolean): MessageViewer {
  const account = useAccount();
  const group = useMyGroups().value?.find(({ id }) => id === channelId);
  const memberId = account.id;
  const canModerate =
    getChannelKind(channelId) === 'group' && canModerateContent(account, channelId);
  const canPin = !isClosed && canPinMessages(account, channelId);
  const canForward = isForwardingAllowed(channelId, group);
  return useMemo(
    () => ({ memberId, canWrite: !isClosed, canModerate, canPin, canForward }),
    [memberId, isClosed, canModerate, canPin, canForward],
  );
}
