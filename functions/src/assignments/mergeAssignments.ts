import {
  listActiveFields,
  type AssignmentChanges,
  type FieldValues,
  type GroupAssignment,
  type ProfileField,
  type RosterAssignments,
} from '@clubroom/domain';
import { compact, isEqual, omit, pick, pickBy, uniqBy } from 'es-toolkit';
import { getGroupKey } from '../roster/parseListCells';
import type { RosterRow } from '../roster/parseRosterRow';
import { listPendingAssignments } from './storedAssignments';

interface TargetGroup {
  id: string;
  name: string;
  adminRowNumbers: ReadonlySet<number>;
}

/** The importer, and the groups of the file that receive its people. */
export interface ImportTargets {
  actorId: string;
  groupsByKey: ReadonlyMap<string, TargetGroup>;
  groupsById: ReadonlyMap<string, TargetGroup>;
}

type ImportedAssignments = Pick<RosterAssignments, 'groups' | 'profileValues'>;

/**
 * Adds the groups and values of `row` to `stored`. Returns null if that changes nothing. A pending
 * group of an earlier import is dropped if the file names it only in other rows: a corrected chapter
 * replaces the wrong one, while a second file, of committees, leaves the chapter.
 */
export function mergeAssignments(
  row: Pick<RosterRow, 'rowNumber' | 'email' | 'groupNames' | 'profileValues'>,
  { actorId, groupsByKey, groupsById }: ImportTargets,
  stored: ImportedAssignments = { groups: {}, profileValues: {} },
): { assignments: ImportedAssignments; changes: AssignmentChanges } | null {
  const { email } = row;
  const rowGroups = uniqBy(
    compact(row.groupNames.map((name) => groupsByKey.get(getGroupKey(name)))),
    ({ id }) => id,
  );
  const addedGroups = rowGroups.filter(({ id }) => {
    const assignment = stored.groups[id];
    return !assignment || (assignment.isPending && assignment.email !== email);
  });
  const removedGroups = listPendingAssignments(stored)
    .filter(([, { source }]) => source === 'import' && row.groupNames.length > 0)
    .flatMap(([groupId]) => groupsById.get(groupId) ?? [])
    .filter((group) => rowGroups.every(({ id }) => id !== group.id));
  const changedValues = pickBy(
    row.profileValues,
    (values, fieldId) => values.length > 0 && !isEqual(values, stored.profileValues[fieldId]),
  ) as FieldValues;
  if (addedGroups.length + removedGroups.length + Object.keys(changedValues).length === 0) {
    return null;
  }

  const removedIds = removedGroups.map(({ id }) => id);
  const groups: Record<string, GroupAssignment> = omit(stored.groups, removedIds);
  for (const { id, adminRowNumbers } of addedGroups) {
    const role = adminRowNumbers.has(row.rowNumber) ? 'admin' : 'member';
    groups[id] = { role, source: 'import', ...groups[id], actorId, email, isPending: true };
  }
  return {
    assignments: { groups, profileValues: { ...stored.profileValues, ...changedValues } },
    changes: {
      addedGroupNames: addedGroups.map(({ name }) => name),
      removedGroupNames: removedGroups.map(({ name }) => name),
      profileValues: changedValues,
    },
  };
}

/**
 * Returns the imported values that replace `currentValues` of a profile. A member's own field follows
 * the import only while it holds the imported value that they accepted.
 */
export function getApplicableValues(
  { profileValues, appliedValues }: Pick<RosterAssignments, 'profileValues' | 'appliedValues'>,
  currentValues: FieldValues,
  fields: ProfileField[],
): FieldValues {
  const fieldIds = listActiveFields(fields)
    .filter(({ id }) => !isEqual(profileValues[id], appliedValues[id]))
    .filter(
      ({ id, editor }) =>
        editor === 'admins' ||
        (id in appliedValues && isEqual(currentValues[id], appliedValues[id])),
    )
    .map(({ id }) => id);
  return pick(profileValues, fieldIds);
}
