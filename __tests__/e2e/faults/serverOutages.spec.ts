import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { expect, getButton, test } from '../../support/browser';
import { readChannel } from '../../support/chats';
import { registerTestDevice } from '../../support/deviceTokens';
import { readPushes, setPushFailure } from '../../support/devServer';
import { createGroupWithPost, getArticle } from '../feed/feedHelpers';
import { HTML_FILE, UPLOAD_FAILURE_PATTERN } from '../media/mediaFixtures';
import { createDirectChat, getMessage, sendMessage } from '../messages/conversationHelpers';

// signInWithCode.test.ts covers an SMTP outage, and media/attachments.spec.ts failed uploads.

test('push gateway down: a message still reaches the recipient and the chat list', async ({
  openApp,
}) => {
  const { mei, ada, channelId, path } = await createDirectChat();
  const token = await registerTestDevice(ada);
  await setPushFailure(token, true);

  await sendMessage(await openApp(mei, { path }), 'Doors open at six');
  await expect
    .poll(async () => (await readChannel(channelId))?.lastMessage?.text)
    .toBe('Doors open at six');
  await expect(getMessage(await openApp(ada, { path }), 'Doors open at six')).toBeVisible();
  expect(await readPushes(token)).toEqual([]);
});

test('storage down: text stays readable, and a photo and a file show their errors', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(UPLOAD_FAILURE_PATTERN);
  const { author, admin, post } = await createGroupWithPost();
  const attachments = await storeSampleAttachments(author.id, ['lake', { file: HTML_FILE }]);
  await storeFeedContent([{ ...post, attachments }]);
  const page = await openApp(admin, {
    path: `/posts/${post.id}`,
    preparePage: (blankPage) =>
      blankPage.route('**/media/objects/**', (route) => route.fulfill({ status: 503 })),
  });
  await expect(getArticle(page, post.text)).toBeVisible();

  await page.getByRole('button', { name: HTML_FILE.name }).click();
  await expect(page.getByText('The download didn’t finish.')).toBeInViewport();
  await page.getByRole('button', { name: 'Photo 1 of 1' }).click();
  await expect(page.getByText('This photo couldn’t be loaded.')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('img', { name: 'Photo', exact: true })).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});
