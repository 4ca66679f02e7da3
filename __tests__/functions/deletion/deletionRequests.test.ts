import { DAY_MS } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import {
  completeDueDeletions,
  sendDeletionReminder,
} from '../../../functions/src/deletion/deletionJobs';
import { adminFirestore, createTestMember, endpoints, functionsContext } from '../../support/admin';
import { readPushes, setMailFailure } from '../../support/devServer';
import { readEmailCode } from '../../support/emailCode';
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

async function submitPage(fields: Record<string, string>) {
  const body = new URLSearchParams(fields);
  const response = await fetch(`${endpoints.devServerUrl}/delete-account`, {
    method: 'POST',
    body,
  });
  return { status: response.status, markup: await response.text() };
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

test('the daily function completes due and interrupted requests, and reminds of the others', async () => {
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

describe('the public page', () => {
  test('stores a request only after the e-mailed code, also for a suspended member', async () => {
    const { id, email } = await createTestMember({ status: 'suspended' });
    await submitPage({ email: email.toUpperCase() });
    const code = await readEmailCode(email);

    const rejection = await submitPage({ email, code: '00000000', shouldDeleteContent: 'on' });
    expect(rejection).toEqual({
      status: 400,
      markup: expect.stringMatching(/isn’t right.*checked/s),
    });
    expect(await readData(`deletionRequests/${id}`)).toBeUndefined();

    const confirmation = await submitPage({ email, code, shouldDeleteContent: 'on' });
    expect(confirmation.markup).toContain('Deletion requested');
    expect(await readData(`deletionRequests/${id}`)).toMatchObject({ shouldDeleteContent: true });
  });

  test('answers an unknown address like a known one', async () => {
    const emails = [(await createTestMember()).email, `${randomUUID()}@example.org`];
    const [known, unknown] = await Promise.all(
      emails.map(async (email) =>
        JSON.stringify(await submitPage({ email })).replaceAll(email, ''),
      ),
    );
    expect(unknown).toBe(known);
  });

  test('keeps an invalid address in its field as text', async () => {
    const { status, markup } = await submitPage({ email: '"><b>ada' });
    expect(status).toBe(400);
    expect(markup).toContain('value="&quot;&gt;&lt;b&gt;ada"');
  });
});
