import type { RosterListEntry } from '@clubroom/domain';
import { capitalize } from 'es-toolkit';
import { formatCsv } from '../core/formatCsv';

const HEADINGS = ['E-mail', 'Name', 'Member since', 'Membership number', 'Status', 'Member until'];

function getStatusLabel({ memberId, isSuspended, endReason }: RosterListEntry): string {
  if (endReason !== null) return capitalize(endReason);
  if (isSuspended) return 'Suspended';
  return memberId === null ? 'Never signed in' : 'Signed in';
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
