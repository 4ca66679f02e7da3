import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type { CompositeNavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export interface ScreenProps<TParams> {
  route: { params: TParams };
  navigation: { setParams: (params: Partial<TParams>) => void };
}

export type RouteName = keyof RouteDefinitions;

/** Every tab's stack can open every route. */
export type StackParamList = {
  [TName in RouteName]: Parameters<RouteDefinitions[TName]['component']> extends [
    ScreenProps<infer TParams>,
  ]
    ? TParams
    : undefined;
};

export type TabName = 'FeedTab' | 'GroupsTab' | 'ChatsTab' | 'EventsTab' | 'ProfileTab';

export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;

export type AppNavigationProp = CompositeNavigationProp<
  NativeStackNavigationProp<StackParamList>,
  BottomTabNavigationProp<TabParamList>
>;
