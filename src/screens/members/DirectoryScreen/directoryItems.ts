import {
  getIndexLetter,
  UNKNOWN_JOINED_AT,
  type DirectoryEntry,
  type IndexedMember,
} from '@clubroom/domain';
import { memoize } from 'es-toolkit/function/memoize';
import { i18n } from '../../../i18n';
import { formatJoinPeriod, getJoinDay, getJoinYear } from '../../../utils/members/formatJoinDate';

/** A string is a heading, and an array a row of cards. */
export type DirectoryItem = IndexedMember | IndexedMember[] | string;

export interface DirectorySection {
  heading: string;
  /** The index of the heading in `items`. */
  itemIndex: number;
}

export interface DirectoryListing {
  items: (IndexedMember | string)[];
  sections: DirectorySection[];
}

function insertHeadings(
  members: IndexedMember[],
  getHeading: (entry: DirectoryEntry) => string,
): DirectoryListing {
  const { items, sections }: DirectoryListing = { items: [], sections: [] };
  for (const member of members) {
    const heading = getHeading(member.entry);
    if (heading !== sections.at(-1)?.heading) {
      sections.push({ heading, itemIndex: items.length });
      items.push(heading);
    }
    items.push(member);
  }
  return { items, sections };
}

/** `members` must be in alphabetical order. */
export function listByLetter(members: IndexedMember[]): DirectoryListing {
  return insertHeadings(members, getIndexLetter);
}

/** Sorts by period first: west of UTC, the instant of a roster date falls on the previous day. */
function createJoinComparator(
  getPeriod: (joinedAt: number) => number,
): (left: IndexedMember, right: IndexedMember) => number {
  return ({ entry: left }, { entry: right }) =>
    getPeriod(left.joinedAt) - getPeriod(right.joinedAt) || left.joinedAt - right.joinedAt;
}

/** Newest first. */
export function listByJoinDate(members: IndexedMember[], nowMs: number): DirectoryListing {
  const getJoinDayMs = memoize((joinedAt: number) => getJoinDay(joinedAt).valueOf());
  const getHeading = memoize((joinDayMs: number) => formatJoinPeriod(joinDayMs, nowMs));
  const compareMembers = createJoinComparator(getJoinDayMs);
  const newestFirst = [...members].sort((left, right) => compareMembers(right, left));
  return insertHeadings(newestFirst, ({ joinedAt }) => getHeading(getJoinDayMs(joinedAt)));
}

/** Earliest first, and unknown years last. */
export function listByJoinYear(members: IndexedMember[]): DirectoryListing {
  const getYear = memoize((joinedAt: number) =>
    joinedAt === UNKNOWN_JOINED_AT ? Number.MAX_SAFE_INTEGER : getJoinYear(joinedAt),
  );
  const unknownHeading = i18n.t('members.joinDate.unknownYear');
  return insertHeadings([...members].sort(createJoinComparator(getYear)), ({ joinedAt }) =>
    joinedAt === UNKNOWN_JOINED_AT ? unknownHeading : String(getYear(joinedAt)),
  );
}

/** Groups the members under each heading into rows of `columnCount`. */
export function arrangeCards(
  items: DirectoryListing['items'],
  columnCount: number,
): DirectoryItem[] {
  const rows: DirectoryItem[] = [];
  for (const item of items) {
    const lastRow = rows.at(-1);
    if (typeof item === 'string') rows.push(item);
    else if (Array.isArray(lastRow) && lastRow.length < columnCount) lastRow.push(item);
    else rows.push([item]);
  }
  return rows;
}
