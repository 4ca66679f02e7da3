import { getChangedRosterFields, normalizeSearchText, type RosterFields } from '@clubroom/domain';
import { removeNumberFormat } from './csvCells';
import type { RosterEntryData } from './writeRosterEntries';

type RejectionCode = 'email_locked' | 'email_in_use';

export interface RosterImportPlan<TRow, TEntry> {
  additions: TRow[];
  changes: { row: TRow; before: RosterEntryData; after: RosterFields }[];
  rejections: { row: TRow; code: RejectionCode }[];
  unchangedCount: number;
  /** The entries that no row refers to. */
  unmatchedEntries: TEntry[];
}

/** Returns `membershipNumber` as a spreadsheet may save it, without leading zeros or separators. */
function normalizeNumber(membershipNumber: string | null): string {
  return removeNumberFormat(membershipNumber ?? '').replace(/^0+/, '');
}

/**
 * Returns what identifies a person apart from their address: the number together with the words of
 * the name. A number alone may be a row counter, a placeholder such as `TBC`, or a family's.
 */
export function getIdentityKey({
  name,
  membershipNumber,
}: Pick<RosterFields, 'name' | 'membershipNumber'>): string | null {
  const plainNumber = normalizeNumber(membershipNumber);
  if (!/\d/.test(plainNumber)) return null;
  const words = normalizeSearchText(name ?? '').match(/[\p{L}\p{M}\p{N}]+/gu);
  return words && [plainNumber, ...words.sort()].join(' ');
}

/** Omits a key that several of `items` share, because it identifies none of them. */
export function indexByIdentity<TItem extends RosterFields>(items: TItem[]): Map<string, TItem> {
  const itemByKey = new Map<string, TItem>();
  const seenKeys = new Set<string>();
  for (const item of items) {
    const key = getIdentityKey(item);
    if (key === null) continue;
    if (seenKeys.has(key)) itemByKey.delete(key);
    else itemByKey.set(key, item);
    seenKeys.add(key);
  }
  return itemByKey;
}

/** A blank cell erases nothing, nor does a number without its leading zeros or separators. */
function mergeFields(entry: RosterFields, row: RosterFields): RosterFields {
  const isNumberKept =
    row.membershipNumber === null ||
    row.membershipNumber === normalizeNumber(entry.membershipNumber);
  return {
    email: row.email,
    name: row.name ?? entry.name,
    memberSince: row.memberSince ?? entry.memberSince,
    memberUntil: row.memberUntil ?? entry.memberUntil,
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

/**
 * Matches `rows`, whose addresses are unique, to `entries` by identity key, then by address.
 * `hasOtherChanges` makes a match a change although its roster fields are equal.
 */
export function planRosterImport<TRow extends RosterFields, TEntry extends RosterEntryData>(
  rows: TRow[],
  entries: TEntry[],
  hasOtherChanges: (row: TRow, entry: RosterEntryData) => boolean = () => false,
): RosterImportPlan<TRow, TEntry> {
  const entryByEmail = new Map(entries.map((entry) => [entry.email, entry]));
  const entryByIdentity = indexByIdentity(entries);
  const identityMatchByRow = new Map<TRow, RosterEntryData>();
  const newEmailByEntry = new Map<RosterEntryData, string>();
  for (const [key, row] of indexByIdentity(rows)) {
    const entry = entryByIdentity.get(key);
    if (!entry || entry.email === row.email) continue;
    identityMatchByRow.set(row, entry);
    newEmailByEntry.set(entry, row.email);
  }
  const rejectionCodeByEntry = findRejectedEmailChanges(newEmailByEntry, entryByEmail);

  const matchRow = (row: TRow): RosterEntryData | RejectionCode | undefined => {
    const identityMatch = identityMatchByRow.get(row);
    if (identityMatch) return rejectionCodeByEntry.get(identityMatch) ?? identityMatch;
    const emailMatch = entryByEmail.get(row.email);
    if (!emailMatch || !newEmailByEntry.has(emailMatch)) return emailMatch;
    // Another row has matched this entry by its identity key.
    return rejectionCodeByEntry.has(emailMatch) ? 'email_in_use' : undefined;
  };

  const rowEmails = new Set(rows.map(({ email }) => email));
  const plan: RosterImportPlan<TRow, TEntry> = {
    additions: [],
    changes: [],
    rejections: [],
    unchangedCount: 0,
    unmatchedEntries: entries.filter(
      (entry) => !rowEmails.has(entry.email) && !newEmailByEntry.has(entry),
    ),
  };
  for (const row of rows) {
    const match = matchRow(row);
    if (match === undefined) {
      plan.additions.push(row);
    } else if (typeof match === 'string') {
      plan.rejections.push({ row, code: match });
    } else {
      const after = mergeFields(match, row);
      const isChanged = getChangedRosterFields(match, after).length > 0;
      if (isChanged || hasOtherChanges(row, match))
        plan.changes.push({ row, before: match, after });
      else plan.unchangedCount += 1;
    }
  }
  return plan;
}
