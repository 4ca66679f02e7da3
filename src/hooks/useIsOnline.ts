import { selectIsOnline } from '../reducers/connectivity.reducer';
import { useAppSelector } from './useAppStore';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
