import type { Page } from '@playwright/test';

export const getSearchField = (page: Page) =>
  page.getByRole('searchbox', { name: 'Search messages' });

export const getResults = (page: Page) =>
  page.getByTestId('search-result').filter({ visible: true });

export async function openChatSearch(page: Page) {
  await page.getByRole('tab', { name: /^Chats/ }).click();
  await page.getByRole('button', { name: 'Search messages' }).click();
  await getSearchField(page).waitFor();
}

/** Opens the picker of the chip `chipName`, searches it for `query` and picks `optionName`. */
export async function pickFilter(
  page: Page,
  chipName: 'Sender' | 'Chat',
  query: string,
  optionName: string,
) {
  await page.getByRole('button', { name: chipName, exact: true }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(query);
  await sheet.getByRole('button', { name: optionName }).click();
}
