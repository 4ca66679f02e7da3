import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { HapticEffect, HapticsService } from '../HapticsService';

/** These exist at every API level, and need no VIBRATE permission, which app.json blocks. */
const ANDROID_EFFECTS: Record<HapticEffect, AndroidHaptics> = {
  selection: AndroidHaptics.Context_Click,
  longPress: AndroidHaptics.Long_Press,
  send: AndroidHaptics.Virtual_Key,
};

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => selectionAsync(),
  longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
  send: () => impactAsync(ImpactFeedbackStyle.Light),
};

export function createHapticsService(): HapticsService {
  return {
    play: (effect) => {
      const playback =
        Platform.OS === 'android'
          ? performAndroidHapticsAsync(ANDROID_EFFECTS[effect])
          : IOS_EFFECTS[effect]();
      playback.catch((error: unknown) => console.warn(`haptic failed: effect=${effect}`, error));
    },
  };
}
