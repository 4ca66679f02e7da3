import {
  createMentionToken,
  DAY_MS,
  groupVisibilitySchema,
  type OrganizationEvent,
  type Post,
} from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { ensureAccount } from '../../../functions/src/auth/ensureAccount';
import { readBrand } from '../../../functions/src/brand/readBrand';
import { saveEvent } from '../../../functions/src/events/saveEvent';
import { createMailLinkUrl } from '../../../functions/src/mail/mailLinks';
import { serveMailLink } from '../../../functions/src/mail/serveMailLink';
import {
  deliverQueuedNotification,
  sendNotification,
} from '../../../functions/src/notifications/notificationQueue';
import { registerDeviceToken } from '../../../functions/src/push/registerDeviceToken';
import { buildEvent, buildEventFields } from '../../builders/event';
import { buildGroup } from '../../builders/group';
import { buildPost } from '../../builders/post';
import { createNotificationScenario } from './createNotificationScenario';

const INVITATION = { invitationStatus: 'sent', invitedAt: new Date() };
const ENVELOPE = { audience: { type: 'everyone' }, actorId: null, groupId: null } as const;

async function createScenario() {
  const scenario = await createNotificationScenario();
  const { context, storeDocument } = scenario;
  async function publishNews(overrides: Partial<Post> = {}) {
    const post = await storeDocument('posts', buildPost({ groupId: null, ...overrides }));
    await sendNotification(context, { ...ENVELOPE, type: 'news', parameters: { postId: post.id } });
    return post;
  }
  async function publishEvent(overrides: Partial<OrganizationEvent> = {}) {
    const event = await storeDocument('events', buildEvent(overrides));
    const parameters = { eventId: event.id };
    await sendNotification(context, { ...ENVELOPE, type: 'eventCreated', parameters });
    return event;
  }
  async function requestLink(method: string, url: string) {
    const request = { method, path: new URL(url).pathname };
    return (await serveMailLink(context, await readBrand(context), request)).status;
  }
  return { ...scenario, publishNews, publishEvent, requestLink };
}

test('news is mailed once to invited people and to members whom no push reaches', async () => {
  const { context, addEntries, addMember, storeDocument, publishNews, drainQueue } =
    await createScenario();
  async function addMemberWithDevice(device = {}, settings = {}) {
    const caller = await addMember();
    await storeDocument('memberSettings', { id: caller.id, ...settings });
    await registerDeviceToken(context, {
      caller,
      input: { token: randomUUID(), platform: 'ios', ...device },
    });
    return caller;
  }
  const expectedRecipients = [
    ...(await addEntries(1, INVITATION)),
    await addMember(),
    await addMember('Ben Sample', { status: 'onboarding' }),
    await addMemberWithDevice({ isPermissionMissing: true }),
    await addMemberWithDevice({}, { notificationPreferences: { news: false } }),
  ];
  const [author] = await Promise.all([
    addMember(),
    addMember('Mei Sample', { status: 'suspended' }),
    addMemberWithDevice(),
    addMemberWithDevice({ isPermissionMissing: true }, { emailPreferences: { news: false } }),
    addEntries(1),
    addEntries(1, { invitationStatus: 'refused' }),
    addEntries(1, { ...INVITATION, endReason: 'left' }),
  ]);

  const text = '<a href="x">Hall</a> reopens\r\nBcc: other@example.org';
  await publishNews(await publishNews({ authorId: author.id, text }));

  const mails = await drainQueue();
  expect(mails.map(({ to }) => to).sort()).toEqual(
    expectedRecipients.map(({ email }) => email).sort(),
  );
  expect(mails[0]!.subject).toMatch(/^News from .*: <a href="x">Hall<\/a> reopens$/);
  expect(mails[0]!.text).toContain(text);
  expect(mails[0]!.html).toContain('&lt;a href=&quot;x&quot;&gt;Hall');
  expect(mails[0]!.html).not.toContain('<a href="x">');
});

test('news mail shows a name in place of each mention token', async () => {
  const { addMember, publishNews, drainQueue } = await createScenario();
  const memberIds = [(await addMember('Ada <b>')).id, randomUUID()];
  await publishNews({ text: memberIds.map(createMentionToken).join(' and ') });

  const mails = await drainQueue();
  const expectedText = expect.stringContaining('@Ada <b> and @Former member');
  expect(mails).toMatchObject([{ subject: expectedText, text: expectedText }]);
  expect(mails[0]!.html).toContain('@Ada &lt;b&gt; and @Former member');
});

test('nothing is mailed before an admin turns mail on, or after they turn it off', async () => {
  const { firestore, addMember, setEnabled, publishNews, drainQueue } = await createScenario();
  await addMember();
  await firestore.doc('organizationSettings/mail').delete();
  await publishNews();
  await setEnabled(true);
  expect(await drainQueue()).toEqual([]);

  await publishNews();
  await setEnabled(false);
  expect(await drainQueue()).toEqual([]);
});

test('deleted news, a cancelled event and an official notice cause no such mail', async () => {
  const { addMember, storeDocument, publishNews, publishEvent, drainQueue } =
    await createScenario();
  await addMember();
  await storeDocument('posts', { ...(await publishNews()), deletedAt: Date.now() });
  await storeDocument('events', { ...(await publishEvent()), cancelledAt: Date.now() });
  await publishNews({ isOfficialNotice: true });
  expect(await drainQueue()).toEqual([]);
});

test('only an event of the organization is mailed, without its online link', async () => {
  const { addMember, storeDocument, publishEvent, drainQueue } = await createScenario();
  const groups = groupVisibilitySchema.options.map((visibility) => buildGroup({ visibility }));
  await addMember('Ben Sample', { groupIds: groups.map(({ id }) => id) });
  for (const group of groups)
    await publishEvent({ title: 'Secret', groupId: (await storeDocument('groups', group)).id });
  await publishEvent({ onlineUrl: 'https://Secret.example.org' });

  const mails = await drainQueue();
  expect(mails).toMatchObject([{ subject: 'New event: Annual meeting' }]);
  expect(JSON.stringify(mails)).not.toContain('Secret');
});

test('a series is mailed once with its remaining dates, also if the first is cancelled', async () => {
  const { context, firestore, addMember, drainQueue } = await createScenario();
  const caller = await addMember('Mei Sample', { isOrganizationAdmin: true });
  const member = await addMember();
  const fields = buildEventFields({
    recurrence: { frequency: 'weekly', untilDate: '2090-07-01' },
    onlineUrl: 'https://meet.example.org/secret',
  });
  const input = {
    eventId: randomUUID(),
    groupId: null,
    fields,
    baseline: null,
    scope: 'single',
  } as const;
  await saveEvent(context, { caller, input });
  for (const { id } of (await firestore.collection('queuedNotifications').get()).docs)
    await deliverQueuedNotification(context, id);
  const [firstEvent] = (await firestore.collection('events').orderBy('startsAt').get()).docs;
  await firstEvent!.ref.update({ cancelledAt: new Date() });

  const mails = await drainQueue();
  expect(mails).toMatchObject([{ to: member.email }]);
  expect(mails[0]!.text).toMatch(/17 June 2090[^]*2 more dates, until 1 July 2090/);
  expect(mails[0]!.attachments![0]!.content.match(/BEGIN:VEVENT/g)).toHaveLength(3);
  expect(JSON.stringify(mails)).not.toContain('meet.example.org');
});

test('only a POST unsubscribes, from one kind, and that outlasts the first sign-in', async () => {
  const { context, addEntries, publishNews, publishEvent, drainQueue, requestLink } =
    await createScenario();
  const [entry] = await addEntries(1, INVITATION);
  async function publishBoth() {
    await Promise.all([publishNews(), publishEvent()]);
    return drainQueue();
  }
  await publishNews();
  const [newsMail] = await drainQueue();
  expect(newsMail!.text).toContain(newsMail!.unsubscribeUrl);
  expect(await requestLink('GET', newsMail!.unsubscribeUrl!)).toBe(200);
  expect(await publishBoth()).toHaveLength(2);

  expect(await requestLink('POST', newsMail!.unsubscribeUrl!)).toBe(200);
  const eventMails = await publishBoth();
  expect(eventMails).toMatchObject([{ subject: 'New event: Annual meeting' }]);
  await ensureAccount(context, entry!.email);
  expect(await publishBoth()).toMatchObject([{ subject: 'New event: Annual meeting' }]);

  await requestLink('POST', eventMails[0]!.unsubscribeUrl!);
  expect(await publishBoth()).toEqual([]);
});

test('an altered or expired link is refused, as is one to a former address', async () => {
  const { context, firestore, addEntries, requestLink } = await createScenario();
  const [entry, otherEntry] = await addEntries(2, INVITATION);
  const expiresAt = Date.now() + DAY_MS;
  const link = { purpose: 'unsubscribe', targetId: 'news', entry, expiresAt } as const;
  // Concurrent, so that both calls generate a key.
  const [url, expiredUrl] = await Promise.all([
    createMailLinkUrl(context, link),
    createMailLinkUrl(context, { ...link, expiresAt: 1000 }),
  ]);
  for (const invalidUrl of [
    expiredUrl,
    expiredUrl.replace('/1000/', `/${expiresAt}/`),
    url.replace('/news/', '/eventCreated/'),
    url.replace('/unsubscribe/', '/other/'),
    url.replace(entry!.id, otherEntry!.id),
    url.replace(entry!.id, randomUUID()),
    url.slice(0, -1),
  ])
    expect(await requestLink('POST', invalidUrl)).toBe(410);

  expect(await requestLink('GET', url)).toBe(200);
  await firestore.doc(`rosterEntries/${entry!.id}`).update({ email: 'new@example.org' });
  expect(await requestLink('POST', url)).toBe(410);
});
