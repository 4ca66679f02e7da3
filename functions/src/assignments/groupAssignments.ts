import {
  auditEntrySchema,
  canAssignGroupRole,
  collections,
  groupSchema,
  isGroupArchived,
  type Account,
  type AuditAction,
  type Group,
  type GroupAssignment,
  type GroupRole,
  type RosterAssignments,
} from '@clubroom/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { parseDocument, parseDocuments, readByFieldValues } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { planMembershipChanges, type MembershipChange } from '../groups/planMembershipChanges';
import { writeMembershipChanges } from '../groups/writeMembershipChanges';
import {
  getAssignmentsReference,
  listPendingAssignments,
  readActiveAccounts,
  readAssignments,
} from './storedAssignments';

const ACTION_BY_ROLE = { member: 'add', moderator: 'addModerator', admin: 'addAdmin' } as const;
const EXCLUDING_ACTIONS: AuditAction[] = [
  'member_left',
  'member_removed',
  'member_banned',
  'request_declined',
];

/** A departure deletes the membership, so only the group's audit log records it. */
async function readExcludedIds(
  firestore: Firestore,
  transaction: Transaction,
  groupId: string,
  memberIds: string[],
): Promise<(string | null)[]> {
  const entries = firestore
    .collection(collections.auditEntries.getPath())
    .where('groupId', '==', groupId);
  const snapshots = await readByFieldValues(entries, 'targetId', memberIds, transaction);
  return parseDocuments(snapshots, auditEntrySchema)
    .filter(({ action }) => EXCLUDING_ACTIONS.includes(action))
    .map(({ targetId }) => targetId);
}

/** Returns the member whose import created the hidden `group`, unless they left it or were removed. */
async function readAuthorizedImporterId(
  firestore: Firestore,
  transaction: Transaction,
  group: Group | null,
): Promise<string | undefined> {
  if (group?.visibility !== 'hidden' || group.importedName === undefined) return undefined;
  const excludedIds = await readExcludedIds(firestore, transaction, group.id, [group.createdBy]);
  return excludedIds.length === 0 ? group.createdBy : undefined;
}

/**
 * An assignment that not every organization admin may make requires an unchanged address, since any
 * of them can replace it by their own. Its actor must still be the group's admin, or be `importerId`.
 */
function isAssignmentValid(
  assignment: GroupAssignment,
  group: Group,
  actor: Account | undefined,
  email: string,
  importerId: string | undefined,
): boolean {
  if (assignment.source === 'default') return group.isDefault === true;
  if (assignment.email !== email) return canAssignGroupRole(null, group, assignment.role);
  if (assignment.source === 'import' && assignment.actorId === importerId)
    return !isGroupArchived(group);
  return canAssignGroupRole(actor ?? null, group, assignment.role);
}

export async function readDefaultGroups(firestore: Firestore): Promise<Group[]> {
  const groups = firestore.collection(collections.groups.getPath());
  return parseDocuments((await groups.where('isDefault', '==', true).get()).docs, groupSchema);
}

/** Returns the groups that `assignments` would now give the person with the address `email`. */
export async function readAssignedGroups(
  firestore: Firestore,
  transaction: Transaction,
  assignments: RosterAssignments,
  email: string,
): Promise<{ group: Group; role: GroupRole }[]> {
  const pending = listPendingAssignments(assignments);
  if (pending.length === 0) return [];
  const references = pending.map(([id]) => firestore.doc(collections.groups.getDocumentPath(id)));
  const actorIds = pending.map(([, { actorId }]) => actorId);
  const [snapshots, actors] = await Promise.all([
    transaction.getAll(...references),
    readActiveAccounts(firestore, transaction, actorIds),
  ]);
  const groups = snapshots.map((snapshot) => parseDocument(snapshot, groupSchema));
  const importerIds = await Promise.all(
    groups.map((group) => readAuthorizedImporterId(firestore, transaction, group)),
  );
  return pending.flatMap(([, assignment], index) => {
    const [group, actor] = [groups[index], actors.get(assignment.actorId)];
    return group && isAssignmentValid(assignment, group, actor, email, importerIds[index])
      ? [{ group, role: assignment.role }]
      : [];
  });
}

/** Applies or refuses what `actorId` assigned in `groupId` to the active members of `entryIds`. */
export function applyGroupAssignments(
  context: FunctionsContext,
  { groupId, actorId }: { groupId: string; actorId: string | null },
  entryIds: string[],
  isProfileSetup: boolean,
): Promise<void> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const [groupSnapshot, documents] = await Promise.all([
      transaction.get(firestore.doc(collections.groups.getDocumentPath(groupId))),
      readAssignments(firestore, transaction, entryIds),
    ]);
    const memberIds = documents.map(({ memberId }) => memberId);
    const accounts = await readActiveAccounts(firestore, transaction, [actorId, ...memberIds]);
    const targets = documents.flatMap(({ entryId, memberId, groups }) => {
      const [assignment, account] = [groups[groupId], accounts.get(memberId)];
      return account && assignment?.isPending && assignment.actorId === actorId
        ? [{ entryId, assignment, account }]
        : [];
    });

    const group = parseDocument(groupSnapshot, groupSchema);
    if (group) {
      const scope = { transaction, group, actorId };
      const importerId = await readAuthorizedImporterId(firestore, transaction, group);
      const validChanges = targets
        .filter(({ assignment, account }) =>
          isAssignmentValid(assignment, group, accounts.get(actorId), account.email, importerId),
        )
        .map(({ assignment: { source, role }, account }): MembershipChange => ({
          memberId: account.id,
          action: source === 'default' ? 'join' : ACTION_BY_ROLE[role],
          // Profile setup has just listed the groups, but not an admin role.
          isSilent: isProfileSetup && role !== 'admin',
        }));
      const validIds = validChanges.map(({ memberId }) => memberId);
      const excludedIds = await readExcludedIds(firestore, transaction, groupId, validIds);
      const changes = validChanges.filter(({ memberId }) => !excludedIds.includes(memberId));
      const { accepted } = await planMembershipChanges(context, scope, changes);
      await writeMembershipChanges(context, scope, accepted);
    }
    for (const { entryId } of targets) {
      const reference = getAssignmentsReference(firestore, entryId);
      transaction.update(reference, `groups.${groupId}.isPending`, false);
    }
  });
}
