import { commitMembers } from '../../../dev/seed/commitMembers';
import { storeSampleAvatar } from '../../../dev/media/samples/storeSamples';
import { storeProfileValues } from '../../../dev/seed/storeProfileValues';
import { createTestGroup, createTestMember, createTestMembers } from '../../support/admin';
import { expect, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { expectImageLoaded } from '../media/mediaHelpers';

test('a profile link shows the photo, bio and groups, and follows the member’s status', async ({
  openApp,
}) => {
  const [viewer, member] = await createTestMembers([
    {},
    {
      displayName: 'Petra Profile',
      bio: 'See https://example.org/walks or javascript:alert(1)',
      badges: ['company'],
      joinedAt: Date.UTC(2009, 2, 14),
    },
  ]);
  await createTestGroup({ name: 'Shared Walkers', admins: [member], members: [viewer] });
  await commitMembers([{ ...member, photoUrl: await storeSampleAvatar(member.id, 1) }]);
  const page = await openApp(viewer, { path: `/members/${member.id}` });
  const messageButton = page.getByRole('button', { name: 'Message', exact: true });

  await expect(page.getByText('Member since Mar 2009')).toBeVisible();
  await expect(page.getByText('Company', { exact: true })).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['https://example.org/walks']);
  await expect(page.getByRole('button', { name: /Shared Walkers/ })).toBeVisible();
  await expect(page.getByText(member.email)).toHaveCount(0);

  const photoButton = page.getByRole('button', { name: 'View photo of Petra Profile' });
  await expectImageLoaded(photoButton);
  await photoButton.click();
  await expect(messageButton).toBeHidden();
  await expect(page.getByRole('img', { name: /Photo/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'More options' }).click();
  await expect(page.getByRole('button', { name: /^Block/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Report' })).toBeVisible();
  await page.getByRole('button', { name: 'Share profile' }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`/members/${member.id}`);

  await commitMembers([{ ...member, status: 'inactive' }]);
  await expect(page.getByText('This member is inactive')).toBeVisible();
  await expect(messageButton).toBeHidden();
  await commitMembers([{ id: member.id, status: 'deleted' }]);
  await expect(page.getByRole('heading', { name: 'Former member' })).toBeVisible();
  await expect(page.getByText('Petra Profile')).toHaveCount(0);
});

test('a profile first opened offline shows the name and fields from the directory', async ({
  openApp,
  expectedErrors,
}) => {
  const [viewer, member] = await createTestMembers([{}, {}]);
  await storeProfileValues([{ id: member.id, values: { jobTitle: ['Ferry pilot'] } }]);
  const page = await openApp(viewer, { path: '/members' });
  await page.getByRole('searchbox').fill(member.displayName);
  const row = page.getByRole('button', { name: new RegExp(`^${member.displayName}`) });
  await expect(row).toContainText('Ferry pilot');

  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  await page.context().setOffline(true);
  await row.click();

  await expect(page.getByRole('button', { name: 'Message', exact: true })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Job title Ferry pilot' })).toBeVisible();
});

test('sets up a profile, then edits it within the limits', async ({ openApp, expectedErrors }) => {
  const page = await openApp(await createTestMember({ status: 'onboarding' }));
  const [nameField, bioField, yearField] = ['Display name', 'Bio', 'Join year'].map((name) =>
    page.getByRole('textbox', { name }),
  );
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();

  await nameField.fill(' \u200B\u200B ');
  await yearField.fill('1899');
  await yearField.blur();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeInViewport({ ratio: 1 });
  await pressButton('Continue');
  await expect(page.getByRole('alert')).toHaveText([
    'Enter at least 2 characters.',
    'Enter a year from 1900 to this year.',
    'Accept the terms to continue.',
  ]);
  await nameField.fill('Edith Editor');
  await yearField.fill('1998');
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  await pressButton('Continue');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Member since 1998')).toBeVisible();
  await pressButton('Edit profile');
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await bioField.fill('😀'.repeat(2001));
  await expect(page.getByText('2,001 / 2,000')).toBeVisible();
  await pressButton('Save');
  await expect(page.getByRole('alert')).toHaveText('Use at most 2,000 characters.');

  await bioField.fill('Keen rower');
  await pressButton('Back');
  await pressButton('Keep editing');
  expectedErrors.push(/ERR_FAILED/);
  await page.route('**/saveProfile', (route) => route.abort(), { times: 1 });
  await pressButton('Save');
  await pressButton('Retry');
  await expect(bioField).toBeHidden();
  await expect(page.getByText('Keen rower')).toBeVisible();

  await pressButton('Edit profile');
  await nameField.fill('Discarded Name');
  await pressButton('Back');
  await pressButton('Discard');
  await expect(page.getByRole('heading', { name: 'Edith Editor' })).toBeVisible();
});

test('a right-to-left name does not reverse the sentence around it', async ({ openApp }) => {
  const [viewer, member] = await createTestMembers([{}, { displayName: 'שרה כהן' }]);
  const page = await openApp(viewer, { path: `/members/${member.id}` });

  await expect(page.getByRole('heading', { name: 'שרה כהן' })).toHaveCSS('direction', 'rtl');
  await expect(page.getByText(/שרה כהן.* hasn’t written/)).toHaveCSS('direction', 'ltr');
});
