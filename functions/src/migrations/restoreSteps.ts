import { collections, type CollectionDefinition } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { queryCollection } from '../collections/queryByField';
import type { MigrationStep } from './runMigration';

function createDeletionStep(collection: CollectionDefinition): MigrationStep {
  return {
    description: `Delete ${collection.id}`,
    createQuery: (firestore) => queryCollection(firestore, collection).select(),
    migrateDocument: ({ ref }, batch) => {
      batch.delete(ref);
      return true;
    },
  };
}

const sessionRevocationStep: MigrationStep = {
  description: 'Revoke every session',
  createQuery: (firestore) => queryCollection(firestore, collections.accounts).select(),
  migrateDocument: ({ ref }, batch) => {
    batch.update(ref, { sessionsValidAfter: FieldValue.serverTimestamp() });
    return true;
  },
};

/**
 * A restored document is older than every replica's cursor, so no listener reports it. A device
 * clears its offline cache when its session is revoked. The backup can also hold tokens and
 * calendar secrets that were revoked after it.
 */
export const RESTORE_STEPS: readonly MigrationStep[] = [
  createDeletionStep(collections.deviceTokens),
  createDeletionStep(collections.calendarSubscriptions),
  createDeletionStep(collections.queryCaches),
  // Last, so that a token that is registered after the next sign-in remains.
  sessionRevocationStep,
];
