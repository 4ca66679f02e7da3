import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { chooseMenuAction, getArticle } from '../../e2e/feed/feedHelpers';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('the news filter, scheduled news and its composer', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await page.getByRole('radio', { name: 'News' }).click();
  await expect(getButton(page, /Pinned.*Welcome to Clubroom/)).toBeVisible();
  await expect(getButton(page, /^Scheduled news/)).toBeVisible();
  await captureScreen(page, 'feed-news');

  await getButton(page, /^Scheduled news/).click();
  await expect(getArticle(page, 'Scheduled for')).toBeVisible();
  await captureScreen(page, 'scheduled-news');
  await chooseMenuAction(page, 'Scheduled for', 'Edit');
  await expect(getButton(page, 'Change cover')).toBeVisible();
  await captureScreen(page, 'news-composer');
  await getButton(page, /^Publishing time/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'news-composer-time');
});

test('one search', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member);
  await getButton(page, 'Search').click();
  await expect(page.getByText('What are you looking for?')).toBeVisible();
  await captureScreen(page, 'one-search-prompt');
  for (const [name, query] of Object.entries({
    results: 'trail',
    files: 'route',
    empty: 'xylophone',
  })) {
    await page.getByRole('searchbox').fill(query);
    await expect(getButton(page, `Search your chats for “${query}”`)).toBeVisible();
    await expect(page.getByText('back to the beginning')).toBeVisible();
    await captureScreen(page, `one-search-${name}`);
  }
});
