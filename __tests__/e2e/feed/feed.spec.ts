import { MINUTE_MS } from '@clubroom/domain';
import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { createPhotoFile } from '../../../dev/media/samples/sampleFiles';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildComment, buildPost } from '../../builders/post';
import { adminFirestore, createTestMember } from '../../support/admin';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test, VIEWPORTS } from '../../support/browser';
import { signInByCode } from '../auth/signInSteps';
import { attachFiles, expectImageLoaded } from '../media/mediaHelpers';
import { chooseMenuAction, createGroupWithPost, getArticle } from './feedHelpers';

const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

test('acceptance 12: a comment shows both of its photos', async ({ openApp }) => {
  const { author, post } = await createGroupWithPost();
  const page = await openApp(author);
  await page.getByText('Meet at nine').click();
  const input = page.getByRole('textbox', { name: 'Write a comment' });
  await input.fill('From the ridge');
  await attachFiles(page, 'Choose photos', [
    await createPhotoFile('lake'),
    await createPhotoFile('trail'),
  ]);
  await getButton(page, 'Send').click();
  for (const name of ['Photo 1 of 2', 'Photo 2 of 2'])
    await expectImageLoaded(getArticle(page, 'From the ridge').getByRole('button', { name }));
  await expect(getButton(page, '1 comment')).toBeVisible();

  await test.step('editing the comment keeps the next draft, and deleting it updates the count', async () => {
    await input.fill('Next thought');
    await chooseMenuAction(page, 'From the ridge', 'Edit');
    await expect(input).toHaveValue('From the ridge');
    await input.fill('From the summit');
    await getButton(page, 'Save').click();
    await expect(getArticle(page, 'From the summit')).toContainText('edited');
    await expect(input).toHaveValue('Next thought');
    await chooseMenuAction(page, 'From the summit', 'Delete');
    await page
      .getByRole('dialog', { name: 'Delete your comment?' })
      .getByRole('button', { name: 'Delete' })
      .click();
    await expect(page.getByText('Comment removed')).toBeVisible();
    await expect(getButton(page, 'Comment')).toBeVisible();
  });

  await test.step('sharing an own post offers the public preview', async () => {
    await getButton(page, 'Share').click();
    await page.getByRole('button', { name: 'Anyone with the link' }).click();
    await expect
      .poll(() => readClipboard(page))
      .toMatch(new RegExp(`Meet at nine\\s+http.*/posts/${post.id}`));
    await expect
      .poll(async () =>
        (await adminFirestore.doc(`posts/${post.id}`).get()).get('isPublicPreviewEnabled'),
      )
      .toBe(true);
  });
});

test('the Feed pages, buffers new posts without scrolling, and is readable offline', async ({
  openApp,
  expectedErrors,
}) => {
  const { author, admin, group } = await createGroupWithPost();
  const fields = { authorId: author.id, groupId: group.id };
  await storeFeedContent(
    range(1, 23).map((index) =>
      buildPost({ ...fields, text: `Run ${index}.`, createdAt: Date.now() - index * MINUTE_MS }),
    ),
  );
  const page = await openApp(admin);
  await getArticle(page, 'Meet at nine').hover();
  const oldestPost = getArticle(page, 'Run 22.');
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(oldestPost).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await oldestPost.hover();
  const position = await oldestPost.boundingBox();

  await storeFeedContent([
    buildPost({ ...fields, text: `Fresh news. ${'More words. '.repeat(30)}The end.` }),
  ]);
  await expect(getButton(page, '1 new post')).toBeVisible();
  expect(await oldestPost.boundingBox()).toEqual(position);
  await page.setViewportSize(VIEWPORTS.landscape);
  await expect(page.getByText('Choose a post')).toBeVisible();
  await expect(getArticle(page, 'Run 20.'), 'rotation keeps the scroll position').toBeInViewport();
  await page.setViewportSize(VIEWPORTS.portrait);
  await getButton(page, '1 new post').click();
  await expect(getArticle(page, 'Fresh news.')).toBeInViewport();
  await expect(getArticle(page, 'The end.')).toBeHidden();
  await getButton(page, 'Read more').click();
  await expect(getArticle(page, 'The end.')).toBeVisible();

  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  await page.context().setOffline(true);
  await page.getByText('Meet at nine').click();
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Count me in');
  await expect(getArticle(page, 'Meet at nine')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test('a link opens a restricted post after sign-in, with paged and collapsed comments', async ({
  openApp,
}) => {
  const { author, admin, post } = await createGroupWithPost('request');
  const nonMember = await createTestMember();
  await adminFirestore
    .doc(`blocks/${admin.id}_${nonMember.id}`)
    .set({ memberId: admin.id, blockedMemberId: nonMember.id, createdAt: new Date() });
  await storeFeedContent(
    range(21).map((index) =>
      buildComment({
        postId: post.id,
        authorId: index === 0 ? nonMember.id : author.id,
        text: `Reply ${index}.`,
        createdAt: post.createdAt + index,
      }),
    ),
  );
  const path = `/posts/${post.id}`;
  const [page, nonMemberPage] = await Promise.all([
    openApp(null, { path }),
    openApp(nonMember, { path }),
  ]);
  await expect(nonMemberPage.getByText('This post isn’t available')).toBeVisible();

  await signInByCode(page, admin.email);
  await getButton(page, 'Show earlier comments').click();
  await expect(getArticle(page, 'Comment from a member you blocked')).toBeVisible();
  await expect(getArticle(page, 'Reply 0.')).toBeHidden();
  await getButton(page, 'Show').click();
  await expect(getArticle(page, 'Reply 0.')).toBeVisible();

  await getButton(page, 'Share').click();
  await getButton(page, /Link only/).click();
  await expect.poll(() => readClipboard(page)).toContain(path);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Feed' })).toBeVisible();
});
