import { getPermissionStorageKey } from '../../../dev/media/permissionStorageKey';
import { fakePushSender } from '../../../dev/push/fakePushSender';
import { TOKEN_KEY } from '../../../dev/push/storageKeys';
import { createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { getDetailsRow, getDialog, getTab, waitForGroupOverview } from './groupSteps';

test("a request's push opens Requests from another tab of the settings", async ({ openApp }) => {
  const admin = await createTestMember();
  const group = await createTestGroup({ visibility: 'request', admins: [admin] });
  const storage = { [getPermissionStorageKey('notifications')]: 'granted', [TOKEN_KEY]: admin.id };
  const page = await openApp(admin, {
    preparePage: (newPage) =>
      newPage.addInitScript((entries) => Object.assign(localStorage, entries), storage),
  });
  await expect(getTab(page, 'Groups')).toBeVisible();

  for (const title of ['First request', 'Second request']) {
    await fakePushSender.send([
      {
        tokens: [admin.id],
        platform: 'android',
        title,
        body: '',
        collapseId: title,
        target: { type: 'groupRequests', id: group.id },
      },
    ]);
    await getButton(page, title).click();
    await expect(getTab(page, 'Requests')).toHaveAttribute('aria-selected', 'true');
    await getTab(page, 'Overview').click();
  }

  await test.step('a tap beside a sheet closes it', async () => {
    await waitForGroupOverview(page);
    await getDetailsRow(page).click();
    await page.getByRole('button', { name: 'Delete group' }).click();
    const sheet = getDialog(page, `Delete ${group.name}?`);
    await sheet.getByRole('button', { name: 'Close' }).click({ position: { x: 10, y: 10 } });
    await expect(sheet).toBeHidden();
  });
});
