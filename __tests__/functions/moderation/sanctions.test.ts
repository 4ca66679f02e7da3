import { accountSchema, collections, DAY_MS, HOUR_MS, MINUTE_MS } from '@clubroom/domain';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildMessage } from '../../builders/message';
import { buildComment, buildPost } from '../../builders/post';
import { adminFirestore, createTestGroup } from '../../support/admin';
import { storeMessage } from '../../support/chats';
import { expectErrorCode } from '../../support/expectErrorCode';
import { readData } from '../admin/adminHelpers';
import { callAs, readAuditLog, readGroup, registerDevice } from '../groups/groupHelpers';
import { createModeratedGroup } from './createModeratedGroup';

async function readAccount({ id }: { id: string }) {
  return accountSchema.parse({ ...(await readData(`accounts/${id}`)), id });
}

test('a warning reaches the member once, even if it is repeated after their acknowledgement', async () => {
  const { moderator, member, group, buildSanction } = await createModeratedGroup();
  const readPushes = await registerDevice(member);
  const input = buildSanction({ type: 'warning' });
  await callAs(moderator, 'sanctionMember', input);

  const { sanctionNotices, groupPauses } = await readAccount(member);
  expect(sanctionNotices).toMatchObject([
    { type: 'warning', groupName: group.name, reason: input.reason },
  ]);
  expect(groupPauses).toEqual({});
  await callAs(member, 'acknowledgeSanction', { sanctionId: sanctionNotices[0].id });
  await callAs(moderator, 'sanctionMember', input);

  expect((await readAccount(member)).sanctionNotices).toEqual([]);
  expect(await readAuditLog(group)).toEqual([[moderator.id, 'member_warned', member.id]]);
  expect(await readPushes()).toMatchObject([
    { title: group.name, body: 'You received a warning. Open the app to see why.' },
  ]);
});

test('a pause replaces an earlier one, outlasts leaving and rejoining, and can be ended', async () => {
  const { moderator, member, group, groupId, buildSanction } = await createModeratedGroup();
  const target = { groupId, memberId: member.id };
  await callAs(moderator, 'sanctionMember', buildSanction({ duration: 'week' }));
  await callAs(moderator, 'sanctionMember', buildSanction({ duration: 'hour', reason: 'Shorter' }));
  await callAs(member, 'leaveGroup', { groupId });
  await callAs(member, 'joinGroup', { groupId });

  const pausedMembers = await callAs(moderator, 'listPausedMembers', { groupId });
  expect(pausedMembers).toMatchObject([{ memberId: member.id, reason: 'Shorter' }]);
  expect((pausedMembers[0].endsAt - Date.now()) / HOUR_MS).toBeCloseTo(1, 1);
  expect((await readAccount(member)).sanctionNotices).toMatchObject([{ reason: 'Shorter' }]);

  await callAs(moderator, 'endGroupPause', target);
  await callAs(moderator, 'endGroupPause', target);
  expect(await callAs(moderator, 'listPausedMembers', { groupId })).toEqual([]);
  expect((await readAuditLog(group)).map(([, action]) => action)).toEqual([
    'member_paused',
    'member_paused',
    'member_left',
    'member_joined',
    'member_pause_ended',
  ]);
});

test("a ban removes only the member's recent content in that group that the moderator can read", async () => {
  const { moderator, member, otherMember, group, groupId, buildSanction } =
    await createModeratedGroup();
  const otherGroup = await createTestGroup({ admins: [member] });
  await adminFirestore
    .doc(`accounts/${moderator.id}`)
    .update({ [`chatHistoryStarts.${groupId}`]: new Date(Date.now() - HOUR_MS) });
  const authorId = member.id;
  const oldPost = buildPost({ groupId, authorId, createdAt: Date.now() - DAY_MS - MINUTE_MS });
  const otherGroupPost = buildPost({ groupId: otherGroup.id, authorId });
  const posts = [buildPost({ groupId, authorId }), oldPost, otherGroupPost];
  const comments = [
    buildComment({ postId: oldPost.id, authorId }),
    buildComment({
      postId: oldPost.id,
      authorId,
      createdAt: oldPost.createdAt,
      updatedAt: Date.now(),
    }),
    buildComment({ postId: otherGroupPost.id, authorId }),
  ];
  const messages = [
    buildMessage({ channelId: groupId, senderId: authorId }),
    buildMessage({ channelId: groupId, senderId: authorId, createdAt: Date.now() - 2 * HOUR_MS }),
    buildMessage({ channelId: groupId, senderId: otherMember.id }),
  ];
  await storeFeedContent([...posts, ...comments]);
  await writeMessages(messages);

  expect(await callAs(moderator, 'countRecentContent', { groupId, memberId: authorId })).toEqual(
    ['message', 'post', 'comment'].map((kind) => ({ kind, count: 1 })),
  );
  const input = buildSanction({ type: 'ban', shouldRemoveContent: true });
  await callAs(moderator, 'sanctionMember', input);
  await callAs(moderator, 'sanctionMember', input);

  for (const [path, items] of Object.entries({
    posts,
    comments,
    [collections.messages.getPath(groupId)]: messages,
  })) {
    const documents = await Promise.all(items.map(({ id }) => readData(`${path}/${id}`)));
    expect(documents).toMatchObject([
      { text: '', isRemovedByAdmin: true },
      { deletedAt: null },
      { deletedAt: null },
    ]);
  }
  expect(
    await readData(collections.groupMemberships.getDocumentPath(groupId, authorId)),
  ).toMatchObject({
    status: 'banned',
    banReason: input.reason,
  });
  expect(await readAccount(member)).toMatchObject({
    groupIds: [otherGroup.id],
    sanctionNotices: [{ type: 'ban', reason: input.reason, isContentRemoved: true }],
  });
  expect(await readAuditLog(group)).toEqual([
    [moderator.id, 'member_banned', authorId],
    [moderator.id, 'recent_content_removed', authorId],
  ]);
});

test('manageGroupMembers stores the reason of a restored ban', async () => {
  const { moderator, nonMember, groupId } = await createModeratedGroup('hidden');
  await callAs(moderator, 'manageGroupMembers', {
    groupId,
    action: 'ban',
    memberIds: [nonMember.id],
    banReason: 'Spam',
  });
  expect(
    await readData(collections.groupMemberships.getDocumentPath(groupId, nonMember.id)),
  ).toMatchObject({ status: 'banned', banReason: 'Spam' });
});

test('a non-member can only be banned, and is not notified by a hidden group', async () => {
  const { moderator, nonMember, groupId, buildSanction } = await createModeratedGroup('hidden');
  const memberId = nonMember.id;
  for (const type of ['warning', 'pause'] as const) {
    await expectErrorCode(
      callAs(moderator, 'sanctionMember', buildSanction({ memberId, type })),
      'sanction_requires_member',
    );
  }
  await callAs(moderator, 'sanctionMember', buildSanction({ memberId, type: 'ban' }));
  expect(JSON.stringify(await readAccount(nonMember))).not.toContain(groupId);
});

test('only an admin sanctions a moderator, who then cannot pin or end their own pause', async () => {
  const { admin, moderator, groupId, buildSanction } = await createModeratedGroup();
  const { id: messageId } = await storeMessage({ channelId: groupId, senderId: admin.id });
  await expectErrorCode(
    callAs(moderator, 'sanctionMember', buildSanction({ memberId: admin.id })),
    'sanction_requires_admin',
  );
  await expectErrorCode(
    callAs(moderator, 'sanctionMember', buildSanction({ reason: ' ' })),
    'reason_required',
  );

  await callAs(admin, 'sanctionMember', buildSanction({ memberId: moderator.id }));
  await expectErrorCode(
    callAs(moderator, 'endGroupPause', { groupId, memberId: moderator.id }),
    'invalid_input',
  );
  await expectErrorCode(
    callAs(moderator, 'setMessagePinned', { channelId: groupId, messageId, isPinned: true }),
    'writing_paused',
  );
});

test('only an admin sets a write policy, and each change is logged once', async () => {
  const { admin, moderator, group, groupId } = await createModeratedGroup();
  const input = { groupId, field: 'chatPolicy', policy: 'moderators' } as const;
  await expectErrorCode(callAs(moderator, 'setGroupWritePolicy', input), 'permission_denied');
  await callAs(admin, 'setGroupWritePolicy', input);
  await callAs(admin, 'setGroupWritePolicy', input);

  expect(await readGroup(group)).toMatchObject({
    postPolicy: 'everyone',
    chatPolicy: 'moderators',
  });
  expect(await readAuditLog(group)).toEqual([[admin.id, 'group_chat_restricted', null]]);
});
