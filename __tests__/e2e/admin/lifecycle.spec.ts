import { adminFirestore, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { createDirectChat, readChannel } from '../../support/chats';
import { readEmailCode } from '../../support/emailCode';
import { waitUntil } from '../../support/waitUntil';
import { signInByCode, submitCode } from '../auth/signInSteps';
import { chooseInDialog, openAdministration, openProfileRow, openRosterEntry } from './adminSteps';

test('a member changes their address, lapses and is restored', async ({ openApp }) => {
  const admin = await createTestMember({ isOrganizationAdmin: true });
  const member = await createTestMember();
  // Sorts before every other overdue entry.
  const entryReference = adminFirestore.doc(`rosterEntries/${member.id}`);
  await entryReference.update({ memberUntil: '1900-12-31' });
  const email = `new.${member.email}`;

  const memberPage = await openApp(member);
  await openProfileRow(memberPage, 'E-mail address');
  await memberPage.getByRole('textbox', { name: 'New e-mail address' }).fill(email);
  await getButton(memberPage, 'Send code').click();
  await submitCode(memberPage, await readEmailCode(email));
  await expect(memberPage.getByText('Your address is changed.')).toBeVisible();

  const page = await openApp(admin);
  await openAdministration(page, 'Renewals');
  await page.getByRole('tab', { name: 'Overdue' }).click();
  await page.getByRole('checkbox', { name: member.displayName }).click();
  await getButton(page, 'Remind 1 person').click();
  await chooseInDialog(page, 'Send reminder');
  await expect(page.getByRole('checkbox', { name: member.displayName })).toContainText('Reminded');
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'End access').click();
  await chooseInDialog(page, 'End access');
  await expect(memberPage.getByText('Your membership has lapsed.')).toBeVisible();

  await page.getByRole('tab', { name: 'Lapsed' }).click();
  await page.getByRole('checkbox', { name: member.displayName }).click();
  await getButton(page, 'Restore membership').click();
  await expect(page.getByText(`${member.displayName} is a member again`)).toBeVisible();
  expect((await entryReference.get()).data()).toMatchObject({ email, endReason: null });
});

test('a moved account signs in without its earlier messages', async ({ openApp }) => {
  const admin = await createTestMember({ isOrganizationAdmin: true });
  const member = await createTestMember();
  const { sender, channelId, sendMessage } = await createDirectChat(member);
  await sendMessage('A private matter');
  await waitUntil(() => readChannel(channelId));
  const email = `new.${member.email}`;

  const page = await openApp(admin);
  await openAdministration(page, 'Member list');
  await openRosterEntry(page, member.email, member.displayName);
  await page.getByRole('button', { name: 'Move to a new e-mail address' }).click();
  await page.getByRole('textbox', { name: 'New e-mail address' }).fill(email);
  await getButton(page, 'Move account').click();
  await chooseInDialog(page, 'Move account');
  await expect(page.getByText(`can now sign in with ${email}`)).toBeVisible();

  const memberPage = await openApp(null);
  await signInByCode(memberPage, email);
  await memberPage.getByRole('tab', { name: 'Chats' }).click();
  await expect(memberPage.getByText('No chats yet')).toBeVisible();
  await sendMessage('Welcome back');
  await memberPage.getByRole('button', { name: RegExp(`${sender.displayName}.*Welcome`) }).click();
  await expect(memberPage.getByText('The earlier part of this chat')).toBeVisible();
  await expect(memberPage.getByText('A private matter')).toHaveCount(0);
});
