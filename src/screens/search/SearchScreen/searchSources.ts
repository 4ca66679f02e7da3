import {
  createEventSearch,
  createGroupSearch,
  createPostSearch,
  HOUR_MS,
  isGroupJoinable,
  isThreadParticipant,
  type Group,
  type OrganizationEvent,
  type Post,
} from '@clubroom/domain';
import { unionBy } from 'es-toolkit/array/unionBy';
import { useMemo, useState } from 'react';
import { eventsApi } from '../../../api/events.api';
import { SEARCH_PAGE_SIZE, searchApi } from '../../../api/search.api';
import { useBlockedMemberIds } from '../../../hooks/chats/useBlockedMemberIds';
import { combineSubscriptions } from '../../../hooks/combineSubscriptions';
import { useSharedItems, type SharedItemOfKind } from '../../../hooks/content/useSharedItems';
import { useMyGroups } from '../../../hooks/groups/useMyGroups';
import { useVisibleGroups } from '../../../hooks/groups/useVisibleGroups';
import { useMemberLookup } from '../../../hooks/members/useMemberLookup';
import { useListScan, type ListScan } from '../../../hooks/search/useListScan';
import { useAccount } from '../../../hooks/useAccount';
import { useLastDefined } from '../../../hooks/useLastDefined';
import { useNow } from '../../../hooks/useNow';
import { usePaginatedList } from '../../../hooks/usePaginatedList';
import { useSubscription, type Subscription } from '../../../hooks/useSubscription';

/** The search of posts stops at this many matches, or after this many reads. */
const SUFFICIENT_MATCH_COUNT = 20;
const POST_BATCH_SIZE = 5 * SEARCH_PAGE_SIZE;

/** The progress of one kind of result. Without `scannedUntil`, it has no history to read. */
export type SearchProgress = Pick<Subscription<unknown>, 'isLoading' | 'error' | 'retry'> &
  Partial<ListScan> & { isLoadingOlder?: boolean };

type SearchSource<TItem> = SearchProgress & { items: TItem[] };

export function useGroupMatches(query: string): SearchSource<Group> {
  const account = useAccount();
  const joined = useMyGroups();
  const visible = useVisibleGroups();
  const searchGroups = useMemo(() => {
    const joinable = visible.value?.filter((group) => isGroupJoinable(account, group));
    return createGroupSearch([...(joined.value ?? []), ...(joinable ?? [])]);
  }, [account, joined.value, visible.value]);
  return { ...combineSubscriptions({ joined, visible }), items: searchGroups(query) };
}

export function useEventMatches(query: string): SearchSource<OrganizationEvent> {
  const account = useAccount();
  const nowMs = useNow(HOUR_MS);
  const [maxCount, setMaxCount] = useState(SEARCH_PAGE_SIZE);
  const future = useSubscription(eventsApi.endpoints.listFutureEvents, undefined);
  const past = useSubscription(eventsApi.endpoints.listPastEvents, { maxCount });
  const pastEvents = useLastDefined(past.value);

  const { searchEvents, scannedUntil } = useMemo(() => {
    // A result that was loaded earlier may predate the loss of a group.
    const events = unionBy(future.value ?? [], pastEvents ?? [], ({ id }) => id).filter((event) =>
      isThreadParticipant(account, event),
    );
    return {
      searchEvents: createEventSearch(events, nowMs),
      scannedUntil: pastEvents?.[maxCount - 1]?.endsAt ?? null,
    };
  }, [account, future.value, pastEvents, maxCount, nowMs]);

  return {
    ...combineSubscriptions({ future, past }),
    items: searchEvents(query),
    scannedUntil,
    resumeSearch: () => setMaxCount(2 * maxCount),
  };
}

export function usePostMatches(query: string): SearchSource<Post> {
  const account = useAccount();
  const getMember = useMemberLookup();
  const blockedMemberIds = useBlockedMemberIds();
  const list = usePaginatedList(searchApi.endpoints.listSearchedPosts, {});
  const posts = list.items;

  const searchPosts = useMemo(() => {
    const visiblePosts = posts.filter(
      (post) =>
        isThreadParticipant(account, post) && (post.isNews || !blockedMemberIds.has(post.authorId)),
    );
    return createPostSearch(visiblePosts, (id) => getMember(id).displayName);
  }, [account, posts, blockedMemberIds, getMember]);
  const items = searchPosts(query);
  const scan = useListScan(list, {
    needsMatches: items.length < SUFFICIENT_MATCH_COUNT,
    batchSize: POST_BATCH_SIZE,
  });
  return { ...list, ...scan, items };
}

export function useFileMatches(query: string): SearchSource<SharedItemOfKind<'file'>> {
  const account = useAccount();
  const files = useSharedItems({ groupId: null }, 'file', query);
  return {
    ...files,
    items: files.items.filter(
      ({ source }) => 'isNews' in source && isThreadParticipant(account, source),
    ),
  };
}
