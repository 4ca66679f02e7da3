import {
  getValueKey,
  isNewMember,
  type Badge,
  type FieldIndex,
  type IndexedMember,
  type ProfileField,
} from '@clubroom/domain';
import { union } from 'es-toolkit/array/union';

export const DIRECTORY_TABS = ['new', 'all'] as const;
export const SORT_ORDERS = ['name', 'joinDate'] as const;

/** "A hydrologist in London", "engineer at Example Water". */
const PHRASE_PATTERN = /^(?:an? )?(.+) (?:in|at|from) (\S.*)$/i;

export type DirectoryTab = (typeof DIRECTORY_TABS)[number];
type MembersByTab = Record<DirectoryTab, IndexedMember[]>;

export interface DirectoryFilter {
  query: string;
  tab: DirectoryTab;
  /** Applies to All without a `query`. */
  sortOrder: (typeof SORT_ORDERS)[number];
  badge: Badge | null;
  /** The selected values. A member needs one of them in each field. */
  labelsByFieldId: Record<string, string[]>;
}

export const INITIAL_FILTER: DirectoryFilter = {
  query: '',
  tab: 'new',
  sortOrder: 'name',
  badge: null,
  labelsByFieldId: {},
};

/** Returns the words of a descriptive phrase that a profile can contain. */
export function removeStopWords(query: string): string {
  const shortenedQuery = query.replace(PHRASE_PATTERN, '$1 $2');
  return shortenedQuery === query ? query : removeStopWords(shortenedQuery);
}

/** A stop word can also be part of a name or a value, so the literal matches come first. */
export function searchDirectory(index: FieldIndex, query: string): IndexedMember[] {
  if (query.trim() === '') return index.members;
  const matches = index.search(query);
  const shortenedQuery = removeStopWords(query);
  return shortenedQuery === query ? matches : union(matches, index.search(shortenedQuery));
}

/** A selection in a field that is no longer published has no effect. */
export function listFilteredFields(
  fields: ProfileField[],
  { labelsByFieldId }: Pick<DirectoryFilter, 'labelsByFieldId'>,
): ProfileField[] {
  return fields.filter(({ id }) => labelsByFieldId[id]?.length);
}

export function filterMembers(
  members: IndexedMember[],
  fields: ProfileField[],
  filter: Pick<DirectoryFilter, 'badge' | 'labelsByFieldId'>,
  nowMs: number,
): MembersByTab {
  const { badge, labelsByFieldId } = filter;
  let all = badge ? members.filter(({ entry }) => entry.badges.includes(badge)) : members;
  for (const { id } of listFilteredFields(fields, filter)) {
    const keys = new Set(labelsByFieldId[id]?.map(getValueKey));
    all = all.filter(({ values }) =>
      values.some(({ fieldId, key }) => fieldId === id && keys.has(key)),
    );
  }
  return { all, new: all.filter(({ entry }) => isNewMember(entry.joinedAt, nowMs)) };
}
