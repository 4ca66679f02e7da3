import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { getErrorMessage } from './getErrorMessage';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;

export interface ToastOptions {
  onUndo?: () => void;
}

function presentToast(message: string, params: ToastShowParams): void {
  Toast.show({ ...params, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const visibilityTime = options.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS;
  presentToast(message, { type: 'info', props: options, visibilityTime });
}

/** Accepts any rejection: `request.unwrap().catch(showErrorToast)`. */
export function showErrorToast(error: unknown): void {
  presentToast(getErrorMessage(error), { type: 'error', visibilityTime: LONG_DURATION_MS });
}
