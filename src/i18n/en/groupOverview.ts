export const groupOverview = {
  requests_one: '{{count}} person asks to join',
  requests_other: '{{count, number}} people ask to join',
  oldestRequest_zero: 'Waiting since today',
  oldestRequest_one: 'Waiting since yesterday',
  oldestRequest_other: 'Waiting for up to {{count}} days',
  noTasks: 'Nothing is waiting',
  noTasksHint: 'Requests and reports appear here.',
  settings: 'How this group works',
} as const;
