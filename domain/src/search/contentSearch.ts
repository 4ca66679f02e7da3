import { partition } from 'es-toolkit/array/partition';
import { sortBy } from 'es-toolkit/array/sortBy';
import { union } from 'es-toolkit/array/union';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { OrganizationEvent } from '../events/event';
import type { Post } from '../feed/post';
import type { Group } from '../groups/group';
import { resolveMentions, type GetMemberName } from '../mentions';
import { getTextWithHeadline } from '../news/news';
import { appendPollOptions } from '../polls';
import { createSearchIndex } from './createSearchIndex';

type Search<T> = (query: string) => T[];

/** Ranks the matching titles as names are ranked. Matches that need the details follow. */
function createTitleSearch<T>(
  items: readonly T[],
  getTitle: (item: T) => string,
  getDetails: (item: T) => string,
): Search<T> {
  const titleIndex = createSearchIndex(items, getTitle);
  const textIndex = createSearchIndex(items, (item) => `${getTitle(item)} ${getDetails(item)}`);
  return (query) => union(titleIndex.search(query), textIndex.filter(query));
}

export function createGroupSearch(groups: readonly Group[]): Search<Group> {
  return createTitleSearch(
    groups,
    ({ name }) => name,
    ({ description }) => description,
  );
}

export function getEventSearchText({
  location,
  description,
  attachments,
}: OrganizationEvent): string {
  return [location, description, ...attachments.map(({ fileName }) => fileName)]
    .filter(Boolean)
    .join(' · ');
}

/** Equal matches are upcoming events first, then past ones, each by their distance from `nowMs`. */
export function createEventSearch(
  events: readonly OrganizationEvent[],
  nowMs: number,
): Search<OrganizationEvent> {
  const byDistance = sortBy(events, [({ startsAt }) => Math.abs(startsAt - nowMs)]);
  const orderedEvents = partition(byDistance, ({ endsAt }) => endsAt > nowMs).flat();
  // The first of a series' identical occurrences stands for the others.
  const distinctEvents = uniqBy(orderedEvents, (event) =>
    [
      event.series?.id ?? event.id,
      event.cancelledAt,
      event.title,
      getEventSearchText(event),
    ].join(),
  );
  return createTitleSearch(distinctEvents, ({ title }) => title, getEventSearchText);
}

/** Matches the undeleted `posts` as messages are matched, and keeps their order. */
export function createPostSearch(posts: readonly Post[], getName: GetMemberName): Search<Post> {
  return createSearchIndex(
    posts.filter(({ deletedAt }) => deletedAt === null),
    (post) =>
      resolveMentions(getTextWithHeadline({ ...post, text: appendPollOptions(post) }), getName),
  ).filter;
}
