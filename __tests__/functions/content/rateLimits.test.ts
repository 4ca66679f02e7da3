import { randomUUID } from 'node:crypto';
import { accountSchema, MAX_FILE_SIZE_BYTES, MINUTE_MS } from '@clubroom/domain';
import { doc, writeBatch } from 'firebase/firestore';
import { createTestGroup } from '../../support/admin';
import { createCaller, readData } from '../admin/adminHelpers';
import { callAs, createMembers } from '../groups/groupHelpers';
import { buildContentData, buildPostFields, sendMessage, waitForTriggers } from './contentHelpers';

async function expectRateLimit(allowedCount: number, sendRequest: () => Promise<unknown>) {
  for (let index = 0; index < allowedCount; index++) await sendRequest();
  await expect(sendRequest()).rejects.toMatchObject({
    details: { code: 'rate_limited', retryAfterMs: expect.any(Number) },
  });
}

test('a batch of 50 posts pauses its author for 2 minutes, and nobody else', async () => {
  const [admin, author] = await Promise.all([createCaller(), createCaller()]);
  const group = await createTestGroup({ admins: [admin], members: [author] });
  const batch = writeBatch(author.firestore);
  for (let index = 0; index < 50; index++) {
    const post = buildContentData(buildPostFields(author.id, group.id));
    batch.set(doc(author.firestore, 'posts', randomUUID()), post);
  }
  await batch.commit();
  await waitForTriggers();

  await expect(sendMessage(author, admin)).rejects.toMatchObject({ code: 'permission-denied' });
  await sendMessage(admin, author);
  const account = accountSchema.parse({
    ...(await readData(`accounts/${author.id}`)),
    id: author.id,
  });
  expect(account.writingPausedUntil).toBeLessThanOrEqual(Date.now() + 2 * MINUTE_MS);
});

test('a member requests to join one group at most 10 times an hour', async () => {
  const [admin, member] = await createMembers(2);
  const { id: groupId } = await createTestGroup({ admins: [admin], visibility: 'request' });
  await expectRateLimit(10, async () => {
    await callAs(member, 'joinGroup', { groupId });
    await callAs(member, 'withdrawGroupRequest', { groupId });
  });
  await callAs(member, 'joinGroup', { groupId: (await createTestGroup({ admins: [admin] })).id });
});

test('a member uploads at most 2 GB an hour', async () => {
  const [member] = await createMembers(1);
  const upload = {
    namespace: 'uploads',
    mime: 'video/mp4',
    sizeBytes: MAX_FILE_SIZE_BYTES,
  } as const;
  await expectRateLimit(20, () => callAs(member, 'createUploadUrl', upload));
});

test('a member saves their profile at most 30 times an hour', async () => {
  const [member] = await createMembers(1);
  const profile = { displayName: 'Ada', bio: '', joinYear: null, photoUrl: null };
  await expectRateLimit(30, () => callAs(member, 'saveProfile', profile));
});
