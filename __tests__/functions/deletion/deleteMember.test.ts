import { uniq } from 'es-toolkit';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { deleteMember } from '../../../functions/src/deletion/deleteMember';
import { DELETION_STEPS } from '../../../functions/src/deletion/deletionSteps';
import { adminAuth, adminFirestore, functionsContext } from '../../support/admin';
import { listObjectKeys, readMails, setMailFailure } from '../../support/devServer';
import { waitUntil } from '../../support/waitUntil';
import { expectErrorCode } from '../../support/expectErrorCode';
import { createAdmin, createCaller, readAuditActions, readData } from '../admin/adminHelpers';
import { createMemberWithData } from './createMemberWithData';

/** Scans every collection, and returns the ids of those with one of `values` in a path or a field. */
async function findCollectionsContaining(values: string[], channelId: string) {
  const collections = [
    ...(await adminFirestore.listCollections()),
    ...(await adminFirestore.doc(`channels/${channelId}`).listCollections()),
  ];
  const results = await Promise.all(
    collections.map(({ id }) => adminFirestore.collectionGroup(id).get()),
  );
  const matches = results
    .flatMap(({ docs }) => docs)
    .filter((snapshot) => {
      const serialized = snapshot.ref.path + JSON.stringify(snapshot.data());
      return values.some((value) => serialized.includes(value));
    });
  return uniq(matches.map(({ ref }) => ref.parent.id)).sort();
}

test('leaves no personal data in any collection or the object store, and no access', async () => {
  const { admin, member, peer, group, hiddenGroup, post, channelId, text, personalValues } =
    await createMemberWithData();
  await waitUntil(async () => (await readData(`channels/${channelId}`)) !== undefined);
  expect(await findCollectionsContaining(personalValues, channelId)).toEqual(
    expect.arrayContaining([
      'accounts',
      'deviceTokens',
      'directoryShards',
      'groupMemberships',
      'members',
      'reports',
      'rosterEntries',
    ]),
  );

  await member.call('requestDeletion', { shouldDeleteContent: false });
  await admin.call('completeDeletion', { memberId: member.id });

  expect(await findCollectionsContaining(personalValues, channelId)).toEqual([]);
  // The id remains only as the author, creator or subject of what stays.
  expect(await findCollectionsContaining([member.id], channelId)).toEqual([
    'auditEntries',
    'channels',
    'comments',
    'groups',
    'members',
    'messages',
    'posts',
    'reports',
  ]);
  expect(await readData(`members/${member.id}`)).toEqual({
    status: 'deleted',
    updatedAt: expect.anything(),
  });
  expect(await listObjectKeys(`avatars/${member.id}/`)).toEqual([]);
  await expect(adminAuth.getUser(member.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect((await readMails(member.email)).at(-1)?.subject).toBe(
    'Your Clubroom data has been deleted',
  );

  expect(await readData(`posts/${post.id}`)).toMatchObject({
    text,
    deletedAt: null,
    isPublicPreviewEnabled: false,
  });
  expect(await listObjectKeys(`uploads/${member.id}/`)).not.toEqual([]);
  expect((await readData(`accounts/${peer.id}`))?.adminGroupIds).toContain(group.id);
  expect(await readData(`groups/${hiddenGroup.id}`)).toBeUndefined();

  expect(member.auth.currentUser?.uid).toBe(member.id);
  for (const path of [
    `members/${peer.id}`,
    `posts/${post.id}`,
    `groups/${group.id}`,
    `channels/${channelId}`,
    'directoryShards/0',
    `memberSettings/${member.id}`,
  ]) {
    const reference = doc(member.firestore, path);
    await expect(getDoc(reference)).rejects.toMatchObject({ code: 'permission-denied' });
    await expect(setDoc(reference, {})).rejects.toMatchObject({ code: 'permission-denied' });
  }
  const profile = {
    displayName: 'Ada',
    photoUrl: null,
    bio: '',
    joinYear: null,
    hasAcceptedTerms: true,
  };
  await expectErrorCode(member.call('saveProfile', profile), 'permission_denied');
});

test('resumes after a failure at each step, and deletes the content on request', async () => {
  const { admin, member, channelId, text, personalValues } = await createMemberWithData();
  await member.call('requestDeletion', { shouldDeleteContent: true });
  const runDeletion = () => deleteMember(functionsContext, admin.id, member.id);

  for (const [index, step] of [...DELETION_STEPS.entries()]) {
    DELETION_STEPS[index] = () => Promise.reject(new Error(`step ${index} failed`));
    await expect(runDeletion().finally(() => (DELETION_STEPS[index] = step))).rejects.toThrow(
      `step ${index} failed`,
    );
  }
  await setMailFailure(member.email, true);
  await expect(runDeletion()).rejects.toThrow('confirmation_undelivered');
  await expectErrorCode(admin.call('reinstateMember', { memberId: member.id }), 'deletion_started');
  await setMailFailure(member.email, false);
  await runDeletion();

  await waitUntil(async () => {
    expect(await findCollectionsContaining([...personalValues, text], channelId)).toEqual([]);
  });
  expect((await listObjectKeys('')).filter((objectKey) => objectKey.includes(member.id))).toEqual(
    [],
  );
  expect(
    (await readMails(member.email)).filter(({ subject }) => subject.includes('deleted')),
  ).toHaveLength(1);
  expect(await readAuditActions(admin.id)).toEqual(['roster_entry_changed', 'member_deleted']);
});

test('concurrent deletions do not use the bulk call, which allows one request a second', async () => {
  const members = await Promise.all([createCaller(), createCaller()]);
  const deleteUsers = jest.spyOn(functionsContext.auth, 'deleteUsers');
  await Promise.all(
    members.map(async ({ id, call }) => {
      await call('requestDeletion', { shouldDeleteContent: false });
      await deleteMember(functionsContext, null, id);
      await expect(adminAuth.getUser(id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    }),
  );
  expect(deleteUsers).not.toHaveBeenCalled();
});

test('an admin cannot delete a member who has cancelled their request', async () => {
  const [admin, member] = await Promise.all([createAdmin(), createCaller()]);
  await member.call('requestDeletion', { shouldDeleteContent: false });
  await member.call('cancelDeletion', {});
  await expectErrorCode(admin.call('completeDeletion', { memberId: member.id }), 'not_found');
  expect(await readData(`accounts/${member.id}`)).toMatchObject({ status: 'active' });
});
