import { maxBy, sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import { isEmailCell, normalizeCell } from './csvCells';
import { countKnownHeadings } from './rosterHeader';

export interface CsvRow {
  rowNumber: number;
  cells: string[];
}

interface CsvTable {
  rows: CsvRow[];
  /** The first row with an unbalanced quote, which merges the rows after it into one cell. */
  malformedRowNumber: number | null;
}

/** The number of leading rows from which the delimiter and the columns are detected. */
export const SAMPLE_ROW_COUNT = 200;
const DELIMITERS = [',', ';', '\t'] as const;

function parseTable(text: string, delimiter: string, maxRowCount: number): CsvTable {
  const table: CsvTable = { rows: [], malformedRowNumber: null };
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      if (errors.length > 0) table.malformedRowNumber ??= rowNumber;
      const cells = data.map(normalizeCell);
      if (cells.some(Boolean)) table.rows.push({ rowNumber, cells });
      if (table.rows.length >= maxRowCount) parser.abort();
    },
  });
  return table;
}

/**
 * Returns the first `maxRowCount` non-empty rows of `text`. The delimiter is the one that isolates
 * the most addresses and headings: title rows break papaparse's own detection.
 */
export function readCsvRows(text: string, maxRowCount: number): CsvTable {
  const normalizedText = text.replace(/\r{1,2}\n|\r/g, '\n');
  const delimiter = maxBy(DELIMITERS, (candidate) =>
    sumBy(
      parseTable(normalizedText, candidate, SAMPLE_ROW_COUNT).rows,
      ({ cells }) => Number(cells.some(isEmailCell)) + countKnownHeadings(cells),
    ),
  );
  return parseTable(normalizedText, delimiter, maxRowCount);
}
