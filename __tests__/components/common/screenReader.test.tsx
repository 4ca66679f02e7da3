import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { AccessibilityInfo, Platform } from 'react-native';
import { CharacterCounter } from '../../../src/components/common/CharacterCounter';
import { InlineError } from '../../../src/components/common/InlineError';
import { ListRow } from '../../../src/components/common/ListRow';
import { Spinner } from '../../../src/components/common/Spinner';
import { SwitchRow } from '../../../src/components/common/SwitchRow';
import { connectivityChanged } from '../../../src/reducers/connectivity.reducer';
import { getErrorMessage } from '../../../src/utils/getErrorMessage';
import { renderWithProviders } from '../../support/renderWithProviders';

// Testing Library's queries also accept `aria-*`, so these tests read the props that native views do.

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

it('labels a switch', () => {
  renderWithProviders(<SwitchRow label="News" value onValueChange={noop} />);
  expect(screen.getByLabelText('News')).toHaveProp('accessibilityLabel', 'News');
});

it('labels a spinner', () => {
  renderWithProviders(<Spinner label="Saving" />);
  expect(screen.getByLabelText('Saving').props).toMatchObject({
    accessible: true,
    accessibilityLabel: 'Saving',
  });
});

it('marks the row whose detail is open as selected', () => {
  renderWithProviders(<ListRow title="Privacy" isSelected onPress={noop} />);
  expect(screen.getByRole('button').props.accessibilityState.selected).toBe(true);
});

it('reports a changed status by live region on Android and by announcement on iOS', () => {
  const { rerender } = renderWithProviders(<CharacterCounter text="a" maxLength={2} />);
  rerender(<CharacterCounter text="ab" maxLength={2} />);
  expect(screen.getByText(/^2/)).toHaveProp('accessibilityLiveRegion', 'none');

  rerender(<CharacterCounter text="abc" maxLength={2} />);
  expect(screen.getByText(/^3/)).toHaveProp('accessibilityLiveRegion', 'polite');
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
    Platform.OS === 'ios' ? [[expect.stringMatching(/^3/)]] : [],
  );
});

it('announces an error once, when it appears', () => {
  const error = { code: 'not_found' };
  const { rerender } = renderWithProviders(<InlineError error={null} />);
  rerender(<InlineError error={error} />);
  rerender(<InlineError error={{ ...error }} />);
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    [getErrorMessage(error)],
  ]);
});

it('announces a lost connection once on iOS, which has no live regions', () => {
  const { store } = renderWithProviders(<ListRow title="Privacy" />);
  act(() => void store.dispatch(connectivityChanged(false)));
  act(() => void store.dispatch(connectivityChanged(true)));
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual(
    Platform.OS === 'ios' ? [['You’re offline. Showing saved content.']] : [],
  );
});
