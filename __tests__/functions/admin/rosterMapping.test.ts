import { collections, UNKNOWN_JOINED_AT, type RosterMapping } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { buildRosterFields } from '../../builders/rosterEntry';
import { buildWorkbook } from '../../builders/workbook';
import { adminFirestore, createTestMember } from '../../support/admin';
import { expectErrorCode } from '../../support/expectErrorCode';
import { createAdmin, createCaller, readData } from './adminHelpers';

const MAPPING_PATH = collections.rosterMapping.getDocumentPath();
const createEmail = () => buildRosterFields().email;

afterEach(() => adminFirestore.doc(MAPPING_PATH).delete());

test('every column of a workbook is described, with its values', async () => {
  const admin = await createAdmin();
  const workbook = await buildWorkbook({
    Members: [
      ['Courriel', 'Voornaam', 'Shoe size'],
      [createEmail(), 'Ada', 38],
      [createEmail(), 'Tom', 38],
    ],
  });
  const [{ text }] = await admin.call('readRosterWorkbook', {
    base64: workbook.toString('base64'),
  });

  expect(await admin.call('describeRosterFile', { text: text ?? '' })).toMatchObject({
    rowCount: 2,
    columns: [
      { heading: 'Courriel' },
      { heading: 'Voornaam', values: [{ label: 'Ada' }, { label: 'Tom' }] },
      { heading: 'Shoe size', values: [{ label: '38', rowCount: 2 }] },
    ],
    mapping: { columnUses: ['email', 'firstName', 'omit'] },
  });
});

test('an import stores nothing that is left out, and its choices are offered for the next file', async () => {
  const [admin, resigned] = await Promise.all([createAdmin(), createTestMember()]);
  const [email, excludedEmail] = [createEmail(), createEmail()];
  const mapping: RosterMapping = {
    columnUses: ['email', 'fullName', 'omit', 'status'],
    excludedStatuses: ['gone'],
  };
  const text = [
    'Email,Known as,Member no.,Standing',
    `${email},Ada,secret,Lapsed`,
    `${excludedEmail},Tom,secret,Gone`,
    `${resigned.email},Eve,secret,gone`,
  ].join('\n');
  const file = { text, dateOrder: null, mapping };

  expect(await admin.call('previewRosterImport', file)).toMatchObject({
    additions: [{ rowNumber: 2 }],
    omissions: [{ rowNumber: 3 }, { rowNumber: 4 }],
    excludedEntryIds: [resigned.id],
  });
  await admin.call('importRoster', file);
  const entries = await admin.call('listRosterEntries', {});
  expect(entries.filter((entry) => [email, excludedEmail].includes(entry.email))).toMatchObject([
    { email, name: 'Ada', membershipNumber: null },
  ]);
  expect(JSON.stringify(await readData(MAPPING_PATH))).not.toMatch(/secret|member no|gone/i);

  const nextText = [
    'STANDING,Member no.,Email,Name,Known as',
    ...['Gone', 'Lapsed', 'Deceased'].map((status) => `${status},1,${createEmail()},,`),
  ].join('\n');
  expect(await admin.call('describeRosterFile', { text: nextText })).toMatchObject({
    mapping: {
      columnUses: ['status', 'omit', 'email', 'omit', 'fullName'],
      excludedStatuses: ['gone', 'deceased'],
    },
  });
});

test('a mapping to a profile field that does not exist is refused', async () => {
  const admin = await createAdmin();
  const mapping: RosterMapping = {
    columnUses: ['email', `field:${randomUUID()}`],
    excludedStatuses: [],
  };
  await expectErrorCode(
    admin.call('importRoster', { text: `${createEmail()},Ada`, dateOrder: null, mapping }),
    'profile_field_changed',
  );
});

test('an existing member without a date is not new, also after an edit of their entry', async () => {
  const [admin, member] = await Promise.all([
    createAdmin(),
    createCaller({ status: 'onboarding' }),
  ]);
  const readJoinedAt = async () => (await readData(`members/${member.id}`))?.joinedAt.toMillis();
  await adminFirestore.doc(`rosterEntries/${member.id}`).delete();
  await admin.call('importRoster', {
    text: member.email,
    dateOrder: null,
    areExistingMembers: true,
  });
  await member.call('saveProfile', {
    displayName: 'Ada Sample',
    photoUrl: null,
    bio: '',
    joinYear: null,
    hasAcceptedTerms: true,
  });
  expect(await readJoinedAt()).toBe(UNKNOWN_JOINED_AT);

  const entry = await admin.call('getRosterEntry', { memberId: member.id });
  const fields = buildRosterFields({ email: member.email, name: 'Ada' });
  await admin.call('saveRosterEntry', { ...fields, entryId: entry?.id ?? null });
  expect(await readJoinedAt()).toBe(UNKNOWN_JOINED_AT);
});
