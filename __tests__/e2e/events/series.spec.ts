import ICAL from 'ical.js';
import { createTestMember, endpoints } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { deleteAllEvents } from '../../support/events';

test.beforeEach(deleteAllEvents);
test.afterEach(deleteAllEvents);

test('an admin creates, edits and cancels a series, and the subscription follows', async ({
  openApp,
}) => {
  const page = await openApp(await createTestMember({ isOrganizationAdmin: true }));
  const cards = getButton(page, /Choir practice/);
  async function pressButtons(...names: string[]) {
    for (const name of names) await getButton(page, name).click();
  }

  await page.getByRole('tab', { name: 'Events' }).click();
  await expect(page.getByText('No upcoming events')).toBeVisible();
  await pressButtons('Calendar subscription', 'Connect my calendar', 'Copy link');
  await expect(page.getByText('Link copied')).toBeVisible();
  const { pathname } = new URL(await page.evaluate<string>('navigator.clipboard.readText()'));
  async function fetchLocations() {
    const text = await (await page.request.get(endpoints.devServerUrl + pathname)).text();
    return ICAL.Component.fromString(text)
      .getAllSubcomponents('vevent')
      .map((component) => new ICAL.Event(component).location);
  }

  await pressButtons('Back', 'Create event');
  await page.getByRole('textbox', { name: 'Title' }).fill('Choir practice');
  await page.getByRole('textbox', { name: 'Location' }).fill('Chapel');
  await pressButtons('Repeats: Does not repeat', 'Every second week');
  await expect(getButton(page, 'Repeats: Every second week')).toBeVisible();
  await getButton(page, 'Publish event').click();
  await expect(page.getByText(/^Every second week until/)).toBeVisible();
  await getButton(page, 'Back').click();

  await cards.nth(1).click();
  await pressButtons('More options', 'Edit event', 'This and following dates');
  await page.getByRole('textbox', { name: 'Location' }).fill('Garden');
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Event saved')).toBeVisible();
  await getButton(page, 'Back').click();

  await cards.nth(3).click();
  await pressButtons(
    'More options',
    'Cancel event',
    'This and following dates',
    'Cancel these dates',
  );
  await expect(page.getByText('This event has been cancelled.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(cards).toHaveText([/Chapel/, /Garden/, /Garden/, /Cancelled/]);
  expect(await fetchLocations()).toEqual(['Chapel', 'Garden', 'Garden']);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButtons('Calendar subscription', 'Turn off this link', 'Turn off');
  await expect(getButton(page, 'Connect my calendar')).toBeVisible();
  expect(await fetchLocations()).toEqual([]);
});
