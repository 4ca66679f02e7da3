import { DAY_MS } from '@clubroom/domain';
import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { createTestMember, createTestMembers } from '../../support/admin';
import { expect, OFFLINE_ERROR_PATTERN, test, VIEWPORTS } from '../../support/browser';
import { commitMembers } from '../../support/commitMembers';
import { expectRowTexts } from '../../support/expectRowTexts';

const getRows = (page: Page) => page.getByRole('button', { name: /Joined|Member since/ });
const getSearchField = (page: Page) => page.getByRole('searchbox', { name: 'Search members' });
const getTimestampDaysAgo = (dayCount: number) => Date.now() - dayCount * DAY_MS;

test('filters and searches the directory, live and offline', async ({
  openApp,
  expectedErrors,
}) => {
  // Other tests share the organization, so this one searches within a family name of its own.
  const [viewer, renee] = await createTestMembers([
    {},
    { displayName: 'Renée Quillon', joinedAt: getTimestampDaysAgo(89) },
    { displayName: 'Søren Quillon', joinedAt: getTimestampDaysAgo(91), badges: ['admin'] },
    {
      displayName: 'Quillon Straße',
      joinYear: 1998,
      joinedAt: Date.UTC(1998, 0, 1),
      createdAt: Date.now(),
      badges: ['company'],
    },
    { displayName: 'Suspended Quillon', status: 'suspended' },
  ]);
  const page = await openApp(viewer);
  await page.getByRole('button', { name: 'Members' }).click();

  await getSearchField(page).fill('quillon');
  await expect(page.getByRole('tab', { name: 'New · 1', selected: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'All · 3' })).toBeVisible();
  await expectRowTexts(getRows(page), ['Renée QuillonNew']);

  await getSearchField(page).fill('strasse quillon');
  await page.getByRole('button', { name: 'Show 1 match in All' }).click();
  await expectRowTexts(getRows(page), ['Member since 1998']);
  await expect(page.getByTestId('search-match')).toHaveText(['Quillon', 'Straße']);

  await getSearchField(page).fill('quillon');
  await expectRowTexts(getRows(page), ['Quillon Straße', 'Renée', 'Søren']);
  await page.getByRole('checkbox', { name: 'Admins' }).click();
  await expectRowTexts(getRows(page), ['Søren']);
  await page.getByRole('checkbox', { name: 'Companies' }).click();
  await expectRowTexts(getRows(page), ['Quillon Straße']);

  await commitMembers([{ ...renee, displayName: 'Atelier Quillon', badges: ['company'] }]);
  await createTestMember({ displayName: 'Zinc Quillon', badges: ['company'] });
  await expectRowTexts(getRows(page), ['Quillon Straße', 'Atelier Quillon', 'Zinc Quillon']);

  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  await page.context().setOffline(true);
  await getSearchField(page).fill('soren quillon');
  await page.getByRole('button', { name: 'Show everyone' }).click();
  await page.getByRole('button', { name: 'Message Søren Quillon' }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('jumps by letter, and keeps its position and query across a profile and a rotation', async ({
  openApp,
}) => {
  const [viewer] = await createTestMembers(
    [...'BDMTW'].flatMap((letter) =>
      range(10, 25).map((index) => ({
        displayName: `${letter}aa Indexed ${index}`,
        joinedAt: getTimestampDaysAgo(400),
        // The label fits beside the name only in portrait.
        badges: index % 2 ? (['admin'] as const) : [],
      })),
    ),
  );
  // The jump skips these sections, so their heights are only estimated.
  await createTestMembers(
    [...'EFGHIJKL'].map((letter) => ({ displayName: `${letter}aa Skipped` })),
  );
  const page = await openApp(viewer, { path: '/members' });
  await page.getByRole('tab', { name: /^All/ }).click();
  const row = page.getByRole('button', { name: /^Maa Indexed 10/ });
  const letterHeading = page.getByRole('heading', { name: 'M', exact: true }).last();

  await page
    .getByRole('slider', { name: 'Jump to letter' })
    .getByText('M', { exact: true })
    .click();
  await expect(row).toBeInViewport({ ratio: 1 });
  const getRowOffset = async () =>
    (await row.boundingBox()).y - (await getSearchField(page).boundingBox()).y;
  const portraitOffset = await getRowOffset();
  await row.click();
  await expect(page.getByRole('heading', { name: 'Maa Indexed 10' })).toBeVisible();
  await page.setViewportSize(VIEWPORTS.landscape);
  await expect(row).toBeInViewport();
  await expect(row).toHaveAttribute('aria-current', 'true');
  await expect.poll(getRowOffset).toBe(portraitOffset);
  await page.setViewportSize(VIEWPORTS.portrait);
  await expect(row).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(getRowOffset).toBe(portraitOffset);

  await row.hover();
  await page.mouse.wheel(0, 400);
  await expect(row).not.toBeInViewport();
  await expect(letterHeading).toBeInViewport();

  await getSearchField(page).fill('indexed');
  const firstMatch = page.getByRole('button', { name: /^Baa Indexed 10/ });
  await expect(firstMatch).toBeInViewport();
  await firstMatch.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getSearchField(page)).toHaveValue('indexed');
  await expect(page.getByRole('tab', { name: 'All · 75', selected: true })).toBeVisible();
});
