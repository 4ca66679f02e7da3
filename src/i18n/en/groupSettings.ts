import { REQUEST_COOLDOWN_DAYS } from '@clubroom/domain';

export const groupSettings = {
  title: 'Group settings',
  tabs: { overview: 'Overview', members: 'Members', requests: 'Requests', activity: 'Activity' },
  details: {
    title: 'Name, picture and visibility',
    save: 'Save changes',
    saved: 'Changes saved',
    confirmVisibility: {
      public: {
        title: 'Make {{name}} public?',
        message:
          'Everyone in the organization will be able to read all existing posts and events, and see who is in the group. Anyone can join. The chat so far stays with today’s members.\n\nThe group’s members will be notified.',
        confirm: 'Make public',
      },
      request: {
        title: 'Let everyone find {{name}}?',
        message:
          'Everyone in the organization will see its name and description, and can ask to join. Anyone you approve can read the existing posts and events. The chat so far stays with today’s members.\n\nThe group’s members will be notified.',
        confirm: 'Allow requests',
      },
      hidden: {
        title: 'Hide {{name}}?',
        message:
          'Only its members will know that the group exists. Others can get in only if an admin adds or invites them. Existing invitation links stop working.',
        confirm: 'Hide group',
      },
    },
    pendingRequests: {
      public: 'Waiting requests will be approved.',
      hidden: 'Waiting requests will be declined.',
    },
  },
  deletion: {
    action: 'Delete group',
    hint: 'Deletes its posts, events, chat and files for good.',
    unavailableHint: 'Possible once you are its only member.',
    title: 'Delete {{name}}?',
    message:
      'All of its posts, events, comments, messages and files will be deleted. This can’t be undone.',
    nameLabel: 'Type the group’s name to confirm',
    confirm: 'Delete for good',
    done: '{{name}} was deleted',
  },
  memberActions: {
    open: 'Options for {{name}}',
    since: 'In {{groupName}} since {{date}}',
    message: 'Message',
    unchanged: 'Another admin has already changed this.',
    rejected: 'This isn’t possible for {{name}} right now.',
    labels: {
      approve: 'Approve',
      decline: 'Decline',
      promote: 'Make admin',
      assignModerator: 'Make moderator',
      demote: 'Remove as admin',
      demote_moderator: 'Remove as moderator',
      remove: 'Remove from group',
      ban: 'Ban from group',
      unban: 'Unban',
    },
    confirmations: {
      remove: {
        title: 'Remove {{name}} from {{groupName}}?',
        message: 'They lose access to the chat at once. What they have written stays.',
        publicMessage:
          'What they have written stays. This group is public, so they can join again: to keep them out, ban them instead.',
        confirm: 'Remove',
      },
      ban: {
        title: 'Ban {{name}} from {{groupName}}?',
        message: 'They can’t take part, join or ask to join until an admin unbans them.',
        confirm: 'Ban',
      },
    },
    results: {
      approve: '{{name}} is now a member',
      promote: '{{name}} is now an admin',
      assignModerator: '{{name}} is now a moderator',
      demote: '{{name}} is now an ordinary member',
      remove: '{{name}} was removed',
      ban: '{{name}} was banned',
      unban: '{{name}} is no longer banned',
    },
  },
  archive: {
    action: 'Archive group',
    hint: 'Keeps everything, but nobody can write or join',
    title: 'Archive {{name}}?',
    message:
      'Its posts and chat stay readable, but nobody can write or join, and it leaves Discover. Waiting requests are declined. You can reopen it at any time.',
    confirm: 'Archive',
    done: '{{name}} is archived',
  },
  unarchive: {
    action: 'Reopen group',
    hint: 'It is archived: nobody can write or join, and its settings are locked',
    done: '{{name}} is open again',
  },
  requests: {
    asked: 'Asked {{time}}',
    asked_rules: 'Accepted the rules · asked {{time}}',
    approveMember: 'Approve {{name}}',
    declineMember: 'Decline {{name}}',
    emptyTitle: 'No requests waiting',
    emptyMessages: {
      public:
        'Anyone can join a public group. To approve members first, change its visibility under Overview.',
      request: 'You’ll get a notification when someone asks to join.',
      hidden: 'Nobody can ask to join a hidden group. Add people under Members.',
    },
    approve: {
      all: 'Approve all',
      title_one: 'Approve {{count}} request?',
      title_other: 'Approve {{count, number}} requests?',
      message: 'They will join {{name}} and see {{history}}.',
    },
    decline: {
      all: 'Decline all',
      title_one: 'Decline {{name}}’s request?',
      title_other: 'Decline {{count, number}} requests?',
      message: `They can ask again after ${REQUEST_COOLDOWN_DAYS} days.`,
      reasonLabel: 'Reason (optional)',
      reasonHint: 'They see it, without your name.',
    },
  },
  addMembers: {
    title: 'Add members',
    submit_one: 'Add {{count}} member',
    submit_other: 'Add {{count, number}} members',
    confirmTitle_one: 'Add {{count}} member to {{name}}?',
    confirmTitle_other: 'Add {{count, number}} members to {{name}}?',
    confirmMessage: '{{names}} will see {{history}}.',
    alreadyMember: 'Already in this group',
    banned: 'Banned from this group. Unban them under Members first.',
    confirm: 'Add',
  },
  bulk: {
    progress: '{{completedCount, number}} of {{totalCount, number}} done',
    add_zero: 'They are already in this group',
    add_one: '{{count}} member added',
    add_other: '{{count, number}} members added',
    approve_zero: 'These requests were already answered',
    approve_one: '{{count}} request approved',
    approve_other: '{{count, number}} requests approved',
    decline_zero: 'These requests were already answered',
    decline_one: '{{count}} request declined',
    decline_other: '{{count, number}} requests declined',
    remove_zero: 'They have already left this group',
    remove_one: '{{count}} member removed',
    remove_other: '{{count, number}} members removed',
    role_zero: 'They already have this role',
    role_one: '{{count}} role changed',
    role_other: '{{count, number}} roles changed',
    rejectedTitle_role_one: '{{count}} role couldn’t be changed',
    rejectedTitle_role_other: '{{count, number}} roles couldn’t be changed',
    rejectedMessage_role: '{{names}} can’t take this role without an active account.',
    rejectedTitle_one: '{{count}} member couldn’t be added',
    rejectedTitle_other: '{{count, number}} members couldn’t be added',
    rejectedMessage:
      '{{names}} can’t be added right now. This can happen when someone is banned from the group or is in too many groups.',
  },
} as const;
