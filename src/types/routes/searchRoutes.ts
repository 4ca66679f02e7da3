export type SearchRoutes = {
  ChatSearch: { channelId?: string };
};
