import { act, screen } from '@testing-library/react-native';
import { AsyncContent } from '../../../src/components/common/AsyncContent';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.useFakeTimers();

it('offline, shows no failure while the cache may still be read', () => {
  const result = { value: undefined, isLoading: true, retry: jest.fn() };
  renderWithProviders(<AsyncContent result={result}>{() => null}</AsyncContent>, {
    isOnline: false,
  });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByText('This didn’t load')).toBeOnTheScreen();
});
