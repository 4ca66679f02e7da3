import { DAY_MS } from '@clubroom/domain';
import {
  completeDueDeletions,
  sendDeletionReminder,
} from '../../../functions/src/deletion/deletionJobs';
import { adminFirestore, createTestMember, functionsContext } from '../../support/admin';
import { readPushes, setMailFailure } from '../../support/devServer';
import { registerTestDevice } from '../../support/deviceTokens';
import { createAdmin, createCaller, readData } from '../admin/adminHelpers';

async function createRequest(ageDays: number, startedAt: Date | null = null) {
  const member = await createTestMember();
  await adminFirestore.doc(`deletionRequests/${member.id}`).set({
    deletionRequestedAt: new Date(Date.now() - ageDays * DAY_MS),
    shouldDeleteContent: false,
    startedAt,
  });
  return member;
}

test('a repeated request keeps its due date and notifies the admins once', async () => {
  const [admin, member] = await Promise.all([createAdmin(), createCaller()]);
  const token = await registerTestDevice(admin);
  await member.call('requestDeletion', { shouldDeleteContent: false });
  const request = await readData(`deletionRequests/${member.id}`);
  await member.call('requestDeletion', { shouldDeleteContent: true });

  expect(await readData(`deletionRequests/${member.id}`)).toEqual({
    ...request,
    shouldDeleteContent: true,
  });
  expect(await readPushes(token)).toMatchObject([{ target: { type: 'deletionRequests' } }]);
});

test('the schedule completes due and interrupted requests, and reminds of the others', async () => {
  await adminFirestore.recursiveDelete(adminFirestore.collection('deletionRequests'));
  const token = await registerTestDevice(await createAdmin());
  const [pending, due, interrupted, undeliverable] = await Promise.all([
    createRequest(28),
    createRequest(29.1),
    createRequest(2, new Date()),
    createRequest(29.5),
  ]);
  await setMailFailure(undeliverable.email, true);
  await Promise.all([
    completeDueDeletions(functionsContext),
    sendDeletionReminder(functionsContext),
  ]);

  expect(await readData(`accounts/${pending.id}`)).toMatchObject({ status: 'active' });
  for (const { id } of [due, interrupted, undeliverable])
    expect(await readData(`accounts/${id}`)).toBeUndefined();
  expect(await readPushes(token)).toMatchObject([
    { title: '1 deletion request waiting', body: 'The next one is due in 2 days.' },
  ]);
});
