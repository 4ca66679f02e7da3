import { COLLECTION_DEFINITIONS, MAX_BULK_MEMBER_COUNT, type RosterFile } from '@clubroom/domain';
import { range, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { createDeliveries } from '../../../functions/src/mail/createDeliveries';
import { sendQueuedMail } from '../../../functions/src/mail/mailQueue';
import { buildRosterFields } from '../../builders/rosterEntry';
import { buildWorkbook } from '../../builders/workbook';
import { createEmptyOrganization } from '../../support/emptyOrganization';

const CHAPTERS = range(12).map((index) => `Region ${index + 10}`);
const EMAILS = range(900).map((index) => `person${index}@example.org`);
const ROWS = [
  ['E-mail', 'Name', 'Chapter', 'Occupation'],
  ...EMAILS.map((email, index) => [email, `Person ${index}`, CHAPTERS[index % 12], 'Hydrologist']),
];
const INVITATION = { type: 'invitation', message: 'Hello' } as const;

/** Repeats `runImport` until it succeeds. Each attempt fails after its first commit past the lock's. */
async function runWithInterruptions(firestore: Firestore, runImport: () => Promise<unknown>) {
  const interruption = new Error('interrupted');
  const runTransaction = firestore.runTransaction.bind(firestore);
  let commitCount = 0;
  const spy = jest
    .spyOn(firestore, 'runTransaction')
    .mockImplementation(async (update, options) => {
      const result = await runTransaction(update, options);
      if (!options?.readOnly && ++commitCount === 2) throw interruption;
      return result;
    });
  for (let interruptionCount = 0; ; interruptionCount++) {
    commitCount = 0;
    try {
      await runImport();
      spy.mockRestore();
      return interruptionCount;
    } catch (error) {
      if (error !== interruption) throw error;
    }
  }
}

async function readDocumentVersions(firestore: Firestore) {
  const snapshots = await Promise.all(
    uniq(COLLECTION_DEFINITIONS.map(({ id }) => id)).map((id) =>
      firestore.collection(id).select().get(),
    ),
  );
  return snapshots
    .flatMap(({ docs }) => docs)
    .map(({ ref, updateTime }) => `${ref.path} ${updateTime.valueOf()}`);
}

test('a workbook of 900 rows becomes 12 groups, 900 invitations and prefilled profiles', async () => {
  const { context, admin, signIn } = await createEmptyOrganization();
  const { firestore } = context;
  const workbook = await buildWorkbook({ Members: ROWS });
  const [sheet] = await admin.call('readRosterWorkbook', { base64: workbook.toString('base64') });
  await admin.call('importRoster', { text: sheet.text!, dateOrder: null });
  const groups = await admin.call('listAssignableGroups', {});
  expect(groups).toMatchObject(CHAPTERS.map((name) => ({ name, visibility: 'request' })));

  await admin.call('sendInvitations', { ...INVITATION, idempotencyKey: randomUUID() });
  const [mailing] = (await firestore.collection('mailings').get()).docs;
  await createDeliveries(firestore, mailing.id);
  const deliveries = await firestore.collection('mailDeliveries').count().get();
  expect(deliveries.data().count).toBe(EMAILS.length);

  const invitee = await signIn(EMAILS[899]);
  const { name, prefill } = await invitee.call('getProfileDefaults', {});
  const values = { jobTitle: ['Hydrologist'] };
  expect({ name, ...prefill }).toMatchObject({
    name: 'Person 899',
    values,
    groupNames: [CHAPTERS[11]],
  });
  await invitee.saveProfile(values);
  expect(await admin.call('getMemberDetails', { memberId: invitee.id })).toEqual({
    values,
    groupIds: [groups[11].id],
  });
}, 120_000);

test('an import resumes after each step, and repeating it changes nothing and mails nobody', async () => {
  const { context, admin, signIn, mailedAddresses } = await createEmptyOrganization();
  const { firestore } = context;
  const { email } = await admin.call('saveRosterEntry', { ...buildRosterFields(), entryId: null });
  const chair = await signIn(email);
  await chair.saveProfile();
  const emails = EMAILS.slice(0, MAX_BULK_MEMBER_COUNT);
  const lines = [admin.email, ...emails].map((address, index) => [address, CHAPTERS[index % 2]]);
  const file: RosterFile = {
    text: ['E-mail,Chapter', ...lines].join('\n'),
    dateOrder: null,
    groupOptions: { visibility: 'hidden', adminIds: [chair.id], skippedNames: [], rowAdmins: [] },
  };
  async function inviteEveryone() {
    await admin.call('sendInvitations', { ...INVITATION, idempotencyKey: randomUUID() });
    await sendQueuedMail(context);
  }

  expect(
    await runWithInterruptions(firestore, () => admin.call('importRoster', file)),
  ).toBeGreaterThanOrEqual(6);
  expect((await chair.readAccount()).adminGroupIds).toHaveLength(2);
  expect(mailedAddresses).toEqual([]);
  await inviteEveryone();
  const invitee = await signIn(emails.at(-1)!);
  await invitee.saveProfile();
  for (const member of [admin, invitee]) {
    expect((await member.readAccount()).groupIds).toHaveLength(1);
  }

  const versions = await readDocumentVersions(firestore);
  await admin.call('importRoster', file);
  expect(await readDocumentVersions(firestore)).toEqual(versions);
  await inviteEveryone();
  expect([...mailedAddresses].sort()).toEqual([...emails].sort());
}, 120_000);
