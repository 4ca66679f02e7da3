import { once } from 'es-toolkit/function/once';
import type { DirectoryEntry } from '../members/directoryEntry';
import { searchCorpus } from '../search/rankedSearch';
import { createSearchText } from '../search/searchText';
import type { FieldEntries } from './fieldShard';
import { getValueKey, isFieldPublished, type ProfileField } from './profileField';
import { getValueLabels } from './profileValues';

/** One value of a field, shared by every member who has it in any spelling. */
export interface IndexedValue {
  /** The index in `FieldIndex.values`. */
  index: number;
  fieldId: string;
  key: string;
  /** The most frequent spelling. */
  label: string;
  /** The number of members who have the value. */
  count: number;
}

export interface IndexedMember {
  entry: DirectoryEntry;
  /** In the order of the fields. */
  values: IndexedValue[];
}

export interface FieldIndex {
  /** The published fields. */
  fields: ProfileField[];
  values: IndexedValue[];
  members: IndexedMember[];
  /** The ranked search over names and values. */
  search: (query: string) => IndexedMember[];
}

export interface DecodedFieldShard {
  fieldId: string;
  entries: FieldEntries;
}

interface Spelling {
  value: IndexedValue;
  count: number;
}

/** Interns the values of one field. */
interface ValueTable {
  field: ProfileField;
  /** The values of all fields. Each new one is appended. */
  values: IndexedValue[];
  valuesByKey: Map<string, IndexedValue>;
  spellings: Map<string, Spelling>;
}

function addSpelling(
  { field, values, valuesByKey, spellings }: ValueTable,
  label: string,
): Spelling {
  const key = getValueKey(label);
  let value = valuesByKey.get(key);
  if (value === undefined) {
    value = { index: values.length, fieldId: field.id, key, label, count: 0 };
    values.push(value);
    valuesByKey.set(key, value);
  }
  const spelling = { value, count: 0 };
  spellings.set(label, spelling);
  return spelling;
}

/** Counts one use of the spelling `label`. */
function addLabel(table: ValueTable, label: string): IndexedValue {
  const spelling = table.spellings.get(label) ?? addSpelling(table, label);
  const { value } = spelling;
  const hasOtherSpellings = ++spelling.count < ++value.count;
  if (hasOtherSpellings && spelling.count > (table.spellings.get(value.label)?.count ?? 0))
    value.label = label;
  return value;
}

function joinShard(
  entries: FieldEntries,
  membersById: Map<string, IndexedMember>,
  table: ValueTable,
): void {
  for (const memberId of Object.keys(entries)) {
    const member = membersById.get(memberId);
    if (member === undefined) continue;
    const labels = getValueLabels(table.field, entries[memberId]);
    for (let index = 0; index < labels.length; index++)
      member.values.push(addLabel(table, labels[index] as string));
  }
}

/**
 * Joins `entries` with their values. It omits the values of other members, and those of a field that
 * is not published, also if a cached shard still holds them.
 */
export function createFieldIndex(
  entries: readonly DirectoryEntry[],
  allFields: readonly ProfileField[],
  shards: readonly DecodedFieldShard[],
): FieldIndex {
  const fields = allFields.filter(isFieldPublished);
  const values: IndexedValue[] = [];
  const membersById = new Map<string, IndexedMember>();
  const members = entries.map((entry) => {
    const member: IndexedMember = { entry, values: [] };
    membersById.set(entry.id, member);
    return member;
  });

  for (const field of fields) {
    const table: ValueTable = { field, values, valuesByKey: new Map(), spellings: new Map() };
    for (const shard of shards) {
      if (shard.fieldId === field.id) joinShard(shard.entries, membersById, table);
    }
  }

  const getCorpus = once(() => ({
    keywords: values.map(({ label, key }) => createSearchText(label, key)),
    records: members.map((member) => ({
      item: member,
      name: createSearchText(member.entry.displayName, member.entry.normalizedName),
      keywordReferences: member.values,
    })),
  }));
  return { fields, values, members, search: (query) => searchCorpus(getCorpus(), query) };
}

/** Returns the values of `fieldId` that `members` have, counted among them, most frequent first. */
export function countFieldValues(
  members: readonly IndexedMember[],
  fieldId: string,
): IndexedValue[] {
  const counts = new Map<IndexedValue, number>();
  for (const member of members) {
    for (const value of member.values) {
      if (value.fieldId === fieldId) counts.set(value, (counts.get(value) ?? 0) + 1);
    }
  }
  return Array.from(counts, ([value, count]) => ({ ...value, count })).sort(
    (left, right) => right.count - left.count || (left.key < right.key ? -1 : 1),
  );
}
