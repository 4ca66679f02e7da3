import {
  normalizeEmail,
  rosterFieldsSchema,
  truncateText,
  type RosterError,
  type RosterFields,
} from '@clubroom/domain';
import { parseMailbox, removeNumberFormat } from './csvCells';
import type { RosterLayout } from './detectRosterLayout';
import type { CsvRow } from './readCsvRows';
import type { createDateParser } from './rosterDates';
import type { ColumnIndexes } from './rosterHeader';

export interface RosterRow extends RosterFields {
  rowNumber: number;
}

const MAX_ERROR_VALUE_LENGTH = 80;
/** A spreadsheet saves a long number as `1.23457E+11`, which has lost digits. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

export function createRowError(
  { rowNumber, email, membershipNumber }: RosterRow,
  code: RosterError['code'],
  value: string | null,
): RosterError {
  const truncatedValue = value ? truncateText(value, MAX_ERROR_VALUE_LENGTH) : null;
  return { rowNumber, code, value: truncatedValue, email: email || null, membershipNumber };
}

/** Beside only a first or only a last name, a "Name" column may hold the other part. */
function joinNameParts(fullName: string, firstName: string, lastName: string): string {
  if (firstName && lastName) return `${firstName} ${lastName}`;
  const paddedFullName = ` ${fullName.replace(',', ' ')} `;
  const isComplete = paddedFullName.includes(` ${firstName || lastName} `);
  return isComplete ? fullName : [firstName, fullName, lastName].filter(Boolean).join(' ');
}

export function parseRosterRow(
  { rowNumber, cells }: CsvRow,
  { columnIndexes, columnCount }: RosterLayout,
  parseDate: ReturnType<typeof createDateParser>,
): RosterRow | RosterError {
  const getCell = (name: keyof ColumnIndexes): string => cells[columnIndexes[name]] ?? '';
  const mailbox = parseMailbox(getCell('email'));
  const row: RosterRow = {
    rowNumber,
    email: normalizeEmail(mailbox.address),
    name:
      joinNameParts(getCell('fullName'), getCell('firstName'), getCell('lastName')) || mailbox.name,
    memberSince: getCell('memberSince') || null,
    memberUntil: null,
    membershipNumber: removeNumberFormat(getCell('membershipNumber')) || null,
  };
  const formatCells = (): string => cells.filter(Boolean).join(', ');

  if (cells.slice(columnCount).some(Boolean)) {
    const email = normalizeEmail(cells.find((cell) => cell.includes('@')) ?? '');
    return createRowError({ ...row, email }, 'too_many_cells', formatCells());
  }
  if (!row.email) return createRowError(row, 'missing_email', formatCells());
  if (SCIENTIFIC_NOTATION_PATTERN.test(row.membershipNumber ?? '')) {
    return createRowError(row, 'invalid_membership_number', row.membershipNumber);
  }
  const parsedDate = row.memberSince === null ? { date: null } : parseDate(row.memberSince);
  if ('code' in parsedDate) return createRowError(row, parsedDate.code, row.memberSince);

  const { data, error } = rosterFieldsSchema.safeParse({ ...row, memberSince: parsedDate.date });
  if (data) return { ...data, rowNumber };
  const fieldName = error.issues[0]?.path[0];
  if (fieldName === 'email') return createRowError(row, 'invalid_email', getCell('email'));
  if (fieldName === 'memberSince') return createRowError(row, 'invalid_date', row.memberSince);
  return createRowError(row, 'too_long', fieldName === 'name' ? row.name : row.membershipNumber);
}
