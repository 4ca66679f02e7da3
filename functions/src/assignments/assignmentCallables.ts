import {
  canAssignGroupRole,
  canSeeGroup,
  collections,
  DomainError,
  groupRoleSchema,
  normalizeGroupName,
  rosterEntrySchema,
  type Account,
  type AssignableGroup,
  type GroupAssignment,
  type GroupRole,
  type RosterAssignments,
  type RosterEntry,
} from '@clubroom/domain';
import { compact, sortBy } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import type { CallableHandler } from '../core/CallableHandler';
import { parseDocument } from '../core/documents';
import { readAllGroups } from '../groups/groupQueries';
import { runGroupTransaction, type GroupTransaction } from '../groups/groupTransaction';
import { readMembers } from '../members/readMembers';
import { readAssignedGroups } from './groupAssignments';
import {
  createEmptyAssignments,
  getAssignmentsReference,
  readAssignments,
} from './storedAssignments';

/** Returns null if `caller` may not see `group`, or may assign nobody to it. */
function toAssignableGroup(
  caller: Account,
  group: GroupTransaction['group'],
): AssignableGroup | null {
  const { id, name, visibility, cover, isDefault = false } = group;
  const roles = groupRoleSchema.options.filter((role) => canAssignGroupRole(caller, group, role));
  return canSeeGroup(caller, group) && roles.length > 0
    ? { id, name, visibility, cover, isDefault, roles }
    : null;
}

function assertAssignable(actor: Account, group: GroupTransaction['group'], role: GroupRole): void {
  if (!canAssignGroupRole(actor, group, role)) {
    throw new DomainError('permission_denied', `cannot assign role=${role} in groupId=${group.id}`);
  }
}

async function readEntryAssignments(
  firestore: Firestore,
  transaction: Transaction,
  entryId: string,
): Promise<{ entry: RosterEntry; assignments: RosterAssignments }> {
  const [snapshot, [assignments = createEmptyAssignments(entryId)]] = await Promise.all([
    transaction.get(firestore.doc(collections.rosterEntries.getDocumentPath(entryId))),
    readAssignments(firestore, transaction, [entryId]),
  ]);
  const entry = parseDocument(snapshot, rosterEntrySchema);
  if (!entry) throw new DomainError('not_found', `roster entry not found: entryId=${entryId}`);
  return { entry, assignments };
}

export const listAssignableGroups: CallableHandler<'listAssignableGroups'> = async (
  { firestore },
  { caller },
) => {
  const groups = (await readAllGroups(firestore)).map((group) => toAssignableGroup(caller, group));
  return sortBy(compact(groups), [({ name }) => normalizeGroupName(name)]);
};

export const listEntryGroups: CallableHandler<'listEntryGroups'> = (
  { firestore },
  { input: { entryId }, caller },
) =>
  firestore.runTransaction(
    async (transaction) => {
      const { entry, assignments } = await readEntryAssignments(firestore, transaction, entryId);
      const assigned = await readAssignedGroups(firestore, transaction, assignments, entry.email);
      const groups = assigned.flatMap(({ group, role }) => {
        const assignableGroup = toAssignableGroup(caller, group);
        return assignableGroup ? [{ ...assignableGroup, role }] : [];
      });
      return sortBy(groups, [({ name }) => normalizeGroupName(name)]);
    },
    { readOnly: true },
  );

export const setEntryGroupRole: CallableHandler<'setEntryGroupRole'> = (
  context,
  { input: { entryId, groupId, role }, caller: { id: actorId } },
) =>
  runGroupTransaction(
    context,
    { groupId, actorId, requiredRole: null },
    async ({ transaction, group }, actor) => {
      const { firestore } = context;
      assertAssignable(actor, group, role ?? 'member');
      const { entry, assignments } = await readEntryAssignments(firestore, transaction, entryId);
      const [member] = await readMembers(firestore, transaction, compact([entry.memberId]));
      if (member) throw new DomainError('profile_exists', `memberId=${member.id}`);

      const assignment: GroupAssignment = {
        role: role ?? 'member',
        source: 'entry',
        actorId,
        email: entry.email,
        isPending: role !== null,
      };
      transaction.set(getAssignmentsReference(firestore, entryId), {
        ...assignments,
        groups: { ...assignments.groups, [groupId]: assignment },
      });
      writeAuditEntry(context, transaction, {
        groupId: null,
        actorId,
        action: 'roster_entry_changed',
        targetId: entry.memberId,
        rosterEntryId: entryId,
      });
    },
  );

export const setGroupDefault: CallableHandler<'setGroupDefault'> = (
  context,
  { input: { groupId, isDefault }, caller: { id: actorId } },
) =>
  runGroupTransaction(
    context,
    { groupId, actorId, requiredRole: null },
    ({ transaction, group }, actor) => {
      if (isDefault === (group.isDefault ?? false)) return;
      assertAssignable(actor, group, 'member');
      if (group.visibility === 'hidden') {
        throw new DomainError('invalid_input', `a default group must not be hidden: ${groupId}`);
      }
      transaction.update(context.firestore.doc(collections.groups.getDocumentPath(groupId)), {
        isDefault,
        updatedAt: FieldValue.serverTimestamp(),
      });
      const action = isDefault ? 'group_default_set' : 'group_default_unset';
      writeAuditEntry(context, transaction, { groupId, actorId, action, targetId: null });
    },
  );
