export const series = {
  repeats: 'Repeats',
  once: 'Does not repeat',
  until: 'Until',
  frequencies: {
    weekly: 'Every week',
    biweekly: 'Every second week',
    monthlyByDate: 'Monthly on the {{day}}',
    monthlyByWeekday: 'Monthly on the {{position}} {{weekday}}',
    monthlyByLastWeekday: 'Monthly on the last {{weekday}}',
  },
  positions: { week1: 'first', week2: 'second', week3: 'third', week4: 'fourth', week5: 'last' },
  summary: '{{frequency}} until {{date}}',
  hint: 'It is announced once. Members answer for each date.',
  shortMonthHint: 'Months without a {{day}} are left out.',
  scopes: { single: 'Only this date', following: 'This and following dates' },
  editTitle: 'Which dates do you want to edit?',
  editNotices: {
    single: 'Your changes apply only to this date.',
    following: 'What you change here also changes on the following dates.',
  },
  cancelTitle: 'Which dates do you want to cancel?',
  cancellations: {
    single: { title: 'Cancel “{{title}}” on {{date}}?', confirm: 'Cancel this date' },
    following: { title: 'Cancel “{{title}}” from {{date}} on?', confirm: 'Cancel these dates' },
  },
  errors: {
    series_ends_before_start:
      'It can’t stop repeating before it starts. Choose a later date under “Until”.',
    series_too_long:
      'An event can repeat for up to two years. Choose an earlier date under “Until”.',
    occurrences_overlap:
      'Each date must end before the next begins. Under “Ends”, enter the end of this date only.',
    occurrence_too_many_files: 'A later date would have too many files. Remove one there first.',
  },
} as const;
