import { MAX_SCHEDULED_NEWS_COUNT } from '@clubroom/domain';

export const news = {
  headline: 'Headline (optional)',
  pinnedLabel: '{{label}} · Pinned',
  pin: 'Pin to the top of the Feed',
  pinned: 'Pinned to the top of the Feed',
  schedule: {
    toggle: 'Publish later',
    hint: 'Until then, only admins can see it',
    labels: { label: 'Publish on', date: 'Publishing date', time: 'Publishing time' },
    delayHint: 'It appears within 10 minutes of this time',
    pollHint: 'News with a poll can’t be scheduled',
    submit: 'Schedule',
    saved: 'Scheduled for {{time}}',
  },
  scheduled: {
    title: 'Scheduled news',
    summary: '{{count}} waiting · Next on {{time}}',
    heldSummary: '{{count}} not published',
    emptyTitle: 'Nothing is scheduled',
    emptyMessage: 'To publish news at a later time, write it and turn on “Publish later”.',
    options: 'Scheduled news options',
    author: 'By {{name}}',
    holdReasons: {
      authorNotAdmin: 'Not published, because its author was no longer an admin.',
      mailDisabled: 'Not published, because an official notice needs e-mails turned on.',
    },
    published: {
      label: 'Publish now',
      title: 'Publish this now?',
      message: 'Every member sees it at once.',
      toast: 'News published',
    },
    deleted: {
      label: 'Delete',
      title: 'Delete this scheduled news?',
      message: 'It won’t be published. This can’t be undone.',
      toast: 'Scheduled news deleted',
    },
  },
  errors: {
    invalid_publish_time: 'Choose a time in the future, at most a year from now.',
    too_many_scheduled_news: `Up to ${MAX_SCHEDULED_NEWS_COUNT} news posts can be scheduled. Publish or delete one first.`,
    news_not_scheduled: 'This news has already been published or deleted.',
    mail_disabled: 'An official notice needs e-mails. Turn them on in Administration first.',
  },
} as const;
