import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type { CompositeNavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { RouteName, StackParamList } from './routes';

export type ScreenProps<TName extends RouteName> = NativeStackScreenProps<StackParamList, TName>;

export type TabName = 'FeedTab' | 'GroupsTab' | 'ChatsTab' | 'EventsTab' | 'ProfileTab';

export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;

export type AppNavigationProp = CompositeNavigationProp<
  NativeStackNavigationProp<StackParamList>,
  BottomTabNavigationProp<TabParamList>
>;
