import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { AppNavigationProp } from '../types/navigation';

export function useAppNavigation(): AppNavigationProp {
  return useNavigation<AppNavigationProp>();
}

/** For a callback that must keep its identity: `navigation` changes when a preloaded screen opens. */
export function useAppNavigationRef(): RefObject<AppNavigationProp> {
  const navigation = useAppNavigation();
  const navigationRef = useRef(navigation);
  useEffect(() => {
    navigationRef.current = navigation;
  }, [navigation]);
  return navigationRef;
}
