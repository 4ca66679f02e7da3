import type { Account, Post } from '@clubroom/domain';
import type { Query } from 'firebase/firestore';
import { createGroupScope } from './core/createGroupQueries';
import type { Scope } from './core/pagination/ListDefinition';

export function createPostScope(
  posts: Query,
  { groupId }: { groupId: string | null },
  account: Account,
): Scope<Post> {
  return {
    ...createGroupScope(posts, groupId, account),
    isHistory: ({ pinnedAt, isOfficialNotice }) => !pinnedAt && !isOfficialNotice,
  };
}
