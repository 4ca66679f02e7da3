import Toast from 'react-native-toast-message';
import { getErrorMessage } from './getErrorMessage';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;

export interface ToastOptions {
  onUndo?: () => void;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const visibilityTime = options.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'info', text1: message, props: options, visibilityTime });
}

/** Accepts any rejection: `request.unwrap().catch(showErrorToast)`. */
export function showErrorToast(error: unknown): void {
  Toast.show({ type: 'error', text1: getErrorMessage(error), visibilityTime: LONG_DURATION_MS });
}
