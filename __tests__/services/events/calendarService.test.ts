import { Platform } from 'react-native';
import { createCalendarService } from '../../../src/services/device/createCalendarService';

// Only the native module is replaced, so expo-calendar's own validation and conversions run.
jest.mock('../../../node_modules/expo-calendar/src/legacy/ExpoCalendar', () => ({}));
const nativeCalendar = jest.requireMock(
  '../../../node_modules/expo-calendar/src/legacy/ExpoCalendar',
);
const calendar = createCalendarService();
const isIos = Platform.OS === 'ios';

const entry = {
  title: 'Annual meeting',
  startsAt: Date.parse('2027-03-28T17:00Z'),
  endsAt: Date.parse('2027-03-28T19:00Z'),
  timezone: 'Europe/Berlin',
  isAllDay: false,
  location: 'Main hall',
  description: 'Bring your card.',
  url: 'https://club.example.org/events/1',
};
const alarms = [{ relativeOffset: -30 }];
const notFoundError = { code: isIos ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND' };

const getSavedEvent = () => nativeCalendar.saveEventAsync.mock.lastCall?.[0];

beforeEach(() => {
  Object.assign(nativeCalendar, {
    getCalendarsAsync: jest.fn().mockResolvedValue([
      { id: 'holidays', allowsModifications: false, isVisible: true, isPrimary: true },
      { id: 'hidden', allowsModifications: true, isVisible: false, isPrimary: true },
      { id: 'shared', allowsModifications: true, isVisible: true, isPrimary: false },
      { id: 'primary', allowsModifications: true, isVisible: true, isPrimary: true },
    ]),
    getDefaultCalendarAsync: jest.fn().mockResolvedValue({ id: 'default' }),
    getEventByIdAsync: jest.fn().mockResolvedValue({ id: '7', alarms }),
    getEventsAsync: jest.fn(),
    saveEventAsync: jest.fn().mockResolvedValue('7'),
    deleteEventAsync: jest.fn(),
  });
});

test('createEntry writes the instants and the zone to the default or primary calendar', async () => {
  expect(await calendar.createEntry(entry)).toBe('7');
  expect(nativeCalendar.getCalendarsAsync).toHaveBeenCalledWith('event');
  expect(getSavedEvent()).toEqual({
    title: 'Annual meeting',
    startDate: '2027-03-28T17:00:00.000Z',
    endDate: '2027-03-28T19:00:00.000Z',
    timeZone: 'Europe/Berlin',
    allDay: false,
    location: 'Main hall',
    notes: `Bring your card.\n\n${entry.url}`,
    ...(isIos
      ? { calendarId: 'default', url: entry.url }
      : { calendarId: 'primary', endTimeZone: 'Europe/Berlin' }),
  });
});

test('createEntry writes an all-day event as the days that the platform expects', async () => {
  const startsAt = Date.parse('2027-03-27T00:00+01:00');
  const endsAt = Date.parse('2027-03-29T00:00+02:00');
  await calendar.createEntry({ ...entry, isAllDay: true, startsAt, endsAt });
  const [start, end] = isIos
    ? [new Date(2027, 2, 27), new Date(2027, 2, 28, 23, 59, 59)]
    : [new Date('2027-03-27T00:00Z'), new Date('2027-03-29T00:00Z')];
  expect(getSavedEvent()).toMatchObject({
    allDay: true,
    startDate: start.toISOString(),
    endDate: end.toISOString(),
    ...(!isIos && { timeZone: 'UTC', endTimeZone: 'UTC' }),
  });
});

test('without a writable calendar, nothing is found and createEntry throws no_calendar', async () => {
  nativeCalendar.getCalendarsAsync.mockResolvedValue([
    { id: 'holidays', allowsModifications: false },
  ]);
  expect(await calendar.findEntryId(entry)).toBeNull();
  await expect(calendar.createEntry(entry)).rejects.toMatchObject({ code: 'no_calendar' });
});

test('findEntryId matches the link in the notes', async () => {
  nativeCalendar.getEventsAsync.mockResolvedValue([
    { id: '5', title: entry.title, notes: null },
    { id: '7', notes: `Text\n\n${entry.url}` },
  ]);
  expect(await calendar.findEntryId(entry)).toBe('7');
});

test('updateEntry keeps the id, and passes back the alarms that iOS would reset', async () => {
  expect(await calendar.updateEntry('7', { ...entry, location: 'Garden' })).toBe(true);
  expect(getSavedEvent()).toMatchObject({ id: '7', location: 'Garden' });
  expect(getSavedEvent().alarms).toEqual(isIos ? alarms : undefined);
});

test('updateEntry repeats the times on iOS once an entry is no longer all-day', async () => {
  nativeCalendar.getEventByIdAsync.mockResolvedValue({ id: '7', allDay: true });
  await calendar.updateEntry('7', entry);
  expect(nativeCalendar.saveEventAsync).toHaveBeenCalledTimes(isIos ? 2 : 1);
  expect(getSavedEvent()).toMatchObject({ allDay: false, startDate: '2027-03-28T17:00:00.000Z' });
});

test('removeEntry deletes the entry', async () => {
  await calendar.removeEntry('7');
  expect(nativeCalendar.deleteEventAsync.mock.lastCall[0]).toMatchObject({ id: '7' });
});

test('an entry that the member deleted is neither updated nor removed', async () => {
  nativeCalendar.getEventByIdAsync.mockRejectedValue(notFoundError);
  expect(await calendar.updateEntry('7', entry)).toBe(false);
  await calendar.removeEntry('7');
  expect(getSavedEvent()).toBeUndefined();
  expect(nativeCalendar.deleteEventAsync).not.toHaveBeenCalled();
});

test('any other failure is thrown, so that no duplicate is created', async () => {
  nativeCalendar.getEventByIdAsync.mockRejectedValue(new Error('Missing permission'));
  await expect(calendar.updateEntry('7', entry)).rejects.toThrow('Missing permission');
});
