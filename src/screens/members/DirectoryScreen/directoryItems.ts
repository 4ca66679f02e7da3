import { getIndexLetter, type DirectoryEntry } from '@clubroom/domain';
import { memoize } from 'es-toolkit/function/memoize';
import { formatJoinPeriod, getJoinDay } from '../../../utils/members/formatJoinDate';

/** A string is a heading. */
export type DirectoryItem = DirectoryEntry | string;

export interface DirectorySection {
  heading: string;
  /** The index of the heading in `items`. */
  itemIndex: number;
}

export interface DirectoryListing {
  items: DirectoryItem[];
  sections: DirectorySection[];
}

function insertHeadings(
  members: DirectoryEntry[],
  getHeading: (member: DirectoryEntry) => string,
): DirectoryListing {
  const items: DirectoryItem[] = [];
  const sections: DirectorySection[] = [];
  for (const member of members) {
    const heading = getHeading(member);
    if (heading !== sections.at(-1)?.heading) {
      sections.push({ heading, itemIndex: items.length });
      items.push(heading);
    }
    items.push(member);
  }
  return { items, sections };
}

/** `members` must be in alphabetical order. */
export function listByLetter(members: DirectoryEntry[]): DirectoryListing {
  return insertHeadings(members, getIndexLetter);
}

/** Sorts by day first: west of UTC, the instant of a roster date falls on the previous day. */
export function listByJoinDate(members: DirectoryEntry[], nowMs: number): DirectoryListing {
  const getJoinDayMs = memoize((joinedAt: number) => getJoinDay(joinedAt).valueOf());
  const getHeading = memoize((joinDayMs: number) => formatJoinPeriod(joinDayMs, nowMs));
  const newestFirst = [...members].sort(
    (left, right) =>
      getJoinDayMs(right.joinedAt) - getJoinDayMs(left.joinedAt) || right.joinedAt - left.joinedAt,
  );
  return insertHeadings(newestFirst, ({ joinedAt }) => getHeading(getJoinDayMs(joinedAt)));
}
