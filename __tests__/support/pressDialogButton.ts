import { act, fireEvent, screen } from '@testing-library/react-native';
import { completeDialogDismissal } from './completeDialogDismissal';

/** Presses a button of the open sheet or dialog, and lets its action run. */
export async function pressDialogButton(name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await completeDialogDismissal();
}
