import {
  isRosterTextTooLarge,
  MAX_ROSTER_ROW_COUNT,
  ROSTER_FIELD_NAMES,
  type DateOrder,
  type RosterError,
  type RosterFields,
} from '@clubroom/domain';
import { pick } from 'es-toolkit';
import { detectRosterLayout } from './detectRosterLayout';
import { createRowError, parseRosterRow, type RosterRow } from './parseRosterRow';
import { readCsvRows, SAMPLE_ROW_COUNT } from './readCsvRows';
import { createDateParser } from './rosterDates';

interface ParseOptions {
  /** The order of day and month in dates that allow both. */
  dateOrder?: DateOrder | null;
}

interface ParsedRows {
  rows: RosterRow[];
  errors: RosterError[];
}

/** Includes title and header rows. */
const MAX_TABLE_ROW_COUNT = MAX_ROSTER_ROW_COUNT + SAMPLE_ROW_COUNT;

function rejectFile(code: RosterError['code'], rowNumber = 1): ParsedRows {
  return {
    rows: [],
    errors: [{ rowNumber, code, value: null, email: null, membershipNumber: null }],
  };
}

/** As `parseRosterCsv`, with the `rowNumber` of each entry. */
export function parseRosterRows(text: string, options: ParseOptions): ParsedRows {
  if (isRosterTextTooLarge(text)) return rejectFile('file_too_large');
  const table = readCsvRows(text, MAX_TABLE_ROW_COUNT + 1);
  if (table.malformedRowNumber) return rejectFile('malformed_quotes', table.malformedRowNumber);
  const layout = detectRosterLayout(table.rows);
  if (typeof layout === 'string') return rejectFile(layout);
  const { dataRows, columnIndexes } = layout;
  const firstExcessRow = dataRows[MAX_ROSTER_ROW_COUNT] ?? table.rows[MAX_TABLE_ROW_COUNT];
  if (firstExcessRow) return rejectFile('too_many_rows', firstExcessRow.rowNumber);

  const dateCells = dataRows.map(({ cells }) => cells[columnIndexes.memberSince] ?? '');
  const parseDate = createDateParser(dateCells, options.dateOrder ?? null);
  const rows: RosterRow[] = [];
  const errors: RosterError[] = [];
  const emails = new Set<string>();
  for (const dataRow of dataRows) {
    const result = parseRosterRow(dataRow, layout, parseDate);
    if ('code' in result) {
      errors.push(result);
    } else if (emails.has(result.email)) {
      errors.push(createRowError(result, 'duplicate_email', result.email));
    } else {
      emails.add(result.email);
      rows.push(result);
    }
  }
  return { rows, errors };
}

/** Parses a roster as spreadsheets save it. Each data row becomes one entry or one error. */
export function parseRosterCsv(
  text: string,
  options: ParseOptions = {},
): { entries: RosterFields[]; errors: RosterError[] } {
  const { rows, errors } = parseRosterRows(text, options);
  return { entries: rows.map((row) => pick(row, ROSTER_FIELD_NAMES)), errors };
}
