import {
  collections,
  getChatHistoryStart,
  listMultiChannelIds,
  type Account,
} from '@clubroom/domain';
import { orderBy } from 'es-toolkit';
import { Filter } from 'firebase-admin/firestore';
import { blocksApi } from '../../../src/api/blocks.api';
import { chatsApi } from '../../../src/api/chats.api';
import { commentsApi } from '../../../src/api/comments.api';
import { eventsApi, NEXT_EVENT_COUNT } from '../../../src/api/events.api';
import { feedApi } from '../../../src/api/feed.api';
import { groupPostsApi } from '../../../src/api/groupPosts.api';
import { groupsApi } from '../../../src/api/groups.api';
import { inboxApi } from '../../../src/api/inbox.api';
import { messagesApi } from '../../../src/api/messages.api';
import { rsvpsApi } from '../../../src/api/rsvps.api';
import { adminFirestore } from '../../support/admin';
import type { Scenario } from './createScenario';

const UNREAD_ENTRY_COUNT = 20;

export const endpoints = Object.assign(
  {},
  ...[blocksApi, chatsApi, commentsApi, eventsApi, feedApi].map((api) => api.endpoints),
  ...[groupPostsApi, groupsApi, inboxApi, messagesApi, rsvpsApi].map((api) => api.endpoints),
);

export interface ListCase {
  name: string;
  argument?: object;
  /** Returns the whole list as the server stores it, or null if `account` may not read it. */
  readExpected: (account: Account) => Promise<{ id: string }[] | null>;
}

/** Reads with the Admin SDK, ordered by id. */
export async function readDocuments(name: string, filter?: Filter, ...parentIds: string[]) {
  const collection = adminFirestore.collection(collections[name].getPath(...parentIds));
  const { docs } = await (filter ? collection.where(filter) : collection).get();
  return docs.map((doc) => ({
    ...collections[name].schema.parse({ ...doc.data(), id: doc.id }),
    id: doc.id,
  }));
}

const sortNewestFirst = (items) => orderBy(items, ['createdAt', 'id'], ['desc']);
const filterByOwner = ({ id }: Account) => Filter.where('memberId', '==', id);
const filterByGroups = (groupIds: (string | null)[]) =>
  Filter.or(...groupIds.map((id) => Filter.where('groupId', '==', id)));

const readPosts = async (groupIds: (string | null)[]) =>
  sortNewestFirst(await readDocuments('posts', filterByGroups(groupIds)));

export const readInbox = async (account: Account) =>
  sortNewestFirst(await readDocuments('inboxEntries', filterByOwner(account)));

export const readMessages = async (channelId: string) =>
  sortNewestFirst(await readDocuments('messages', undefined, channelId));

async function readFutureEvents({ groupIds }: Account) {
  const events = await readDocuments('events', filterByGroups([null, ...groupIds]));
  const startMs = new Date().setHours(0, 0, 0, 0);
  return orderBy(events, ['endsAt', 'id'], ['asc']).filter(({ endsAt }) => endsAt > startMs);
}

export function createListCases(scenario: Scenario): ListCase[] {
  const { groups, publicGroup, permanentGroup, directChannelId, multiChannelId } = scenario;
  const canReadPosts = ({ groupIds }: Account, groupId: string) =>
    [publicGroup.id, ...groupIds].includes(groupId);

  async function readChat(account: Account, channelId: string) {
    const channelIds = [directChannelId, ...account.groupIds, ...listMultiChannelIds(account)];
    if (!channelIds.includes(channelId)) return null;
    const startMs = getChatHistoryStart(account, channelId) ?? 0;
    return (await readMessages(channelId)).filter(({ createdAt }) => createdAt >= startMs);
  }

  const casesWithoutArgument: Record<string, ListCase['readExpected']> = {
    listChannels: ({ id, groupIds }) =>
      readDocuments(
        'channels',
        Filter.or(Filter.where('memberIds', 'array-contains', id), filterByGroups(groupIds)),
      ),
    listChatPrefs: (account) => readDocuments('chatPrefs', filterByOwner(account)),
    getBlocks: (account) => readDocuments('blocks', filterByOwner(account)),
    getJoinedGroups: ({ groupIds }) => readDocuments('groups', Filter.where('id', 'in', groupIds)),
    listFutureEvents: readFutureEvents,
    getNextEvents: async (account) => (await readFutureEvents(account)).slice(0, NEXT_EVENT_COUNT),
    listOwnRsvps: (account) => readDocuments('rsvps', filterByOwner(account)),
    getInboxEntries: readInbox,
    getUnreadInboxEntries: async (account) =>
      (await readInbox(account)).filter(({ isRead }) => !isRead).slice(0, UNREAD_ENTRY_COUNT),
  };

  return [
    ...Object.entries(casesWithoutArgument).map(([name, readExpected]) => ({ name, readExpected })),
    {
      name: 'getPosts',
      argument: { groupId: null },
      readExpected: ({ groupIds }) => readPosts([null, ...groupIds]),
    },
    ...groups.map(({ id: groupId }) => ({
      name: 'getPosts',
      argument: { groupId },
      readExpected: async (account) =>
        canReadPosts(account, groupId) ? readPosts([groupId]) : null,
    })),
    {
      name: 'getLatestPost',
      argument: { groupId: publicGroup.id },
      readExpected: async () =>
        (await readPosts([publicGroup.id])).filter(({ deletedAt }) => !deletedAt).slice(0, 1),
    },
    {
      name: 'getPinnedPosts',
      argument: { groupId: permanentGroup.id },
      readExpected: async () => {
        const posts = await readPosts([permanentGroup.id]);
        const pinnedPosts = posts.filter(({ pinnedAt, deletedAt }) => pinnedAt && !deletedAt);
        return orderBy(pinnedPosts, ['pinnedAt'], ['desc']);
      },
    },
    ...scenario.threads.map((thread) => ({
      name: 'getComments',
      argument: thread,
      readExpected: async (account) =>
        canReadPosts(account, thread.groupId)
          ? sortNewestFirst(
              await readDocuments('comments', Filter.where('postId', '==', thread.id)),
            )
          : null,
    })),
    ...[...groups.map(({ id }) => id), directChannelId, multiChannelId].map((channelId) => ({
      name: 'listMessages',
      argument: { channelId },
      readExpected: (account) => readChat(account, channelId),
    })),
    {
      name: 'listSharedMessages',
      argument: { channelId: permanentGroup.id, kind: 'link' },
      readExpected: async () =>
        (await readMessages(permanentGroup.id)).filter(({ text }) => text.includes('https://')),
    },
  ];
}
