export type ChatRoutes = {
  Chats: undefined;
  ArchivedChats: undefined;
  NewMessage: undefined;
  NotificationSettings: undefined;
  PrivacySettings: undefined;
  BlockedMembers: undefined;
};
