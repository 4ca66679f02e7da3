import {
  DEFAULT_PROFILE_FIELDS,
  ROSTER_FIELD_NAMES,
  type ProfileField,
  type RosterError,
  type RosterFields,
  type RosterFile,
} from '@clubroom/domain';
import { pick } from 'es-toolkit';
import { createRowError, parseRosterRow, type RosterRow, type RowContext } from './parseRosterRow';
import { createFileError, readRosterTable, type RosterTable } from './readRosterTable';
import { createDateParser } from './rosterDates';
import { suggestRosterMapping } from './suggestRosterMapping';

interface ParseOptions extends Partial<
  Pick<RosterFile, 'dateOrder' | 'mapping' | 'areExistingMembers'>
> {
  /** The active profile fields. */
  profileFields?: ProfileField[];
}

export interface ParsedRoster {
  table: RosterTable;
  rows: RosterRow[];
  errors: RosterError[];
  /** The rows with an excluded status, and the invalid cells of accepted rows. */
  omissions: RosterError[];
}

function rejectFile(error: RosterError): ParsedRoster {
  return { table: { headings: [], dataRows: [] }, rows: [], errors: [error], omissions: [] };
}

/** Parses a roster as spreadsheets save it, by `options.mapping` or else by the suggested mapping. */
export function parseRosterRows(text: string, options: ParseOptions = {}): ParsedRoster {
  const table = readRosterTable(text);
  if ('code' in table) return rejectFile(table);
  const { profileFields = DEFAULT_PROFILE_FIELDS, dateOrder = null } = options;
  const mapping = options.mapping ?? suggestRosterMapping(table, profileFields);
  const { columnUses } = mapping;
  if (!columnUses.includes('email')) return rejectFile(createFileError('missing_email_column'));

  const dateCells = [columnUses.indexOf('memberSince'), columnUses.indexOf('memberUntil')].flatMap(
    (index) => table.dataRows.map(({ cells }) => cells[index] ?? ''),
  );
  const context: RowContext = {
    ...mapping,
    headings: table.headings,
    profileFields,
    areExistingMembers: options.areExistingMembers ?? false,
    parseDate: createDateParser(dateCells, dateOrder),
  };
  const roster: ParsedRoster = { table, rows: [], errors: [], omissions: [] };
  const emails = new Set<string>();
  for (const dataRow of table.dataRows) {
    const result = parseRosterRow(dataRow, context);
    if ('code' in result) {
      roster[result.code === 'excluded_status' ? 'omissions' : 'errors'].push(result);
    } else if (emails.has(result.row.email)) {
      roster.errors.push(createRowError(result.row, 'duplicate_email', result.row.email));
    } else {
      emails.add(result.row.email);
      roster.rows.push(result.row);
      roster.omissions.push(...result.omissions);
    }
  }
  return roster;
}

/** As `parseRosterRows`, with only the list's fields. Each data row is one entry or one error. */
export function parseRosterCsv(
  text: string,
  options?: ParseOptions,
): { entries: RosterFields[]; errors: RosterError[] } {
  const { rows, errors, omissions } = parseRosterRows(text, options);
  return {
    entries: rows.map((row) => pick(row, ROSTER_FIELD_NAMES)),
    errors: [...errors, ...omissions.filter(({ code }) => code === 'excluded_status')],
  };
}
