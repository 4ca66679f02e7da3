import { createTestMember, endpoints } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { readEmailCode } from '../../support/emailCode';
import { chooseInDialog, openAdministration, openProfileRow } from '../admin/adminSteps';
import { requestCode } from '../auth/signInSteps';
import { createGroupWithPost, getArticle } from '../feed/feedHelpers';

test('a requested deletion signs the member out and leaves "Former member"', async ({
  openApp,
}) => {
  const { admin: reader, author, post } = await createGroupWithPost();
  const readerPage = await openApp(reader, { path: `/posts/${post.id}` });
  await expect(getArticle(readerPage, post.text)).toContainText(author.displayName);

  const authorPage = await openApp(author);
  await openProfileRow(authorPage, 'Request data deletion');
  await expect(authorPage.getByRole('switch', { name: 'Also delete my posts' })).not.toBeChecked();
  await getButton(authorPage, 'Request deletion').click();
  await chooseInDialog(authorPage, 'Request deletion');
  await expect(authorPage.getByText('Your data will be deleted by')).toBeVisible();

  const page = await openApp(await createTestMember({ isOrganizationAdmin: true }));
  await openAdministration(page, 'Deletion requests');
  const card = getArticle(page, author.displayName);
  await expect(card).toContainText('30 days left');
  await card.getByRole('button', { name: 'Delete now' }).click();
  await chooseInDialog(page, 'Delete');
  await expect(page.getByText('The data was deleted')).toBeVisible();

  await expect(getArticle(readerPage, post.text)).toContainText('Former member');
  await expect(authorPage.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect
    .poll(() => authorPage.evaluate('JSON.stringify(localStorage)'))
    .not.toContain(author.id);
});

test('a request from the public page shows in the app, where it can be cancelled', async ({
  openApp,
  page,
}) => {
  const member = await createTestMember();
  await page.goto(`${endpoints.devServerUrl}/delete-account`);
  await requestCode(page, member.email);
  await page.getByRole('textbox', { name: 'Code' }).fill(await readEmailCode(member.email));
  await page.getByRole('checkbox', { name: 'Also delete my posts' }).check();
  await getButton(page, 'Request deletion').click();
  await expect(page.getByRole('heading', { name: 'Deletion requested' })).toBeVisible();

  const appPage = await openApp(member);
  await openProfileRow(appPage, 'Request data deletion');
  await expect(appPage.getByText('will be deleted too')).toBeVisible();
  await getButton(appPage, 'Cancel request').click();
  await expect(getButton(appPage, 'Request deletion')).toBeVisible();
});
