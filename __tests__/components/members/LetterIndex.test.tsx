import { fireEvent, screen } from '@testing-library/react-native';
import { LetterIndex } from '../../../src/screens/members/DirectoryScreen/LetterIndex';
import { renderWithProviders } from '../../support/renderWithProviders';

it('lets a screen reader step through the letters and stop at the last', () => {
  const sections = [...'ABZ'].map((heading, index) => ({ heading, itemIndex: index * 10 }));
  const onSelect = jest.fn();
  renderWithProviders(<LetterIndex sections={sections} onSelect={onSelect} />);
  const slider = screen.getByRole('slider', { name: 'Jump to letter' });

  for (const actionName of ['increment', 'increment', 'increment', 'decrement']) {
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  }

  expect(onSelect.mock.calls.map(([{ itemIndex }]) => itemIndex)).toEqual([10, 20, 20, 10]);
  expect(slider).toHaveAccessibilityValue({ text: 'B' });
});
