import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import { getRouteLayout } from './routes';

export function getTabBarVariant(
  tabRoute: Partial<Route<string>>,
  isSplit: boolean,
): 'bar' | 'rail' | 'hidden' {
  const { isTabBarHidden, pane } = getRouteLayout(getFocusedRouteNameFromRoute(tabRoute) ?? '');
  if (isTabBarHidden && (!isSplit || pane === 'full')) return 'hidden';
  return isSplit ? 'rail' : 'bar';
}
