import type { ComponentType, ReactElement } from 'react';
import type { RouteName } from '../types/navigation';
import { getRouteLayout, routeDefinitions } from './routes';
import { SplitStack } from './splitStack/SplitStack';

/** One tab's stack, in which every route can open. */
export function TabStack({ rootRouteName }: { rootRouteName: RouteName }): ReactElement {
  return (
    <SplitStack.Navigator initialRouteName={rootRouteName} getRouteLayout={getRouteLayout}>
      {Object.entries(routeDefinitions).map(([name, { component }]) => (
        // `RouteDefinitions` checks each component against its route; `entries` loses the pairing.
        <SplitStack.Screen key={name} name={name} component={component as ComponentType} />
      ))}
    </SplitStack.Navigator>
  );
}
