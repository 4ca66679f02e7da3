import {
  isRenewed,
  type RosterFields,
  type RosterListEntry,
  type RosterNotice,
  type SuppressionReason,
} from '@clubroom/domain';
import { getIdentityKey, indexByIdentity } from '../roster/planRosterImport';
import { listIdentityHashes } from './suppressedIdentities';

type NumberedRow = RosterFields & { rowNumber: number };

function getNoticeType(
  row: RosterFields,
  entry: RosterListEntry,
  nowMs: number,
): RosterNotice['type'] | null {
  if (entry.isSuspended && entry.endReason !== 'deceased') return 'suspended';
  const memberUntil = row.memberUntil ?? entry.memberUntil;
  return isRenewed({ ...entry, memberUntil }, nowMs) ? 'renewed' : entry.endReason;
}

/**
 * Prepares `rows` for planning: drops those of deceased and deleted people, replaces an address that
 * its member has changed, and reports each row whose person has no access.
 */
export function prepareRosterRows<TRow extends NumberedRow>(
  rows: TRow[],
  entries: RosterListEntry[],
  suppressionReasons: Map<string, SuppressionReason>,
  nowMs: number,
): { acceptedRows: TRow[]; notices: RosterNotice[] } {
  const entryByIdentity = indexByIdentity(entries);
  const entryByEmail = new Map(entries.map((entry) => [entry.email, entry]));
  const entryByFormerEmail = new Map(
    entries.flatMap((entry) => entry.formerEmails?.map((email) => [email, entry] as const) ?? []),
  );
  const rowEmails = new Set(rows.map(({ email }) => email));

  /** A former address that someone else now holds, in the roster or in the file, stays theirs. */
  function resolveEmail(email: string, identityMatch: RosterListEntry | undefined): string {
    const entry = identityMatch ?? entryByEmail.get(email) ?? entryByFormerEmail.get(email);
    if (!entry?.formerEmails?.includes(email) || rowEmails.has(entry.email)) return email;
    rowEmails.add(entry.email);
    return entry.email;
  }

  function findSuppressionReason(row: TRow): SuppressionReason | undefined {
    if (suppressionReasons.size === 0) return undefined;
    return listIdentityHashes(row)
      .map((hash) => suppressionReasons.get(hash))
      .find(Boolean);
  }

  const acceptedRows: TRow[] = [];
  const notices: RosterNotice[] = [];
  for (const row of rows) {
    const identityMatch = entryByIdentity.get(getIdentityKey(row) ?? '');
    const email = resolveEmail(row.email, identityMatch);
    const entry = identityMatch ?? entryByEmail.get(email);
    const type = entry ? getNoticeType(row, entry, nowMs) : findSuppressionReason(row);
    if (type) notices.push({ type, rowNumber: row.rowNumber, name: row.name, email: row.email });
    if (type !== 'deceased' && type !== 'deleted') acceptedRows.push({ ...row, email });
  }
  return { acceptedRows, notices };
}
