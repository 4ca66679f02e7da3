import type { EventFields } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { readReferencedObjectKeys } from '../../../functions/src/collections/uploadReferences';
import { removeEvent } from '../../../functions/src/events/removeEvent';
import { readContentCopy } from '../../../functions/src/reports/readContentCopy';
import { buildAccount } from '../../builders/account';
import { buildAttachment, buildMediaUrl } from '../../builders/attachment';
import { buildEventFields } from '../../builders/event';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  functionsContext,
  type TestMember,
} from '../../support/admin';
import { registerTestDevice } from '../../support/deviceTokens';
import { readPushes, waitForQueuedNotifications } from '../../support/devServer';
import { createTestEvent, readEvent } from '../../support/events';
import { expectErrorCode } from '../../support/expectErrorCode';
import { storeRsvp } from '../../support/rsvps';
import { callAs, createMembers } from '../groups/groupHelpers';

async function createScenario(visibility: 'request' | 'hidden' = 'request') {
  const [admin, otherAdmin, member] = await createMembers(3);
  const group = await createTestGroup({
    visibility,
    admins: [admin, otherAdmin],
    members: [member],
  });
  const eventId = randomUUID();
  const saveEvent = (caller: TestMember, fields: Partial<EventFields> = {}, input = {}) =>
    callAs(caller, 'saveEvent', {
      eventId,
      groupId: group.id,
      fields: buildEventFields(fields),
      ...input,
    });
  return { admin, otherAdmin, member, group, eventId, saveEvent };
}

const buildFile = ({ id }: TestMember) => buildAttachment({ kind: 'file', url: buildMediaUrl(id) });
const buildCover = ({ id }: TestMember) => ({ url: buildMediaUrl(id), thumbnailUrl: null });

async function listSignedUrls(caller: TestMember, documentPath: string) {
  const result = await callAs(caller, 'createDownloadUrls', { documentPaths: [documentPath] });
  return Object.keys(result.downloadUrls);
}

const countReferencedObjects = async ({ id }: TestMember) =>
  (await readReferencedObjectKeys(adminFirestore, 'uploads', id, 0)).size;

// A notification to everyone that an earlier file queued would reach the devices of these tests.
beforeAll(waitForQueuedNotifications);
afterEach(() => adminFirestore.doc('organizationSettings/events').delete());

test.each([
  ['request', /^New event: Annual meeting$/],
  ['hidden', /^(?!.*Annual)/],
] as const)(
  'an event of a %s group notifies only its members',
  async (visibility, titlePattern) => {
    const { admin, member, saveEvent } = await createScenario(visibility);
    const memberToken = await registerTestDevice(member);
    const nonMemberToken = await registerTestDevice(await createTestMember());
    await saveEvent(admin);
    expect(await readPushes(memberToken)).toMatchObject([
      { title: expect.stringMatching(titlePattern) },
    ]);
    expect(await readPushes(nonMemberToken)).toEqual([]);
  },
);

test('the stored group decides who edits an event, and never changes', async () => {
  const { admin, otherAdmin, group, eventId, saveEvent } = await createScenario();
  const organizationAdmin = await createTestMember({ isOrganizationAdmin: true });
  const organizationEvent = await createTestEvent();
  await expectErrorCode(saveEvent(admin, {}, { groupId: null }), 'permission_denied');
  await expectErrorCode(
    saveEvent(admin, {}, { eventId: organizationEvent.id }),
    'permission_denied',
  );

  await saveEvent(admin);
  await expectErrorCode(saveEvent(organizationAdmin, {}, { groupId: null }), 'permission_denied');
  await saveEvent(otherAdmin, { title: 'Picnic' }, { groupId: null });
  expect(await readEvent(eventId)).toMatchObject({ groupId: group.id, editedBy: otherAdmin.id });
});

test('turning group events off stops new ones only', async () => {
  const { admin, eventId, saveEvent } = await createScenario();
  const organizationAdmin = await createTestMember({ isOrganizationAdmin: true });
  await saveEvent(admin);
  await callAs(organizationAdmin, 'setGroupEventsEnabled', { areGroupEventsEnabled: false });

  await expectErrorCode(saveEvent(admin, {}, { eventId: randomUUID() }), 'group_events_disabled');
  await saveEvent(admin, { title: 'Picnic' });
  expect((await readEvent(eventId)).title).toBe('Picnic');
});

test('an event holds the uploads of several organizers, and of nobody else', async () => {
  const { admin, otherAdmin, member, eventId, saveEvent } = await createScenario();
  const [cover, file, foreignFile] = [buildCover(admin), buildFile(otherAdmin), buildFile(member)];
  await createTestEvent({ attachments: [foreignFile], uploaderIds: [member.id] });
  await expectErrorCode(saveEvent(admin, { attachments: [foreignFile] }), 'invalid_input');
  await expectErrorCode(saveEvent(otherAdmin, { cover }), 'invalid_input');

  await saveEvent(admin, { cover });
  await saveEvent(otherAdmin, { cover, attachments: [file] });
  expect(await listSignedUrls(member, `events/${eventId}`)).toEqual([cover.url, file.url]);

  await saveEvent(admin, { attachments: [file] }, { eventId: randomUUID() });
  await saveEvent(admin);
  expect(await Promise.all([admin, otherAdmin].map(countReferencedObjects))).toEqual([0, 1]);
  const releasedCover = await adminFirestore
    .doc(`pendingUploads/${cover.url.split('/').at(-1)}`)
    .get();
  expect(releasedCover.get('releasedAt')).toBeDefined();
});

test.each(['reports', 'groupReports'])(
  'a removal through %s empties and cancels the event',
  async (collectionId) => {
    const { admin, otherAdmin, member, group, eventId, saveEvent } = await createScenario();
    const isGroupReport = collectionId === 'groupReports';
    const reviewer = isGroupReport
      ? otherAdmin
      : await createTestMember({ isOrganizationAdmin: true });
    const [cover, file] = [buildCover(otherAdmin), buildFile(admin)];
    await saveEvent(otherAdmin, { cover });
    const content = { cover, attachments: [file], onlineUrl: 'example.org/spam' };
    await saveEvent(admin, content);
    // A change of the schedule alone does not make `otherAdmin` the reported author.
    await saveEvent(otherAdmin, { ...content, isAllDay: true });
    await storeRsvp(eventId, member.id);
    const token = await registerTestDevice(member);

    const documentPath = `events/${eventId}`;
    await callAs(member, 'reportContent', { documentPath, reason: 'spam', details: '' });
    const reports = adminFirestore
      .collection(collectionId)
      .where('documentPath', '==', documentPath);
    const [report] = (await reports.get()).docs;
    expect(report.data()).toMatchObject({
      authorId: admin.id,
      text: 'Annual meeting\nMain hall\nhttps://example.org/spam\nEvery member has a vote.',
    });
    expect(await listSignedUrls(reviewer, report.ref.path)).toEqual([cover.url, file.url]);

    await callAs(reviewer, isGroupReport ? 'resolveGroupReport' : 'resolveReport', {
      groupId: group.id,
      reportId: report.id,
      shouldRemoveContent: true,
      shouldSuspendAuthor: false,
    });
    const evidenceCounts = await Promise.all([admin, otherAdmin].map(countReferencedObjects));
    await adminFirestore.doc(`reports/${report.id}`).delete();
    expect(evidenceCounts).toEqual([1, 1]);
    expect((await adminFirestore.doc(`groupReports/${report.id}`).get()).exists).toBe(false);
    const event = await readEvent(eventId);
    expect(event).toMatchObject({ cancelledAt: expect.any(Number), isPublicPreviewEnabled: false });
    expect(JSON.stringify(event)).not.toMatch(/Annual|hall|spam|vote|uploads\//);
    expect((await readPushes(token)).map(({ title }) => title)).toContain(
      'Cancelled: Removed event',
    );
  },
);

test('a report copies the messages that its reporter sees, and each removal deletes them', async () => {
  const { admin, otherAdmin, member, group, eventId, saveEvent } = await createScenario();
  const documentPath = `events/${eventId}`;
  const reporter = buildAccount({ id: member.id, groupIds: [group.id] });
  const readCopyText = async () =>
    (await readContentCopy(functionsContext, reporter, documentPath))?.text;
  const sendMessage = (caller: TestMember, text: string) =>
    callAs(caller, 'sendEventMessage', { eventId, idempotencyKey: randomUUID(), text });
  const moderator = { actorId: otherAdmin.id, usesOrganizationRole: false };
  await saveEvent(admin);
  await sendMessage(admin, 'Buy now');
  expect(await readCopyText()).not.toContain('Buy now');
  await storeRsvp(eventId, member.id);
  expect(await readCopyText()).toContain('Message to attendees: Buy now');

  await removeEvent(functionsContext, documentPath, moderator);
  await sendMessage(otherAdmin, 'Sorry');
  expect(await readCopyText()).toBe(
    'Removed event\nMessage to attendees from another organizer: Sorry',
  );
  await removeEvent(functionsContext, documentPath, moderator);
  expect(await readCopyText()).toBe('Removed event');
});

test('a removal reaches the dates of a series that have the same content', async () => {
  const { admin, otherAdmin, member, group, saveEvent } = await createScenario();
  await saveEvent(admin, { recurrence: { frequency: 'weekly', untilDate: '2090-07-01' } });
  const events = adminFirestore
    .collection('events')
    .where('groupId', '==', group.id)
    .where('endsAt', '>', new Date())
    .orderBy('endsAt');
  const [answered, reported, unused, renamed] = (await events.get()).docs;
  await Promise.all([storeRsvp(answered.id, member.id), renamed.ref.update({ title: 'Picnic' })]);

  await removeEvent(functionsContext, reported.ref.path, {
    actorId: otherAdmin.id,
    usesOrganizationRole: false,
  });
  expect((await events.get()).docs.map((event) => [event.id, event.get('title')])).toEqual([
    [answered.id, 'Removed event'],
    [reported.id, 'Removed event'],
    [renamed.id, 'Picnic'],
  ]);
  const tombstone = await readEvent(unused.id);
  expect(tombstone).toMatchObject({ groupId: group.id, deletedAt: tombstone.updatedAt });
  expect(JSON.stringify(tombstone)).not.toMatch(/Annual|hall|vote/);
});
