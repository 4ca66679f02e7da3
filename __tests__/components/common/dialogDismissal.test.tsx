import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../../src/components/common/Button';
import { DialogModal } from '../../../src/components/common/dialogs/DialogModal';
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

describe('a dialog that opens above a modal', () => {
  const onResult = jest.fn();

  function Sheet({ isVisible, signal }: { isVisible: boolean; signal?: AbortSignal }) {
    const { confirm } = useDialogs();
    const openDialog = () =>
      void confirm({ title: 'Not declined', confirmLabel: 'Done', signal }).then(onResult);
    return (
      <DialogModal isVisible={isVisible} onClose={jest.fn()}>
        <Button label="Decline" onPress={openDialog} />
      </DialogModal>
    );
  }

  it('waits for the modal to close on iOS, which presents one at a time', () => {
    renderWithProviders(<Sheet isVisible />);
    fireEvent.press(screen.getByRole('button', { name: 'Decline' }));
    expect(screen.queryByText('Done') === null).toBe(Platform.OS === 'ios');

    screen.rerender(<Sheet isVisible={false} />);
    expect(screen.getByText('Done')).toBeOnTheScreen();
  });

  it('is cancelled and never shown if its signal aborts while it waits', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'ios');
    const controller = new AbortController();
    renderWithProviders(<Sheet isVisible signal={controller.signal} />);
    fireEvent.press(screen.getByRole('button', { name: 'Decline' }));
    await act(async () => controller.abort());
    platform.restore();

    screen.rerender(<Sheet isVisible={false} />);
    expect(onResult).toHaveBeenLastCalledWith(false);
    expect(screen.queryByText('Done')).toBeNull();
  });
});
