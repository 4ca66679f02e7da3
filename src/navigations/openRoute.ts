import {
  CommonActions,
  createNavigationContainerRef,
  type NavigationAction,
} from '@react-navigation/native';
import type { RouteName, StackParamList, TabName, TabParamList } from '../types/navigation';

export const navigationRef = createNavigationContainerRef<TabParamList>();

export interface RouteTarget {
  tab: TabName;
  name: string;
  params?: object;
}

let pendingAction: NavigationAction | null = null;

export function openPendingRoute(): void {
  if (!pendingAction || !navigationRef.isReady()) return;
  navigationRef.dispatch(pendingAction);
  pendingAction = null;
}

export function openRouteTarget({ tab, name, params }: RouteTarget): void {
  // `initial: false` keeps the tab's root beneath the route when the tab is not mounted yet.
  pendingAction = CommonActions.navigate(tab, { screen: name, params, initial: false });
  openPendingRoute();
}

/** Opens a route from outside a screen. Before sign-in, the latest request waits for the navigator. */
export function openRoute<TName extends RouteName>(
  tab: TabName,
  name: TName,
  params?: StackParamList[TName],
): void {
  openRouteTarget({ tab, name, params });
}
