import type { RouteDefinitions } from '../RouteDefinition';

export const authRoutes = {} satisfies Partial<RouteDefinitions>;
