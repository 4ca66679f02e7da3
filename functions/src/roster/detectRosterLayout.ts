import { isEqual, maxBy, range } from 'es-toolkit';
import { isEmailCell } from './csvCells';
import { SAMPLE_ROW_COUNT, type CsvRow } from './readCsvRows';
import { isDateCell } from './rosterDates';
import { findHeaderRow, matchHeadings, type ColumnIndexes } from './rosterHeader';

export interface RosterLayout {
  columnIndexes: ColumnIndexes;
  /** A value beyond this many cells means that an unquoted delimiter has shifted the row. */
  columnCount: number;
  dataRows: CsvRow[];
}

type LayoutResult = RosterLayout | 'missing_email_column' | 'missing_header';

/** A mistyped address, as opposed to a title. */
const ADDRESS_LIKE_PATTERN = /^\S*@|^[^\s.]+\.\S+$/;

function findEmailColumn(emailRows: CsvRow[]): number {
  const indexes = emailRows.map(({ cells }) => cells.findIndex(isEmailCell));
  return maxBy(indexes, (index) => indexes.filter((other) => other === index).length) ?? -1;
}

function inferColumnName(values: string[]): keyof ColumnIndexes {
  const isMajority = (predicate: (value: string) => boolean): boolean =>
    values.filter(predicate).length * 2 >= values.length;
  if (isMajority(isEmailCell)) return 'email';
  if (isMajority(isDateCell)) return 'memberSince';
  return isMajority((value) => /\d/.test(value)) ? 'membershipNumber' : 'fullName';
}

/** Infers the columns from their values, unless two columns could be the same field. */
function inferHeaderlessLayout(rows: CsvRow[], emailRows: CsvRow[]): LayoutResult {
  const columnIndexes = { ...matchHeadings([]), email: findEmailColumn(emailRows) };
  const firstDataIndex = rows.findIndex(({ cells }) =>
    cells.some((cell) => isEmailCell(cell) || ADDRESS_LIKE_PATTERN.test(cell)),
  );
  const dataRows = rows.slice(firstDataIndex);

  if (emailRows.every(({ cells }) => cells.every((cell) => !cell || cell.includes('@')))) {
    return {
      columnIndexes: { ...columnIndexes, email: 0 },
      columnCount: 1,
      dataRows: dataRows.flatMap(({ rowNumber, cells }) =>
        cells.filter(Boolean).map((cell) => ({ rowNumber, cells: [cell] })),
      ),
    };
  }

  const columnCount = Math.max(...emailRows.map(({ cells }) => cells.length));
  // Rows of a typed list differ in shape, so each row's address is moved to the first column.
  const moveEmailFirst = ({ rowNumber, cells }: CsvRow): CsvRow => {
    const matchIndex = cells.findIndex(isEmailCell);
    const emailIndex = matchIndex >= 0 ? matchIndex : columnIndexes.email;
    const otherCells = cells.filter((_cell, index) => index !== emailIndex);
    return { rowNumber, cells: [cells[emailIndex] ?? '', ...otherCells] };
  };
  const sampleRows = emailRows.map(moveEmailFirst);
  const inferredIndexes = { ...columnIndexes, email: 0 };
  for (const index of range(1, columnCount)) {
    const values = sampleRows.map(({ cells }) => cells[index] ?? '').filter(Boolean);
    if (values.length === 0) continue;
    const columnName = inferColumnName(values);
    if (inferredIndexes[columnName] >= 0) return 'missing_header';
    inferredIndexes[columnName] = index;
  }
  return { columnIndexes: inferredIndexes, columnCount, dataRows: dataRows.map(moveEmailFirst) };
}

/** Separates title and header rows from data rows and locates the columns, or returns an error code. */
export function detectRosterLayout(rows: CsvRow[]): LayoutResult {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const hasEmail = ({ cells }: CsvRow): boolean => cells.some(isEmailCell);
  const header = findHeaderRow(sampleRows.filter((row) => !hasEmail(row)));
  const isAfterHeader = ({ rowNumber }: CsvRow): boolean => rowNumber > (header?.rowNumber ?? 0);
  const emailRows = sampleRows.filter((row) => isAfterHeader(row) && hasEmail(row));
  if (!header) {
    return emailRows.length > 0 ? inferHeaderlessLayout(rows, emailRows) : 'missing_email_column';
  }

  const columnIndexes = matchHeadings(header.cells);
  if (columnIndexes.email < 0) columnIndexes.email = findEmailColumn(emailRows);
  if (columnIndexes.email < 0) return 'missing_email_column';
  // Sorting a sheet can move its header among the data. A single address above it is a title.
  const [firstRowAbove, secondRowAbove] = sampleRows.filter(
    (row) => !isAfterHeader(row) && isEmailCell(row.cells[columnIndexes.email] ?? ''),
  );
  const { rowNumber: firstRowNumber } = (secondRowAbove && firstRowAbove) ?? header;
  return {
    columnIndexes,
    columnCount: header.cells.length,
    dataRows: rows.filter(
      ({ rowNumber, cells }) => rowNumber >= firstRowNumber && !isEqual(cells, header.cells),
    ),
  };
}
