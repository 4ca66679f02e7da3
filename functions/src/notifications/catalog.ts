import {
  collections,
  createZonedMoment,
  DELETION_PERIOD_DAYS,
  deletionRequestSchema,
  eventMessageSchema,
  eventSchema,
  getChannelKind,
  getRsvpDeadline,
  groupMembershipSchema,
  isGroupArchived,
  messageSchema,
  summarizeMessage,
  type Content,
  type NotificationParameters,
  type NotificationType,
  type OrganizationEvent,
} from '@clubroom/domain';
import { compact } from 'es-toolkit';
import type { z } from 'zod';
import { readBrand } from '../brand/readBrand';
import { readChannel } from '../chats/readChannel';
import { readResolvedPost } from '../content/readPost';
import { resolveMentionNames } from '../content/resolveMentionNames';
import { parseDocument } from '../core/documents';
import { readEvent } from '../events/readEvent';
import { commentCatalog } from '../threads/commentCatalog';
import type {
  NotificationContent,
  NotificationDefinition,
  RenderScope,
} from './NotificationDefinition';

/** The organization speaks, so neither a block nor a rate limit applies. */
const OFFICIAL = { ignoresBlocks: true, maxCountPerHour: null } as const;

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

const SANCTION_SUMMARIES = {
  warning: 'You received a warning.',
  pause: 'Your writing in this group was paused.',
  ban: 'You were banned from this group.',
};

/** Returns the body that replaces one which must not be shown. */
export function getGenericBody({ message }: NotificationContent): string {
  return message ? 'New message' : 'There is something new for you';
}

function formatQuantity(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function describeReport(contentType: string): string {
  return `A member reported ${contentType === 'event' ? 'an' : 'a'} ${contentType}.`;
}

function describeContent({ text, attachments }: Content): string {
  if (text !== '') return text;
  const kind = attachments[0]?.kind ?? 'file';
  const count = attachments.filter((attachment) => attachment.kind === kind).length;
  return count > 1 ? `Shared ${count} ${kind}s` : `Shared a ${kind}`;
}

function formatEventTime({ timezone, isAllDay }: OrganizationEvent, epochMs: number): string {
  const time = createZonedMoment(epochMs, timezone);
  const isCurrentYear = time.year() === createZonedMoment(Date.now(), timezone).year();
  const dateFormat = isCurrentYear ? 'ddd D MMM' : 'ddd D MMM YYYY';
  return time.format(isAllDay ? dateFormat : `${dateFormat}, HH:mm z`);
}

async function readDocument<T>(
  { firestore }: RenderScope,
  documentPath: string,
  schema: z.ZodType<T>,
): Promise<T | null> {
  return parseDocument(await firestore.doc(documentPath).get(), schema);
}

/** Returns null unless `channelId` is an existing multi-person chat. */
async function readMultiChatTitle(
  { firestore }: RenderScope,
  channelId: string,
): Promise<string | null> {
  const channel =
    getChannelKind(channelId) === 'multi' ? await readChannel(firestore, channelId) : null;
  return channel && (channel.name ?? `Chat of ${channel.memberIds?.length ?? 0} people`);
}

async function renderMessage(
  { channelId, messageId }: NotificationParameters['groupMessage'],
  scope: RenderScope,
  attribution = scope.actorName,
): Promise<NotificationContent | null> {
  const documentPath = collections.messages.getDocumentPath(channelId, messageId);
  const message = await readDocument(scope, documentPath, messageSchema);
  if (message?.deletedAt !== null) return null;
  const { text, attachment } = summarizeMessage(message);
  const preview =
    text === '' && attachment !== null
      ? { voice: 'Voice message', photo: 'Photo', video: 'Video', file: attachment.fileName }[
          attachment.kind
        ]
      : await resolveMentionNames(scope, text);
  const chatTitle = scope.group?.name ?? (await readMultiChatTitle(scope, channelId));
  return {
    title: chatTitle ?? scope.actorName,
    body: chatTitle ? `${attribution}: ${preview}` : preview,
    target: { type: 'channel', id: channelId },
    collapseId: messageId,
    message,
  };
}

async function renderPost(
  { postId }: NotificationParameters['post'],
  scope: RenderScope,
): Promise<NotificationContent | null> {
  const post = await readResolvedPost(scope, postId);
  if (post?.deletedAt !== null) return null;
  return {
    title: scope.group
      ? `${scope.actorName} in ${scope.group.name}`
      : `News from ${(await readBrand(scope)).name}`,
    body: post.headline || describeContent(post),
    target: { type: 'post', id: postId },
    collapseId: postId,
  };
}

async function renderEvent(
  { eventId, scope: seriesScope }: NotificationParameters['eventCancelled'],
  change: keyof typeof EVENT_HEADINGS,
  scope: RenderScope,
): Promise<NotificationContent | null> {
  const event = await readDocument(scope, collections.events.getDocumentPath(eventId), eventSchema);
  if (event === null || event.endsAt <= Date.now()) return null;
  if (event.cancelledAt !== null && change !== 'cancelled') return null;
  const timeText =
    change === 'endsAt'
      ? `Now ends ${formatEventTime(event, event.isAllDay ? event.endsAt - 1 : event.endsAt)}`
      : formatEventTime(event, event.startsAt);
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

function defineEventNotice(
  heading: keyof typeof EVENT_HEADINGS,
): NotificationDefinition<{ eventId: string }> {
  return {
    ...OFFICIAL,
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
    body: `Answers close ${formatEventTime({ ...event, isAllDay: false }, deadline)}`,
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
  const message = await readDocument(scope, documentPath, eventMessageSchema);
  const event = message && (await readEvent(scope.firestore, message.eventId));
  if (!message || !event) return null;
  return {
    title: `Message about ${event.title}`,
    body: message.text,
    target: { type: 'event', id: event.id },
    collapseId: eventMessageId,
  };
}

async function renderJoinRequest(scope: RenderScope): Promise<NotificationContent | null> {
  const { group, actorId, actorName } = scope;
  if (group === null || actorId === null) return null;
  const documentPath = collections.groupMemberships.getDocumentPath(group.id, actorId);
  const membership = await readDocument(scope, documentPath, groupMembershipSchema);
  if (membership?.status !== 'pending') return null;
  return {
    title: group.name,
    body: `${actorName} asked to join.`,
    target: { type: 'groupRequests', id: group.id },
  };
}

async function renderDeletionRequest(scope: RenderScope): Promise<NotificationContent | null> {
  if (scope.actorId === null) return null;
  const documentPath = collections.deletionRequests.getDocumentPath(scope.actorId);
  return (
    (await readDocument(scope, documentPath, deletionRequestSchema)) && {
      title: 'Deletion request',
      body: `A member asked for their data to be deleted within ${DELETION_PERIOD_DAYS} days.`,
      target: { type: 'deletionRequests', id: '' },
    }
  );
}

/** Defines a notification that opens its group. `getBody` returns null if it no longer applies. */
function defineGroupActivity(
  getBody: (scope: RenderScope) => string | null,
): NotificationDefinition<unknown> {
  return {
    kind: 'groupActivity',
    render: (_, scope) => {
      const { group } = scope;
      const body = getBody(scope);
      if (group === null || body === null) return null;
      return { title: group.name, body, target: { type: 'group', id: group.id } };
    },
  };
}

/** Defines the notification that replaces a chat's ordinary one for a member whom it addresses. */
function defineAddressedMessage(
  action: string,
): NotificationDefinition<NotificationParameters['groupMessage']> {
  return {
    kind: 'mentions',
    render: async (parameters, scope) => {
      const content = await renderMessage(parameters, scope, `${scope.actorName} ${action}`);
      return (
        content && { ...content, replacedKind: scope.group ? 'groupMessages' : 'directMessages' }
      );
    },
  };
}

function definePostMention(
  addressee: string,
): NotificationDefinition<NotificationParameters['post']> {
  return {
    kind: 'mentions',
    maxCountPerHour: 5,
    render: async (parameters, scope) => {
      const content = await renderPost(parameters, scope);
      const title = `${scope.actorName} mentioned ${addressee} in ${scope.group?.name ?? 'the news'}`;
      return content && { ...content, title, replacedKind: scope.group ? 'posts' : undefined };
    },
  };
}

/** The text and the delivery policy of every notification. */
export const notificationCatalog: {
  [TType in NotificationType]: NotificationDefinition<NotificationParameters[TType]>;
} = {
  directMessage: { kind: 'directMessages', render: renderMessage },
  groupMessage: { kind: 'groupMessages', render: renderMessage },
  messageMention: defineAddressedMessage('mentioned you'),
  messageReply: defineAddressedMessage('replied to you'),
  messageReaction: { kind: 'directMessages', isInboxOnly: true, render: renderMessage },
  everyoneMention: {
    kind: 'mentions',
    render: async (parameters, scope) => {
      const content = await renderMessage(parameters, scope);
      return content && { ...content, replacedKind: 'groupMessages' };
    },
  },
  chatParticipantAdded: {
    kind: 'directMessages',
    render: async ({ channelId }, scope) => {
      const title = await readMultiChatTitle(scope, channelId);
      if (title === null) return null;
      const body = `${scope.actorName} added you to this chat.`;
      return { title, body, target: { type: 'channel', id: channelId } };
    },
  },

  news: { ...OFFICIAL, kind: 'news', render: renderPost },
  post: { kind: 'posts', maxCountPerHour: 5, render: renderPost },
  postMention: definePostMention('you'),
  postEveryoneMention: definePostMention('everyone'),
  postReaction: { kind: 'comments', isInboxOnly: true, render: renderPost },
  ...commentCatalog,

  eventCreated: {
    ...OFFICIAL,
    kind: 'events',
    render: (parameters, scope) => renderEvent(parameters, 'created', scope),
  },
  eventChanged: {
    ...OFFICIAL,
    kind: 'events',
    render: (parameters, scope) => renderEvent(parameters, parameters.field, scope),
  },
  eventCancelled: {
    ...OFFICIAL,
    kind: 'events',
    render: (parameters, scope) => renderEvent(parameters, 'cancelled', scope),
  },
  eventReminder: defineEventNotice('eventReminder'),
  rsvpReminder: { ...OFFICIAL, kind: 'events', render: renderRsvpReminder },
  seatGranted: defineEventNotice('seatGranted'),
  rsvpWaitlisted: defineEventNotice('rsvpWaitlisted'),
  eventMessage: { ...OFFICIAL, kind: 'events', render: renderEventMessage },

  joinRequested: { kind: 'groupActivity', render: (_, scope) => renderJoinRequest(scope) },
  requestApproved: {
    ...defineGroupActivity(() => 'Your request to join was approved.'),
    ignoresBlocks: true,
  },
  requestDeclined: {
    kind: 'groupActivity',
    ignoresBlocks: true,
    reachesNonMembers: true,
    // The applicant cannot open a hidden group, so it is queued without a `groupId`.
    render: async (_, { group, ...context }) => ({
      title: group?.name ?? (await readBrand(context)).name,
      body: `Your request to join ${group ? 'was' : 'a group was'} declined.`,
      target: group ? { type: 'group', id: group.id } : { type: 'groups', id: '' },
    }),
  },
  memberAdded: defineGroupActivity(({ actorName }) => `${actorName} added you to this group.`),
  adminAssigned: defineGroupActivity(
    ({ actorName }) => `${actorName} made you an admin of this group.`,
  ),
  moderatorAssigned: defineGroupActivity(
    ({ actorName }) => `${actorName} made you a moderator of this group.`,
  ),
  adminAppointed: {
    ...defineGroupActivity(() => 'The organization has appointed a new admin for this group.'),
    ignoresBlocks: true,
  },
  firstAdminAssigned: defineGroupActivity(
    ({ actorName }) => `${actorName} made you an admin of this new group.`,
  ),
  successorAssigned: {
    ...defineGroupActivity(() => 'This group had no admin left, so you are now its admin.'),
    ignoresBlocks: true,
  },
  groupWidened: {
    ...defineGroupActivity(
      ({ group }) =>
        ({
          public: 'This group is now public. All members can read its posts and join it.',
          request: 'This group is no longer hidden. All members can find it and ask to join.',
          hidden: null,
        })[group?.visibility ?? 'hidden'],
    ),
    ignoresBlocks: true,
    ignoresLevel: true,
  },

  memberSanctioned: {
    kind: 'groupActivity',
    ignoresBlocks: true,
    reachesNonMembers: true,
    render: ({ sanctionType }, { group }) =>
      group && {
        title: group.name,
        body: `${SANCTION_SUMMARIES[sanctionType]} Open the app to see why.`,
        target:
          sanctionType === 'ban' ? { type: 'groups', id: '' } : { type: 'group', id: group.id },
      },
  },
  contentRemoved: {
    ...defineGroupActivity(() => 'A moderator removed something that you wrote.'),
    ignoresBlocks: true,
  },
  groupReportFiled: {
    kind: 'groupActivity',
    ignoresBlocks: true,
    render: ({ contentType }, { group }) =>
      group && {
        title: group.name,
        body: describeReport(contentType),
        target: { type: 'groupReports', id: group.id },
      },
  },
  reportFiled: {
    kind: 'administration',
    ignoresBlocks: true,
    render: ({ contentType }) => ({
      title: 'New report',
      body: describeReport(contentType),
      target: { type: 'reports', id: '' },
    }),
  },
  deletionRequested: {
    kind: 'administration',
    ignoresBlocks: true,
    render: (_, scope) => renderDeletionRequest(scope),
  },
  deletionReminder: {
    ...OFFICIAL,
    kind: 'administration',
    render: ({ requestCount, dayCount }) => ({
      title: `${formatQuantity(requestCount, 'deletion request')} waiting`,
      body: `The next one is due in ${formatQuantity(dayCount, 'day')}.`,
      target: { type: 'deletionRequests', id: '' },
    }),
  },
};
