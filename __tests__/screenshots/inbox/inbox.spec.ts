import { SAMPLE_GROUPS } from '../../../dev/seed/sampleGroups';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('Notifications', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.groupAdmin);
  const bell = getButton(page, /^Notifications, /);
  await expect(bell).toBeVisible();
  await captureScreen(page, 'bell');
  await bell.click();
  await expect(getButton(page, /mentioned you in .*short one/)).toBeVisible();
  await captureScreen(page, 'inbox');
});

test('No notifications', async ({ openApp }) => {
  const page = await openApp(await createTestMember({ displayName: 'Iris Sample' }));
  await getButton(page, 'Notifications').click();
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureScreen(page, 'empty');
});

test('Notification level of a group', async ({ openApp }) => {
  const path = `/groups/${SAMPLE_GROUPS.bookCircle.id}`;
  const page = await openApp(TEST_LOGINS.groupAdmin, { path });
  await getButton(page, 'Group notifications').click();
  await expect(page.getByRole('radio', { name: /^Everything/ })).toBeChecked();
  await captureScreen(page, 'group-level');
});
