import { MINUTE_MS } from '@clubroom/domain';
import { countBy, range } from 'es-toolkit';
import type { Auth } from 'firebase-admin/auth';
import { signInWithCustomToken } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { adminFirestore, createTestMember, functionsContext } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { readMails, setMailFailure } from '../../support/devServer';
import { readEmailCode } from '../../support/emailCode';
import { addRosterAddress } from '../../support/rosterEntries';
import {
  callSignedOut,
  createUnlistedAddress,
  expireMails,
  getCodeReference,
  getOutcome,
  receiveCode,
  requestCode,
  verifyCode,
} from './signInHelpers';

const rejectConnection = () => Promise.reject(new Error('ECONNREFUSED'));
const MAIL_OUTAGE = { mailSender: { send: rejectConnection, verifyConnection: rejectConnection } };
const MAIL_REFUSAL = {
  mailSender: {
    ...functionsContext.mailSender,
    send: () => Promise.reject(new Error('550 daily quota exceeded')),
  },
};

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

test.concurrent('each spelling of an address from format version 1 opens its account', async () => {
  const id = randomUUID();
  const member = await createTestMember({ email: `o'${id}@xn--bcher-kva.example` });
  // The inbox decodes the recipient's domain.
  const recipient = `o'${id}@bücher.example`;
  for (const typedEmail of [` ${member.email.toUpperCase()} `, `O’${id}@Bücher.example`]) {
    expect(await signIn(typedEmail, recipient)).toBe(member.id);
  }
});

test.concurrent('an unlisted address gets the same responses and no mail', async () => {
  const email = createUnlistedAddress();
  expect(await requestCode(email)).toBe('accepted');
  expect(await verifyCode(email, '12345678')).toBe('code_incorrect');
  expect(await readMails(email)).toEqual([]);
  expect(JSON.stringify((await getCodeReference(email).get()).data())).not.toContain(email);
});

test.concurrent('a mail outage gives listed and unlisted addresses the same error', async () => {
  for (const email of [await addRosterAddress(), createUnlistedAddress()]) {
    expect(await requestCode(email, MAIL_OUTAGE)).toBe('mail_unavailable');
  }
});

test.concurrent('refused mail gives listed and unlisted addresses the same responses', async () => {
  const [listed, unlisted] = await Promise.all(
    [await addRosterAddress(), createUnlistedAddress()].map(async (email) => {
      const outcomes = [];
      for (let requestCount = 0; requestCount < 6; requestCount++) {
        outcomes.push(await requestCode(email, MAIL_REFUSAL), await verifyCode(email, '12345678'));
      }
      return outcomes;
    }),
  );
  expect(listed).toEqual(unlisted);
});

test.concurrent('a mail outage voids no delivered code and uses none of the limit', async () => {
  const { email, code } = await receiveCode();
  await Promise.all(range(5).map(() => requestCode(email, MAIL_OUTAGE)));
  expect(await verifyCode(email, code)).toBe('accepted');
  expect(await callSignedOut('requestSignInCode', { email })).toEqual({ hasCode: true });
});

test.concurrent('a refused mail neither voids nor extends the delivered code', async () => {
  const [valid, expired] = await Promise.all([receiveCode(), receiveCode()]);
  await getCodeReference(expired.email).update({ codeExpiresAt: new Date(Date.now() - 1) });
  for (const { email } of [valid, expired]) {
    await setMailFailure(email, true);
    await requestCode(email);
  }
  expect(await verifyCode(valid.email, valid.code)).toBe('accepted');
  expect(await verifyCode(expired.email, expired.code)).toBe('code_expired');
});

test.concurrent('a delivered code replaces the previous one', async () => {
  const { email, code } = await receiveCode();
  await requestCode(email);
  expect(await verifyCode(email, code)).toBe('code_incorrect');
  expect(await verifyCode(email, await readEmailCode(email))).toBe('accepted');
});

test.concurrent('a server failure after a correct code leaves the code valid', async () => {
  const { email, code } = await receiveCode();
  const auth = { createCustomToken: rejectConnection } as unknown as Auth;
  expect(await verifyCode(email, code, { auth })).toBe('ECONNREFUSED');
  expect(await verifyCode(email, code)).toBe('accepted');
});

test.concurrent('only the same idempotencyKey repeats a verification', async () => {
  const { email, code, wrongCode } = await receiveCode();
  const idempotencyKey = randomUUID();
  const outcomes = [];
  for (const changes of [{}, {}, { code: wrongCode }, { idempotencyKey: randomUUID() }]) {
    const input = { email, code, idempotencyKey, ...changes };
    outcomes.push(await getOutcome(callSignedOut('verifySignInCode', input)));
  }
  expect(outcomes).toEqual(['accepted', 'accepted', 'code_incorrect', 'code_expired']);
});

test.concurrent('only a hash of the code is stored, and it expires after 10 minutes', async () => {
  const { email, code } = await receiveCode();
  const storedCode = await getCodeReference(email).get();
  expect(JSON.stringify(storedCode.data())).not.toContain(code);
  expect(
    (storedCode.get('expiresAt').toMillis() - storedCode.createTime!.toMillis()) / MINUTE_MS,
  ).toBeCloseTo(10, 0);
  await expireMails(email);
  expect(await verifyCode(email, code)).toBe('code_expired');
});

test.concurrent('a code works once, also in parallel', async () => {
  const { email, code } = await receiveCode();
  const outcomes = await Promise.all(range(3).map(() => verifyCode(email, code)));
  expect(outcomes.sort()).toEqual(['accepted', 'code_expired', 'code_expired']);
});

test.concurrent(
  'parallel guesses get 5 attempts, after which the correct code fails too',
  async () => {
    const { email, code, wrongCode } = await receiveCode();
    const outcomes = await Promise.all(range(7).map(() => verifyCode(email, wrongCode)));
    expect(countBy(outcomes, String)).toEqual({ code_incorrect: 5, code_expired: 2 });
    expect(await verifyCode(email, code)).toBe('code_expired');
  },
);

test.concurrent('an address gets 5 codes an hour, also in parallel', async () => {
  const email = await addRosterAddress();
  const outcomes = await Promise.all(range(7).map(() => requestCode(email)));
  expect(countBy(outcomes, String)).toEqual({ accepted: 5, rate_limited: 2 });
  expect(await readMails(email)).toHaveLength(5);

  const { call } = await createTestClient();
  const error = await call('requestSignInCode', { email }).catch((cause) => cause);
  expect(Math.ceil(error.details.retryAfterMs / MINUTE_MS)).toBe(10);
});

test('a burst of first sign-ins from one IP address succeeds', async () => {
  const ipAddress = randomUUID();
  const emails = await Promise.all(range(40).map(() => addRosterAddress()));
  const outcomes = await Promise.all(
    emails.map(async (email) => {
      await callSignedOut('requestSignInCode', { email }, { ipAddress });
      return verifyCode(email, await readEmailCode(email), { ipAddress });
    }),
  );
  expect(countBy(outcomes, String)).toEqual({ accepted: 40 });
});
