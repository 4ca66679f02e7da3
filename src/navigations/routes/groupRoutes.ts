import type { RouteDefinitions } from '../RouteDefinition';

export const groupRoutes = {} satisfies Partial<RouteDefinitions>;
