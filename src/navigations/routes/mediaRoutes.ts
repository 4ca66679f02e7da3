import type { RouteDefinitions } from '../RouteDefinition';

export const mediaRoutes = {} satisfies Partial<RouteDefinitions>;
