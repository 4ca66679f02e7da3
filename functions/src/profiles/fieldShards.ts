import {
  collections,
  MEMBERS_PER_FIELD_SHARD,
  profileValuesSchema,
  type FieldEntries,
  type FieldShardState,
  type ProfileValues,
} from '@clubroom/domain';
import { omit, range } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { parseDocuments, type AtomicWriter } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { recordSettingsChange } from '../core/recordSettingsChange';
import { readFieldShardState } from './profileQueries';

export function writeFieldShard(
  firestore: Firestore,
  writer: AtomicWriter,
  { fieldId, shardIndex, entries }: { fieldId: string; shardIndex: number; entries: FieldEntries },
): void {
  writer.set(
    firestore.doc(collections.fieldShards.getDocumentPath(fieldId, String(shardIndex))),
    { fieldId, entries: JSON.stringify(entries), updatedAt: FieldValue.serverTimestamp() },
    { merge: false },
  );
}

/** Returns what `members` contribute to a shard of the published field `fieldId`. */
export function createFieldEntries(
  fieldId: string,
  members: Omit<ProfileValues, 'shardIndex'>[],
): FieldEntries {
  return Object.fromEntries(
    members.flatMap(({ id, isUnlisted, values: { [fieldId]: fieldValues } }) =>
      fieldValues && !isUnlisted ? [[id, fieldValues]] : [],
    ),
  );
}

function getShardCount({ assignedCount }: FieldShardState): number {
  return Math.ceil(assignedCount / MEMBERS_PER_FIELD_SHARD);
}

function writePublishingCursor(
  firestore: Firestore,
  transaction: Transaction,
  state: FieldShardState,
  { fieldId, shardIndex }: { fieldId: string; shardIndex: number },
): void {
  const publishingCursors =
    shardIndex < getShardCount(state)
      ? { ...state.publishingCursors, [fieldId]: shardIndex }
      : omit(state.publishingCursors, [fieldId]);
  const reference = firestore.doc(collections.fieldShardState.getDocumentPath());
  transaction.set(reference, { ...state, publishingCursors });
}

/**
 * Must be the last read of the `transaction` that changes the field. Withdrawing it empties every
 * shard in that commit. Publishing it only sets the cursor for `resumeFieldPublishing`.
 */
export async function setFieldPublished(
  firestore: Firestore,
  transaction: Transaction,
  fieldId: string,
  isPublished: boolean,
): Promise<void> {
  const state = await readFieldShardState(firestore, transaction);
  const emptiedShardCount = isPublished ? 0 : getShardCount(state);
  for (const shardIndex of range(emptiedShardCount)) {
    writeFieldShard(firestore, transaction, { fieldId, shardIndex, entries: {} });
  }
  writePublishingCursor(firestore, transaction, state, { fieldId, shardIndex: emptiedShardCount });
  if (!isPublished) recordSettingsChange(firestore, transaction, 'fieldWithdrawnAt');
}

/** Returns false if no shard is left. Withdrawing a field removes its cursor, which ends this. */
async function publishNextShard(firestore: Firestore, transaction: Transaction): Promise<boolean> {
  const state = await readFieldShardState(firestore, transaction);
  const [cursor] = Object.entries(state.publishingCursors);
  if (cursor === undefined) return false;
  const [fieldId, shardIndex] = cursor;
  const { docs } = await transaction.get(
    firestore.collection(collections.profileValues.getPath()).where('shardIndex', '==', shardIndex),
  );
  const entries = createFieldEntries(fieldId, parseDocuments(docs, profileValuesSchema));
  writeFieldShard(firestore, transaction, { fieldId, shardIndex, entries });
  writePublishingCursor(firestore, transaction, state, { fieldId, shardIndex: shardIndex + 1 });
  return true;
}

/** Rebuilds the shards of the fields that became published, one per transaction. */
export async function resumeFieldPublishing({
  firestore,
}: Pick<FunctionsContext, 'firestore'>): Promise<void> {
  let hasPublished = true;
  while (hasPublished) {
    hasPublished = await firestore.runTransaction((transaction) =>
      publishNextShard(firestore, transaction),
    );
  }
}
