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
  type FieldValues,
  type Member,
  type ProfileField,
} from '@clubroom/domain';
import { compact, isEqual, mapValues, omit, omitBy } from 'es-toolkit';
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

/**
 * Replaces the values of `member` by the result of `getValues`, and updates the shards that this
 * changes. It only reads, and returns the function that writes.
 */
export async function planValuesWrite(
  firestore: Firestore,
  transaction: Transaction,
  { id, isUnlisted }: Pick<Member, 'id' | 'isUnlisted'>,
  getValues: (storedValues: FieldValues, fields: ProfileField[]) => FieldValues,
): Promise<() => void> {
  const [fields, stored] = await Promise.all([
    readProfileFields(firestore, transaction),
    readProfileValues(firestore, transaction, id),
  ]);
  const values = omitBy(
    getValues(stored?.values ?? {}, fields),
    ({ length }) => length === 0,
  ) as FieldValues;
  if (stored === null && Object.keys(values).length === 0) return () => undefined;

  const assignedCount = stored
    ? 0
    : (await readFieldShardState(firestore, transaction)).assignedCount;
  const shardIndex = stored?.shardIndex ?? Math.floor(assignedCount / MEMBERS_PER_FIELD_SHARD);
  const changedShards = await Promise.all(
    fields.filter(isFieldPublished).map(async ({ id: fieldId }) => {
      const ownEntries = createFieldEntries(fieldId, [{ id, isUnlisted, values }]);
      if (isEqual(ownEntries, createFieldEntries(fieldId, compact([stored])))) return null;
      const path = collections.fieldShards.getDocumentPath(fieldId, String(shardIndex));
      const shard = parseDocument(await transaction.get(firestore.doc(path)), fieldShardSchema);
      const otherEntries = shard && omit(decodeFieldEntries(shard.entries), [id]);
      return { fieldId, shardIndex, entries: { ...otherEntries, ...ownEntries } };
    }),
  );

  return () => {
    const reference = firestore.doc(collections.profileValues.getDocumentPath(id));
    transaction.set(reference, { values, shardIndex, isUnlisted });
    for (const shard of compact(changedShards)) writeFieldShard(firestore, transaction, shard);
    if (stored) return;
    const stateReference = firestore.doc(collections.fieldShardState.getDocumentPath());
    transaction.set(stateReference, { assignedCount: assignedCount + 1 }, { merge: true });
  };
}
