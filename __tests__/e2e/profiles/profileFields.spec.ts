import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { storeProfileValues } from '../../../dev/seed/storeProfileValues';
import { buildPost } from '../../builders/post';
import { createTestGroup, createTestMembers } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { resetProfileFields } from '../../support/resetProfileFields';

const getTextbox = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test.afterEach(resetProfileFields);

test('a member fills in their profile, is found by a value, and leaves the directory', async ({
  openApp,
}) => {
  const [member, viewer] = await createTestMembers([{}, {}]);
  const city = `Port ${viewer.id.slice(0, 8)}`;
  await storeProfileValues([{ id: viewer.id, values: { city: [city], interests: ['Sculling'] } }]);
  const publicGroup = await createTestGroup({ admins: [member], visibility: 'public' });
  const hiddenGroup = await createTestGroup({ admins: [member], visibility: 'hidden' });
  await storeFeedContent([
    buildPost({ authorId: member.id, groupId: publicGroup.id, text: 'A public post' }),
    buildPost({ authorId: member.id, groupId: hiddenGroup.id, text: 'A hidden post' }),
  ]);

  const page = await openApp(member);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Add to your profile: Job title').click();
  await expect(getTextbox(page, 'Job title')).toBeFocused();
  await getTextbox(page, 'Job title').fill('x'.repeat(61));
  await getTextbox(page, 'City').fill(city.toLowerCase());
  await expect(getButton(page, `Use ${city}`)).toBeVisible();
  await getTextbox(page, 'Interests').fill('scul');
  await expect(getTextbox(page, 'City')).toHaveValue(city);
  await getButton(page, 'Use Sculling').click();
  await getTextbox(page, 'Interests').fill('Birds, Kites');
  await page.getByRole('switch', { name: 'Share a phone number' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Use at most 60 characters.',
    /^Enter a phone number/,
  ]);
  await getTextbox(page, 'Job title').fill('Hydrologist');
  await getTextbox(page, 'Phone number').fill('020 7946 0123');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Kites')).toBeVisible();
  await expect(getButton(page, 'Add to your profile: Job title')).toBeHidden();

  const viewerPage = await openApp(viewer, { path: `/members/${member.id}` });
  await expect(viewerPage.getByText(`In common: ${city} · Sculling`)).toBeVisible();
  await expect(viewerPage.getByRole('button', { name: /^A public post/ })).toBeVisible();
  await expect(viewerPage.getByText(new RegExp(`A hidden post|${hiddenGroup.name}`))).toHaveCount(
    0,
  );
  await expect(getButton(viewerPage, 'Call')).toBeVisible();
  await expect(getButton(viewerPage, 'E-mail')).toBeHidden();
  const download = viewerPage.waitForEvent('download');
  await getButton(viewerPage, 'Save contact').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'TITLE:Hydrologist\r\nTEL:020 7946 0123',
  );

  await viewerPage.getByRole('button', { name: `City ${city}` }).click();
  const [memberRow, viewerRow] = [member, viewer].map(({ displayName }) =>
    viewerPage.getByRole('button', { name: new RegExp(`^${displayName}`) }),
  );
  await expect(memberRow).toBeVisible();
  await getButton(page, 'Privacy').click();
  await page.getByRole('switch', { name: 'Show me in the directory' }).click();
  await expect(memberRow).toBeHidden();
  await expect(viewerRow).toBeVisible();
});

test('an admin adds a choice, fills it in for a member, makes it private and retires it', async ({
  openApp,
}) => {
  const [admin, member, viewer] = await createTestMembers([{ isOrganizationAdmin: true }, {}, {}]);
  const path = `/members/${member.id}`;
  const page = await openApp(admin, { path });
  await getButton(page, 'More options').click();
  await getButton(page, 'Manage member').click();
  await expect(getButton(page, 'View profile')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Administration/ }).click();
  await page.getByRole('button', { name: /^Profile fields/ }).click();
  await getButton(page, 'Add a field').click();
  await getTextbox(page, 'Name').fill('Chapter');
  await page.getByRole('radio', { name: /^One choice/ }).click();
  await getTextbox(page, 'Choice 1').fill('North');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter at least two choices.');
  await getTextbox(page, 'Choice 2').fill('South');
  await page.getByRole('radio', { name: 'Only admins', exact: true }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Move Chapter up').click();
  await expect(getButton(page, 'Move Chapter down')).toBeEnabled();

  await page.getByRole('tab', { name: 'Feed' }).click();
  await page.getByRole('button', { name: /^Fill in or change/ }).click();
  await page.getByRole('button', { name: /^Chapter/ }).click();
  await getButton(page, 'South').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Chapter South')).toBeVisible();
  const viewerPage = await openApp(viewer, { path });
  await expect(getButton(viewerPage, 'Chapter South')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Chapter/ }).click();
  await page.getByRole('radio', { name: 'Only admins and that member' }).click();
  await getButton(page, 'Save').click();
  await expect(viewerPage.getByText('South', { exact: true })).toHaveCount(0);

  await page.getByRole('button', { name: /^Chapter.*Private/ }).click();
  await getButton(page, 'Retire this field').click();
  await getButton(page, 'Retire').click();
  await getButton(page, 'Restore Chapter').click();
  await expect(getButton(page, 'Move Chapter up')).toBeVisible();
});
