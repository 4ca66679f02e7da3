import { randomUUID } from 'node:crypto';
import {
  canAssignGroupRole,
  canSeeGroup,
  collections,
  DomainError,
  groupSchema,
  groupVisibilitySchema,
  MAX_IMPORT_GROUP_COUNT,
  normalizeGroupName,
  type Account,
  type Group,
  type ImportGroup,
  type ImportGroupOptions,
} from '@clubroom/domain';
import { compact, pick, sortBy, uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { storeNewGroup } from '../groups/createGroup';
import type { RosterRow } from '../roster/parseRosterRow';
import { readSavedMapping, wasGroupSkipped } from '../roster/savedRosterMapping';
import type { ImportTargets } from './mergeAssignments';

type GroupMatch = Omit<ImportGroup, 'isSkipped'>;

export async function readAllGroups(firestore: Firestore): Promise<Group[]> {
  const { docs } = await firestore.collection(collections.groups.getPath()).get();
  return parseDocuments(docs, groupSchema);
}

/**
 * Of several groups with one name, an imported one wins, then the one with the widest audience. A
 * hidden group that `importer` may neither see nor fill counts as missing, which reveals nothing.
 */
function matchGroup(
  name: string,
  candidates: Group[],
  importer: Account,
): Pick<ImportGroup, 'status' | 'existingGroup'> {
  const match = sortBy(candidates, [
    ({ importedName }) => Number(importedName === undefined),
    ({ visibility }) => groupVisibilitySchema.options.indexOf(visibility),
    'createdAt',
  ]).find((candidate) => canAssignGroupRole(importer, candidate, 'member'));
  const group = match ?? candidates.find((candidate) => canSeeGroup(importer, candidate));
  if (!group) return { status: 'new', existingGroup: null };
  const existingGroup = {
    ...pick(group, ['id', 'name', 'visibility', 'cover']),
    ...(!canSeeGroup(importer, group) && { name, cover: null }),
  };
  return { status: match ? 'matched' : 'unavailable', existingGroup };
}

/** Lists the groups that `rows` name, each with its match among `groups`. */
export function matchImportGroups(
  rows: RosterRow[],
  groups: Group[],
  importer: Account,
): GroupMatch[] {
  const groupKeys = groups.map(({ name, importedName }) =>
    compact([name, importedName]).map(normalizeGroupName),
  );
  const listCandidates = (key: string): Group[] =>
    groups.filter((_, index) => groupKeys[index]?.includes(key));
  const importGroups = new Map<string, GroupMatch>();
  for (const row of rows) {
    for (const name of uniqBy(row.groupNames, normalizeGroupName)) {
      const key = normalizeGroupName(name);
      const importGroup = importGroups.get(key) ?? {
        name,
        personCount: 0,
        people: [],
        ...matchGroup(name, listCandidates(key), importer),
      };
      importGroup.personCount += 1;
      if (importGroup.status === 'new')
        importGroup.people.push(pick(row, ['rowNumber', 'name', 'email']));
      if (importGroups.set(key, importGroup).size > MAX_IMPORT_GROUP_COUNT) {
        throw new DomainError(
          'too_many_import_groups',
          `limit exceeded: rowNumber=${row.rowNumber}`,
        );
      }
    }
  }
  return sortBy([...importGroups.values()], [({ name }) => normalizeGroupName(name)]);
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
    isSkipped: options?.skippedNames.includes(group.name) ?? wasGroupSkipped(saved, group.name),
  }));
}

/** Without `options`, the group is joinable by request and its admin is the importer. */
export async function createImportedGroup(
  context: FunctionsContext,
  actorId: string,
  name: string,
  options?: ImportGroupOptions | null,
): Promise<string> {
  const { groupId } = await storeNewGroup(context, actorId, {
    idempotencyKey: randomUUID(),
    name,
    importedName: name,
    description: '',
    cover: null,
    visibility: options?.visibility ?? 'request',
    adminIds: options?.adminIds ?? [actorId],
  });
  return groupId;
}

/** Selects the groups that receive people. `createGroup` supplies the id of each new one. */
export async function resolveImportTargets(
  importGroups: ImportGroup[],
  { actorId, options }: { actorId: string; options?: ImportGroupOptions | null },
  createGroup: (name: string) => Promise<string> | string,
): Promise<ImportTargets> {
  const groups = [];
  for (const { name, status, existingGroup, isSkipped } of importGroups) {
    if (status === 'unavailable' || isSkipped) continue;
    const admins = options?.rowAdmins.filter(({ groupName }) => groupName === name) ?? [];
    groups.push({
      id: existingGroup?.id ?? (await createGroup(name)),
      name,
      adminRowNumbers: new Set(admins.map(({ rowNumber }) => rowNumber)),
    });
  }
  return {
    actorId,
    groupsByNormalizedName: new Map(groups.map((group) => [normalizeGroupName(group.name), group])),
    groupsById: new Map(groups.map((group) => [group.id, group])),
  };
}
