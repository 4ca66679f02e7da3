import { createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { chooseMenuAction, createGroupWithPost, getArticle } from '../feed/feedHelpers';
import { chooseInDialog, openAdministration } from './adminSteps';

test('an admin removes a reported post of a group that they cannot read', async ({ openApp }) => {
  const { admin: reporter, author, post } = await createGroupWithPost('request');
  const reporterPage = await openApp(reporter, { path: `/posts/${post.id}` });
  await chooseMenuAction(reporterPage, post.text, 'Report');
  await expect(reporterPage.getByText('Organization admins will see')).toBeVisible();
  await expect(getButton(reporterPage, 'Send report')).toBeDisabled();
  await reporterPage.getByRole('radio', { name: 'Spam or scam' }).click();
  await reporterPage.getByRole('textbox', { name: 'Anything to add?' }).fill('Posted daily');
  await getButton(reporterPage, 'Send report').click();
  await expect(reporterPage.getByText('Your report was sent')).toBeVisible();

  const page = await openApp(await createTestMember({ isOrganizationAdmin: true }));
  await openAdministration(page, 'Reports');
  const card = getArticle(page, author.displayName);
  await expect(card).toContainText(post.text);
  await expect(card).toContainText('Posted daily');
  await card.getByRole('button', { name: 'Take action' }).click();
  await chooseInDialog(page, 'Remove post');
  await expect(page.getByRole('dialog')).toContainText('can’t be restored');
  await chooseInDialog(page, 'Remove post');

  await expect(card).toHaveCount(0);
  await expect(reporterPage.getByText('Post removed').filter({ visible: true })).toBeVisible();
});
