import { getDirectChannelId } from '@clubroom/domain';
import type { Page } from '@playwright/test';
import { adminFirestore, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { createUniqueName } from '../../support/createUniqueName';
import { waitUntil } from '../../support/waitUntil';
import { getComposer, getMessage, getStatus, sendMessage } from '../messages/conversationHelpers';
import { chooseMembers, getChatRow } from './chatHelpers';

function createNamedMembers(...names: string[]) {
  return Promise.all(
    names.map((name) => createTestMember({ displayName: createUniqueName(name) })),
  );
}

async function chooseInDialog(page: Page, ...buttonNames: string[]) {
  for (const name of buttonNames)
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

test('a member starts a chat of three, adds and removes a fourth, and leaves', async ({
  openApp,
}) => {
  const [mei, ada, ben, noor] = await createNamedMembers('Mei', 'Ada', 'Ben', 'Noor');
  const [page, noorPage] = await Promise.all(
    [mei, noor].map((member) => openApp(member, { path: '/chats' })),
  );
  await getButton(page, 'New message').click();
  await page.getByRole('button', { name: 'Chat with several people' }).click();
  await chooseMembers(page, ada.displayName);
  await expect(getButton(page, 'Next')).toBeDisabled();
  await chooseMembers(page, ben.displayName);
  await getButton(page, 'Next').click();
  await chooseInDialog(page, 'Start chat');
  await expect(page.getByText('You started this chat with')).toBeVisible();
  await sendMessage(page, 'The present: example.org/present');
  await expect(getStatus(page, 'The present', 'Sent')).toBeVisible();

  await page.getByRole('heading', { name: 'Ada, Ben' }).click();
  await getButton(page, 'Name this chat').click();
  await page.getByRole('textbox', { name: 'Chat name' }).fill('Sunday row');
  await chooseInDialog(page, 'Save');
  await getButton(page, 'Add people').click();
  await chooseMembers(page, noor.displayName);
  await getButton(page, 'Add 1 person').click();

  await getChatRow(noorPage, 'Sunday row').click();
  await expect(noorPage.getByText(`${mei.displayName} added you`)).toBeVisible();
  await sendMessage(noorPage, 'The route: example.org/route');
  await expect(getStatus(noorPage, 'The route', 'Sent')).toBeVisible();
  await expect(getMessage(noorPage, 'The present')).toHaveCount(0);

  await getButton(page, 'Links').click();
  await expect(page.getByRole('link')).toHaveText([/example.org\/route/, /example.org\/present/]);
  await getButton(page, 'Show in chat').last().click();
  await expect(page.getByTestId('marked-message')).toContainText('The present');

  await page.getByRole('heading', { name: 'Sunday row' }).click();
  await page.getByRole('button', { name: noor.displayName }).click();
  await chooseInDialog(page, 'Remove from chat', 'Remove');
  await expect(noorPage.getByText('You’re not in this chat.')).toBeVisible();
  await expect(getMessage(noorPage, 'The route')).toHaveCount(0);

  await getButton(page, 'Leave chat').click();
  await chooseInDialog(page, 'Leave');
  await expect(page.getByText('No chats yet')).toBeVisible();
});

test('a member restricts new chats, and a sender sees that until that member writes first', async ({
  openApp,
}) => {
  const [mei, ada] = await createNamedMembers('Mei', 'Ada');
  const meiPage = await openApp(mei);
  await meiPage.getByRole('tab', { name: 'Profile' }).click();
  await getButton(meiPage, 'Privacy').click();
  await meiPage.getByRole('radio', { name: 'Admins and people who share a group with me' }).click();
  await waitUntil(async () => (await adminFirestore.doc(`memberSettings/${mei.id}`).get()).exists);

  const adaPage = await openApp(ada, { path: `/chats/${getDirectChannelId(mei.id, ada.id)}` });
  await expect(adaPage.getByText('only accepts new chats from admins')).toBeVisible();
  await expect(getComposer(adaPage)).toHaveCount(0);

  await meiPage.getByRole('tab', { name: 'Chats' }).click();
  await getButton(meiPage, 'New message').click();
  await meiPage.getByRole('searchbox').fill(ada.displayName);
  await meiPage.getByRole('button', { name: ada.displayName }).click();
  await sendMessage(meiPage, 'Hello');
  await sendMessage(adaPage, 'Good morning');
  await expect(getMessage(meiPage, 'Good morning')).toBeVisible();
});
