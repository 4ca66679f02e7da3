import { waitFor } from '@testing-library/react-native';
import { impactAsync, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { createHapticsService } from '../../../src/services/device/createHapticsService';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
  performAndroidHapticsAsync: jest.fn(async () => undefined),
}));

const isAndroid = Platform.OS === 'android';

it('uses the feedback generators on iOS, and view feedback instead of the vibrator on Android', () => {
  const { play } = createHapticsService();
  play('selection');
  play('longPress');
  play('send');
  expect(jest.mocked(performAndroidHapticsAsync).mock.calls.flat()).toEqual(
    isAndroid ? ['context-click', 'long-press', 'virtual-key'] : [],
  );
  expect(jest.mocked(impactAsync).mock.calls.flat()).toEqual(isAndroid ? [] : ['medium', 'light']);
  expect(selectionAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

it('logs a native failure instead of rejecting', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const error = new Error('haptics unavailable');
  if (isAndroid) jest.mocked(performAndroidHapticsAsync).mockRejectedValueOnce(error);
  else jest.mocked(impactAsync).mockRejectedValueOnce(error);
  createHapticsService().play('send');
  await waitFor(() => expect(warn).toHaveBeenCalledWith('haptic failed: effect=send', error));
});
