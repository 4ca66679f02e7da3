import {
  DEFAULT_RSVP_SETTINGS,
  ISO_DATE_FORMAT,
  MAX_TITLE_LENGTH,
  shiftEventEnd,
  timezoneDatabase,
  toEventFields,
  truncateText,
  type DateOption,
  type EventFields,
  type OrganizationEvent,
} from '@clubroom/domain';
import moment from 'moment';
import { isKnownTimezone } from './timezones';

/** Returns an evening on `presetDate`, or tomorrow, in the device's zone. */
export function createDefaultEventFields(presetDate: string | null): EventFields {
  const date = presetDate ?? moment().add(1, 'day').format(ISO_DATE_FORMAT);
  return {
    title: '',
    start: { date, time: '19:00' },
    end: { date, time: '21:00' },
    timezone: timezoneDatabase.guess(true),
    recurrence: null,
    location: '',
    description: '',
    isAllDay: false,
    onlineUrl: '',
    cover: null,
    attachments: [],
    isPublicPreviewEnabled: false,
    rsvpSettings: DEFAULT_RSVP_SETTINGS,
  };
}

/** A duplicate is a new event, so it starts as members only and does not repeat. */
export function createDuplicateEventFields(event: OrganizationEvent): EventFields {
  return { ...toEventFields(event), recurrence: null, isPublicPreviewEnabled: false };
}

export function createPollEventFields(
  question: string,
  { date, time }: DateOption,
  timezone: string | null,
): EventFields {
  const fields = createDefaultEventFields(date);
  const start = { date, time: time ?? fields.start.time };
  return {
    ...fields,
    ...(isKnownTimezone(timezone) && { timezone }),
    title: truncateText(question.split('\n', 1).join(''), MAX_TITLE_LENGTH),
    start,
    end: shiftEventEnd(fields, start),
  };
}
