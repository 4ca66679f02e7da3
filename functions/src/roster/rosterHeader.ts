import type { BuiltInColumnUse } from '@clubroom/domain';
import { deburr } from 'es-toolkit';

/** Patterns of a normalized heading. Among columns with one use, an earlier pattern takes precedence. */
export const HEADING_PATTERNS: [BuiltInColumnUse, RegExp][] = [
  ['email', /^(members?|primary|preferred|main)?email(s|add?ress?(es?)?|addr|id)?1?$/],
  ['email', /^(contact|personal|private|home|work|user|login)e?mail(address)?$/],
  ['email', /^e?mail(address)?(primary|personal|private|home|work|required|1value)$/],
  ['email', /^mail$/],
  ['fullName', /^(members?)?full?name$/],
  ['fullName', /^((members?)?names?|naam|nom|nombre|nome)$/],
  ['fullName', /^(display|contact)name$/],
  ['firstName', /^(members?)?((first|given|fore|f)names?|first|vorname|voornaam|prenom)$/],
  [
    'lastName',
    /^(members?)?((last|family|sur|l)name|last|nachname|achternaam|apellidos?|cognome)$/,
  ],
  ['lastNamePrefix', /^tussenvoegsels?$/],
  [
    'memberSince',
    /^(member(ship)?(since|from|start)(date)?|membershipdate|mitgliedseit|lidsinds)$/,
  ],
  ['memberSince', /^((date|year)(of)?)?(join(ed|ing)?|admission|admitted)(date|on|at|year)?$/],
  ['memberSince', /^(since|start(date)?|(entry|registration)date|(ein|bei)tritt(sdatum)?)$/],
  [
    'memberUntil',
    /^((member(ship)?|paid|valid)(until|(up)?to|through|end)|mitgliedbis|lidtot)(date)?$/,
  ],
  ['memberUntil', /^(membership)?(expir(es|y|ation)(date|on)?|renewal(date|due))$/],
  ['membershipNumber', /^(mem(bers?(hip)?)?|mitglieds?|lid)(number|nummer|num|no|nr|#)$/],
  ['membershipNumber', /^member(ship)?(id|code)$/],
  ['membershipNumber', /^(number|id)$/],
  ['status', /^member(ship)?status$/],
  ['status', /^status$/],
  ['groups', /^((group|chapter|section|committee|team)s?|branch(es)?|gruppen?|afdeling)$/],
];

/** Removes case, diacritics, spaces, punctuation and a bracketed hint. */
export function normalizeHeading(cell: string): string {
  const [withoutHint = ''] = cell.split(/[([]/, 1);
  return deburr(withoutHint)
    .toLowerCase()
    .replace(/[^\p{L}\d#@]/gu, '');
}

export function countKnownHeadings(cells: string[]): number {
  const headings = [...new Set(cells.map(normalizeHeading))];
  return HEADING_PATTERNS.filter(([, pattern]) => headings.some((heading) => pattern.test(heading)))
    .length;
}
