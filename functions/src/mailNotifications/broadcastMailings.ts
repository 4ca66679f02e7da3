import {
  createZonedMoment,
  getShareUrl,
  type OrganizationEvent,
  type RosterEntry,
} from '@clubroom/domain';
import { compact } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import type { MailBlock } from '../brand/renderMail';
import { readPost, readResolvedPost } from '../content/readPost';
import { ignoreAlreadyExists } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { formatEventSchedule } from '../events/formatEventSchedule';
import { readEvent } from '../events/readEvent';
import { enqueueMailing } from '../mail/enqueueMailing';
import type { MailingDefinition, MailingInput } from '../mail/MailingDefinition';
import { isMailEnabled } from '../mail/mailSettings';
import type { Delivery } from '../notifications/deliverNotification';
import { readAudienceDevices } from '../push/readDevices';
import { createEventCalendar } from '../sharing/createEventCalendar';
import {
  createNewsBlocks,
  createOpenAppButton,
  getNewsTitle,
  isMailableEvent,
} from './mailedContent';
import { readMailableEvents } from './readMailableEvents';

function hasAccountOrInvitation({ memberId, invitedAt }: RosterEntry): boolean {
  return memberId !== null || invitedAt !== undefined;
}

/** Returns the members who have a device that shows pushes of `kind`. */
async function readPushRecipientIds(
  firestore: Firestore,
  kind: 'news' | 'events',
): Promise<Set<string>> {
  return new Set(
    (await readAudienceDevices(firestore, null))
      .filter((device) => !device.isPermissionMissing && device.notificationPreferences[kind])
      .map(({ memberId }) => memberId),
  );
}

/** Describes the occurrences after the first, or returns null if there are none. */
function createRecurrenceRow(laterEvents: OrganizationEvent[]): MailBlock | null {
  const lastEvent = laterEvents.at(-1);
  if (lastEvent === undefined) return null;
  const lastDate = createZonedMoment(lastEvent.startsAt, lastEvent.timezone).format('D MMMM YYYY');
  const description =
    laterEvents.length === 1
      ? `Once more, on ${lastDate}`
      : `${laterEvents.length} more dates, until ${lastDate}`;
  return { term: 'Repeats', description };
}

function createContentButton(
  input: MailingInput<'news' | 'eventCreated'>,
  collection: 'posts' | 'events',
  id: string,
): MailBlock {
  if (input.entry.memberId === null) return createOpenAppButton(input);
  const url = getShareUrl(input.context.getConfig().linkBaseUrl, collection, id);
  return { label: 'Open in Clubroom', url };
}

export const newsMailing: MailingDefinition<'news'> = {
  isRecipient: hasAccountOrInvitation,
  readExcludedMemberIds: (firestore) => readPushRecipientIds(firestore, 'news'),
  createContent: async (input) => {
    const { context, brand, entry, parameters } = input;
    const post = await readResolvedPost(context, parameters.postId);
    if (post?.deletedAt !== null || post.authorId === entry.memberId) return null;
    // A changed address has lost its invitation.
    if (!hasAccountOrInvitation(entry)) return null;
    return {
      subject: `News from ${brand.name}: ${getNewsTitle(post)}`,
      blocks: [
        ...createNewsBlocks(post, `News from ${brand.name}`),
        createContentButton(input, 'posts', post.id),
      ],
    };
  },
};

export const eventCreatedMailing: MailingDefinition<'eventCreated'> = {
  isRecipient: hasAccountOrInvitation,
  readExcludedMemberIds: (firestore) => readPushRecipientIds(firestore, 'events'),
  createContent: async (input) => {
    const { context, entry, parameters } = input;
    const [event, ...laterEvents] = await readMailableEvents(context.firestore, parameters.eventId);
    if (!event || event.createdBy === entry.memberId || !hasAccountOrInvitation(entry)) return null;
    const calendar = createEventCalendar(context.getConfig(), [event, ...laterEvents]);
    return {
      subject: `New event: ${event.title}`,
      blocks: compact([
        { title: event.title },
        { term: 'When', description: formatEventSchedule(event) },
        createRecurrenceRow(laterEvents),
        event.location && { term: 'Where', description: event.location },
        event.description,
        createContentButton(input, 'events', event.id),
        'To add this event to your calendar, open the attached file.',
      ]),
      attachments: [{ filename: 'event.ics', contentType: 'text/calendar', content: calendar }],
    };
  },
};

/** Queues the mail for news, or for a new event of the whole organization. Idempotent. */
export async function deliverMail(
  context: FunctionsContext,
  { notification: { type, audience }, content: { target } }: Delivery,
): Promise<void> {
  const { firestore } = context;
  if (audience.type !== 'everyone' || !(await isMailEnabled(firestore))) return;
  const batch = firestore.batch();
  const id = `${type}_${target.id}`;
  if (type === 'news') {
    // A notice has a mailing of its own, to everyone.
    if ((await readPost(context, target.id))?.isOfficialNotice) return;
    enqueueMailing(context, batch, { id, type, parameters: { postId: target.id }, actorId: null });
  } else if (type === 'eventCreated') {
    const event = await readEvent(firestore, target.id);
    if (event === null || !isMailableEvent(event)) return;
    const parameters = { eventId: event.id };
    // An ended event that gets another start counts as new.
    enqueueMailing(context, batch, {
      id: `${id}_${event.startsAt}`,
      type,
      parameters,
      actorId: null,
    });
  }
  await batch.commit().catch(ignoreAlreadyExists);
}
