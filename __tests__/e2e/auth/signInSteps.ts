import type { Page } from '@playwright/test';
import { expect } from '../../support/browser';
import { readEmailCode } from '../../support/emailCode';

export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

/** A complete code submits itself. */
export async function submitCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
}

export async function signInByCode(page: Page, email: string) {
  await requestCode(page, email);
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await submitCode(page, await readEmailCode(email));
}

export async function completeProfileSetup(page: Page, displayName: string) {
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await page.getByRole('checkbox').click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

export async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
}

export async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
