import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { getSearchField, openChatSearch } from '../../e2e/search/searchPage';
import { test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('chat search', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member);
  await openChatSearch(page);
  await captureScreen(page, 'chat-search-prompt');

  await getSearchField(page).fill('budget');
  await page.getByText(/^\d+ messages? found$/).waitFor();
  await captureScreen(page, 'chat-search-results');

  await page.getByRole('button', { name: 'Sender' }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('sam');
  await captureScreen(page, 'chat-search-sender');
});
