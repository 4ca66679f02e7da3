import {
  canBeStatusColumn,
  getProfileFieldUse,
  isExclusiveUse,
  MAX_COLUMN_VALUE_LENGTH,
  MAX_STATUS_VALUE_COUNT,
  suggestExcludedStatuses,
  truncateText,
  type ColumnUse,
  type ProfileField,
  type RosterColumn,
  type RosterMapping,
} from '@clubroom/domain';
import { getCellKey, isEmailCell } from './csvCells';
import { SAMPLE_ROW_COUNT } from './readCsvRows';
import { findEmailColumn, type RosterTable } from './readRosterTable';
import { isDateCell } from './rosterDates';
import { HEADING_PATTERNS, normalizeHeading } from './rosterHeader';

const ENDED_STATUS_PATTERN =
  /\b(resigned|left|(former|ex).?member|^former$|lapsed|expired|cancell?ed|terminated|expelled|inactive|deceased|died|ausgetreten|verstorben|opgezegd|overleden)\b/;
/** By the normalized label of a default profile field. */
const FIELD_SYNONYMS = new Map([
  ['jobtitle', 'job|occupation|profession|position|beruf|beroep'],
  ['company', 'companyname|employer|organi[sz]ation|firma|bedrijf'],
  ['city', 'town|towncity|citytown|(wohn)?ort|(woon)?plaats|ville'],
  ['interests', 'hobbies|interessen'],
]);

export function describeColumn({ headings, dataRows }: RosterTable, index: number): RosterColumn {
  const valueByKey = new Map<string, { label: string; rowCount: number }>();
  for (const { cells } of dataRows) {
    const label = cells[index] ?? '';
    const key = getCellKey(label);
    const value = valueByKey.get(key);
    if (value) value.rowCount += 1;
    else valueByKey.set(key, { label, rowCount: 1 });
  }
  return {
    heading: truncateText(headings[index] ?? '', MAX_COLUMN_VALUE_LENGTH),
    distinctValueCount: valueByKey.size,
    values: [...valueByKey].slice(0, MAX_STATUS_VALUE_COUNT).map(([key, { label, rowCount }]) => ({
      key,
      label: truncateText(label, MAX_COLUMN_VALUE_LENGTH),
      rowCount,
      isExcluded: ENDED_STATUS_PATTERN.test(key),
    })),
  };
}

function createFieldPatterns(fields: ProfileField[]): [ColumnUse, RegExp][] {
  const labels = fields.map(({ id, label }) => [id, normalizeHeading(label)] as const);
  const synonyms = labels.map(([id, label]) => [id, FIELD_SYNONYMS.get(label)] as const);
  return [...labels, ...synonyms].flatMap(([id, source]) =>
    source ? [[getProfileFieldUse(id), new RegExp(`^(${source})$`)]] : [],
  );
}

function inferUseFromValues({ values }: RosterColumn): ColumnUse {
  const labels = values.map(({ label }) => label).filter(Boolean);
  const isMajority = (predicate: (label: string) => boolean): boolean =>
    labels.filter(predicate).length * 2 >= labels.length;
  if (isMajority(isEmailCell)) return 'omit';
  if (isMajority(isDateCell)) return 'memberSince';
  return isMajority((label) => /\d/.test(label)) ? 'membershipNumber' : 'fullName';
}

/** Beside only a first or only a last name, a "Name" column that lacks that part is the other one. */
function resolveNameColumn({ dataRows }: RosterTable, uses: ColumnUse[]): ColumnUse[] {
  const hasFirstName = uses.includes('firstName');
  if (hasFirstName === uses.includes('lastName')) return uses;
  const partIndex = uses.indexOf(hasFirstName ? 'firstName' : 'lastName');
  const nameIndex = uses.indexOf('fullName');
  const rows = dataRows.slice(0, SAMPLE_ROW_COUNT).filter(({ cells }) => cells[partIndex]);
  const completeRows = rows.filter(({ cells }) =>
    cells[nameIndex]?.includes(cells[partIndex] ?? ''),
  );
  if (completeRows.length * 2 >= rows.length) return uses;
  const otherPart = hasFirstName ? 'lastName' : 'firstName';
  return uses.map((use) => (use === 'fullName' ? otherPart : use));
}

/** Suggests a use for each column from its heading, or from its values if no heading is known. */
export function suggestColumnUses(table: RosterTable, fields: ProfileField[]): ColumnUse[] {
  const headings = table.headings.map(normalizeHeading);
  const uses = headings.map((): ColumnUse => 'omit');
  const suggestUse = (index: number, use: ColumnUse): void => {
    if (uses[index] === 'omit' && !(isExclusiveUse(use) && uses.includes(use))) uses[index] = use;
  };
  for (const [use, pattern] of [...HEADING_PATTERNS, ...createFieldPatterns(fields)]) {
    for (const [index, heading] of headings.entries()) {
      if (!pattern.test(heading)) continue;
      if (use !== 'status' || canBeStatusColumn(describeColumn(table, index)))
        suggestUse(index, use);
    }
  }
  const hasKnownHeading = uses.some((use) => use !== 'omit');
  suggestUse(findEmailColumn(table.dataRows), 'email');
  if (hasKnownHeading) return resolveNameColumn(table, uses);
  for (const index of uses.keys())
    suggestUse(index, inferUseFromValues(describeColumn(table, index)));
  return uses;
}

export function suggestRosterMapping(table: RosterTable, fields: ProfileField[]): RosterMapping {
  const columnUses = suggestColumnUses(table, fields);
  const statusColumn = describeColumn(table, columnUses.indexOf('status'));
  return { columnUses, excludedStatuses: suggestExcludedStatuses(statusColumn) };
}
