import { getMaxMemberSinceYear, type DateOrder } from '@clubroom/domain';
import { memoize } from 'es-toolkit';
import moment from 'moment';
import { isPlaceholderCell } from './csvCells';

/** The `YYYY-MM-DD` that a cell means in each order, or null where that is no date. */
type DateCandidates = Record<DateOrder, string | null>;

/** Whether a date starts or ends a membership. A year or month alone means its first or last day. */
type DateBoundary = 'start' | 'end';

export type DateParser = (
  cell: string,
  boundary: DateBoundary,
) => { date: string | null } | { code: 'invalid_date' | 'ambiguous_date' };

const MAX_DATE_CELL_LENGTH = 60;
const TIME_SUFFIX_PATTERN = /(T|,?\s+(at\s+)?)\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(st|nd|rd|th)\b( of\b)?/i;
/** The zero date of databases, and serial number 0 as spreadsheets display it. */
const ZERO_DATE_PATTERN = /^([0\s./:-]+|1899-12-3[01]|0?[01][./]0?0[./]1900|0?0[./]0?1[./]1900)$/;
const OPEN_END_PATTERN = /^(life|honorary|permanent|unlimited)/i;
/** Unlike a blank cell, it replaces an earlier end date. */
const OPEN_END_DATE = '9999-12-31';
/** How far ahead a two-digit year of an end date may lie. */
const END_YEAR_WINDOW = 30;
/** Day 0 of the serial numbers that spreadsheets store for dates. */
const SPREADSHEET_EPOCH = '1899-12-30';
const MONTH_NAMES = moment.months().map((name) => name.toLowerCase());

function expandYear(year: string, boundary: DateBoundary): number {
  if (year.length !== 2) return Number(year);
  const candidate = 2000 + Number(year);
  const maxYear = getMaxMemberSinceYear() + (boundary === 'end' ? END_YEAR_WINDOW : 0);
  return candidate > maxYear ? candidate - 100 : candidate;
}

function formatDate(date: moment.Moment): string | null {
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
}

function buildDate(
  boundary: DateBoundary,
  year: string,
  month?: string,
  day?: string,
): string | null {
  const monthIndex =
    month && month.length >= 3
      ? MONTH_NAMES.findIndex((name) => name.startsWith(month))
      : Number(month ?? 1) - 1;
  const date = moment.utc([expandYear(year, boundary), monthIndex, Number(day ?? 1)]);
  return formatDate(boundary === 'end' && !day ? date.endOf(month ? 'month' : 'year') : date);
}

/** Parses a year, a spreadsheet serial number or `YYYYMMDD`. */
function parseDigits(digits: string, boundary: DateBoundary): string | null {
  if (/^\d{4}$/.test(digits)) return buildDate(boundary, digits);
  if (/^\d{5}$/.test(digits)) return formatDate(moment.utc(SPREADSHEET_EPOCH).add(digits, 'days'));
  const [, year, month, day] = /^(\d{4})(\d{2})(\d{2})$/.exec(digits) ?? [];
  return year ? buildDate(boundary, year, month, day) : null;
}

function splitDateParts(cell: string): string[] {
  if (cell.length > MAX_DATE_CELL_LENGTH) return [];
  const dateText = cell
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(WEEKDAY_PREFIX_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '');
  return dateText.toLowerCase().match(/\d+|\p{L}+/gu) ?? [];
}

function parseDateCandidates(cell: string, boundary: DateBoundary): DateCandidates {
  const buildEqualCandidates = (date: string | null): DateCandidates => ({
    dayFirst: date,
    monthFirst: date,
  });
  const isYear = (part: string): boolean => /^\d{4}$/.test(part);
  const [first, second, third, ...extraParts] = splitDateParts(cell);
  if (!first || extraParts.length > 0) return buildEqualCandidates(null);
  if (!second) return buildEqualCandidates(parseDigits(first, boundary));
  if (isYear(first)) return buildEqualCandidates(buildDate(boundary, first, second, third));
  if (!third) {
    // Spreadsheets display a month as `Mar-19`, and a day without its year as `19-Mar`.
    const isMonth = isYear(second) || (/\D/.test(first) && /^\d{2}$/.test(second));
    return buildEqualCandidates(isMonth ? buildDate(boundary, second, first) : null);
  }
  const dayFirst = buildDate(boundary, third, second, first);
  const monthFirst = buildDate(boundary, third, first, second);
  const hasMonthName = /\D/.test(first + second);
  return hasMonthName ? buildEqualCandidates(dayFirst ?? monthFirst) : { dayFirst, monthFirst };
}

/** Returns true for a date that cannot be mistaken for a number. */
export function isDateCell(cell: string): boolean {
  const { dayFirst, monthFirst } = parseDateCandidates(cell, 'start');
  return /\D/.test(cell) && (dayFirst ?? monthFirst) !== null;
}

function inferDateOrder(candidates: DateCandidates[]): DateOrder | null {
  const hasDayFirst = candidates.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const hasMonthFirst = candidates.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (hasDayFirst === hasMonthFirst) return null;
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

/**
 * Returns a parser for the dates of one file. A cell such as `03/04/2020` is read in
 * `explicitOrder`, else in the only order that `dateCells` prove; otherwise it is ambiguous.
 */
export function createDateParser(dateCells: string[], explicitOrder: DateOrder | null): DateParser {
  const parsers = {
    start: memoize((cell: string) => parseDateCandidates(cell, 'start')),
    end: memoize((cell: string) => parseDateCandidates(cell, 'end')),
  };
  const order = explicitOrder ?? inferDateOrder(dateCells.map((cell) => parsers.start(cell)));
  return (cell, boundary) => {
    if (isPlaceholderCell(cell) || ZERO_DATE_PATTERN.test(cell)) return { date: null };
    if (boundary === 'end' && OPEN_END_PATTERN.test(cell)) return { date: OPEN_END_DATE };
    const { dayFirst, monthFirst } = parsers[boundary](cell);
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      return order ? { date: { dayFirst, monthFirst }[order] } : { code: 'ambiguous_date' };
    }
    const date = dayFirst ?? monthFirst;
    return date ? { date } : { code: 'invalid_date' };
  };
}
