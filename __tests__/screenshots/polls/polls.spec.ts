import { SAMPLE_GROUPS } from '../../../dev/seed/sampleGroups';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { getArticle } from '../../e2e/feed/feedHelpers';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';

async function getPostPath(question: string) {
  const posts = adminFirestore
    .collection('posts')
    .where('groupId', '==', SAMPLE_GROUPS.bookCircle.id);
  return `/${(await posts.get()).docs.find((post) => post.get('text') === question)?.ref.path}`;
}

test('a date poll and its voters', async ({ openApp }) => {
  const path = await getPostPath('Which evening suits you?');
  const page = await openApp(TEST_LOGINS.groupAdmin, { path });
  await getArticle(page, 'Which evening').getByRole('radio').first().click();
  await expect(getButton(page, '11 people voted')).toBeVisible();
  await expect(getButton(page, /^Create event on/)).toBeVisible();
  await captureScreen(page, 'date-poll');
  await getButton(page, '11 people voted').click();
  await expect(page.getByRole('dialog').getByRole('group').getByRole('button')).toHaveCount(11);
  await captureScreen(page, 'voters');
});

test('the result of a secret poll', async ({ openApp }) => {
  const path = await getPostPath('Shall we start a tea fund?');
  const page = await openApp(TEST_LOGINS.member, { path });
  await expect(getArticle(page, 'tea fund')).toContainText('7 people voted');
  await captureScreen(page, 'secret-result');
});

test('a received poll', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.groupAdmin, {
    path: `/chats/${SAMPLE_GROUPS.bookCircle.id}`,
  });
  await expect(page.getByRole('checkbox', { name: 'Cake' })).toBeEnabled();
  await captureScreen(page, 'received-poll');
});

test('the editors and a sent poll', async ({ openApp }) => {
  const member = await createTestMember({ displayName: 'Ivy Example' });
  const group = await createTestGroup({
    name: 'Quiz Team',
    admins: [member],
    visibility: 'hidden',
  });
  const page = await openApp(member, { path: `/groups/${group.id}` });
  await getButton(page, 'New post').first().click();
  await getButton(page, 'Add attachment').click();
  await getButton(page, 'Add a poll').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('textbox', { name: 'Question' }).fill('When shall we practise?');
  await page.getByRole('radio', { name: 'Dates' }).click();
  for (const day of ['12', '14']) {
    await getButton(page, 'Add date').click();
    await getButton(page, 'Next month').click();
    await page.getByRole('dialog').getByText(day, { exact: true }).click();
  }
  await page.getByRole('checkbox', { name: 'With times' }).click();
  await captureScreen(page, 'post-editor');
  await getButton(page, 'Back').click();

  await getButton(page, /^Group chat/).click();
  await getButton(page, 'Add attachment').click();
  await getButton(page, 'Add a poll').click();
  await page.getByRole('textbox', { name: 'Question' }).fill('Who should be our captain?');
  await getButton(page, 'Add option').click();
  for (const [index, name] of ['Mei', 'Kofi', 'Noor'].entries())
    await page.getByRole('textbox', { name: `Option ${index + 1}` }).fill(name);
  await page.getByRole('switch', { name: 'Secret vote' }).check();
  await captureScreen(page, 'chat-editor');
  await getButton(page, 'Send').click();
  await page.getByRole('radio', { name: 'Kofi' }).click();
  await expect(page.getByText('Only you can see your vote')).toBeVisible();
  await captureScreen(page, 'sent-poll');
});
