export const reports = {
  title: 'Reports',
  contentTypes: {
    post: 'Post',
    comment: 'Comment',
    message: 'Message',
    profile: 'Profile',
    chat: 'Chat name',
  },
  reasons: {
    spam: 'Spam or scam',
    harassment: 'Harassment or hate',
    inappropriate: 'Inappropriate content',
    impersonation: 'Impersonation',
    other: 'Something else',
  },
  form: {
    titles: {
      post: 'Report post',
      comment: 'Report comment',
      message: 'Report message',
      profile: 'Report profile',
      chat: 'Report chat name',
    },
    notice:
      'Organization admins will see your name, your reason and a copy of what you report. The person you report isn’t told.',
    revisionNotice:
      'The copy includes anything edited out or deleted in the last {{dayCount}} days.',
    soleAdminNotice:
      '{{name}} is the only admin and can’t see this report, so it waits until there is a second one. For help sooner, block them from their profile, or write to {{organizationName}} at {{supportEmail}}.',
    reason: 'What’s wrong?',
    details: 'Anything to add? (optional)',
    organizationOnly: 'Send to the organization’s admins only',
    groupIncluded:
      'Otherwise this group’s admins and moderators also see your reason and note, but not your name.',
    groupExcluded: 'This group’s admins and moderators won’t be told.',
    submit: 'Send report',
    sent: 'Thank you. Your report was sent to the admins.',
  },
  open: {
    tab: 'Open',
    empty: 'No open reports',
    emptyHint: 'When a member reports something, it appears here and you get a notification.',
  },
  resolved: {
    tab: 'Resolved',
    empty: 'No resolved reports',
    emptyHint: 'Once a report is dealt with, you can look it up here for {{dayCount}} days.',
  },
  versions: {
    earlier: 'Earlier version · {{date}}, {{time}}',
    edited: 'After the last edit',
    deleted: 'Before it was deleted',
    empty: 'No text or attachments',
  },
  outcomes: {
    dismissed: '{{name}} dismissed this report · {{time}}',
    removed: '{{name}} removed the content · {{time}}',
    suspended: '{{name}} suspended the author · {{time}}',
    removedAndSuspended: '{{name}} removed the content and suspended the author · {{time}}',
  },
  profilePhoto: 'Reported profile photo',
  reportedBy: 'Reported by {{name}} · {{time}}',
  dismiss: 'Dismiss',
  dismissTitle: 'Dismiss this report about {{name}}?',
  dismissMessage: 'The content stays, and the report is kept under Resolved for {{dayCount}} days.',
  dismissed: 'Report dismissed',
  takeAction: 'Take action',
  removals: {
    post: 'Remove post',
    comment: 'Remove comment',
    message: 'Remove message',
    chat: 'Remove chat name',
    profile: 'Remove photo and bio',
  },
  removeTitle: '{{action}} from {{name}}?',
  removeMessage: 'It is removed for everyone and can’t be restored.',
  removed: 'Content removed',
  suspend: 'Suspend author',
  removeAndSuspend: 'Remove and suspend',
  removeAndSuspendMessage:
    'The content is removed for everyone and can’t be restored. They lose access until an admin reinstates them.',
} as const;
