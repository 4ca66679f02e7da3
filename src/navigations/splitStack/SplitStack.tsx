import {
  createNavigatorFactory,
  StackActions,
  useNavigation,
  useNavigationBuilder,
  useRoute,
  type ParamListBase,
  type RouteProp,
  type StackActionHelpers,
  type TypedNavigator,
} from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type {
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
} from '@react-navigation/native-stack';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';
import type { TabParamList } from '../../types/navigation';
import {
  createSplitStackRouter,
  type SplitStackRouterOptions,
  type StackState,
} from './createSplitStackRouter';
import { SplitStackView } from './SplitStackView';

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // iOS 26 starts the back swipe anywhere, which takes the swipes of photos, calendars and rows.
  fullScreenGestureEnabled: false,
};

function SplitStackNavigator(props: PropsWithChildren<SplitStackRouterOptions>): ReactElement {
  const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
    StackState,
    SplitStackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(createSplitStackRouter, { ...props, children: props.children, screenOptions: SCREEN_OPTIONS });
  const tabNavigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const { params: tabParams } = useRoute<RouteProp<TabParamList>>();

  const popToRoot = useCallback(() => {
    if (navigation.getState().index > 0) navigation.dispatch(StackActions.popToTop());
  }, [navigation]);

  useEffect(() => tabNavigation.addListener('tabPress', popToRoot), [tabNavigation, popToRoot]);

  // The router keeps the screens above a linked root, because only a dispatch lets a form prompt.
  useEffect(() => {
    if (tabParams?.screen === props.initialRouteName) popToRoot();
  }, [tabParams, props.initialRouteName, popToRoot]);

  // A covered list stays mounted and would keep the keyboard. The cleanup precedes any `autoFocus`.
  const topRouteKey = state.routes[state.index]?.key;
  useLayoutEffect(() => () => Keyboard.dismiss(), [topRouteKey]);

  return render(
    <SplitStackView
      state={state}
      describe={describe}
      descriptors={descriptors}
      navigation={navigation}
      getRouteLayout={props.getRouteLayout}
    />,
  );
}

export const SplitStack = createNavigatorFactory(SplitStackNavigator)() as TypedNavigator<
  {
    ParamList: ParamListBase;
    NavigatorID: undefined;
    State: StackState;
    ScreenOptions: NativeStackNavigationOptions;
    EventMap: NativeStackNavigationEventMap;
    NavigationList: Record<string, NativeStackNavigationProp<ParamListBase>>;
    Navigator: typeof SplitStackNavigator;
  },
  undefined
>;
