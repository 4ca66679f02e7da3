import {
  StackActions,
  StackRouter,
  type NavigationAction,
  type ParamListBase,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { RouteLayout } from '../RouteLayout';

export type StackState = StackNavigationState<ParamListBase>;

export type SplitStackRouterOptions = StackRouterOptions & {
  getRouteLayout: (routeName: string) => RouteLayout;
};

interface RouteRequest {
  name?: string;
  params?: object;
}

const CLOSING_ACTION_TYPES = ['GO_BACK', 'REPLACE', 'POP_TO_TOP'];

function truncateStack(state: StackState, index: number): StackState {
  return { ...state, index, routes: state.routes.slice(0, index + 1) };
}

function isSameRoute(left: RouteRequest, right: RouteRequest): boolean {
  return left.name === right.name && isEqual(left.params ?? {}, right.params ?? {});
}

/** Keeps only a route that `action` requests. `StackRouter` would reuse any with the same name. */
function prunePreloadedRoutes(state: StackState, { payload }: NavigationAction): StackState {
  const preloadedRoutes = state.preloadedRoutes.filter((route) =>
    isSameRoute(route, payload ?? {}),
  );
  return preloadedRoutes.length < state.preloadedRoutes.length
    ? { ...state, preloadedRoutes }
    : state;
}

/** A stack router in which a list route stays usable while the details above it are open. */
export function createSplitStackRouter({
  getRouteLayout,
  ...options
}: SplitStackRouterOptions): ReturnType<typeof StackRouter> {
  const router = StackRouter(options);
  const isList = (route: { name: string }): boolean => getRouteLayout(route.name).pane === 'list';

  return {
    ...router,
    getStateForAction(currentState, action, config) {
      const state = prunePreloadedRoutes(currentState, action);
      const sourceListIndex = state.routes.findIndex(
        (route) => route.key === action.source && isList(route),
      );

      if (action.type === 'GO_BACK' && sourceListIndex > 0)
        return truncateStack(state, sourceListIndex - 1);
      // A save may finish after its screen was closed or covered. It must not affect another one.
      if (action.source !== undefined && CLOSING_ACTION_TYPES.includes(action.type)) {
        return state.routes.some(({ key }) => key === action.source)
          ? router.getStateForAction(state, { ...action, target: state.key }, config)
          : state;
      }
      if (action.type !== 'NAVIGATE') return router.getStateForAction(state, action, config);

      const { name, params } = action.payload;
      // A link, a push or another tab bypasses `usePreventRemove`, so its action must close no form.
      const isExternal = action.source === undefined;
      const [rootRoute, ...otherRoutes] = state.routes;
      if (name === rootRoute?.name) {
        const nextState = { ...state, routes: [{ ...rootRoute, params }, ...otherRoutes] };
        return isExternal ? nextState : truncateStack(nextState, 0);
      }

      // A route beneath the visible list is not reused: returning to it would close that list.
      const openIndex = state.routes.findLastIndex((route) => isSameRoute(route, action.payload));
      const minOpenIndex = isExternal ? state.index : state.routes.findLastIndex(isList);
      if (openIndex >= minOpenIndex) {
        // A new `params` object signals to the screen that it was requested again.
        const routes = state.routes.map((route, index) =>
          index === openIndex ? { ...route, params: route.params && { ...route.params } } : route,
        );
        return truncateStack({ ...state, routes }, openIndex);
      }

      const shouldReplaceDetails = sourceListIndex >= 0 && getRouteLayout(name).pane !== 'full';
      const baseState = shouldReplaceDetails ? truncateStack(state, sourceListIndex) : state;
      return router.getStateForAction(baseState, StackActions.push(name, params), config);
    },
  };
}
