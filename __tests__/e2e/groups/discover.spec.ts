import { collections } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { updateGroup } from '../../../functions/src/groups/updateGroup';
import { buildGroup } from '../../builders/group';
import {
  adminFirestore,
  createTestGroup,
  createTestMembers,
  functionsContext,
  startUsageMeter,
  writeDocuments,
} from '../../support/admin';
import { expect, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { createUniqueName } from '../../support/createUniqueName';
import { getRow, getTab } from './groupSteps';

/** They fill three pages, ahead of the groups of every other test. */
const largeGroups = range(45).map((index) =>
  buildGroup({ name: createUniqueName('Choir'), memberCount: 1_000_000 - index }),
);
const getPath = ({ id }: { id: string }) => collections.groups.getDocumentPath(id);

test.afterAll(() =>
  Promise.all(largeGroups.map((group) => adminFirestore.doc(getPath(group)).delete())),
);

test('Discover loads pages, keeps them while it is paused, and searches beyond them', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const now = FieldValue.serverTimestamp();
  await writeDocuments(
    largeGroups.map((group) => [getPath(group), { ...group, createdAt: now, updatedAt: now }]),
  );
  const [admin, member] = await createTestMembers([{}, {}]);
  const smallGroup = await createTestGroup({ admins: [admin], name: createUniqueName('Kites') });
  const lastGroup = largeGroups.at(-1)!;
  const page = await openApp(member, { path: '/groups' });
  const lastRow = getRow(page, lastGroup.name);

  await test.step('scrolling loads the smaller groups', async () => {
    await getTab(page, 'Discover').click();
    await getRow(page, largeGroups[2]!.name).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 400);
      await expect(lastRow).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  });

  await test.step('on another tab, a reconnect does not read the pages again', async () => {
    await getTab(page, 'Feed').click();
    await page.context().setOffline(true);
    await expect(page.getByText(/offline/).first()).toBeVisible();
    const readUsage = await startUsageMeter([member.id]);
    await adminFirestore.doc(getPath(lastGroup)).update({ description: 'Edited', updatedAt: now });
    await page.context().setOffline(false);
    await expect.poll(async () => (await readUsage(['posts'])).readCount).toBeGreaterThan(0);
    expect((await readUsage(['groups'])).readCount).toBeLessThan(largeGroups.length);

    await getTab(page, 'Groups').click();
    await expect(lastRow).toContainText('Edited');
    await expect(lastRow).toBeInViewport();
  });

  await test.step('the search finds any group until it is hidden', async () => {
    await page.getByRole('searchbox', { name: 'Search groups' }).fill(smallGroup.name);
    await expect(getRow(page, smallGroup.name)).toBeVisible();
    await updateGroup(functionsContext, {
      caller: admin,
      input: { groupId: smallGroup.id, visibilityChange: { from: 'public', to: 'hidden' } },
      ipAddress: '127.0.0.1',
    });
    await expect(getRow(page, smallGroup.name)).toBeHidden();
  });
});
