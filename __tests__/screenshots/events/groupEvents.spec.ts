import { SAMPLE_EVENTS } from '../../../dev/seed/sampleEvents';
import { SAMPLE_GROUPS } from '../../../dev/seed/sampleGroups';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('the next event, the calendar’s filter and an event of a group', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member);
  await page.getByRole('group', { name: 'Your next event' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'next-event');

  await page.getByRole('tab', { name: 'Events' }).click();
  await getButton(page, /^Show: /).click();
  await captureScreen(page, 'filter');
  await getButton(page, SAMPLE_GROUPS.trailRunners.name).click();
  const card = page.getByRole('button', { name: SAMPLE_EVENTS.moonRun.title }).first();
  await expect(card).toBeVisible();
  await captureScreen(page, 'filtered-list');

  await card.click();
  await expect(page.getByText('Route.pdf')).toBeVisible();
  await captureScreen(page, 'group-event');
});

test('the events of a group’s admin', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.groupAdmin, {
    path: `/groups/${SAMPLE_GROUPS.bookCircle.id}`,
  });
  const groupTabs = page.getByRole('tablist').filter({ hasText: 'Posts' });
  await groupTabs.getByRole('tab', { name: 'Events' }).click();
  await expect(getButton(page, /Book swap/)).toBeVisible();
  await captureScreen(page, 'group-tab');

  await getButton(page, 'Create event').click();
  await captureScreen(page, 'group-form');
  await getButton(page, /^More settings/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'group-form-end');
});
