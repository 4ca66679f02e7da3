import {
  isRosterFileError,
  ROSTER_FIELD_NAMES,
  type RosterError,
  type RosterListEntry,
  type RosterPreview,
} from '@clubroom/domain';
import { compact, partition, pick, sortBy } from 'es-toolkit';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { createRowError } from './parseRosterRow';
import { readImportPlan } from './readImportPlan';
import { parseRosterFile } from './rosterFiles';

/** Omits whom an invalid row may mean, so that a typing error never proposes to end access. */
function findAbsentEntries(
  unmatchedEntries: RosterListEntry[],
  errors: RosterError[],
): RosterListEntry[] {
  const emails = new Set(errors.map(({ email }) => email));
  const numbers = new Set(compact(errors.map(({ membershipNumber }) => membershipNumber)));
  return unmatchedEntries.filter(
    ({ email, membershipNumber }) => !emails.has(email) && !numbers.has(membershipNumber ?? ''),
  );
}

/** Returns what `importRoster` would do with the same input. It writes nothing. */
export async function previewRosterImport(
  { firestore }: FunctionsContext,
  { input, caller }: CallableInvocation<'previewRosterImport'>,
): Promise<RosterPreview> {
  const { rows, errors, omissions } = await parseRosterFile(firestore, input);
  if (errors.some(isRosterFileError)) {
    return {
      additions: [],
      changes: [],
      groups: [],
      errors,
      omissions,
      notices: [],
      unchangedCount: 0,
      absentEntries: [],
      excludedEntryIds: [],
    };
  }
  const plan = await readImportPlan(firestore, rows, caller, input.groupOptions);
  const { additions, changes, groups, rejections, unchangedCount, unmatchedEntries } = plan;

  const planErrors = rejections.map(({ row, code }) => createRowError(row, code, row.email));
  const currentEntries = unmatchedEntries.filter(
    ({ isSuspended, endReason, memberId }) => !isSuspended && !endReason && memberId !== caller.id,
  );
  const excludedEmails = new Set(
    omissions.filter(({ code }) => code === 'excluded_status').map(({ email }) => email),
  );
  const [excludedEntries, unlistedEntries] = partition(
    sortBy(currentEntries, ['email']),
    ({ email, formerEmails = [] }) =>
      [email, ...formerEmails].some((address) => excludedEmails.has(address)),
  );
  return {
    additions: additions.map((row) => ({
      rowNumber: row.rowNumber,
      after: pick(row, ROSTER_FIELD_NAMES),
      assignmentChanges: plan.getAssignmentChanges(row),
    })),
    changes: changes.map(({ row, before, after }) => ({
      rowNumber: row.rowNumber,
      before: pick(before, ROSTER_FIELD_NAMES),
      after,
      assignmentChanges: plan.getAssignmentChanges(row, before),
    })),
    groups,
    errors: sortBy([...errors, ...planErrors], ['rowNumber']),
    omissions,
    notices: plan.notices,
    unchangedCount,
    absentEntries: [...excludedEntries, ...findAbsentEntries(unlistedEntries, errors)],
    excludedEntryIds: excludedEntries.map(({ id }) => id),
  };
}
