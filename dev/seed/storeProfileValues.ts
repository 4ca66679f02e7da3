import {
  collections,
  decodeFieldEntries,
  fieldShardSchema,
  isFieldPublished,
  MEMBERS_PER_FIELD_SHARD,
  type ProfileValues,
} from '@clubroom/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { parseDocument } from '../../functions/src/core/documents';
import { createFieldEntries, writeFieldShard } from '../../functions/src/profiles/fieldShards';
import {
  readFieldShardState,
  readProfileFields,
} from '../../functions/src/profiles/profileQueries';
import { adminFirestore } from '../emulators/adminContext';

type MemberValues = Pick<ProfileValues, 'id' | 'values'> & { isUnlisted?: boolean };

/** Stores as many of `members` as the last shard has room for, and returns their number. */
async function fillShard(transaction: Transaction, members: MemberValues[]): Promise<number> {
  const fields = await readProfileFields(adminFirestore, transaction);
  const { assignedCount } = await readFieldShardState(adminFirestore, transaction);
  const shardIndex = Math.floor(assignedCount / MEMBERS_PER_FIELD_SHARD);
  const shardMembers = members
    .slice(0, (shardIndex + 1) * MEMBERS_PER_FIELD_SHARD - assignedCount)
    .map(({ id, values, isUnlisted = false }) => ({ id, values, isUnlisted }));
  const shards = await Promise.all(
    fields.filter(isFieldPublished).map(async ({ id: fieldId }) => {
      const addedEntries = createFieldEntries(fieldId, shardMembers);
      if (Object.keys(addedEntries).length === 0) return [];
      const path = collections.fieldShards.getDocumentPath(fieldId, String(shardIndex));
      const shard = parseDocument(
        await transaction.get(adminFirestore.doc(path)),
        fieldShardSchema,
      );
      const entries = { ...(shard && decodeFieldEntries(shard.entries)), ...addedEntries };
      return [{ fieldId, shardIndex, entries }];
    }),
  );

  for (const shard of shards.flat()) writeFieldShard(adminFirestore, transaction, shard);
  for (const { id, ...data } of shardMembers) {
    const reference = adminFirestore.doc(collections.profileValues.getDocumentPath(id));
    transaction.create(reference, { ...data, shardIndex });
  }
  transaction.set(
    adminFirestore.doc(collections.fieldShardState.getDocumentPath()),
    { assignedCount: assignedCount + shardMembers.length },
    { merge: true },
  );
  return shardMembers.length;
}

/** Stores the first values of `members` and their shard entries, with one commit per shard. */
export async function storeProfileValues(members: MemberValues[]): Promise<void> {
  if (members.length === 0) return;
  const storedCount = await adminFirestore.runTransaction((transaction) =>
    fillShard(transaction, members),
  );
  await storeProfileValues(members.slice(storedCount));
}
