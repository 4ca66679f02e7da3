import {
  assignColumnUse,
  canBeStatusColumn,
  collections,
  savedRosterMappingSchema,
  suggestExcludedStatuses,
  type ColumnUse,
  type ImportGroup,
  type RosterDescription,
  type RosterMapping,
  type SavedRosterMapping,
} from '@clubroom/domain';
import { isEqual, uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';
import { hashToDocumentId } from '../core/hashToDocumentId';
import { getCellKey } from './csvCells';
import { getGroupKey } from './parseListCells';
import type { RosterTable } from './readRosterTable';
import { describeColumn } from './suggestRosterMapping';

/** Holds the choices of several files, far within the size of a document. */
const MAX_SAVED_CHOICE_COUNT = 1000;

/** Returns null for a blank heading. A repeated heading is told apart by its occurrence. */
function hashHeadings(headings: string[]): (string | null)[] {
  return headings.map(getCellKey).map((key, index, keys) => {
    const occurrence = keys.slice(0, index).filter((other) => other === key).length;
    return key ? hashToDocumentId(`${occurrence} ${key}`) : null;
  });
}

/** Includes the heading, because "No" means the opposite under "Active" and under "Resigned". */
function hashStatus(heading: string, key: string): string {
  return hashToDocumentId(JSON.stringify([getCellKey(heading), key]));
}

function hashGroupName(name: string): string {
  return hashToDocumentId(getGroupKey(name));
}

/** A group of an earlier import that now counts as new is deleted or hidden, and is not recreated. */
export function isGroupSkippedByDefault(
  { groups = [] }: SavedRosterMapping,
  { name, status }: Pick<ImportGroup, 'name' | 'status'>,
): boolean {
  const nameHash = hashGroupName(name);
  return groups.some(({ hash, isSkipped }) => hash === nameHash && (isSkipped || status === 'new'));
}

export async function readSavedMapping(firestore: Firestore): Promise<SavedRosterMapping> {
  const snapshot = await firestore.doc(collections.rosterMapping.getDocumentPath()).get();
  return parseDocument(snapshot, savedRosterMappingSchema) ?? { columns: [], statuses: [] };
}

/** Saves the choices of `mapping` by heading, and of `groups`. The caller holds the import lock. */
export async function saveRosterMapping(
  firestore: Firestore,
  table: RosterTable,
  { columnUses, excludedStatuses }: RosterMapping,
  groups: ImportGroup[],
): Promise<void> {
  const columns = hashHeadings(table.headings).flatMap((hash, index) =>
    hash ? [{ hash, use: columnUses[index] ?? 'omit' }] : [],
  );
  const { heading, values } = describeColumn(table, columnUses.indexOf('status'));
  const statuses = (heading ? values : []).map(({ key }) => ({
    hash: hashStatus(heading, key),
    isExcluded: excludedStatuses.includes(key),
  }));
  const limitChoices = <TChoice extends { hash: string }>(choices: TChoice[]): TChoice[] =>
    uniqBy(choices, ({ hash }) => hash).slice(0, MAX_SAVED_CHOICE_COUNT);
  const previous = await readSavedMapping(firestore);
  const next = {
    columns: limitChoices([...columns, ...previous.columns]),
    statuses: limitChoices([...statuses, ...previous.statuses]),
    groups: limitChoices([
      ...groups.map(({ name, isSkipped }) => ({ hash: hashGroupName(name), isSkipped })),
      ...(previous.groups ?? []),
    ]),
  };
  if (isEqual(next, previous)) return;
  await firestore.doc(collections.rosterMapping.getDocumentPath()).set(next);
}

/** Describes `table`, with the choices in `saved` in place of `suggestedUses` where they apply. */
export function applySavedMapping(
  table: RosterTable,
  suggestedUses: ColumnUse[],
  saved: SavedRosterMapping,
): RosterDescription {
  const useByHash = new Map(saved.columns.map(({ hash, use }) => [hash, use]));
  const exclusionByHash = new Map(saved.statuses.map(({ hash, isExcluded }) => [hash, isExcluded]));
  const columns = table.headings.map((_heading, index) => {
    const column = describeColumn(table, index);
    const values = column.values.map((value) => ({
      ...value,
      isExcluded: exclusionByHash.get(hashStatus(column.heading, value.key)) ?? value.isExcluded,
    }));
    return { ...column, values };
  });
  const hashes = hashHeadings(table.headings);
  const columnUses = columns.reduce((uses, column, index) => {
    const use = useByHash.get(hashes[index] ?? '');
    const isApplicable = use && (use !== 'status' || canBeStatusColumn(column));
    return isApplicable ? assignColumnUse(uses, index, use) : uses;
  }, suggestedUses);
  const excludedStatuses = suggestExcludedStatuses(columns[columnUses.indexOf('status')]);
  return { rowCount: table.dataRows.length, columns, mapping: { columnUses, excludedStatuses } };
}
