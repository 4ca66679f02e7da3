import { screen } from '@testing-library/react-native';
import { Avatar } from '../../../src/components/common/Avatar';
import { renderWithProviders } from '../../support/renderWithProviders';

test.each([
  ['Ada Q. Sample', 'AS'],
  ['🌸 (sakura) 🌸', 'S'],
  ['ʻIolani Kealoha', 'IK'],
  // Joined, the two letters would read as a word.
  ['محمد الحسن', 'م\u200Cا'],
])('the initials of %s are %s', (name, expected) => {
  renderWithProviders(<Avatar id="1" name={name} />);

  expect(screen.getByTestId('initials', { includeHiddenElements: true })).toHaveTextContent(
    expected,
  );
});
