import { DAY_MS } from '@clubroom/domain';
import { commitMembers } from '../../../dev/seed/commitMembers';
import { storeProfileValues } from '../../../dev/seed/storeProfileValues';
import { createTestMember, createTestMembers } from '../../support/admin';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { expectRowTexts } from '../../support/expectRowTexts';

const listedMemberIds: string[] = [];

test.afterEach(() =>
  commitMembers(listedMemberIds.splice(0).map((id) => ({ id, status: 'deleted' }))),
);

test('finds a profession in a city, offline', async ({ openApp, expectedErrors }) => {
  const values = [
    { jobTitle: ['Limnologist'], city: ['Lerwick'] },
    { jobTitle: ['Limnologist'], city: ['Kirkwall'] },
    { jobTitle: ['Baker'], city: ['Lerwick'] },
  ];
  const members = await createTestMembers(
    ['Una Fielding', 'Ivo Fielding', 'Oda Fielding'].map((displayName) => ({
      displayName,
      joinedAt: Date.now() - 400 * DAY_MS,
    })),
  );
  listedMemberIds.push(...members.map(({ id }) => id));
  await storeProfileValues(members.map(({ id }, index) => ({ id, values: values[index] })));
  const page = await openApp(await createTestMember(), { path: '/members' });
  const rows = page.getByRole('button', { name: /^\w+ Fielding/ });
  await expect(getButton(page, 'City')).toBeVisible();
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  await page.context().setOffline(true);

  await page.getByRole('searchbox', { name: 'Search members' }).fill('limnolgist');
  await getButton(page, 'City').click();
  await page.getByRole('checkbox', { name: 'Lerwick 1 in All' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Show 1 match in All' }).click();

  await expectRowTexts(rows, ['Una FieldingLimnologist · Lerwick']);
  await expect(page.getByTestId('search-match')).toHaveText(['Limnologist']);
  await expect(getButton(page, 'City: Lerwick')).toBeVisible();
});

test('greets a new member from the Feed without losing a draft, then dismisses the strip', async ({
  openApp,
}) => {
  const [viewer, newMember] = await createTestMembers([
    { joinedAt: Date.now() - 400 * DAY_MS },
    { displayName: 'Greta Greeted' },
  ]);
  listedMemberIds.push(viewer.id, newMember.id);
  await storeProfileValues(
    [viewer, newMember].map(({ id }) => ({ id, values: { interests: ['curling'] } })),
  );
  const page = await openApp(viewer);
  const stripLink = page.getByRole('link', { name: 'Greta Greeted' });
  const composer = page.getByRole('textbox', { name: 'Message' });
  await expect(stripLink).toBeVisible();

  await page.getByRole('link', { name: 'See all' }).click();
  await page.getByRole('searchbox', { name: 'Search members' }).fill('greeted');
  await expect(page.getByText('Also into curling')).toBeVisible();
  await getButton(page, 'Say hello to Greta Greeted').click();
  await expect(composer).toHaveValue(/^Hello Greta, /);
  await composer.fill('Do you play on Sundays?');
  await getButton(page, 'Back').click();
  await getButton(page, 'Say hello to Greta Greeted').click();
  await expect(composer).toHaveValue('Do you play on Sundays?');

  await page.goto('/');
  await getButton(page, 'Hide new members').click();
  await expect(stripLink).toHaveCount(0);
  await getButton(page, 'Undo').click();
  await expect(stripLink).toBeVisible();
});
