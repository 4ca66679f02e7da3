import { SAMPLE_EVENTS } from '../../../dev/seed/sampleEvents';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

const path = `/events/${SAMPLE_EVENTS.lakesWeekend.id}`;

test('a member on the waitlist', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member, { path });
  await expect(page.getByText(/number \d+ on the waiting list/)).toBeVisible();
  await expect(page.getByText('From the organizers')).toBeVisible();
  await captureScreen(page, 'waitlisted');

  await getButton(page, 'Add guests').click();
  await expect(page.getByText('Are you bringing guests?')).toBeVisible();
  await captureScreen(page, 'guests');
  await getButton(page, /^Just me/).click();

  await getButton(page, /\d+ going/).click();
  await page.getByRole('tab', { name: /^Waiting list/ }).click();
  await expect(page.getByText('Number 1')).toBeVisible();
  await captureScreen(page, 'waitlist');
});

test('the RSVPs of an organizer', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin, { path });
  await getButton(page, /\d+ going/).click();
  await expect(page.getByRole('tab', { name: /^Going · \d+/ })).toBeVisible();
  await captureScreen(page, 'rsvps');

  await getButton(page, 'Take attendance').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'check-in');

  await getButton(page, 'Done').click();
  await getButton(page, 'Message attendees').click();
  await expect(getButton(page, 'Send message')).toBeVisible();
  await captureScreen(page, 'event-message');
});

test('the RSVP settings of the form', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.organizationAdmin, { path });
  for (const name of ['More options', 'Edit event']) await getButton(page, name).click();
  await page.getByText('Organizers always see the answers.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'rsvp-settings');
});
