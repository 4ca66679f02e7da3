export const assignments = {
  roles: { member: 'Member', moderator: 'Moderator', admin: 'Admin' },
  noGroups: 'No groups to choose from',
  noGroupsHint: 'You can choose public groups, imported groups and groups that you run.',
  entry: {
    title: 'Groups',
    hint: 'They join these when they set up their profile',
    add: 'Add to a group',
    remove: 'Remove from this group',
  },
  defaults: {
    title: 'Default groups',
    hint: 'Groups that every new member joins',
    message:
      'Every new member joins these groups when they set up their profile, and can leave them later. People who are already here aren’t added.',
  },
  step: {
    title: 'Set up your groups',
    message_one: 'Your file names 1 group. People who aren’t here yet join it when they arrive.',
    message_other:
      'Your file names {{count}} groups. People who aren’t here yet join theirs when they arrive.',
    visibility: 'Who can see the new groups?',
    admins: 'Admins of all the new groups',
    adminsHint: 'Add a group’s own admins below.',
    newGroups: 'New groups',
    existingGroups: 'Existing groups',
    people_one: '1 person',
    people_other: '{{count, number}} people',
    skipped: 'Group left out',
    unavailable: 'Nobody is added. This group is archived, or only its own admins can add people.',
    addAdmin: 'Add admin',
    rowAdmins: 'Run by {{names}}',
    chooseRowAdmins: 'Add admin to {{name}}',
    rowAdminsHint: 'Those you tick become admins of this group as soon as they have a profile.',
    continue_zero: 'Continue',
    continue_one: 'Continue with 1 new group',
    continue_other: 'Continue with {{count}} new groups',
  },
  changes: {
    addedGroupNames: 'Joins {{names}}',
    removedGroupNames: 'No longer joins {{names}}',
    value: '{{label}}: {{value}}',
  },
  setup: {
    prefilled: 'We filled these in from the member list. Change or clear whatever you like.',
    title: 'What other members will see',
    groups: 'You will join {{names}}.',
    publish: 'Publish profile',
  },
  errors: {
    too_many_import_groups:
      'This file names more than 200 groups. Check which column you chose for Groups.',
    profile_exists: 'This person has now set up their profile. Add them from the group instead.',
  },
} as const;
