import { z } from 'zod';
import { renewalSettingsSchema } from '../admin/membershipTerm';
import { organizationSettingsSchema, settingsChangesSchema } from '../admin/organizationSettings';
import { groupReportSchema, reportSchema, RESOLVED_REPORT_RETENTION_DAYS } from '../admin/report';
import { rosterAssignmentsSchema } from '../admin/rosterAssignments';
import {
  REMOVED_ENTRY_RETENTION_DAYS,
  removedRosterEntrySchema,
  rosterEntrySchema,
  suppressedIdentitySchema,
} from '../admin/rosterEntry';
import { rosterImportProgressSchema } from '../admin/rosterImport';
import { savedRosterMappingSchema } from '../admin/rosterMapping';
import { serviceStatusSchema } from '../admin/serviceStatus';
import { accountSchema } from '../auth/account';
import { EMAIL_UNDO_PERIOD_MS, emailChangeSchema } from '../auth/emailChange';
import { storedCodeSchema } from '../auth/emailCode';
import { storedChallengeSchema, storedPasskeySchema } from '../auth/passkey';
import { appearanceSchema } from '../brand/appearance';
import { blockSchema } from '../chats/block';
import { channelSchema } from '../chats/channel';
import { chatPrefSchema } from '../chats/chatPref';
import { deletionRequestSchema } from '../deletion/deletionRequest';
import { calendarSubscriptionSchema } from '../events/calendarSubscription';
import { eventSchema } from '../events/event';
import { eventSettingsSchema } from '../events/eventCallables';
import { commentSchema, postSchema } from '../feed/post';
import { threadFollowSchema } from '../feed/thread';
import { groupWelcomeSchema } from '../groups/admission';
import { auditEntrySchema } from '../groups/auditEntry';
import { groupSchema } from '../groups/group';
import { groupInvitationSchema } from '../groups/groupInvitation';
import { groupMembershipSchema } from '../groups/membership';
import {
  mailDeliverySchema,
  MAILING_RETENTION_DAYS,
  mailingSchema,
  mailQueueStateSchema,
} from '../mail/mailing';
import { mailLinkKeySchema, mailSettingsSchema } from '../mail/mailSettings';
import { pendingUploadSchema } from '../media/uploadExpiry';
import { directoryShardSchema } from '../members/directoryShard';
import { memberDocumentSchema } from '../members/member';
import { messageSchema } from '../messages/message';
import { participantStateSchema } from '../messages/participantState';
import { scheduledNewsSchema } from '../news/news';
import {
  NOTICE_RETENTION_MS,
  noticeConfirmationSchema,
  officialNoticeSchema,
} from '../notices/officialNotice';
import { INBOX_RETENTION_DAYS, inboxEntrySchema } from '../notifications/inboxEntry';
import { queuedNotificationSchema } from '../notifications/notification';
import { pollVoteSchema } from '../polls/poll';
import { contactDetailsSchema } from '../profiles/contactDetails';
import { fieldShardSchema, fieldShardStateSchema } from '../profiles/fieldShard';
import { profileFieldsSchema } from '../profiles/profileField';
import { profileValuesSchema } from '../profiles/profileValues';
import { deviceTokenSchema } from '../push/deviceToken';
import { memberSettingsSchema } from '../push/memberSettings';
import { QUERY_CACHE_RETENTION_MS, queryCacheShardSchema } from '../queryCache';
import { rateLimitSchema } from '../rateLimit';
import { reactionSchema } from '../reaction';
import { REVISION_RETENTION_DAYS, revisionSchema } from '../revision';
import { allocationDocumentSchema } from '../rsvps/allocation';
import { checkInSchema } from '../rsvps/attendees';
import { eventMessageSchema } from '../rsvps/eventMessage';
import { rsvpSchema } from '../rsvps/rsvp';
import { DAY_MS, timestampSchema } from '../time';
import { defineCollection, type CollectionDefinition } from './defineCollection';

const CONTENT_UPLOADS = {
  fields: ['attachments'],
  namespace: 'uploads',
  updateTimeField: 'updatedAt',
} as const;

const REPORT_UPLOADS = {
  fields: ['attachments', 'earlierVersions'],
  uploaderField: ['authorId', 'uploaderIds'],
} as const;

const PER_EVENT_AND_MEMBER = {
  memberFields: { memberId: 'delete' },
  dataExport: { ownerField: 'memberId' },
  parentFields: { events: 'eventId' },
} as const;

const THREAD_PARENT_FIELDS = { posts: 'postId', events: 'eventId' } as const;

/**
 * Every Firestore collection. The deletion of a member or a group, and the upload sweep, follow
 * these declarations. A deletion proceeds in this order.
 */
export const collections = {
  // People
  members: defineCollection('members/{memberId}', memberDocumentSchema, {
    memberFields: { id: 'custom' },
    dataExport: { ownerField: 'id' },
    uploads: { fields: ['photoUrl'], namespace: 'avatars', uploaderField: 'id' },
  }),
  directoryShards: defineCollection('directoryShards/{shardIndex}', directoryShardSchema),
  profileFields: defineCollection('profileSettings/fields', profileFieldsSchema),
  profileValues: defineCollection('profileValues/{memberId}', profileValuesSchema, {
    memberFields: { id: 'custom' },
    dataExport: { ownerField: 'id' },
  }),
  fieldShards: defineCollection('fieldShards/{fieldId}_{shardIndex}', fieldShardSchema),
  fieldShardState: defineCollection('profileSettings/shards', fieldShardStateSchema),
  contactDetails: defineCollection('contactDetails/{memberId}', contactDetailsSchema, {
    memberFields: { id: 'delete' },
    dataExport: { ownerField: 'id' },
  }),
  memberSettings: defineCollection('memberSettings/{memberId}', memberSettingsSchema, {
    memberFields: { id: 'delete' },
    dataExport: { ownerField: 'id' },
  }),
  deviceTokens: defineCollection('deviceTokens/{tokenHash}', deviceTokenSchema, {
    memberFields: { memberId: 'delete' },
    dataExport: { ownerField: 'memberId', fields: ['platform', 'updatedAt', 'registeredAt'] },
    groupFields: { groupIds: 'keep' },
  }),
  blocks: defineCollection('blocks/{memberId}_{blockedMemberId}', blockSchema, {
    memberFields: { memberId: 'delete', blockedMemberId: 'delete' },
    replicaOwnerField: 'memberId',
    dataExport: { ownerField: 'memberId', isPrivate: true },
  }),
  rosterAssignments: defineCollection('rosterAssignments/{entryId}', rosterAssignmentsSchema, {
    memberFields: { memberId: 'delete' },
    dataExport: { ownerField: 'memberId', fields: ['profileValues'] },
    parentFields: { rosterEntries: 'entryId' },
  }),
  rosterEntries: defineCollection('rosterEntries/{entryId}', rosterEntrySchema, {
    memberFields: { memberId: 'custom' },
    dataExport: { ownerField: 'memberId' },
  }),
  suppressedIdentities: defineCollection('suppressedIdentities/{hash}', suppressedIdentitySchema),
  removedRosterEntries: defineCollection(
    'removedRosterEntries/{entryId}',
    removedRosterEntrySchema,
    {
      memberFields: { memberId: 'delete' },
      dataExport: { ownerField: 'memberId' },
      retention: { startField: 'removedAt', durationMs: REMOVED_ENTRY_RETENTION_DAYS * DAY_MS },
    },
  ),

  // Groups
  groups: defineCollection('groups/{groupId}', groupSchema, {
    memberFields: { createdBy: 'keep', coverUploaderId: 'keep', appointedAdminIds: 'keep' },
    groupFields: { id: 'delete' },
    uploads: { fields: ['cover'], namespace: 'uploads', uploaderField: 'coverUploaderId' },
  }),
  groupWelcomes: defineCollection('groupWelcomes/{groupId}', groupWelcomeSchema, {
    groupFields: { id: 'delete' },
  }),
  groupInvitations: defineCollection('groupInvitations/{invitationId}', groupInvitationSchema, {
    memberFields: { createdBy: 'keep' },
    groupFields: { groupId: 'delete' },
    retention: { startField: 'expiresAt', durationMs: DAY_MS },
  }),
  groupMemberships: defineCollection(
    'groupMemberships/{groupId}_{memberId}',
    groupMembershipSchema,
    {
      memberFields: { memberId: 'custom' },
      dataExport: { ownerField: 'memberId' },
      groupFields: { groupId: 'delete' },
    },
  ),

  // Feed
  posts: defineCollection('posts/{postId}', postSchema, {
    memberFields: { authorId: 'removeOnRequest', mentionIds: 'keep', pinnedBy: 'keep' },
    dataExport: { ownerField: 'authorId', isPrivate: true },
    groupFields: { groupId: 'delete' },
    uploads: { ...CONTENT_UPLOADS, fields: ['attachments', 'cover'], uploaderField: 'authorId' },
  }),
  scheduledNews: defineCollection('scheduledNews/{postId}', scheduledNewsSchema, {
    memberFields: { authorId: 'delete', mentionIds: 'keep' },
    dataExport: { ownerField: 'authorId' },
    uploads: { fields: ['attachments', 'cover'], namespace: 'uploads', uploaderField: 'authorId' },
  }),
  feedReactions: defineCollection('feedReactions/{contentId}_{memberId}', reactionSchema, {
    memberFields: { memberId: 'delete' },
    dataExport: { ownerField: 'memberId', isPrivate: true },
    parentFields: { posts: 'postId', comments: 'commentId' },
  }),
  threadFollows: defineCollection('threadFollows/{threadId}_{memberId}', threadFollowSchema, {
    memberFields: { memberId: 'delete' },
    dataExport: { ownerField: 'memberId', isPrivate: true },
    parentFields: THREAD_PARENT_FIELDS,
  }),
  comments: defineCollection('comments/{commentId}', commentSchema, {
    memberFields: { authorId: 'removeOnRequest', mentionIds: 'keep' },
    dataExport: { ownerField: 'authorId', isPrivate: true },
    parentFields: THREAD_PARENT_FIELDS,
    uploads: { ...CONTENT_UPLOADS, uploaderField: 'authorId' },
  }),
  pollVotes: defineCollection('pollVotes/{memberId}_{pollId}', pollVoteSchema, {
    memberFields: { memberId: 'delete' },
    dataExport: { ownerField: 'memberId', isPrivate: true },
    parentFields: { posts: 'documentPath', messages: 'documentPath' },
  }),
  officialNotices: defineCollection('officialNotices/{postId}', officialNoticeSchema, {
    retention: { startField: 'createdAt', durationMs: NOTICE_RETENTION_MS },
  }),
  noticeConfirmations: defineCollection(
    'noticeConfirmations/{postId}_{memberOrEntryId}',
    noticeConfirmationSchema,
    {
      memberFields: { memberId: 'delete' },
      dataExport: { ownerField: 'memberId' },
      retention: { startField: 'confirmedAt', durationMs: NOTICE_RETENTION_MS },
    },
  ),

  // Chats. The id of a group's channel is the group's id.
  channels: defineCollection('channels/{channelId}', channelSchema, {
    memberFields: { memberIds: 'custom', namedBy: 'custom' },
    groupFields: { groupId: 'delete' },
    retention: { startField: 'closedAt', durationMs: 0 },
  }),
  messages: defineCollection('channels/{channelId}/messages/{messageId}', messageSchema, {
    memberFields: { senderId: 'removeOnRequest', mentionIds: 'keep' },
    dataExport: { ownerField: 'senderId', isPrivate: true },
    uploads: { ...CONTENT_UPLOADS, uploaderField: 'senderId' },
  }),
  reactions: defineCollection(
    'channels/{channelId}/reactions/{messageId}_{memberId}',
    reactionSchema,
    {
      memberFields: { memberId: 'delete' },
      dataExport: { ownerField: 'memberId', isPrivate: true },
      parentFields: { messages: 'messageId' },
    },
  ),
  participantStates: defineCollection(
    'channels/{channelId}/participantStates/{memberId}',
    participantStateSchema,
    {
      memberFields: { id: 'delete' },
    },
  ),
  chatPrefs: defineCollection('chatPrefs/{memberId}_{channelId}', chatPrefSchema, {
    memberFields: { memberId: 'delete' },
    dataExport: { ownerField: 'memberId', isPrivate: true },
    groupFields: { channelId: 'delete' },
    replicaOwnerField: 'memberId',
  }),

  // Events
  calendarSubscriptions: defineCollection(
    'calendarSubscriptions/{memberId}',
    calendarSubscriptionSchema,
    {
      memberFields: { memberId: 'delete' },
      dataExport: { ownerField: 'memberId', fields: ['createdAt'] },
    },
  ),
  events: defineCollection('events/{eventId}', eventSchema, {
    memberFields: { createdBy: 'keep', editedBy: 'keep', uploaderIds: 'keep' },
    groupFields: { groupId: 'delete' },
    uploads: {
      fields: ['cover', 'attachments'],
      namespace: 'uploads',
      uploaderField: 'uploaderIds',
    },
  }),
  eventSettings: defineCollection('organizationSettings/events', eventSettingsSchema),
  // Precedes `rsvps`, whose deletion reallocates the seats.
  allocations: defineCollection(
    'allocations/{eventId}_{memberId}',
    allocationDocumentSchema,
    PER_EVENT_AND_MEMBER,
  ),
  rsvps: defineCollection('rsvps/{eventId}_{memberId}', rsvpSchema, PER_EVENT_AND_MEMBER),
  checkIns: defineCollection('checkIns/{eventId}_{memberId}', checkInSchema, PER_EVENT_AND_MEMBER),
  eventMessages: defineCollection('eventMessages/{eventMessageId}', eventMessageSchema, {
    memberFields: { authorId: 'delete' },
    dataExport: { ownerField: 'authorId', isPrivate: true },
    parentFields: { events: 'eventId' },
  }),

  // Notifications
  queuedNotifications: defineCollection(
    'queuedNotifications/{notificationId}',
    queuedNotificationSchema,
    {
      memberFields: { memberIds: 'custom', actorId: 'custom', excludedMemberIds: 'custom' },
      groupFields: { groupId: 'delete' },
    },
  ),
  inboxEntries: defineCollection('inboxEntries/{entryId}', inboxEntrySchema, {
    memberFields: { memberId: 'delete', actorIds: 'custom' },
    replicaOwnerField: 'memberId',
    dataExport: {
      ownerField: 'memberId',
      fields: ['type', 'isRead', 'createdAt'],
      isPrivate: true,
    },
    groupFields: { groupId: 'delete' },
    retention: { startField: 'createdAt', durationMs: INBOX_RETENTION_DAYS * DAY_MS },
  }),

  // Bulk mail
  mailings: defineCollection('mailings/{mailingId}', mailingSchema, {
    memberFields: { actorId: 'keep' },
    retention: { startField: 'createdAt', durationMs: MAILING_RETENTION_DAYS * DAY_MS },
  }),
  mailDeliveries: defineCollection('mailDeliveries/{mailingId}_{entryId}', mailDeliverySchema, {
    parentFields: { mailings: 'mailingId' },
  }),
  mailQueueState: defineCollection('organizationSettings/mailQueue', mailQueueStateSchema),
  mailSettings: defineCollection('organizationSettings/mail', mailSettingsSchema),
  mailLinkKey: defineCollection('signingKeys/mailLinks', mailLinkKeySchema),

  // Administration
  organizationSettings: defineCollection(
    'organizationSettings/general',
    organizationSettingsSchema,
  ),
  settingsChanges: defineCollection('organizationSettings/changes', settingsChangesSchema),
  renewalSettings: defineCollection('organizationSettings/renewals', renewalSettingsSchema),
  appearance: defineCollection('organizationSettings/appearance', appearanceSchema, {
    uploads: { fields: ['logoUrl'], namespace: 'avatars' },
  }),
  rosterImport: defineCollection('organizationSettings/rosterImport', rosterImportProgressSchema),
  rosterMapping: defineCollection('organizationSettings/rosterMapping', savedRosterMappingSchema),
  serviceStatuses: defineCollection('serviceStatuses/{serviceName}', serviceStatusSchema),
  revisions: defineCollection('revisions/{revisionId}', revisionSchema, {
    memberFields: { authorId: 'delete' },
    groupFields: { groupId: 'delete' },
    parentFields: { posts: 'parentPostId' },
    retention: { startField: 'replacedAt', durationMs: REVISION_RETENTION_DAYS * DAY_MS },
    uploads: { fields: ['attachments'], namespace: 'uploads', uploaderField: 'authorId' },
  }),
  reports: defineCollection('reports/{reportId}', reportSchema, {
    memberFields: {
      authorId: 'custom',
      reporterId: 'keep',
      resolvedBy: 'keep',
      uploaderIds: 'keep',
    },
    dataExport: {
      ownerField: 'reporterId',
      fields: ['reason', 'details', 'createdAt'],
      isPrivate: true,
    },
    retention: { startField: 'resolvedAt', durationMs: RESOLVED_REPORT_RETENTION_DAYS * DAY_MS },
    uploads: REPORT_UPLOADS,
  }),
  groupReports: defineCollection('groupReports/{reportId}', groupReportSchema, {
    memberFields: { authorId: 'delete', uploaderIds: 'keep' },
    groupFields: { groupId: 'delete' },
    parentFields: { reports: 'reportId' },
    uploads: REPORT_UPLOADS,
  }),
  auditEntries: defineCollection('auditEntries/{entryId}', auditEntrySchema, {
    memberFields: { actorId: 'keep', targetId: 'keep' },
    groupFields: { groupId: 'delete' },
  }),
  pendingUploads: defineCollection('pendingUploads/{uploadId}', pendingUploadSchema, {
    memberFields: { memberId: 'custom' },
  }),

  // Sign-in
  passkeys: defineCollection('passkeys/{credentialHash}', storedPasskeySchema, {
    memberFields: { memberId: 'delete' },
    dataExport: { ownerField: 'memberId', fields: ['platform', 'createdAt', 'lastUsedAt'] },
  }),
  passkeyChallenges: defineCollection('passkeyChallenges/{challengeId}', storedChallengeSchema, {
    memberFields: { memberId: 'delete' },
  }),
  signInCodes: defineCollection('signInCodes/{purpose}_{emailHash}', storedCodeSchema),
  emailChanges: defineCollection('emailChanges/{secretHash}', emailChangeSchema, {
    memberFields: { memberId: 'delete' },
    retention: { startField: 'changedAt', durationMs: EMAIL_UNDO_PERIOD_MS },
  }),
  rateLimits: defineCollection('rateLimits/{key}', rateLimitSchema),
  accounts: defineCollection('accounts/{memberId}', accountSchema, {
    memberFields: { id: 'custom' },
    dataExport: { ownerField: 'id' },
    groupFields: { groupIds: 'keep', adminGroupIds: 'keep', moderatorGroupIds: 'keep' },
  }),

  // Copies `deviceTokens`, `chatPrefs` and `rosterEntries`, so its deletion follows theirs.
  queryCaches: defineCollection('queryCaches/{cacheKey}_{shardIndex}', queryCacheShardSchema, {
    memberFields: { bytes: 'custom' },
    groupFields: { groupId: 'delete' },
    retention: { startField: 'updatedAt', durationMs: QUERY_CACHE_RETENTION_MS },
  }),

  // Each of these marks an unfinished deletion, which removes it after its last step.
  deletionRequests: defineCollection('deletionRequests/{memberId}', deletionRequestSchema, {
    memberFields: { id: 'keep' },
    dataExport: { ownerField: 'id' },
  }),
  groupDeletions: defineCollection(
    'groupDeletions/{groupId}',
    z.object({ createdAt: timestampSchema }),
    {
      groupFields: { id: 'keep' },
    },
  ),
};

export type CollectionName = keyof typeof collections;

export const COLLECTION_DEFINITIONS: readonly CollectionDefinition[] = Object.values(collections);

/** Returns true if `documentPath` names a document of `collection`. */
export function isDocumentOf(collection: CollectionDefinition, documentPath: string): boolean {
  return documentPath.split('/').at(-2) === collection.id;
}
