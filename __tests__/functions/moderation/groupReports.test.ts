import { collections, type CallableInput } from '@clubroom/domain';
import { buildAttachment, buildMediaUrl } from '../../builders/attachment';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { deleteMessage, storeMessage } from '../../support/chats';
import { expectErrorCode } from '../../support/expectErrorCode';
import { waitUntil } from '../../support/waitUntil';
import { readData } from '../admin/adminHelpers';
import { callAs, readAuditLog, readGroupDocuments, registerDevice } from '../groups/groupHelpers';
import { createModeratedGroup } from './createModeratedGroup';

/** By default the message is by the group's admin, who must not learn of the report. */
async function createReportableMessage(authorKey: 'admin' | 'otherMember' = 'admin') {
  const scenario = await createModeratedGroup();
  const { [authorKey]: author, member: reporter, group, groupId } = scenario;
  const attachments = [buildAttachment({ url: buildMediaUrl(author.id) })];
  const message = await storeMessage({ channelId: groupId, senderId: author.id, attachments });
  const documentPath = collections.messages.getDocumentPath(groupId, message.id);
  const readCopies = async () =>
    (await readGroupDocuments('groupReports', group)).map((snapshot) => snapshot.data());

  /** Returns the id of the organization's report. */
  async function submitReport(overrides: Partial<CallableInput<'reportContent'>> = {}) {
    await callAs(reporter, 'reportContent', {
      documentPath,
      reason: 'spam',
      details: '',
      ...overrides,
    });
    const reports = adminFirestore.collection('reports').where('documentPath', '==', documentPath);
    return (await reports.get()).docs[0].id;
  }

  return { ...scenario, author, reporter, message, documentPath, submitReport, readCopies };
}

test('a report reaches the moderators without its reporter, and never its subject', async () => {
  const { author, moderator, reporter, groupId, message, submitReport, readCopies } =
    await createReportableMessage();
  const devices = await Promise.all([moderator, author].map(registerDevice));
  await submitReport();
  const reportId = await submitReport({ details: 'Daily' });

  const copies = await readCopies();
  expect(copies).toMatchObject([{ text: message.text, authorId: author.id, details: 'Daily' }]);
  expect(JSON.stringify(copies)).not.toContain(reporter.id);
  const pushes = await Promise.all(devices.map((readPushes) => readPushes()));
  expect(
    pushes.map((list) => list.filter(({ target }) => target.type === 'groupReports')),
  ).toMatchObject([[{ body: 'A member reported a message.', target: { id: groupId } }], []]);

  const documentPaths = [collections.groupReports.getDocumentPath(reportId)];
  for (const caller of [moderator, author, reporter]) {
    const { downloadUrls } = await callAs(caller, 'createDownloadUrls', { documentPaths });
    expect(message.attachments[0].url in downloadUrls).toBe(caller === moderator);
  }
});

test('what is sent to the organization only never reaches the group', async () => {
  const { submitReport, readCopies } = await createReportableMessage();
  await submitReport({ isOrganizationOnly: true, details: 'Private' });
  expect(await readCopies()).toEqual([]);
  await submitReport({ details: 'Shared' });
  await submitReport({ isOrganizationOnly: true, details: 'Private again' });
  expect(await readCopies()).toMatchObject([{ details: 'Shared' }]);
});

test("a dismissal is for the group's other moderators, and leaves the organization's report open", async () => {
  const { author, moderator, nonMember, group, groupId, submitReport, readCopies } =
    await createReportableMessage();
  const otherGroup = await createTestGroup({ admins: [nonMember] });
  const input = { groupId, reportId: await submitReport(), shouldRemoveContent: false };
  await expectErrorCode(callAs(author, 'resolveGroupReport', input), 'report_resolved');
  await expectErrorCode(
    callAs(nonMember, 'resolveGroupReport', { ...input, groupId: otherGroup.id }),
    'report_resolved',
  );
  await callAs(moderator, 'resolveGroupReport', input);

  expect(await readCopies()).toEqual([]);
  expect(await readData(`reports/${input.reportId}`)).toMatchObject({ resolvedAt: null });
  expect(await readAuditLog(group)).toEqual([]);
});

test('a dismissal is logged if the reported member cannot read the log', async () => {
  const { moderator, group, groupId, submitReport } = await createReportableMessage('otherMember');
  const input = { groupId, reportId: await submitReport(), shouldRemoveContent: false };
  await callAs(moderator, 'resolveGroupReport', input);
  expect(await readAuditLog(group)).toEqual([[moderator.id, 'report_dismissed', null]]);
});

test.each(['group', 'organization'])(
  "a removal by the %s closes the group's report",
  async (remover) => {
    const { moderator, groupId, documentPath, submitReport, readCopies } =
      await createReportableMessage();
    const input = { reportId: await submitReport(), shouldRemoveContent: true };
    if (remover === 'group') {
      await callAs(moderator, 'resolveGroupReport', { ...input, groupId });
    } else {
      const organizationAdmin = await createTestMember({ isOrganizationAdmin: true });
      await callAs(organizationAdmin, 'resolveReport', { ...input, shouldSuspendAuthor: false });
    }

    expect(await readData(documentPath)).toMatchObject({ text: '', isRemovedByAdmin: true });
    await waitUntil(async () => expect(await readCopies()).toEqual([]));
  },
);

test("the group's report shows what the author deleted", async () => {
  const { message, submitReport, readCopies } = await createReportableMessage();
  await deleteMessage(message);
  await submitReport();
  await waitUntil(async () =>
    expect(await readCopies()).toMatchObject([{ text: message.text, isContentDeleted: true }]),
  );
});
