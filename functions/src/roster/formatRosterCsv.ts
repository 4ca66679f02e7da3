import type { RosterListEntry } from '@clubroom/domain';
import { capitalize } from 'es-toolkit';
import Papa from 'papaparse';

const HEADINGS = ['E-mail', 'Name', 'Member since', 'Membership number', 'Status', 'Member until'];

function getStatusLabel({ memberId, isSuspended, endReason }: RosterListEntry): string {
  if (endReason !== null) return capitalize(endReason);
  if (isSuspended) return 'Suspended';
  return memberId === null ? 'Never signed in' : 'Signed in';
}

/** Formats `rows` for a spreadsheet. Excel needs the byte-order mark to read UTF-8. */
export function formatCsv(rows: unknown[][]): string {
  return `\uFEFF${Papa.unparse(rows, { escapeFormulae: true, quotes: true })}\r\n`;
}

export function formatRosterCsv(entries: RosterListEntry[]): string {
  const rows = entries.map((entry) => [
    entry.email,
    entry.name,
    entry.memberSince,
    entry.membershipNumber,
    getStatusLabel(entry),
    entry.memberUntil,
  ]);
  return formatCsv([HEADINGS, ...rows]);
}
