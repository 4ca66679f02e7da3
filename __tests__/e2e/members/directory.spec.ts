import { DAY_MS } from '@clubroom/domain';
import type { Locator, Page } from '@playwright/test';
import { range, uniq } from 'es-toolkit';
import { commitMembers } from '../../../dev/seed/commitMembers';
import { createTestMember, createTestMembers, type TestMember } from '../../support/admin';
import { expect, OFFLINE_ERROR_PATTERN, test, VIEWPORTS } from '../../support/browser';
import { expectRowTexts } from '../../support/expectRowTexts';
import { setFontScale } from '../../support/setFontScale';

const getRows = (page: Page) => page.getByRole('button', { name: /Joined|Member since/ });
const getSearchField = (page: Page) => page.getByRole('searchbox', { name: 'Search members' });
const getTimestampDaysAgo = (dayCount: number) => Date.now() - dayCount * DAY_MS;

const listedMemberIds: string[] = [];

/** Creates members who stay in the directory until the test ends, so their names can be fixed. */
async function createListedMembers(overrides: Partial<TestMember>[]) {
  const members = await createTestMembers(overrides);
  listedMemberIds.push(...members.map(({ id }) => id));
  return members;
}

/**
 * With these members, New and All start with a screen of equal item heights. Further down, All has
 * headings at indices where New has rows.
 */
function createNewMembers() {
  const initials = [...`${'A'.repeat(40)}CEFGHIJKLNOPQRS${'Z'.repeat(80)}`];
  return createListedMembers(
    initials.map((letter, index) => ({ displayName: `${letter}aa Newcomer ${100 + index}` })),
  );
}

async function switchFromNewToAll(page: Page) {
  await expect(getRows(page).first()).toBeVisible();
  await page.getByRole('tab', { name: /^All/ }).click();
}

async function getRowOffset(row: Locator) {
  return (await row.boundingBox()).y - (await getSearchField(row.page()).boundingBox()).y;
}

test.afterEach(() =>
  commitMembers(listedMemberIds.splice(0).map((id) => ({ id, status: 'deleted' }))),
);

test('filters and searches the directory, live and offline', async ({
  openApp,
  expectedErrors,
}) => {
  // Other tests share the organization, so this one searches within a family name of its own.
  const [renee] = await createListedMembers([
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
  const page = await openApp(await createTestMember());
  await page.getByRole('button', { name: 'Members', exact: true }).click();

  await getSearchField(page).fill('quillon');
  await expect(page.getByRole('tab', { name: 'New · 1', selected: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'All · 3' })).toBeVisible();
  await expectRowTexts(getRows(page), ['Renée QuillonJoined']);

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
  await createListedMembers([{ displayName: 'Zinc Quillon', badges: ['company'] }]);
  await expectRowTexts(getRows(page), ['Quillon Straße', 'Atelier Quillon', 'Zinc Quillon']);

  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  await page.context().setOffline(true);
  await getSearchField(page).fill('soren quillon');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await page.getByRole('button', { name: 'Message Søren Quillon' }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('jumps by letter, and keeps its position and query across a profile and a rotation', async ({
  openApp,
}) => {
  await createListedMembers(
    [...'BDMTW'].flatMap((letter) =>
      range(10, 25).map((index) => ({
        displayName: `${letter}aa Indexed ${index}`,
        joinedAt: getTimestampDaysAgo(400),
        // The label fits beside the name only in portrait.
        badges: index % 2 ? (['admin'] as const) : [],
      })),
    ),
  );
  await createNewMembers();
  const page = await openApp(await createTestMember(), { path: '/members' });
  await switchFromNewToAll(page);
  const row = page.getByRole('button', { name: /^Taa Indexed 10/ });
  const letterHeading = page.getByRole('heading', { name: 'T', exact: true }).last();

  await page
    .getByRole('slider', { name: 'Jump to letter' })
    .getByText('T', { exact: true })
    .click();
  await expect(row).toBeInViewport({ ratio: 1 });
  const portraitOffset = await getRowOffset(row);
  await row.click();
  await expect(page.getByRole('heading', { name: 'Taa Indexed 10' })).toBeVisible();
  await page.setViewportSize(VIEWPORTS.landscape);
  await expect(row).toBeInViewport();
  await expect(row).toHaveAttribute('aria-current', 'true');
  await expect.poll(() => getRowOffset(row)).toBe(portraitOffset);
  await page.setViewportSize(VIEWPORTS.portrait);
  await expect(row).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(() => getRowOffset(row)).toBe(portraitOffset);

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

test('keeps its position across a rotation after a scroll that skips rows', async ({ openApp }) => {
  await createNewMembers();
  const page = await openApp(await createTestMember(), { path: '/members' });
  await switchFromNewToAll(page);
  const row = page.getByRole('button', { name: /^Zaa Newcomer 230/ });
  const getRowWidth = async () => (await row.boundingBox()).width;

  await getRows(page).first().hover();
  await page.mouse.wheel(0, 1_000_000);
  await expect(row).toBeInViewport();
  const portraitOffset = await getRowOffset(row);
  const portraitWidth = await getRowWidth();
  await page.setViewportSize(VIEWPORTS.landscape);
  await expect.poll(getRowWidth).toBeLessThan(portraitWidth);
  expect(await getRowOffset(row)).toBe(portraitOffset);
});

test('keeps the visible rows in position when a member joins above them', async ({ openApp }) => {
  await createNewMembers();
  const page = await openApp(await createTestMember(), { path: '/members' });
  await switchFromNewToAll(page);
  await getSearchField(page).fill('aa newcomer');
  await expect(page.getByRole('tab', { name: 'All · 135' })).toBeVisible();
  const row = page.getByRole('button', { name: /^Aaa Newcomer 125/ });

  await page.getByRole('button', { name: /^Aaa Newcomer 100/ }).hover();
  await page.mouse.wheel(0, 1500);
  await expect(row).toBeInViewport();
  // Opening a profile outlasts the scroll, at whose end FlashList records the first visible row.
  await row.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(row).toBeInViewport();
  const initialOffset = await getRowOffset(row);
  await createListedMembers([{ displayName: 'Aaa Newcomer 099' }]);

  await expect(page.getByRole('tab', { name: 'All · 136' })).toBeVisible();
  await expect.poll(() => getRowOffset(row)).toBe(initialOffset);
});

test('shows whole join dates in rows of one height, at any width and text size', async ({
  openApp,
}) => {
  // These sort first, and the other initials add the letter index.
  const [viewer] = await createListedMembers([
    ...[6, 1, 4, 20, 50, 80, 400, 500].map((dayCount, index) => ({
      displayName: `A A Dated ${index}`,
      joinedAt: getTimestampDaysAgo(dayCount),
    })),
    ...[...'BCDEFGHIJK'].map((letter) => ({ displayName: `${letter}aa Dated` })),
  ]);
  const page = await openApp(viewer, { path: '/members', viewport: VIEWPORTS.tall });
  await switchFromNewToAll(page);
  const rows = page.getByRole('button', { name: /^A A Dated/ }).locator('..');
  const listTruncatedDates = () =>
    rows
      .locator('[dir=auto]', { hasNotText: 'Dated' })
      .evaluateAll((texts) =>
        texts.filter((text) => text.scrollWidth > text.clientWidth).map((text) => text.textContent),
      );

  for (const fontScale of [1, 1.3, 2]) {
    await setFontScale(page, fontScale);
    const rowHeights = [];
    for (const width of [320, 340, 360, 390, 420]) {
      await page.setViewportSize({ ...VIEWPORTS.tall, width });
      await expect(rows.first()).toHaveCSS('width', `${width}px`);
      await expect(rows).toHaveCount(8);
      await expect.poll(listTruncatedDates, `width ${width}, fontScale ${fontScale}`).toEqual([]);
      rowHeights.push(
        ...(await rows.evaluateAll((elements) => elements.map((row) => row.clientHeight))),
      );
    }
    expect(uniq(rowHeights)).toHaveLength(1);
  }
});
