import {
  MAX_BULK_MEMBER_COUNT,
  MAX_GROUPS_PER_MEMBER,
  REQUEST_COOLDOWN_DAYS,
} from '@clubroom/domain';

export const groups = {
  errors: {
    banned_from_group: 'You can’t join this group.',
    request_cooldown: `You can ask again ${REQUEST_COOLDOWN_DAYS} days after a request is declined.`,
    group_limit_reached: `You can be in up to ${MAX_GROUPS_PER_MEMBER} groups. Leave one to join another.`,
    group_member_unavailable: 'Someone you chose can’t take this role. Choose another member.',
    group_not_empty: 'A group can be deleted only when you are its last member.',
    group_name_mismatch: 'That isn’t the name of this group.',
    visibility_conflict:
      'Another admin has just changed who can see this group. Check it and try again.',
    visibility_required: 'Choose who can see this group.',
    no_member_selected: 'Choose at least one member.',
    too_many_members_selected: `Choose up to ${MAX_BULK_MEMBER_COUNT} members.`,
  },
} as const;
