import { DAY_MS } from '@clubroom/domain';
import { SAMPLE_EVENTS } from '../../../dev/seed/sampleEvents';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { expect, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';
import { createTestEvent } from '../../support/events';

test('events of a member', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member);
  await page.getByRole('tab', { name: 'Events' }).click();
  const card = page.getByRole('button', { name: /New members’ evening.*Maybe/ });
  await expect(card).toBeVisible();
  await captureScreen(page, 'list');

  await card.click();
  await expect(page.getByRole('radio', { name: /^Maybe/ })).toBeChecked();
  await captureScreen(page, 'detail');
});

test('events of an admin in another time zone', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin, {
    path: `/events/${SAMPLE_EVENTS.lakesWeekend.id}`,
    timezoneId: 'America/New_York',
  });
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await expect(page.getByText('in London')).toBeVisible();
  await captureScreen(page, 'detail-admin');

  await pressButton('More options');
  await pressButton('Edit event');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
  await captureScreen(page, 'form');

  for (const label of ['Start date', 'Start time', 'Time zone']) {
    await pressButton(label);
    await expect(page.getByRole('heading', { name: label })).toBeVisible();
    await captureScreen(page, label.toLowerCase().replace(' ', '-'));
    await page.keyboard.press('Escape');
  }
});

test('sharing an event of a later year, and duplicating an ended one', async ({ openApp }) => {
  const [laterEvent, endedEvent] = await Promise.all(
    [400, -7].map((dayCount) =>
      createTestEvent({ startsAt: Date.now() + dayCount * DAY_MS, isPublicPreviewEnabled: false }),
    ),
  );
  const page = await openApp(TEST_LOGINS.organizationAdmin, { path: `/events/${laterEvent.id}` });
  const pressButton = (name: string) => page.getByRole('button', { name }).click();
  await pressButton('Share');
  await captureScreen(page, 'share-audience');
  await pressButton('Members only');
  await expect(page.getByText('Link only')).toBeVisible();
  await captureScreen(page, 'share-content');

  await page.goto(`/events/${endedEvent.id}`);
  for (const name of ['More options', 'Duplicate event', 'Publish event']) await pressButton(name);
  await expect(page.getByText('This date is in the past')).toBeVisible();
  await captureScreen(page, 'past-date');
});

test('a new event without a title', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin);
  await page.getByRole('tab', { name: 'Events' }).click();
  await page.getByRole('button', { name: 'Create event' }).click();
  await page.getByRole('button', { name: 'Publish event' }).click();
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, 'create-invalid');
});
