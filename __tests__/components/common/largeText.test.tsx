import { screen, within } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Dimensions, ScrollView } from 'react-native';
import { AppText } from '../../../src/components/common/AppText';
import { BottomSheet } from '../../../src/components/common/BottomSheet';
import { renderWithProviders } from '../../support/renderWithProviders';

function renderAtFontScale(fontScale: number, element: ReactElement) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
  renderWithProviders(element);
}

test.each([
  { fontScale: 1, maxFontScale: undefined, expectedLineCount: 1 },
  { fontScale: 2, maxFontScale: undefined, expectedLineCount: 2 },
  { fontScale: 2, maxFontScale: 1.3, expectedLineCount: 1 },
])(
  'one line becomes $expectedLineCount at font scale $fontScale with limit $maxFontScale',
  ({ fontScale, maxFontScale, expectedLineCount }) => {
    renderAtFontScale(
      fontScale,
      <AppText numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
        Ada
      </AppText>,
    );
    expect(screen.getByText('Ada')).toHaveProp('numberOfLines', expectedLineCount);
  },
);

test('display text grows by 16 dp at font scale 2, as body text does', () => {
  renderAtFontScale(2, <AppText variant="display">Clubroom</AppText>);
  expect(screen.getByText('Clubroom')).toHaveProp('maxFontSizeMultiplier', 48 / 32);
});

test.each([
  { fontScale: 2, selectable: false, expectedText: 'To ada|.sample|@example|.org. Thanks.' },
  { fontScale: 2, selectable: true, expectedText: 'To ada.sample@example.org. Thanks.' },
  { fontScale: 1, selectable: false, expectedText: 'To ada.sample@example.org. Thanks.' },
])(
  'a long e-mail address breaks as $expectedText at font scale $fontScale if selectable is $selectable',
  ({ fontScale, selectable, expectedText }) => {
    renderAtFontScale(
      fontScale,
      <AppText selectable={selectable}>To ada.sample@example.org. Thanks.</AppText>,
    );
    expect(screen.getByText(expectedText.replaceAll('|', '\u200B'))).toBeOnTheScreen();
  },
);

test('the title of a sheet scrolls with its content at font scale 2', () => {
  renderAtFontScale(
    2,
    <BottomSheet isVisible title="Delete Book Circle?" onClose={jest.fn()}>
      <AppText>This can’t be undone.</AppText>
    </BottomSheet>,
  );
  const scrollView = within(screen.UNSAFE_getByType(ScrollView));
  expect(scrollView.getByText('Delete Book Circle?')).toBeOnTheScreen();
});
