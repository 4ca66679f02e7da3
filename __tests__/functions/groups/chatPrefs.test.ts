import { collections } from '@clubroom/domain';
import { writeChatPrefs } from '../../../dev/seed/writeChatPrefs';
import { createTestGroup, createTestMember } from '../../support/admin';
import { createCaller, readData } from '../admin/adminHelpers';

test.each([
  ['ban', undefined],
  ['remove', undefined],
  ['promote', true],
] as const)('after %s, the member’s `archived` preference is %s', async (action, expectedValue) => {
  const [admin, member] = await Promise.all([createCaller(), createTestMember()]);
  const { id: groupId } = await createTestGroup({
    admins: [admin],
    members: [member],
    visibility: 'hidden',
  });
  await writeChatPrefs([{ memberId: member.id, channelId: groupId, archivedAt: Date.now() }]);

  await admin.call('manageGroupMembers', { groupId, action, memberIds: [member.id] });

  expect(
    (await readData(collections.chatPrefs.getDocumentPath(member.id, groupId)))?.archived,
  ).toBe(expectedValue);
});
