import type { Locator, Page } from '@playwright/test';
import { createTestMembers } from '../../support/admin';
import { getButton } from '../../support/browser';
import { createUniqueName } from '../../support/createUniqueName';

/** Matches a list row by the start of its name. */
export const getRow = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name: new RegExp(`^${name}`) });

export const getTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) });

export const getDialog = (page: Page, name: string) => page.getByRole('dialog', { name });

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

export async function pickMember(scope: Page | Locator, { displayName }: { displayName: string }) {
  await scope.getByRole('searchbox', { name: 'Search members' }).fill(displayName);
  await scope.getByRole('checkbox', { name: displayName }).first().click();
}
