import { act, fireEvent, screen } from '@testing-library/react-native';
import { cloneElement } from 'react';
import { Modal, Text } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { BottomSheet } from '../../../src/components/common/BottomSheet';
import { renderWithProviders } from '../../support/renderWithProviders';

jest.useFakeTimers();

const onClose = jest.fn();
const createSheet = (text: string | null) => (
  <BottomSheet isVisible={text !== null} title="Filter" onClose={onClose}>
    <Text>{text}</Text>
  </BottomSheet>
);
const pressBackButton = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

beforeEach(() => {
  onClose.mockClear();
  jest.mocked(useReducedMotion).mockReturnValue(false);
  renderWithProviders(createSheet('Sender'));
});

it('keeps its content during the exit, and ignores a second back press', () => {
  pressBackButton();
  screen.rerender(createSheet(null));
  pressBackButton();
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Sender')).toBeOnTheScreen();

  act(() => jest.runOnlyPendingTimers());
  expect(screen.queryByText('Filter')).toBeNull();
});

it('stays open if it is reopened during the exit', () => {
  screen.rerender(createSheet(null));
  screen.rerender(createSheet('Chat'));
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByText('Chat')).toBeOnTheScreen();
});

it('leaves at once with Reduce Motion', () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  screen.rerender(createSheet(null));
  expect(screen.queryByText('Filter')).toBeNull();
});

it('shows a Close button only in the fill layout', () => {
  expect(screen.queryByText('Close')).toBeNull();
  screen.rerender(cloneElement(createSheet('Sender'), { layout: 'fill' }));
  fireEvent.press(screen.getByText('Close'));
  expect(onClose).toHaveBeenCalledTimes(1);
});
