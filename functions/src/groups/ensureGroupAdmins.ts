import { accountSchema, collections } from '@clubroom/domain';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { runAdminSuccession } from './runAdminSuccession';

/**
 * Gives the groups of `memberId` an admin with an active account. Call it after committing a
 * suspension or a reinstatement: a hidden group whose members are all suspended has no such admin
 * until one of them returns. Idempotent.
 */
export async function ensureGroupAdmins(
  context: FunctionsContext,
  memberId: string,
): Promise<void> {
  const snapshot = await context.firestore
    .doc(collections.accounts.getDocumentPath(memberId))
    .get();
  const account = parseDocument(snapshot, accountSchema);
  if (account === null) return;
  const groupIds = account.status === 'active' ? account.groupIds : account.adminGroupIds;
  for (const groupId of groupIds) await runAdminSuccession(context, groupId, null);
}
