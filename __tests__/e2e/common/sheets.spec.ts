import { createTestGroup, createTestMembers } from '../../support/admin';
import { expect, getButton, test, VIEWPORTS } from '../../support/browser';
import { storeMessage } from '../../support/chats';
import { openMessageMenu } from '../messages/conversationHelpers';

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`a sheet follows a drag, survives a rotation and runs its action (motion: ${reducedMotion})`, async ({
    openApp,
  }) => {
    const [admin, member] = await createTestMembers([{}, {}]);
    const group = await createTestGroup({ admins: [admin], members: [member] });
    const page = await openApp(member, { path: `/groups/${group.id}`, reducedMotion });
    const dialog = page.getByRole('dialog');
    const title = dialog.getByRole('heading');
    const getTitleTop = async () => (await title.boundingBox())!.y;

    await getButton(page, 'More options').click();
    await expect(getButton(dialog, 'Leave group')).toBeInViewport({ ratio: 1 });
    await title.hover();
    const initialTop = await getTitleTop();
    await page.mouse.down();
    await page.mouse.move(VIEWPORTS.portrait.width / 2, VIEWPORTS.portrait.height - 1, {
      steps: 20,
    });
    await expect.poll(getTitleTop).toBeGreaterThan(initialTop + 50);
    await page.mouse.up();
    await expect(dialog).toBeHidden();

    await getButton(page, 'More options').click();
    await getButton(dialog, 'Leave group').click();
    await expect(getButton(dialog, 'Cancel')).toBeInViewport({ ratio: 1 });
    await page.setViewportSize(VIEWPORTS.landscape);
    await expect(getButton(dialog, 'Cancel')).toBeInViewport({ ratio: 1 });
    await getButton(dialog, 'Leave').click();
    await page.keyboard.press('Escape');
    await expect(getButton(page, 'Join group')).toBeVisible();
  });
}

test('a press beside an anchored menu closes it', async ({ openApp }) => {
  const [admin] = await createTestMembers([{}]);
  const group = await createTestGroup({ admins: [admin] });
  await storeMessage({ channelId: group.id, senderId: admin.id, text: 'Hello' });
  const page = await openApp(admin, { path: `/chats/${group.id}` });
  await openMessageMenu(page, 'Hello');
  await expect(getButton(page, 'Reply')).toBeVisible();
  await page.mouse.click(20, 100);
  await expect(page.getByRole('dialog')).toBeHidden();
});
