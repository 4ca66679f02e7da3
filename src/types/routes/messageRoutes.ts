export type MessageRoutes = {
  /** With `messageId`, the conversation opens at that message and marks it. */
  Conversation: { channelId: string; messageId?: string };
};
