import { collections, groupMembershipSchema } from '@clubroom/domain';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { runAdminSuccession } from './runAdminSuccession';

/** Deletes every membership, request and ban of `memberId`, assigning successors. Idempotent. */
export async function leaveAllGroups(context: FunctionsContext, memberId: string): Promise<void> {
  const { docs } = await context.firestore
    .collection(collections.groupMemberships.getPath())
    .where('memberId', '==', memberId)
    .get();
  // Sequential, because every departure writes the same account document.
  for (const snapshot of docs) {
    const membership = parseDocument(snapshot, groupMembershipSchema);
    if (membership?.status === 'active') {
      await runAdminSuccession(context, membership.groupId, memberId);
    } else {
      await snapshot.ref.delete();
    }
  }
}
