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
import type { AssignmentRow, ImportTargets } from './mergeAssignments';

export async function readAllGroups(firestore: Firestore): Promise<Group[]> {
  const { docs } = await firestore.collection(collections.groups.getPath()).get();
  return parseDocuments(docs, groupSchema);
}

/**
 * Of several groups with one name, an imported one wins, then the one with the widest audience. A
 * hidden group that `importer` may neither see nor fill counts as missing, which reveals nothing.
 */
function matchGroup(name: string, candidates: Group[], importer: Account): ImportGroup {
  const match = sortBy(candidates, [
    ({ importedName }) => Number(importedName === undefined),
    ({ visibility }) => groupVisibilitySchema.options.indexOf(visibility),
    'createdAt',
  ]).find((candidate) => canAssignGroupRole(importer, candidate, 'member'));
  const group = match ?? candidates.find((candidate) => canSeeGroup(importer, candidate));
  if (!group) return { name, status: 'new', existingGroup: null, rowNumbers: [] };
  const existingGroup = {
    ...pick(group, ['id', 'name', 'visibility', 'cover']),
    ...(!canSeeGroup(importer, group) && { name, cover: null }),
  };
  return { name, status: match ? 'matched' : 'unavailable', existingGroup, rowNumbers: [] };
}

/** Lists the groups that `rows` name, each with its match among `groups`. */
export function matchImportGroups(
  rows: Pick<AssignmentRow, 'rowNumber' | 'groupNames'>[],
  groups: Group[],
  importer: Account,
): ImportGroup[] {
  const groupKeys = groups.map(({ name, importedName }) =>
    compact([name, importedName]).map(normalizeGroupName),
  );
  const importGroups = new Map<string, ImportGroup>();
  for (const { rowNumber, groupNames } of rows) {
    for (const name of uniqBy(groupNames, normalizeGroupName)) {
      const key = normalizeGroupName(name);
      const importGroup =
        importGroups.get(key) ??
        matchGroup(
          name,
          groups.filter((_, index) => groupKeys[index]?.includes(key)),
          importer,
        );
      importGroup.rowNumbers.push(rowNumber);
      if (importGroups.set(key, importGroup).size > MAX_IMPORT_GROUP_COUNT) {
        throw new DomainError('too_many_import_groups', `limit exceeded: rowNumber=${rowNumber}`);
      }
    }
  }
  return sortBy([...importGroups.values()], [({ name }) => normalizeGroupName(name)]);
}

export async function readImportGroups(
  firestore: Firestore,
  rows: AssignmentRow[],
  importer: Account,
): Promise<ImportGroup[]> {
  if (rows.every(({ groupNames }) => groupNames.length === 0)) return [];
  return matchImportGroups(rows, await readAllGroups(firestore), importer);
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
  const { skippedNames = [], rowAdmins = [] } = options ?? {};
  const groups = [];
  for (const { name, status, existingGroup } of importGroups) {
    if (status === 'unavailable' || skippedNames.includes(name)) continue;
    const admins = rowAdmins.filter(({ groupName }) => groupName === name);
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
