export const invitations = {
  title: 'Invitations',
  hint: 'Progress and refused addresses',
  done: 'Done',
  notNow: 'Not now',
  joined: {
    total_one: 'of {{totalCount, number}} has joined',
    total_other: 'of {{totalCount, number}} have joined',
    statuses: {
      joined: 'In the app',
      sent: 'Invited by e-mail',
      queued: 'Waiting to be sent',
      uninvited: 'Not invited yet',
      refused: 'Address refused',
    },
    reminderHint: 'You can remind people a day after their last e-mail.',
  },
  invitation: {
    title: 'Invite members',
    heading: 'Invite them to the app',
    submit_one: 'Invite 1 person',
    submit_other: 'Invite {{count, number}} people',
    defaultMessage:
      '{{organizationName}} now has its own app. It’s where you’ll find our news, events and groups, and the other members. We look forward to seeing you there!',
    emptyTitle: 'Everyone has been invited',
  },
  invitationReminder: {
    title: 'Send a reminder',
    heading: 'Remind those who haven’t joined',
    submit_one: 'Remind 1 person',
    submit_other: 'Remind {{count, number}} people',
    defaultMessage:
      'We’d still love to see you in the {{organizationName}} app. Joining takes about two minutes.',
    emptyTitle: 'Nobody needs a reminder now',
  },
  form: {
    explanation: 'Each person gets their own e-mail. Nothing is sent until you say so.',
    message: 'Your message',
    additions:
      'We add their name, links to the app stores, and a link that fills in their address.',
    sendTest: 'Send me a test',
    testSent: 'Test sent to {{email}}',
  },
  progress: {
    types: {
      news: 'News',
      eventCreated: 'A new event',
      invitation: 'Invitations',
      invitationReminder: 'Reminders to join',
      officialNotice: 'Official notice',
      noticeReminder: 'Reminders of a notice',
      renewalReminder: 'Reminders to renew',
    },
    states: {
      sending: 'Sending',
      waiting: 'Waiting',
      stopped: 'Stopped',
      finished: 'Finished',
    },
    preparing: 'Preparing…',
    sent: '{{sentCount, number}} of {{recipientCount, number}} sent',
    refused: '{{count, number}} refused',
    skipped: '{{count, number}} not sent',
    hints: {
      sending: 'Sending goes on by itself, so you can close the app.',
      dailyLimit:
        'Your mail server’s daily limit is reached. The rest go out by themselves, from tomorrow. Sign-in codes still work.',
      outage: 'Your mail server isn’t taking e-mail. We try again every 10 minutes.',
    },
    stop: 'Stop sending',
    stopTitle: 'Stop sending?',
    stopMessage:
      'Those who are still waiting won’t get this e-mail. You can send it to them later.',
  },
  refused: {
    title: 'Refused addresses',
    hint: 'Your mail server refused these. Open one to correct it and invite that person again. Anyone who has joined changes their own, under Profile.',
  },
  entry: {
    title: 'Invitation',
    invite: 'Send an invitation',
    inviteAgain: 'Send the invitation again',
    sentAt: 'Sent on {{date}}',
    queued: 'The invitation is on its way',
  },
  checklist: {
    title: 'Set up {{organizationName}}',
    completedTitle: 'Everything is set up',
    progress: '{{doneCount}} of {{stepCount}}',
    done: 'Done',
    hide: 'Hide the checklist',
    hidden: 'Checklist hidden',
    steps: {
      brand: 'Add your logo and colour',
      roster: 'Import your members',
      invitations: 'Send the invitations',
      mail: 'Turn on e-mail to members',
      welcome: 'Write a welcome',
      secondAdmin: 'Name a second admin',
    },
  },
} as const;
