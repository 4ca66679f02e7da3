import {
  collections,
  rosterAssignmentsSchema,
  type Account,
  type AssignmentChanges,
  type ImportGroup,
  type RosterAssignments,
  type RosterFile,
  type RosterListEntry,
  type RosterNotice,
} from '@clubroom/domain';
import { differenceBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { readImportGroups, resolveImportTargets } from '../assignments/importGroups';
import { mergeAssignments } from '../assignments/mergeAssignments';
import { parseDocuments } from '../core/documents';
import { prepareRosterRows } from '../lifecycle/prepareRosterRows';
import { readSuppressionReasons } from '../lifecycle/suppressedIdentities';
import type { RosterRow } from './parseRosterRow';
import { planRosterImport, type RosterImportPlan } from './planRosterImport';
import { assertRosterCapacity, readRoster } from './rosterQueries';

interface ImportPlan extends RosterImportPlan<RosterRow, RosterListEntry> {
  groups: ImportGroup[];
  notices: RosterNotice[];
  getAssignmentChanges: (row: RosterRow, entry?: { id: string }) => AssignmentChanges | null;
}

async function readAssignmentsByEntryId(
  firestore: Firestore,
  rows: RosterRow[],
): Promise<Map<string, RosterAssignments>> {
  const hasAssignments = rows.some(
    ({ groupNames, profileValues }) => groupNames.length + Object.keys(profileValues).length > 0,
  );
  if (!hasAssignments) return new Map();
  const { docs } = await firestore.collection(collections.rosterAssignments.getPath()).get();
  return new Map(
    parseDocuments(docs, rosterAssignmentsSchema).map((document) => [document.entryId, document]),
  );
}

/** Plans the import of `fileRows` on the stored roster, groups and assignments. It writes nothing. */
export async function readImportPlan(
  firestore: Firestore,
  fileRows: RosterRow[],
  importer: Account,
  options: RosterFile['groupOptions'],
): Promise<ImportPlan> {
  const entries = await readRoster(firestore);
  const unlistedRows = differenceBy(fileRows, entries, ({ email }) => email);
  const reasons = await readSuppressionReasons(firestore, unlistedRows);
  const { acceptedRows: rows, notices } = prepareRosterRows(fileRows, entries, reasons, Date.now());
  const [groups, assignmentsByEntryId] = await Promise.all([
    readImportGroups(firestore, rows, importer, options),
    readAssignmentsByEntryId(firestore, rows),
  ]);
  const targets = await resolveImportTargets(groups, { actorId: importer.id, options });
  const getAssignmentChanges: ImportPlan['getAssignmentChanges'] = (row, entry) =>
    mergeAssignments(row, targets, entry && assignmentsByEntryId.get(entry.id))?.changes ?? null;
  const plan = planRosterImport(
    rows,
    entries,
    (row, entry) => getAssignmentChanges(row, entry) !== null,
  );
  assertRosterCapacity(entries.length, plan.additions.length);
  return { ...plan, groups, notices, getAssignmentChanges };
}
