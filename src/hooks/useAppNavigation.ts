import { useNavigation } from '@react-navigation/native';
import type { AppNavigationProp } from '../types/navigation';

export function useAppNavigation(): AppNavigationProp {
  return useNavigation<AppNavigationProp>();
}
