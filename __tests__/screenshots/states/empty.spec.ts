import { openAdministration, openProfileRow } from '../../e2e/admin/adminSteps';
import { getRow, getTab } from '../../e2e/groups/groupSteps';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  runWithoutTriggers,
  writeDocuments,
} from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

/** Deletes the documents of `collectionPaths` for the duration of `operation`. */
async function runWithoutDocuments(collectionPaths: string[], operation: () => Promise<void>) {
  const snapshots = await Promise.all(
    collectionPaths.map((collectionPath) => adminFirestore.collection(collectionPath).get()),
  );
  const documents = snapshots.flatMap(({ docs }) => docs);
  await runWithoutTriggers(() => Promise.all(documents.map(({ ref }) => ref.delete())));
  await operation().finally(() =>
    runWithoutTriggers(() =>
      writeDocuments(documents.map((document) => [document.ref.path, document.data()])),
    ),
  );
}

test('an organization without content', ({ openApp }) =>
  runWithoutDocuments(['posts', 'events', 'reports', 'deletionRequests'], async () => {
    const page = await openApp(
      await createTestMember({ displayName: 'Uma Example', isOrganizationAdmin: true }),
    );
    for (const [name, text, openScreen] of [
      ['feed', 'Join a group to see posts', () => getTab(page, 'Feed').click()],
      ['groups', 'You aren’t in any groups yet', () => getTab(page, 'Groups').click()],
      ['events', 'No upcoming events', () => getTab(page, 'Events').click()],
      ['passkeys', 'No passkeys yet', () => openProfileRow(page, 'Passkeys')],
      ['reports', 'No open reports', () => openAdministration(page, 'Reports')],
      ['deletions', 'No deletion requests', () => openAdministration(page, 'Deletion requests')],
    ] as const) {
      await openScreen();
      await expect(page.getByText(text)).toBeVisible();
      await captureScreen(page, `${name}-empty`);
    }
  }));

test('a new group whose admin has a 60-character name', async ({ openApp }) => {
  const displayName = 'Alexandria-Wilhelmina Featherstonehaugh von Beispielshausens';
  const admin = await createTestMember({ displayName, isOrganizationAdmin: true });
  const group = await createTestGroup({
    admins: [admin],
    name: 'Working group for the centenary exhibition',
  });
  const page = await openApp(admin, { path: `/groups/${group.id}` });
  await expect(page.getByText('No posts yet')).toBeVisible();
  await captureScreen(page, 'group-empty');
  await getTab(page, 'Members').click();
  await expect(getRow(page, displayName)).toBeVisible();
  await captureScreen(page, 'group-members');
  await getButton(page, 'Back').click();
  await getTab(page, 'Profile').click();
  await expect(page.getByText('Help others get to know you')).toBeVisible();
  await captureScreen(page, 'profile-empty');

  await page.goto('/posts/unknown');
  await expect(page.getByText('This post isn’t available')).toBeVisible();
  await captureScreen(page, 'post-unavailable');
});
