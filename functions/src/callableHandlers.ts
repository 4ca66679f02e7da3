import { reinstateMember } from './admin/reinstateMember';
import { setMemberBadge } from './admin/setMemberBadge';
import { setSignUpPolicy } from './admin/setSignUpPolicy';
import { suspendMembers } from './admin/suspendMembers';
import {
  listAssignableGroups,
  listEntryGroups,
  setEntryGroupRole,
  setGroupDefault,
} from './assignments/assignmentCallables';
import { confirmEmailChange, requestEmailChange } from './auth/emailChange/changeEmail';
import { moveAccount } from './auth/emailChange/moveAccount';
import { listPasskeys, removePasskey } from './auth/passkeys/managePasskeys';
import {
  startPasskeyRegistration,
  verifyPasskeyRegistration,
} from './auth/passkeys/registerPasskey';
import { startPasskeySignIn, verifyPasskeySignIn } from './auth/passkeys/signInWithPasskey';
import { revokeSessions } from './auth/sessions';
import { readSignInLink, requestSignInCode, verifySignInCredential } from './auth/signInWithEmail';
import { getDirectChatPermission } from './chats/chatPermissions';
import {
  addChatParticipants,
  createChat,
  leaveChat,
  removeChatParticipant,
  renameChat,
} from './chats/multiChatCallables';
import { saveAppearance } from './brand/saveAppearance';
import { setMessagePinned } from './chats/pins';
import { prepareForward } from './chats/prepareForward';
import { repairChannel } from './chats/repairChannel';
import { removeContent } from './content/removeContent';
import type { CallableHandlers } from './core/CallableHandler';
import { exportOwnData } from './dataExport/exportOwnData';
import { deleteMember } from './deletion/deleteMember';
import { cancelDeletion, getDeletionStatus, requestDeletion } from './deletion/deletionRequests';
import {
  createCalendarSubscription,
  revokeCalendarSubscription,
} from './events/calendarSubscriptions';
import { cancelEvent } from './events/cancelEvent';
import { setGroupEventsEnabled } from './events/eventSettings';
import { saveEvent } from './events/saveEvent';
import { setEventPublicPreview } from './events/setEventPublicPreview';
import { createGroup } from './groups/createGroup';
import { deleteGroup } from './groups/deleteGroup';
import { getGroupStatistics } from './groups/getGroupStatistics';
import { appointGroupAdmin, listAdminCandidates, listGroups } from './groups/groupAdministration';
import {
  acceptGroupInvitation,
  previewGroupInvitation,
} from './groups/invitations/acceptInvitation';
import {
  createGroupInvitation,
  revokeGroupInvitation,
} from './groups/invitations/manageInvitations';
import { joinGroup } from './groups/joinGroup';
import { leaveGroup, manageGroupMembers, withdrawGroupRequest } from './groups/membershipCallables';
import { saveAdmissionSettings } from './groups/saveAdmissionSettings';
import { setPostPinned } from './groups/setPostPinned';
import { setGroupArchived } from './groups/setGroupArchived';
import { setRoleTitle } from './groups/setRoleTitle';
import { listRequiredSuccessions } from './groups/successorChoices';
import { updateGroup } from './groups/updateGroup';
import { getSystemStatus } from './health/getSystemStatus';
import { endMemberships, restoreMemberships } from './lifecycle/memberships';
import { sendRenewalReminders } from './lifecycle/renewalReminders';
import { saveRenewalSettings } from './lifecycle/renewals';
import { listRefusedEntries, readInvitationSummary } from './invitations/invitationQueries';
import { sendInvitations, sendTestInvitation } from './invitations/sendInvitations';
import { setMailEnabled } from './mail/mailSettings';
import { stopMailing } from './mail/stopMailing';
import { createDownloadUrls } from './media/createDownloadUrls';
import { createUploadUrl } from './media/createUploadUrl';
import { deleteUploads } from './media/deleteUploads';
import { getProfileDefaults } from './members/getProfileDefaults';
import { saveProfile } from './members/saveProfile';
import { endGroupPause, listPausedMembers } from './moderation/groupPauses';
import { countRecentContent } from './moderation/recentContent';
import { acknowledgeSanction, sanctionMember } from './moderation/sanctionMember';
import { setGroupWritePolicy } from './moderation/setGroupWritePolicy';
import { resolveScheduledNews, saveScheduledNews } from './news/newsCallables';
import { exportNoticeReport, getNoticeSummary, readNoticeReport } from './notices/noticeReport';
import { sendNoticeReminder } from './notices/sendNotice';
import { publishPollResult } from './polls/pollTally';
import {
  orderProfileFields,
  saveProfileField,
  setProfileFieldRetired,
} from './profiles/fieldCallables';
import {
  countSharedGroups,
  getMemberDetails,
  saveMemberValues,
  setUnlisted,
} from './profiles/valueCallables';
import { registerDeviceToken } from './push/registerDeviceToken';
import { unregisterDeviceToken } from './push/unregisterDeviceToken';
import { reportContent } from './reports/reportContent';
import { resolveGroupReport } from './reports/resolveGroupReport';
import { resolveReport } from './reports/resolveReport';
import { exportRoster } from './roster/exportRoster';
import { importRoster } from './roster/importRoster';
import { previewRosterImport } from './roster/previewRosterImport';
import { readRosterWorkbook } from './roster/readRosterWorkbook';
import { removeRosterEntries } from './roster/removeRosterEntries';
import { describeRosterFile } from './roster/rosterFiles';
import { listRosterIdentities } from './roster/rosterIdentities';
import { readRoster, readRosterEntry } from './roster/rosterQueries';
import { saveRosterEntry } from './roster/saveRosterEntry';
import { exportRsvps, setCheckIn } from './rsvps/attendance';
import { deleteEventMessage, sendEventMessage } from './rsvps/eventMessages';
import { setCommentsClosed } from './threads/setCommentsClosed';

/** The handler of every contract in `callableContracts`. */
export const callableHandlers: CallableHandlers = {
  // Sign-in
  requestSignInCode,
  verifySignInCode: verifySignInCredential,
  readSignInLink,
  verifySignInLink: verifySignInCredential,
  startPasskeySignIn,
  verifyPasskeySignIn,
  startPasskeyRegistration,
  verifyPasskeyRegistration,
  listPasskeys,
  removePasskey,
  revokeOwnSessions: (context, { input, caller }) =>
    revokeSessions(context, { ...input, memberId: caller.id }, null),
  revokeMemberSessions: (context, { input, caller }) => revokeSessions(context, input, caller.id),

  // Profile and devices
  getProfileDefaults,
  saveProfile,
  registerDeviceToken,
  unregisterDeviceToken,

  // Profile fields
  saveProfileField,
  setProfileFieldRetired,
  orderProfileFields,
  saveMemberValues,
  setUnlisted,
  getMemberDetails,
  countSharedGroups,

  // Groups
  createGroup,
  updateGroup,
  setPostPinned,
  saveScheduledNews,
  resolveScheduledNews,
  getGroupStatistics,
  setGroupArchived,
  setRoleTitle,
  listGroups,
  listAdminCandidates,
  appointGroupAdmin,
  deleteGroup,
  joinGroup,
  withdrawGroupRequest,
  leaveGroup,
  manageGroupMembers,

  // Admission to groups
  saveAdmissionSettings,
  createGroupInvitation,
  revokeGroupInvitation,
  previewGroupInvitation,
  acceptGroupInvitation,

  // Chats
  createChat,
  addChatParticipants,
  removeChatParticipant,
  leaveChat: (context, { input, caller }) => leaveChat(context, input.channelId, caller.id),
  renameChat,
  getDirectChatPermission,
  repairChannel,
  setMessagePinned,
  prepareForward,

  // Events
  createCalendarSubscription,
  revokeCalendarSubscription,
  saveEvent,
  cancelEvent,
  setEventPublicPreview,
  setGroupEventsEnabled,

  // Organizers
  setCheckIn,
  exportRsvps,
  sendEventMessage,
  deleteEventMessage,

  // Media
  createUploadUrl,
  createDownloadUrls,
  deleteUploads,

  // Content and moderation
  getWriteStatus: (_context, { caller: { writingPausedUntil } }) =>
    Promise.resolve({ serverTimeMs: Date.now(), writingPausedUntil }),
  removeContent,
  setCommentsClosed,
  publishPollResult,
  reportContent,
  resolveReport,
  resolveGroupReport,
  setGroupWritePolicy,
  countRecentContent,
  sanctionMember,
  acknowledgeSanction,
  listPausedMembers,
  endGroupPause,

  // Roster
  listRosterEntries: ({ firestore }) => readRoster(firestore),
  getRosterEntry: ({ firestore }, { input }) => readRosterEntry(firestore, input),
  listRosterIdentities,
  saveRosterEntry,
  removeRosterEntries,
  readRosterWorkbook: (_context, { input }) =>
    readRosterWorkbook(Buffer.from(input.base64, 'base64')),
  describeRosterFile,
  previewRosterImport,
  importRoster,
  exportRoster,

  // Group assignments
  listAssignableGroups,
  listEntryGroups,
  setEntryGroupRole,
  setGroupDefault,

  // Invitations and bulk mail
  getInvitationSummary: ({ firestore }) => readInvitationSummary(firestore),
  listRefusedEntries: ({ firestore }) => listRefusedEntries(firestore),
  sendInvitations,
  sendTestInvitation,
  stopMailing,

  // Official notices
  getNoticeSummary,
  getNoticeReport: ({ firestore }, { input }) => readNoticeReport(firestore, input.postId),
  exportNoticeReport,
  sendNoticeReminder,
  setMailEnabled,

  // Administration
  getSystemStatus,
  saveAppearance,
  setSignUpPolicy,
  setMemberBadge,
  listRequiredSuccessions,
  suspendMembers: (context, { input, caller }) =>
    suspendMembers(context, caller.id, input.memberIds, input.successors),
  reinstateMember,

  // Address changes and renewals
  requestEmailChange,
  confirmEmailChange,
  moveAccount,
  endMemberships: (context, { input: { entryIds, ...options }, caller }) =>
    endMemberships(context, { entryIds }, { ...options, actorId: caller.id }),
  restoreMemberships: (context, { input, caller }) => restoreMemberships(context, input, caller.id),
  sendRenewalReminders,
  saveRenewalSettings,

  // Data export and deletion
  exportOwnData,
  requestDeletion: async (context, { input, caller }) => {
    await requestDeletion(context, caller.id, input.shouldDeleteContent);
  },
  cancelDeletion: (context, { caller }) => cancelDeletion(context, caller.id),
  completeDeletion: (context, { input, caller }) =>
    deleteMember(context, caller.id, input.memberId),
  getDeletionStatus,
};
