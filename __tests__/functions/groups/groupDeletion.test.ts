import { collections, getObjectKeyPrefix, type Group } from '@clubroom/domain';
import { getFirestore } from 'firebase-admin/firestore';
import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { resumeGroupDeletions } from '../../../functions/src/groups/deleteGroupContent';
import { buildMessage } from '../../builders/message';
import { buildComment, buildPost } from '../../builders/post';
import {
  adminAuth,
  adminFirestore,
  createTestGroup,
  createTestMember,
  functionsContext,
  writeDocuments,
  type TestMember,
} from '../../support/admin';
import { listObjectKeys } from '../../support/devServer';
import { expectErrorCode } from '../../support/expectErrorCode';
import { waitUntil } from '../../support/waitUntil';
import {
  callAs,
  createMembers,
  manageMembersAs,
  readAuditLog,
  readGroup,
  readStates,
} from './groupHelpers';

/** Returns the paths of the stored documents. */
async function writeContent({ id: groupId }: Group, { id: authorId }: TestMember) {
  const attachments = await storeSampleAttachments(authorId, [
    { pdf: 'Agenda' },
    'books',
    { pdf: 'Minutes' },
  ]);
  const post = buildPost({ groupId, authorId, attachments: [attachments[0]] });
  const comment = buildComment({ postId: post.id, authorId, attachments: [attachments[1]] });
  const message = buildMessage({
    channelId: groupId,
    senderId: authorId,
    attachments: [attachments[2]],
  });
  const entries = [
    [`posts/${post.id}`, post],
    [`comments/${comment.id}`, comment],
    [
      `channels/${groupId}/reactions/${message.id}_${authorId}`,
      { messageId: message.id, memberId: authorId, emoji: '👍' },
    ],
    [
      collections.chatPrefs.getDocumentPath(authorId, groupId),
      { memberId: authorId, channelId: groupId },
    ],
  ] as const;
  await writeMessages([message]);
  await writeDocuments(entries);
  return [
    ...entries.map(([path]) => path),
    `channels/${groupId}/messages/${message.id}`,
    `channels/${groupId}`,
  ];
}

async function listExistingPaths(paths: string[]) {
  const snapshots = await adminFirestore.getAll(...paths.map((path) => adminFirestore.doc(path)));
  return snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path);
}

const listUploads = (member: TestMember) =>
  listObjectKeys(getObjectKeyPrefix('uploads', member.id));

it('deletes a group, its content and its files once its sole member confirms its name', async () => {
  const [admin, member, applicant] = await createMembers(3);
  const group = await createTestGroup({
    admins: [admin],
    members: [member],
    inactiveMemberships: [{ memberId: applicant.id, status: 'pending' }],
  });
  const otherGroup = await createTestGroup({ admins: [admin] });
  const paths = await writeContent(group, member);
  const otherPaths = await writeContent(otherGroup, admin);
  const otherUploads = await listUploads(admin);
  const deleteGroup = (typedName: string) =>
    callAs(admin, 'deleteGroup', { groupId: group.id, typedName });

  await expectErrorCode(deleteGroup(group.name), 'group_not_empty');
  await manageMembersAs(admin, group, 'remove', member);
  await expectErrorCode(deleteGroup(otherGroup.name), 'group_name_mismatch');
  await deleteGroup(group.name);

  expect(await readGroup(group)).toBeNull();
  expect((await adminFirestore.doc(`accounts/${admin.id}`).get()).data()).toMatchObject({
    groupIds: [otherGroup.id],
    adminGroupIds: [otherGroup.id],
  });
  await waitUntil(async () =>
    expect(await listExistingPaths([...paths, `groupDeletions/${group.id}`])).toEqual([]),
  );
  expect(await readStates(group)).toEqual({});
  expect(await readAuditLog(group)).toEqual([]);
  expect(await listUploads(member)).toEqual([]);
  expect(await listExistingPaths(otherPaths)).toEqual(otherPaths);
  expect(await listUploads(admin)).toEqual(otherUploads);
});

it('resumes a deletion whose trigger did not complete', async () => {
  // No trigger watches this database, so only the calls below can complete the deletion.
  const firestore = getFirestore(adminAuth.app, 'without-triggers');
  const { id: authorId } = await createTestMember();
  const post = buildPost({
    authorId,
    attachments: await storeSampleAttachments(authorId, [{ pdf: 'Agenda' }]),
  });
  const groupId = String(post.groupId);
  const references = [
    firestore.doc(`posts/${post.id}`),
    firestore.doc(`groupDeletions/${groupId}`),
  ];
  const readExistence = async () =>
    (await firestore.getAll(...references)).map(({ exists }) => exists);
  await Promise.all([references[0].set(post), references[1].set({ createdAt: new Date() })]);

  await resumeGroupDeletions({ ...functionsContext, firestore });
  expect(await readExistence()).toEqual([false, false]);
  expect(await listObjectKeys(getObjectKeyPrefix('uploads', authorId))).toEqual([]);
});
