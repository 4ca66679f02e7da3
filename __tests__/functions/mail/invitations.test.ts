import { MIN_REMINDER_INTERVAL_MS, ROSTER_FIELD_NAMES } from '@clubroom/domain';
import { pick } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import {
  listRefusedEntries,
  readInvitationSummary,
} from '../../../functions/src/invitations/invitationQueries';
import { sendTestInvitation } from '../../../functions/src/invitations/sendInvitations';
import { sendRenewalReminders } from '../../../functions/src/lifecycle/renewalReminders';
import { sendQueuedMail } from '../../../functions/src/mail/mailQueue';
import { saveRosterEntry } from '../../../functions/src/roster/saveRosterEntry';
import { buildAccount } from '../../builders/account';
import { endpoints } from '../../support/admin';
import { createMailOrganization, createRecipientError } from './createMailOrganization';

test('a repeated call and a second mailing invite each current, unjoined person once', async () => {
  const { context, firestore, mails, addEntries, enqueueInvitations } = createMailOrganization();
  const [entry] = await addEntries(1);
  await addEntries(1, { memberId: randomUUID() });
  for (const endReason of ['lapsed', 'left', 'deceased']) await addEntries(1, { endReason });
  expect(await readInvitationSummary(firestore)).toMatchObject({
    counts: { uninvited: 1 },
    lastMessage: null,
  });

  const idempotencyKey = randomUUID();
  for (const overrides of [{ idempotencyKey }, { idempotencyKey }, {}])
    await enqueueInvitations(overrides);
  await sendQueuedMail(context);
  await sendQueuedMail(context);
  expect(mails).toMatchObject([{ to: entry!.email, text: expect.stringContaining('Do join us') }]);
  expect((await firestore.collection('mailings').get()).size).toBe(2);
  expect(await readInvitationSummary(firestore)).toMatchObject({
    counts: { uninvited: 0, queued: 0, sent: 1 },
    lastMessage: 'Do join us',
  });
});

test('a reminder reaches only those whose last mail was accepted a day ago', async () => {
  const { context, firestore, mails, addEntries, enqueueInvitations } = createMailOrganization();
  const invitedAt = new Date(Date.now() - MIN_REMINDER_INTERVAL_MS);
  const invited = { invitationStatus: 'sent', invitedAt };
  const [entry] = await addEntries(1, invited);
  await addEntries(1, { ...invited, invitedAt: new Date() });
  await addEntries(1, { ...invited, memberId: randomUUID() });
  await addEntries(1, { ...invited, endReason: 'left' });
  await addEntries(1, { invitationStatus: 'refused' });
  await addEntries(1);
  for (const expectedCount of [1, 0]) {
    expect((await readInvitationSummary(firestore)).remindableCount).toBe(expectedCount);
    await enqueueInvitations({ type: 'invitationReminder' });
    await sendQueuedMail(context);
  }
  expect(mails).toMatchObject([{ to: entry!.email, subject: expect.stringMatching(/^Reminder/) }]);
});

test('a person who abandoned profile setup has not joined, and is reminded', async () => {
  const { context, firestore, mails, addEntries, enqueueInvitations } = createMailOrganization();
  for (const status of ['onboarding', 'active'] as const) {
    const { id, ...account } = buildAccount({ status, termsAcceptedAt: null });
    await firestore.doc(`accounts/${id}`).set(account);
    await addEntries(1, {
      memberId: id,
      name: status,
      invitationStatus: 'sent',
      invitedAt: new Date(0),
    });
  }
  expect(await readInvitationSummary(firestore)).toMatchObject({
    counts: { joined: 1, sent: 1 },
    remindableCount: 1,
  });
  await enqueueInvitations({ type: 'invitationReminder' });
  await sendQueuedMail(context);
  expect(mails).toMatchObject([{ text: expect.stringContaining('Hello onboarding') }]);
});

test('a refused address is listed until it is corrected, and is then invited again', async () => {
  const { context, firestore, caller, mails, acceptMail, ...organization } =
    createMailOrganization();
  const [entry] = await organization.addEntries(1);
  const saveEntry = (changes: object) =>
    saveRosterEntry(context, {
      input: { ...pick(entry!, ROSTER_FIELD_NAMES), ...changes, entryId: entry!.id },
      caller,
    });
  acceptMail.mockRejectedValueOnce(createRecipientError('550 5.1.1 User unknown'));
  await organization.enqueueInvitations();
  await sendQueuedMail(context);
  await saveEntry({ name: 'Ada Sample' });
  expect(await listRefusedEntries(firestore)).toMatchObject([{ email: entry!.email }]);

  await saveEntry({ email: 'ada@example.org' });
  expect(await listRefusedEntries(firestore)).toEqual([]);
  await organization.enqueueInvitations();
  await sendQueuedMail(context);
  expect(mails).toMatchObject([{ to: 'ada@example.org' }]);
});

test('a refused renewal reminder is listed until a mail is accepted', async () => {
  const { context, firestore, caller, acceptMail, addEntries } = createMailOrganization();
  const [entry] = await addEntries(1, { memberId: randomUUID(), memberUntil: '2020-01-01' });
  acceptMail.mockRejectedValueOnce(createRecipientError('552 5.2.2 Mailbox full'));
  for (const expectedCount of [1, 0]) {
    await sendRenewalReminders(context, { input: { entryIds: [entry!.id], message: '' }, caller });
    await sendQueuedMail(context);
    expect(await listRefusedEntries(firestore)).toHaveLength(expectedCount);
    expect((await readInvitationSummary(firestore)).refusedAddressCount).toBe(expectedCount);
  }
});

test('a named entry is invited again, ahead of a mailing to the whole roster', async () => {
  const { context, mails, addEntries, enqueueInvitations } = createMailOrganization();
  await addEntries(2);
  const [entry] = await addEntries(1, { invitationStatus: 'sent', invitedAt: new Date() });
  await enqueueInvitations();
  await enqueueInvitations({ entryIds: [entry!.id, randomUUID()] });
  await sendQueuedMail(context);
  expect(mails).toMatchObject([{ to: entry!.email }, {}, {}]);
});

test('a test goes only to the caller', async () => {
  const { context, caller, mails, addEntries } = createMailOrganization();
  await addEntries(1);
  await sendTestInvitation(context, { input: { type: 'invitation', message: 'Hello' }, caller });
  await sendQueuedMail(context);
  expect(mails).toMatchObject([{ to: caller.email, subject: expect.stringMatching(/^Test: /) }]);
});

test.each([
  ['/join?email=ada%40example.org', 'clubroom://join?email=ada%40example.org'],
  ['/posts/unknown', 'clubroom://posts/unknown'],
])('the public page %s links to the app and once to each store', async (path, appUrl) => {
  const markup = await (await fetch(endpoints.devServerUrl + path)).text();
  expect(markup).toContain(`href="${appUrl}"`);
  expect(markup.match(/(?<=href=")https:[^"]+/g)).toEqual([
    'https://apps.example.org/clubroom',
    'https://play.google.com/store/apps/details?id=org.example.clubroom',
  ]);
});
