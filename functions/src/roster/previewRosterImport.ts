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
import { planRosterImport } from './planRosterImport';
import { parseRosterFile } from './rosterFiles';
import { assertRosterCapacity, readRoster } from './rosterQueries';

/** Omits whom an invalid row may mean, so that a typing error never proposes a suspension. */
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
      errors,
      omissions,
      unchangedCount: 0,
      absentEntries: [],
      excludedEntryIds: [],
    };
  }
  const entries = await readRoster(firestore);
  const { additions, changes, rejections, unchangedCount, unmatchedEntries } = planRosterImport(
    rows,
    entries,
  );
  assertRosterCapacity(entries.length, additions.length);

  const planErrors = rejections.map(({ row, code }) => createRowError(row, code, row.email));
  const absentEntries = findAbsentEntries(unmatchedEntries, errors).filter(
    ({ isSuspended, memberId }) => !isSuspended && memberId !== caller.id,
  );
  const excludedEmails = new Set(
    omissions.filter(({ code }) => code === 'excluded_status').map(({ email }) => email),
  );
  const [excludedEntries, unlistedEntries] = partition(
    sortBy(absentEntries, ['email']),
    ({ email }) => excludedEmails.has(email),
  );
  return {
    additions: additions.map(({ rowNumber, ...after }) => ({ rowNumber, after })),
    changes: changes.map(({ row: { rowNumber }, before, after }) => ({
      rowNumber,
      before: pick(before, ROSTER_FIELD_NAMES),
      after,
    })),
    errors: sortBy([...errors, ...planErrors], ['rowNumber']),
    omissions,
    unchangedCount,
    absentEntries: [...excludedEntries, ...unlistedEntries],
    excludedEntryIds: excludedEntries.map(({ id }) => id),
  };
}
