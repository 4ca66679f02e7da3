import { accountSchema, collections, groupMembershipSchema } from '@clubroom/domain';
import { difference } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { queryCollection } from '../collections/queryByField';
import { parseDocument, readDocuments, toTimestamp } from '../core/documents';
import type { MigrationStep } from './runMigration';

const joinTimesStep: MigrationStep = {
  description: 'Copy the times of joining groups to the accounts',
  createQuery: (firestore) => queryCollection(firestore, collections.accounts),
  migrateDocument: async (snapshot, batch) => {
    const account = parseDocument(snapshot, accountSchema);
    if (account === null) return false;
    const paths = difference(account.groupIds, Object.keys(account.groupJoinTimes)).map((groupId) =>
      collections.groupMemberships.getDocumentPath(groupId, account.id),
    );
    const memberships = await readDocuments(snapshot.ref.firestore, paths, groupMembershipSchema);
    if (memberships.length === 0) return false;
    const fields = memberships.map(
      ({ groupId, joinedAt }) => [`groupJoinTimes.${groupId}`, toTimestamp(joinedAt)] as const,
    );
    // Every change of a membership since version 1.0.0 writes `moderatorGroupIds`.
    const isVersion1 = snapshot.get('moderatorGroupIds') === undefined;
    batch.update(
      snapshot.ref,
      {
        ...Object.fromEntries(fields),
        ...(isVersion1 && { initialPostsReadAt: FieldValue.serverTimestamp() }),
      },
      { lastUpdateTime: snapshot.updateTime },
    );
    return true;
  },
};

const openGroupsStep: MigrationStep = {
  description: 'Mark the groups as not archived',
  createQuery: (firestore) => queryCollection(firestore, collections.groups),
  migrateDocument: (group, batch) => {
    if (group.get('archivedAt') !== undefined) return false;
    const fields = { archivedAt: null, updatedAt: FieldValue.serverTimestamp() };
    batch.update(group.ref, fields, { lastUpdateTime: group.updateTime });
    return true;
  },
};

export const GROUP_STEPS: readonly MigrationStep[] = [joinTimesStep, openGroupsStep];
