import { collections } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { queryCollection } from '../collections/queryByField';
import type { MigrationStep } from './runMigration';

export const indexSuspendedAccounts: MigrationStep = {
  description: 'Index the suspended accounts for the member list',
  createQuery: (firestore) =>
    queryCollection(firestore, collections.accounts).where('status', '==', 'suspended'),
  migrateDocument: (account, batch) => {
    if (account.get('accessChangedAt') !== undefined) return false;
    batch.update(account.ref, { accessChangedAt: FieldValue.serverTimestamp() });
    return true;
  },
};
