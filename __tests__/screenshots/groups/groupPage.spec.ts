import { SAMPLE_GROUPS } from '../../../dev/seed/sampleGroups';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { getRow, getTab } from '../../e2e/groups/groupSteps';
import { getComposer, getMentionSuggestions } from '../../e2e/messages/conversationHelpers';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

test('New posts, pinned posts and files', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.groupAdmin, { path: '/groups' });
  await expect(getRow(page, 'Trail Runners')).toContainText('Ben: Frosty start');
  await captureScreen(page, 'latest-posts');
  await getRow(page, 'Book Circle').click();
  await expect(page.getByRole('group', { name: 'Pinned posts' })).toBeVisible();
  await captureScreen(page, 'pinned-posts');

  await getTab(page, 'Files').click();
  await expect(getButton(page, 'Show the post')).toHaveCount(3);
  await captureScreen(page, 'group-documents');
  await page.getByRole('radio', { name: 'Photos' }).click();
  await expect(getRow(page, 'Photo from').first()).toBeVisible();
  await captureScreen(page, 'group-photos');
  await page.getByRole('searchbox', { name: 'Search by name' }).fill('budget');
  await expect(page.getByText('Nothing has this name')).toBeVisible();
  await captureScreen(page, 'group-files-no-match');
});

test('The overview, and mentioning everyone', async ({ openApp }) => {
  const path = `/groups/${SAMPLE_GROUPS.bookCircle.id}`;
  const page = await openApp(TEST_LOGINS.groupAdmin, { path });
  await getButton(page, 'Group settings').click();
  await expect(page.getByText('contributions')).toBeVisible();
  await captureScreen(page, 'settings-overview');
  await getButton(page, 'Back').click();

  await getButton(page, /^Group chat/).click();
  await getComposer(page).pressSequentially('@');
  await expect(getMentionSuggestions(page, 'Ben Sample')).toBeAttached();
  await captureScreen(page, 'mention-everyone');
});
