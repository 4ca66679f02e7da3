import {
  MAX_BULK_MEMBER_COUNT,
  MAX_GROUPS_PER_MEMBER,
  MAX_PINNED_POST_COUNT,
  REQUEST_COOLDOWN_DAYS,
} from '@clubroom/domain';
import { groupAdmission } from './groupAdmission';
import { groupAudit } from './groupAudit';
import { groupOverview } from './groupOverview';
import { groupSettings } from './groupSettings';

export const groups = {
  admission: groupAdmission,
  audit: groupAudit,
  overview: groupOverview,
  settings: groupSettings,
  summary_one: '{{visibility}} · {{count}} member',
  summary_other: '{{visibility}} · {{count, number}} members',
  nameList: {
    pair: '{{first}} and {{last}}',
    remainder_one: '{{count}} other',
    remainder_other: '{{count, number}} others',
  },
  visibility: {
    public: {
      label: 'Public',
      description: 'Everyone in the organization can read the posts and join right away.',
    },
    request: {
      label: 'By request',
      description:
        'Everyone can find the group and ask to join. Only its members see the posts and chat.',
    },
    hidden: {
      label: 'Hidden',
      description:
        'Only its members know that the group exists. Its admins add or invite new members.',
    },
  },
  joinHistory: {
    whole: 'all earlier posts and the whole chat history',
    cutOff: 'all earlier posts, and the chat since {{date}}',
    hidden: 'all earlier posts, but not the earlier chat',
  },
  list: {
    title: 'Groups',
    search: 'Search groups',
    tabs: { mine: 'My groups', discover: 'Discover' },
    suggestions: 'You might like',
    seeAll: 'See all',
    newPosts: 'New posts',
    latestPost: '{{name}}: {{text}}',
    pending: 'Pending',
    declined: 'Declined',
    requestCount_one: '{{count}} request',
    requestCount_other: '{{count}} requests',
    empty: {
      search: { title: 'No groups found', message: 'Check the spelling or try another word.' },
      mine: {
        title: 'You aren’t in any groups yet',
        message: 'Find people who share your interests.',
      },
      discover: {
        title: 'No more groups to discover',
        message: 'New groups appear here when they are created.',
      },
    },
    openTab: { mine: 'Show my groups', discover: 'Discover groups' },
    searchTab: { mine: 'Search my groups', discover: 'Search in Discover' },
    selectionTitle: 'Choose a group',
    selectionMessage: 'Its posts, members and chat open here.',
  },
  page: {
    title: 'Group',
    tabs: { posts: 'Posts', files: 'Files', members: 'Members', about: 'About' },
    chat: 'Chat',
    openChat: 'Group chat',
    settings: 'Settings',
    admins_one: 'Run by {{name}}',
    admins_other: 'Run by {{name}} and others',
    newPost: 'New post',
    requestsWaiting_one: '{{count}} request to join is waiting.',
    requestsWaiting_other: '{{count}} requests to join are waiting.',
    reviewRequests: 'Review',
    widened: {
      public:
        'This group is now public. Everyone in the organization can read its posts and join. New members don’t see the earlier chat.',
      request:
        'This group is no longer hidden. Everyone can find it and ask to join. New members don’t see the earlier chat.',
    },
    unavailableTitle: 'This group isn’t available',
    unavailableMessage: 'Check the link, or look for another group.',
    browse: 'Browse groups',
  },
  pins: {
    heading: 'Pinned posts',
    pin: 'Pin to the top of the group',
    unpin: 'Unpin',
    pinned: 'Pinned to the top of the group',
    unpinned: 'Post unpinned',
    pinnedBy: 'Pinned by {{name}}',
  },
  files: {
    search: 'Search by name',
    kindLabel: 'Kind of file',
    kinds: { file: 'Documents', media: 'Photos' },
    empty: { file: 'No documents yet', media: 'No photos or videos yet' },
    emptyMessage: 'Those attached to this group’s posts are collected here.',
    noMatchesTitle: 'Nothing has this name',
    noMatchesMessage: 'Check the spelling or try part of the name.',
    showPost: 'Show the post',
  },
  about: {
    noDescription: 'This group has no description yet.',
    memberCount_one: '{{count}} member',
    memberCount_other: '{{count, number}} members',
    created: 'Created in {{date}}',
  },
  join: {
    join: 'Join group',
    joined: 'You joined {{name}}',
    requested: 'You asked to join {{name}}',
    ask: 'Ask to join',
    short: { join: 'Join', ask: 'Ask to join' },
    named: { join: 'Join {{name}}', ask: 'Ask to join {{name}}' },
    noteLabel: 'Note (optional)',
    noteHint: 'Only the group’s admins and moderators see what you write.',
    submit: {
      join: 'Join group',
      join_rules: 'Accept rules and join',
      ask: 'Send request',
      ask_rules: 'Accept rules and send',
    },
    pending: 'Your request is pending. An admin will answer it.',
    withdraw: 'Withdraw request',
    withdrawTitle: 'Withdraw your request to join {{name}}?',
    withdrawConfirm: 'Withdraw',
    declined: 'Your request was declined. You can ask again from {{date}}.',
    declineReason: 'Reason: {{reason}}',
    banned: 'An admin has banned you from this group.',
  },
  members: {
    search_one: 'Search {{count}} member',
    search_other: 'Search {{count, number}} members',
    sections: {
      admins: 'Admins',
      members: 'Members',
      newestMembers: 'Members, newest first',
      banned: 'Banned',
    },
    adminTag: 'Group admin',
    inactiveTag: 'Inactive',
    since: 'Since {{date}}',
    ownSince: 'You · since {{date}}',
    bannedOn: 'Banned on {{date}}',
    truncated: 'Search to find the members who joined earlier.',
    noMatchesTitle: 'Nobody found in this group',
    noMatchesMessage: 'Check the spelling or try part of the name.',
  },
  departure: {
    leave: {
      action: 'Leave group',
      title: 'Leave {{name}}?',
      messages: {
        public: 'Its chat will leave your list. You can join again at any time.',
        request: 'You will lose access to its posts and chat. To return, you have to ask again.',
        hidden:
          'You will no longer see this group. Only one of its admins can add or invite you again.',
      },
      historyLoss: '{{message}} If you return, you won’t see messages from before {{date}}.',
      wholeHistoryLoss: '{{message}} If you return, you won’t see the earlier chat.',
      confirm: 'Leave',
      done: 'You left {{name}}',
      successorHint: 'The member you choose becomes admin, and you leave the group.',
      successorConfirm: 'Make admin and leave',
    },
    stepDown: {
      action: 'Step down as admin',
      title: 'Step down as admin of {{name}}?',
      message: 'You stay a member. Only another admin can make you an admin again.',
      confirm: 'Step down',
      done: 'You are no longer an admin of this group',
      successorHint: 'The member you choose becomes admin in your place.',
      successorConfirm: 'Make admin and step down',
    },
    lastAdminMessage: 'You are the only admin of {{name}}. Choose who takes over.',
    soleMemberMessage:
      'You are the only member of {{name}}. Add someone who can take over, or delete the group in its settings.',
    chooseSuccessor: 'Choose a new admin',
    successorTitle: 'Make {{memberName}} admin of {{name}}?',
  },
  succession: {
    heading_one: 'This group needs a new admin',
    heading_other: 'These {{count, number}} groups need a new admin',
    successor: 'New admin: {{name}}',
    noCandidate: 'It has no other members, so an admin of the organization takes it over.',
    change: 'Change',
    changeLabel: 'Change the new admin of {{name}}',
    hiddenGroups:
      'If a hidden group that you aren’t in loses its only admin, its longest-standing member takes over.',
  },
  form: {
    name: 'Name',
    duplicateName:
      'There is already a group called {{name}}. Another name helps members tell them apart.',
    description: 'Description',
    visibility: 'Who can see this group',
  },
  create: {
    title: 'New group',
    admins: 'First admins',
    adminsHint: 'They manage the group and its members.',
    chooseAdmins: 'Choose admins',
    removeAdmin: 'Remove {{name}}',
    hiddenFromCreator:
      'You aren’t one of its admins, so you won’t see this group after creating it.',
    submit: 'Create group',
    done: '{{name}} was created',
  },
  errors: {
    ...groupAdmission.errors,
    banned_from_group: 'You can’t join this group.',
    request_cooldown: `You can ask again ${REQUEST_COOLDOWN_DAYS} days after a request is declined.`,
    group_limit_reached: `You can be in up to ${MAX_GROUPS_PER_MEMBER} groups. Leave one to join another.`,
    group_member_unavailable: 'Someone you chose can’t take this role. Choose another member.',
    group_already_created:
      'Your earlier attempt created this group, and it is already in use. Its admins can make changes in Group settings.',
    group_archived: 'This group is archived. One of its admins can reopen it.',
    group_not_empty: 'A group can be deleted only when you are its last member.',
    group_name_mismatch: 'That isn’t the name of this group.',
    too_many_pinned_posts: `A group can have ${MAX_PINNED_POST_COUNT} pinned posts. Unpin one first.`,
    visibility_conflict:
      'Another admin has just changed who can see this group. Check it and try again.',
    visibility_required: 'Choose who can see this group.',
    no_member_selected: 'Choose at least one member.',
    too_many_members_selected: `Choose up to ${MAX_BULK_MEMBER_COUNT} members.`,
  },
} as const;
