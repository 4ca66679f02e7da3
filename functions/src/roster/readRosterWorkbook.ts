import { DomainError, isRosterTextTooLarge, type RosterSheet } from '@clubroom/domain';
import { execFile } from 'node:child_process';
import Papa from 'papaparse';
import { MAX_TABLE_ROW_COUNT } from './readRosterTable';

/** A sheet of read-excel-file after JSON, in which a date is an ISO string. */
interface SerializedSheet {
  sheet: string;
  /** Absent for a sheet that holds only a chart. */
  data?: (string | number | boolean | null)[][];
}

const MAX_EXPANDED_SIZE_BYTES = 80_000_000;
/** The XML of a real sheet is 5 to 40 times its compressed size. */
const MAX_EXPANSION_RATIO = 100;
const MAX_HEAP_SIZE_MB = 256;
const MAX_OUTPUT_SIZE_BYTES = 25_000_000;
const PARSE_TIMEOUT_MS = 30_000;
const MIDNIGHT_SUFFIX = 'T00:00:00.000Z';
const PARSER_SCRIPT = `require('node:stream/consumers')
  .buffer(process.stdin)
  .then(require(process.argv[1]))
  .then((sheets) => process.stdout.write(JSON.stringify(sheets)))`;

/** Reads only the archive's directory. The parser keeps no more of an entry than its declared size. */
async function assertExpandedSize(bytes: Uint8Array): Promise<void> {
  const { unzipSync } = await import('fflate');
  let expandedSizeBytes = 0;
  try {
    unzipSync(bytes, {
      filter: ({ size, originalSize }) => {
        expandedSizeBytes += Math.max(size, originalSize);
        return false;
      },
    });
  } catch (error) {
    throw new DomainError('roster_workbook_unreadable', String(error));
  }
  if (expandedSizeBytes > Math.min(MAX_EXPANDED_SIZE_BYTES, bytes.length * MAX_EXPANSION_RATIO)) {
    throw new DomainError('roster_workbook_too_large', `expandedSizeBytes is ${expandedSizeBytes}`);
  }
}

/**
 * Parses in a process with limited memory, time and output. The library has no limits of its own,
 * and one cell at XFD1048576 makes it allocate every cell before that one.
 */
function parseWorkbook(bytes: Uint8Array): Promise<string> {
  const parserPath = require.resolve('read-excel-file/universal');
  return new Promise((resolve, reject) => {
    const { stdin } = execFile(
      process.execPath,
      [`--max-old-space-size=${MAX_HEAP_SIZE_MB}`, '--eval', PARSER_SCRIPT, parserPath],
      { timeout: PARSE_TIMEOUT_MS, maxBuffer: MAX_OUTPUT_SIZE_BYTES },
      (error, stdout) => {
        if (!error) {
          resolve(stdout);
          return;
        }
        // Exit code 1 is an exception of the parser. Its message may quote a cell, so it is not logged.
        const code = error.code === 1 ? 'roster_workbook_unreadable' : 'roster_workbook_too_large';
        reject(new DomainError(code, `parser ended with ${String(error.code ?? error.signal)}`));
      },
    );
    stdin?.on('error', reject).end(bytes);
  });
}

function convertSheet({ sheet: name, data = [] }: SerializedSheet): RosterSheet {
  const rows = data.map((cells) => (cells.some((cell) => cell !== null) ? cells : []));
  const rowCount = rows.filter((cells) => cells.length > 0).length;
  if (rowCount > MAX_TABLE_ROW_COUNT) return { name, rowCount, text: null };
  // Quoting the other delimiters keeps their detection from choosing one.
  const text = Papa.unparse(rows, { quotes: (cell) => /[;\t]/.test(String(cell)) }).replaceAll(
    MIDNIGHT_SUFFIX,
    '',
  );
  return { name, rowCount, text: isRosterTextTooLarge(text) ? null : text };
}

/** Converts each sheet of an `.xlsx` file that is not empty to CSV with the same row numbers. */
export async function readRosterWorkbook(bytes: Uint8Array): Promise<RosterSheet[]> {
  await assertExpandedSize(bytes);
  const sheets = JSON.parse(await parseWorkbook(bytes)) as SerializedSheet[];
  return sheets.map(convertSheet).filter(({ rowCount }) => rowCount > 0);
}
