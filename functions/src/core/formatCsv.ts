import Papa from 'papaparse';

/** Formats `rows` for a spreadsheet. Excel needs the byte-order mark to read UTF-8. */
export function formatCsv(rows: unknown[][]): string {
  return `\uFEFF${Papa.unparse(rows, { escapeFormulae: true, quotes: true })}\r\n`;
}
