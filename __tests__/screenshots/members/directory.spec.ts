import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('directory lists and filters', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member, { path: '/members' });
  const searchField = page.getByRole('searchbox', { name: 'Search members' });
  await page.getByText('Also into Rowing').first().waitFor();
  await captureScreen(page, 'directory-new');

  await searchField.fill('noor');
  await captureScreen(page, 'directory-no-new-matches');

  await page.getByRole('tab', { name: /^All/ }).click();
  await searchField.fill('');
  await captureScreen(page, 'directory-all');

  await getButton(page, 'Sort members').click();
  await getButton(page, 'Longest-standing first').click();
  await page
    .getByRole('heading', { name: /^\d{4}$/ })
    .first()
    .waitFor();
  await captureScreen(page, 'directory-longest-standing');

  await getButton(page, 'Job title').click();
  await captureScreen(page, 'directory-filter-search');
  await page.getByRole('button', { name: /^Show \d+ members/ }).click();

  await searchField.fill('bak');
  await captureScreen(page, 'directory-search');

  await getButton(page, 'City').click();
  await page.getByRole('checkbox', { name: /^London/ }).click();
  await captureScreen(page, 'directory-filter');
});

test('new members in the Feed', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member);
  await page.getByRole('heading', { name: 'New members' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'feed-new-members');
});
