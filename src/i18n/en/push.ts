export const push = {
  androidChannelName: 'Messages and updates',
  androidFallbackChannelName: 'Not in use',
  title: 'Notification settings',
  prompt: {
    message: 'Get notified about new messages.',
    notNow: 'Not now',
  },
  permission: {
    undetermined: 'Notifications are off on this device.',
    denied: 'Notifications for Clubroom are turned off in your device’s settings.',
    turnOn: 'Turn on',
    openSettings: 'Open settings',
  },
  sections: { chats: 'Chats', groups: 'Groups and posts', organization: 'Organization' },
  columns: {
    notificationPreferences: { title: 'Push', switch: '{{kind}} by push' },
    emailPreferences: { title: 'E-mail', switch: '{{kind}} by e-mail' },
  },
  footnotes: {
    chats: 'You get at most one e-mail a day, and only about messages you haven’t read.',
    organization: 'News and new events come by e-mail when no push can reach you.',
    mailDisabled: 'Your organization doesn’t send these e-mails at the moment.',
  },
  previews: {
    label: 'Message previews',
    description: 'Show in a push what a message says. Hidden groups never show it.',
  },
  kinds: {
    directMessages: { label: 'Direct messages', description: 'Chats with one or several people' },
    groupMessages: { label: 'Group messages', description: 'Messages in your groups’ chats' },
    mentions: {
      label: 'Mentions',
      description: 'When someone names you with @, or replies to you',
    },
    groupActivity: {
      label: 'Group activity',
      description: 'Join requests, approvals and changes to your role',
    },
    posts: { label: 'Posts', description: 'New posts in your groups' },
    comments: { label: 'Comments', description: 'On your posts and events, and those you follow' },
    news: { label: 'News', description: 'Announcements for all members' },
    events: { label: 'Events', description: 'New events, and changes to those you may attend' },
    weeklySummary: {
      label: 'Weekly summary',
      description: 'When you haven’t opened the app for a week',
    },
    administration: { label: 'Administration', description: 'Reports and deletion requests' },
  },
} as const;
