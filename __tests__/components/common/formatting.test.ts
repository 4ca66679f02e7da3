import { DAY_MS, HOUR_MS, MINUTE_MS } from '@clubroom/domain';
import { AppState } from 'react-native';
import { getFirstWeekday } from '../../../src/utils/deviceCalendar';
import {
  formatChatListDate,
  formatDaySeparator,
  formatRelativeTime,
  formatTime,
} from '../../../src/utils/formatDate';
import { formatFileSize } from '../../../src/utils/formatNumber';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ uses24hourClock: true, firstWeekday: 2 }]),
}));

const NOW_MS = new Date(2027, 0, 7, 18, 42).getTime();

test.each([
  [-MINUTE_MS, 'now', '18:43', 'Today'],
  [5 * MINUTE_MS, '5 min', '18:37', 'Today'],
  [19 * HOUR_MS, '19 h', 'Wed', 'Yesterday'],
  [6 * DAY_MS, '6 d', 'Fri', 'Friday'],
  [7 * DAY_MS, '31 Dec', '31 Dec', '31 December 2026'],
  [365 * DAY_MS, '7 Jan 2026', '7 Jan 2026', '7 January 2026'],
])('formats a time %d ms ago', (elapsedMs, ...expected) => {
  const formatters = [formatRelativeTime, formatChatListDate, formatDaySeparator];
  expect(formatters.map((format) => format(NOW_MS - elapsedMs, NOW_MS))).toEqual(expected);
});

test('formats file sizes in decimal units', () => {
  expect([999, 240_000, 999_999, 1_200_000, 100_000_000].map(formatFileSize)).toEqual([
    '999 B',
    '240 KB',
    '1 MB',
    '1.2 MB',
    '100 MB',
  ]);
});

test('follows device settings that changed while the app was in the background', () => {
  expect([formatTime(NOW_MS), getFirstWeekday()]).toEqual(['18:42', 1]);
  jest
    .requireMock('expo-localization')
    .getCalendars.mockReturnValue([{ uses24hourClock: false, firstWeekday: 1 }]);
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
  expect([formatTime(NOW_MS), getFirstWeekday()]).toEqual(['6:42 PM', 0]);
});
