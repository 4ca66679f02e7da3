import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress` in place of closing the app, which is the default outside a navigator. */
export function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}
