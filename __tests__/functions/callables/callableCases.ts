import type { AccessLevel, CallableInput, CallableName } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { buildEventFields } from '../../builders/event';

export const GROUP_ID = randomUUID();
export const GROUP_NAME = `Group ${GROUP_ID}`;
export const POST_ID = randomUUID();

type CallableCases = {
  [TName in CallableName]: {
    /** Stated here again, so that weakening a contract fails the test. */
    role: AccessLevel | 'groupAdmin';
    input: CallableInput<TName>;
  };
};

const id = randomUUID();
const groupId = GROUP_ID;
const multiChannelId = `mp_${id}`;
const email = `${id}@example.org`;
const secret = 'a'.repeat(48);
const documentPath = `posts/${POST_ID}`;
const rosterFile = {
  text: email,
  dateOrder: 'dayFirst' as const,
  mapping: { columnUses: ['email' as const], excludedStatuses: ['resigned'] },
  areExistingMembers: true,
  groupOptions: {
    visibility: 'request' as const,
    adminIds: [id],
    skippedNames: [GROUP_NAME],
    rowAdmins: [{ groupName: GROUP_NAME, rowNumber: 1 }],
  },
};
const challengeResponse = { challengeId: id, responseJson: '{}' };
const groupDetails = { name: GROUP_NAME, description: 'Description' };

/** The role that each callable requires, and a well-formed input with every field set. */
export const CALLABLE_CASES: CallableCases = {
  requestSignInCode: { role: 'public', input: { email } },
  verifySignInCode: { role: 'public', input: { email, code: '12345678', idempotencyKey: id } },
  readSignInLink: { role: 'public', input: { secret } },
  verifySignInLink: { role: 'public', input: { secret, idempotencyKey: id } },
  startPasskeySignIn: { role: 'public', input: {} },
  verifyPasskeySignIn: { role: 'public', input: challengeResponse },
  getDeletionStatus: { role: 'public', input: { memberId: id } },
  unregisterDeviceToken: { role: 'public', input: { token: id, memberId: id } },

  getProfileDefaults: { role: 'onboarding', input: {} },
  saveProfile: {
    role: 'onboarding',
    input: {
      displayName: 'Ada',
      photoUrl: `fake://avatars/${id}/${id}`,
      bio: 'Bio',
      joinYear: 2020,
      hasAcceptedTerms: true,
      valueChanges: { city: ['London'] },
      contactChanges: { phone: '020 7946 0123', email, website: 'example.org' },
    },
  },
  createUploadUrl: {
    role: 'onboarding',
    input: { namespace: 'uploads', mime: 'image/jpeg', sizeBytes: 1 },
  },

  startPasskeyRegistration: { role: 'active', input: {} },
  verifyPasskeyRegistration: { role: 'active', input: { ...challengeResponse, platform: 'ios' } },
  listPasskeys: { role: 'active', input: {} },
  removePasskey: { role: 'active', input: { passkeyId: 'a'.repeat(64) } },
  requestEmailChange: { role: 'active', input: { email } },
  confirmEmailChange: { role: 'active', input: { email, code: '12345678', idempotencyKey: id } },
  revokeOwnSessions: { role: 'active', input: { shouldRemovePasskeys: true } },
  createCalendarSubscription: { role: 'active', input: {} },
  revokeCalendarSubscription: { role: 'active', input: {} },
  registerDeviceToken: { role: 'active', input: { token: id, platform: 'ios' } },
  deleteUploads: { role: 'active', input: { urls: [] } },
  createDownloadUrls: {
    role: 'active',
    input: { documentPaths: [documentPath], urls: ['fake://key'] },
  },
  joinGroup: {
    role: 'active',
    input: {
      groupId,
      acceptedRules: ['Rule'],
      answers: [{ question: 'Question', answer: 'Answer' }],
      requestNote: 'Note',
    },
  },
  previewGroupInvitation: { role: 'active', input: { secret: id } },
  acceptGroupInvitation: { role: 'active', input: { secret: id, acceptedRules: ['Rule'] } },
  withdrawGroupRequest: { role: 'active', input: { groupId } },
  leaveGroup: { role: 'active', input: { groupId, successorId: id } },
  createChat: { role: 'active', input: { idempotencyKey: id, memberIds: [id], name: 'Name' } },
  addChatParticipants: { role: 'active', input: { channelId: multiChannelId, memberIds: [id] } },
  removeChatParticipant: { role: 'active', input: { channelId: multiChannelId, memberId: id } },
  leaveChat: { role: 'active', input: { channelId: multiChannelId } },
  renameChat: { role: 'active', input: { channelId: multiChannelId, name: 'Name' } },
  getDirectChatPermission: { role: 'active', input: { memberId: id } },
  repairChannel: { role: 'active', input: { channelId: groupId } },
  setMessagePinned: {
    role: 'active',
    input: { channelId: groupId, messageId: id, isPinned: true },
  },
  prepareForward: { role: 'active', input: { channelId: groupId, messageId: id, forwardId: id } },
  reportContent: { role: 'active', input: { documentPath, reason: 'spam', details: 'Details' } },
  exportOwnData: { role: 'active', input: { collectionName: 'posts', cursor: documentPath } },
  requestDeletion: { role: 'active', input: { shouldDeleteContent: true } },
  setUnlisted: { role: 'active', input: { isUnlisted: true } },
  countSharedGroups: { role: 'active', input: { memberIds: [id] } },
  getMemberDetails: { role: 'active', input: { memberId: id } },
  cancelDeletion: { role: 'active', input: {} },

  updateGroup: {
    role: 'groupAdmin',
    input: { groupId, ...groupDetails, visibilityChange: { from: 'public', to: 'hidden' } },
  },
  setPostPinned: { role: 'groupAdmin', input: { groupId, postId: POST_ID, isPinned: true } },
  getGroupStatistics: { role: 'groupAdmin', input: { groupId } },
  setGroupArchived: { role: 'groupAdmin', input: { groupId, isArchived: false } },
  setRoleTitle: { role: 'groupAdmin', input: { groupId, memberId: id, title: 'Chair' } },
  deleteGroup: { role: 'groupAdmin', input: { groupId, typedName: GROUP_NAME } },
  manageGroupMembers: {
    role: 'groupAdmin',
    input: { groupId, action: 'ban', memberIds: [id], successorId: id, declineReason: 'Reason' },
  },
  saveAdmissionSettings: {
    role: 'groupAdmin',
    input: {
      groupId,
      rules: ['Rule'],
      joinQuestions: ['Question'],
      welcomeText: 'Welcome',
      isEarlierChatHidden: true,
    },
  },
  createGroupInvitation: {
    role: 'groupAdmin',
    input: { groupId, idempotencyKey: id, lifetimeDays: 7, maxUseCount: 10 },
  },
  revokeGroupInvitation: { role: 'groupAdmin', input: { groupId, invitationId: id } },
  setGroupWritePolicy: {
    role: 'groupAdmin',
    input: { groupId, field: 'postPolicy', policy: 'everyone' },
  },
  countRecentContent: { role: 'groupAdmin', input: { groupId, memberId: id } },
  sanctionMember: {
    role: 'groupAdmin',
    input: {
      groupId,
      memberId: id,
      type: 'pause',
      duration: 'day',
      reason: 'Reason',
      shouldRemoveContent: true,
      idempotencyKey: id,
    },
  },
  acknowledgeSanction: { role: 'active', input: { sanctionId: id } },
  listPausedMembers: { role: 'groupAdmin', input: { groupId } },
  endGroupPause: { role: 'groupAdmin', input: { groupId, memberId: id } },
  resolveGroupReport: {
    role: 'groupAdmin',
    input: { groupId, reportId: id, shouldRemoveContent: true },
  },
  getWriteStatus: { role: 'active', input: {} },
  publishPollResult: { role: 'active', input: { documentPath } },
  setCommentsClosed: { role: 'groupAdmin', input: { kind: 'post', id: POST_ID, isClosed: true } },
  removeContent: { role: 'groupAdmin', input: { documentPath } },

  listGroups: { role: 'organizationAdmin', input: {} },
  listAdminCandidates: { role: 'organizationAdmin', input: { groupId } },
  appointGroupAdmin: { role: 'organizationAdmin', input: { groupId, memberId: id } },
  createGroup: {
    role: 'organizationAdmin',
    input: { ...groupDetails, visibility: 'public', adminIds: [id], idempotencyKey: id },
  },
  saveEvent: {
    role: 'groupAdmin',
    input: {
      eventId: randomUUID(),
      groupId,
      fields: buildEventFields({ recurrence: { frequency: 'weekly', untilDate: '2090-06-17' } }),
      scope: 'following',
    },
  },
  cancelEvent: { role: 'active', input: { eventId: id, scope: 'following' } },
  setEventPublicPreview: { role: 'active', input: { eventId: id, isPublicPreviewEnabled: true } },
  setGroupEventsEnabled: { role: 'organizationAdmin', input: { areGroupEventsEnabled: true } },
  setCheckIn: { role: 'active', input: { eventId: id, memberId: id, isCheckedIn: true } },
  exportRsvps: { role: 'active', input: { eventId: id } },
  sendEventMessage: { role: 'active', input: { eventId: id, idempotencyKey: id, text: 'Text' } },
  deleteEventMessage: { role: 'active', input: { eventId: id, eventMessageId: id } },
  getRosterEntry: { role: 'organizationAdmin', input: { entryId: id } },
  listRosterIdentities: { role: 'organizationAdmin', input: { keys: [{ memberId: id }] } },
  listRosterEntries: { role: 'organizationAdmin', input: {} },
  saveRosterEntry: {
    role: 'organizationAdmin',
    input: { entryId: id, email, name: 'Ada', memberSince: '2019-03-25', membershipNumber: '007' },
  },
  removeRosterEntries: { role: 'organizationAdmin', input: { entryIds: [id] } },
  readRosterWorkbook: { role: 'organizationAdmin', input: { base64: 'UEsDBA==' } },
  describeRosterFile: { role: 'organizationAdmin', input: { text: email } },
  previewRosterImport: { role: 'organizationAdmin', input: rosterFile },
  importRoster: { role: 'organizationAdmin', input: rosterFile },
  exportRoster: { role: 'organizationAdmin', input: {} },
  saveProfileField: {
    role: 'organizationAdmin',
    // The handler refuses this change of type, so the definitions stay as other tests expect them.
    input: {
      fieldId: 'city',
      field: { label: 'City', type: 'tags', options: [], editor: 'member', visibility: 'members' },
    },
  },
  setProfileFieldRetired: { role: 'organizationAdmin', input: { fieldId: id, isRetired: true } },
  orderProfileFields: { role: 'organizationAdmin', input: { fieldIds: [id] } },
  saveMemberValues: {
    role: 'organizationAdmin',
    input: { memberId: id, valueChanges: { city: ['London'] } },
  },
  listAssignableGroups: { role: 'organizationAdmin', input: {} },
  listEntryGroups: { role: 'organizationAdmin', input: { entryId: id } },
  setEntryGroupRole: { role: 'organizationAdmin', input: { entryId: id, groupId, role: 'member' } },
  setGroupDefault: { role: 'organizationAdmin', input: { groupId, isDefault: false } },
  getInvitationSummary: { role: 'organizationAdmin', input: {} },
  listRefusedEntries: { role: 'organizationAdmin', input: {} },
  sendInvitations: {
    role: 'organizationAdmin',
    input: { type: 'invitation', message: 'Welcome', entryIds: [id], idempotencyKey: id },
  },
  sendTestInvitation: {
    role: 'organizationAdmin',
    input: { type: 'invitation', message: 'Welcome' },
  },
  setMailEnabled: { role: 'organizationAdmin', input: { isEnabled: false } },
  stopMailing: { role: 'organizationAdmin', input: { mailingId: id } },
  getNoticeSummary: { role: 'organizationAdmin', input: { postId: id } },
  getNoticeReport: { role: 'organizationAdmin', input: { postId: id } },
  exportNoticeReport: { role: 'organizationAdmin', input: { postId: id, statuses: ['sent'] } },
  saveScheduledNews: {
    role: 'organizationAdmin',
    input: {
      postId: id,
      idempotencyKey: id,
      fields: {
        headline: 'Headline',
        cover: null,
        text: 'Text',
        attachments: [],
        isOfficialNotice: false,
        isPublicPreviewEnabled: false,
        publishAt: 0,
      },
    },
  },
  resolveScheduledNews: { role: 'organizationAdmin', input: { postId: id, resolution: 'deleted' } },
  sendNoticeReminder: { role: 'organizationAdmin', input: { postId: id, reminderCount: 0 } },
  getSystemStatus: { role: 'organizationAdmin', input: {} },
  saveAppearance: {
    role: 'organizationAdmin',
    input: { name: 'Example Society', color: '#492ED1', logoUrl: null, welcomeText: '' },
  },
  setSignUpPolicy: { role: 'organizationAdmin', input: { signUpPolicy: 'open' } },
  setMemberBadge: {
    role: 'organizationAdmin',
    input: { memberId: id, badge: 'admin', isAssigned: true },
  },
  listRequiredSuccessions: { role: 'organizationAdmin', input: { suspendedIds: [id] } },
  suspendMembers: { role: 'organizationAdmin', input: { memberIds: [id] } },
  revokeMemberSessions: {
    role: 'organizationAdmin',
    input: { memberId: id, shouldRemovePasskeys: true },
  },
  moveAccount: { role: 'organizationAdmin', input: { memberId: id, email } },
  endMemberships: { role: 'organizationAdmin', input: { entryIds: [id], endReason: 'left' } },
  restoreMemberships: { role: 'organizationAdmin', input: { entryIds: [id] } },
  sendRenewalReminders: { role: 'organizationAdmin', input: { entryIds: [id], message: 'Text' } },
  saveRenewalSettings: { role: 'organizationAdmin', input: { gracePeriodDays: 30 } },
  reinstateMember: { role: 'organizationAdmin', input: { memberId: id } },
  resolveReport: {
    role: 'organizationAdmin',
    input: { reportId: id, shouldRemoveContent: true, shouldSuspendAuthor: true },
  },
  completeDeletion: { role: 'organizationAdmin', input: { memberId: id } },
};
