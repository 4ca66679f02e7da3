import { appearance } from './appearance';
import { invitations } from './invitations';
import { reports } from './reports';
import { roster } from './roster';
import { rosterImport } from './rosterImport';
import { systemStatus } from './systemStatus';

export const admin = {
  title: 'Administration',
  roleRequired: 'For organization admins',
  roleRequiredHint: 'Ask an admin if you need access to this.',
  sections: {
    review: 'To review',
    members: 'Members',
    roster: 'Manage members',
    organization: 'Organization',
  },
  growth: {
    title: 'Last {{weekCount}} weeks',
    members_one: 'member',
    members_other: 'members',
    joined: 'joined',
    lastWeek: 'in the last 7 days',
    chart: 'New members in each week, oldest first: {{counts}}',
  },
  rosterHint: 'Details, roles and suspensions',
  importHint: 'From a spreadsheet',
  export: 'Export members',
  exportHint: 'As a CSV file',
  auditLog: 'Activity log',
  auditLogHint: 'What admins changed, and when',
  signUp: {
    label: 'Open sign-up',
    roster: 'Only people on the member list can sign in',
    open: 'Anyone with an e-mail address can join',
    confirmTitle: 'Let anyone join?',
    confirmMessage:
      'Anyone who installs the app will see the member directory, news, events and public groups.',
    confirm: 'Open sign-up',
  },
  appearance,
  invitations,
  roster,
  rosterImport,
  reports,
  systemStatus,
  errors: {
    invalid_color: 'Enter a colour code such as #0B6B4F, or choose a colour above.',
    invalid_date: 'Enter a real date between 1900 and next year.',
    email_in_use: 'This e-mail address is already on the member list.',
    email_locked: 'This member has signed in, so they change their address themselves.',
    roster_full: 'The member list holds up to 50,000 people. An admin has to remove some first.',
    roster_file_too_large: 'This file is larger than 5 MB. Remove the columns you don’t need.',
    roster_file_not_utf8:
      'This file isn’t saved as UTF-8. Choose the Excel workbook (.xlsx) itself, or save it again as “CSV UTF-8”.',
    roster_workbook_too_large:
      'This workbook holds more than 50,000 rows or 5 MB of text. Copy the rows and columns you need into a new one.',
    roster_workbook_unreadable:
      'This file can’t be opened. Save it as an Excel workbook (.xlsx) without a password.',
    roster_import_running: 'An import is running. Try again when it has finished.',
    roster_entry_required: 'Add this person to the member list again first.',
    report_resolved: 'This report has already been resolved.',
    account_not_active: 'This works once the member has set up a profile and isn’t suspended.',
  },
} as const;
