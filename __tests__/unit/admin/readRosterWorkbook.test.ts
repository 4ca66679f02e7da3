import { decodeRosterFile, MAX_ROSTER_FILE_SIZE_BYTES } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { parseRosterRows } from '../../../functions/src/roster/parseRosterCsv';
import { readRosterWorkbook } from '../../../functions/src/roster/readRosterWorkbook';
import { buildWorkbook } from '../../builders/workbook';

jest.setTimeout(60_000);

async function buildRawWorkbook(sheetDataXml: string): Promise<Uint8Array> {
  return zipSync({
    ...unzipSync(await buildWorkbook({ Members: [['Email']] })),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet><sheetData>${sheetDataXml}</sheetData></worksheet>`,
    ),
  });
}

test('a workbook is recognized by its content and encoded whole', async () => {
  const bytes = await buildWorkbook({ Members: [[randomBytes(15_000).toString('hex')]] });
  expect(decodeRosterFile(bytes)).toEqual({ base64: bytes.toString('base64') });
});

test('an .xls file or an encrypted workbook is refused as such', () => {
  expect(() => decodeRosterFile(Buffer.from('d0cf11e0a1b11ae100', 'hex'))).toThrow(
    'roster_workbook_unreadable',
  );
});

test('each sheet with data keeps its name, row numbers, dates, numbers and text', async () => {
  const bytes = await buildWorkbook({
    Notes: [['Updated in May']],
    Empty: [],
    Members: [
      ['Our members'],
      [],
      [null, 'Name', 'E-mail', 'Joined', 'Member no.'],
      [
        null,
        'Renée "Ren"; Example',
        'renee@example.org; r@example.com',
        new Date('2020-04-03'),
        123456789012,
      ],
    ],
  });
  const sheets = await readRosterWorkbook(bytes);

  expect(sheets).toMatchObject([
    { name: 'Notes', rowCount: 1 },
    { name: 'Members', rowCount: 3 },
  ]);
  expect(parseRosterRows(sheets[1].text ?? '')).toMatchObject({
    errors: [],
    rows: [
      {
        rowNumber: 4,
        name: 'Renée "Ren"; Example',
        email: 'renee@example.org',
        memberSince: '2020-04-03',
        membershipNumber: '123456789012',
      },
    ],
  });
});

test('a sheet past the size limit has no text, and the other sheets stay readable', async () => {
  const cell = 'x'.repeat(MAX_ROSTER_FILE_SIZE_BYTES / 500);
  const bytes = await buildWorkbook({ Log: range(501).map(() => [cell]), Members: [['Email']] });
  expect(await readRosterWorkbook(bytes)).toMatchObject([{ text: null }, { text: 'Email' }]);
});

test.each([
  ['expands a thousandfold', ' '.repeat(3_000_000), 'roster_workbook_too_large'],
  [
    'spans every cell of a sheet',
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
    'roster_workbook_too_large',
  ],
  ['has malformed XML', '<row><c r="A1"></row>', 'roster_workbook_unreadable'],
])('a workbook that %s is refused', async (_cause, sheetDataXml, expectedCode) => {
  await expect(readRosterWorkbook(await buildRawWorkbook(sheetDataXml))).rejects.toThrow(
    expectedCode,
  );
});

test.each([
  ['another kind of archive', zipSync({ 'content.xml': strToU8('<document/>') })],
  ['a truncated archive', strToU8('PK\x03\x04')],
])('%s is refused', async (_kind, bytes) => {
  await expect(readRosterWorkbook(bytes)).rejects.toThrow('roster_workbook_unreadable');
});
