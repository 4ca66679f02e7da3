import { createZonedMoment, type EventSchedule } from '@clubroom/domain';
import { uniq } from 'es-toolkit';

const DATE_FORMAT = 'dddd, D MMMM YYYY';
const DATE_TIME_FORMAT = `${DATE_FORMAT}, HH:mm`;

/** Returns the start and end of an event in its own time zone, for a page or a mail. */
export function formatEventSchedule({
  startsAt,
  endsAt,
  timezone,
  isAllDay,
}: EventSchedule): string {
  if (isAllDay) {
    const dates = [startsAt, endsAt - 1].map((epochMs) =>
      createZonedMoment(epochMs, timezone).format(DATE_FORMAT),
    );
    return `${uniq(dates).join(' – ')}, all day`;
  }
  const start = createZonedMoment(startsAt, timezone);
  const end = createZonedMoment(endsAt, timezone);
  const endText = end.format(end.isSame(start, 'day') ? 'HH:mm' : DATE_TIME_FORMAT);
  return `${start.format(DATE_TIME_FORMAT)} – ${endText} (${timezone.replaceAll('_', ' ')})`;
}
