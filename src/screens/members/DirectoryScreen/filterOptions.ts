import {
  countFieldValues,
  getValueKey,
  type IndexedMember,
  type ProfileField,
} from '@clubroom/domain';
import { orderBy } from 'es-toolkit/array/orderBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { xorBy } from 'es-toolkit/array/xorBy';
import { filterMembers, type DirectoryFilter } from './directoryFilter';

export interface FilterOption {
  key: string;
  label: string;
  /** The number of matches in the selected tab. */
  count: number;
  countInAll: number;
}

export function isOptionSelected(selectedLabels: string[], option: FilterOption): boolean {
  return selectedLabels.some((label) => getValueKey(label) === option.key);
}

export function toggleOption(selectedLabels: string[], option: FilterOption): string[] {
  return xorBy(selectedLabels, [option.label], getValueKey);
}

/**
 * Counts the values of `fieldId` under every other part of `filter`. Selected values come first, and
 * are listed also without a match, so that they can be cleared.
 */
export function listFilterOptions(
  queryMatches: IndexedMember[],
  fields: ProfileField[],
  filter: DirectoryFilter,
  { fieldId, nowMs }: { fieldId: string; nowMs: number },
): FilterOption[] {
  const { [fieldId]: selectedLabels = [], ...labelsByFieldId } = filter.labelsByFieldId;
  const members = filterMembers(queryMatches, fields, { ...filter, labelsByFieldId }, nowMs);
  const tabCounts = new Map(
    countFieldValues(members[filter.tab], fieldId).map(({ key, count }) => [key, count]),
  );
  const options = unionBy<Omit<FilterOption, 'countInAll'>, string>(
    countFieldValues(members.all, fieldId),
    selectedLabels.map((label) => ({ key: getValueKey(label), label, count: 0 })),
    ({ key }) => key,
  ).map(({ key, label, count }) => ({
    key,
    label,
    count: tabCounts.get(key) ?? 0,
    countInAll: count,
  }));
  return orderBy(
    options,
    [(option) => isOptionSelected(selectedLabels, option), 'count'],
    ['desc'],
  );
}
