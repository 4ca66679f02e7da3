import { expect, test } from '../../support/browser';
import { addRosterAddress } from '../../support/rosterEntries';
import {
  addVirtualAuthenticator,
  completeProfileSetup,
  signInByCode,
  signOut,
} from './signInSteps';

test('a passkey is offered after the first sign-in, signs in without an address, and can be removed', async ({
  openApp,
  expectedErrors,
}) => {
  const page = await openApp(null, { preparePage: addVirtualAuthenticator });
  await signInByCode(page, await addRosterAddress());
  await completeProfileSetup(page, 'Ada Passkey');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText('Passkey added')).toBeVisible();
  await expect(page.getByText('Sign in faster next time')).toBeHidden();

  await signOut(page);
  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Ada Passkey')).toBeVisible();

  await page.getByRole('button', { name: 'Passkeys' }).click();
  await expect(page.getByText(/Last used/)).toBeVisible();
  await page.getByRole('button', { name: /Remove the passkey/ }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await signOut(page);
  expectedErrors.push(/status of 400.*verifyPasskeySignIn/);
  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();
  await expect(page.getByText('That passkey wasn’t accepted')).toBeVisible();
});
