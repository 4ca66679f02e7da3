import type { Page } from '@playwright/test';
import { expect, getButton, test } from '../../support/browser';
import { createTestEvent } from '../../support/events';
import { getMentionSuggestions } from '../messages/conversationHelpers';
import { chooseMenuAction, createGroupWithPost, getArticle } from './feedHelpers';

const getCommentInput = (page: Page) => page.getByRole('textbox', { name: 'Write a comment' });

test('two members react, reply, mention, follow and close a thread, and comment on an event', async ({
  openApp,
}) => {
  const { author, admin, group, post } = await createGroupWithPost();
  const event = await createTestEvent({ groupId: group.id, createdBy: author.id });
  const [authorPage, page] = await Promise.all([
    openApp(author),
    openApp(admin, { path: `/events/${event.id}` }),
  ]);

  await test.step('a comment on an event reaches its creator', async () => {
    await getButton(page, 'Comments and questions').click();
    await getCommentInput(page).fill('Is there parking?');
    await getButton(page, 'Send').click();
    await getButton(authorPage, /^Notifications/).click();
    await getButton(authorPage, /commented on Annual meeting “Is there parking/).click();
    await expect(getArticle(authorPage, 'Is there parking?')).toBeVisible();
    await getButton(authorPage, 'Back').click();
    await getButton(page, 'Back').click();
    await expect(getButton(page, '1 comment')).toBeVisible();
  });

  await test.step('a like is counted, listed and changed', async () => {
    await page.getByRole('tab', { name: 'Feed' }).click();
    const card = getArticle(page, post.text).filter({ hasText: group.name });
    await getButton(card, 'Like').click();
    await getButton(card, '👍, 1 reaction, yours').click();
    await expect(page.getByRole('dialog', { name: 'Reactions' })).toContainText(admin.displayName);
    await expect(getButton(authorPage, /reacted to your post/)).toBeVisible();
    await getButton(page, 'React with ❤️').click();
    await expect(getButton(card, '❤️, 1 reaction, yours')).toBeVisible();
    await getButton(card, 'Comment').click();
  });

  await test.step('a mention opens its comment, and the commenter follows the post', async () => {
    await expect(getButton(page, 'Follow')).toBeVisible();
    await getCommentInput(page).fill('Which gate, @');
    await getMentionSuggestions(page).click();
    await getButton(page, 'Send').click();
    await getButton(authorPage, /mentioned you in a comment/).click();
    await expect(getArticle(authorPage, `Which gate, @${author.displayName}`)).toBeVisible();
    await getButton(page, 'Stop following').click();
    await expect(getButton(page, 'Follow')).toBeVisible();
  });

  await test.step('a reply goes below its comment, and closing removes the composer', async () => {
    await getCommentInput(authorPage).fill('Bring gloves');
    await getButton(authorPage, 'Send').click();
    await expect(getArticle(page, 'Bring gloves')).toBeVisible();
    await getButton(getArticle(authorPage, 'Which gate'), 'Reply').click();
    await getCommentInput(authorPage).fill('The north one');
    await getButton(authorPage, 'Send').click();
    const readTop = async (text: string) => (await getArticle(page, text).boundingBox())!.y;
    await expect(async () =>
      expect(await readTop('The north one')).toBeLessThan(await readTop('Bring gloves')),
    ).toPass();

    await chooseMenuAction(authorPage, post.text, 'Close comments');
    await expect(page.getByText('The author has closed the comments.')).toBeVisible();
    await expect(getCommentInput(page)).toBeHidden();
  });
});
