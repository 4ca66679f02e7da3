import { randomUUID } from 'node:crypto';
import { createTestMember } from '../../support/admin';
import { expect, test } from '../../support/browser';
import { readMails, setMailFailure } from '../../support/devServer';
import { readEmailCode } from '../../support/emailCode';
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

test('a newcomer finds a member, and the two exchange messages live', async ({ openApp }) => {
  const member = await createTestMember({ displayName: `Renée ${randomUUID().slice(0, 8)}` });
  const memberPage = await openApp(member);
  await memberPage.getByRole('tab', { name: 'Chats' }).click();

  const page = await openApp(null);
  await signInByCode(page, await addRosterAddress());
  await completeProfileSetup(page, 'Tom Newcomer');
  await page.getByRole('button', { name: 'Members' }).click();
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
  expectedErrors.push(/status of 400.*(request|verify)SignInCode/);
  const { email } = await createTestMember();
  const page = await openApp(null, { preparePage: (blankPage) => blankPage.clock.install() });

  await requestCode(page, 'not an address');
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await setMailFailure(email, true);
  await requestCode(page, ` ${email.toUpperCase()} `);
  await expect(page.getByRole('alert')).toContainText('We can’t send e-mail right now');
  await setMailFailure(email, false);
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
