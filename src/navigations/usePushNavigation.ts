import { getDirectMemberIds, type PushTarget } from '@clubroom/domain';
import { useEffect } from 'react';
import { useMemberId } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';
import { openRoute } from './openRoute';

const TARGET_HANDLERS: Record<PushTarget['type'], (id: string) => void> = {
  channel: (channelId) => openRoute('ChatsTab', 'Conversation', { channelId }),
  group: (groupId) => openRoute('GroupsTab', 'Group', { groupId }),
  groups: () => openRoute('GroupsTab', 'Groups', { tab: 'discover' }),
  groupRequests: (groupId) => openRoute('GroupsTab', 'GroupSettings', { groupId, tab: 'requests' }),
  groupReports: (groupId) => openRoute('GroupsTab', 'GroupReports', { groupId }),
  post: (postId) => openRoute('FeedTab', 'PostDetail', { postId }),
  event: (eventId) => openRoute('EventsTab', 'EventDetail', { eventId }),
  reports: () => openRoute('ProfileTab', 'Reports'),
  deletionRequests: () => openRoute('ProfileTab', 'DeletionRequests'),
};

/** Opens the target of each tapped push, including the one that launched the app. */
export function usePushNavigation(): void {
  const { push } = useServices();
  const memberId = useMemberId();

  useEffect(
    () =>
      push.onOpen(({ type, id }) => {
        const isForPreviousMember = getDirectMemberIds(id)?.includes(memberId) === false;
        if (!isForPreviousMember) TARGET_HANDLERS[type](id);
      }),
    [push, memberId],
  );
}
