import type { RouteDefinitions } from '../RouteDefinition';

export const eventRoutes = {} satisfies Partial<RouteDefinitions>;
