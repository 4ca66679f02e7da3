import {
  accountSchema,
  collections,
  MAX_BULK_MEMBER_COUNT,
  type Account,
  type EndReason,
  type SuccessorChoice,
} from '@clubroom/domain';
import { chunk, partition } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { applyMemberAssignments } from '../assignments/applyAssignments';
import { planSessionRevocation, revokeRefreshTokens } from '../auth/sessions';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { ensureGroupAdmins } from '../groups/adminSuccession';
import { planSuccessorChoices } from '../groups/successorChoices';
import { writeMembershipChanges } from '../groups/writeMembershipChanges';
import { readMembers } from '../members/readMembers';
import { writeMembers } from '../members/writeMember';
import { withdrawRsvps } from '../rsvps/withdrawRsvps';
import { assertOrganizationAdminRemains } from './organizationAdmins';

export interface Deactivation {
  /** Null when the server acts by itself. */
  actorId: string | null;
  /** Null for a suspension. */
  endReason: EndReason | null;
  successors: SuccessorChoice[];
}

/**
 * Ends the access of `accounts` and promotes `successors`. It reads, so call it before any other
 * write, and call `completeAccessChange` after the commit.
 */
export async function deactivateAccounts(
  context: FunctionsContext,
  transaction: Transaction,
  accounts: Account[],
  { actorId, endReason, successors }: Deactivation,
): Promise<void> {
  const { firestore } = context;
  const activeIds = accounts.filter(({ status }) => status !== 'suspended').map(({ id }) => id);
  await assertOrganizationAdminRemains(firestore, transaction, accounts);
  const members = await readMembers(firestore, transaction, activeIds);
  const promotions =
    actorId === null
      ? []
      : await planSuccessorChoices(context, { transaction, actorId, accounts }, successors);
  const writeRevocation = await planSessionRevocation(firestore, transaction, activeIds);

  for (const { scope, changes } of promotions) {
    await writeMembershipChanges(context, scope, changes);
  }
  for (const { id } of accounts) {
    const reference = firestore.doc(collections.accounts.getDocumentPath(id));
    transaction.update(reference, {
      status: 'suspended',
      endReason,
      isAccessChangePending: true,
      accessChangedAt: FieldValue.serverTimestamp(),
    });
  }
  writeMembers(
    firestore,
    transaction,
    members.map((member) => ({ ...member, status: 'inactive' })),
  );
  writeRevocation();
}

/** The inverse of `deactivateAccounts`. Call `completeReactivation` after the commit. */
export async function reactivateAccounts(
  firestore: Firestore,
  transaction: Transaction,
  accounts: Account[],
): Promise<void> {
  const memberIds = accounts.map(({ id }) => id);
  const members = await readMembers(firestore, transaction, memberIds);
  // A lost phone can open a session while access is denied, with its passkey or its mail app.
  const writeRevocation = await planSessionRevocation(firestore, transaction, memberIds);

  writeRevocation();
  for (const memberId of memberIds) {
    transaction.update(firestore.doc(collections.accounts.getDocumentPath(memberId)), {
      status: members.some(({ id }) => id === memberId) ? 'active' : 'onboarding',
      endReason: null,
      isAccessChangePending: true,
      accessChangedAt: FieldValue.serverTimestamp(),
    });
  }
  writeMembers(
    firestore,
    transaction,
    members.map((member) => ({ ...member, status: 'active' })),
  );
}

/** Idempotent. */
export async function completeAccessChange(
  context: FunctionsContext,
  accounts: Account[],
): Promise<void> {
  const { firestore } = context;
  const memberIds = accounts.map(({ id }) => id);
  if (memberIds.length === 0) return;
  await Promise.all(memberIds.map((id) => revokeRefreshTokens(context, id)));
  await ensureGroupAdmins(context, memberIds);
  await withdrawRsvps(firestore, memberIds);
  const batch = firestore.batch();
  for (const memberId of memberIds) {
    const reference = firestore.doc(collections.accounts.getDocumentPath(memberId));
    batch.update(reference, { isAccessChangePending: FieldValue.delete() });
  }
  await batch.commit();
}

/** Also applies the groups and profile values that were assigned while `accounts` had no access. */
export async function completeReactivation(
  context: FunctionsContext,
  accounts: Account[],
): Promise<void> {
  for (const { id } of accounts) await applyMemberAssignments(context, id);
  await completeAccessChange(context, accounts);
}

/** Completes every deactivation and reactivation that was interrupted after its commit. */
export async function resumeAccessChanges(context: FunctionsContext): Promise<void> {
  const { docs } = await context.firestore
    .collection(collections.accounts.getPath())
    .where('isAccessChangePending', '==', true)
    .get();
  for (const accounts of chunk(parseDocuments(docs, accountSchema), MAX_BULK_MEMBER_COUNT)) {
    const [deactivated, reactivated] = partition(accounts, ({ status }) => status === 'suspended');
    await completeAccessChange(context, deactivated);
    await completeReactivation(context, reactivated);
  }
}
