import {
  collections,
  createZonedMoment,
  rsvpSchema,
  type OrganizationEvent,
} from '@clubroom/domain';
import { compact } from 'es-toolkit';
import { parseDocuments } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { sendPush } from '../push/sendPush';

const TITLE_PREFIXES = {
  created: 'New event',
  rescheduled: 'New time',
  relocated: 'New location',
  cancelled: 'Cancelled',
};

async function readAttendeeIds(
  { firestore }: FunctionsContext,
  eventId: string,
): Promise<string[]> {
  const { docs } = await firestore
    .collection(collections.rsvps.getPath())
    .where('eventId', '==', eventId)
    .where('status', 'in', ['going', 'maybe'])
    .get();
  return parseDocuments(docs, rsvpSchema).map(({ memberId }) => memberId);
}

/** Announces a new event to everyone, and a change to those going or maybe, unless it has ended. */
export async function sendEventPush(
  context: FunctionsContext,
  event: Pick<OrganizationEvent, 'id' | 'title' | 'startsAt' | 'endsAt' | 'timezone' | 'location'>,
  change: keyof typeof TITLE_PREFIXES,
  actorId: string,
): Promise<void> {
  if (event.endsAt <= Date.now()) return;
  const startText = createZonedMoment(event.startsAt, event.timezone).format('ddd D MMM, HH:mm z');
  await sendPush(context, {
    audience:
      change === 'created' ? 'everyone' : { memberIds: await readAttendeeIds(context, event.id) },
    kind: 'events',
    actorId,
    groupId: null,
    target: { type: 'event', id: event.id },
    collapseId: event.id,
    createText: () => ({
      title: `${TITLE_PREFIXES[change]}: ${event.title}`,
      body: compact([startText, event.location]).join(' · '),
    }),
  });
}
