import {
  collections,
  rosterAssignmentsSchema,
  type Account,
  type GroupAssignment,
  type RosterAssignments,
} from '@clubroom/domain';
import { compact } from 'es-toolkit';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { readAccounts } from '../auth/findAccounts';
import { readDocuments } from '../core/documents';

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
export function readAssignments(
  firestore: Firestore,
  transaction: Transaction,
  entryIds: string[],
): Promise<RosterAssignments[]> {
  const paths = entryIds.map((id) => collections.rosterAssignments.getDocumentPath(id));
  return readDocuments(firestore, paths, rosterAssignmentsSchema, transaction);
}

/** Returns the active accounts among `memberIds`, by id. */
export async function readActiveAccounts(
  firestore: Firestore,
  transaction: Transaction,
  memberIds: (string | null)[],
): Promise<Map<string | null, Account>> {
  const accounts = await readAccounts(firestore, transaction, compact(memberIds));
  return new Map(
    accounts.filter(({ status }) => status === 'active').map((account) => [account.id, account]),
  );
}
