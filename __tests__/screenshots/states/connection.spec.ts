import { HOUR_MS, SECOND_MS } from '@clubroom/domain';
import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit';
import { SAMPLE_GROUPS } from '../../../dev/seed/sampleGroups';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { REQUEST_TIMEOUT_MS } from '../../../src/api/core/withTimeout';
import { endpoints } from '../../support/admin';
import { expect, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

/** After this time without a response, the Firestore SDK reports that it is offline. */
const SDK_CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

const LISTS = [
  { name: 'feed', role: 'tab', label: 'Feed', sampleText: 'Our annual meeting' },
  { name: 'directory', role: 'button', label: 'Members', sampleText: 'Ada Sample' },
  { name: 'groups', role: 'tab', label: 'Groups', sampleText: 'Book Circle' },
  { name: 'chats', role: 'tab', label: 'Chats', sampleText: 'Book Circle' },
  { name: 'events', role: 'tab', label: 'Events', sampleText: 'New members’ evening' },
] as const;

function openList(page: Page, { role, label }: (typeof LISTS)[number]) {
  return page.getByRole(role, { name: new RegExp(`^${label}`) }).click();
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** Restarts the app with no response from Firestore. Each request times out after `timeoutMs`. */
async function restartWithoutFirestore(page: Page, timeoutMs: number) {
  await page.route(`${endpoints.firestoreUrl}/**`, noop);
  await page.addInitScript(`{
    const setTimer = window.setTimeout;
    const replacedDelays = [${SDK_CONNECTION_TIMEOUT_MS}, ${REQUEST_TIMEOUT_MS}];
    window.setTimeout = (callback, delayMs, ...args) =>
      setTimer(callback, replacedDelays.includes(delayMs) ? ${timeoutMs} : delayMs, ...args);
  }`);
  await page.goto('/');
}

/** Removes the cache entries whose key matches `keyPattern` at each later start. */
function evictAtStart(page: Page, keyPattern: RegExp) {
  return page.addInitScript((source) => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith('cache/') && new RegExp(source).test(key)) localStorage.removeItem(key);
    }
  }, keyPattern.source);
}

test.beforeEach(({ expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
});

for (const { state, timeoutMs, role } of [
  { state: 'loading', timeoutMs: HOUR_MS, role: 'progressbar' },
  { state: 'error', timeoutMs: SECOND_MS, role: 'alert' },
] as const) {
  test(`${state} states`, async ({ openApp }) => {
    const page = await openApp(TEST_LOGINS.member);
    async function captureState(name: string) {
      await expect(page.getByRole(role)).toBeVisible();
      // The overview of the split layout retries a failed query that it shares with the list.
      const alert = state === 'error' ? page.getByRole(role).first() : undefined;
      await captureScreen(page, `${name}-${state}`, alert);
    }

    await expect(getVisibleText(page, 'Our annual meeting')).toBeVisible();
    await restartWithoutFirestore(page, timeoutMs);
    await expect(getVisibleText(page, 'Our annual meeting')).toBeVisible();
    await captureState('cached-feed');

    await evictAtStart(page, /(?<!accounts)$/);
    await page.reload();
    for (const list of LISTS) {
      await openList(page, list);
      await captureState(list.name);
    }
    await page.goto(`/chats/${SAMPLE_GROUPS.bookCircle.id}`);
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
    await captureState('conversation');

    await evictAtStart(page, /accounts$/);
    await page.goto('/');
    await captureState('account');
  });
}

test('offline', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  async function captureOffline(name: string) {
    await page.context().setOffline(true);
    await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
    await captureScreen(page, `${name}-offline`);
    await page.context().setOffline(false);
  }

  for (const list of LISTS) {
    await openList(page, list);
    await expect(getVisibleText(page, list.sampleText)).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureOffline(list.name);
  }
  await page.getByRole('button', { name: /New members’ evening/ }).click();
  await expect(page.getByRole('radiogroup', { name: 'Are you going?' })).toBeVisible();
  await captureOffline('event');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureOffline('edit-profile');
});
