import { MINUTE_MS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { waitForTriggers } from '../../../dev/emulators/waitForTriggers';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildMessage } from '../../builders/message';
import { createTestMember } from '../../support/admin';
import { storeMessage } from '../../support/chats';
import { registerTestDevice } from '../../support/deviceTokens';
import { callAs } from '../groups/groupHelpers';
import { createNotifiedGroup, readPushBodies, runRetryJob } from './notificationHelpers';

test('a batch of 100 messages causes 5 pushes, and limits neither a reply nor a later message', async () => {
  const { actor, member, group, token } = await createNotifiedGroup();
  const actorToken = await registerTestDevice(actor);
  const fields = { channelId: group.id, senderId: actor.id, createdAt: Date.now() - MINUTE_MS };

  await writeMessages(range(100).map(() => buildMessage(fields)));
  expect(await readPushBodies(token)).toHaveLength(5);

  await storeMessage({ ...fields, senderId: member.id, createdAt: fields.createdAt + 1 });
  await storeMessage({ ...fields, createdAt: Date.now() });
  await runRetryJob();
  expect(await readPushBodies(actorToken)).toHaveLength(1);
  expect(await readPushBodies(token)).toHaveLength(6);
});

test('the last message of a burst is pushed by the retry job, in any order of triggers', async () => {
  const { actor, group, token } = await createNotifiedGroup();
  const startMs = Date.now();

  for (const index of [0, 1, 2, 3, 4, 5, 7, 6]) {
    const fields = { text: `Message ${index}`, createdAt: startMs + index };
    await storeMessage({ ...fields, channelId: group.id, senderId: actor.id });
  }
  await runRetryJob();

  expect(await readPushBodies(token)).toEqual(
    [0, 1, 2, 3, 4, 7].map((index) => `Ben Sample: Message ${index}`),
  );
});

test("an author's posts past the limit are coalesced into the latest", async () => {
  const { token, publishPost } = await createNotifiedGroup();

  for (const index of range(8)) await publishPost({ text: `Post ${index}` });
  await runRetryJob();

  expect(await readPushBodies(token)).toEqual([0, 1, 2, 3, 4, 7].map((index) => `Post ${index}`));
});

test('8 withdrawn requests cause 3 pushes, and a request that remains is still pushed', async () => {
  const { actor, group } = await createNotifiedGroup({ visibility: 'request' });
  const [token, applicant] = await Promise.all([registerTestDevice(actor), createTestMember()]);
  const input = { groupId: group.id };

  for (let roundIndex = 0; roundIndex < 8; roundIndex += 1) {
    await callAs(applicant, 'joinGroup', input);
    await waitForTriggers();
    await callAs(applicant, 'withdrawGroupRequest', input);
  }
  await runRetryJob();
  expect(await readPushBodies(token)).toHaveLength(3);

  await callAs(applicant, 'joinGroup', input);
  await runRetryJob();
  expect(await readPushBodies(token)).toHaveLength(4);
});
