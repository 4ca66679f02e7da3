import isMatch from 'es-toolkit/compat/isMatch';
import { useContext } from 'react';
import { SelectedRouteContext } from '../context/ScreenContext';
import type { RouteName, StackParamList } from '../types/navigation';

/** Returns true if the route `name`, with at least `params`, is open beside this list. */
export function useIsRouteSelected<TName extends RouteName>(
  name: TName,
  params?: Partial<StackParamList[TName]>,
): boolean {
  const selectedRoute = useContext(SelectedRouteContext);
  return selectedRoute?.name === name && isMatch(selectedRoute.params ?? {}, params ?? {});
}
