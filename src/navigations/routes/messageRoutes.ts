import type { RouteDefinitions } from '../RouteDefinition';

export const messageRoutes = {} satisfies Partial<RouteDefinitions>;
