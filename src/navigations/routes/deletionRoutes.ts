import type { RouteDefinitions } from '../RouteDefinition';

export const deletionRoutes = {} satisfies Partial<RouteDefinitions>;
