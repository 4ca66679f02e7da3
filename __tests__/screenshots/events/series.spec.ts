import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { adminFirestore } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';
import { createTestEvent } from '../../support/events';

test('a series', async ({ openApp }) => {
  const { id } = await createTestEvent({
    title: 'Club evening',
    startsAt: Date.parse('2090-06-27T17:00Z'),
    series: {
      id: 'club-evening',
      recurrence: { frequency: 'monthlyByWeekday', untilDate: '2090-12-31' },
      date: '2090-06-27',
    },
  });
  const page = await openApp(TEST_LOGINS.organizationAdmin, {
    path: `/events/${id}`,
    timezoneId: 'Europe/Berlin',
  });
  await expect(page.getByText('Monthly on the fourth Tuesday until')).toBeVisible();
  for (const name of ['More options', 'Edit event']) await getButton(page, name).click();
  await expect(getButton(page, 'Only this date')).toBeVisible();
  await captureScreen(page, 'series-scope');

  await getButton(page, 'This and following dates').click();
  await page.getByRole('textbox', { name: 'Location' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'series-form');

  await getButton(page, /^Repeats/).click();
  await expect(getButton(page, 'Monthly on the last Tuesday')).toBeVisible();
  await captureScreen(page, 'series-frequency');
});

test('the calendar subscription', async ({ openApp }) => {
  await adminFirestore.doc(`calendarSubscriptions/${TEST_LOGINS.member.id}`).delete();
  const page = await openApp(TEST_LOGINS.member);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Calendar subscription').click();
  await expect(getButton(page, 'Connect my calendar')).toBeVisible();
  await captureScreen(page, 'subscription-offer');

  await getButton(page, 'Connect my calendar').click();
  await expect(getButton(page, 'Copy link')).toBeVisible();
  await captureScreen(page, 'subscription');

  await getButton(page, /Google Calendar/).click();
  await expect(getButton(page, 'Send the link')).toBeVisible();
  await captureScreen(page, 'subscription-steps');
});
