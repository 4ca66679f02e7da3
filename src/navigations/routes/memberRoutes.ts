import type { RouteDefinitions } from '../RouteDefinition';

export const memberRoutes = {} satisfies Partial<RouteDefinitions>;
