import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  EMAIL_UNDO_PERIOD_DAYS,
  RENEWAL_PERIOD_DAYS,
} from '@clubroom/domain';

export const lifecycle = {
  statuses: {
    due: 'Due',
    overdue: 'Overdue',
    lapsed: 'Lapsed',
    left: 'Left',
    deceased: 'Deceased',
  },
  newEmail: 'New e-mail address',
  email: {
    current: 'You sign in with',
    introduction: 'Have a new address? You keep your profile, groups and chats.',
    hint: 'We’ll send a code there, to check that it’s yours.',
    sent: `We’ve sent an ${EMAIL_CODE_LENGTH}-digit code to {{email}}. Enter it within ${EMAIL_CODE_LIFETIME_MINUTES} minutes. If it doesn’t arrive, check the address and your spam folder.`,
    submit: 'Change address',
    back: 'Use another address',
    done: `Your address is changed. To undo this within ${EMAIL_UNDO_PERIOD_DAYS} days, use the link that we sent to your old address.`,
  },
  move: {
    action: 'Move to a new e-mail address',
    hint: 'If they can neither sign in nor read their e-mail',
    introduction:
      'Do this only if {{name}} can neither open the app nor read their e-mail. Otherwise they can change the address under Profile, and keep everything.',
    effectsTitle: 'What happens',
    effects: {
      kept: 'They keep their profile, posts and public groups',
      lost: 'They lose their earlier chats and all other groups, so that no admin can read them',
      signedOut: 'Their phones are signed out and their passkeys removed',
    },
    emailHint: 'Both addresses are told, and the move is in the activity log.',
    submit: 'Move account',
    confirmTitle: 'Move the account of {{name}}?',
    confirmMessage:
      'Whoever reads {{email}} can then sign in as {{name}}. The earlier chats can’t be given back.',
    done: '{{name}} can now sign in with {{email}}',
  },
  end: {
    action: 'End membership',
    changeAction: 'Change the reason',
    hint: 'Lapsed, left or deceased',
    reasonTitle: 'Why has the membership ended?',
    lapsed: {
      hint: 'They haven’t renewed',
      title_one: 'End access for {{name}}?',
      title_other: 'End access for {{count, number}} people?',
      message:
        'They are signed out, and the app tells them that their membership has lapsed. When they renew, they get their profile, groups and chats back.',
      confirm: 'End access',
    },
    left: {
      hint: 'They have resigned',
      title: 'Record that {{name}} has left?',
      message:
        'They are signed out, get no more e-mails and no longer appear in the directory. What they wrote stays. You can restore the membership later.',
      confirm: 'End membership',
    },
    deceased: {
      hint: 'No more e-mails are sent to their address',
      title: 'Record that {{name}} has died?',
      message:
        'Their account is closed and they no longer appear in the directory. What they wrote stays, under their name. No import adds them again.',
      confirm: 'Close account',
    },
    done_one: 'The membership of {{name}} has ended',
    done_other: '{{count, number}} memberships have ended',
  },
  restore: {
    action_one: 'Restore membership',
    action_other: 'Restore {{count, number}} memberships',
    hint: 'Gives back their profile, groups and chats',
    done_one: '{{name}} is a member again',
    done_other: '{{count, number}} people are members again',
  },
  renewals: {
    title: 'Renewals',
    hint: 'Who is due or overdue',
    due: {
      hint: `Their membership ends within ${RENEWAL_PERIOD_DAYS} days.`,
      empty: 'Nobody is due',
    },
    overdue: { hint: 'Their date has passed. They still have access.', empty: 'Nobody is overdue' },
    lapsed: {
      hint: 'A new “Member until” date gives them everything back.',
      empty: 'No membership has lapsed',
    },
    emptyHint: 'This list follows the “Member until” dates that you import or enter.',
    selectAll: 'Select all',
    selectNone: 'Select none',
    until: 'Member until {{date}}',
    reminded: 'Reminded {{date}}',
  },
  reminder: {
    action_zero: 'Remind',
    action_one: 'Remind 1 person',
    action_other: 'Remind {{count, number}} people',
    skipped: 'Nobody is reminded twice in a day, or while suspended.',
    title: 'Remind them to renew',
    message: 'Your message',
    messageHint: 'Say how to renew. Each e-mail starts with their name and their date.',
    defaultMessage: 'We’d be glad to keep you with us. Please renew your membership soon.',
    send: 'Send reminder',
    done_one: 'The reminder is on its way',
    done_other: '{{count, number}} reminders are on their way',
  },
  automatic: {
    label: 'End access automatically',
    off: 'Nobody loses access until you say so',
    on: 'After {{dayCount}} days overdue, except for admins',
    option: 'After {{dayCount}} days overdue',
    effect_zero: 'Affects nobody yet',
    effect_one: '1 person loses access within a day',
    effect_other: '{{count, number}} people lose access within a day',
  },
} as const;
