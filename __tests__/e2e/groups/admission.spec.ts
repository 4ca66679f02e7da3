import { createTestGroup } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { createNamedMembers, getRow, getTab, waitForGroupOverview } from './groupSteps';

test('an applicant answers a question, is declined with a reason, and joins by a link', async ({
  openApp,
}) => {
  const [admin, member] = await createNamedMembers('Mei', 'Ben');
  const group = await createTestGroup({ admins: [admin], visibility: 'request' });
  const path = `/groups/${group.id}`;
  const [adminPage, page] = await Promise.all([
    openApp(admin, { path }),
    openApp(member, { path }),
  ]);

  await test.step('the admin adds a rule, a question and a welcome', async () => {
    await getButton(adminPage, 'Group settings').click();
    await waitForGroupOverview(adminPage);
    await getRow(adminPage, 'Rules, questions and welcome').click();
    await getButton(adminPage, 'Add a rule').click();
    await adminPage.getByRole('textbox', { name: 'Rule 1' }).fill('x'.repeat(301));
    await expect(adminPage.getByText('Use at most 300 characters.')).toBeVisible();
    await getButton(adminPage, 'Add a rule').click();
    await adminPage.getByRole('textbox', { name: 'Rule 2' }).fill('No spoilers');
    await getButton(adminPage, 'Remove rule 1').click();
    await expect(adminPage.getByText('Use at most 300 characters.')).toBeHidden();
    await getButton(adminPage, 'Add a question').click();
    await adminPage.getByRole('textbox', { name: 'Question 1' }).fill('What do you read?');
    await getButton(adminPage, 'Add a question').click();
    await adminPage.getByRole('textbox', { name: 'Welcome text' }).fill('Ring twice');
    await getButton(adminPage, 'Save changes').click();
    await expect(getButton(adminPage, 'Save changes')).toBeHidden();
    await getButton(adminPage, 'Back').click();
    await expect(adminPage.getByText('1 rule, 1 question')).toBeVisible();
  });

  await test.step('the request shows the answer, and the decline its reason', async () => {
    await getButton(page, 'Ask to join').click();
    await expect(page.getByRole('dialog').getByText('No spoilers')).toBeVisible();
    await getButton(page, 'Accept rules and send').click();
    await expect(page.getByText('Please answer this question.')).toBeVisible();
    await page.getByRole('textbox', { name: 'What do you read?' }).fill('History and crime');
    await getButton(page, 'Accept rules and send').click();

    await getTab(adminPage, 'Requests').click();
    await expect(adminPage.getByText('History and crime')).toBeVisible();
    await expect(adminPage.getByText('Accepted the rules')).toBeVisible();
    await getButton(adminPage, `Decline ${member.displayName}`).click();
    await adminPage.getByRole('textbox', { name: 'Reason (optional)' }).fill('We are full.');
    await getButton(adminPage, 'Decline').click();
    await expect(page.getByText('We are full.')).toBeVisible();
  });

  await test.step('a link admits the member until the admin revokes it', async () => {
    await getTab(adminPage, 'Overview').click();
    await waitForGroupOverview(adminPage);
    await getRow(adminPage, 'Invitation links').click();
    await getButton(adminPage, 'New link').click();
    await adminPage.getByRole('radio', { name: '10 times' }).click();
    await getButton(adminPage, 'Create link').click();
    await getButton(adminPage, 'Share link').click();
    await expect(adminPage.getByText('Copied to the clipboard')).toBeVisible();
    const sharedText = await adminPage.evaluate(() => navigator.clipboard.readText());
    const linkPath = sharedText.slice(sharedText.indexOf('/invitations/'));

    await page.goto(linkPath);
    await getButton(page, 'Accept rules and join').click();
    await expect(page.getByText('Ring twice')).toBeVisible();
    await getButton(page, 'Close the welcome').click();
    await expect(page.getByText('Ring twice')).toBeHidden();
    await expect(adminPage.getByText('1 of 10 used')).toBeVisible();

    await getButton(adminPage, 'Revoke link').click();
    await getButton(adminPage, 'Revoke').click();
    await expect(adminPage.getByText('No invitation link')).toBeVisible();
    await page.goto(linkPath);
    await expect(page.getByText('This link no longer works')).toBeVisible();
  });
});
