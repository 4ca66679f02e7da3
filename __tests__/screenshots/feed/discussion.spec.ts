import { SAMPLE_EVENTS } from '../../../dev/seed/sampleEvents';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { getArticle } from '../../e2e/feed/feedHelpers';
import { getMentionSuggestions } from '../../e2e/messages/conversationHelpers';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('Replies and reactions', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member);
  await getButton(page, /^Notifications/).click();
  await expect(getButton(page, /others reacted to your post/)).toBeVisible();
  await captureScreen(page, 'discussion-inbox');
  await getButton(page, /mentioned you in a comment/).click();
  await expect(getArticle(page, 'finish downhill')).toBeInViewport();
  await captureScreen(page, 'replies');

  const summary = getButton(getArticle(page, 'Frosty start'), /reactions$/);
  await summary.scrollIntoViewIfNeeded();
  await captureScreen(page, 'post-reactions');
  await summary.click();
  await expect(
    page.getByRole('dialog', { name: 'Reactions' }).getByText('❤️').nth(1),
  ).toBeVisible();
  await captureScreen(page, 'reaction-list');
});

test('Comments on an event', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.groupAdmin, {
    path: `/events/${SAMPLE_EVENTS.moonRun.id}`,
  });
  await getButton(page, '2 comments').click();
  await getButton(getArticle(page, 'leave a bag'), 'Reply').click();
  await captureScreen(page, 'event-comments');
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Ask @');
  await expect(getMentionSuggestions(page).first()).toBeVisible();
  await captureScreen(page, 'comment-mention');
});
