import {
  ISO_DATE_FORMAT,
  toLocalDateTime,
  timezoneDatabase,
  type EventFields,
  type OrganizationEvent,
} from '@clubroom/domain';
import { pick } from 'es-toolkit/object/pick';
import moment from 'moment';

/** Returns an evening on `presetDate`, or tomorrow, in the device's zone. */
export function createDefaultEventFields(presetDate: string | null): EventFields {
  const date = presetDate ?? moment().add(1, 'day').format(ISO_DATE_FORMAT);
  return {
    title: '',
    start: { date, time: '19:00' },
    end: { date, time: '21:00' },
    timezone: timezoneDatabase.guess(true),
    location: '',
    description: '',
    isPublicPreviewEnabled: true,
  };
}

export function toEventFields(event: OrganizationEvent): EventFields {
  return {
    ...pick(event, ['title', 'timezone', 'location', 'description', 'isPublicPreviewEnabled']),
    start: toLocalDateTime(event.startsAt, event.timezone),
    end: toLocalDateTime(event.endsAt, event.timezone),
  };
}
