import { collections, createDefaultAppearance } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { addRosterAddress } from '../../support/rosterEntries';
import { completeProfileSetup, signInByCode } from '../auth/signInSteps';

const GROUP_ID = randomUUID();
const appearance = adminFirestore.doc(collections.appearance.getDocumentPath());
const group = adminFirestore.doc(collections.groups.getDocumentPath(GROUP_ID));

test.afterEach(() => Promise.all([appearance.delete(), group.update({ visibility: 'hidden' })]));

test('a new member reads the welcome and joins a group in one tap, until they close it', async ({
  openApp,
}) => {
  await appearance.set({
    ...createDefaultAppearance('Rowing Club'),
    welcomeText: 'Tea is at four.',
  });
  await createTestGroup({
    id: GROUP_ID,
    name: 'Boathouse',
    visibility: 'public',
    admins: [await createTestMember()],
  });
  // Larger than the groups of other tests, so that it is suggested.
  await group.update({ memberCount: 40_000 });
  const page = await openApp(null);
  await signInByCode(page, await addRosterAddress());
  await completeProfileSetup(page, 'Ada Welcome');
  await expect(page.getByRole('heading', { name: 'Welcome to Rowing Club' })).toBeVisible();
  await expect(page.getByText('Sign in faster next time')).toBeHidden();

  await getButton(page, 'Join Boathouse').click();
  await expect(page.getByText('Joined', { exact: true })).toBeVisible();
  await page.reload();
  await expect(page.getByText('Tea is at four.')).toBeVisible();

  await getButton(page, 'Close the welcome').click();
  await expect(page.getByText('Tea is at four.')).toBeHidden();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain('prompts/welcome');
});
