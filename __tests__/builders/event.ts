import {
  DAY_MS,
  DEFAULT_RSVP_SETTINGS,
  HOUR_MS,
  type EventFields,
  type OrganizationEvent,
} from '@clubroom/domain';
import { randomUUID } from 'node:crypto';

/** Starts at this time tomorrow and lasts two hours. */
export function buildEvent(overrides: Partial<OrganizationEvent> = {}): OrganizationEvent {
  const { startsAt = Date.now() + DAY_MS } = overrides;
  return {
    id: randomUUID(),
    groupId: null,
    title: 'Annual meeting',
    startsAt,
    endsAt: startsAt + 2 * HOUR_MS,
    timezone: 'Europe/Berlin',
    location: 'Main hall',
    description: 'Every member has a vote.',
    isAllDay: false,
    series: null,
    onlineUrl: '',
    cover: null,
    attachments: [],
    uploaderIds: [],
    createdBy: randomUUID(),
    updatedAt: Date.now(),
    revisedAt: Date.now(),
    cancelledAt: null,
    isPublicPreviewEnabled: true,
    rsvpSettings: DEFAULT_RSVP_SETTINGS,
    rsvpCounts: { going: 0, maybe: 0, no: 0 },
    occupancy: null,
    ...overrides,
  };
}

export function buildEventFields(overrides: Partial<EventFields> = {}): EventFields {
  return {
    title: 'Annual meeting',
    start: { date: '2090-06-10', time: '19:00' },
    end: { date: '2090-06-10', time: '21:00' },
    timezone: 'Europe/Berlin',
    location: 'Main hall',
    description: 'Every member has a vote.',
    isAllDay: false,
    recurrence: null,
    onlineUrl: '',
    cover: null,
    attachments: [],
    isPublicPreviewEnabled: true,
    rsvpSettings: DEFAULT_RSVP_SETTINGS,
    ...overrides,
  };
}
