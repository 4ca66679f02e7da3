import { z } from 'zod';
import { seriesScopeSchema } from '../events/recurrence';
import { threadKeySchema } from '../feed/thread';
import { sanctionTypeSchema } from '../moderation/sanction';
import { timestampSchema } from '../time';

const noParameters = z.object({});
const messageParameters = z.object({ channelId: z.string(), messageId: z.string() });
const postParameters = z.object({ postId: z.string() });
const commentParameters = z.object({ commentId: z.string() });
const reportParameters = z.object({ contentType: z.string() });
const eventParameters = z.object({ eventId: z.string() });
const eventChangeParameters = eventParameters.extend({ scope: seriesScopeSchema.optional() });

/**
 * The parameters of each notification type. They hold no member's id or text: every delivery
 * attempt reads the current documents.
 */
export const notificationParametersSchema = z.object({
  directMessage: messageParameters,
  groupMessage: messageParameters,
  messageMention: messageParameters,
  messageReply: messageParameters,
  messageReaction: messageParameters,
  everyoneMention: messageParameters,
  chatParticipantAdded: z.object({ channelId: z.string() }),
  news: postParameters,
  post: postParameters,
  postMention: postParameters,
  postEveryoneMention: postParameters,
  postReaction: postParameters,
  comment: commentParameters,
  followedComment: commentParameters,
  commentMention: commentParameters,
  commentReply: commentParameters,
  commentReaction: commentParameters,
  eventCreated: eventParameters,
  eventChanged: eventChangeParameters.extend({ field: z.enum(['startsAt', 'endsAt', 'location']) }),
  eventCancelled: eventChangeParameters,
  eventReminder: eventParameters,
  rsvpReminder: eventParameters,
  seatGranted: eventParameters,
  rsvpWaitlisted: eventParameters,
  eventMessage: z.object({ eventMessageId: z.string() }),
  joinRequested: noParameters,
  requestApproved: noParameters,
  requestDeclined: noParameters,
  memberAdded: noParameters,
  adminAssigned: noParameters,
  moderatorAssigned: noParameters,
  adminAppointed: noParameters,
  firstAdminAssigned: noParameters,
  successorAssigned: noParameters,
  groupWidened: noParameters,
  memberSanctioned: z.object({ sanctionType: sanctionTypeSchema }),
  contentRemoved: reportParameters,
  groupReportFiled: reportParameters,
  reportFiled: reportParameters,
  scheduledNewsHeld: postParameters,
  deletionRequested: noParameters,
  deletionReminder: z.object({ requestCount: z.number(), dayCount: z.number() }),
});

const audienceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('everyone') }),
  z.object({ type: z.literal('members'), memberIds: z.array(z.string()) }),
  z.object({ type: z.literal('group'), groupId: z.string() }),
  z.object({
    /** `groupModerators` includes the admins. */
    type: z.enum(['groupAdmins', 'groupModerators']),
    groupId: z.string(),
    /** Restricts the audience to these members. */
    memberIds: z.array(z.string()).optional(),
  }),
  /** The participants of a multi-person chat, or those of them among `memberIds`. */
  z.object({
    type: z.literal('chat'),
    channelId: z.string(),
    memberIds: z.array(z.string()).optional(),
  }),
  z.object({ type: z.literal('followers'), thread: threadKeySchema }),
  z.object({ type: z.literal('organizationAdmins') }),
  /** The members whose RSVP is `going` or `maybe`. */
  z.object({ type: z.literal('attendees'), eventId: z.string() }),
  /** `seated` is `going` and not waitlisted. `unanswered` is everyone without an RSVP. */
  z.object({ type: z.enum(['seated', 'unanswered']), eventId: z.string() }),
]);

const envelopeSchema = z.object({
  audience: audienceSchema,
  /** The member who caused it, who does not receive it. Null if the server did. */
  actorId: z.string().nullable(),
  /** The group that it is about. Only its members receive it, and a hidden one is not named. */
  groupId: z.string().nullable(),
  excludedMemberIds: z.array(z.string()).optional(),
});

export const notificationSchema = envelopeSchema.extend({
  type: notificationParametersSchema.keyof(),
  parameters: z.record(z.string(), z.unknown()),
});

export const queuedNotificationSchema = notificationSchema.extend({
  /** Every member whom the other fields name, so that a member's deletion finds the document. */
  memberIds: z.array(z.string()),
  /** The ids of the `deviceTokens` documents that remain. Null stands for the whole audience. */
  deviceIds: z.array(z.string()).nullable(),
  attemptCount: z.number(),
  nextAttemptAt: timestampSchema,
  expiresAt: timestampSchema,
});

export type NotificationParameters = z.infer<typeof notificationParametersSchema>;
export type NotificationType = keyof NotificationParameters;
export type NotificationAudience = z.infer<typeof audienceSchema>;
/** A notification of any type, whose `parameters` are not yet parsed. */
export type NotificationRecord = z.infer<typeof notificationSchema>;
export type QueuedNotification = z.infer<typeof queuedNotificationSchema>;

/** Not named `Notification`, which is a global type. */
export type NotificationRequest = z.infer<typeof envelopeSchema> &
  {
    [TType in NotificationType]: { type: TType; parameters: NotificationParameters[TType] };
  }[NotificationType];
