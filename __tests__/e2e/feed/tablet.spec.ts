import { randomUUID } from 'node:crypto';
import { createTestMember } from '../../support/admin';
import { expect, test, VIEWPORTS } from '../../support/browser';

test('a tablet has a wider list, and new members beside the Feed', async ({ openApp }) => {
  const member = await createTestMember();
  const displayName = `Newcomer ${randomUUID().slice(0, 8)}`;
  await createTestMember({ displayName, bio: 'I row on Sundays.', joinedAt: Date.now() });
  const page = await openApp(member, { viewport: VIEWPORTS.tablet });
  const [listPane, detailPane] = [
    page.getByTestId('pane').first(),
    page.getByTestId('pane').last(),
  ];
  await expect(listPane).toHaveCSS('width', '413px');

  await detailPane.getByRole('button', { name: displayName }).click();
  await expect(detailPane.getByText('I row on Sundays.')).toBeVisible();
  await page.setViewportSize(VIEWPORTS.landscape);
  await expect(listPane).toHaveCSS('width', '340px');
});
