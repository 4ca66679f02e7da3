import { MAX_DELETION_CODES_PER_VISITOR, MINUTE_MS } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { hashToDocumentId } from '../../../functions/src/core/hashToDocumentId';
import { adminFirestore, createTestMember, endpoints } from '../../support/admin';
import { setMailFailure } from '../../support/devServer';
import { readEmailCode, readEmailLink } from '../../support/emailCode';
import { createSoleAdmin, readData } from '../admin/adminHelpers';
import { callSignedOut, getOutcome, readLinkSecret, requestCode } from '../auth/signInHelpers';

/** Sends the headers of a request that Hosting forwards. */
async function submitPage(fields: Record<string, string>, visitorAddress: string = randomUUID()) {
  const response = await fetch(`${endpoints.devServerUrl}/delete-account`, {
    method: 'POST',
    headers: {
      'fastly-client-ip': visitorAddress,
      'x-forwarded-for': `${visitorAddress}, 192.0.2.1`,
    },
    body: new URLSearchParams(fields),
  });
  return { status: response.status, markup: await response.text() };
}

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

test('responds identically for a known, an undeliverable and an unknown address', async () => {
  const members = await Promise.all([createTestMember(), createTestMember()]);
  await setMailFailure(members[1].email, true);
  const emails = [...members.map(({ email }) => email), `${randomUUID()}@example.org`];
  const [known, ...others] = await Promise.all(
    emails.map(async (email) =>
      JSON.stringify(await submitPage({ email }))
        .replaceAll(email, '')
        .replace(/[\da-f-]{36}/, ''),
    ),
  );
  expect(others).toEqual([known, known]);
});

test('keeps an invalid address in its field as text', async () => {
  const { status, markup } = await submitPage({ email: '"><b>ada' });
  expect(status).toBe(400);
  expect(markup).toContain('value="&quot;&gt;&lt;b&gt;ada"');
});

test('the link outlasts wrong guesses, and acts only when its form is submitted', async () => {
  const { id, email } = await createTestMember();
  await submitPage({ email });
  while ((await submitPage({ email, code: '00000000' })).markup.includes('isn’t right'));
  const [url, secret] = await Promise.all([readEmailLink(email), readLinkSecret(email)]);

  expect(await (await fetch(url)).text()).toContain(`value="${secret}"`);
  expect(await readData(`deletionRequests/${id}`)).toBeUndefined();
  expect((await submitPage({ email, secret })).markup).toContain('Deletion requested');
  expect(await readData(`deletionRequests/${id}`)).toMatchObject({ shouldDeleteContent: false });
  expect(await (await fetch(url)).text()).toContain('That link no longer works');
});

test('a link serves only its own purpose', async () => {
  const { email } = await createTestMember();
  await submitPage({ email });
  const signIn = callSignedOut('verifySignInLink', { secret: await readLinkSecret(email) });
  expect(await getOutcome(signIn)).toBe('link_expired');
  await requestCode(email);
  expect((await submitPage({ email, secret: await readLinkSecret(email) })).status).toBe(400);
});

test('a refused request leaves its code valid, and a repeated submission succeeds', async () => {
  const { email } = await createSoleAdmin();
  await submitPage({ email });
  const fields = { email, code: await readEmailCode(email), idempotencyKey: randomUUID() };
  expect((await submitPage({ email, code: fields.code })).markup).toContain('the only admin');
  await createTestMember({ isOrganizationAdmin: true });
  expect((await submitPage(fields)).markup).toContain('Deletion requested');
  expect((await submitPage(fields)).markup).toContain('Deletion requested');
});

test('visitors behind one proxy have separate limits, which state the time to wait', async () => {
  const visitorAddress = randomUUID();
  await adminFirestore.doc(`rateLimits/deletionIp_${hashToDocumentId(visitorAddress)}`).set({
    count: MAX_DELETION_CODES_PER_VISITOR,
    expiresAt: new Date(Date.now() + 12 * MINUTE_MS),
  });
  const email = `${randomUUID()}@example.org`;
  expect(await submitPage({ email }, visitorAddress)).toEqual({
    status: 429,
    markup: expect.stringContaining('Try again in 12 minutes'),
  });
  expect((await submitPage({ email })).status).toBe(200);
});
