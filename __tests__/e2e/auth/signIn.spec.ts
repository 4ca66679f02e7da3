import { randomUUID } from 'node:crypto';
import { createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { readMails } from '../../support/devServer';
import { readEmailCode, readEmailLink } from '../../support/emailCode';
import { addRosterAddress } from '../../support/rosterEntries';
import { completeProfileSetup, requestCode, signInByCode, submitCode } from './signInSteps';

test('acceptance 01: a new account completes Profile setup and sees the empty Feed', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await signInByCode(page, await addRosterAddress());
  await completeProfileSetup(page, 'Ada Newcomer');
  await expect(page.getByText('Join a group to see posts')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Join a group to see posts')).toBeVisible();
});

test('a new member finds another, and the two exchange messages live', async ({ openApp }) => {
  const member = await createTestMember({ displayName: `Renée ${randomUUID().slice(0, 8)}` });
  const memberPage = await openApp(member);
  await memberPage.getByRole('tab', { name: 'Chats' }).click();

  const page = await openApp(null);
  await signInByCode(page, await addRosterAddress());
  await completeProfileSetup(page, 'Tom Newcomer');
  await page.getByRole('button', { name: 'Members', exact: true }).click();
  await page
    .getByRole('searchbox', { name: 'Search members' })
    .fill(member.displayName.replace('é', 'e'));
  await page.getByRole('button', { name: new RegExp(`^${member.displayName}`) }).click();
  await page.getByRole('button', { name: 'Message', exact: true }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Hello, I just joined');
  await page.getByRole('button', { name: 'Send' }).click();

  await memberPage.getByRole('button', { name: /Tom Newcomer.*Hello, I just joined/ }).click();
  await memberPage.getByRole('textbox', { name: 'Message' }).fill('Welcome aboard');
  await memberPage.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Welcome aboard')).toBeVisible();
});

test('sign-in errors show inline, and Retry and Resend recover from them', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(/ERR_FAILED.*requestSignInCode|status of 400.*verifySignInCode/);
  const { email } = await createTestMember();
  const page = await openApp(null, { preparePage: (blankPage) => blankPage.clock.install() });

  await requestCode(page, 'not an address');
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await page.route('**/requestSignInCode', (route) => route.abort(), { times: 1 });
  await requestCode(page, ` ${email.toUpperCase()} `);
  await expect(page.getByRole('alert')).toContainText('Clubroom can’t be reached');
  await page.getByRole('button', { name: 'Retry' }).click();

  const firstCode = await readEmailCode(email);
  await expect(page.getByRole('button', { name: /Resend in \d+ s/ })).toBeDisabled();
  await page.clock.fastForward('00:31');
  await page.getByRole('button', { name: 'Resend code' }).click();
  await expect(page.getByText('New code sent')).toBeVisible();
  expect(await readMails(email)).toHaveLength(2);

  await submitCode(page, firstCode);
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await submitCode(page, (await readEmailCode(email)).replace(/^\d{4}/, '$& '));
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
});

test('the link in the mail signs in once, and Profile setup starts from the roster', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(/status of 400.*readSignInLink/);
  const email = await addRosterAddress({ name: 'Ada Listed', memberSince: '2009-05-17' });
  const page = await openApp(null);
  await requestCode(page, email);
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Code' })).toBeVisible();

  const url = await readEmailLink(email);
  await page.goto(url);
  await expect(page.getByText(`This link signs you in as ${email}`)).toBeVisible();
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('textbox', { name: 'Display name' })).toHaveValue('Ada Listed');
  await expect(page.getByText('Member since May 2009')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Join year' })).toHaveCount(0);
  await page.getByRole('checkbox').click();
  await getButton(page, 'Continue').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: 'Ada Listed' })).toBeVisible();

  await page.goto(url);
  await expect(page.getByText('You’re already signed in')).toBeVisible();
  const otherPage = await openApp(null);
  await otherPage.goto(url);
  await expect(otherPage.getByRole('alert')).toContainText('This link no longer works');
  await getButton(otherPage, 'Back to sign-in').click();
  await expect(otherPage.getByRole('textbox', { name: 'E-mail' })).toBeVisible();
});

test('Sign out everywhere signs out both devices, and the member signs in again', async ({
  openApp,
}) => {
  const member = await createTestMember();
  const [page, otherPage] = await Promise.all([openApp(member), openApp(member)]);
  await expect(otherPage.getByRole('heading', { name: 'Feed' })).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out everywhere' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out everywhere' }).click();

  await expect(otherPage.getByText('You’ve been signed out on this device')).toBeVisible();
  await signInByCode(page, member.email);
  await expect(page.getByText('Join a group to see posts')).toBeVisible();
});
