import { COLLECTION_DEFINITIONS } from '@clubroom/domain';
import { range, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { sendQueuedMail } from '../../../functions/src/mail/mailQueue';
import { buildWorkbook } from '../../builders/workbook';
import { createEmptyOrganization } from '../../support/emptyOrganization';

const CHAPTERS = range(12).map((index) => `Region ${index + 10}`);
const EMAILS = range(900).map((index) => `person${index}@example.org`);
const ROWS = [
  ['E-mail', 'Name', 'Chapter', 'Occupation'],
  ...EMAILS.map((email, index) => [email, `Person ${index}`, CHAPTERS[index % 12], 'Hydrologist']),
];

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

test('900 rows become 12 groups and 900 invitations, despite interruptions and repetition', async () => {
  const { context, admin, signIn, mailedAddresses } = await createEmptyOrganization();
  const { firestore } = context;
  const workbook = await buildWorkbook({ Members: [...ROWS, [admin.email, 'Ada', CHAPTERS[0]]] });
  const [sheet] = await admin.call('readRosterWorkbook', { base64: workbook.toString('base64') });
  const file = { text: sheet.text!, dateOrder: null };
  async function inviteEveryone() {
    const idempotencyKey = randomUUID();
    await admin.call('sendInvitations', { type: 'invitation', message: 'Hello', idempotencyKey });
    await sendQueuedMail(context);
  }

  expect(
    await runWithInterruptions(firestore, () => admin.call('importRoster', file)),
  ).toBeGreaterThan(CHAPTERS.length + 5);
  const groups = await admin.call('listAssignableGroups', {});
  expect(groups).toMatchObject(CHAPTERS.map((name) => ({ name, visibility: 'request' })));
  expect(mailedAddresses).toEqual([]);
  await inviteEveryone();
  expect([...mailedAddresses].sort()).toEqual([...EMAILS].sort());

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

  const versions = await readDocumentVersions(firestore);
  await admin.call('importRoster', file);
  expect(await readDocumentVersions(firestore)).toEqual(versions);
  await inviteEveryone();
  expect(mailedAddresses).toHaveLength(EMAILS.length);
}, 240_000);
