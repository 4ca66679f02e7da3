export const calendarSubscription = {
  title: 'Calendar subscription',
  offer: {
    title: 'See events in your own calendar',
    message:
      'Connect once, and the events of the organization and your groups appear there and stay up to date.',
    action: 'Connect my calendar',
  },
  choose: 'Which calendar do you use?',
  apple: { title: 'Apple Calendar', hint: 'Opens it and asks you to subscribe' },
  google: {
    title: 'Google Calendar',
    steps:
      '1. Send the link to yourself.\n2. On a computer, open calendar.google.com.\n3. Beside “Other calendars”, choose + and “From URL”.\n4. Paste the link.',
  },
  outlook: {
    title: 'Outlook',
    steps:
      '1. Send the link to yourself.\n2. On a computer, open your Outlook calendar in the browser.\n3. Choose “Add calendar” and “Subscribe from web”.\n4. Paste the link.',
  },
  webHint: 'Set it up once on a computer',
  send: 'Send the link',
  shareText: 'My private calendar link',
  updateHint:
    'A change can take up to a day to reach your calendar. Events of hidden groups stay in this app.',
  link: 'Your private link',
  privacyHint:
    'Anyone who has it can see your events, so keep it to yourself. “Sign out everywhere” also turns it off.',
  copy: 'Copy link',
  copied: 'Link copied',
  revoke: {
    action: 'Turn off this link',
    title: 'Turn off this link?',
    message:
      'The events disappear from every calendar that uses it. You can connect again with a new link.',
    confirm: 'Turn off',
    done: 'The link no longer works',
  },
} as const;
