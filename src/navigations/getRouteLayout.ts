import type { RouteLayout } from './RouteDefinition';
import { routeDefinitions } from './routes';

const routeLayouts: Record<string, RouteLayout | undefined> = routeDefinitions;

export function getRouteLayout(routeName: string): RouteLayout {
  return routeLayouts[routeName] ?? { pane: 'list' };
}
