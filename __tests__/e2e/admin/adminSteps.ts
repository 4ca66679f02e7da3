import type { Page } from '@playwright/test';

export async function openProfileRow(page: Page, rowName: string | RegExp) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: rowName }).click();
}

export async function openAdministration(page: Page, rowName?: string) {
  await openProfileRow(page, 'Administration');
  // The rows move when the figures above them load, which could split a click.
  await page.getByText('In the app', { exact: true }).waitFor();
  await page.getByRole('img', { name: 'New members in each week' }).waitFor();
  // A pattern is case-sensitive, so it does not match a step of the checklist.
  if (rowName) await page.getByRole('button', { name: new RegExp(rowName) }).click();
}

export async function chooseInDialog(page: Page, buttonName: string) {
  await page.getByRole('dialog').getByRole('button', { name: buttonName, exact: true }).click();
}

export async function openRosterEntry(page: Page, query: string, name: string) {
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name }).click();
}

export async function chooseRosterFile(
  page: Page,
  contents: string | Buffer,
  fileName = 'Members.csv',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose a|Change) file$/ }).click();
  await (
    await fileChooser
  ).setFiles({
    name: fileName,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(contents),
  });
}
