import moment from 'moment';
import { getDirectMemberIds } from '../chats/channel';
import { resolveMentions, type GetMemberName } from '../mentions';
import { hasMessageContent, type Message } from '../messages/message';
import { createSearchIndex, type SearchIndex } from './createSearchIndex';
import { getSearchTerms } from './normalizeSearchText';

/** Days are `YYYY-MM-DD`. Both are included. */
interface DayRange {
  firstDay: string | null;
  lastDay: string | null;
}

export interface MessageSearchFilter extends DayRange {
  text: string;
  senderId: string | null;
  channelId: string | null;
  hasAttachment: boolean;
}

/** The filters that go into the Firestore query. `endMs` is exclusive. */
export interface MessageSearchScope extends Pick<MessageSearchFilter, 'senderId' | 'channelId'> {
  startMs: number | null;
  endMs: number | null;
}

export const EMPTY_MESSAGE_SEARCH_FILTER: MessageSearchFilter = {
  text: '',
  senderId: null,
  channelId: null,
  firstDay: null,
  lastDay: null,
  hasAttachment: false,
};

export function hasSearchCriteria({ text, ...criteria }: MessageSearchFilter): boolean {
  return getSearchTerms(text).length > 0 || Object.values(criteria).some(Boolean);
}

/** Converts the days to instants in the device's time zone. A day need not have 24 hours. */
export function getDayRangeBounds({
  firstDay,
  lastDay,
}: DayRange): Pick<MessageSearchScope, 'startMs' | 'endMs'> {
  return {
    startMs: firstDay === null ? null : moment(firstDay).valueOf(),
    endMs: lastDay === null ? null : moment(lastDay).add(1, 'day').startOf('day').valueOf(),
  };
}

/** Returns false if the channel `channelId` cannot hold a message within `scope`. */
export function isChannelInScope(channelId: string, scope: MessageSearchScope): boolean {
  if (scope.channelId !== null && scope.channelId !== channelId) return false;
  return (
    scope.senderId === null || (getDirectMemberIds(channelId)?.includes(scope.senderId) ?? true)
  );
}

/** Applies the sender and dates of `scope` to a message that no query has filtered. */
export function isMessageInScope(
  { senderId, createdAt }: Message,
  scope: MessageSearchScope,
): boolean {
  return (
    senderId === (scope.senderId ?? senderId) &&
    createdAt >= (scope.startMs ?? -Infinity) &&
    createdAt < (scope.endMs ?? Infinity)
  );
}

/** Indexes the text, the mentioned names and the file names of the undeleted `messages`. */
export function createMessageIndex(
  messages: readonly Message[],
  getName: GetMemberName = () => '',
): SearchIndex<Message> {
  return createSearchIndex(messages.filter(hasMessageContent), ({ text, attachments }) =>
    resolveMentions(
      attachments.length === 0
        ? text
        : [text, ...attachments.map(({ fileName }) => fileName)].join(' '),
      getName,
    ),
  );
}
