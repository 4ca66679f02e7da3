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
    title: 'Which groups do you want?',
    message_one: 'Your file names 1 group. People join it when they first sign in.',
    message_other: 'Your file names {{count}} groups. People join theirs when they first sign in.',
    sections: { new: 'New groups', existing: 'Existing groups' },
    people_one: '1 person',
    people_other: '{{count}} people',
    unavailable: 'Nobody is added. This group is archived, or only its own admins can add people.',
    visibility: 'Who can see the new groups?',
    admins: 'Admins of all new groups',
    rowAdmins: 'Admin: {{names}}',
    chooseRowAdmins: 'Choose admins of {{name}}',
    rowAdminsHint: 'They become admins of this group when they first sign in.',
    continue: 'Continue',
    continueWithGroups_one: 'Continue with 1 new group',
    continueWithGroups_other: 'Continue with {{count}} new groups',
  },
  changes: { added: 'Joins {{names}}', removed: 'No longer joins {{names}}' },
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
