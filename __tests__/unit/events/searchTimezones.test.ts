import { timezoneDatabase } from '@clubroom/domain';
import { searchTimezones } from '../../../src/utils/events/timezones';

const findTimezones = (query: string) =>
  searchTimezones(query, 'Pacific/Auckland').map(({ timezone }) => timezone);

test.each([
  ['Mumbai', 'Asia/Kolkata', 'Mumbai'],
  ['Beijing', 'Asia/Shanghai', 'Beijing'],
  ['san francisco', 'America/Los_Angeles', 'San Francisco'],
  ['Germany', 'Europe/Berlin', 'Berlin'],
  ['Munich Germany', 'Europe/Berlin', 'Munich'],
  ['Eastern', 'America/New_York', 'New York'],
  ['Detroit', 'America/Detroit', 'Detroit'],
  ['Europe/London', 'Europe/London', 'London'],
  ['Kiev', 'Europe/Kyiv', 'Kyiv'],
  ['utc', 'UTC', 'UTC'],
])('%j finds %s first, as %s', (query, timezone, city) => {
  expect(searchTimezones(query, 'Pacific/Auckland')[0]).toMatchObject({ timezone, city });
});

test.each(['CET', 'CEST', 'central european'])('%j finds the zones of that time', (query) => {
  expect(findTimezones(query)).toEqual(expect.arrayContaining(['Europe/Berlin', 'Europe/Paris']));
});

test('a blank query lists each valid zone once, starting with the selected one', () => {
  const timezones = findTimezones(' ');
  expect(timezones[0]).toBe('Pacific/Auckland');
  expect(timezones).toEqual([...new Set(timezones)]);
  expect(timezoneDatabase.names()).toEqual(expect.arrayContaining(timezones));
});
