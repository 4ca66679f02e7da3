import { MAX_SIGN_IN_REQUESTS_PER_IP_ADDRESS, MINUTE_MS } from '@clubroom/domain';
import { countBy, range } from 'es-toolkit';
import { signInWithCustomToken } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { consumeEmailCode } from '../../../functions/src/auth/emailCodes';
import { hashToDocumentId } from '../../../functions/src/core/hashToDocumentId';
import { requestSignInCode } from '../../../functions/src/auth/signInWithCode';
import { adminFirestore, createTestMember, functionsContext } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { readMails } from '../../support/devServer';
import { readEmailCode } from '../../support/emailCode';
import { addRosterAddress } from '../../support/rosterEntries';

const requestCode = (email: string, ipAddress: string = randomUUID(), context = functionsContext) =>
  requestSignInCode(context, { input: { email }, caller: null, ipAddress });
const consumeCode = (email: string, code: string) =>
  consumeEmailCode(functionsContext, { email, code, purpose: 'signIn' });
const getOutcome = (request: Promise<unknown>) =>
  request.then(
    () => 'accepted',
    (error) => error.code,
  );
const getCodeReference = (email: string) =>
  adminFirestore.doc(`signInCodes/signIn_${hashToDocumentId(email)}`);
const createUnlistedAddress = () => `${randomUUID()}@example.org`;

async function receiveCode() {
  const email = await addRosterAddress();
  await requestCode(email);
  const code = await readEmailCode(email);
  return { email, code, wrongCode: code === '00000000' ? '00000001' : '00000000' };
}

async function signIn(typedEmail: string, email: string) {
  const client = await createTestClient();
  await client.call('requestSignInCode', { email: typedEmail });
  const code = (await readEmailCode(email)).replace(/^\d{4}/, '$& ');
  const { token } = await client.call('verifySignInCode', { email: typedEmail, code });
  return (await signInWithCustomToken(client.auth, token)).user.uid;
}

test.concurrent(
  'a first sign-in creates an onboarding account and links the roster entry',
  async () => {
    const email = await addRosterAddress();
    const memberId = await signIn(email, email);
    expect((await adminFirestore.doc(`accounts/${memberId}`).get()).data()).toMatchObject({
      email,
      status: 'onboarding',
      isOrganizationAdmin: false,
    });
    const entries = await adminFirestore
      .collection('rosterEntries')
      .where('email', '==', email)
      .get();
    expect(entries.docs.map((entry) => entry.get('memberId'))).toEqual([memberId]);
  },
);

test.concurrent(
  'an address with spaces and capitals and a code with a space open the same account',
  async () => {
    const member = await createTestMember();
    expect(await signIn(` ${member.email.toUpperCase()} `, member.email)).toBe(member.id);
  },
);

test.concurrent('an unlisted address gets the same responses and no mail', async () => {
  const email = createUnlistedAddress();
  expect(await getOutcome(requestCode(email))).toBe('accepted');
  expect(await getOutcome(consumeCode(email, '12345678'))).toBe('code_incorrect');
  expect(await readMails(email)).toEqual([]);
});

test.concurrent('a mail outage gives listed and unlisted addresses the same error', async () => {
  const rejectConnection = () => Promise.reject(new Error('ECONNREFUSED'));
  const context = {
    ...functionsContext,
    mailSender: { send: rejectConnection, verifyConnection: rejectConnection },
  };
  for (const email of [await addRosterAddress(), createUnlistedAddress()]) {
    expect(await getOutcome(requestCode(email, randomUUID(), context))).toBe('mail_unavailable');
  }
});

test.concurrent('only a hash is stored, and it expires after 10 minutes', async () => {
  const { email, code } = await receiveCode();
  const storedCode = await getCodeReference(email).get();
  expect(JSON.stringify(storedCode.data())).not.toContain(code);
  expect(
    (storedCode.get('expiresAt').toMillis() - storedCode.createTime!.toMillis()) / MINUTE_MS,
  ).toBeCloseTo(10, 0);
  await storedCode.ref.update({ expiresAt: new Date(Date.now() - 1) });
  expect(await getOutcome(consumeCode(email, code))).toBe('code_expired');
});

test.concurrent('a code works once, also in parallel', async () => {
  const { email, code } = await receiveCode();
  const outcomes = await Promise.all(range(3).map(() => getOutcome(consumeCode(email, code))));
  expect(outcomes.sort()).toEqual(['accepted', 'code_expired', 'code_expired']);
});

test.concurrent(
  'parallel guesses get 5 attempts, after which the right code fails too',
  async () => {
    const { email, code, wrongCode } = await receiveCode();
    const outcomes = await Promise.all(
      range(7).map(() => getOutcome(consumeCode(email, wrongCode))),
    );
    expect(countBy(outcomes, String)).toEqual({ code_incorrect: 5, code_expired: 2 });
    expect(await getOutcome(consumeCode(email, code))).toBe('code_expired');
  },
);

test.concurrent('an address gets 5 codes an hour, also in parallel', async () => {
  const email = await addRosterAddress();
  const outcomes = await Promise.all(range(7).map(() => getOutcome(requestCode(email))));
  expect(countBy(outcomes, String)).toEqual({ accepted: 5, rate_limited: 2 });
  expect(await readMails(email)).toHaveLength(5);
});

test.concurrent('an IP address gets 500 codes an hour, and more after that hour', async () => {
  const ipAddress = randomUUID();
  const counter = adminFirestore.doc(`rateLimits/codeIp_${hashToDocumentId(ipAddress)}`);
  await counter.set({
    count: MAX_SIGN_IN_REQUESTS_PER_IP_ADDRESS - 1,
    expiresAt: new Date(Date.now() + 5 * MINUTE_MS),
  });
  expect(await getOutcome(requestCode(createUnlistedAddress(), ipAddress))).toBe('accepted');
  expect(await getOutcome(requestCode(createUnlistedAddress(), ipAddress))).toBe('rate_limited');
  await counter.update({ expiresAt: new Date(Date.now() - 1) });
  expect(await getOutcome(requestCode(createUnlistedAddress(), ipAddress))).toBe('accepted');
});
