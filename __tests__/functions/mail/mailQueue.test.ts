import { DAY_MS, HOUR_MS, MINUTE_MS } from '@clubroom/domain';
import { uniq } from 'es-toolkit';
import { sendEmailCode } from '../../../functions/src/auth/emailCodes/sendEmailCode';
import { sendRenewalReminders } from '../../../functions/src/lifecycle/renewalReminders';
import { createDeliveries } from '../../../functions/src/mail/createDeliveries';
import {
  MAIL_LEASE_MS,
  MAX_MAILS_IN_FLIGHT,
  sendQueuedMail,
} from '../../../functions/src/mail/mailQueue';
import { stopMailing } from '../../../functions/src/mail/stopMailing';
import { createMailOrganization, createRecipientError } from './createMailOrganization';

/** `MAIL_RECIPIENT_COUNT=5000` runs the first test with a daily limit of 2,000. */
const RECIPIENT_COUNT = Number(process.env.MAIL_RECIPIENT_COUNT ?? 500);

test('every recipient is mailed despite the daily limit, an outage and a crash', async () => {
  const dailyLimit = 0.4 * RECIPIENT_COUNT;
  const organization = createMailOrganization({ dailyLimit, reservedPercent: 15 });
  const { context, firestore, mails, acceptMail } = organization;
  const entries = await organization.addEntries(RECIPIENT_COUNT);
  const mailingId = await organization.enqueueInvitations();
  const readPauseReason = async () =>
    (await firestore.doc('organizationSettings/mailQueue').get()).get('pauseReason');

  acceptMail.mockRejectedValue(new Error('ECONNREFUSED'));
  await sendQueuedMail(context);
  expect(acceptMail).toHaveBeenCalledTimes(MAX_MAILS_IN_FLIGHT);
  expect(await readPauseReason()).toBe('outage');

  // The process ends after the server has accepted a batch, and before that is stored.
  acceptMail.mockReset().mockImplementationOnce(() => {
    jest.spyOn(firestore, 'runTransaction').mockRejectedValueOnce(new Error('crash'));
  });
  await expect(sendQueuedMail(context)).rejects.toThrow('crash');
  await sendQueuedMail(context);
  expect(mails).toHaveLength(MAX_MAILS_IN_FLIGHT);
  await organization.backdateQueue(MAIL_LEASE_MS);

  for (let dayIndex = 0; (await organization.readCounts(mailingId)).pending > 0; dayIndex++) {
    expect(dayIndex).toBeLessThan(6);
    await sendQueuedMail(context);
    if (dayIndex === 0) expect(await readPauseReason()).toBe('dailyLimit');
    const { email } = entries[dayIndex]!;
    await sendEmailCode(context, { email, purpose: 'signIn', ipAddress: '', isEligible: true });
    expect(mails.at(-1)).toMatchObject({ to: email, subject: 'Your Clubroom sign-in code' });
    const dailyCount = mails.filter(({ sentAt }) => sentAt > Date.now() - DAY_MS).length;
    // Invitations leave more than `reservedPercent`. The queue has not counted the crashed batch.
    const uncountedCount = dayIndex === 0 ? MAX_MAILS_IN_FLIGHT : 0;
    expect(dailyCount - uncountedCount).toBeLessThanOrEqual(0.65 * dailyLimit);
    await organization.backdateQueue(DAY_MS + HOUR_MS);
  }

  const recipients = mails.filter(({ subject }) => /invitation/.test(subject)).map(({ to }) => to);
  expect(uniq(recipients).sort()).toEqual(entries.map(({ email }) => email).sort());
  expect(recipients).toHaveLength(RECIPIENT_COUNT + MAX_MAILS_IN_FLIGHT);
  expect(await organization.readCounts(mailingId)).toMatchObject({ sent: RECIPIENT_COUNT });
}, 240_000);

test('a second run sends nothing while the first holds the lease, which keeps the rate', async () => {
  const { context, mails, acceptMail, addEntries, enqueueInvitations } = createMailOrganization({
    minuteLimit: 120,
  });
  await addEntries(2);
  await enqueueInvitations();
  acceptMail.mockImplementationOnce(() => sendQueuedMail(context));
  const startMs = Date.now();
  await sendQueuedMail(context);
  expect(mails).toHaveLength(2);
  expect(mails[1]!.sentAt - startMs).toBeGreaterThanOrEqual(1000);
});

test('a deferred address delays no other, is retried, and finally counts as refused', async () => {
  const organization = createMailOrganization();
  const { context, acceptMail, readCounts } = organization;
  const [greylisted, unreachable] = await organization.addEntries(3);
  const deferredEmails = new Set([greylisted!.email, unreachable!.email]);
  acceptMail.mockImplementation(({ to }) => {
    if (deferredEmails.has(to)) throw createRecipientError('450 4.2.0 Try later');
  });
  const mailingId = await organization.enqueueInvitations();
  await sendQueuedMail(context);
  expect(await readCounts(mailingId)).toMatchObject({ pending: 2, sent: 1 });

  deferredEmails.delete(greylisted!.email);
  await organization.backdateQueue(11 * MINUTE_MS);
  await sendQueuedMail(context);
  expect(await readCounts(mailingId)).toMatchObject({ pending: 1, sent: 2 });
  for (let runIndex = 0; runIndex < 8; runIndex++) {
    await organization.backdateQueue(2 * DAY_MS);
    await sendQueuedMail(context);
  }
  expect(await readCounts(mailingId)).toMatchObject({ pending: 0, sent: 2, refused: 1 });
});

test('rejected content delays no other mailing, ends as refused and marks no address', async () => {
  const organization = createMailOrganization();
  const { context, firestore, acceptMail, readCounts } = organization;
  acceptMail.mockImplementation(({ text }) => {
    if (text.includes('Lottery'))
      throw Object.assign(new Error(), { command: 'DATA', response: '554 5.7.1 Spam detected' });
  });
  const [entry] = await organization.addEntries(1);
  const rejectedMailingId = await organization.enqueueInvitations({ message: 'Lottery' });
  await createDeliveries(firestore, rejectedMailingId);
  await organization.addEntries(1);
  const nextMailingId = await organization.enqueueInvitations();
  await sendQueuedMail(context);
  expect(await readCounts(nextMailingId)).toMatchObject({ pending: 0, sent: 1 });

  for (const delayMs of [HOUR_MS, DAY_MS]) {
    expect(await readCounts(rejectedMailingId)).toMatchObject({ pending: 1 });
    await organization.backdateQueue(delayMs);
    await sendQueuedMail(context);
  }
  expect(await readCounts(rejectedMailingId)).toMatchObject({ pending: 0, refused: 1 });
  const storedEntry = (await firestore.doc(`rosterEntries/${entry!.id}`).get()).data();
  expect(storedEntry).not.toHaveProperty('isAddressRefused');
  expect(storedEntry).not.toHaveProperty('invitationStatus');
});

test('a renewal reminder that is still queued after a day is not queued again', async () => {
  const { context, firestore, caller, mails, acceptMail, addEntries } = createMailOrganization();
  const [entry] = await addEntries(1, { memberUntil: '2020-01-01' });
  async function sendReminderAndAgeEntry() {
    await sendRenewalReminders(context, { input: { entryIds: [entry!.id], message: '' }, caller });
    await sendQueuedMail(context);
    const remindedAt = new Date(Date.now() - 2 * DAY_MS);
    await firestore.doc(`rosterEntries/${entry!.id}`).update({ remindedAt });
  }
  acceptMail.mockRejectedValueOnce(new Error('ECONNREFUSED'));
  for (const expectedMailCount of [0, 1, 2]) {
    await sendReminderAndAgeEntry();
    expect(mails).toHaveLength(expectedMailCount);
  }
});

test('an entry that was removed, ended or signed in after listing is skipped', async () => {
  const { context, firestore, mails, ...organization } = createMailOrganization();
  const [removed, deceased, joined, unchanged] = await organization.addEntries(4);
  const mailingId = await organization.enqueueInvitations();
  await createDeliveries(firestore, mailingId);
  await firestore.doc(`rosterEntries/${removed!.id}`).delete();
  await firestore.doc(`rosterEntries/${deceased!.id}`).update({ endReason: 'deceased' });
  await firestore.doc(`rosterEntries/${joined!.id}`).update({ memberId: joined!.id });
  await sendQueuedMail(context);
  expect(mails.map(({ to }) => to)).toEqual([unchanged!.email]);
  expect(await organization.readCounts(mailingId)).toMatchObject({
    pending: 0,
    sent: 1,
    skipped: 3,
  });
});

test('stopping counts the mail in flight, and leaves the rest to the next invitation', async () => {
  const organization = createMailOrganization({ dailyLimit: 2 });
  const { context, caller, mails, acceptMail } = organization;
  await organization.addEntries(2);
  const mailingId = await organization.enqueueInvitations();
  acceptMail.mockImplementationOnce(() => stopMailing(context, { input: { mailingId }, caller }));
  await sendQueuedMail(context);
  expect(await organization.readCounts(mailingId)).toMatchObject({
    pending: 0,
    sent: 1,
    skipped: 1,
  });

  await organization.backdateQueue(2 * DAY_MS);
  const nextMailingId = await organization.enqueueInvitations();
  await sendQueuedMail(context);
  expect(await organization.readCounts(nextMailingId)).toMatchObject({ pending: 0, sent: 1 });
  expect(uniq(mails.map(({ to }) => to))).toHaveLength(2);
});
