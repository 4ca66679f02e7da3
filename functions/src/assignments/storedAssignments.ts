import {
  accountSchema,
  collections,
  rosterAssignmentsSchema,
  type Account,
  type GroupAssignment,
  type RosterAssignments,
} from '@clubroom/domain';
import { compact } from 'es-toolkit';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocuments } from '../core/documents';

export function getAssignmentsReference(firestore: Firestore, entryId: string): DocumentReference {
  return firestore.doc(collections.rosterAssignments.getDocumentPath(entryId));
}

export function createEmptyAssignments(entryId: string): RosterAssignments {
  return {
    entryId,
    memberId: null,
    groups: {},
    profileValues: {},
    appliedValues: {},
    isDue: false,
  };
}

export function listPendingAssignments({
  groups,
}: Pick<RosterAssignments, 'groups'>): [groupId: string, assignment: GroupAssignment][] {
  return Object.entries(groups).filter(([, { isPending }]) => isPending);
}

/** Omits the entries that have no assignments. */
export async function readAssignments(
  firestore: Firestore,
  transaction: Transaction,
  entryIds: string[],
): Promise<RosterAssignments[]> {
  if (entryIds.length === 0) return [];
  const references = entryIds.map((entryId) => getAssignmentsReference(firestore, entryId));
  return parseDocuments(await transaction.getAll(...references), rosterAssignmentsSchema);
}

/** Returns the active accounts among `memberIds`, by id. */
export async function readActiveAccounts(
  firestore: Firestore,
  transaction: Transaction,
  memberIds: (string | null)[],
): Promise<Map<string | null, Account>> {
  const references = compact(memberIds).map((id) =>
    firestore.doc(collections.accounts.getDocumentPath(id)),
  );
  const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
  return new Map(
    parseDocuments(snapshots, accountSchema)
      .filter(({ status }) => status === 'active')
      .map((account) => [account.id, account]),
  );
}
