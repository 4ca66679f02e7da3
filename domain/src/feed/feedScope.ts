export interface FeedScope {
  /** Null for the Feed: news and the posts of joined groups. */
  groupId: string | null;
  /** Narrows the Feed. */
  filter?: 'news' | 'groups';
}

/** Returns the groups whose posts `scope` lists. Null among them stands for news. */
export function listFeedGroupIds(
  { groupId, filter }: FeedScope,
  joinedGroupIds: readonly string[],
): readonly (string | null)[] {
  if (groupId !== null || filter === 'news') return [groupId];
  return filter === 'groups' ? joinedGroupIds : [null, ...joinedGroupIds];
}
