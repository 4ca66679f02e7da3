import { deburr, mapValues, maxBy } from 'es-toolkit';

/** Patterns of a heading without case, spaces and punctuation. An earlier pattern takes precedence. */
const HEADING_PATTERNS = {
  email: [
    /^(members?|primary|preferred|main)?email(s|add?ress(es?)?|addr|id)?1?$/,
    /^(contact|personal|private|home|work|user|login)e?mail(address)?$/,
    /^e?mail(address)?(primary|personal|private|home|work|required|1value)$/,
    /^mail$/,
  ],
  fullName: [/^(members?)?full?name$/, /^(members?)?names?$/, /^(display|contact)name$/],
  firstName: [/^(members?)?((first|given|fore|f)names?|first|vorname|prenom)$/],
  lastName: [/^(members?)?((last|family|sur|l)name|last|nachname|nom)$/],
  memberSince: [
    /^(member(ship)?(since|from|start)(date)?|membershipdate|mitgliedseit)$/,
    /^((date|year)(of)?)?(join(ed|ing)?|admission|admitted)(date|on|at|year)?$/,
    /^(since|start(date)?|entrydate|(ein|bei)tritt(sdatum)?)$/,
  ],
  membershipNumber: [
    /^(mem(bers?(hip)?)?|mitglieds?)(number|nummer|num|no|nr|#)$/,
    /^member(ship)?(id|code)$/,
    /^(number|id)$/,
  ],
};

type ColumnName = keyof typeof HEADING_PATTERNS;

/** The index of each column, or -1 if the file lacks it. */
export type ColumnIndexes = Record<ColumnName, number>;

function normalizeHeading(cell: string): string {
  const [withoutHint = ''] = cell.split(/[([]/, 1);
  return deburr(withoutHint)
    .toLowerCase()
    .replace(/[^a-z\d#@]/g, '');
}

export function matchHeadings(cells: string[]): ColumnIndexes {
  const headings = cells.map(normalizeHeading);
  return mapValues(
    HEADING_PATTERNS,
    (patterns) =>
      patterns
        .map((pattern) => headings.findIndex((heading) => pattern.test(heading)))
        .find((index) => index >= 0) ?? -1,
  );
}

export function countMatchedHeadings(cells: string[]): number {
  return Object.values(matchHeadings(cells)).filter((index) => index >= 0).length;
}

/** Returns the row of `candidates` with the most known headings, if any has one. */
export function findHeaderRow<TRow extends { cells: string[] }>(candidates: TRow[]): TRow | null {
  const row = maxBy(candidates, ({ cells }) => countMatchedHeadings(cells));
  return row && countMatchedHeadings(row.cells) > 0 ? row : null;
}
