import { collections } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { resolveImportTargets } from '../../../functions/src/assignments/importGroups';
import { parseRosterRows } from '../../../functions/src/roster/parseRosterCsv';
import { writeImportChunk } from '../../../functions/src/roster/writeImportChunk';
import { buildRosterFields } from '../../builders/rosterEntry';
import { adminFirestore, createTestMember } from '../../support/admin';
import { createUniqueName } from '../../support/createUniqueName';
import { readMails } from '../../support/devServer';
import { expectErrorCode } from '../../support/expectErrorCode';
import { waitUntil } from '../../support/waitUntil';
import { createAdmin, readAuditActions, readData } from './adminHelpers';

const createFile = (...rows: string[]) => ({
  text: ['email,name,joined,member id', ...rows].join('\n'),
  dateOrder: null,
});
const createEmail = () => buildRosterFields().email;

describe('entries', () => {
  test('an address can be corrected only before its first sign-in', async () => {
    const [admin, member] = await Promise.all([createAdmin(), createTestMember()]);
    const entry = await admin.call('saveRosterEntry', { ...buildRosterFields(), entryId: null });
    const fields = buildRosterFields();
    await admin.call('saveRosterEntry', { ...fields, entryId: entry.id });

    expect(await admin.call('listRosterEntries', {})).toContainEqual({ ...entry, ...fields });
    await expectErrorCode(
      admin.call('saveRosterEntry', { ...buildRosterFields(), entryId: member.id }),
      'email_locked',
    );
    expect(await readAuditActions(admin.id)).toEqual([
      'roster_entry_added',
      'roster_entry_changed',
    ]);
  });

  test('an address is unique, and a membership number can be shared', async () => {
    const admin = await createAdmin();
    const input = { ...buildRosterFields({ membershipNumber: randomUUID() }), entryId: null };
    await admin.call('saveRosterEntry', input);
    await expectErrorCode(
      admin.call('saveRosterEntry', { ...input, email: ` ${input.email.toUpperCase()}` }),
      'email_in_use',
    );
    expect(await admin.call('saveRosterEntry', { ...input, email: createEmail() })).toMatchObject({
      membershipNumber: input.membershipNumber,
    });
  });

  test('a corrected member-since date reaches the profile', async () => {
    const [admin, { id, email }] = await Promise.all([createAdmin(), createTestMember()]);
    await admin.call('saveRosterEntry', {
      ...buildRosterFields({ email, memberSince: '1998-05-01' }),
      entryId: id,
    });
    expect((await readData(`members/${id}`))?.joinedAt.toMillis()).toBe(Date.UTC(1998, 4, 1));
  });

  test('removal suspends the account, which needs a new entry to be reinstated', async () => {
    const [admin, { id, email }] = await Promise.all([createAdmin(), createTestMember()]);
    await admin.call('removeRosterEntries', { entryIds: [id] });
    expect(await readData(`accounts/${id}`)).toMatchObject({ status: 'suspended' });
    await expectErrorCode(admin.call('reinstateMember', { memberId: id }), 'roster_entry_required');

    const entry = await admin.call('saveRosterEntry', {
      ...buildRosterFields({ email }),
      entryId: null,
    });
    expect(entry).toMatchObject({ memberId: id, isSuspended: true });
    await admin.call('reinstateMember', { memberId: id });
    expect(await readData(`accounts/${id}`)).toMatchObject({ status: 'active' });
  });

  test('the sign-up policy decides whether an unlisted address gets a code', async () => {
    const admin = await createAdmin();
    for (const [signUpPolicy, expectedMailCount] of [
      ['open', 1],
      ['roster', 0],
    ] as const) {
      const email = createEmail();
      await admin.call('setSignUpPolicy', { signUpPolicy });
      await admin.call('requestSignInCode', { email });
      expect(await readMails(email)).toHaveLength(expectedMailCount);
    }
    expect(await readData(collections.organizationSettings.getDocumentPath())).toEqual({
      signUpPolicy: 'roster',
    });
    expect(await readAuditActions(admin.id)).toEqual(['sign_up_opened', 'sign_up_restricted']);
  });
});

describe('import', () => {
  test('previews without writing, applies the preview, and changes nothing the second time', async () => {
    const [admin, changed, locked, mistyped, absent] = await Promise.all([
      createAdmin(),
      createTestMember(),
      createTestMember(),
      createTestMember(),
      createTestMember(),
    ]);
    await adminFirestore
      .doc(`rosterEntries/${locked.id}`)
      .update({ name: 'Tom', membershipNumber: locked.id });
    const newEmail = createEmail();
    const file = createFile(
      `${newEmail},Ada Sample,,`,
      `${changed.email},,2001-02-03,`,
      `${createEmail()},Tom,,${locked.id}`,
      `${mistyped.email},,soon,`,
    );

    const preview = await admin.call('previewRosterImport', file);
    expect(preview).toMatchObject({
      additions: [{ rowNumber: 2, after: { email: newEmail } }],
      changes: [
        { rowNumber: 3, before: { memberSince: null }, after: { memberSince: '2001-02-03' } },
      ],
      errors: [
        { rowNumber: 4, code: 'email_locked' },
        { rowNumber: 5, code: 'invalid_date' },
      ],
    });
    const absentIds = preview.absentEntries.map(({ memberId }) => memberId);
    expect(
      [admin, changed, locked, mistyped, absent].filter(({ id }) => absentIds.includes(id)),
    ).toEqual([absent]);

    expect(await admin.call('importRoster', file)).toEqual({ addedCount: 1, changedCount: 1 });
    expect((await readData(`members/${changed.id}`))?.joinedAt.toMillis()).toBe(
      Date.UTC(2001, 1, 3),
    );
    expect(await readData(`rosterEntries/${locked.id}`)).toMatchObject({ email: locked.email });
    expect(await readData(`accounts/${absent.id}`)).toMatchObject({ status: 'active' });
    expect(await admin.call('importRoster', file)).toEqual({ addedCount: 0, changedCount: 0 });
    expect(await readAuditActions(admin.id)).toEqual(['roster_imported']);
  });

  test('a file that reuses the numbers of listed people adds its own and replaces nobody', async () => {
    const admin = await createAdmin();
    const createPeople = (...names: string[]) =>
      names.map((name) => ({ name: createUniqueName(name), email: createEmail() }));
    const createNumberedFile = (people: ReturnType<typeof createPeople>) =>
      createFile(...people.map(({ name, email }, index) => `${email},${name},,${index + 1}`));
    const [listed, newPeople] = [createPeople('Ada', 'Tom'), createPeople('Eve', 'Ian', 'Zoe')];
    const createPeopleMatcher = (people: object[]) =>
      expect.arrayContaining(people.map((person) => expect.objectContaining(person)));
    await admin.call('importRoster', createNumberedFile(listed));

    const file = createNumberedFile(newPeople);
    const { absentEntries } = await admin.call('previewRosterImport', file);
    expect(absentEntries).toEqual(createPeopleMatcher(listed));
    expect(await admin.call('importRoster', file)).toEqual({ addedCount: 3, changedCount: 0 });
    expect(await admin.call('listRosterEntries', {})).toEqual(
      createPeopleMatcher([...listed, ...newPeople]),
    );
  });

  test('reports progress per batch', async () => {
    const admin = await createAdmin();
    const completedCounts: unknown[] = [];
    const unsubscribe = adminFirestore
      .doc(collections.rosterImport.getDocumentPath())
      .onSnapshot((snapshot) => completedCounts.push(snapshot.get('completedCount')));
    await waitUntil(() => completedCounts.length > 0);
    const result = await admin.call('importRoster', createFile(...range(450).map(createEmail)));
    await waitUntil(() => completedCounts.includes(200)).finally(unsubscribe);
    expect(result.addedCount).toBe(450);
  });

  test('links a removed member to their suspended account', async () => {
    const [admin, { id, email }] = await Promise.all([createAdmin(), createTestMember()]);
    await admin.call('removeRosterEntries', { entryIds: [id] });
    await admin.call('importRoster', createFile(email));
    expect(await admin.call('listRosterEntries', {})).toContainEqual(
      expect.objectContaining({ email, memberId: id, isSuspended: true }),
    );
  });

  test('updates the entry of a member who signed up after the import was planned', async () => {
    const { id, email } = await createTestMember();
    const [row] = parseRosterRows(createFile(`${email},Ada Sample`).text).rows;
    const targets = await resolveImportTargets([], { actorId: id }, String);
    const counts = await adminFirestore.runTransaction((transaction) =>
      writeImportChunk(adminFirestore, transaction, [{ row }], targets),
    );
    expect(counts).toEqual({ addedCount: 0, changedCount: 1 });
    const { docs } = await adminFirestore
      .collection('rosterEntries')
      .where('email', '==', email)
      .get();
    expect(docs.map((entry) => entry.data())).toMatchObject([{ memberId: id, name: row.name }]);
  });

  test('blocks another import and a manual save, until it stops reporting progress', async () => {
    const admin = await createAdmin();
    const file = createFile(createEmail());
    const lockReference = adminFirestore.doc(collections.rosterImport.getDocumentPath());
    await lockReference.set({ completedCount: 0, totalCount: 1, updatedAt: new Date() });
    await expectErrorCode(admin.call('importRoster', file), 'roster_import_running');
    await expectErrorCode(
      admin.call('saveRosterEntry', { ...buildRosterFields(), entryId: null }),
      'roster_import_running',
    );
    await lockReference.update({ updatedAt: new Date(0) });
    expect(await admin.call('importRoster', file)).toMatchObject({ addedCount: 1 });
  });

  test('an exported file imports as no change', async () => {
    const admin = await createAdmin();
    const { text } = await admin.call('exportRoster', {});
    expect(text).toContain(admin.email);
    expect(await admin.call('previewRosterImport', { text, dateOrder: null })).toMatchObject({
      additions: [],
      changes: [],
      absentEntries: [],
    });
    expect(await readAuditActions(admin.id)).toEqual(['roster_exported']);
  });
});
