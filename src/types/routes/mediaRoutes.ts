export type MediaRoutes = {};
