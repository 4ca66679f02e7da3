import { MINUTE_MS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildPost } from '../../builders/post';
import { expect, getButton, test } from '../../support/browser';
import { createGroupWithPost, getArticle } from './feedHelpers';

test('the top of the Feed shows a flushed post, and its tab scrolls back there', async ({
  openApp,
}) => {
  const { author, admin, group } = await createGroupWithPost();
  const fields = { authorId: author.id, groupId: group.id };
  await storeFeedContent(
    range(1, 12).map((age) => buildPost({ ...fields, createdAt: Date.now() - age * MINUTE_MS })),
  );
  const page = await openApp(admin);
  await expect(getArticle(page, 'Meet at nine')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Updating' })).toBeHidden();
  const newPost = getArticle(page, 'Bring a torch');

  await storeFeedContent([buildPost({ ...fields, text: 'Bring a torch' })]);
  await getButton(page, '1 new post').click();
  await expect(newPost).toBeInViewport({ ratio: 1 });

  await page.mouse.wheel(0, 700);
  await expect(newPost).not.toBeInViewport();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(newPost).toBeInViewport({ ratio: 1 });
});
