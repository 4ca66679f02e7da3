export const rosterImport = {
  title: 'Import members',
  intro: {
    title: 'Bring in your spreadsheet',
    message:
      'Save it as “CSV UTF-8”. Only the e-mail address is required, and you’ll see every change before it’s made.',
    example: 'For example',
    exampleColumns: [
      ['E-mail', 'ada@example.org', 'tom@example.org'],
      ['Name', 'Ada Sample', 'Tom Tester'],
      ['Member since', '2019-03-25', '2024-11-02'],
    ],
    matching:
      'People are recognized by e-mail address, or by their name and membership number together.',
    blanks: 'An empty cell never erases anything, and other columns are ignored.',
    limits: 'Up to 50,000 rows and 5 MB.',
  },
  chooseFile: 'Choose a file',
  changeFile: 'Change file',
  dateOrder: {
    question: 'How are dates written in this file?',
    swap: 'Swap',
    dayFirst: { label: 'Day first', description: '03/04/2020 is 3 April 2020' },
    monthFirst: { label: 'Month first', description: '03/04/2020 is 4 March 2020' },
  },
  unchanged: '{{count, number}} already up to date',
  tabs: { additions: 'New', changes: 'Changed', errors: 'Rejected', absentEntries: 'Absent' },
  emptyTabs: {
    additions: 'This file adds nobody.',
    changes: 'This file changes nobody’s details.',
    errors: 'Every row can be read.',
    absentEntries: 'Everyone on the member list is in this file.',
  },
  rowNumber: 'Row {{rowNumber}}',
  change: '{{field}}: {{before}} → {{after}}',
  errorsHint: 'These rows are skipped. Fix them and import the file again whenever you like.',
  absentHint: 'These people aren’t in the file. Tick those who should lose access.',
  selectAll: 'Select all',
  selectNone: 'Select none',
  summary: {
    additions: 'add {{count, number}}',
    changes: 'update {{count, number}}',
    suspensions: 'suspend {{count, number}}',
    removals: 'remove {{count, number}}',
  },
  nothingToImport: 'Nothing to change',
  submit: 'Import',
  confirm: {
    title_one: 'End access for {{name}}?',
    title_other: 'End access for {{count, number}} people?',
    message: 'Members are suspended at once. People who never signed in are removed from the list.',
    action: 'Import and end access',
  },
  progress: {
    importing: 'Importing members',
    starting: 'Getting ready…',
    deactivating: 'Ending access',
    count: '{{completedCount, number}} of {{totalCount, number}}',
    hint: 'If this is interrupted, import the same file again. Nothing is added twice.',
  },
  result: {
    title: 'Import finished',
    addedCount: '{{count, number}} added',
    changedCount: '{{count, number}} updated',
    suspendedCount: '{{count, number}} suspended',
    removedCount: '{{count, number}} removed',
    skippedCount: '{{count, number}} skipped',
    action: 'Show member list',
  },
  errors: {
    file_too_large: 'This file is larger than 5 MB. Remove the columns you don’t need.',
    too_many_rows: 'This file has more than 50,000 rows.',
    missing_email_column:
      'No e-mail addresses were found. Put them in a column with the heading “E-mail”, and save the file as CSV.',
    missing_header:
      'It isn’t clear which column is which. Add a first row with headings such as “E-mail”, “First name”, “Last name”, “Member since” and “Membership number”.',
    malformed_quotes:
      'Row {{rowNumber}} has a stray quotation mark ("). Remove it, or save the file again from your spreadsheet.',
    missing_email: 'The e-mail address is missing.',
    invalid_email: 'This isn’t a single, valid e-mail address.',
    invalid_date: 'This isn’t a date between 1900 and next year. Write it like 2019-03-25.',
    ambiguous_date: 'Row {{rowNumber}} has the date “{{value}}”, which can be read in two ways.',
    invalid_membership_number:
      'The spreadsheet shortened this membership number. Format its column as text.',
    too_long: 'A name can have 100 characters, and a membership number 40.',
    too_many_cells: 'This row has more cells than there are headings. Look for an extra comma.',
    duplicate_email: 'An earlier row has the same e-mail address.',
    email_locked:
      'The member with this name and number has signed in with another address, which can’t be changed.',
    email_in_use: 'This address belongs to someone else on the member list.',
  },
} as const;
