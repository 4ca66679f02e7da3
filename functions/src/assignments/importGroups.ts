import { randomUUID } from 'node:crypto';
import {
  canAssignGroupRole,
  canSeeGroup,
  DomainError,
  groupVisibilitySchema,
  isGroupArchived,
  MAX_IMPORT_GROUP_COUNT,
  type Account,
  type Group,
  type ImportGroup,
  type ImportGroupOptions,
} from '@clubroom/domain';
import { compact, maxBy, pick, sortBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { FunctionsContext } from '../core/FunctionsContext';
import { hashToDocumentId } from '../core/hashToDocumentId';
import { storeNewGroup } from '../groups/createGroup';
import { readAllGroups } from '../groups/groupQueries';
import { getGroupKey } from '../roster/parseListCells';
import type { RosterRow } from '../roster/parseRosterRow';
import { isGroupSkippedByDefault, readSavedMapping } from '../roster/savedRosterMapping';
import type { ImportTargets } from './mergeAssignments';

type GroupMatch = Omit<ImportGroup, 'isSkipped'>;

function getImportHash(importerId: string, people: ImportGroup['people']): string {
  return hashToDocumentId(JSON.stringify([importerId, people.map(({ email }) => email).sort()]));
}

/**
 * Of several groups with one name, an imported one wins, then the one with the widest audience. A
 * hidden group matches only for its admins, and for a repetition of the import that created it.
 * For other non-members it counts as missing.
 */
function matchGroup(
  { name, people }: Pick<ImportGroup, 'name' | 'people'>,
  candidates: Group[],
  importer: Account,
): Pick<ImportGroup, 'status' | 'existingGroup'> {
  const importHash = getImportHash(importer.id, people);
  const match = sortBy(candidates, [
    ({ importedName }) => Number(importedName === undefined),
    ({ visibility }) => groupVisibilitySchema.options.indexOf(visibility),
    'createdAt',
  ]).find(
    (group) =>
      canAssignGroupRole(importer, group, 'member') ||
      (group.importHash === importHash && !isGroupArchived(group)),
  );
  if (!match) {
    const isVisible = candidates.some((group) => canSeeGroup(importer, group));
    return { status: isVisible ? 'unavailable' : 'new', existingGroup: null };
  }
  const existingGroup = {
    ...pick(match, ['id', 'name', 'visibility', 'cover']),
    ...(!canSeeGroup(importer, match) && { name, cover: null }),
  };
  return { status: 'matched', existingGroup };
}

function indexRowsByGroupKey(rows: RosterRow[]): Map<string, { name: string; row: RosterRow }[]> {
  const occurrencesByKey = new Map<string, { name: string; row: RosterRow }[]>();
  for (const row of rows) {
    for (const name of row.groupNames) {
      const key = getGroupKey(name);
      const occurrences = occurrencesByKey.get(key) ?? [];
      occurrences.push({ name, row });
      if (occurrencesByKey.set(key, occurrences).size > MAX_IMPORT_GROUP_COUNT) {
        throw new DomainError(
          'too_many_import_groups',
          `limit exceeded: rowNumber=${row.rowNumber}`,
        );
      }
    }
  }
  return occurrencesByKey;
}

/** Lists the groups that `rows` name, each with its match among `groups`. */
export function matchImportGroups(
  rows: RosterRow[],
  groups: Group[],
  importer: Account,
): GroupMatch[] {
  const groupKeys = groups.map(({ name, importedName }) =>
    compact([name, importedName]).map(getGroupKey),
  );
  return sortBy([...indexRowsByGroupKey(rows)], [([key]) => key]).map(([key, occurrences]) => {
    const countBySpelling = new Map<string, number>();
    for (const { name } of occurrences) {
      countBySpelling.set(name, (countBySpelling.get(name) ?? 0) + 1);
    }
    const [name = key] = maxBy([...countBySpelling], ([, count]) => count) ?? [];
    const people = occurrences.map(({ row }) => pick(row, ['rowNumber', 'name', 'email']));
    const candidates = groups.filter((_, index) => groupKeys[index]?.includes(key));
    const match = matchGroup({ name, people }, candidates, importer);
    return {
      ...match,
      name,
      personCount: people.length,
      people: match.status === 'new' ? people : [],
    };
  });
}

export async function readImportGroups(
  firestore: Firestore,
  rows: RosterRow[],
  importer: Account,
  options?: ImportGroupOptions | null,
): Promise<ImportGroup[]> {
  if (rows.every(({ groupNames }) => groupNames.length === 0)) return [];
  const [groups, saved] = await Promise.all([
    readAllGroups(firestore),
    readSavedMapping(firestore),
  ]);
  return matchImportGroups(rows, groups, importer).map((group) => ({
    ...group,
    isSkipped: options?.skippedNames.includes(group.name) ?? isGroupSkippedByDefault(saved, group),
  }));
}

/** Without `options`, the group is joinable by request and its admin is the importer. */
export async function createImportedGroup(
  context: FunctionsContext,
  actorId: string,
  { name, people }: ImportGroup,
  options?: ImportGroupOptions | null,
): Promise<string> {
  const { groupId } = await storeNewGroup(context, actorId, {
    idempotencyKey: randomUUID(),
    name,
    importedName: name,
    ...(options?.visibility === 'hidden' && { importHash: getImportHash(actorId, people) }),
    description: '',
    cover: null,
    visibility: options?.visibility ?? 'request',
    adminIds: options?.adminIds ?? [actorId],
  });
  return groupId;
}

/** Selects the groups that receive people. Without `createGroup`, a new one's id is its name. */
export async function resolveImportTargets(
  importGroups: ImportGroup[],
  { actorId, options }: { actorId: string; options?: ImportGroupOptions | null },
  createGroup: (group: ImportGroup) => Promise<string> | string = ({ name }) => name,
): Promise<ImportTargets> {
  const groups = [];
  for (const importGroup of importGroups) {
    const { name, status, existingGroup, isSkipped } = importGroup;
    if (status === 'unavailable' || isSkipped) continue;
    const admins = options?.rowAdmins.filter(({ groupName }) => groupName === name) ?? [];
    groups.push({
      id: existingGroup?.id ?? (await createGroup(importGroup)),
      name,
      adminRowNumbers: new Set(admins.map(({ rowNumber }) => rowNumber)),
    });
  }
  return {
    actorId,
    groupsByKey: new Map(groups.map((group) => [getGroupKey(group.name), group])),
    groupsById: new Map(groups.map((group) => [group.id, group])),
  };
}
