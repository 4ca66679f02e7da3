import {
  ATTACHMENT_LIMITS,
  DomainError,
  shiftEventEnd,
  toInstant,
  toLocalDateTime,
  type Attachment,
  type EventFields,
} from '@clubroom/domain';
import { differenceBy, isEqual, mapValues, pick, pickBy, unionBy } from 'es-toolkit';

const SCHEDULE_FIELDS = ['start', 'end', 'timezone', 'isAllDay'] as const;

type Edit<TValue> = Record<'before' | 'after', TValue>;

/** Keeps the wall-clock times. A start that daylight saving skips on `date` moves with the clocks. */
export function moveToDate(fields: EventFields, date: string): EventFields {
  const { timezone } = fields;
  const start = toLocalDateTime(toInstant({ ...fields.start, date }, timezone), timezone);
  return { ...fields, start, end: shiftEventEnd(fields, start) };
}

function applyChanges<TValue extends Record<string, unknown>>(
  target: TValue,
  { before, after }: Edit<TValue>,
): TValue {
  return { ...target, ...pickBy(after, (value, name) => !isEqual(value, before[name])) };
}

function applyAttachmentChanges(
  target: EventFields,
  { before, after }: Edit<EventFields>,
): Attachment[] {
  const getUrl = ({ url }: Attachment): string => url;
  const added = differenceBy(after.attachments, before.attachments, getUrl);
  const removed = differenceBy(before.attachments, after.attachments, getUrl);
  const attachments = unionBy(differenceBy(target.attachments, removed, getUrl), added, getUrl);
  if (attachments.length > ATTACHMENT_LIMITS.event.file)
    throw new DomainError('occurrence_too_many_files', `date=${target.start.date}`);
  return attachments.map((attachment, order) => ({ ...attachment, order }));
}

/**
 * Repeats the `edit` of one occurrence on a later one, which keeps its own value of whatever the
 * edit left alone. `newDate` is null unless the series gives `target` another date.
 */
export function applyEdit(
  target: EventFields,
  edit: Edit<EventFields>,
  newDate: string | null,
): EventFields {
  const getSchedule = (fields: EventFields) =>
    pick(moveToDate(fields, newDate ?? target.start.date), SCHEDULE_FIELDS);
  const schedule = getSchedule(edit.after);
  const isRescheduled = newDate !== null || !isEqual(schedule, getSchedule(edit.before));
  return {
    ...applyChanges(target, edit),
    ...(isRescheduled ? schedule : pick(target, SCHEDULE_FIELDS)),
    attachments: applyAttachmentChanges(target, edit),
    rsvpSettings: applyChanges(
      target.rsvpSettings,
      mapValues(edit, ({ rsvpSettings }) => rsvpSettings),
    ),
  };
}
