import {
  isRosterTextTooLarge,
  MAX_ROSTER_COLUMN_COUNT,
  MAX_ROSTER_ROW_COUNT,
  type RosterError,
} from '@clubroom/domain';
import { isEqual, maxBy, range, takeWhile } from 'es-toolkit';
import { isEmailCell, splitMailboxes } from './csvCells';
import { readCsvRows, SAMPLE_ROW_COUNT, type CsvRow } from './readCsvRows';
import { countKnownHeadings } from './rosterHeader';

export interface RosterTable {
  /** One per column, and all empty if the file has no header. */
  headings: string[];
  dataRows: CsvRow[];
}

/** Includes title and header rows. */
export const MAX_TABLE_ROW_COUNT = MAX_ROSTER_ROW_COUNT + SAMPLE_ROW_COUNT;
/** A mistyped address, as opposed to a title. */
const ADDRESS_LIKE_PATTERN = /^\S*@|^[^\s.]+\.\S+$/;

export function createFileError(code: RosterError['code'], rowNumber = 1): RosterError {
  return { rowNumber, code, value: null, email: null, membershipNumber: null };
}

function hasEmail({ cells }: CsvRow): boolean {
  return cells.some(isEmailCell);
}

/** Returns the index of the column that most often holds a row's first address, or -1. */
export function findEmailColumn(rows: CsvRow[]): number {
  const indexes = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) => cells.findIndex(isEmailCell))
    .filter((index) => index >= 0);
  return maxBy(indexes, (index) => indexes.filter((other) => other === index).length) ?? -1;
}

/** Returns the row with the most known headings, else the fullest row that labels the addresses. */
function findHeaderRow(sampleRows: CsvRow[], emailIndex: number): CsvRow | undefined {
  const countFilledCells = ({ cells }: CsvRow): number => cells.filter(Boolean).length;
  const leadingRows = takeWhile(sampleRows, (row) => !hasEmail(row));
  // Among the data, a row without an address is a person, whose cells may resemble headings.
  const candidates = sampleRows
    .filter((row) => leadingRows.includes(row) || (row.cells[emailIndex] && !hasEmail(row)))
    .sort((left, right) => countFilledCells(right) - countFilledCells(left));
  const bestMatch = maxBy(candidates, ({ cells }) => countKnownHeadings(cells));
  if (bestMatch && countKnownHeadings(bestMatch.cells) > 0) return bestMatch;
  const labelRows = leadingRows.filter((row) => {
    const label = row.cells[emailIndex];
    return label && !ADDRESS_LIKE_PATTERN.test(label) && countFilledCells(row) > 1;
  });
  return maxBy(labelRows, countFilledCells);
}

function readHeaderlessTable(rows: CsvRow[], emailIndex: number): RosterTable {
  const dataRows = rows.slice(
    rows.findIndex(
      (row) => hasEmail(row) || row.cells.some((cell) => ADDRESS_LIKE_PATTERN.test(cell)),
    ),
  );
  const emailRows = dataRows.slice(0, SAMPLE_ROW_COUNT).filter(hasEmail);
  if (emailRows.every(({ cells }) => cells.every((cell) => !cell || cell.includes('@')))) {
    // A list of recipients, in which each address is a person.
    return {
      headings: [''],
      dataRows: dataRows.flatMap(({ rowNumber, cells }) =>
        cells
          .filter(Boolean)
          .flatMap(splitMailboxes)
          .map((mailbox) => ({ rowNumber, cells: [mailbox] })),
      ),
    };
  }
  // Rows of a typed list differ in shape, which no mapping can express.
  const alignEmail = ({ rowNumber, cells }: CsvRow): CsvRow => {
    const index = isEmailCell(cells[emailIndex] ?? '') ? -1 : cells.findIndex(isEmailCell);
    if (index < 0) return { rowNumber, cells };
    const alignedCells = [...cells, ...range(emailIndex).map(() => '')];
    alignedCells.splice(emailIndex, 0, ...alignedCells.splice(index, 1));
    return { rowNumber, cells: alignedCells };
  };
  const columnCount = Math.max(...emailRows.map(({ cells }) => cells.length));
  return {
    headings: range(Math.min(columnCount, MAX_ROSTER_COLUMN_COUNT)).map(() => ''),
    dataRows: dataRows.map(alignEmail),
  };
}

function separateHeader(rows: CsvRow[]): RosterTable | null {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const emailIndex = findEmailColumn(sampleRows);
  const header = findHeaderRow(sampleRows, emailIndex);
  if (!header) return emailIndex < 0 ? null : readHeaderlessTable(rows, emailIndex);
  // Sorting a sheet can move its header among the data. A single address above it is a title.
  const [firstRowAbove, secondRowAbove] = sampleRows.filter(
    ({ rowNumber, cells }) => rowNumber < header.rowNumber && isEmailCell(cells[emailIndex] ?? ''),
  );
  const { rowNumber: firstRowNumber } = (secondRowAbove && firstRowAbove) ?? header;
  return {
    headings: header.cells.slice(0, MAX_ROSTER_COLUMN_COUNT),
    dataRows: rows.filter(
      ({ rowNumber, cells }) => rowNumber >= firstRowNumber && !isEqual(cells, header.cells),
    ),
  };
}

/** A list of recipients may be one long row. */
function hasExcessColumns({ cells }: CsvRow): boolean {
  return (
    cells.slice(MAX_ROSTER_COLUMN_COUNT).some(Boolean) &&
    !cells.slice(0, MAX_ROSTER_COLUMN_COUNT).every((cell) => cell.includes('@'))
  );
}

/** Returns the headings and data rows of `text` without its title rows, or the file's error. */
export function readRosterTable(text: string): RosterTable | RosterError {
  if (isRosterTextTooLarge(text)) return createFileError('file_too_large');
  const { rows, malformedRowNumber } = readCsvRows(text, MAX_TABLE_ROW_COUNT + 1);
  if (malformedRowNumber) return createFileError('malformed_quotes', malformedRowNumber);
  if (rows.some(hasExcessColumns)) return createFileError('too_many_columns');
  const table = separateHeader(rows);
  if (!table) return createFileError('missing_email_column');
  const firstExcessRow = table.dataRows[MAX_ROSTER_ROW_COUNT] ?? rows[MAX_TABLE_ROW_COUNT];
  return firstExcessRow ? createFileError('too_many_rows', firstExcessRow.rowNumber) : table;
}
