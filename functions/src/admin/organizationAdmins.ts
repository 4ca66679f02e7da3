import { collections, DomainError, type Account } from '@clubroom/domain';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';

export function queryOrganizationAdmins(firestore: Firestore): Query {
  return firestore
    .collection(collections.accounts.getPath())
    .where('isOrganizationAdmin', '==', true)
    .where('status', '==', 'active')
    .select();
}

/**
 * Throws `last_admin` if no organization admin remains without `departingAccounts`. An admin whose
 * own deletion is pending does not count, or two admins could both request theirs.
 */
export async function assertOrganizationAdminRemains(
  firestore: Firestore,
  transaction: Transaction,
  departingAccounts: Account[],
): Promise<void> {
  const departingIds = departingAccounts
    .filter((account) => account.isOrganizationAdmin && account.status === 'active')
    .map(({ id }) => id);
  if (departingIds.length === 0) return;
  const { docs } = await transaction.get(queryOrganizationAdmins(firestore));
  for (const { id } of docs.filter((admin) => !departingIds.includes(admin.id))) {
    const deletionRequest = await transaction.get(
      firestore.doc(collections.deletionRequests.getDocumentPath(id)),
    );
    if (!deletionRequest.exists) return;
  }
  throw new DomainError(
    'last_admin',
    `no active admin would remain: departingIds=${departingIds.join()}`,
  );
}
