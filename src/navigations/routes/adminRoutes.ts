import type { RouteDefinitions } from '../RouteDefinition';

export const adminRoutes = {} satisfies Partial<RouteDefinitions>;
