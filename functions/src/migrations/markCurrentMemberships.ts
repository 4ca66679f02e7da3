import { collections } from '@clubroom/domain';
import { queryCollection } from '../collections/queryByField';
import type { MigrationStep } from './runMigration';

export const markCurrentMemberships: MigrationStep = {
  description: 'Mark the memberships with an end date as current',
  createQuery: (firestore) => queryCollection(firestore, collections.rosterEntries),
  migrateDocument: (entry, batch) => {
    if (!entry.get('memberUntil') || entry.get('endReason') !== undefined) return false;
    batch.update(entry.ref, { endReason: null }, { lastUpdateTime: entry.updateTime });
    return true;
  },
};
