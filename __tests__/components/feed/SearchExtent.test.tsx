import { fireEvent, screen } from '@testing-library/react-native';
import { SearchExtent } from '../../../src/screens/search/SearchScreen/SearchExtent';
import { renderWithProviders } from '../../support/renderWithProviders';

function buildSource(overrides = {}) {
  return {
    isLoading: false,
    error: null,
    retry: jest.fn(),
    scannedUntil: null,
    resumeSearch: jest.fn(),
    ...overrides,
  };
}

test('names the date that every source has reached, and resumes the unfinished ones', () => {
  const sources = [null, new Date(2024, 0, 1), new Date(2026, 2, 9)].map((date) =>
    buildSource({ scannedUntil: date && date.getTime() }),
  );
  renderWithProviders(<SearchExtent sources={sources} hasMatches={false} />);
  expect(screen.getByText('Searched back to 9 March 2026')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Search further back' }));
  expect(sources.map(({ resumeSearch }) => resumeSearch.mock.calls.length)).toEqual([0, 1, 1]);
});

test.each([
  ['Searching…', { isLoading: true }],
  ['Searching…', { isScanning: true, scannedUntil: 1 }],
  ['Retry', { error: { code: 'unavailable' } }],
])('shows "%s" and not "Nothing found" for %j', (expectedText, overrides) => {
  renderWithProviders(
    <SearchExtent sources={[buildSource(), buildSource(overrides)]} hasMatches={false} />,
  );
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Nothing found')).toBeNull();
});
