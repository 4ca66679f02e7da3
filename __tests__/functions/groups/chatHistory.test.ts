import { randomUUID } from 'node:crypto';
import {
  accountSchema,
  collections,
  getChatHistoryStart,
  type AuditAction,
  type Group,
} from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { parseDocument, toTimestamp } from '../../../functions/src/core/documents';
import { cutOffChatHistories } from '../../../functions/src/migrations/cutOffChatHistories';
import { runMigration } from '../../../functions/src/migrations/runMigration';
import { sendMessageNotification } from '../../../functions/src/notifications/contentNotifications';
import {
  adminFirestore,
  createTestGroup,
  functionsContext,
  writeDocuments,
  type TestMember,
} from '../../support/admin';
import { deleteMessage, readChannel, storeMessage } from '../../support/chats';
import { waitUntil } from '../../support/waitUntil';
import {
  callAs,
  changeVisibility,
  createMembers,
  manageMembersAs,
  readGroup,
  registerDevice,
} from './groupHelpers';

function readHistoryStarts(group: Group, ...members: TestMember[]) {
  return Promise.all(
    members.map(async ({ id }) => {
      const snapshot = await adminFirestore.doc(collections.accounts.getDocumentPath(id)).get();
      const account = parseDocument(snapshot, accountSchema);
      return account && getChatHistoryStart(account, group.id);
    }),
  );
}

const joinGroup = (member: TestMember, group: Group) =>
  callAs(member, 'joinGroup', { groupId: group.id });

const waitForPreview = (group: Group, lastMessage: object) =>
  waitUntil(async () => expect(await readChannel(group.id)).toMatchObject({ lastMessage }));

it('starts the history of each new member at the latest widening before they joined', async () => {
  const [admin, addedWhileHidden, early, applicant, late] = await createMembers(5);
  const group = await createTestGroup({ admins: [admin], visibility: 'hidden' });
  await manageMembersAs(admin, group, 'add', addedWhileHidden);

  await changeVisibility(admin, group, 'hidden', 'request');
  const firstWidenedAt = (await readGroup(group))?.visibilityWidenedAt;
  await Promise.all([joinGroup(early, group), joinGroup(applicant, group)]);
  await manageMembersAs(admin, group, 'approve', early);

  await changeVisibility(admin, group, 'request', 'public');
  const secondWidenedAt = (await readGroup(group))?.visibilityWidenedAt;
  await manageMembersAs(admin, group, 'promote', early);
  await changeVisibility(admin, group, 'public', 'hidden');
  await manageMembersAs(admin, group, 'add', late);

  expect(await readHistoryStarts(group, admin, addedWhileHidden, early, applicant, late)).toEqual([
    null,
    null,
    firstWidenedAt,
    secondWidenedAt,
    secondWidenedAt,
  ]);
});

it('treats a member who leaves and joins again as a new member', async () => {
  const [admin, member] = await createMembers(2);
  const group = await createTestGroup({ admins: [admin], members: [member], visibility: 'hidden' });
  await changeVisibility(admin, group, 'hidden', 'public');
  await callAs(member, 'leaveGroup', { groupId: group.id });
  await joinGroup(member, group);
  const widenedAt = (await readGroup(group))?.visibilityWidenedAt;
  expect(await readHistoryStarts(group, member)).toEqual([widenedAt]);

  await callAs(member, 'leaveGroup', { groupId: group.id });
  expect(await readHistoryStarts(group, member)).toEqual([null]);
});

it('keeps an earlier message out of the preview and the pushes of a new member', async () => {
  const [admin, member, newMember] = await createMembers(3);
  const group = await createTestGroup({ admins: [admin], members: [member], visibility: 'hidden' });
  const sender = { channelId: group.id, senderId: admin.id };
  const earlierMessage = await storeMessage({ ...sender, text: 'Secret' });
  await changeVisibility(admin, group, 'hidden', 'public');
  await waitForPreview(group, { text: 'Secret' });

  await joinGroup(newMember, group);
  const joinNotice = {
    id: earlierMessage.id,
    senderId: newMember.id,
    text: '',
    isJoinNotice: true,
  };
  expect((await readChannel(group.id))?.lastMessage).toMatchObject(joinNotice);

  const [readMemberPushes, readNewMemberPushes] = await Promise.all(
    [member, newMember].map(registerDevice),
  );
  await sendMessageNotification(functionsContext, earlierMessage);
  expect(JSON.stringify(await readMemberPushes())).toContain('Secret');
  expect(JSON.stringify(await readNewMemberPushes())).not.toContain('Secret');

  const laterMessage = await storeMessage({ ...sender, text: 'Welcome' });
  await waitForPreview(group, { text: 'Welcome' });
  await deleteMessage(laterMessage);
  await waitForPreview(group, joinNotice);
});

it('admits 30 members who join a widened group at once', async () => {
  const [admin, ...newMembers] = await createMembers(31);
  const group = await createTestGroup({ admins: [admin], visibility: 'hidden' });
  await changeVisibility(admin, group, 'hidden', 'public');
  await Promise.all(newMembers.map((newMember) => joinGroup(newMember, group)));
  expect(await readHistoryStarts(group, ...newMembers)).not.toContain(null);
});

describe('a group that 1.0.0 widened', () => {
  const JOIN_TIMES = [500, 1500, 2500, 3500];

  /** Logs `actions` at 1000 ms, 2000 ms and so on, between the `JOIN_TIMES` of four members. */
  async function createLegacyGroup(actions: AuditAction[], visibilityWidenedAt: number | null) {
    const members = await createMembers(JOIN_TIMES.length);
    const group = await createTestGroup({
      admins: members,
      getJoinedAt: (index) => JOIN_TIMES[index],
    });
    await writeDocuments(
      actions.map((action, index) => {
        const createdAt = toTimestamp((index + 1) * 1000);
        const entry = { groupId: group.id, actorId: members[0].id, action, targetId: null };
        const path = collections.auditEntries.getDocumentPath(randomUUID());
        return [path, { ...entry, createdAt, updatedAt: createdAt }];
      }),
    );
    await adminFirestore.doc(collections.groups.getDocumentPath(group.id)).update({
      cover: FieldValue.delete(),
      visibilityWidenedAt: visibilityWidenedAt && toTimestamp(visibilityWidenedAt),
    });
    return { group, members };
  }

  function migrateGroup({ id }: Group) {
    const query = adminFirestore.collection(collections.groups.getPath()).where('id', '==', id);
    return runMigration(adminFirestore, [{ ...cutOffChatHistories, createQuery: () => query }]);
  }

  it.each<[AuditAction[], number | null, (number | null)[]]>([
    [['group_made_request', 'group_made_public'], 2000, [null, 1000, 2000, 2000]],
    [['group_made_public', 'group_made_hidden'], null, [null, 1000, 1000, 1000]],
    [['group_made_request'], null, [null, null, null, null]],
    [['member_joined', 'group_made_request', 'group_made_hidden'], null, [null, null, null, null]],
  ])('is migrated from the log %j', async (actions, visibilityWidenedAt, expectedStarts) => {
    const { group, members } = await createLegacyGroup(actions, visibilityWidenedAt);
    await migrateGroup(group);

    expect(await readHistoryStarts(group, ...members)).toEqual(expectedStarts);
    expect((await readGroup(group))?.chatHistoryStartAt ?? null).toBe(expectedStarts.at(-1));
    expect(await migrateGroup(group)).toBe(0);
  });

  it('is distinguished from a public group that 2.0.0 narrowed twice, which keeps its history', async () => {
    const { group } = await createLegacyGroup(['group_made_request', 'group_made_hidden'], null);
    await adminFirestore.doc(collections.groups.getDocumentPath(group.id)).update({ cover: null });
    expect(await migrateGroup(group)).toBe(0);
  });

  it('loses an earlier preview in the migration', async () => {
    const { group, members } = await createLegacyGroup(['group_made_public'], 1000);
    await storeMessage({ channelId: group.id, senderId: members[0].id, createdAt: 700 });
    await waitForPreview(group, { createdAt: 700 });
    await migrateGroup(group);
    expect((await readChannel(group.id))?.lastMessage).toMatchObject({ text: '' });
  });

  it('limits the history of a member who joins before the migration', async () => {
    const { group } = await createLegacyGroup(['group_made_public'], 1000);
    const [newMember] = await createMembers(1);
    await joinGroup(newMember, group);
    expect(await readHistoryStarts(group, newMember)).toEqual([1000]);
  });
});
