import { getMaxMemberSinceYear, type DateOrder } from '@clubroom/domain';
import { memoize } from 'es-toolkit';
import moment from 'moment';

/** The `YYYY-MM-DD` that a cell means in each order, or null where that is no date. */
type DateCandidates = Record<DateOrder, string | null>;

type ParsedDate = { date: string } | { code: 'invalid_date' | 'ambiguous_date' };

const MAX_DATE_CELL_LENGTH = 60;
const TIME_SUFFIX_PATTERN = /(T|,?\s+(at\s+)?)\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const ORDINAL_SUFFIX_PATTERN = /(?<=\d)(st|nd|rd|th)\b( of\b)?/i;
/** Day 0 of the serial numbers that spreadsheets store for dates. */
const SPREADSHEET_EPOCH = '1899-12-30';
const MONTH_NAMES = moment.months().map((name) => name.toLowerCase());

function expandYear(year: string): number {
  if (year.length !== 2) return Number(year);
  const candidate = 2000 + Number(year);
  return candidate > getMaxMemberSinceYear() ? candidate - 100 : candidate;
}

function formatDate(date: moment.Moment): string | null {
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
}

function buildDate(year: string, month: string, day: string): string | null {
  const monthIndex =
    month.length >= 3 ? MONTH_NAMES.findIndex((name) => name.startsWith(month)) : Number(month) - 1;
  return formatDate(moment.utc([expandYear(year), monthIndex, Number(day)]));
}

/** Parses a year, a spreadsheet serial number or `YYYYMMDD`. */
function parseDigits(digits: string): string | null {
  if (/^\d{4}$/.test(digits)) return buildDate(digits, '1', '1');
  if (/^\d{5}$/.test(digits)) return formatDate(moment.utc(SPREADSHEET_EPOCH).add(digits, 'days'));
  const [, year, month, day] = /^(\d{4})(\d{2})(\d{2})$/.exec(digits) ?? [];
  return year && month && day ? buildDate(year, month, day) : null;
}

function splitDateParts(cell: string): string[] {
  if (cell.length > MAX_DATE_CELL_LENGTH) return [];
  const dateText = cell
    .replace(TIME_SUFFIX_PATTERN, '')
    .replace(WEEKDAY_PREFIX_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '');
  return dateText.toLowerCase().match(/\d+|\p{L}+/gu) ?? [];
}

function parseDateCandidates(cell: string): DateCandidates {
  const buildEqualCandidates = (date: string | null): DateCandidates => ({
    dayFirst: date,
    monthFirst: date,
  });
  const isYear = (part: string): boolean => /^\d{4}$/.test(part);
  const [first, second, third, ...extraParts] = splitDateParts(cell);
  if (!first || extraParts.length > 0) return buildEqualCandidates(null);
  if (!second) return buildEqualCandidates(parseDigits(first));
  if (isYear(first)) return buildEqualCandidates(buildDate(first, second, third ?? '1'));
  if (!third) return buildEqualCandidates(isYear(second) ? buildDate(second, first, '1') : null);
  const dayFirst = buildDate(third, second, first);
  const monthFirst = buildDate(third, first, second);
  const hasMonthName = /\D/.test(first + second);
  return hasMonthName ? buildEqualCandidates(dayFirst ?? monthFirst) : { dayFirst, monthFirst };
}

/** Returns true for a date that cannot be mistaken for a number. */
export function isDateCell(cell: string): boolean {
  const { dayFirst, monthFirst } = parseDateCandidates(cell);
  return /\D/.test(cell) && (dayFirst ?? monthFirst) !== null;
}

function inferDateOrder(candidates: DateCandidates[]): DateOrder | null {
  const hasDayFirst = candidates.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const hasMonthFirst = candidates.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (hasDayFirst === hasMonthFirst) return null;
  return hasDayFirst ? 'dayFirst' : 'monthFirst';
}

/**
 * Returns a parser for the cells of one date column. A cell such as `03/04/2020` is read in
 * `explicitOrder`, else in the only order that `columnCells` prove; otherwise it is ambiguous.
 */
export function createDateParser(
  columnCells: string[],
  explicitOrder: DateOrder | null,
): (cell: string) => ParsedDate {
  const getCandidates = memoize(parseDateCandidates);
  const order = explicitOrder ?? inferDateOrder(columnCells.map((cell) => getCandidates(cell)));
  return (cell) => {
    const { dayFirst, monthFirst } = getCandidates(cell);
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      return order ? { date: { dayFirst, monthFirst }[order] } : { code: 'ambiguous_date' };
    }
    const date = dayFirst ?? monthFirst;
    return date ? { date } : { code: 'invalid_date' };
  };
}
