import {
  resolveMentions,
  type Content,
  type Group,
  type InboxEntry,
  type OrganizationEvent,
} from '@clubroom/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { commentsApi } from '../../../api/comments.api';
import { feedApi } from '../../../api/feed.api';
import { messagesApi } from '../../../api/messages.api';
import { useChannelRowTitle } from '../../../hooks/chats/useChannelTitle';
import { useEvent } from '../../../hooks/events/useEvent';
import { useGroup } from '../../../hooks/groups/useGroup';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { useServices } from '../../../hooks/useServices';
import { useSubscription } from '../../../hooks/useSubscription';
import { formatZonedPeriod } from '../../../utils/events/formatEventTime';
import { formatDateTime } from '../../../utils/formatDate';
import { getMessageSummary } from '../../../utils/getContentSummary';

/** Each is null while it is unknown, and if the member may not read it. */
interface EntrySubject {
  group: Group | null;
  event: OrganizationEvent | null;
  chatTitle: string | null;
  /** The quoted content, or the new value of a changed event. */
  detail: string | null;
}

function formatChangedField(
  event: OrganizationEvent,
  { parameters: { field } }: InboxEntry,
): string | null {
  if (field === 'startsAt' || field === 'endsAt')
    return event.isAllDay ? formatZonedPeriod(event) : formatDateTime(event[field]);
  return field === 'location' ? event.location : null;
}

function useQuotedContent({ parameters, target }: InboxEntry): Content | null {
  const { channelId, messageId, commentId } = parameters;
  const isOnline = useIsOnline();
  const result = [
    useSubscription(
      messagesApi.endpoints.getMessage,
      channelId && messageId ? { channelId, messageId } : skipToken,
    ),
    useSubscription(commentsApi.endpoints.getComment, commentId ? { commentId } : skipToken),
    useSubscription(
      feedApi.endpoints.getPost,
      target.type === 'post' && !commentId ? { postId: target.id } : skipToken,
    ),
  ].find(({ value }) => value);
  const confirmedId = useLastDefined(result?.isStale ? undefined : result?.value?.id);
  // A cached copy may have been deleted since.
  const isUnconfirmed = isOnline && result?.value?.id !== confirmedId;
  return result?.value?.deletedAt === null && !isUnconfirmed ? result.value : null;
}

/** Follows the documents that `entry` refers to, so that the rules decide what it shows. */
export function useEntrySubject(entry: InboxEntry): EntrySubject {
  const { groupId, target } = entry;
  const { t } = useTranslation();
  const getMember = useMemberLookup();
  const { linkBaseUrl } = useServices().config;
  const content = useQuotedContent(entry);
  const quote =
    content &&
    resolveMentions(getMessageSummary(content, linkBaseUrl), (id) => getMember(id).displayName);
  const group = useGroup(groupId).value ?? null;
  const { value: event = null } = useEvent(
    target.type === 'event' || target.type === 'eventComments' ? target.id : null,
  );
  const chatTitle = useChannelRowTitle(target.id, group?.name);
  return {
    group,
    event,
    chatTitle: target.type === 'channel' ? chatTitle : null,
    detail: quote ? t('inbox.quote', { text: quote }) : event && formatChangedField(event, entry),
  };
}
