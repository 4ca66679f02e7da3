import type { ReactElement } from 'react';
import { requireAdminRole } from '../components/admin/requireAdminRole';
import { ChatPollScreen } from '../screens/chats/ChatPollScreen/ChatPollScreen';
import { AdministrationScreen } from '../screens/admin/AdministrationScreen/AdministrationScreen';
import { DefaultGroupsScreen } from '../screens/admin/DefaultGroupsScreen/DefaultGroupsScreen';
import { InvitationFormScreen } from '../screens/admin/InvitationFormScreen/InvitationFormScreen';
import { InvitationsScreen } from '../screens/admin/InvitationsScreen/InvitationsScreen';
import { MailSettingsScreen } from '../screens/admin/MailSettingsScreen/MailSettingsScreen';
import { MemberValuesScreen } from '../screens/admin/MemberValuesScreen/MemberValuesScreen';
import { MoveAccountScreen } from '../screens/admin/MoveAccountScreen/MoveAccountScreen';
import { AppearanceScreen } from '../screens/admin/AppearanceScreen/AppearanceScreen';
import { AppointGroupAdminScreen } from '../screens/admin/AppointGroupAdminScreen/AppointGroupAdminScreen';
import { NoticeReportScreen } from '../screens/admin/NoticeReportScreen/NoticeReportScreen';
import { NoticesScreen } from '../screens/admin/NoticesScreen/NoticesScreen';
import { OrganizationAuditLogScreen } from '../screens/admin/OrganizationAuditLogScreen/OrganizationAuditLogScreen';
import { OrganizationGroupsScreen } from '../screens/admin/OrganizationGroupsScreen/OrganizationGroupsScreen';
import { ProfileFieldFormScreen } from '../screens/admin/ProfileFieldFormScreen/ProfileFieldFormScreen';
import { ProfileFieldsScreen } from '../screens/admin/ProfileFieldsScreen/ProfileFieldsScreen';
import { RenewalsScreen } from '../screens/admin/RenewalsScreen/RenewalsScreen';
import { ReportContentScreen } from '../screens/admin/ReportContentScreen/ReportContentScreen';
import { ReportsScreen } from '../screens/admin/ReportsScreen/ReportsScreen';
import { RosterEntryFormScreen } from '../screens/admin/RosterEntryFormScreen/RosterEntryFormScreen';
import { RosterEntryScreen } from '../screens/admin/RosterEntryScreen/RosterEntryScreen';
import { RosterImportScreen } from '../screens/admin/RosterImportScreen/RosterImportScreen';
import { RosterScreen } from '../screens/admin/RosterScreen/RosterScreen';
import { SystemStatusScreen } from '../screens/admin/SystemStatusScreen/SystemStatusScreen';
import { ChangeEmailScreen } from '../screens/auth/ChangeEmailScreen/ChangeEmailScreen';
import { PasskeysScreen } from '../screens/auth/PasskeysScreen/PasskeysScreen';
import { AddChatParticipantsScreen } from '../screens/chats/AddChatParticipantsScreen/AddChatParticipantsScreen';
import { ArchivedChatsScreen } from '../screens/chats/ArchivedChatsScreen/ArchivedChatsScreen';
import { BlockedMembersScreen } from '../screens/chats/BlockedMembersScreen/BlockedMembersScreen';
import { ChatInfoScreen } from '../screens/chats/ChatInfoScreen/ChatInfoScreen';
import { ChatsScreen } from '../screens/chats/ChatsScreen/ChatsScreen';
import { ConversationScreen } from '../screens/chats/ConversationScreen/ConversationScreen';
import { GroupChatMembersScreen } from '../screens/chats/GroupChatMembersScreen/GroupChatMembersScreen';
import { NewChatScreen } from '../screens/chats/NewChatScreen/NewChatScreen';
import { ForwardScreen } from '../screens/chats/ForwardScreen/ForwardScreen';
import { NewMessageScreen } from '../screens/chats/NewMessageScreen/NewMessageScreen';
import { PrivacySettingsScreen } from '../screens/chats/PrivacySettingsScreen/PrivacySettingsScreen';
import { SharedContentScreen } from '../screens/chats/SharedContentScreen/SharedContentScreen';
import { DataDeletionScreen } from '../screens/deletion/DataDeletionScreen/DataDeletionScreen';
import { DeletionRequestsScreen } from '../screens/deletion/DeletionRequestsScreen/DeletionRequestsScreen';
import { CalendarSubscriptionScreen } from '../screens/events/CalendarSubscriptionScreen/CalendarSubscriptionScreen';
import { CreateEventScreen } from '../screens/events/CreateEventScreen/CreateEventScreen';
import { EditEventScreen } from '../screens/events/EditEventScreen/EditEventScreen';
import { RsvpListScreen } from '../screens/events/RsvpListScreen/RsvpListScreen';
import { EventCommentsScreen } from '../screens/events/EventCommentsScreen/EventCommentsScreen';
import { EventDetailScreen } from '../screens/events/EventDetailScreen/EventDetailScreen';
import { EventsScreen } from '../screens/events/EventsScreen/EventsScreen';
import { FeedScreen } from '../screens/feed/FeedScreen/FeedScreen';
import { PostComposerScreen } from '../screens/feed/PostComposerScreen/PostComposerScreen';
import { PostDetailScreen } from '../screens/feed/PostDetailScreen/PostDetailScreen';
import { ScheduledNewsScreen } from '../screens/feed/ScheduledNewsScreen/ScheduledNewsScreen';
import { AcceptInvitationScreen } from '../screens/groups/AcceptInvitationScreen/AcceptInvitationScreen';
import { AddGroupMembersScreen } from '../screens/groups/AddGroupMembersScreen/AddGroupMembersScreen';
import { AssignGroupRoleScreen } from '../screens/groups/AssignGroupRoleScreen/AssignGroupRoleScreen';
import { CreateGroupScreen } from '../screens/groups/CreateGroupScreen/CreateGroupScreen';
import { GroupAdmissionScreen } from '../screens/groups/GroupAdmissionScreen/GroupAdmissionScreen';
import { GroupDetailsScreen } from '../screens/groups/GroupDetailsScreen/GroupDetailsScreen';
import { GroupInvitationsScreen } from '../screens/groups/GroupInvitationsScreen/GroupInvitationsScreen';
import { GroupReportsScreen } from '../screens/groups/GroupReportsScreen/GroupReportsScreen';
import { GroupLeadersScreen } from '../screens/groups/GroupLeadersScreen/GroupLeadersScreen';
import { GroupScreen } from '../screens/groups/GroupScreen/GroupScreen';
import { GroupSettingsScreen } from '../screens/groups/GroupSettingsScreen/GroupSettingsScreen';
import { GroupsScreen } from '../screens/groups/GroupsScreen/GroupsScreen';
import { GroupSuccessorScreen } from '../screens/groups/GroupSuccessorScreen/GroupSuccessorScreen';
import { GroupWritePolicyScreen } from '../screens/groups/GroupWritePolicyScreen/GroupWritePolicyScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen/InboxScreen';
import { PdfViewerScreen } from '../screens/media/PdfViewerScreen/PdfViewerScreen';
import { PhotoViewerScreen } from '../screens/media/PhotoViewerScreen/PhotoViewerScreen';
import { VideoViewerScreen } from '../screens/media/VideoViewerScreen/VideoViewerScreen';
import { DirectoryScreen } from '../screens/members/DirectoryScreen/DirectoryScreen';
import { EditProfileScreen } from '../screens/members/EditProfileScreen/EditProfileScreen';
import { MemberProfileScreen } from '../screens/members/MemberProfileScreen/MemberProfileScreen';
import { MyCodeScreen } from '../screens/members/MyCodeScreen/MyCodeScreen';
import { OwnProfileScreen } from '../screens/members/OwnProfileScreen/OwnProfileScreen';
import { UnsentScreen } from '../screens/outbox/UnsentScreen/UnsentScreen';
import { NotificationSettingsScreen } from '../screens/push/NotificationSettingsScreen/NotificationSettingsScreen';
import { ChatSearchScreen } from '../screens/search/ChatSearchScreen/ChatSearchScreen';
import { SearchScreen } from '../screens/search/SearchScreen/SearchScreen';
import type { RouteLayout } from './RouteLayout';
import {
  ChatSelectionPrompt,
  EventSelectionPrompt,
  GroupSelectionPrompt,
  InboxSelectionPrompt,
  MemberSelectionPrompt,
  MessageSelectionPrompt,
  PostSelectionPrompt,
  ResultSelectionPrompt,
  SettingSelectionPrompt,
} from './selectionPrompts';

const FULL_SCREEN = { pane: 'full', isTabBarHidden: true } as const;
const FORM = { pane: 'detail', isTabBarHidden: true, isCancellable: true } as const;

/** Every route. Its parameters are those of its component's `ScreenProps`. */
export const routeDefinitions = {
  // Feed
  Feed: {
    component: FeedScreen,
    overview: ['nextEvents', 'newMembers', 'suggestedGroups'],
    pane: 'list',
    emptyDetail: PostSelectionPrompt,
  },
  Inbox: {
    component: InboxScreen,
    overview: ['nextEvents', 'myGroups'],
    pane: 'list',
    emptyDetail: InboxSelectionPrompt,
  },
  PostDetail: {
    component: PostDetailScreen,
    pane: 'detail',
    isTabBarHidden: true,
    link: { path: 'posts/:postId', tab: 'FeedTab' },
  },
  PostComposer: { ...FORM, component: PostComposerScreen },
  ScheduledNews: { component: requireAdminRole(ScheduledNewsScreen), pane: 'detail' },
  Search: { component: SearchScreen, pane: 'list', emptyDetail: ResultSelectionPrompt },

  // Members
  Directory: {
    component: DirectoryScreen,
    overview: ['newMembers', 'admins', 'suggestedGroups'],
    pane: 'list',
    emptyDetail: MemberSelectionPrompt,
    link: { path: 'members', tab: 'FeedTab' },
  },
  MemberProfile: {
    component: MemberProfileScreen,
    pane: 'detail',
    link: { path: 'members/:memberId', tab: 'FeedTab' },
  },
  OwnProfile: {
    component: OwnProfileScreen,
    overview: ['myGroups', 'admins', 'nextEvents'],
    pane: 'list',
    emptyDetail: SettingSelectionPrompt,
  },
  EditProfile: { ...FORM, component: EditProfileScreen },
  MyCode: { component: MyCodeScreen, pane: 'detail' },

  // Groups
  Groups: {
    component: GroupsScreen,
    overview: ['nextEvents', 'newMembers'],
    pane: 'list',
    emptyDetail: GroupSelectionPrompt,
    link: { path: 'groups', tab: 'GroupsTab' },
  },
  Group: {
    component: GroupScreen,
    pane: 'detail',
    link: { path: 'groups/:groupId', tab: 'GroupsTab' },
  },
  GroupSettings: { component: GroupSettingsScreen, pane: 'detail' },
  GroupDetails: { ...FORM, component: GroupDetailsScreen },
  GroupAdmission: { ...FORM, component: GroupAdmissionScreen },
  GroupInvitations: { component: GroupInvitationsScreen, pane: 'detail' },
  AcceptInvitation: {
    component: AcceptInvitationScreen,
    pane: 'detail',
    link: { path: 'invitations/:secret', tab: 'GroupsTab' },
  },
  CreateGroup: { ...FORM, component: CreateGroupScreen },
  AddGroupMembers: { ...FORM, component: AddGroupMembersScreen },
  GroupLeaders: { component: GroupLeadersScreen, pane: 'detail' },
  AssignGroupRole: { ...FORM, component: AssignGroupRoleScreen },
  GroupSuccessor: { ...FORM, component: GroupSuccessorScreen },
  GroupWritePolicy: { component: GroupWritePolicyScreen, pane: 'detail' },
  GroupReports: { component: GroupReportsScreen, pane: 'detail' },

  // Chats
  Chats: {
    component: ChatsScreen,
    overview: ['newMembers', 'admins', 'myGroups'],
    pane: 'list',
    emptyDetail: ChatSelectionPrompt,
    link: { path: 'chats', tab: 'ChatsTab' },
  },
  ArchivedChats: { component: ArchivedChatsScreen, pane: 'list', emptyDetail: ChatSelectionPrompt },
  NewMessage: { ...FORM, component: NewMessageScreen },
  NewChat: { ...FORM, component: NewChatScreen },
  ChatInfo: { component: ChatInfoScreen, pane: 'detail', isTabBarHidden: true },
  AddChatParticipants: { ...FORM, component: AddChatParticipantsScreen },
  GroupChatMembers: { component: GroupChatMembersScreen, pane: 'detail', isTabBarHidden: true },
  SharedContent: { component: SharedContentScreen, pane: 'detail', isTabBarHidden: true },
  NotificationSettings: { component: NotificationSettingsScreen, pane: 'detail' },
  PrivacySettings: { component: PrivacySettingsScreen, pane: 'detail' },
  BlockedMembers: { component: BlockedMembersScreen, pane: 'detail' },
  Conversation: {
    component: ConversationScreen,
    pane: 'detail',
    isTabBarHidden: true,
    link: { path: 'chats/:channelId/:messageId?', tab: 'ChatsTab' },
  },
  ChatPoll: { ...FORM, component: ChatPollScreen },
  Forward: { ...FORM, component: ForwardScreen },
  ChatSearch: { component: ChatSearchScreen, pane: 'list', emptyDetail: MessageSelectionPrompt },

  // Events
  Events: {
    component: EventsScreen,
    overview: ['nextEvents'],
    hasPhoneOverview: true,
    pane: 'list',
    emptyDetail: EventSelectionPrompt,
  },
  EventDetail: {
    component: EventDetailScreen,
    pane: 'detail',
    link: { path: 'events/:eventId', tab: 'EventsTab' },
  },
  EventComments: { component: EventCommentsScreen, pane: 'detail', isTabBarHidden: true },
  RsvpList: { component: RsvpListScreen, pane: 'detail' },
  CreateEvent: { ...FORM, component: CreateEventScreen },
  EditEvent: { ...FORM, component: EditEventScreen },
  CalendarSubscription: { component: CalendarSubscriptionScreen, pane: 'detail' },

  // Media
  PhotoViewer: { ...FULL_SCREEN, component: PhotoViewerScreen },
  VideoViewer: { ...FULL_SCREEN, component: VideoViewerScreen },
  PdfViewer: { ...FULL_SCREEN, component: PdfViewerScreen },

  // Account
  Unsent: { component: UnsentScreen, pane: 'detail' },
  ChangeEmail: { component: ChangeEmailScreen, pane: 'detail', isTabBarHidden: true },
  Passkeys: { component: PasskeysScreen, pane: 'detail' },
  DataDeletion: { component: DataDeletionScreen, pane: 'detail' },
  DeletionRequests: { component: requireAdminRole(DeletionRequestsScreen), pane: 'detail' },

  // Administration
  Administration: { component: requireAdminRole(AdministrationScreen), pane: 'detail' },
  Appearance: { ...FORM, component: requireAdminRole(AppearanceScreen) },
  Roster: { component: requireAdminRole(RosterScreen), pane: 'detail' },
  RosterEntry: { component: requireAdminRole(RosterEntryScreen), pane: 'detail' },
  MoveAccount: { ...FORM, component: requireAdminRole(MoveAccountScreen) },
  Renewals: { component: requireAdminRole(RenewalsScreen), pane: 'detail', isTabBarHidden: true },
  RosterEntryForm: { ...FORM, component: requireAdminRole(RosterEntryFormScreen) },
  RosterImport: {
    component: requireAdminRole(RosterImportScreen),
    pane: 'detail',
    isTabBarHidden: true,
  },
  DefaultGroups: { component: requireAdminRole(DefaultGroupsScreen), pane: 'detail' },
  MailSettings: { component: requireAdminRole(MailSettingsScreen), pane: 'detail' },
  Notices: { component: requireAdminRole(NoticesScreen), pane: 'detail' },
  NoticeReport: { component: requireAdminRole(NoticeReportScreen), pane: 'detail' },
  Invitations: { component: requireAdminRole(InvitationsScreen), pane: 'detail' },
  InvitationForm: { ...FORM, component: requireAdminRole(InvitationFormScreen) },
  ProfileFields: { component: requireAdminRole(ProfileFieldsScreen), pane: 'detail' },
  ProfileFieldForm: { ...FORM, component: requireAdminRole(ProfileFieldFormScreen) },
  MemberValues: { ...FORM, component: requireAdminRole(MemberValuesScreen) },
  OrganizationGroups: { component: requireAdminRole(OrganizationGroupsScreen), pane: 'detail' },
  AppointGroupAdmin: { ...FORM, component: requireAdminRole(AppointGroupAdminScreen) },
  OrganizationAuditLog: { component: requireAdminRole(OrganizationAuditLogScreen), pane: 'detail' },
  SystemStatus: { component: requireAdminRole(SystemStatusScreen), pane: 'detail' },
  Reports: { component: requireAdminRole(ReportsScreen), pane: 'detail' },
  ReportContent: { ...FORM, component: ReportContentScreen },
} satisfies Record<string, RouteLayout & { component: (props: never) => ReactElement | null }>;

declare global {
  /** Global, so that `StackParamList` derives from it without an import against the layer order. */
  type RouteDefinitions = typeof routeDefinitions;
}

const routeLayouts: Record<string, RouteLayout | undefined> = routeDefinitions;

export function getRouteLayout(routeName: string): RouteLayout {
  return routeLayouts[routeName] ?? { pane: 'list' };
}
