import {
  addVirtualAuthenticator,
  completeProfileSetup,
  requestCode,
  submitCode,
} from '../../e2e/auth/signInSteps';
import { createTestMember } from '../../support/admin';
import { expect, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';
import { readEmailCode } from '../../support/emailCode';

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
  await expect(page.getByText('Sign in faster next time')).toBeVisible();
  await captureScreen(page, 'passkey-offer');
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText('Sign in faster next time')).toBeHidden();
  await page.getByRole('tab', { name: 'Profile' }).click();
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
