import { emailSchema } from '@clubroom/domain';

const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** `="007"`, which keeps leading zeros, and the quotes that remain after `, "text"`. */
const QUOTED_TEXT_PATTERN = /^=?"([^"]*)"$/;
/** The apostrophe that marks a number or an escaped formula as text. */
const TEXT_MARKER_PATTERN = /^'(?=[\d=+\-@])/;
/** A numeric column may save 1001 as `1001.0`, `1,001` or `1 001,00`. */
const FORMATTED_INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[ ,.'’]\d{3})+)(?:[.,]00?)?$/;
const MAILBOX_PATTERN = /^([^<>]*)<([^<>]+)>$/;

/** Returns the text that a spreadsheet displays for `cell`. */
export function normalizeCell(cell: string): string {
  return cell
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trim()
    .replace(QUOTED_TEXT_PATTERN, '$1')
    .replace(TEXT_MARKER_PATTERN, '');
}

/** Returns the ASCII digits of `cell` if it is a formatted integer, otherwise `cell`. */
export function removeNumberFormat(cell: string): string {
  return FORMATTED_INTEGER_PATTERN.exec(cell.normalize('NFKC'))?.[1]?.replace(/\D/g, '') ?? cell;
}

/** Splits `Ada <ada@example.org>`; also accepts a plain address or a `mailto:` link. */
export function parseMailbox(cell: string): { name: string; address: string } {
  const [, name = '', address = cell] = MAILBOX_PATTERN.exec(cell) ?? [];
  return { name: normalizeCell(name), address: address.replace(/^mailto:/i, '') };
}

export function isEmailCell(cell: string): boolean {
  return cell.includes('@') && emailSchema.safeParse(parseMailbox(cell).address).success;
}
