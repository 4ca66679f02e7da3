import { minBy } from 'es-toolkit';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { adminFirestore, createTestMember } from '../../support/admin';
import { getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

async function getProfilePath(displayName: string) {
  const members = adminFirestore.collection('members').where('displayName', '==', displayName);
  // Other tests add members with the names of the sample organization.
  const { id } = minBy((await members.get()).docs, ({ createTime }) => createTime.toMillis())!;
  return `/members/${id}`;
}

test('a member and a company', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member, { path: await getProfilePath('Ada Sample') });
  await page.getByText('Hydrologist at Example Water').waitFor();
  await getButton(page, 'Call').waitFor();
  await captureScreen(page, 'member');

  const path = await getProfilePath('Hilltop Outdoor Supplies');
  const companyPage = await openApp(TEST_LOGINS.organizationAdmin, { path });
  await companyPage.getByText(/members work here/).waitFor();
  await captureScreen(companyPage, 'company');
});

test('groups and recent posts', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.groupAdmin, { path: `/members/${TEST_LOGINS.member.id}` });
  await getButton(page, /^Frosty start/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'member-activity');
});

test('completing the own profile', async ({ openApp }) => {
  const page = await openApp(
    await createTestMember({ displayName: 'Alex Newcomer', isUnlisted: true }),
  );
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, 'Add to your profile: City').waitFor();
  await captureScreen(page, 'suggestions');

  await getButton(page, 'My code').click();
  await captureScreen(page, 'my-code');
  await getButton(page, 'Back').click();

  await getButton(page, 'Add to your profile: City').click();
  await page.getByRole('switch', { name: 'Share a phone number' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('020 7946 0123');
  await page.getByRole('textbox', { name: 'Interests' }).fill('Rowing, Kites,');
  await page.getByRole('textbox', { name: 'City' }).fill('l');
  await getButton(page, 'Use London').waitFor();
  await captureScreen(page, 'edit-fields');
});

test('administering the fields', async ({ openApp }) => {
  const path = await getProfilePath('Ada Sample');
  const page = await openApp(TEST_LOGINS.organizationAdmin, { path });
  await getButton(page, 'More options').click();
  await getButton(page, 'Manage member').click();
  const editRow = page.getByRole('button', { name: /^Fill in or change/ });
  await editRow.scrollIntoViewIfNeeded();
  await captureScreen(page, 'entry-fields');
  await editRow.click();
  await page.getByRole('button', { name: /^Membership type/ }).waitFor();
  await captureScreen(page, 'entry-fields-form');
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Administration/ }).click();
  await page.getByRole('button', { name: /^Profile fields/ }).click();
  await getButton(page, 'Add a field').waitFor();
  await captureScreen(page, 'fields');
  await getButton(page, 'Add a field').click();
  await page.getByRole('radio', { name: /^One choice/ }).click();
  await captureScreen(page, 'field-form');
});
