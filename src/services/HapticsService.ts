/** `selection`: a choice changed. `longPress`: a gesture took effect. `send`: content was submitted. */
export type HapticEffect = 'selection' | 'longPress' | 'send';

export interface HapticsService {
  /** Follows the system's touch feedback setting, and never throws. */
  play: (effect: HapticEffect) => void;
}
