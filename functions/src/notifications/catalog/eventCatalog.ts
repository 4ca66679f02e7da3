import {
  collections,
  createZonedMoment,
  eventMessageSchema,
  getRsvpDeadline,
  isGroupArchived,
  type NotificationParameters,
  type OrganizationEvent,
} from '@clubroom/domain';
import { compact } from 'es-toolkit';
import { parseDocument } from '../../core/documents';
import { readEvent } from '../../events/readEvent';
import {
  OFFICIAL_POLICY,
  type NotificationCatalog,
  type NotificationContent,
  type NotificationDefinition,
  type RenderScope,
} from '../NotificationDefinition';

const EVENT_HEADINGS = {
  created: 'New event',
  startsAt: 'New time',
  endsAt: 'New end time',
  location: 'New location',
  cancelled: 'Cancelled',
  eventReminder: 'Reminder',
  seatGranted: 'A place came free for you',
  rsvpWaitlisted: 'On the waiting list',
};

function formatZonedInstant({ timezone, isAllDay }: OrganizationEvent, epochMs: number): string {
  const time = createZonedMoment(epochMs, timezone);
  const isCurrentYear = time.year() === createZonedMoment(Date.now(), timezone).year();
  const dateFormat = isCurrentYear ? 'ddd D MMM' : 'ddd D MMM YYYY';
  return time.format(isAllDay ? dateFormat : `${dateFormat}, HH:mm z`);
}

async function renderEvent(
  { eventId, scope: seriesScope }: NotificationParameters['eventCancelled'],
  change: keyof typeof EVENT_HEADINGS,
  scope: RenderScope,
): Promise<NotificationContent | null> {
  const event = await readEvent(scope.firestore, eventId);
  if (event === null || event.endsAt <= Date.now()) return null;
  if (event.cancelledAt !== null && change !== 'cancelled') return null;
  const timeText =
    change === 'endsAt'
      ? `Now ends ${formatZonedInstant(event, event.isAllDay ? event.endsAt - 1 : event.endsAt)}`
      : formatZonedInstant(event, event.startsAt);
  const hasLaterDates = change === 'created' ? event.series !== null : seriesScope === 'following';
  return {
    title: `${EVENT_HEADINGS[change]}: ${event.title}`,
    body: compact([
      scope.group?.name,
      hasLaterDates ? `${timeText} and later dates` : timeText,
      event.location,
    ]).join(' · '),
    target: { type: 'event', id: eventId },
    collapseId: eventId,
  };
}

function defineEventNotification(
  heading: keyof typeof EVENT_HEADINGS,
): NotificationDefinition<NotificationParameters['eventCancelled']> {
  return {
    ...OFFICIAL_POLICY,
    kind: 'events',
    render: (parameters, scope) => renderEvent(parameters, heading, scope),
  };
}

async function renderRsvpReminder(
  { eventId }: NotificationParameters['rsvpReminder'],
  { firestore, group }: RenderScope,
): Promise<NotificationContent | null> {
  const event = await readEvent(firestore, eventId);
  if (event?.cancelledAt !== null || (group && isGroupArchived(group))) return null;
  const deadline = getRsvpDeadline(event);
  if (deadline === null || deadline <= Date.now()) return null;
  return {
    title: `Please answer: ${event.title}`,
    body: `Answers close ${formatZonedInstant({ ...event, isAllDay: false }, deadline)}`,
    target: { type: 'event', id: eventId },
    collapseId: eventId,
  };
}

/** Also applies to an event that has ended or was cancelled. */
async function renderEventMessage(
  { eventMessageId }: NotificationParameters['eventMessage'],
  scope: RenderScope,
): Promise<NotificationContent | null> {
  const documentPath = collections.eventMessages.getDocumentPath(eventMessageId);
  const message = parseDocument(await scope.firestore.doc(documentPath).get(), eventMessageSchema);
  const event = message && (await readEvent(scope.firestore, message.eventId));
  if (!message || !event) return null;
  return {
    title: `Message about ${event.title}`,
    body: message.text,
    target: { type: 'event', id: event.id },
    collapseId: eventMessageId,
  };
}

export const eventCatalog = {
  eventCreated: defineEventNotification('created'),
  eventChanged: {
    ...OFFICIAL_POLICY,
    kind: 'events',
    render: (parameters, scope) => renderEvent(parameters, parameters.field, scope),
  },
  eventCancelled: defineEventNotification('cancelled'),
  eventReminder: defineEventNotification('eventReminder'),
  rsvpReminder: { ...OFFICIAL_POLICY, kind: 'events', render: renderRsvpReminder },
  seatGranted: defineEventNotification('seatGranted'),
  rsvpWaitlisted: defineEventNotification('rsvpWaitlisted'),
  eventMessage: { kind: 'events', maxCountPerHour: null, render: renderEventMessage },
} satisfies Partial<NotificationCatalog>;
