import {
  decodeRosterFile,
  MAX_ROSTER_COLUMN_COUNT,
  MAX_ROSTER_FILE_SIZE_BYTES,
  MAX_ROSTER_ROW_COUNT,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { formatRosterCsv } from '../../../functions/src/roster/formatRosterCsv';
import { parseRosterCsv } from '../../../functions/src/roster/parseRosterCsv';
import { SAMPLE_ROW_COUNT } from '../../../functions/src/roster/readCsvRows';
import { buildRosterEntry, buildRosterFields } from '../../builders/rosterEntry';

const ADA = {
  email: 'ada@example.org',
  name: 'Ada Sample',
  memberSince: '2019-03-25',
  memberUntil: null,
  membershipNumber: '007',
};
const RENEE = buildRosterFields({ email: 'renee@example.org', name: 'Renée Example' });
const HEADER = 'email,name,member since,membership number';
const ROWS = 'ada@example.org,Ada Sample,2019-03-25,007\nrenee@example.org,Renée Example,,\n';
const FILE = `${HEADER}\n${ROWS}`;

function getErrors(text: string) {
  return parseRosterCsv(text).errors.map(({ rowNumber, code }) => [rowNumber, code]);
}

describe('file forms', () => {
  test.each([
    ['commas', FILE],
    ['semicolons', FILE.replaceAll(',', ';')],
    ['tabs', FILE.replaceAll(',', '\t')],
    ['a separator hint', `sep=;\n${FILE.replaceAll(',', ';')}`],
    ['a byte-order mark', `\uFEFF${FILE}`],
    ['CRLF', FILE.replaceAll('\n', '\r\n')],
    ['CR', FILE.replaceAll('\n', '\r')],
    ['mixed line ends', FILE.replace('\n', '\r\n')],
    ['quoted cells', FILE.replace(/[^,\n]+/g, '"$&"')],
    ['padded cells', FILE.replaceAll(',', '\u00A0, ')],
    [
      'title and empty rows',
      `Members, by name\n\n;;;\n${FILE.replaceAll(',', ';').replaceAll('\n', '\n;;;\n')}`,
    ],
    ['an address in a title row', `E-mail,office@example.org\n${FILE}`],
    ['a header that was sorted below the rows', `Members\n${ROWS}${HEADER}`],
    ['a repeated header', `${FILE}${HEADER}\n`],
    ['upper-case addresses', FILE.replace('ada@example', ' Ada@Example')],
    ['mailto links', FILE.replace('ada@', 'mailto:ada@')],
    ['numbers with a zero fraction', FILE.replace('007', '007.0')],
    ['numbers marked as text', FILE.replace('007', '"=""007"""')],
    [
      'reordered and extra columns',
      'Phone,Member No.,Partner e-mail,Joined,Full Name,E-Mail\n555,007,tom@example.org,2019-03-25,Ada Sample,ada@example.org\n,,,,Renée Example,renee@example.org',
    ],
    [
      'first and last name',
      'Last Name,First Name,Email,Join date,ID\nSample,Ada,ada@example.org,2019-03-25,007\nExample,Renée,renee@example.org',
    ],
    [
      'a last name under "Name"',
      'Name;Vorname;E-Mail-Adresse;Mitglied seit;Mitgliedsnummer\nSample;Ada;ada@example.org;25.03.2019;007\nExample;Renée;renee@example.org;;',
    ],
    [
      'Dutch headings',
      'Lidnummer;Voornaam;Achternaam;E-mail;Lid sinds\n007;Ada;Sample;ada@example.org;25-03-2019\n;Renée;Example;renee@example.org;',
    ],
    [
      'a full name beside a first name',
      'Name,First name,Email,Joined,ID\nAda Sample,Ada,ada@example.org,2019-03-25,007\nRenée Example,Renée,renee@example.org',
    ],
  ])('reads %s', (_form, text) => {
    expect(parseRosterCsv(text)).toEqual({ entries: [ADA, RENEE], errors: [] });
  });

  test.each([
    'E-MAIL,NAME,MEMBER SINCE,MEMBERSHIP NUMBER',
    'email_address,full_name,date_joined,member_id',
    'Mail,displayName,memberSince,membershipNumber',
    'E-mail address *,Member name,Joined (yyyy-mm-dd),Member #',
    'Courriel,Name,Start date,Membership No.',
    'Email,Name,Registration date,ID',
    'メール,氏名,入会日,会員番号',
  ])('recognizes the header %s', (header) => {
    expect(parseRosterCsv(`${header}\n${ROWS}`)).toEqual({ entries: [ADA, RENEE], errors: [] });
  });

  test.each([
    'ada@example.org\ntom@example.org',
    '\uFEFFada@example.org\r\ntom@example.org\r\n',
    'New members\n\nada@example.org,\ntom@example.org,',
    'ada@example.org; tom@example.org',
    'Email\nada@example.org\ntom@example.org',
  ])('reads the bare list %j', (text) => {
    const entries = ['ada@example.org', 'tom@example.org'].map((email) =>
      buildRosterFields({ email }),
    );
    expect(parseRosterCsv(text)).toEqual({ entries, errors: [] });
  });

  test.each([
    ['"Sample, Ada",ada@example.org', { name: 'Sample, Ada' }],
    ['\uFEFF"Sample, Ada",ada@example.org', { name: 'Sample, Ada' }],
    ['Sample, Ada;ada@example.org', { name: 'Sample, Ada' }],
    ['Ada Sample <ada@example.org>', { name: 'Ada Sample' }],
    ['007,Ada Sample,ada@example.org,25/03/2019', ADA],
  ])('infers the columns of %j', (text, fields) => {
    const entries = [buildRosterFields({ email: ADA.email, ...fields })];
    expect(parseRosterCsv(text)).toEqual({ entries, errors: [] });
  });

  test('reads a headerless list whose rows differ in shape', () => {
    expect(parseRosterCsv('\uFEFFtom@example.org\n"Sample, Ada",ada@example.org').entries).toEqual([
      buildRosterFields({ email: 'tom@example.org' }),
      buildRosterFields({ email: ADA.email, name: 'Sample, Ada' }),
    ]);
  });
});

describe('several addresses in one cell', () => {
  test.each([
    'ada@example.org; ada@example.com',
    '"ada@example.org,ada@example.com"',
    '"ada@example.org\nada@example.com"',
    'ada@example.org / ada@example.com',
    'ada@example.org or ada@example.com',
    '"Sample, Ada <ada@example.org>; Sample, Tom <tom@example.org>"',
  ])('%j is imported with the first', (cell) => {
    for (const text of [`Name,Email\nAda,${cell}`, `Email\n${cell}`]) {
      expect(parseRosterCsv(text)).toMatchObject({ entries: [{ email: ADA.email }], errors: [] });
    }
  });
});

describe('membership numbers', () => {
  test('two family members share one', () => {
    expect(parseRosterCsv('Email,Member no\nada@example.org,12\ntom@example.org,12')).toMatchObject(
      {
        entries: [{ membershipNumber: '12' }, { membershipNumber: '12' }],
        errors: [],
      },
    );
  });

  const parseNumber = (cell: string) =>
    parseRosterCsv(`email;member no\nada@example.org;${cell}`).entries[0].membershipNumber;

  test.each(['12,001', '12.001', '12 001', '12\u202F001,00', '12’001', '12,001.0', '１２００１'])(
    'removes the number format of %s',
    (cell) => {
      expect(parseNumber(cell)).toBe('12001');
    },
  );

  test.each(['12.5', '12.01', '2019.001', '012 001', '12-001', 'Nº 1,001'])('keeps %s', (cell) => {
    expect(parseNumber(cell)).toBe(cell);
  });
});

describe('rejected rows', () => {
  test('are numbered as in the spreadsheet, and leave the other rows intact', () => {
    const text = [
      'Members',
      '',
      HEADER,
      'ada@example.org,"Ada\nSample",2019-03-25,007',
      'ADA@example.org,Another Ada,,',
      'eve@example.org,Eve,,007',
      'tom.example.org,Tom,,',
      ',Tom,,',
      'tom@example.org,Tom,31/02/2020,',
      'tom@example.org,Tom,,1.23457E+11',
      `tom@example.org,${'x'.repeat(101)},,`,
      'tom@example.org,Tester, Tom,2020-01-01,8',
    ].join('\n');
    expect(parseRosterCsv(text).entries).toMatchObject([
      ADA,
      { name: 'Eve', membershipNumber: '007' },
    ]);
    expect(getErrors(text)).toEqual([
      [5, 'duplicate_email'],
      [7, 'invalid_email'],
      [8, 'missing_email'],
      [9, 'invalid_date'],
      [10, 'invalid_membership_number'],
      [11, 'too_long'],
      [12, 'too_many_cells'],
    ]);
  });

  test.each(['Name;Email\nAda;ada.example.org', 'Email,Partner e-mail\nada,tom@example.org'])(
    'are reported when %j has no valid address in its e-mail column',
    (text) => {
      expect(getErrors(text)).toEqual([[2, 'invalid_email']]);
    },
  );

  test('include a mistyped first address of a bare list', () => {
    expect(getErrors('ada.example.org\ntom@example.org')).toEqual([[1, 'invalid_email']]);
  });
});

describe('rejected files', () => {
  const createList = (rowCount: number) =>
    range(rowCount)
      .map((index) => `m${index}@example.org`)
      .join('\n');

  test.each([
    ['is empty', '', [1, 'missing_email_column']],
    ['has no addresses', 'Name,Phone\nAda,555', [1, 'missing_email_column']],
    [
      'exceeds the column limit',
      `Email${',x'.repeat(MAX_ROSTER_COLUMN_COUNT)}`,
      [1, 'too_many_columns'],
    ],
    ['has an unclosed quote', FILE.replace('Ada', '"Ada'), [2, 'malformed_quotes']],
    [
      'exceeds the size limit in bytes',
      'é'.repeat(MAX_ROSTER_FILE_SIZE_BYTES / 2 + 1),
      [1, 'file_too_large'],
    ],
    [
      'exceeds the row limit',
      createList(MAX_ROSTER_ROW_COUNT + 1),
      [MAX_ROSTER_ROW_COUNT + 1, 'too_many_rows'],
    ],
    [
      'exceeds the row limit through repeated headers',
      `${'Email\n'.repeat(1000)}${createList(MAX_ROSTER_ROW_COUNT)}`,
      [MAX_ROSTER_ROW_COUNT + SAMPLE_ROW_COUNT + 1, 'too_many_rows'],
    ],
  ])('a file that %s gives one error and no entries', (_cause, text, expectedError) => {
    expect(parseRosterCsv(text).entries).toEqual([]);
    expect(getErrors(text)).toEqual([expectedError]);
  });

  test('a file at the row limit is accepted', () => {
    expect(
      parseRosterCsv(`Title\nEmail\n${createList(MAX_ROSTER_ROW_COUNT)}`).entries,
    ).toHaveLength(MAX_ROSTER_ROW_COUNT);
  });

  test.each([
    ['Windows-1252', Buffer.from(FILE, 'latin1')],
    ['UTF-16LE', Buffer.from(`\uFEFF${HEADER}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${HEADER}`, 'utf16le').swap16()],
    ['UTF-16 without a byte-order mark', Buffer.from(HEADER, 'utf16le')],
  ])('%s is not decoded', (_encoding, bytes) => {
    expect(() => decodeRosterFile(bytes)).toThrow('roster_file_not_utf8');
  });

  test('UTF-8 is decoded without its byte-order mark', () => {
    expect(decodeRosterFile(Buffer.from(`\uFEFF${FILE}`))).toEqual({ text: FILE });
  });

  test('no text makes the parser throw', () => {
    const token = fc.constantFrom(
      ...',;\t\n"<>= ',
      'a@example.org',
      'email',
      'joined',
      '1/2/03',
      '99999',
      'May',
      '0',
    );
    fc.assert(
      fc.property(fc.array(token, { maxLength: 40, size: 'max' }), (tokens) => {
        expect(
          parseRosterCsv(tokens.join('')).entries.every(({ email }) => email.includes('@')),
        ).toBe(true);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('formatRosterCsv', () => {
  const formulas = ['=HYPERLINK("https://example.org")', '+1', '-1', '@SUM(A1)'];
  const fields = [ADA, ...formulas.map((name) => buildRosterFields({ name }))];
  const text = formatRosterCsv(fields.map(buildRosterEntry));

  test('escapes formulas', () => {
    expect(text).not.toMatch(/(^|,)"?[=+\-@]/m);
    expect(text).toContain('"\'@SUM(A1)"');
  });

  test('is read back unchanged', () => {
    expect(parseRosterCsv(text)).toEqual({ entries: fields, errors: [] });
  });
});
