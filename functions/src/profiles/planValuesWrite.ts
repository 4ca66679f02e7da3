import {
  collections,
  decodeFieldEntries,
  DomainError,
  fieldShardSchema,
  getFieldValueSchema,
  isErrorCode,
  isFieldPublished,
  listActiveFields,
  MEMBERS_PER_FIELD_SHARD,
  type FieldEntries,
  type FieldValues,
  type Member,
  type ProfileField,
  type ProfileValues,
} from '@clubroom/domain';
import { compact, isEqual, mapValues, omit, omitBy, uniq } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import { createFieldEntries, writeFieldShard } from './fieldShards';
import { readFieldShardState, readProfileFields, readProfileValues } from './profileQueries';

/** Validates `changes` against `fields`. Throws if one is not for `editor` to edit. */
export function parseValueChanges(
  fields: ProfileField[],
  editor: ProfileField['editor'],
  changes: FieldValues,
): FieldValues {
  return mapValues(changes, (values, fieldId) => {
    const field = listActiveFields(fields).find(({ id }) => id === fieldId);
    if (field?.editor !== editor) {
      throw new DomainError(
        'profile_field_changed',
        `editor=${editor} cannot edit fieldId=${fieldId}`,
      );
    }
    const { data, error } = getFieldValueSchema(field).safeParse(values);
    if (data) return data;
    const code = error.issues.map(({ message }) => message).find(isErrorCode);
    throw new DomainError(code ?? 'invalid_input', `invalid values: fieldId=${fieldId}`);
  });
}

type ValuesGetter = (
  storedValues: FieldValues,
  fields: ProfileField[],
  memberId: string,
) => FieldValues;

interface ValuesChange {
  before: ProfileValues | null;
  after: ProfileValues;
}

/** Returns the entries of the shard after `changes`, or null if they do not affect it. */
async function readChangedEntries(
  firestore: Firestore,
  transaction: Transaction,
  { fieldId, shardIndex }: { fieldId: string; shardIndex: number },
  changes: ValuesChange[],
): Promise<FieldEntries | null> {
  const shardChanges = changes.filter(({ after }) => after.shardIndex === shardIndex);
  const members = shardChanges.map(({ after }) => after);
  const entries = createFieldEntries(fieldId, members);
  const storedMembers = compact(shardChanges.map(({ before }) => before));
  if (isEqual(entries, createFieldEntries(fieldId, storedMembers))) return null;
  const path = collections.fieldShards.getDocumentPath(fieldId, String(shardIndex));
  const shard = parseDocument(await transaction.get(firestore.doc(path)), fieldShardSchema);
  const memberIds = members.map(({ id }) => id);
  return { ...(shard && omit(decodeFieldEntries(shard.entries), memberIds)), ...entries };
}

/**
 * Replaces the values of each of `members` by the result of `getValues`, and updates the shards that
 * this changes. It only reads, and returns the function that writes.
 */
export async function planValuesWrites(
  firestore: Firestore,
  transaction: Transaction,
  members: Pick<Member, 'id' | 'isUnlisted'>[],
  getValues: ValuesGetter,
): Promise<() => void> {
  if (members.length === 0) return () => undefined;
  const [fields, ...storedValues] = await Promise.all([
    readProfileFields(firestore, transaction),
    ...members.map(({ id }) => readProfileValues(firestore, transaction, id)),
  ]);
  const updates = members.flatMap(({ id, isUnlisted }, index) => {
    const before = storedValues[index] ?? null;
    const values = omitBy(
      getValues(before?.values ?? {}, fields, id),
      ({ length }) => length === 0,
    ) as FieldValues;
    return before || Object.keys(values).length > 0 ? [{ before, id, isUnlisted, values }] : [];
  });

  const isShardAssigned = updates.some(({ before }) => before === null);
  let assignedCount = isShardAssigned
    ? (await readFieldShardState(firestore, transaction)).assignedCount
    : 0;
  const changes = updates.map(({ before, ...after }) => {
    const shardIndex = before?.shardIndex ?? Math.floor(assignedCount++ / MEMBERS_PER_FIELD_SHARD);
    return { before, after: { ...after, shardIndex } };
  });
  const shardIndexes = uniq(changes.map(({ after }) => after.shardIndex));
  const changedShards = await Promise.all(
    fields
      .filter(isFieldPublished)
      .flatMap(({ id }) => shardIndexes.map((shardIndex) => ({ fieldId: id, shardIndex })))
      .map(async (shard) => {
        const entries = await readChangedEntries(firestore, transaction, shard, changes);
        return entries && { ...shard, entries };
      }),
  );

  return () => {
    for (const { after } of changes) {
      const reference = firestore.doc(collections.profileValues.getDocumentPath(after.id));
      transaction.set(reference, omit(after, ['id']));
    }
    for (const shard of compact(changedShards)) writeFieldShard(firestore, transaction, shard);
    if (!isShardAssigned) return;
    const stateReference = firestore.doc(collections.fieldShardState.getDocumentPath());
    transaction.set(stateReference, { assignedCount }, { merge: true });
  };
}

/** As `planValuesWrites`, for one member. */
export function planValuesWrite(
  firestore: Firestore,
  transaction: Transaction,
  member: Pick<Member, 'id' | 'isUnlisted'>,
  getValues: ValuesGetter,
): Promise<() => void> {
  return planValuesWrites(firestore, transaction, [member], getValues);
}
