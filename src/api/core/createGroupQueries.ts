import { MAX_IN_FILTER_SIZE, type Account } from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { or, query, where, type Query } from 'firebase/firestore';
import type { Scope } from './pagination/ListDefinition';

/** Restricts `source` to `groupIds`, among which null stands for the organization. */
export function createGroupQueries(source: Query, groupIds: readonly (string | null)[]): Query[] {
  return chunk(groupIds, MAX_IN_FILTER_SIZE).map((chunkIds) => {
    // An `in` filter does not match null.
    const ids = chunkIds.filter((id) => id !== null);
    const organizationFilters = ids.length < chunkIds.length ? [where('groupId', '==', null)] : [];
    const groupFilters = ids.length > 0 ? [where('groupId', 'in', ids)] : [];
    return query(source, or(...organizationFilters, ...groupFilters));
  });
}

/** The organization and the joined groups share one scope. Any other group has its own. */
export function createGroupScope(
  source: Query,
  groupId: string | null,
  account: Account,
): Scope<unknown> {
  const isJoined = groupId === null || account.groupIds.includes(groupId);
  const groupIds = isJoined ? [null, ...account.groupIds] : [groupId];
  return {
    name: isJoined ? 'joined' : groupId,
    version: groupIds.join(),
    queries: createGroupQueries(source, groupIds),
  };
}
