import { DAY_MS, HOUR_MS } from '@clubroom/domain';
import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { VIEWPORTS } from '../../../dev/browser/appPage';
import { adminFirestore, createTestMember, endpoints } from '../../support/admin';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { createTestEvent, deleteAllEvents, readEvent } from '../../support/events';
import { waitForCacheEntry } from '../../support/waitForCacheEntry';
import { setPermission } from '../media/mediaHelpers';

/** In the past: with a clock set ahead, the sign-in token would look expired. */
const NOW_MS = Date.parse('2026-06-10T12:00Z');

const setClock = (page: Page) => page.clock.setSystemTime(NOW_MS);
const getVisibleText = (page: Page, text: string) => page.getByText(text).filter({ visible: true });
const readCalendarEntries = (page: Page) => page.evaluate('devServices.calendar.listEntries()');
const openEventsTab = (page: Page) => page.getByRole('tab', { name: 'Events' }).click();

async function pickTime(page: Page, field: 'Start' | 'End', hour: string) {
  await getButton(page, new RegExp(`^${field} time`)).click();
  await page.getByRole('radio', { name: hour, exact: true }).click();
  await getButton(page, 'Done').click();
}

test.beforeEach(deleteAllEvents);

test('acceptance 10: an event is added to the calendar with the correct time', async ({
  openApp,
}) => {
  const event = await createTestEvent({ startsAt: Date.parse('2090-06-10T17:00Z') });
  const { title, startsAt, endsAt, location } = event;
  const member = await createTestMember();

  for (const [timezoneId, expectedTimes] of Object.entries({
    'America/New_York': '13:00 – 15:00',
    'Asia/Kolkata': 'Sat 22:30 – Sun 00:30',
    'Pacific/Auckland': '05:00 – 07:00',
  })) {
    const page = await openApp(member, { path: `/events/${event.id}`, timezoneId });
    await expect(page.getByText(expectedTimes)).toBeVisible();
    await expect(page.getByText('Sat 10 Jun, 19:00 – 21:00 in Berlin')).toBeVisible();

    await getButton(page, 'Add to my calendar').click();
    await expect(page.getByText('In your calendar')).toBeVisible();
    expect(await page.evaluate(`devServices.permissions.getStatus('calendar')`)).toBe('granted');
    await getButton(page, 'Add to my calendar').click();
    await expect(page.getByText('Your calendar is up to date')).toBeVisible();
    expect(await readCalendarEntries(page)).toMatchObject([
      { title, startsAt, endsAt, location, timezone: 'Europe/Berlin' },
    ]);
    await page.close();
  }
});

test('a member browses the calendar, sets an RSVP, shares and reads events offline', async ({
  openApp,
  expectedErrors,
}) => {
  await createTestEvent({ title: 'Quiz night', startsAt: NOW_MS - 7 * DAY_MS });
  await createTestEvent({
    title: 'Summer camp',
    startsAt: NOW_MS - DAY_MS,
    endsAt: NOW_MS + DAY_MS,
  });
  const meeting = await createTestEvent({ startsAt: NOW_MS + 30 * DAY_MS + HOUR_MS });
  const page = await openApp(await createTestMember(), {
    preparePage: setClock,
  });
  await openEventsTab(page);

  const cards = getButton(page, /Main hall/);
  await expect(cards).toHaveText([/Summer camp.*until 11 Jun.*Happening now/, /Annual meeting/]);
  await expect(getButton(page, /June 2026.*1 event/)).toHaveText(['3', '9', '10', '11']);
  await expect(getButton(page, 'Create event')).toBeHidden();
  await page.setViewportSize(VIEWPORTS.narrow);
  const day = getButton(page, /^Wednesday 3 June/);
  await expect.poll(() => day.boundingBox()).toMatchObject({ width: 44, height: 44 });
  await day.click();
  await expect(cards).toHaveText([/Quiz night.*Ended/]);
  await getButton(page, /^Thursday 4 June/).click();
  await expect(page.getByText('No events on this day')).toBeVisible();
  await getButton(page, 'Next month').click();
  await expect(getButton(page, /July 2026, 1 event/)).toHaveText(['10']);

  await getButton(page, /Annual meeting/).click();
  await page.getByRole('radio', { name: 'Maybe' }).click();
  await expect(page.getByText('1 maybe')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Maybe' })).toBeChecked();
  await getButton(page, 'Share').click();
  await expect
    .poll(() => page.evaluate('navigator.clipboard.readText()'))
    .toContain(`/events/${meeting.id}`);

  await setPermission(page, 'calendar', 'denied');
  await getButton(page, 'Add to my calendar').click();
  await expect(page.getByText('Allow calendar access')).toBeVisible();
  await getButton(page, 'Open settings').click();
  expect(await readCalendarEntries(page)).toEqual([]);

  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  await page.context().setOffline(true);
  await getButton(page, 'Back').click();
  await expect(cards).toHaveText([/Summer camp/, /Annual meeting.*Maybe/]);
  await getButton(page, /Summer camp/).click();
  await expect(page.getByText('Every member has a vote.')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Maybe' })).toBeDisabled();
  await expect(page.getByText('You need a connection for this.')).toBeVisible();
});

test('upcoming events show offline although the tab was never opened', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  await Promise.all(
    range(22).map((day) =>
      createTestEvent({ title: `Walk ${day}.`, startsAt: NOW_MS + day * DAY_MS }),
    ),
  );
  const page = await openApp(await createTestMember(), { preparePage: setClock });
  await waitForCacheEntry(page, '/events', '"ranges":{"');

  await page.context().setOffline(true);
  await openEventsTab(page);
  await getButton(page, /Walk 1\./).click();
  await expect(page.getByText('Every member has a vote.')).toBeVisible();

  await test.step('today’s cached events show without an error', async () => {
    await getButton(page, 'Back').click();
    await getButton(page, /Wednesday 10 June/)
      .first()
      .click();
    await expect(getButton(page, /Walk 1\./)).toBeHidden();
    await expect(getButton(page, /Walk 0\./)).toBeVisible();
    await expect(getButton(page, 'Retry')).toBeHidden();
  });

  await test.step('the day of an uncached event is not reported as empty', async () => {
    await getButton(page, 'Next month').click();
    await getButton(page, /^Wednesday 1 July/).click();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await expect(page.getByText('No events on this day')).toBeHidden();
  });
});

test('an admin in New York creates, edits and cancels an event in Berlin', async ({ openApp }) => {
  const admin = await createTestMember({ isOrganizationAdmin: true });
  const page = await openApp(admin, { timezoneId: 'America/New_York', preparePage: setClock });
  await openEventsTab(page);
  await expect(page.getByText('No upcoming events')).toBeVisible();
  await getButton(page, 'Create event').click();

  await getButton(page, /^More settings/).click();
  await getButton(page, /^Time zone: America\/New York/).click();
  await page.getByPlaceholder('Search cities and regions').fill('berl');
  await getButton(page, /^Berlin/).click();
  await getButton(page, /^Start date/).click();
  await getButton(page, /choose a year/).click();
  await page.getByRole('radio', { name: '2027' }).click();
  for (let step = 0; step < 3; step++) await getButton(page, 'Previous month').click();
  await getButton(page, /^Sunday 28 March 2027/).click();

  await pickTime(page, 'Start', '02');
  await expect(page.getByText('The clocks go forward')).toBeVisible();
  await pickTime(page, 'Start', '19');
  await pickTime(page, 'End', '18');
  await getButton(page, 'Publish event').click();
  await expect(page.getByText('The end can’t be before the start.')).toBeVisible();
  await expect(page.getByText('Enter at least 2 characters.')).toBeVisible();
  await pickTime(page, 'End', '21');
  await page.getByRole('textbox', { name: 'Title' }).fill('Spring concert');
  await getButton(page, 'Publish event').click();

  await expect(page.getByText('13:00 – 15:00')).toBeVisible();
  const [{ id: eventId }] = await adminFirestore.collection('events').listDocuments();
  const expectedFields = {
    startsAt: Date.parse('2027-03-28T17:00Z'),
    timezone: 'Europe/Berlin',
    isPublicPreviewEnabled: false,
  };
  expect(await readEvent(eventId)).toMatchObject(expectedFields);

  await getButton(page, 'More options').click();
  await getButton(page, 'Edit event').click();
  await page.getByRole('textbox', { name: 'Location' }).fill('Old chapel');
  await adminFirestore
    .doc(`events/${eventId}`)
    .update({ description: 'From another admin', updatedAt: new Date() });
  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue(
    'From another admin',
  );
  await getButton(page, 'Save changes').click();
  await expect(getVisibleText(page, 'Old chapel')).toBeVisible();
  expect(await readEvent(eventId)).toMatchObject({ ...expectedFields, location: 'Old chapel' });

  await test.step('Share makes the link public, and the menu closes it again', async () => {
    const readPublicPage = async () =>
      (await page.request.get(`${endpoints.devServerUrl}/events/${eventId}`)).text();
    await getButton(page, 'Share').click();
    await getButton(page, /^Anyone with the link/).click();
    await expect(getVisibleText(page, 'Anyone with the link can see this event')).toBeVisible();
    expect(await readPublicPage()).toContain('Spring concert');
    await getButton(page, 'More options').click();
    await getButton(page, 'Make the link members only').click();
    await expect(page.getByText('Only members can see this event now')).toBeVisible();
    expect(await readPublicPage()).not.toContain('Spring concert');
  });

  const attendee = await createTestMember();
  await adminFirestore
    .doc(`rsvps/${eventId}_${attendee.id}`)
    .set({ eventId, memberId: attendee.id, status: 'maybe' });
  await getButton(page, /Nobody is going yet/).click();
  await page.getByRole('tab', { name: /^Maybe.*1/ }).click();
  await expect(page.getByText(attendee.displayName)).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Add to my calendar').click();
  await expect(page.getByText('In your calendar')).toBeVisible();
  await getButton(page, 'More options').click();
  await getButton(page, 'Cancel event').click();
  await expect(page.getByText('Cancel “Spring concert”?')).toBeVisible();
  await getButton(page, 'Cancel event').click();
  await expect(page.getByText('This event has been cancelled.')).toBeVisible();
  await expect(getButton(page, 'Add to my calendar')).toBeHidden();
  await expect.poll(() => readCalendarEntries(page)).toEqual([]);
});
