import { randomUUID } from 'node:crypto';
import {
  DomainError,
  getRecurrenceError,
  resolveFrequency,
  toEventFields,
  type EventFields,
  type EventSeries,
  type OrganizationEvent,
  type SeriesScope,
} from '@clubroom/domain';
import { isEqual } from 'es-toolkit';
import moment from 'moment';
import { expandRecurrence } from './expandRecurrence';
import { applyEdit, moveToDate } from './occurrenceFields';
import { endSeries, type SeriesEvent, type SeriesLink, type Siblings } from './storedSeries';

export interface EventSave {
  id: string;
  /** Null for an event to create. */
  stored: OrganizationEvent | null;
  fields: EventFields;
}

export interface SeriesPlan {
  /** The requested event, then the new and changed occurrences by date. */
  saves: (EventSave & { series: EventSeries | null })[];
  /** The occurrences of which only `series` changes. */
  links: SeriesLink[];
  /** The occurrences that the series no longer has. */
  removals: SeriesEvent[];
}

/** A new date or frequency starts a new series, because the earlier occurrences do not fit it. */
function resolveSeries({ stored, fields }: EventSave): EventSeries | null {
  const { recurrence, start } = fields;
  if (recurrence === null) return null;
  const frequency = resolveFrequency(recurrence.frequency, start.date);
  const series =
    stored?.series?.recurrence.frequency === recurrence.frequency &&
    toEventFields(stored).start.date === start.date
      ? { ...stored.series, recurrence }
      : { id: randomUUID(), recurrence: { ...recurrence, frequency }, date: start.date };
  const errorCode = isEqual(series, stored?.series) ? null : getRecurrenceError(fields);
  if (errorCode === null) return series;
  throw new DomainError(errorCode, `start.date=${start.date}, untilDate=${recurrence.untilDate}`);
}

/**
 * Returns a function that finds the occurrence for a date of `after`: the one that was equally far
 * from the edited event, in months between monthly patterns and otherwise in days.
 */
function createOccurrenceLookup(
  later: SeriesEvent[],
  before: EventSeries,
  after: EventSeries,
): (date: string) => SeriesEvent | undefined {
  const isMonthly = [before, after].every(({ recurrence }) =>
    recurrence.frequency.startsWith('monthly'),
  );
  const unit = isMonthly ? 'month' : 'day';
  const getOffset = (date: string, origin: EventSeries): number =>
    moment.utc(date).startOf(unit).diff(moment.utc(origin.date).startOf(unit), unit);
  const eventsByOffset = new Map(
    later.map((event) => [getOffset(event.series.date, before), event]),
  );
  return (date) => eventsByOffset.get(getOffset(date, after));
}

/** Plans what saving one event changes in its series. `siblings` matter only for `following`. */
export async function planSeries(
  save: EventSave,
  scope: SeriesScope,
  { earlier, later }: Siblings,
): Promise<SeriesPlan> {
  const { stored, fields } = save;
  const storedSeries = stored?.series;
  if (storedSeries && scope === 'single')
    return { saves: [{ ...save, series: storedSeries }], links: [], removals: [] };
  const head = resolveSeries(save);
  if (head === null)
    return { saves: [{ ...save, series: null }], links: endSeries(earlier), removals: later };

  const findOccurrence = createOccurrenceLookup(later, storedSeries ?? head, head);
  const { dates, nextDate } = await expandRecurrence(head.recurrence, head.date);
  const recurrence = { ...head.recurrence };
  // Moving Tuesdays to Wednesdays must not drop the last one.
  if (
    nextDate &&
    findOccurrence(nextDate) &&
    recurrence.untilDate === storedSeries?.recurrence.untilDate
  ) {
    dates.push(nextDate);
    recurrence.untilDate = nextDate;
  }

  const plan: SeriesPlan = {
    saves: [{ ...save, series: { ...head, recurrence } }],
    links: head.id === storedSeries?.id ? [] : endSeries(earlier),
    removals: later.filter((event) => !dates.some((date) => findOccurrence(date) === event)),
  };
  function linkOccurrence(event: SeriesEvent, series: EventSeries): void {
    if (!isEqual(series, event.series)) plan.links.push({ id: event.id, series });
  }
  if (head.id === storedSeries?.id)
    for (const event of earlier) linkOccurrence(event, { ...event.series, recurrence });

  const edit = { before: stored ? toEventFields(stored) : fields, after: fields };
  for (const date of dates) {
    const series = { id: head.id, recurrence, date };
    const event = findOccurrence(date);
    if (event === undefined) {
      plan.saves.push({ id: randomUUID(), stored: null, fields: moveToDate(fields, date), series });
      continue;
    }
    const ownFields = { ...toEventFields(event), recurrence: fields.recurrence };
    const editedFields = applyEdit(ownFields, edit, date === event.series.date ? null : date);
    if (event.cancelledAt !== null || isEqual(editedFields, ownFields))
      linkOccurrence(event, series);
    else plan.saves.push({ id: event.id, stored: event, fields: editedFields, series });
  }
  return plan;
}
