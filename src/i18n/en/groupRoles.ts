export const groupRoles = {
  title: 'Admins and moderators',
  aboutTitle: 'Who runs this group',
  nameWithTitle: '{{name}} ({{title}})',
  admin: {
    tag: 'Group admin',
    description: 'Admins can do everything, including settings and roles.',
    add: 'Add an admin',
  },
  moderator: {
    tag: 'Moderator',
    description:
      'Moderators answer requests and reports, and keep order. They can’t change settings or roles.',
    add: 'Add a moderator',
  },
  noCandidatesTitle: 'Nobody to choose yet',
  noCandidatesMessage: 'Add members to the group first.',
  appointed_one: 'The organization has appointed {{names}} as an admin of this group.',
  appointed_other: 'The organization has appointed {{names}} as admins of this group.',
  titleForm: {
    add: 'Add a title',
    change: 'Change title',
    heading: 'Title for {{name}}',
    label: 'Title',
    hint: 'Such as Chair or Treasurer. Everyone who can see the group sees it. Leave it empty for no title.',
    save: 'Save title',
  },
} as const;

export const groupAdministration = {
  title: 'Groups',
  hint: 'See who runs them',
  summary_one: '{{count}} group and who runs it',
  summary_other: '{{count, number}} groups and who runs them',
  summary_zero: 'No groups yet',
  count_one: '{{count}} group',
  count_other: '{{count, number}} groups',
  admins: 'Run by {{names}}',
  noActiveAdmin: 'No active admin',
  lastActivity: 'Last activity: {{date}}',
  noActivity: 'No posts or messages yet',
  hiddenGroups: 'Hidden groups are listed only if you are in them.',
  emptyTitle: 'No groups yet',
  emptyMessage: 'In the Groups tab, create one for each chapter, committee or interest.',
  open: 'Open group',
  appoint: {
    title: 'Appoint an admin',
    confirmMessage:
      'Its other admins stay. The group’s members are told, and this is recorded in the activity log.',
    confirm: 'Appoint',
    emptyMessage: 'This group has no members besides its admins.',
  },
} as const;
