import { fireEvent, screen } from '@testing-library/react-native';
import { DatePickerSheet } from '../../../src/components/events/DatePickerSheet';
import { renderWithProviders } from '../../support/renderWithProviders';

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

function renderSheet(props: { value: string | null; minDate?: string; maxDate?: string }) {
  const handlers = { onSelect: jest.fn(), onClear: jest.fn(), onClose: jest.fn() };
  renderWithProviders(<DatePickerSheet isVisible title="Date" {...handlers} {...props} />);
  return handlers;
}

test('a date decades back is reached through the years', () => {
  const { onSelect, onClose } = renderSheet({ value: '2027-03-28' });
  fireEvent.press(getButton('March 2027, choose a year'));
  fireEvent.press(getButton('Earlier years'));
  fireEvent.press(getButton('Earlier years'));
  fireEvent.press(screen.getByRole('radio', { name: '1998' }));
  fireEvent.press(getButton('Saturday 14 March 1998'));
  expect(onSelect).toHaveBeenCalledWith('1998-03-14');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('it opens within its limits, which are inclusive', () => {
  const { onSelect } = renderSheet({ value: null, minDate: '2020-05-10', maxDate: '2020-05-12' });
  for (const name of [/ 9 May 2020/, /13 May 2020/, 'Previous month', 'Next month']) {
    expect(getButton(name)).toBeDisabled();
  }
  fireEvent.press(getButton(/10 May 2020/));
  fireEvent.press(getButton(/12 May 2020/));
  expect(onSelect.mock.calls).toEqual([['2020-05-10'], ['2020-05-12']]);
  expect(screen.queryByRole('button', { name: 'Clear date' })).toBeNull();
});
