import { getWeekdayOrdinal, type Recurrence, type RecurrenceFrequency } from '@clubroom/domain';
import moment from 'moment';

/** Returns the RFC 5545 rule. A month that lacks the day of `firstDate` has no occurrence. */
function formatRule(frequency: RecurrenceFrequency, firstDate: string): string {
  const weekday = moment.utc(firstDate).format('dd').toUpperCase();
  return {
    weekly: 'FREQ=WEEKLY',
    biweekly: 'FREQ=WEEKLY;INTERVAL=2',
    monthlyByDate: 'FREQ=MONTHLY',
    monthlyByWeekday: `FREQ=MONTHLY;BYDAY=${getWeekdayOrdinal(firstDate)}${weekday}`,
    monthlyByLastWeekday: `FREQ=MONTHLY;BYDAY=-1${weekday}`,
  }[frequency];
}

/**
 * Returns the dates after `firstDate` up to `untilDate`, and the first one past it. It expands in
 * UTC, because a zoned rule omits a date on which daylight saving skips the start time.
 */
export async function expandRecurrence(
  { frequency, untilDate }: Recurrence,
  firstDate: string,
): Promise<{ dates: string[]; nextDate: string | undefined }> {
  const { RRuleTemporal } = await import('rrule-temporal');
  const start = moment.utc(firstDate).format('YYYYMMDD[T000000Z]');
  const rule = new RRuleTemporal({
    rruleString: `DTSTART:${start}\nRRULE:${formatRule(frequency, firstDate)}`,
  });
  const end = moment.max(moment.utc(firstDate), moment.utc(untilDate)).endOf('day').toDate();
  return {
    dates: rule
      .between(new Date(firstDate), end, false)
      .map((time) => time.toPlainDate().toString()),
    nextDate: rule.next(end)?.toPlainDate().toString(),
  };
}
