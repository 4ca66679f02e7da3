import { collections, MAX_IN_FILTER_SIZE } from '@clubroom/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { collection, or, query, where, type Firestore, type Query } from 'firebase/firestore';
import type { ListArgument } from '../core/createPaginatedList';

interface PostListArgument extends ListArgument {
  /** Null stands for news, which only the Feed lists. */
  groupIds: readonly (string | null)[];
}

export function getPostSources(firestore: Firestore, { groupIds }: PostListArgument): Query[] {
  return chunk(groupIds, MAX_IN_FILTER_SIZE).map((chunkIds) => {
    // An `in` filter does not match null.
    const ids = chunkIds.filter((id) => id !== null);
    const newsFilters = ids.length < chunkIds.length ? [where('groupId', '==', null)] : [];
    const groupFilters = ids.length > 0 ? [where('groupId', 'in', ids)] : [];
    return query(
      collection(firestore, collections.posts.getPath()),
      or(...newsFilters, ...groupFilters),
    );
  });
}
