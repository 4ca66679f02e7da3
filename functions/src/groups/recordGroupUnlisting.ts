import { collections } from '@clubroom/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { GroupTransaction } from './groupTransaction';

/**
 * Makes every device discard its replica of the visible groups. Call it in the commit that hides or
 * deletes `group`. A group that was already hidden leaves no trace.
 */
export function recordGroupUnlisting(
  firestore: Firestore,
  { transaction, group }: Pick<GroupTransaction, 'transaction' | 'group'>,
): void {
  if (group.visibility === 'hidden') return;
  transaction.set(firestore.doc(collections.groupListing.getDocumentPath()), {
    unlistedAt: FieldValue.serverTimestamp(),
  });
}
