export const mail = {
  title: 'E-mail to members',
  hint: 'Reach those who don’t use the app',
  switch: {
    label: 'Send e-mails',
    enabled: 'The e-mails below go out by themselves',
    disabled: 'Off: members hear from you only in the app',
  },
  typesTitle: 'Who gets what',
  types: {
    officialNotices: {
      title: 'Official notices',
      recipients: 'Everyone on the member list who has access',
    },
    broadcasts: {
      title: 'News and new events',
      recipients:
        'Invited people who haven’t joined, and members without notifications on their phone',
    },
    unreadDigest: {
      title: 'Unread messages',
      recipients: 'At most one a day. It names the senders and quotes nothing',
    },
    weeklyDigest: {
      title: 'Weekly summary',
      recipients: 'Members who haven’t opened the app that week',
    },
  },
  footnote:
    'People can unsubscribe from each of these, apart from official notices. Sign-in codes, invitations and renewal reminders go out either way.',
} as const;
