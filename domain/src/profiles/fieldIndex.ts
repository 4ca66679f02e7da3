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

/** Returns a function that counts one use of a spelling, and appends a new value to `values`. */
function createValueCounter(
  fieldId: string,
  values: IndexedValue[],
): (label: string) => IndexedValue {
  const valuesByKey = new Map<string, IndexedValue>();
  const spellings = new Map<string, { value: IndexedValue; count: number }>();
  return (label) => {
    let spelling = spellings.get(label);
    if (spelling === undefined) {
      const key = getValueKey(label);
      let value = valuesByKey.get(key);
      if (value === undefined) {
        value = { index: values.length, fieldId, key, label, count: 0 };
        values.push(value);
        valuesByKey.set(key, value);
      }
      spelling = { value, count: 0 };
      spellings.set(label, spelling);
    }
    const { value } = spelling;
    value.count++;
    spelling.count++;
    if (spelling.count < value.count && spelling.count > (spellings.get(value.label)?.count ?? 0))
      value.label = label;
    return value;
  };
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
  const members = entries.map((entry): IndexedMember => ({ entry, values: [] }));
  const membersById = new Map<string, IndexedMember>();
  for (const member of members) membersById.set(member.entry.id, member);

  for (const field of fields) {
    const countValue = createValueCounter(field.id, values);
    for (const shard of shards.filter(({ fieldId }) => fieldId === field.id)) {
      for (const memberId of Object.keys(shard.entries)) {
        const member = membersById.get(memberId);
        if (member === undefined) continue;
        for (const label of getValueLabels(field, shard.entries[memberId]))
          member.values.push(countValue(label));
      }
    }
  }

  const getCorpus = once(() => ({
    keywords: values.map(({ label, key }) => createSearchText(label, key)),
    records: members.map((member) => ({
      item: member,
      name: createSearchText(member.entry.displayName, member.entry.normalizedName),
      keywordIndices: member.values.map(({ index }) => index),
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
