import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { RouteName, StackParamList } from './routes';

export type ScreenProps<TName extends RouteName> = NativeStackScreenProps<StackParamList, TName>;
