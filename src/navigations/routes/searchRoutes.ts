import type { RouteDefinitions } from '../RouteDefinition';

export const searchRoutes = {} satisfies Partial<RouteDefinitions>;
