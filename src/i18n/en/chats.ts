export const chats = {
  title: 'Chats',
  groupChat: 'Group chat',
  newMessage: 'New message',
  searchMessages: 'Search messages',
  unreadCount: '{{count}} unread',
  manyUnread: 'More than 99 unread',
  empty: {
    title: 'No chats yet',
    message: 'Say hello to another member, or join a group to chat with everyone in it.',
    action: 'Start a chat',
    allArchivedTitle: 'All your chats are archived',
  },
  emptyDetail: {
    title: 'Choose a chat',
    message: 'Pick a conversation from the list, or start a new one.',
  },
  preview: {
    draft: 'Draft: ',
    own: 'You: ',
    sender: '{{name}}: ',
    photo: 'Photo',
    video: 'Video',
    noMessages: 'No messages',
    blocked: 'Message from a blocked member',
    pending: 'Waiting to send',
    failed: 'Not sent',
  },
  archive: {
    title: 'Archived',
    archive: 'Archive',
    unarchive: 'Unarchive',
    archived: 'Chat archived',
    unarchived: 'Chat moved back to Chats',
    explanation: 'A new message moves a chat back to your list, unless the chat is muted.',
    emptyTitle: 'No archived chats',
    emptyMessage: 'Swipe a chat to the left to archive it.',
  },
  mute: {
    title: 'Mute notifications',
    mute: 'Mute',
    unmute: 'Unmute',
    muted: 'Muted',
    unmuted: 'Chat unmuted',
    mutedUntil: 'Muted until {{time}}',
    mutedForever: 'Muted until you unmute it',
    durations: { oneHour: '1 hour', eightHours: '8 hours', oneWeek: '1 week', forever: 'Forever' },
  },
  blocks: {
    title: 'Blocked members',
    block: 'Block',
    unblock: 'Unblock',
    unblockMember: 'Unblock {{name}}',
    blocked: '{{name}} is blocked',
    unblocked: '{{name}} is unblocked',
    confirmTitle: 'Block {{name}}?',
    explanation:
      'Blocked members can’t message you or add you to a group, and you get no notifications from them. Their posts, comments and group messages are collapsed. They aren’t notified.',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage: 'You can block a member from their profile or from your chat with them.',
  },
  privacy: {
    title: 'Privacy',
    directMessageAccess:
      'Admins can’t open your direct chats in Clubroom. They see a message only if it is reported to them.',
    readReceipts: 'Read receipts and typing',
    readReceiptsDescription:
      'In direct chats, let others see when you’ve read their message and when you’re typing. If you turn this off, you won’t see theirs either.',
  },
  signOut: {
    title: 'Sign out?',
    confirm: 'Sign out',
    message: 'Your drafts and saved content will be removed from this device.',
    unsentWarning_one:
      '{{count}} message hasn’t been sent yet. Signing out deletes it, along with your drafts.',
    unsentWarning_other:
      '{{count}} messages haven’t been sent yet. Signing out deletes them, along with your drafts.',
  },
} as const;
