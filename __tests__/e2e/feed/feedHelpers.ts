import type { Page } from '@playwright/test';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildPost } from '../../builders/post';
import { createTestGroup, createTestMember } from '../../support/admin';
import { getButton } from '../../support/browser';

/** Creates a group with an admin, a member and one post by that member. */
export async function createGroupWithPost(visibility: 'public' | 'request' = 'public') {
  const author = await createTestMember();
  const admin = await createTestMember();
  const group = await createTestGroup({
    name: `Runners ${author.id.slice(0, 8)}`,
    visibility,
    admins: [admin],
    members: [author],
  });
  const post = buildPost({ authorId: author.id, groupId: group.id, text: 'Meet at nine' });
  await storeFeedContent([post]);
  return { author, admin, group, post };
}

/** Locates the visible post or comment that contains `text`. */
export function getArticle(page: Page, text: string) {
  return page.getByRole('article').filter({ hasText: text });
}

export async function chooseMenuAction(page: Page, text: string, actionLabel: string) {
  await getArticle(page, text)
    .getByRole('button', { name: /options$/ })
    .click();
  await getButton(page, actionLabel).click();
}
