import type { Locator, Page } from '@playwright/test';
import { updateGroup } from '../../../functions/src/groups/updateGroup';
import { createTestGroup, createTestMembers, functionsContext } from '../../support/admin';
import { getButton } from '../../support/browser';
import { storeMessage } from '../../support/chats';
import { createUniqueName } from '../../support/createUniqueName';

/** Matches a list row by the start of its name. */
export const getRow = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name: new RegExp(`^${name}`) });

export const getTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) });

export const getDialog = (page: Page, name: string) => page.getByRole('dialog', { name });

export async function openMemberSettings(page: Page) {
  await getButton(page, 'Group settings').click();
  await getTab(page, 'Overview').waitFor();
  await getTab(page, 'Members').click();
}

/** For a group without pending tasks. The rows move as these cards load, which could split a click. */
export async function waitForGroupOverview(page: Page) {
  await page.getByText('Nothing is waiting').filter({ visible: true }).waitFor();
  await page.getByRole('img', { name: 'Posts and messages' }).waitFor();
}

export const getDetailsRow = (page: Page) => getRow(page, 'Name, picture and visibility');

export function createNamedMembers(...givenNames: string[]) {
  return createTestMembers(givenNames.map((name) => ({ displayName: createUniqueName(name) })));
}

export async function chooseMemberAction(
  page: Page,
  member: { displayName: string },
  label: string,
) {
  await getButton(page, `Options for ${member.displayName}`).click();
  await getButton(page, label).click();
}

export async function filterMembers(page: Page, filter: 'Role' | 'Status', option: string) {
  await getRow(page, `${filter}:`).click();
  await getButton(getDialog(page, filter), option).click();
}

export async function pickMember(scope: Page | Locator, { displayName }: { displayName: string }) {
  await scope.getByRole('searchbox', { name: 'Search members' }).fill(displayName);
  await scope.getByRole('checkbox', { name: displayName }).first().click();
}

/** Creates a hidden group with one message, and makes it public. `newMember` has not joined. */
export async function createWidenedGroup(name = createUniqueName('Festival')) {
  const [admin, newMember] = await createTestMembers([{ displayName: 'Ivy Sample' }, {}]);
  const group = await createTestGroup({ admins: [admin], name, visibility: 'hidden' });
  const earlierMessage = await storeMessage({
    channelId: group.id,
    senderId: admin.id,
    text: 'Confidential',
  });
  await updateGroup(functionsContext, {
    caller: admin,
    input: { groupId: group.id, visibilityChange: { from: 'hidden', to: 'public' } },
    ipAddress: '127.0.0.1',
  });
  return { admin, newMember, group, earlierMessage };
}
