import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import {
  adminFirestore,
  createTestMember,
  createTestMembers,
  runWithoutTriggers,
} from '../../support/admin';
import { expect, getButton, test, VIEWPORTS } from '../../support/browser';
import { setFontScale } from '../../support/setFontScale';

test('with large text, the directory keeps its position across a rotation', async ({ openApp }) => {
  await runWithoutTriggers(() =>
    createTestMembers(
      [...'CKV'].flatMap((letter) =>
        // The name fits one line only in portrait.
        range(10, 25).map((index) => ({ displayName: `${letter}aa Large ${index}`, joinedAt: 0 })),
      ),
    ),
  );
  const page = await openApp(await createTestMember());
  await setFontScale(page, 2);
  await getButton(page, 'Members').click();
  await page.getByRole('tab', { name: /^All ·/ }).click();
  await page.getByRole('slider').getByText('V', { exact: true }).click();
  const name = page.getByText('Vaa Large 10').first();
  await expect(name).toBeInViewport();
  await expect(name).toHaveCSS('height', '44px');

  await page.setViewportSize(VIEWPORTS.landscape);
  await expect(name).toHaveCSS('height', '88px');
  await expect(name).toBeInViewport();
});

test.describe('with a pending admin task', () => {
  const request = adminFirestore.doc(`deletionRequests/${randomUUID()}`);
  test.beforeEach(() =>
    request.set({ deletionRequestedAt: new Date(), shouldDeleteContent: false }),
  );
  test.afterEach(() => request.delete());

  test('Administration stays on one line of large text', async ({ openApp }) => {
    const admin = await createTestMember({ isOrganizationAdmin: true });
    const page = await openApp(admin, { viewport: VIEWPORTS.tall });
    await setFontScale(page, 2);
    await page.getByRole('tab', { name: 'Profile' }).click();

    const row = page.getByRole('button', { name: /^Administration \d/ });
    await expect(row.getByText('Administration')).toHaveCSS('height', '44px');
  });
});
