import { collections, DEFAULT_RSVP_SETTINGS, toIsoDate, type EndReason } from '@clubroom/domain';
import {
  deactivateAccounts,
  resumeAccessChanges,
} from '../../../functions/src/admin/accountAccess';
import { readAccounts } from '../../../functions/src/auth/findAccounts';
import { deleteMember } from '../../../functions/src/deletion/deleteMember';
import { completeDueDeletions } from '../../../functions/src/deletion/deletionJobs';
import { updateMemberships } from '../../../functions/src/lifecycle/renewals';
import type { Mail } from '../../../functions/src/services/MailSender';
import { buildRosterFields } from '../../builders/rosterEntry';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  functionsContext,
  type TestMember,
} from '../../support/admin';
import { readMails } from '../../support/devServer';
import { readEmailCode } from '../../support/emailCode';
import { createTestEvent } from '../../support/events';
import { storeRsvp } from '../../support/rsvps';
import { waitUntil } from '../../support/waitUntil';
import { readAuditActions, readData } from '../admin/adminHelpers';
import { requestCode, verifyCode } from '../auth/signInHelpers';
import { callAs, createMembers } from '../groups/groupHelpers';

let admin: TestMember;

beforeEach(async () => {
  admin = await createTestMember({ isOrganizationAdmin: true });
});

afterEach(() => adminFirestore.doc(collections.renewalSettings.getDocumentPath()).delete());

const createFile = (people: { email: string }[], memberUntil: string) => ({
  text: ['E-mail,Member until', ...people.map(({ email }) => `${email},${memberUntil}`)].join('\n'),
  dateOrder: null,
});

const endMemberships = (people: { id: string }[], endReason: EndReason) =>
  callAs(admin, 'endMemberships', { entryIds: people.map(({ id }) => id), endReason });

const setMemberUntil = ({ id }: TestMember, memberUntil: string) =>
  adminFirestore.doc(`rosterEntries/${id}`).update({ memberUntil, endReason: null });

async function readAccess(members: { id: string | null }[]) {
  const accounts = await Promise.all(members.map(({ id }) => readData(`accounts/${id}`)));
  return accounts.map((account) => [account?.status, account?.endReason].join(' ').trim());
}

test('a renewal by import fully restores a lapsed member, and keeps a suspension', async () => {
  const people = await createMembers(3);
  const [lapsed, suspended, resigned] = people;
  const group = await createTestGroup({ admins: [lapsed], visibility: 'hidden' });
  await endMemberships([lapsed, suspended], 'lapsed');
  await endMemberships([resigned], 'left');
  await callAs(admin, 'suspendMembers', { memberIds: [suspended.id] });
  expect(await readAccess(people)).toEqual(['suspended lapsed', 'suspended', 'suspended left']);
  expect(await readData(`members/${lapsed.id}`)).toMatchObject({ status: 'inactive' });

  const file = createFile(people, '2098-12-31');
  const { notices } = await callAs(admin, 'previewRosterImport', file);
  expect(notices.map(({ type }) => type)).toEqual(['renewed', 'suspended', 'left']);
  await callAs(admin, 'importRoster', file);

  expect(await readAccess(people)).toEqual(['active', 'suspended', 'suspended left']);
  expect(await readData(`accounts/${lapsed.id}`)).toMatchObject({ adminGroupIds: [group.id] });
  expect(await readData(`members/${lapsed.id}`)).toMatchObject({ status: 'active' });
});

test('reinstating a former member gives no access until the membership is restored', async () => {
  const member = await createTestMember();
  await callAs(admin, 'suspendMembers', { memberIds: [member.id] });
  await endMemberships([member], 'left');
  await endMemberships([member], 'left');
  await callAs(admin, 'reinstateMember', { memberId: member.id });
  expect(await readAccess([member])).toEqual(['suspended left']);
  await callAs(admin, 'restoreMemberships', { entryIds: [member.id] });

  expect(await readAccess([member])).toEqual(['active']);
  expect(await readAuditActions(admin.id)).toEqual([
    'member_suspended',
    'membership_left',
    'member_reinstated',
    'membership_restored',
  ]);
});

test('a first sign-in after a lapse gives no access', async () => {
  const entry = await callAs(admin, 'saveRosterEntry', { ...buildRosterFields(), entryId: null });
  await endMemberships([entry], 'lapsed');
  await requestCode(entry.email);
  await verifyCode(entry.email, await readEmailCode(entry.email));
  const account = { id: (await readData(`rosterEntries/${entry.id}`))?.memberId };
  expect(await readAccess([account])).toEqual(['suspended lapsed']);

  const renewal = { ...entry, entryId: entry.id, memberUntil: '2098-12-31' };
  expect(await callAs(admin, 'saveRosterEntry', renewal)).toMatchObject({ endReason: null });
  expect(await readAccess([account])).toEqual(['onboarding']);
});

test('the schedule ends a membership only when enabled, only once, and not for an admin', async () => {
  const [overdue, withinGracePeriod] = await createMembers(2);
  const people = [overdue, withinGracePeriod, admin];
  await setMemberUntil(overdue, '1950-01-01');
  await setMemberUntil(admin, '1950-01-01');
  await setMemberUntil(withinGracePeriod, '1950-02-20');
  // No entry of another test is overdue at this time.
  const runJob = () => updateMemberships(functionsContext, Date.UTC(1950, 2, 1));

  await runJob();
  expect(await readAccess(people)).toEqual(['active', 'active', 'active']);
  await callAs(admin, 'saveRenewalSettings', { gracePeriodDays: 30 });
  await runJob();
  expect(await readAccess(people)).toEqual(['suspended lapsed', 'active', 'active']);
  await callAs(admin, 'restoreMemberships', { entryIds: [overdue.id] });
  await runJob();
  expect(await readAccess([overdue])).toEqual(['active']);
});

test('the schedule frees the seat and assigns a successor after an interrupted lapse', async () => {
  const [lapsed, successor] = await createMembers(2);
  const group = await createTestGroup({ admins: [lapsed], members: [successor] });
  const event = await createTestEvent({ rsvpSettings: { ...DEFAULT_RSVP_SETTINGS, capacity: 1 } });
  await storeRsvp(event.id, lapsed.id);
  await adminFirestore.runTransaction(async (transaction) => {
    const accounts = await readAccounts(adminFirestore, transaction, [lapsed.id]);
    await deactivateAccounts(functionsContext, transaction, accounts, {
      actorId: null,
      endReason: 'lapsed',
      successors: [],
    });
  });

  await resumeAccessChanges(functionsContext);

  expect(await readData(collections.rsvps.getDocumentPath(event.id, lapsed.id))).toBeUndefined();
  expect(await readData(`accounts/${successor.id}`)).toMatchObject({ adminGroupIds: [group.id] });
  expect(await readData(`accounts/${lapsed.id}`)).not.toHaveProperty('isAccessChangePending');
});

test('a repeated reminder mails each due member once, and nobody else', async () => {
  const people = await createMembers(3);
  const [due, deceased] = people;
  await setMemberUntil(due, toIsoDate(Date.now()));
  await setMemberUntil(deceased, toIsoDate(Date.now()));
  await endMemberships([deceased], 'deceased');
  const input = { entryIds: people.map(({ id }) => id), message: 'Pay at the <bar>.' };
  await callAs(admin, 'sendRenewalReminders', input);
  await callAs(admin, 'sendRenewalReminders', input);

  const mailings = adminFirestore.collection('mailings').where('actorId', '==', admin.id);
  await waitUntil(async () =>
    (await mailings.get()).docs.every(
      (mailing) => mailing.get('isListed') && mailing.get('counts.pending') === 0,
    ),
  );
  expect(await Promise.all(people.map(({ email }) => readMails(email)))).toMatchObject([
    [{ text: expect.stringContaining(input.message) }],
    [],
    [],
  ]);
});

test('no import adds a deleted or deceased person, and the deceased gets no code', async () => {
  const people = await createMembers(3);
  const [deleted, deceased, removed] = people;
  await callAs(deleted, 'requestDeletion', { shouldDeleteContent: false });
  await callAs(admin, 'completeDeletion', { memberId: deleted.id });
  await endMemberships([deceased, removed], 'deceased');
  await callAs(admin, 'removeRosterEntries', { entryIds: [removed.id] });

  const file = createFile(people, '2098-12-31');
  expect(await callAs(admin, 'previewRosterImport', file)).toMatchObject({
    additions: [],
    notices: [{ type: 'deleted' }, { type: 'deceased' }, { type: 'deceased' }],
  });
  expect(await callAs(admin, 'importRoster', file)).toEqual({ addedCount: 0, changedCount: 0 });
  expect(await requestCode(deceased.email)).toBe('accepted');
  expect(await readMails(deceased.email)).toEqual([]);
});

test('the schedule skips a deletion that an admin is running', async () => {
  const member = await createTestMember();
  await callAs(member, 'requestDeletion', { shouldDeleteContent: false });
  const mailSender = {
    ...functionsContext.mailSender,
    send: async (mail: Mail) => {
      await completeDueDeletions(functionsContext);
      await functionsContext.mailSender.send(mail);
    },
  };
  await deleteMember({ ...functionsContext, mailSender }, admin.id, member.id);

  expect(await readMails(member.email)).toHaveLength(1);
  expect(await readAuditActions(admin.id)).toEqual(['member_deleted']);
});
