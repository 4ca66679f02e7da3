import { render, screen } from '@testing-library/react-native';
import { ScrollView, Text, View } from 'react-native';
import { AppList } from '../../../src/components/common/AppList';

jest.useFakeTimers();

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 68 } } };

function createList(names: string[]) {
  return <AppList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getCellLayoutHandler(name: string) {
  let element = screen.getByText(name);
  while (element.type !== View) element = element.parent;
  return element.props.onLayout;
}

test('ignores the layout event of a row that a search has removed since', () => {
  render(createList(['Ada', 'Ben']));
  const onLayout = getCellLayoutHandler('Ben');

  screen.rerender(createList(['Ben']));

  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});

test('passes a tap to a row’s button while the keyboard is open', () => {
  render(createList(['Ada']));
  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
});
