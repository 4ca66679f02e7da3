import { EVERYONE_MENTION_ID } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { createPhotoFile } from '../../../dev/media/samples/sampleFiles';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test, VIEWPORTS } from '../../support/browser';
import { attachFiles, getDraftAttachments, openAttachmentSource } from '../media/mediaHelpers';
import { getMentionSuggestions } from '../messages/conversationHelpers';
import { chooseMenuAction, createGroupWithPost, getArticle } from './feedHelpers';

test('acceptance 02: 2,001 characters turn the counter red and disable Send', async ({
  openApp,
}) => {
  const { admin, group } = await createGroupWithPost();
  const page = await openApp(admin);
  const input = page.getByRole('textbox', { name: 'Your post' });
  const sendButton = getButton(page, 'Send');
  await getButton(page, 'New post').click();
  await input.fill('😀'.repeat(2000));
  await expect(sendButton, 'no group is preselected from the Feed').toBeDisabled();
  await expect(page.getByRole('switch', { name: 'Publish as news' })).toBeHidden();
  await page.getByRole('button', { name: 'Choose a group' }).click();
  await page.getByRole('button', { name: group.name }).click();
  await expect(sendButton).toBeEnabled();

  await input.fill('😀'.repeat(2001));
  await expect(page.getByText('2,001 / 2,000')).toHaveCSS('color', 'rgb(179, 38, 30)');
  await expect(sendButton).toBeDisabled();

  await test.step('the draft survives rotation and a restart, and a double tap publishes once', async () => {
    await input.fill('Bring a head torch');
    await page.setViewportSize(VIEWPORTS.landscape);
    await expect(input).toBeFocused();
    await page.reload();
    await getButton(page, 'New post').click();
    await expect(input).toHaveValue('Bring a head torch');
    await sendButton.dblclick();
    await expect(getArticle(page, 'Bring a head torch')).toBeInViewport();
    await expect(page.getByText('Post published')).toBeVisible();
    const { docs } = await adminFirestore
      .collection('posts')
      .where('authorId', '==', admin.id)
      .get();
    expect(docs.map((post) => post.data())).toMatchObject([
      { groupId: group.id, isPublicPreviewEnabled: false },
    ]);
  });
});

test('a post mentions the members of its group, and news cannot mention everyone', async ({
  openApp,
}) => {
  const admin = await createTestMember({ isOrganizationAdmin: true });
  const member = await createTestMember();
  const name = `Choir ${admin.id.slice(0, 8)}`;
  await createTestGroup({ name, admins: [admin], members: [member] });
  const page = await openApp(admin);
  const input = page.getByRole('textbox', { name: 'Your post' });
  const newsSwitch = page.getByRole('switch', { name: 'Publish as news' });
  await getButton(page, 'New post').click();
  await page.getByRole('button', { name: 'Choose a group' }).click();
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await input.fill('Hello @');
  await expect(getMentionSuggestions(page)).toHaveCount(2);
  await getMentionSuggestions(page, 'everyone').click();
  await input.fill('Hello @everyone and @');
  await getMentionSuggestions(page, member.displayName).click();

  await newsSwitch.check();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await newsSwitch.uncheck();
  await getButton(page, 'Send').click();
  await expect(page.getByText('Post published')).toBeVisible();
  await expect(getArticle(page, name)).toContainText(`Hello @everyone and @${member.displayName}`);
  const posts = await adminFirestore.collection('posts').where('authorId', '==', admin.id).get();
  expect(posts.docs.map((post) => post.get('mentionIds'))).toEqual([
    [EVERYONE_MENTION_ID, member.id],
  ]);
});

test('acceptance 03: an 11th photo is blocked with a message about the limit', async ({
  openApp,
}) => {
  const page = await openApp(await createTestMember({ isOrganizationAdmin: true }));
  const photo = await createPhotoFile('lake');
  await getButton(page, 'New post').click();
  await page.getByRole('switch', { name: 'Publish as news' }).check();
  await expect(
    page.getByRole('switch', { name: 'Anyone with the link can read this' }),
  ).not.toBeChecked();
  await attachFiles(
    page,
    'Choose photos',
    range(10).map((index) => ({ ...photo, name: `${index}.jpg` })),
  );
  await expect(getDraftAttachments(page)).toHaveCount(10);

  let pickerCount = 0;
  page.on('filechooser', () => pickerCount++);
  await openAttachmentSource(page, 'Choose photos');
  await expect(page.getByText('You can add up to 10 photos.')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeEnabled();
  await expect(getDraftAttachments(page)).toHaveCount(10);
  expect(pickerCount).toBe(0);
});

test('acceptance 04: an edited post shows its new text and "edited" to all viewers', async ({
  openApp,
}) => {
  const { author, admin } = await createGroupWithPost();
  const [authorPage, adminPage] = await Promise.all([openApp(author), openApp(admin)]);
  await expect(getArticle(adminPage, 'Meet at nine')).not.toContainText('edited');

  await chooseMenuAction(authorPage, 'Meet at nine', 'Edit');
  const input = authorPage.getByRole('textbox', { name: 'Your post' });
  await expect(input).toHaveValue('Meet at nine');
  await input.fill('Meet at ten');
  await getButton(authorPage, 'Back').click();
  await getButton(authorPage, 'Keep editing').click();
  await getButton(authorPage, 'Save').click();
  for (const page of [authorPage, adminPage])
    await expect(getArticle(page, 'Meet at ten')).toContainText('edited');

  await test.step('a group admin cannot edit it, and removes it for everyone', async () => {
    await getArticle(adminPage, 'Meet at ten')
      .getByRole('button', { name: 'Post options' })
      .click();
    await expect(getButton(adminPage, 'Report')).toBeVisible();
    await expect(getButton(adminPage, 'Edit')).toBeHidden();
    await getButton(adminPage, 'Remove').click();
    await adminPage
      .getByRole('dialog', { name: `Remove this post by ${author.displayName}?` })
      .getByRole('button', { name: 'Remove' })
      .click();
    for (const page of [authorPage, adminPage]) {
      await expect(page.getByText('Post removed').first()).toBeVisible();
      await expect(getArticle(page, 'Meet at ten')).toBeHidden();
    }
  });
});
