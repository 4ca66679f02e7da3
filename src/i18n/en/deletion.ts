export const deletion = {
  title: 'Request data deletion',
  intro:
    'Your account is deleted within {{dayCount}} days, and we e-mail you when it’s done. You can cancel until then.',
  deleted: {
    title: 'What is deleted',
    profile: 'Your profile and photo',
    signIn: 'Your sign-in, passkeys and entry in the member list',
    activity: 'Your group memberships, answers to events and reactions',
    settings: 'Your settings, blocks and notifications',
  },
  kept: {
    title: 'What stays',
    content: 'Your posts, comments and messages, shown as “Former member”',
    placeholders: 'Only a note where each post, comment or message was removed',
  },
  dataExport: {
    title: 'Download my data',
    hint: 'Your profile, posts and messages, as a file',
    about:
      'Your data at {{organizationName}} on {{time}}. The links to your photos and files, under “downloadUrls”, work for one hour. Download your data again for new ones.',
  },
  deleteContent: 'Also delete my posts, comments and messages',
  submit: 'Request deletion',
  confirmTitle: 'Delete the account {{email}}?',
  confirmMessage: '{{contentOutcome}} Once it’s done, this can’t be undone.',
  contentDeleted: 'Your posts, comments and messages will be deleted too.',
  contentKept: 'Your posts, comments and messages will stay, shown as “Former member”.',
  pending: {
    tag: 'Deletion pending',
    title: 'Your data will be deleted by\n{{date}}',
    message: 'An admin may do it sooner. We’ll e-mail {{email}} when it’s done.',
    requestedOn: 'Requested on {{date}}',
    cancel: 'Cancel request',
    cancelled: 'Your request was cancelled. Your account stays.',
  },
  queue: {
    title: 'Deletion requests',
    hint: 'A request that nobody carries out is completed automatically on its last day.',
    empty: 'No deletion requests',
    emptyHint: 'When a member asks for their data to be deleted, you get a notification.',
    daysLeft_zero: 'Due today',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
    withContent: 'Also deletes their posts, comments and messages.',
    withoutContent: 'Their posts, comments and messages stay, shown as “Former member”.',
    unnamedMember: 'Account without a profile',
    complete: 'Delete now',
    resume: 'Finish deleting',
    confirmTitle: 'Delete the data of {{name}}?',
    confirmMessage: '{{contentOutcome}} This can’t be undone.',
    completed: 'The data was deleted',
  },
  errors: {
    deletion_started: 'This account is already being deleted, and that can’t be stopped.',
    confirmation_undelivered:
      'The data is deleted, but the confirmation e-mail couldn’t be sent. Clubroom keeps only the address and keeps trying until the due date.',
  },
} as const;
