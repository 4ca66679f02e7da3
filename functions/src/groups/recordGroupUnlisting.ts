import type { Firestore } from 'firebase-admin/firestore';
import { recordSettingsChange } from '../core/recordSettingsChange';
import type { GroupTransaction } from './groupTransaction';

/**
 * Makes every device discard its lists of visible groups. Call it in the commit that hides or
 * deletes `group`. A group that was already hidden leaves no trace.
 */
export function recordGroupUnlisting(
  firestore: Firestore,
  { transaction, group }: Pick<GroupTransaction, 'transaction' | 'group'>,
): void {
  if (group.visibility !== 'hidden')
    recordSettingsChange(firestore, transaction, 'groupUnlistedAt');
}
