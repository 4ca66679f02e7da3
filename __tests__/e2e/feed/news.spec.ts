import { DAY_MS } from '@clubroom/domain';
import { createPhotoFile } from '../../../dev/media/samples/sampleFiles';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { publishDueNews } from '../../../functions/src/news/publishNews';
import { buildPost } from '../../builders/post';
import { adminFirestore, createTestMember, functionsContext } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { chooseMenuAction, createGroupWithPost, getArticle } from './feedHelpers';

const NEWS_TEXT = 'Doors open at six.';

// Pinned news would head the Feed of every later test.
test.afterEach(async () => {
  for (const collectionId of ['scheduledNews', 'posts']) {
    const { docs } = await adminFirestore
      .collection(collectionId)
      .where('text', '==', NEWS_TEXT)
      .get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
});

test('an admin schedules, edits and pins news with a cover, and a member filters the Feed', async ({
  openApp,
}) => {
  const { author: member, group } = await createGroupWithPost();
  const [page, memberPage] = await Promise.all([
    openApp(await createTestMember({ isOrganizationAdmin: true })),
    openApp(member),
  ]);
  const headlineField = page.getByRole('textbox', { name: 'Headline' });
  await getButton(page, 'New post').click();
  await page.getByRole('switch', { name: 'Publish as news' }).check();
  await getButton(page, 'Add cover').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a photo').click();
  await (await fileChooser).setFiles(await createPhotoFile('clubhouse'));
  await headlineField.fill('Sumer party');
  await page.getByRole('textbox', { name: 'Your post' }).fill(NEWS_TEXT);
  await page.getByRole('switch', { name: 'Publish later' }).check();
  await getButton(page, 'Schedule').click();

  await chooseMenuAction(page, 'Sumer party', 'Edit');
  await headlineField.fill('Summer party');
  await getButton(page, 'Save').click();
  await expect(getArticle(page, 'Summer party')).toContainText('Scheduled for');
  await expect(getArticle(memberPage, 'Meet at nine')).toBeVisible();
  await expect(getArticle(memberPage, NEWS_TEXT)).toBeHidden();

  await publishDueNews(functionsContext, Date.now() + 2 * DAY_MS);
  await expect(page.getByText('Nothing is scheduled')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'News' }).click();
  await chooseMenuAction(page, NEWS_TEXT, 'Edit');
  await headlineField.fill('Garden party');
  await getButton(page, 'Save').click();
  await chooseMenuAction(page, 'Garden party', 'Pin to the top of the Feed');

  await storeFeedContent([buildPost({ groupId: group.id, authorId: member.id, text: 'Newer' })]);
  const pinnedCard = getButton(memberPage, /Pinned.*Garden party/);
  await expect(pinnedCard.locator('img[src*="/uploads/"]')).toBeVisible();
  await expect(getArticle(memberPage, 'Newer')).toBeInViewport();

  await memberPage.getByRole('radio', { name: 'My groups' }).click();
  await expect(memberPage.getByRole('article')).toHaveCount(2);
  await expect(pinnedCard).toBeHidden();
  await memberPage.getByRole('radio', { name: 'News' }).click();
  await expect(getArticle(memberPage, 'Garden party')).toContainText('edited');
  await expect(getArticle(memberPage, 'Newer')).toBeHidden();
});
