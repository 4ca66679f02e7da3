import { getChangedRosterFields, type RosterFields } from '@clubroom/domain';
import { removeNumberFormat } from './csvCells';
import type { RosterEntryData } from './writeRosterEntries';

type RejectionCode = 'email_locked' | 'email_in_use';

interface RosterImportPlan<TRow> {
  additions: TRow[];
  changes: { row: TRow; before: RosterEntryData; after: RosterFields }[];
  rejections: { row: TRow; code: RejectionCode }[];
  unchangedCount: number;
}

/** A blank cell erases nothing, nor does a number without its leading zeros or separators. */
function mergeFields(entry: RosterFields, row: RosterFields): RosterFields {
  const isNumberKept =
    row.membershipNumber === null ||
    row.membershipNumber === removeNumberFormat(entry.membershipNumber ?? '').replace(/^0+/, '');
  return {
    email: row.email,
    name: row.name ?? entry.name,
    memberSince: row.memberSince ?? entry.memberSince,
    membershipNumber: isNumberKept ? entry.membershipNumber : row.membershipNumber,
  };
}

/**
 * Decides which entries may take the address in `newEmailByEntry`. An address is free only if its
 * holder takes another one, so each rejection also rejects the entry that depended on it. This makes
 * the result independent of the row order, and a second import of the same file a no-op.
 */
function findRejectedEmailChanges(
  newEmailByEntry: Map<RosterEntryData, string>,
  entryByEmail: Map<string, RosterEntryData>,
): Map<RosterEntryData, RejectionCode> {
  const entryByNewEmail = new Map([...newEmailByEntry].map(([entry, email]) => [email, entry]));
  const codeByEntry = new Map<RosterEntryData, RejectionCode>();
  for (const [entry, newEmail] of newEmailByEntry) {
    const owningEntry = entryByEmail.get(newEmail);
    if (entry.memberId === null && (!owningEntry || newEmailByEntry.has(owningEntry))) continue;
    let rejectedEntry: RosterEntryData | undefined = entry;
    while (rejectedEntry && !codeByEntry.has(rejectedEntry)) {
      codeByEntry.set(rejectedEntry, rejectedEntry.memberId ? 'email_locked' : 'email_in_use');
      rejectedEntry = entryByNewEmail.get(rejectedEntry.email);
    }
  }
  return codeByEntry;
}

/** Matches `rows`, whose addresses and numbers are unique, to `entries` by number, then address. */
export function planRosterImport<TRow extends RosterFields>(
  rows: TRow[],
  entries: RosterEntryData[],
): RosterImportPlan<TRow> {
  const entryByEmail = new Map(entries.map((entry) => [entry.email, entry]));
  const entryByNumber = new Map(entries.map((entry) => [entry.membershipNumber, entry]));
  // A row's number has no separators, but one that was typed into the form may.
  for (const entry of entries) {
    const plainNumber = entry.membershipNumber && removeNumberFormat(entry.membershipNumber);
    if (!entryByNumber.has(plainNumber)) entryByNumber.set(plainNumber, entry);
  }
  entryByNumber.delete(null);

  const newEmailByEntry = new Map<RosterEntryData, string>();
  for (const { email, membershipNumber } of rows) {
    const entry = entryByNumber.get(membershipNumber);
    if (entry && entry.email !== email) newEmailByEntry.set(entry, email);
  }
  const rejectionCodeByEntry = findRejectedEmailChanges(newEmailByEntry, entryByEmail);

  const matchRow = (row: TRow): RosterEntryData | RejectionCode | undefined => {
    const numberMatch = entryByNumber.get(row.membershipNumber);
    if (numberMatch) return rejectionCodeByEntry.get(numberMatch) ?? numberMatch;
    const emailMatch = entryByEmail.get(row.email);
    if (!emailMatch || !newEmailByEntry.has(emailMatch)) return emailMatch;
    // Another row has matched this entry by its number.
    return rejectionCodeByEntry.has(emailMatch) ? 'email_in_use' : undefined;
  };

  const plan: RosterImportPlan<TRow> = {
    additions: [],
    changes: [],
    rejections: [],
    unchangedCount: 0,
  };
  for (const row of rows) {
    const match = matchRow(row);
    if (match === undefined) {
      plan.additions.push(row);
    } else if (typeof match === 'string') {
      plan.rejections.push({ row, code: match });
    } else {
      const after = mergeFields(match, row);
      if (getChangedRosterFields(match, after).length === 0) plan.unchangedCount += 1;
      else plan.changes.push({ row, before: match, after });
    }
  }
  return plan;
}
