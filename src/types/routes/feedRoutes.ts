export type FeedRoutes = {
  Feed: undefined;
  PostDetail: { postId: string };
  PostComposer: { groupId?: string; postId?: string };
};
