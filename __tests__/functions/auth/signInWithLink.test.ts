import { range } from 'es-toolkit';
import { signInWithCustomToken } from 'firebase/auth';
import { hashToDocumentId } from '../../../functions/src/core/hashToDocumentId';
import { createTestMember } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { readMails } from '../../support/devServer';
import { readEmailLink } from '../../support/emailCode';
import {
  callSignedOut,
  createUnlistedAddress,
  expireMails,
  getCodeReference,
  getOutcome,
  readLinkSecret,
  receiveCode,
  requestCode,
  verifyCode,
} from './signInHelpers';

const verifyLink = (secret: string) => getOutcome(callSignedOut('verifySignInLink', { secret }));
const fetchText = async (url: string) => (await fetch(url)).text();

/** Uses all of the hour's codes for `email`, and all attempts of the last one. */
async function exhaustLimits(email: string) {
  while ((await requestCode(email)) === 'accepted');
  while ((await verifyCode(email, '00000000')) === 'code_incorrect');
}

test.concurrent('a link outlasts the requests and wrong guesses of someone else', async () => {
  const { id, email } = await createTestMember();
  await requestCode(email);
  const secret = await readLinkSecret(email);
  await exhaustLimits(email);

  const { auth, call } = await createTestClient();
  expect(await call('readSignInLink', { secret })).toEqual({ email });
  const { token } = await call('verifySignInLink', { secret });
  expect((await signInWithCustomToken(auth, token)).user.uid).toBe(id);
});

test.concurrent('past the hourly limit, a mail has a link and allows no guess', async () => {
  const { email } = await createTestMember();
  await Promise.all(
    [email, createUnlistedAddress()].map(async (address) => {
      await exhaustLimits(address);
      await expireMails(address);
      expect(await callSignedOut('requestSignInCode', { email: address })).toEqual({
        hasCode: false,
      });
      expect(await verifyCode(address, '00000000')).toBe('code_expired');
      expect(await requestCode(address)).toBe('rate_limited');
    }),
  );
  expect((await readMails(email)).at(-1)?.text).not.toMatch(/\b\d{8}\b/);
  expect(await verifyLink(await readLinkSecret(email))).toBe('accepted');
  expect(await requestCode(email)).toBe('accepted');
});

test.concurrent('a link works once, also in parallel, and ends the code of its mail', async () => {
  const { email, code } = await receiveCode();
  const secret = await readLinkSecret(email);
  const outcomes = await Promise.all(range(2).map(() => verifyLink(secret)));
  expect(outcomes.sort()).toEqual(['accepted', 'link_expired']);
  expect(await verifyCode(email, code)).toBe('code_expired');
});

test.concurrent('a used code ends the link of its mail, also after the next request', async () => {
  const { email, code } = await receiveCode();
  const secret = await readLinkSecret(email);
  await verifyCode(email, code);
  await requestCode(email);
  expect(await verifyLink(secret)).toBe('link_expired');
});

test.concurrent('only a hash of the secret is stored, with an expiry of its own', async () => {
  const { email } = await receiveCode();
  const secret = await readLinkSecret(email);
  const reference = getCodeReference(email);
  expect(JSON.stringify((await reference.get()).data())).not.toContain(secret);
  await reference.update({
    [`linkExpiries.${hashToDocumentId(secret)}`]: new Date(Date.now() - 1),
  });
  expect(await verifyLink(secret)).toBe('link_expired');
});

test.concurrent('the page of a link consumes nothing and names no address', async () => {
  const { email } = await receiveCode();
  const [url, secret] = await Promise.all([readEmailLink(email), readLinkSecret(email)]);
  const markup = await fetchText(url);
  expect(markup).toContain(`href="clubroom://sign-in/${secret}"`);
  expect(markup).not.toContain(email);

  expect(await verifyLink(secret)).toBe('accepted');
  expect(await fetchText(url)).toContain('This link no longer works');
});
