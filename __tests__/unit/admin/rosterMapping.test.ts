import {
  assignColumnUse,
  DEFAULT_PROFILE_FIELDS,
  MAX_STATUS_VALUE_COUNT,
  rosterMappingSchema,
  type ColumnUse,
  type ProfileField,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import assert from 'node:assert/strict';
import { parseRosterRows } from '../../../functions/src/roster/parseRosterCsv';
import { readRosterTable } from '../../../functions/src/roster/readRosterTable';
import { suggestRosterMapping } from '../../../functions/src/roster/suggestRosterMapping';

const GRADE_FIELD: ProfileField = {
  ...DEFAULT_PROFILE_FIELDS[0],
  id: 'grade',
  label: 'Grade',
  type: 'choice',
  options: [{ id: 'fellow', label: 'Fellow' }],
};
const profileFields = [...DEFAULT_PROFILE_FIELDS, GRADE_FIELD];

function suggestMapping(text: string) {
  const table = readRosterTable(text);
  assert(!('code' in table));
  return suggestRosterMapping(table, profileFields);
}

function parseCell(use: ColumnUse, cell: string) {
  const { rows, omissions } = parseRosterRows(`Email,Chapter\nada@example.org,"${cell}"`, {
    mapping: { columnUses: ['email', use], excludedStatuses: [] },
    profileFields,
  });
  return { ...rows[0], omissionCodes: omissions.map(({ code }) => code) };
}

describe('the suggested mapping', () => {
  test.each([
    [
      'Mail,Given name,Surname,Chapter,Occupation,Admitted,Paid to,IBAN,grade,Status',
      'email firstName lastName groups field:jobTitle memberSince memberUntil omit field:grade status',
    ],
    ['Email,Date of birth,Partner e-mail,Notes', 'email omit omit omit'],
    ['ID,Member no.,Email,Email,Teams,Committee', 'omit membershipNumber email omit groups groups'],
    ['Achternaam,Tussenvoegsel,Voornaam,E-mailadres', 'lastName lastNamePrefix firstName email'],
    ['Ada,Berlin,ada@example.org', 'fullName omit email'],
    ['Committee\nEmail,Notes\nada@example.org,', 'email omit'],
    ['ada@example.org,Ada,Choir\n,Tom,Committee', 'email fullName omit'],
  ])('of %j is %s', (text, expectedUses) => {
    expect(suggestMapping(text).columnUses.join(' ')).toBe(expectedUses);
  });

  test('excludes the statuses of people whose membership has ended', () => {
    const statuses = ['Active', 'Resigned', 'RESIGNED', '', 'Deceased', 'Ex officio', 'Ex-member'];
    const rows = statuses.map((status, index) => `m${index}@example.org,${status}`);
    expect(suggestMapping(['Email,Status', ...rows].join('\n')).excludedStatuses).toEqual([
      'resigned',
      'deceased',
      'ex-member',
    ]);
  });

  test('omits a status column with too many values to choose from', () => {
    const rows = range(MAX_STATUS_VALUE_COUNT + 1).map((index) => `m${index}@example.org,${index}`);
    expect(suggestMapping(['Email,Status', ...rows].join('\n')).columnUses).toEqual([
      'email',
      'omit',
    ]);
  });
});

describe('a chosen mapping', () => {
  test('replaces the suggestion, and an omitted column reaches no row or error', () => {
    const text =
      'Email,Name,Private,City\nsecret@example.org,Ada,ada@example.org,secret\n,Tom,,secret';
    const { rows, errors, omissions } = parseRosterRows(text, {
      mapping: { columnUses: ['omit', 'fullName', 'email', 'omit'], excludedStatuses: [] },
    });
    expect(rows).toMatchObject([{ email: 'ada@example.org', name: 'Ada' }]);
    expect(errors).toMatchObject([{ code: 'missing_email', value: 'Tom' }]);
    expect(JSON.stringify([rows, errors, omissions])).not.toContain('secret');
  });

  test('leaves out the rows of excluded statuses, whose address another row may have', () => {
    const text =
      'Email,Name,State\nhome@example.org,Ada,GONE\nhome@example.org,Tom,Resigned\n,Eve,';
    const roster = parseRosterRows(text, {
      mapping: { columnUses: ['email', 'fullName', 'status'], excludedStatuses: ['gone', ''] },
    });
    expect(roster).toMatchObject({
      rows: [{ name: 'Tom' }],
      errors: [],
      omissions: [2, 4].map((rowNumber) => ({ rowNumber, code: 'excluded_status' })),
    });
  });

  test.each<[ColumnUse, string, string[], string[]?]>([
    ['groups', 'London, Choir,london,', ['London', 'Choir']],
    ['groups', 'Portland, OR; Choir', ['Portland, OR', 'Choir']],
    ['singleGroup', 'Portland, OR', ['Portland, OR']],
    ['groups', '7', ['Chapter 7']],
    ['groups', 'n/a', []],
    ['groups', `Choir|${'x'.repeat(101)}`, ['Choir'], ['invalid_group_name']],
  ])('reads the %s cell %j', (use, cell, groupNames, omissionCodes = []) => {
    expect(parseCell(use, cell)).toMatchObject({ groupNames, omissionCodes });
  });

  test.each<[string, string, string[] | undefined, string[]?]>([
    ['city', 'Portland,\nOR', ['Portland, OR']],
    ['city', '-', undefined],
    ['city', 'x'.repeat(61), undefined, ['invalid_profile_value']],
    ['interests', 'Chess; chess; Jazz', ['Chess', 'Jazz']],
    ['interests', range(11).join(), range(10).map(String), ['invalid_profile_value']],
    ['grade', 'FELLOW', ['fellow']],
    ['grade', 'Student', undefined, ['unknown_profile_option']],
  ])('reads the %s cell %j', (fieldId, cell, expectedValues, expectedCodes = []) => {
    const { profileValues, omissionCodes } = parseCell(`field:${fieldId}`, cell);
    expect([profileValues[fieldId], omissionCodes]).toEqual([expectedValues, expectedCodes]);
  });

  test('holds each use once, apart from groups and omitted columns', () => {
    expect(assignColumnUse(['email', 'groups', 'omit'], 2, 'email')).toEqual([
      'omit',
      'groups',
      'email',
    ]);
    expect(assignColumnUse(['email', 'groups', 'omit'], 2, 'groups')).toEqual([
      'email',
      'groups',
      'groups',
    ]);
    const mapping = { columnUses: ['email', 'email'], excludedStatuses: [] };
    expect(rosterMappingSchema.safeParse(mapping).success).toBe(false);
  });
});
