import { HOUR_MS, MAX_EMAIL_CODES_PER_ADDRESS } from '@clubroom/domain';
import { hashToDocumentId } from '../../../functions/src/core/hashToDocumentId';
import {
  addVirtualAuthenticator,
  completeProfileSetup,
  requestCode,
  submitCode,
} from '../../e2e/auth/signInSteps';
import { adminFirestore, createTestMember, endpoints } from '../../support/admin';
import { expect, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';
import { readEmailCode, readEmailLink } from '../../support/emailCode';

const EMAIL = 'robin@example.org';

test('sign-in and passkeys', async ({ openApp }) => {
  const page = await openApp(null, { preparePage: addVirtualAuthenticator });
  await page.getByRole('textbox', { name: 'E-mail' }).fill(EMAIL);
  await captureScreen(page, 'sign-in');
  await requestCode(page, EMAIL);
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await captureScreen(page, 'code');

  await submitCode(page, await readEmailCode(EMAIL));
  await completeProfileSetup(page, 'Robin Example');
  await expect(page.getByRole('button', { name: /^Join / }).first()).toBeVisible();
  await captureScreen(page, 'welcome');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Sign in faster next time')).toBeVisible();
  await captureScreen(page, 'passkey-offer');
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText('Sign in faster next time')).toBeHidden();
  await page.getByRole('button', { name: 'Passkeys' }).click();
  await expect(page.getByText('Computer')).toBeVisible();
  await captureScreen(page, 'passkeys');
});

test('suspended account', async ({ openApp }) => {
  const page = await openApp(
    await createTestMember({ status: 'suspended', displayName: 'Sam Example' }),
  );
  await expect(page.getByText('Your account is suspended')).toBeVisible();
  await captureScreen(page, 'suspended');
});

test('sign-in link', async ({ openApp, expectedErrors }) => {
  expectedErrors.push(/status of 4(00|29)/);
  const email = 'kim@example.org';
  await adminFirestore.doc('rosterEntries/kim').set({
    email,
    name: 'Kim Example',
    memberSince: '2009-05-17',
    membershipNumber: null,
    memberId: null,
    updatedAt: new Date(),
  });
  await adminFirestore
    .doc(`rateLimits/codeEmail_${hashToDocumentId(email)}`)
    .set({ count: MAX_EMAIL_CODES_PER_ADDRESS, expiresAt: new Date(Date.now() + HOUR_MS) });
  const page = await openApp(null);
  await requestCode(page, email);
  await expect(page.getByText('a link instead of a code')).toBeVisible();
  await captureScreen(page, 'link-sent');
  await page.getByRole('button', { name: 'Change e-mail' }).click();
  await requestCode(page, email);
  await expect(page.getByRole('alert')).toContainText('Try again in');
  await captureScreen(page, 'rate-limited');

  const url = await readEmailLink(email);
  // The dev server redirects a sign-in link to the app, as a phone does.
  const pageUrl = `${endpoints.functionsUrl}/servePublicPage${new URL(url).pathname}`;
  await page.route(
    url,
    async (route) => route.fulfill({ response: await route.fetch({ url: pageUrl }) }),
    { times: 1 },
  );
  await page.goto(url);
  await captureScreen(page, 'link-page');
  await page.goto(url);
  await expect(page.getByText('This link signs you in')).toBeVisible();
  await captureScreen(page, 'link');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Member since May 2009')).toBeAttached();
  await captureScreen(page, 'profile-setup-from-roster');

  const otherPage = await openApp(null, { path: new URL(url).pathname });
  await expect(otherPage.getByRole('alert')).toBeVisible();
  await captureScreen(otherPage, 'link-expired');
});

test('session revocation', async ({ openApp }) => {
  const page = await openApp(await createTestMember({ displayName: 'Alex Example' }));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out everywhere' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'sign-out-everywhere');
  await page.getByRole('button', { name: 'Sign out and remove passkeys' }).click();
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await captureScreen(page, 'signed-out');
});
