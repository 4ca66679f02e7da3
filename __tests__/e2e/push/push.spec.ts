import { LAUNCH_TARGET_KEY } from '../../../dev/push/storageKeys';
import { getAppUrl } from '../../../dev/browser/appPage';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { expect, OFFLINE_ERROR_PATTERN, test } from '../../support/browser';
import { createDirectChat, storeMessage } from '../../support/chats';
import { openProfileRow } from '../admin/adminSteps';
import { getChatRow, waitForRegistration } from '../chats/chatHelpers';
import { getMessage } from '../messages/conversationHelpers';

test('a push opens its conversation, also from a cold start, and is not shown for the open chat', async ({
  openApp,
}) => {
  const member = await createTestMember();
  const [ada, tom] = await Promise.all([
    createDirectChat(member),
    createDirectChat(member, 'Tom Tester'),
  ]);
  await tom.sendMessage('Hello');
  const page = await openApp(member, { path: '/chats' });
  const readPushBodies = await waitForRegistration(page, member);
  const banner = page.getByRole('status', { name: 'Push notification' });
  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeHidden();
  await page.getByRole('tab', { name: 'Feed' }).click();

  await ada.sendMessage('See you at seven');
  await banner.getByRole('button', { name: 'Ada Sample See you at seven' }).click();
  await expect(getMessage(page, 'See you at seven')).toBeVisible();

  await ada.sendMessage('In the open chat');
  await expect.poll(readPushBodies).toContain('In the open chat');
  await tom.sendMessage('In another chat');
  await banner.getByRole('button', { name: 'In another chat' }).click();
  await expect(getMessage(page, 'In another chat')).toBeVisible();
  await expect(banner).toBeHidden();

  const launch = { key: LAUNCH_TARGET_KEY, target: { type: 'channel', id: ada.channelId } };
  await page.evaluate(
    ({ key, target }) => localStorage.setItem(key, JSON.stringify(target)),
    launch,
  );
  await page.goto('/');
  await expect(getMessage(page, 'See you at seven')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getChatRow(page, 'Tom Tester')).toBeVisible();
});

test('notification switches and blocks decide what is pushed', async ({ openApp }) => {
  const member = await createTestMember();
  const { sender, channelId, sendMessage } = await createDirectChat(member);
  const group = await createTestGroup({ admins: [sender], members: [member] });
  const page = await openApp(member);
  const readPushBodies = await waitForRegistration(page, member);
  const tokensQuery = adminFirestore.collection('deviceTokens').where('memberId', '==', member.id);

  await openProfileRow(page, 'Notification settings');
  await page.getByRole('switch', { name: 'Group messages' }).click();
  await page.getByRole('switch', { name: 'Message previews' }).click();
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(2);
  await expect
    .poll(async () => (await tokensQuery.get()).docs[0]?.data())
    .toMatchObject({ isMessagePreviewEnabled: false });
  await storeMessage({ channelId: group.id, senderId: sender.id, text: 'To the group' });
  await sendMessage('The door code is 1234');
  await expect.poll(readPushBodies).toEqual(['New message']);

  await page.goto(`/chats/${channelId}`);
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  await page
    .getByRole('dialog', { name: 'Block Ada Sample?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getChatRow(page, group.name)).toContainText('Message from a member you blocked');

  await openProfileRow(page, 'Blocked members');
  await page.getByRole('button', { name: 'Unblock Ada Sample' }).click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await page.getByRole('tab', { name: 'Chats' }).click();
  await expect(getChatRow(page, group.name)).toContainText('Ada: To the group');
});

test("A signs out offline and B signs in: none of A's cache, drafts, outbox or pushes", async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const [memberA, memberB] = await Promise.all([createTestMember(), createTestMember()]);
  const [chatA, chatB] = await Promise.all([
    createDirectChat(memberA),
    createDirectChat(memberB, 'Tom Tester'),
  ]);
  await chatA.sendMessage('Private history');
  const page = await openApp(memberA, { path: `/chats/${chatA.channelId}` });
  await waitForRegistration(page, memberA);
  await expect(page.getByRole('article')).toContainText('Private history');
  const composer = page.getByRole('textbox', { name: 'Message' });
  await page.context().setOffline(true);
  await composer.fill('Private unsent');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(composer).toBeEmpty();
  await composer.fill('Private draft');
  await page.getByRole('button', { name: 'Back' }).click();

  await openProfileRow(page, /^Sign out$/);
  await expect(page.getByText('1 message hasn’t been sent yet')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).not.toMatch(/Private|firebase:authUser/);
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto(getAppUrl(memberB, '/chats'));
  const readPushBodies = await waitForRegistration(page, memberB);

  await chatA.sendMessage('For A');
  await chatB.sendMessage('For B');
  await expect.poll(readPushBodies).toContain('For B');
  expect(await readPushBodies()).not.toContain('For A');
  await expect(getChatRow(page, 'Tom Tester')).toBeVisible();
  await expect(getChatRow(page, 'Ada Sample')).toBeHidden();
  expect(await readStorage()).not.toMatch(new RegExp(`Private|${chatA.channelId}`));
  expect((await adminFirestore.collection(`channels/${chatA.channelId}/messages`).get()).size).toBe(
    2,
  );
});
