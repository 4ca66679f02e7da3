import { randomUUID } from 'node:crypto';
import { sweepMemberUploads } from '../../../functions/src/media/sweepUploads';
import { SAMPLE_THUMBHASH } from '../../builders/attachment';
import { createTestGroup, functionsContext } from '../../support/admin';
import { expectErrorCode } from '../../support/expectErrorCode';
import { createAdmin, createCaller } from '../admin/adminHelpers';
import { listStoredUrls, uploadPhoto } from '../content/contentHelpers';
import { changeVisibility, manageMembersAs, readAuditLog, readGroup } from './groupHelpers';

type Caller = Awaited<ReturnType<typeof createCaller>>;

async function uploadCover(member: Caller) {
  const { url } = await uploadPhoto(member);
  return { url, thumbnailUrl: null, thumbhash: SAMPLE_THUMBHASH };
}

async function createGroupWithCover() {
  const [admin, member] = await Promise.all([createCaller(), createCaller()]);
  const group = await createTestGroup({
    admins: [admin],
    members: [member],
    visibility: 'request',
  });
  const cover = await uploadCover(admin);
  await admin.call('updateGroup', { groupId: group.id, cover });
  return { admin, member, group, cover };
}

async function listUrlsAfterSweep(member: Caller) {
  await sweepMemberUploads(functionsContext, member.id, Infinity);
  return [...(await listStoredUrls(member))];
}

test('a cover is signed for exactly those who may see the name of its group', async () => {
  const { admin, member, group, cover } = await createGroupWithCover();
  const nonMember = await createAdmin();
  const listSignedUrls = async (caller: Caller) => {
    const input = { documentPaths: [`groups/${group.id}`], urls: [cover.url] };
    return Object.keys((await caller.call('createDownloadUrls', input)).downloadUrls);
  };
  expect(await listSignedUrls(nonMember)).toEqual([cover.url]);

  await changeVisibility(admin, group, 'request', 'hidden');
  expect(await listSignedUrls(nonMember)).toEqual([]);
  expect(await listSignedUrls(member)).toEqual([cover.url]);

  await manageMembersAs(admin, group, 'remove', member);
  expect(await listSignedUrls(member)).toEqual([]);
});

test('only a group admin sets a cover, and only from their own uploads', async () => {
  const { admin, member, group, cover } = await createGroupWithCover();
  const foreignCover = await uploadCover(member);
  const groupId = group.id;
  await expectErrorCode(
    member.call('updateGroup', { groupId, cover: foreignCover }),
    'permission_denied',
  );
  for (const forgedCover of [foreignCover, { ...cover, thumbnailUrl: foreignCover.url }]) {
    await expectErrorCode(
      admin.call('updateGroup', { groupId, cover: forgedCover }),
      'invalid_input',
    );
  }
  expect(await readAuditLog(group)).toEqual([[admin.id, 'group_cover_changed', null]]);
});

test('an edit by another admin keeps the cover', async () => {
  const { admin, member, group, cover } = await createGroupWithCover();
  await manageMembersAs(admin, group, 'promote', member);
  await member.call('updateGroup', { groupId: group.id, name: 'Chess' });
  await member.call('updateGroup', { groupId: group.id, name: 'Go', cover });
  expect(await readGroup(group)).toMatchObject({ name: 'Go', cover, coverUploaderId: admin.id });
});

test('the sweep keeps a cover until it is replaced or its group is deleted', async () => {
  const admin = await createAdmin();
  const cover = await uploadCover(admin);
  const { groupId } = await admin.call('createGroup', {
    idempotencyKey: randomUUID(),
    name: 'Chess',
    description: '',
    visibility: 'hidden',
    adminIds: [admin.id],
    cover,
  });
  expect(await listUrlsAfterSweep(admin)).toEqual([cover.url]);

  const nextCover = await uploadCover(admin);
  await admin.call('updateGroup', { groupId, cover: nextCover });
  expect(await listUrlsAfterSweep(admin)).toEqual([nextCover.url]);

  await admin.call('deleteGroup', { groupId, typedName: 'Chess' });
  expect(await listUrlsAfterSweep(admin)).toEqual([]);
});
