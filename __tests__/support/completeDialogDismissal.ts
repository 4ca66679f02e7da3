import { act, screen } from '@testing-library/react-native';
import { AppState, Modal, Platform } from 'react-native';

/** Sends the event by which the platform reports that a closed sheet has left the screen. */
export function completeDialogDismissal() {
  return act(async () => {
    if (Platform.OS === 'ios') {
      for (const { props } of screen.UNSAFE_getAllByType(Modal)) props.onDismiss?.();
    }
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === 'focus') listener('active');
    }
  });
}
