import type { Firestore } from 'firebase-admin/firestore';
import { recordSettingsChange } from '../core/recordSettingsChange';
import type { GroupTransaction } from './groupTransaction';

/**
 * Makes every device discard what it has cached of unjoined groups. Call it in the commit that
 * narrows the visibility of `group` or deletes it. A group that was already hidden leaves no trace.
 */
export function recordGroupUnlisting(
  firestore: Firestore,
  { transaction, group }: Pick<GroupTransaction, 'transaction' | 'group'>,
): void {
  if (group.visibility !== 'hidden')
    recordSettingsChange(firestore, transaction, 'groupUnlistedAt');
}
