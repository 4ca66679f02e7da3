import {
  collections,
  MAX_BULK_MEMBER_COUNT,
  rosterAssignmentsSchema,
  type FieldValues,
  type RosterAssignments,
  type RosterEntry,
} from '@clubroom/domain';
import { compact, groupBy, isEqual, pickBy } from 'es-toolkit';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { readMembers } from '../members/readMembers';
import { planValuesWrites } from '../profiles/planValuesWrite';
import { applyGroupAssignments, readDefaultGroups } from './groupAssignments';
import { getApplicableValues } from './mergeAssignments';
import {
  createEmptyAssignments,
  getAssignmentsReference,
  listPendingAssignments,
  readActiveAccounts,
  readAssignments,
} from './storedAssignments';

/**
 * Adds the default groups to the assignments of a member who completes profile setup with
 * `savedValues`, and makes them due. It only reads, and returns the function that writes.
 */
export async function planSetupAssignments(
  firestore: Firestore,
  transaction: Transaction,
  { id, memberId, email }: RosterEntry,
  savedValues: FieldValues,
): Promise<() => void> {
  const [[stored], defaultGroups] = await Promise.all([
    readAssignments(firestore, transaction, [id]),
    readDefaultGroups(firestore),
  ]);
  if (!stored && defaultGroups.length === 0) return () => undefined;
  const assignments = stored ?? createEmptyAssignments(id);
  const assignment = { role: 'member', source: 'default', actorId: null, email, isPending: true };
  return () =>
    transaction.set(getAssignmentsReference(firestore, id), {
      ...assignments,
      memberId,
      groups: {
        ...Object.fromEntries(defaultGroups.map((group) => [group.id, assignment])),
        ...assignments.groups,
      },
      appliedValues: pickBy(assignments.profileValues, (values, fieldId) =>
        isEqual(values, savedValues[fieldId]),
      ),
      isDue: true,
    });
}

/** Writes the profile values, and clears `isDue` unless a group has been assigned meanwhile. */
async function completeAssignments(
  firestore: Firestore,
  transaction: Transaction,
  entryIds: string[],
): Promise<void> {
  const documents = await readAssignments(firestore, transaction, entryIds);
  const documentByMemberId = new Map(documents.map((document) => [document.memberId, document]));
  const listMemberIds = (isIncluded: (document: RosterAssignments) => boolean): string[] =>
    compact(documents.filter(isIncluded).map(({ memberId }) => memberId));
  const [members, pendingAccounts] = await Promise.all([
    readMembers(
      firestore,
      transaction,
      listMemberIds(({ profileValues, appliedValues }) => !isEqual(profileValues, appliedValues)),
    ),
    readActiveAccounts(
      firestore,
      transaction,
      listMemberIds((document) => listPendingAssignments(document).length > 0),
    ),
  ]);
  const changesByMemberId = new Map<string | null, FieldValues>();
  const writeValues = await planValuesWrites(
    firestore,
    transaction,
    members,
    (values, fields, memberId) => {
      const document = documentByMemberId.get(memberId);
      const changes = document ? getApplicableValues(document, values, fields) : {};
      changesByMemberId.set(memberId, changes);
      return { ...values, ...changes };
    },
  );

  writeValues();
  for (const { entryId, memberId, appliedValues } of documents) {
    transaction.update(getAssignmentsReference(firestore, entryId), {
      appliedValues: { ...appliedValues, ...changesByMemberId.get(memberId) },
      isDue: pendingAccounts.has(memberId),
    });
  }
}

/** Returns false if `query` has no match. */
async function applyAssignments(
  context: FunctionsContext,
  query: Query,
  isProfileSetup = false,
): Promise<boolean> {
  const { firestore } = context;
  const documents = parseDocuments((await query.get()).docs, rosterAssignmentsSchema);
  if (documents.length === 0) return false;
  const pending = documents.flatMap((document) =>
    listPendingAssignments(document).map(([groupId, { actorId }]) => ({
      entryId: document.entryId,
      groupId,
      actorId,
    })),
  );
  const batches = groupBy(pending, ({ groupId, actorId }) => [groupId, actorId].join());
  // Sequential, because the batches write the same account documents.
  for (const batch of Object.values(batches)) {
    const batchEntryIds = batch.map(({ entryId }) => entryId);
    if (batch[0]) await applyGroupAssignments(context, batch[0], batchEntryIds, isProfileSetup);
  }
  const entryIds = documents.map(({ entryId }) => entryId);
  await firestore.runTransaction((transaction) =>
    completeAssignments(firestore, transaction, entryIds),
  );
  return true;
}

/** Call it after the account of `memberId` has become active. Idempotent. */
export async function applyMemberAssignments(
  context: FunctionsContext,
  memberId: string,
  { isProfileSetup = false } = {},
): Promise<void> {
  const documents = context.firestore.collection(collections.rosterAssignments.getPath());
  await applyAssignments(context, documents.where('memberId', '==', memberId), isProfileSetup);
}

/** Applies what an import has changed, and completes whatever an interruption left due. */
export async function applyDueAssignments(context: FunctionsContext): Promise<void> {
  const query = context.firestore
    .collection(collections.rosterAssignments.getPath())
    .where('isDue', '==', true)
    .limit(MAX_BULK_MEMBER_COUNT);
  let hasApplied = true;
  while (hasApplied) hasApplied = await applyAssignments(context, query);
}
