import { callableContracts, NOTICE_STATUSES, type Post } from '@clubroom/domain';
import { omit } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { ensureAccount } from '../../../functions/src/auth/ensureAccount';
import { readBrand } from '../../../functions/src/brand/readBrand';
import { sendQueuedMail } from '../../../functions/src/mail/mailQueue';
import { serveMailLink } from '../../../functions/src/mail/serveMailLink';
import { saveProfile } from '../../../functions/src/members/saveProfile';
import {
  exportNoticeReport,
  getNoticeSummary,
  readNoticeReport,
} from '../../../functions/src/notices/noticeReport';
import { sendNotice, sendNoticeReminder } from '../../../functions/src/notices/sendNotice';
import { sendPostNotification } from '../../../functions/src/notifications/contentNotifications';
import { removeRosterEntries } from '../../../functions/src/roster/removeRosterEntries';
import { buildAccount } from '../../builders/account';
import { buildAttachment } from '../../builders/attachment';
import { buildPost } from '../../builders/post';
import { createMailOrganization, createRecipientError } from '../mail/createMailOrganization';

async function createNoticeOrganization(overrides: Partial<Post> = {}) {
  const organization = createMailOrganization();
  const { context, firestore, caller, mails } = organization;
  const post = buildPost({ groupId: null, isOfficialNotice: true, ...overrides });
  const postId = post.id;
  const setMailEnabled = (isEnabled: boolean) =>
    firestore.doc('organizationSettings/mail').set({ isEnabled });
  await setMailEnabled(true);
  await firestore.doc(`posts/${postId}`).set(omit(post, ['id']));

  async function publishNotice() {
    await sendNotice(context, post);
    await sendPostNotification(context, post);
    await sendQueuedMail(context);
  }

  async function sendReminder(reminderCount: number) {
    await sendNoticeReminder(context, { input: { postId, reminderCount }, caller });
    await sendQueuedMail(context);
  }

  async function requestLink(email: string, method: 'GET' | 'POST') {
    const [path] = /\/mail\/confirm-notice\S+/.exec(mails.find(({ to }) => to === email)!.text)!;
    return serveMailLink(context, await readBrand(context), { path, method });
  }

  async function readStatuses() {
    const { recipients } = await readNoticeReport(firestore, postId);
    return Object.fromEntries(recipients.map(({ entry, status }) => [entry.email, status]));
  }

  const readSummary = () => getNoticeSummary(context, { input: { postId }, caller });
  return {
    ...organization,
    postId,
    setMailEnabled,
    publishNotice,
    sendReminder,
    requestLink,
    readStatuses,
    readSummary,
  };
}

test('a repeated trigger mails everyone who has access once, also the uninvited and unsubscribed', async () => {
  const { firestore, mails, addEntries, publishNotice, readStatuses, readSummary } =
    await createNoticeOrganization({ text: 'Annual <b>meeting</b>' });
  const memberId = randomUUID();
  await firestore
    .doc(`accounts/${memberId}`)
    .set({ ...buildAccount({ status: 'suspended' }), accessChangedAt: new Date() });
  await addEntries(1, { memberId });
  await addEntries(1, { endReason: 'left' });
  const entries = [
    ...(await addEntries(1, { emailPreferences: { news: false } })),
    ...(await addEntries(1, { invitedAt: new Date() })),
  ];
  await publishNotice();
  await publishNotice();

  expect(mails.map(({ to }) => to).sort()).toEqual(entries.map(({ email }) => email).sort());
  expect(mails[0]!.html).toContain('Annual &lt;b&gt;meeting');
  expect(mails[0]!.html).not.toMatch(/<img|unsubscribe/i);
  expect(Object.values(await readStatuses())).toEqual(['sent', 'sent']);
  expect(await readSummary()).toMatchObject({ unreachedCount: 0 });
});

test('the link confirms only on POST, and the confirmation follows its owner into the app', async () => {
  const authorId = randomUUID();
  const attachment = buildAttachment({
    kind: 'file',
    fileName: 'Agenda.pdf',
    url: `fake://uploads/${authorId}/${randomUUID()}`,
  });
  const {
    context,
    firestore,
    postId,
    addEntries,
    publishNotice,
    requestLink,
    readStatuses,
    readSummary,
  } = await createNoticeOrganization({ authorId, attachments: [attachment] });
  const [{ email }] = await addEntries(1);
  await publishNotice();

  expect((await requestLink(email, 'GET')).page.body.markup).toContain('Open Agenda.pdf');
  expect(await readStatuses()).toEqual({ [email]: 'sent' });
  await Promise.all([requestLink(email, 'POST'), requestLink(email, 'POST')]);
  expect(await readStatuses()).toEqual({ [email]: 'confirmed' });

  const memberId = await ensureAccount(context, email);
  await requestLink(email, 'POST');
  const profile = {
    displayName: 'Ada',
    photoUrl: null,
    bio: '',
    joinYear: null,
    hasAcceptedTerms: true,
  };
  await saveProfile(context, {
    input: callableContracts.saveProfile.input.parse(profile),
    caller: buildAccount({ id: memberId, status: 'onboarding' }),
  });
  const confirmation = await firestore.doc(`noticeConfirmations/${postId}_${memberId}`).get();
  expect(confirmation.data()).toMatchObject({ memberId, source: 'mail' });
  // The other confirmation is the author's.
  expect(await readSummary()).toMatchObject({ confirmedCount: 2 });
});

test('reminders reach the unconfirmed once a day, and a corrected address at once', async () => {
  const {
    context,
    firestore,
    caller,
    postId,
    mails,
    acceptMail,
    addEntries,
    publishNotice,
    sendReminder,
    requestLink,
    readSummary,
  } = await createNoticeOrganization();
  const [confirmed, unconfirmed] = await addEntries(2);
  const [refused] = await addEntries(1, { name: '=Ada', membershipNumber: '7' });
  acceptMail.mockImplementation(({ to }) => {
    if (to === refused.email) throw createRecipientError('550 5.1.1 User unknown');
  });
  await publishNotice();
  await requestLink(confirmed.email, 'POST');
  expect(await readSummary()).toMatchObject({ unreachedCount: 1 });
  const exportRows = async (statuses: readonly string[]) =>
    (await exportNoticeReport(context, { input: { postId, statuses }, caller })).text
      .trim()
      .split('\r\n')
      .slice(1);
  expect(await exportRows(['unreached'])).toEqual([
    `"'=Ada","${refused.email}","7","Address refused",,,,`,
  ]);
  expect(await exportRows(NOTICE_STATUSES)).toHaveLength(3);

  mails.length = 0;
  const [addedLater] = await addEntries(1);
  await sendReminder(0);
  await sendReminder(0);
  await firestore.doc(`rosterEntries/${refused.id}`).update({ email: 'ada@example.org' });
  await sendReminder(1);
  expect(mails.map(({ to }) => to).sort()).toEqual(
    [unconfirmed.email, addedLater.email, 'ada@example.org'].sort(),
  );
  expect(await readSummary()).toMatchObject({ unreachedCount: 0 });
  expect(await readNoticeReport(firestore, postId)).toMatchObject({ reminderCount: 2 });
});

test('nothing is mailed while mail is off or after the deletion, which keeps the record', async () => {
  const {
    firestore,
    postId,
    mails,
    addEntries,
    setMailEnabled,
    publishNotice,
    sendReminder,
    requestLink,
    readStatuses,
  } = await createNoticeOrganization();
  const [{ email }] = await addEntries(1);
  await setMailEnabled(false);
  await publishNotice();
  expect(await readStatuses()).toEqual({ [email]: 'unreached' });
  await setMailEnabled(true);
  await sendReminder(0);

  await firestore.doc(`posts/${postId}`).update({ deletedAt: new Date() });
  await addEntries(1);
  await sendReminder(1);
  expect(mails).toHaveLength(1);
  expect((await requestLink(email, 'POST')).status).toBe(410);
  expect(await readStatuses()).toMatchObject({ [email]: 'sent' });
});

test('the record keeps removed people, a relisted person once, and a deleted one anonymously', async () => {
  const {
    context,
    firestore,
    caller,
    postId,
    acceptMail,
    addEntries,
    publishNotice,
    requestLink,
    readStatuses,
    readSummary,
  } = await createNoticeOrganization();
  const entries = await addEntries(4);
  const [confirmed, refused, relisted, deleted] = entries;
  acceptMail.mockImplementation(({ to }) => {
    if (to === refused.email) throw createRecipientError('550 5.1.1 User unknown');
  });
  await publishNotice();
  await requestLink(confirmed.email, 'POST');

  await removeRosterEntries(context, { input: { entryIds: entries.map(({ id }) => id) }, caller });
  await addEntries(1, { email: relisted.email });
  await firestore.doc(`removedRosterEntries/${deleted.id}`).delete();

  expect(await readStatuses()).toEqual({
    [confirmed.email]: 'confirmed',
    [refused.email]: 'unreached',
    [relisted.email]: 'sent',
    '': 'sent',
  });
  // The other confirmation is the author's.
  expect(await readSummary()).toEqual({ confirmedCount: 2, unreachedCount: 1 });
  const input = { postId, statuses: [...NOTICE_STATUSES] };
  const { text } = await exportNoticeReport(context, { input, caller });
  expect(text.trim().split('\r\n').slice(1)).toHaveLength(4);
  expect(text.match(/No longer has access/g)).toHaveLength(3);
  expect(text).toContain('Former member');
});
