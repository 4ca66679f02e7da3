import { emailSchema, MAX_COLUMN_VALUE_LENGTH } from '@clubroom/domain';

const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** `="007"`, which keeps leading zeros, and the quotes that remain after `, "text"`. */
const QUOTED_TEXT_PATTERN = /^=?"([^"]*)"$/;
/** The apostrophe that marks a number or an escaped formula as text. */
const TEXT_MARKER_PATTERN = /^'(?=[\d=+\-@])/;
/** A numeric column may save 1001 as `1001.0`, `1,001` or `1 001,00`. */
const FORMATTED_INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[ ,.'’]\d{3})+)(?:[.,]00?)?$/;
const MAILBOX_PATTERN = /^([^<>]*)<([^<>]+)>$/;
const MAILBOX_SEPARATOR_PATTERNS = [/[;\n]/, /[;,\n]/, /\s(?:or|and|[/&])\s|[;,|\s]/, /\//];
/** What people and databases write for "no value". */
const PLACEHOLDER_PATTERN = /^([\p{Pd}?.\s]*|#?n[/.]?a\.?|none|null|unknown|tb[acd])$/iu;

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

export function isPlaceholderCell(cell: string): boolean {
  return PLACEHOLDER_PATTERN.test(cell);
}

/** Returns the same key for the spellings of one value, such as "Resigned" and "resigned". */
export function getCellKey(cell: string): string {
  return cell.normalize('NFKC').toLowerCase().slice(0, MAX_COLUMN_VALUE_LENGTH);
}

/** Returns the mailboxes of a cell that lists several, otherwise the cell itself. */
export function splitMailboxes(cell: string): string[] {
  if (cell.indexOf('@') === cell.lastIndexOf('@')) return [cell];
  const candidates = MAILBOX_SEPARATOR_PATTERNS.map((pattern) =>
    cell.split(pattern).map(normalizeCell).filter(Boolean),
  );
  return candidates.find((parts) => parts.every((part) => part.split('@').length === 2)) ?? [cell];
}

/** Splits the first mailbox of `cell`: `Ada <ada@example.org>`, an address or a `mailto:` link. */
export function parseMailbox(cell: string): { name: string; address: string } {
  const [mailbox = ''] = splitMailboxes(cell);
  const [, name = '', address = mailbox] = MAILBOX_PATTERN.exec(mailbox) ?? [];
  return { name: normalizeCell(name), address: address.replace(/^mailto:/i, '') };
}

export function isEmailCell(cell: string): boolean {
  return cell.includes('@') && emailSchema.safeParse(parseMailbox(cell).address).success;
}
