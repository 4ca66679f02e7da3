import {
  MAX_COLUMN_VALUE_LENGTH,
  normalizeEmail,
  rosterFieldsSchema,
  truncateText,
  type ColumnUse,
  type FieldValues,
  type ProfileField,
  type RosterError,
  type RosterFields,
  type RosterMapping,
} from '@clubroom/domain';
import { getCellKey, parseMailbox, removeNumberFormat } from './csvCells';
import { parseGroupNames, parseProfileValues, type OmissionReporter } from './parseListCells';
import type { CsvRow } from './readCsvRows';
import type { DateParser } from './rosterDates';

export interface RosterRow extends RosterFields {
  rowNumber: number;
  /** Valid values by field id, without the fields whose cell is blank. */
  profileValues: FieldValues;
  /** Valid group names, each once. */
  groupNames: string[];
  /** True for someone who joined before the import, on an unknown date. */
  isExistingMember: boolean;
}

/** What the rows of one file share. */
export interface RowContext extends RosterMapping {
  headings: string[];
  profileFields: ProfileField[];
  areExistingMembers: boolean;
  parseDate: DateParser;
}

/** A spreadsheet saves a long number as `1.23457E+11`, which has lost digits. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

export function createRowError(
  {
    rowNumber,
    email,
    membershipNumber,
  }: Pick<RosterRow, 'rowNumber' | 'email' | 'membershipNumber'>,
  code: RosterError['code'],
  value: string | null,
): RosterError {
  const truncatedValue = value ? truncateText(value, MAX_COLUMN_VALUE_LENGTH) : null;
  return { rowNumber, code, value: truncatedValue, email: email || null, membershipNumber };
}

function joinName(getCell: (use: ColumnUse) => string): string {
  const [firstName, lastName] = [getCell('firstName'), getCell('lastName')];
  const joinedName = [firstName, getCell('lastNamePrefix'), lastName].filter(Boolean).join(' ');
  return firstName && lastName ? joinedName : getCell('fullName') || joinedName;
}

/** Returns the row with the cells that it is imported without, or why it is not imported. */
export function parseRosterRow(
  { rowNumber, cells }: CsvRow,
  context: RowContext,
): { row: RosterRow; omissions: RosterError[] } | RosterError {
  const { columnUses, headings, parseDate } = context;
  const getCell = (use: ColumnUse): string => cells[columnUses.indexOf(use)] ?? '';
  const formatCells = (): string =>
    cells.filter((cell, index) => cell && columnUses[index] !== 'omit').join(', ');
  const mailbox = parseMailbox(getCell('email'));
  const name = joinName(getCell) || mailbox.name;
  const identity = {
    rowNumber,
    email: normalizeEmail(mailbox.address),
    membershipNumber: removeNumberFormat(getCell('membershipNumber')) || null,
  };
  const createError = (code: RosterError['code'], value: string | null): RosterError =>
    createRowError(identity, code, value);

  // An unquoted delimiter has shifted the row.
  if (cells.slice(headings.length).some(Boolean)) {
    const email = normalizeEmail(cells.find((cell) => cell.includes('@')) ?? '');
    return createRowError({ ...identity, email }, 'too_many_cells', formatCells());
  }
  const status = getCell('status');
  if (columnUses.includes('status') && context.excludedStatuses.includes(getCellKey(status))) {
    return createError('excluded_status', status);
  }
  if (!identity.email) return createError('missing_email', formatCells());
  if (SCIENTIFIC_NOTATION_PATTERN.test(identity.membershipNumber ?? '')) {
    return createError('invalid_membership_number', identity.membershipNumber);
  }
  const start = parseDate(getCell('memberSince'), 'start');
  if ('code' in start) return createError(start.code, getCell('memberSince'));
  const end = parseDate(getCell('memberUntil'), 'end');
  if ('code' in end) return createError(end.code, getCell('memberUntil'));

  const { data: fields, error } = rosterFieldsSchema.safeParse({
    ...identity,
    name,
    memberSince: start.date,
    memberUntil: end.date,
  });
  if (error) {
    const fieldName = error.issues[0]?.path[0];
    if (fieldName === 'email') return createError('invalid_email', getCell('email'));
    if (fieldName === 'memberSince' || fieldName === 'memberUntil') {
      return createError('invalid_date', getCell(fieldName));
    }
    return createError('too_long', fieldName === 'name' ? name : identity.membershipNumber);
  }

  const omissions: RosterError[] = [];
  const reportOmission: OmissionReporter = (code, value) =>
    omissions.push(createError(code, value));
  const row = {
    ...fields,
    rowNumber,
    profileValues: parseProfileValues(context.profileFields, getCell, reportOmission),
    groupNames: parseGroupNames(cells, context, reportOmission),
    isExistingMember: context.areExistingMembers && start.date === null,
  };
  return { row, omissions };
}
