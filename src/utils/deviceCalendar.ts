import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

// `getCalendars` is a synchronous native call, too slow for every list row. The settings can only
// change while the app is in the background.
let [deviceCalendar] = getCalendars();
AppState.addEventListener('change', () => {
  [deviceCalendar] = getCalendars();
});

export function is24HourClock(): boolean {
  return deviceCalendar.uses24hourClock ?? true;
}

/** Returns the moment format for a time of day. */
export function getTimeFormat(): string {
  return is24HourClock() ? 'HH:mm' : 'h:mm A';
}

/** Returns 0 for Sunday, 1 for Monday, and so on. expo-localization counts Sunday as 1. */
export function getFirstWeekday(): number {
  return (deviceCalendar.firstWeekday ?? 2) - 1;
}
