import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useDialogs } from '../../../src/hooks/useDialogs';
import { completeDialogDismissal } from '../../support/completeDialogDismissal';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.useFakeTimers();

function Menu({ onReply }: { onReply: () => void }) {
  const { showActionSheet } = useDialogs();
  useEffect(
    () => showActionSheet({ actions: [{ label: 'Reply', onPress: onReply }] }),
    [showActionSheet, onReply],
  );
  return null;
}

it('runs an action only once the app’s window can show the keyboard again', async () => {
  const onReply = jest.fn();
  renderWithProviders(<Menu onReply={onReply} />);
  fireEvent.press(screen.getByRole('button', { name: 'Reply' }));
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(onReply).not.toHaveBeenCalled();

  await completeDialogDismissal();
  expect(onReply).toHaveBeenCalledTimes(1);
});

it('runs an action on Android if another modal takes the window focus', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const onReply = jest.fn();
  renderWithProviders(<Menu onReply={onReply} />);
  fireEvent.press(screen.getByRole('button', { name: 'Reply' }));
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(onReply).toHaveBeenCalledTimes(1);
  platform.restore();
});
