import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { getArticle } from '../feed/feedHelpers';

test('a date poll becomes an event, and a secret poll that was sent offline shows its result at closing', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const admin = await createTestMember({ displayName: 'Ada Sample' });
  const group = await createTestGroup({ admins: [admin], visibility: 'hidden' });
  const page = await openApp(admin, { path: `/groups/${group.id}` });
  const dialog = page.getByRole('dialog');

  await getButton(page, 'New post').first().click();
  await getButton(page, 'Add attachment').click();
  await getButton(page, 'Add a poll').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('textbox', { name: 'Question' }).fill('Quiz night');
  await page.getByRole('radio', { name: 'Dates' }).click();
  for (const day of [12, 14]) {
    await expect(getButton(page, 'Send')).toBeDisabled();
    await getButton(page, 'Add date').click();
    if (day === 12) await dialog.getByRole('button', { name: 'Next month' }).click();
    await dialog.getByText(String(day), { exact: true }).click();
  }
  await getButton(page, 'Send').click();

  const post = getArticle(page, 'Quiz night');
  await expect(post).toContainText('Names are shown');
  await post.getByRole('radio', { name: /day 12 / }).click();
  await expect(post.getByRole('radio', { name: /day 12 / })).toBeChecked();
  await post.getByRole('radio', { name: /day 14 / }).click();
  await post.getByRole('button', { name: '1 person voted' }).click();
  await expect(dialog.getByRole('group', { name: /day 14 / })).toContainText('Ada Sample');
  await page.keyboard.press('Escape');
  const posts = adminFirestore.collection('posts').where('groupId', '==', group.id);
  await expect
    .poll(async () => (await posts.get()).docs[0]?.get('pollTally.voteCounts'))
    .toEqual([0, 1]);
  await expect(post.getByRole('radio', { name: /day 14 .*1 vote, 100%/ })).toBeChecked();
  await post.getByRole('button', { name: /^Create event on \w+ 14 / }).click();
  await getButton(page, 'Publish event').click();
  await expect(page.getByText(/^\w+day 14 \w+ \d{4}$/).filter({ visible: true })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(post.getByRole('button', { name: 'Open event' })).toBeVisible();

  await getButton(page, /^Group chat/).click();
  await getButton(page, 'Add attachment').click();
  await getButton(page, 'Add a poll').click();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Question' }).fill('Who should chair?');
  await page.getByRole('textbox', { name: 'Option 1' }).fill('Mei');
  await page.getByRole('textbox', { name: 'Option 2' }).fill('Kofi');
  await page.getByRole('switch', { name: 'Secret vote' }).check();
  await getButton(page, 'Send').click();
  const message = getArticle(page, 'Who should chair?');
  await expect(message).toContainText('Secret vote · Closes');
  await expect(message.getByRole('radio', { name: 'Kofi' })).toBeDisabled();

  await page.context().setOffline(false);
  await message.getByRole('radio', { name: 'Kofi' }).click();
  const votes = adminFirestore.collection('pollVotes').where('memberId', '==', admin.id);
  await expect.poll(async () => (await votes.get()).size).toBe(2);
  await expect(message).toContainText('Only you can see your vote');
  await expect(message).not.toContainText('%');
  const [reference] = await adminFirestore
    .collection(`channels/${group.id}/messages`)
    .listDocuments();
  await reference!.update({ 'poll.closesAt': new Date(2020, 0), updatedAt: new Date() });
  await expect(message.getByRole('radio', { name: 'Kofi, 1 vote, 100%' })).toBeDisabled();
  await expect(message).toContainText('Secret vote · Closed');
});
