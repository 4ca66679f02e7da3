import { collections, MINUTE_MS } from '@clubroom/domain';
import { createPhotoFile } from '../../../dev/media/samples/sampleFiles';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildPost } from '../../builders/post';
import { getArticle } from '../../e2e/feed/feedHelpers';
import { attachFiles } from '../../e2e/media/mediaHelpers';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('pending, paused and rejected content', async ({ openApp }) => {
  const member = await createTestMember({ displayName: 'Ivy Example' });
  const group = await createTestGroup({
    name: 'Night Walkers',
    admins: [member],
    visibility: 'public',
  });
  await storeFeedContent([
    buildPost({ authorId: member.id, groupId: group.id, text: 'We meet at nine.' }),
  ]);
  const account = adminFirestore.doc(collections.accounts.getDocumentPath(member.id));
  await account.update({ writingPausedUntil: new Date(Date.now() + 5 * MINUTE_MS) });
  const page = await openApp(member);

  await page.getByText('We meet at nine.').click();
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Bring a head torch.');
  await getButton(page, 'Send').click();
  await expect(page.getByText('You’ve sent a lot at once.')).toBeVisible();
  await captureScreen(page, 'comment-pending');
  await getButton(page, 'Back').click();

  await getButton(page, 'New post').click();
  await page.getByRole('button', { name: 'Choose a group' }).click();
  await page.getByRole('button', { name: 'Night Walkers' }).click();
  await page.getByRole('textbox', { name: 'Your post' }).fill('Saturday’s route follows the lake.');
  await attachFiles(page, 'Choose photos', [await createPhotoFile('lake')]);
  await getButton(page, 'Send').click();
  await expect(getArticle(page, 'Saturday’s route')).toContainText('Pending');
  await captureScreen(page, 'post-pending');

  await account.update({ writingPausedUntil: null, groupIds: [], adminGroupIds: [] });
  await expect(page.getByText('2 items couldn’t be sent.')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'post-not-sent');
  await getButton(page, 'Review').click();
  await expect(getArticle(page, 'Bring a head torch.')).toBeVisible();
  await captureScreen(page, 'not-sent');
});

test('an unreadable record', async ({ openApp }) => {
  const member = await createTestMember();
  const page = await openApp(member);
  await expect(page.getByRole('tab', { name: 'Chats' })).toBeVisible();
  await page.evaluate(
    (key) => localStorage.setItem(key, '{'),
    `data/v1/${member.id}/outbox/corrupt`,
  );
  await page.goto('/');
  await getButton(page, 'Review').click();
  await expect(page.getByText('An unsent item can’t be read')).toBeVisible();
  await captureScreen(page, 'unreadable');
});
