import { createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { createUniqueName } from '../../support/createUniqueName';
import { chooseMenuAction, createGroupWithPost, getArticle } from '../feed/feedHelpers';
import {
  chooseMessageAction,
  createDirectChat,
  getMessage,
  sendMessage,
} from '../messages/conversationHelpers';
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
  await expect(
    reporterPage.getByText('Post removed by an admin or moderator').filter({ visible: true }),
  ).toBeVisible();
});

test('a recipient reports a deleted message, and the resolved report stays readable', async ({
  openApp,
}) => {
  const { mei, ada, path } = await createDirectChat();
  const text = createUniqueName('Insult');
  const senderPage = await openApp(ada, { path });
  await sendMessage(senderPage, text);
  const recipientPage = await openApp(mei, { path });
  await expect(getMessage(recipientPage, text)).toBeVisible();
  await chooseMessageAction(senderPage, text, 'Delete');
  await expect(senderPage.getByRole('dialog')).toContainText('A copy is kept for 7 days');
  await chooseInDialog(senderPage, 'Delete');

  await chooseMessageAction(recipientPage, 'Message deleted', 'Report');
  await recipientPage.getByRole('radio', { name: 'Harassment or hate' }).click();
  await getButton(recipientPage, 'Send report').click();
  await expect(recipientPage.getByText('Your report was sent')).toBeVisible();

  const admin = await createTestMember({ isOrganizationAdmin: true });
  const page = await openApp(admin);
  await openAdministration(page, 'Reports');
  const card = getArticle(page, text);
  await expect(card).toContainText('Before it was deleted');
  await card.getByRole('button', { name: 'Dismiss' }).click();
  await chooseInDialog(page, 'Dismiss');
  await expect(card).toHaveCount(0);
  await page.getByRole('tab', { name: 'Resolved' }).click();
  await expect(card).toContainText(`${admin.displayName} dismissed this report`);
});
