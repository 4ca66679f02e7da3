import { listFilledFields, type ProfilePrefill, type RosterEntry } from '@clubroom/domain';
import { pick, uniqBy } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readAssignedGroups, readDefaultGroups } from '../assignments/groupAssignments';
import { createEmptyAssignments, readAssignments } from '../assignments/storedAssignments';
import type { CallableHandler } from '../core/CallableHandler';
import { readProfileFields } from '../profiles/profileQueries';
import { findRosterEntry } from '../roster/rosterQueries';

async function readPrefill(
  firestore: Firestore,
  transaction: Transaction,
  entry: RosterEntry,
): Promise<ProfilePrefill | null> {
  const [[storedAssignments], defaultGroups] = await Promise.all([
    readAssignments(firestore, transaction, [entry.id]),
    readDefaultGroups(firestore),
  ]);
  if (!storedAssignments && defaultGroups.length === 0) return null;
  const assignments = storedAssignments ?? createEmptyAssignments(entry.id);
  const [allFields, assignedGroups] = await Promise.all([
    readProfileFields(firestore, transaction),
    readAssignedGroups(firestore, transaction, assignments, entry.email),
  ]);
  const fields = listFilledFields(allFields, assignments.profileValues).map(({ field }) => field);
  const fieldIds = fields.map(({ id }) => id);
  const groups = [...assignedGroups.map(({ group }) => group), ...defaultGroups];
  return {
    fields,
    values: pick(assignments.profileValues, fieldIds),
    groupNames: uniqBy(groups, ({ id }) => id).map(({ name }) => name),
  };
}

export const getProfileDefaults: CallableHandler<'getProfileDefaults'> = (
  { firestore },
  { caller },
) =>
  firestore.runTransaction(
    async (transaction) => {
      const entry = await findRosterEntry(firestore, transaction, 'memberId', caller.id);
      const prefill = entry && (await readPrefill(firestore, transaction, entry));
      return {
        name: entry?.name ?? null,
        memberSince: entry?.memberSince ?? null,
        ...(prefill && { prefill }),
      };
    },
    { readOnly: true },
  );
