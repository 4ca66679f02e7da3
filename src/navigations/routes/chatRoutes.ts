import type { RouteDefinitions } from '../RouteDefinition';

export const chatRoutes = {} satisfies Partial<RouteDefinitions>;
