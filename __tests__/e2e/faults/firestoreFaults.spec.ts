import type { Route } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { PROJECT_ID } from '../../../dev/endpoints/endpoints';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { sendRequest } from '../../../dev/server/sendRequest';
import { endpoints } from '../../support/admin';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { getArticle } from '../feed/feedHelpers';
import { getComposer, getMessage, getStatus, sendMessage } from '../messages/conversationHelpers';
import { createMemberWithContent, expectContent, openTab, restartApp } from './faultHelpers';

const RULES = readFileSync('firestore.rules', 'utf8');
/** They deny everything but reading one's own account. */
const DENYING_RULES = RULES.replaceAll('if isActive()', 'if false && isActive()');

function loadRules(content: string) {
  const url = `${endpoints.firestoreUrl}/emulator/v1/projects/${PROJECT_ID}:securityRules`;
  return sendRequest('PUT', url, { rules: { files: [{ content }] } });
}

// Playwright also runs this directly after a failure or a timeout.
test.afterAll(() => loadRules(RULES));

test('slow Firestore: saved content shows with a spinner, and a message waits', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const content = await createMemberWithContent();
  const page = await openApp(content.member);
  const spinner = page.getByRole('progressbar', { name: 'Updating' });
  await expectContent(page, content);

  let delayedRoutes: Route[] | null = [];
  await page.route(`${endpoints.firestoreUrl}/**`, (route) =>
    delayedRoutes ? delayedRoutes.push(route) : route.continue(),
  );
  await restartApp(page);
  await storeFeedContent([{ ...content.post, text: 'Meet at ten', updatedAt: Date.now() }]);
  await expect(spinner).toBeVisible();
  await expectContent(page, content);
  await sendMessage(page, 'Yes, thanks');
  await expect(getStatus(page, 'Yes, thanks', 'Pending')).toBeVisible();

  for (const route of delayedRoutes) void route.continue();
  delayedRoutes = null;
  await expect(getStatus(page, 'Yes, thanks', 'Sent')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Feed');
  await expect(getArticle(page, 'Meet at ten')).toBeVisible();
  await expect(spinner).toBeHidden();
});

test('denied access: a read shows an inline error, a comment is kept as not sent, and both recover', async ({
  openApp,
}) => {
  const { member, post, event } = await createMemberWithContent();
  const page = await openApp(member, { path: `/posts/${post.id}` });
  const commentField = page.getByRole('textbox', { name: 'Write a comment' });
  const denial = page.getByRole('alert').filter({ hasText: 'You don’t have access to this.' });
  await commentField.fill('Count me in');

  await loadRules(DENYING_RULES);
  await getButton(page, 'Send').click();
  await expect(page.getByText('Your comment wasn’t sent')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Events');
  await expect(denial).toBeVisible();

  await loadRules(RULES);
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('button', { name: event.title })).toBeVisible();
  await expect(denial).toBeHidden();
  await page.goto(`/posts/${post.id}`);
  await expect(getArticle(page, 'Count me in')).toContainText('Not sent');
  await getButton(getArticle(page, 'Count me in'), 'Retry').click();
  await expect(getButton(page, '1 comment')).toBeVisible();
});

test('a cold start offline shows saved content and the draft, and sends after reconnecting', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const content = await createMemberWithContent();
  const page = await openApp(content.member);
  await expectContent(page, content);
  await getComposer(page).fill('Yes, thanks');

  // `setOffline` would also block the app's own code, which a phone has installed.
  await page.route(
    ({ origin }) => origin !== endpoints.appUrl,
    (route) => route.abort('internetdisconnected'),
  );
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { value: false, configurable: true }),
  );
  await restartApp(page);
  await content.chat.sendMessage('I sent it on Monday');
  await expect(page.getByText('You’re offline. Showing saved content.')).toBeVisible();
  await expectContent(page, content);
  await expect(getComposer(page)).toHaveValue('Yes, thanks');
  await getButton(page, 'Send').click();
  await expect(getStatus(page, 'Yes, thanks', 'Pending')).toBeVisible();

  await page.unrouteAll();
  await page.evaluate(() => {
    Reflect.deleteProperty(navigator, 'onLine');
    window.dispatchEvent(new Event('online'));
  });
  await expect(getStatus(page, 'Yes, thanks', 'Sent')).toBeVisible();
  await expect(getMessage(page, 'I sent it on Monday')).toBeVisible();
});
