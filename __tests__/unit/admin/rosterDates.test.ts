import type { DateOrder } from '@clubroom/domain';
import { parseRosterCsv } from '../../../functions/src/roster/parseRosterCsv';

/** Returns the date or the error code of each of `cells`. */
function parseDates(cells: string[], dateOrder?: DateOrder) {
  const rows = cells.map((cell, index) => `m${index}@example.org,"${cell}"`);
  const { entries, errors } = parseRosterCsv(['email,joined', ...rows].join('\n'), { dateOrder });
  return cells.map(
    (_cell, index) =>
      errors.find(({ rowNumber }) => rowNumber === index + 2)?.code ??
      entries.find(({ email }) => email === `m${index}@example.org`)?.memberSince,
  );
}

test.each([
  '2019-03-25',
  '2019/3/25',
  '2019. 03. 25.',
  '20190325',
  '25.03.2019',
  '25/3/19',
  '3/25/2019',
  '03-25-19',
  '25 March 2019',
  '25-Mar-19',
  '25MAR2019',
  '25th of March 2019',
  'Mar. 25, 2019',
  'Monday, March 25th, 2019',
  '2019-03-25T23:30:00-08:00',
  '3/25/2019 12:00:00 AM',
  '43549',
])('reads %s as 25 March 2019', (cell) => {
  expect(parseDates([cell])).toEqual(['2019-03-25']);
});

test.each([
  ['1998', '1998-01-01'],
  ['Sept 1998', '1998-09-01'],
  ['Mar-19', '2019-03-01'],
  ['Dec-98', '1998-12-01'],
  ['09/1998', '1998-09-01'],
  ['25.12.65', '1965-12-25'],
  ['4 Mar 2020', '2020-03-04'],
  ['Mar 4 2020', '2020-03-04'],
  ['05/05/2020', '2020-05-05'],
])('reads %s as %s', (cell, expectedDate) => {
  expect(parseDates([cell])).toEqual([expectedDate]);
});

test.each([
  'soon',
  '30.02.2020',
  '2019-25-03',
  '13/13/2020',
  '1850-01-01',
  '2999-01-01',
  '19-Mar',
  '25 Foo 2019',
  'May June 2019',
  '#VALUE!',
])('rejects %s', (cell) => {
  expect(parseDates([cell])).toEqual(['invalid_date']);
});

test.each([
  'n/a',
  'N/A',
  '#N/A',
  '-',
  '—',
  '?',
  'unknown',
  '0',
  '0000-00-00',
  '0000-00-00 00:00:00',
  '00/01/1900',
])('imports a person without a date for %s', (cell) => {
  expect(parseDates([cell])).toEqual([null]);
});

test.each([
  ['31.12.2031', '2031-12-31'],
  ['31/12/35', '2035-12-31'],
  ['2027', '2027-12-31'],
  ['Feb-28', '2028-02-29'],
  ['06/2027', '2027-06-30'],
  ['Life member', '9999-12-31'],
  ['-', null],
])('reads %s under Member until as %s', (cell, memberUntil) => {
  expect(parseRosterCsv(`email;paid to\nada@example.org;${cell}`).entries).toMatchObject([
    { memberUntil },
  ]);
});

test('takes the order of day and month from the other date column', () => {
  const { entries } = parseRosterCsv('email;joined;paid to\nada@example.org;03/04/2020;31/12/2027');
  expect(entries).toMatchObject([{ memberSince: '2020-04-03' }]);
});

test('takes the order of day and month from any row of the file', () => {
  expect(parseDates(['03/04/2020', '25/12/2020'])).toEqual(['2020-04-03', '2020-12-25']);
  expect(parseDates(['03/04/2020', '12/25/2020'])).toEqual(['2020-03-04', '2020-12-25']);
});

test('reports a date as ambiguous if no row decides the order, or rows disagree', () => {
  expect(parseDates(['03/04/2020', '25 May 2020'])).toEqual(['ambiguous_date', '2020-05-25']);
  expect(parseDates(['03/04/2020', '25/12/2020', '12/25/2020'])[0]).toBe('ambiguous_date');
});

test('applies the dateOrder option', () => {
  expect(parseDates(['03/04/2020'], 'dayFirst')).toEqual(['2020-04-03']);
  expect(parseDates(['03/04/2020'], 'monthFirst')).toEqual(['2020-03-04']);
});
