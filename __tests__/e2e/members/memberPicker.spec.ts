import { MAX_DISPLAY_NAME_LENGTH } from '@clubroom/domain';
import { createTestGroup, createTestMembers } from '../../support/admin';
import { expect, getButton, test, VIEWPORTS } from '../../support/browser';
import { createUniqueName } from '../../support/createUniqueName';
import { openMemberSettings, pickMember } from '../groups/groupSteps';

test('the chip of a chosen member with the longest name fits a narrow screen', async ({
  openApp,
}) => {
  const displayName = createUniqueName('Wolfe').padEnd(MAX_DISPLAY_NAME_LENGTH, 'w');
  const [admin] = await createTestMembers([{}, { displayName }]);
  const group = await createTestGroup({ admins: [admin] });
  const page = await openApp(admin, { path: `/groups/${group.id}`, viewport: VIEWPORTS.narrow });
  await openMemberSettings(page);
  await page.getByRole('button', { name: /^Add members/ }).click();

  await pickMember(page, { displayName });

  await expect(getButton(page, `Remove ${displayName}`)).toBeInViewport({ ratio: 1 });
});
