import type { RouteDefinitions } from '../RouteDefinition';

export const feedRoutes = {} satisfies Partial<RouteDefinitions>;
