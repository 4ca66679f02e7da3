import { collections, getDirectChannelId, type Message } from '@clubroom/domain';
import { storeSampleAvatar } from '../../../dev/media/samples/storeSamples';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildMessage } from '../../builders/message';
import { adminFirestore } from '../../support/admin';
import { readPushes } from '../../support/devServer';
import { registerTestDevice } from '../../support/deviceTokens';
import { expectErrorCode } from '../../support/expectErrorCode';
import { createAdmin, createCaller, readAuditActions, readData } from './adminHelpers';

const FORM = { reason: 'harassment', details: 'The third time this week' } as const;
const DISMISSAL = { shouldRemoveContent: false, shouldSuspendAuthor: false };

/** The author is an admin too, who must not learn of a report about them. */
async function createDirectMessage() {
  const [admin, author, reporter] = await Promise.all([
    createAdmin(),
    createAdmin(),
    createCaller(),
  ]);
  const message: Message = buildMessage({
    channelId: getDirectChannelId(author.id, reporter.id),
    senderId: author.id,
  });
  await writeMessages([message]);
  return {
    admin,
    author,
    reporter,
    message,
    documentPath: collections.messages.getDocumentPath(message.channelId, message.id),
  };
}

async function readOpenReportIds(documentPath: string) {
  const { docs } = await adminFirestore
    .collection('reports')
    .where('documentPath', '==', documentPath)
    .get();
  return docs.filter((report) => report.get('resolvedAt') === null).map(({ id }) => id);
}

test('a report copies the content once and notifies every admin but its author', async () => {
  const { admin, author, reporter, message, documentPath } = await createDirectMessage();
  const [adminToken, authorToken] = await Promise.all([
    registerTestDevice(admin),
    registerTestDevice(author),
  ]);
  await reporter.call('reportContent', { ...FORM, documentPath });
  await reporter.call('reportContent', { ...FORM, documentPath });

  const [reportId = '', ...otherIds] = await readOpenReportIds(documentPath);
  expect(otherIds).toEqual([]);
  expect(await readData(`reports/${reportId}`)).toMatchObject({
    ...FORM,
    text: message.text,
    authorId: author.id,
    reporterId: reporter.id,
  });
  expect(await readPushes(adminToken)).toMatchObject([
    { body: 'A member reported a message.', target: { type: 'reports' } },
  ]);
  expect(await readPushes(authorToken)).toEqual([]);
  await expectErrorCode(author.call('resolveReport', { ...DISMISSAL, reportId }), 'not_found');

  await admin.call('resolveReport', { ...DISMISSAL, reportId });
  expect(await readOpenReportIds(documentPath)).toEqual([]);
  expect(await readData(`reports/${reportId}`)).toMatchObject({
    text: message.text,
    resolvedBy: admin.id,
  });
  await expectErrorCode(
    admin.call('resolveReport', { ...DISMISSAL, reportId, shouldRemoveContent: true }),
    'report_resolved',
  );
  expect(await readData(documentPath)).toMatchObject({ text: message.text });
  // The author is an admin, and would infer the report from an audit entry.
  expect(await readAuditActions(admin.id)).toEqual([]);
});

test('the dismissal of a report about an ordinary member is logged', async () => {
  const [admin, member] = await Promise.all([createAdmin(), createCaller()]);
  const documentPath = collections.members.getDocumentPath(member.id);
  await admin.call('reportContent', { ...FORM, documentPath });
  const [reportId = ''] = await readOpenReportIds(documentPath);
  await admin.call('resolveReport', { ...DISMISSAL, reportId });
  expect(await readAuditActions(admin.id)).toEqual(['report_dismissed']);
});

test('only readable content of another member can be reported', async () => {
  const { admin, author, documentPath } = await createDirectMessage();
  await expectErrorCode(admin.call('reportContent', { ...FORM, documentPath }), 'not_found');
  await expectErrorCode(author.call('reportContent', { ...FORM, documentPath }), 'invalid_input');
});

test('removing the content and suspending its author resolves all of its reports', async () => {
  const { admin, author, reporter, documentPath } = await createDirectMessage();
  await reporter.call('reportContent', { ...FORM, documentPath });
  await adminFirestore.doc(documentPath).update({ text: 'Worse' });
  await reporter.call('reportContent', { ...FORM, documentPath });
  const [reportId = '', ...otherIds] = await readOpenReportIds(documentPath);
  expect(otherIds).toHaveLength(1);
  await admin.call('resolveReport', {
    reportId,
    shouldRemoveContent: true,
    shouldSuspendAuthor: true,
  });

  expect(await readData(documentPath)).toMatchObject({ text: '', deletedAt: expect.anything() });
  expect(await readData(`accounts/${author.id}`)).toMatchObject({ status: 'suspended' });
  expect(await readOpenReportIds(documentPath)).toEqual([]);
  expect(await readAuditActions(admin.id)).toEqual(['member_suspended', 'message_removed']);
});

test('reporting the same version again updates the open report and loses no details', async () => {
  const { reporter, documentPath } = await createDirectMessage();
  await reporter.call('reportContent', { ...FORM, documentPath });
  await reporter.call('reportContent', { reason: 'spam', details: 'And a scam', documentPath });

  const [reportId = '', ...otherIds] = await readOpenReportIds(documentPath);
  expect(otherIds).toEqual([]);
  expect(await readData(`reports/${reportId}`)).toMatchObject({
    reason: 'spam',
    details: `${FORM.details}\n\nAnd a scam`,
  });
});

test('removing a reported profile clears its bio and photo', async () => {
  const [admin, author] = await Promise.all([
    createAdmin(),
    createCaller({ bio: 'Cheap watches' }),
  ]);
  const documentPath = `members/${author.id}`;
  const photoUrl = await storeSampleAvatar(author.id, 1);
  await adminFirestore.doc(documentPath).update({ photoUrl });
  await admin.call('reportContent', { ...FORM, documentPath });
  const [reportId = ''] = await readOpenReportIds(documentPath);
  expect(await readData(`reports/${reportId}`)).toMatchObject({
    text: `${author.displayName}\nCheap watches`,
    attachments: [{ url: photoUrl }],
  });

  await admin.call('resolveReport', { ...DISMISSAL, reportId, shouldRemoveContent: true });
  expect(await readData(documentPath)).toMatchObject({ bio: '', photoUrl: null, status: 'active' });
});
