import { range } from 'es-toolkit';
import { createPhotoFile } from '../../../dev/media/samples/sampleFiles';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildPost } from '../../builders/post';
import { adminFirestore, createTestGroup, createTestMembers } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { getDetailsRow, getRow, getTab, waitForGroupOverview } from './groupSteps';

const SIGNED_IMAGE_SELECTOR = 'img[src*="/uploads/"]';

test('an admin sets a cover, which a member sees in the lists and in the collapsing header', async ({
  openApp,
}) => {
  const [admin, member] = await createTestMembers([{}, {}]);
  const group = await createTestGroup({ admins: [admin], members: [member] });
  await storeFeedContent(range(8).map(() => buildPost({ groupId: group.id, authorId: admin.id })));

  const adminPage = await openApp(admin, { path: `/groups/${group.id}` });
  await getButton(adminPage, 'Group settings').click();
  await waitForGroupOverview(adminPage);
  await getDetailsRow(adminPage).click();
  await getButton(adminPage, 'Add cover').click();
  const fileChooser = adminPage.waitForEvent('filechooser');
  await getButton(adminPage, 'Choose a photo').click();
  await (await fileChooser).setFiles(await createPhotoFile('trail'));
  await getButton(adminPage, 'Save changes').click();
  await expect
    .poll(async () => (await adminFirestore.doc(`groups/${group.id}`).get()).get('cover.thumbhash'))
    .toEqual(expect.any(String));

  const page = await openApp(member, { path: '/chats' });
  await expect(getRow(page, group.name).locator(SIGNED_IMAGE_SELECTOR)).toBeVisible();
  await getTab(page, 'Groups').click();
  await expect(getRow(page, group.name)).toContainText('2 members');
  await expect(getRow(page, group.name).locator(SIGNED_IMAGE_SELECTOR)).toBeVisible();
  await getRow(page, group.name).click();
  await expect(page.getByRole('article').first()).toBeVisible();

  await page.mouse.move(200, 120);
  // The list is scrollable only once it has measured its rows.
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 400);
      return (await getTab(page, 'Posts').boundingBox())!.y;
    })
    .toBe(56);
  await expect(page.getByRole('heading', { name: group.name })).toBeInViewport();
  await expect(getButton(page, /^Group chat/)).toBeInViewport();
});
