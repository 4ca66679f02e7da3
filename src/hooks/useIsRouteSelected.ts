import isMatch from 'es-toolkit/compat/isMatch';
import { useContext } from 'react';
import { SelectedRouteContext } from '../context/ScreenContext';
import type { RouteName, StackParamList } from '../types/navigation';

/** Returns the parameters of the route `name` if it is open beside this list, and otherwise null. */
export function useSelectedRouteParams<TName extends RouteName>(
  name: TName,
): StackParamList[TName] | null {
  const selectedRoute = useContext(SelectedRouteContext);
  return selectedRoute?.name === name ? (selectedRoute.params as StackParamList[TName]) : null;
}

/** Returns true if the route `name`, with at least `params`, is open beside this list. */
export function useIsRouteSelected<TName extends RouteName>(
  name: TName,
  params?: Partial<StackParamList[TName]>,
): boolean {
  const selectedParams = useSelectedRouteParams(name);
  return selectedParams !== null && isMatch(selectedParams ?? {}, params ?? {});
}
