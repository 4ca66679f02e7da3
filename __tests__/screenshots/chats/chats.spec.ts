import { collections } from '@clubroom/domain';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { getChatRow, swipeRow } from '../../e2e/chats/chatHelpers';
import { createTestMember, writeDocuments } from '../../support/admin';
import { expect, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';
import { createDirectChat } from '../../support/chats';

test('chat list', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member, { path: '/chats' });
  await expect(page.getByRole('img', { name: '8 unread' })).toBeVisible();
  await captureScreen(page, 'notification-prompt');

  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeHidden();
  await swipeRow(getChatRow(page, 'Kofi, Ada'));
  await captureScreen(page, 'chats');

  await page.getByRole('button', { name: 'Mute', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Forever' })).toBeVisible();
  await captureScreen(page, 'mute');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Archived' }).click();
  await expect(getChatRow(page, 'Kofi Example')).toBeVisible();
  await captureScreen(page, 'archived');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'New message' }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await captureScreen(page, 'new-message');

  await page.getByRole('button', { name: 'Back' }).click();
  await getChatRow(page, 'Ada Sample').click();
  await expect(page.getByText('2 unread messages')).toBeVisible();
  await captureScreen(page, 'selected-chat');
});

test('filters and search by name', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member, { path: '/chats' });
  await page.getByRole('button', { name: 'Not now' }).click();
  const row = getChatRow(page, 'Noor Example');
  await row.hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
  await captureScreen(page, 'row-menu');

  await page.getByRole('button', { name: 'Mark as unread' }).click();
  await page.getByRole('radio', { name: 'Unread' }).click();
  await expect(row.getByRole('img', { name: 'Marked as unread' })).toBeVisible();
  await captureScreen(page, 'unread-filter');

  await row.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Search messages' }).click();
  await page.getByRole('searchbox').fill('ada');
  await expect(page.getByRole('heading', { name: 'Messages', exact: true })).toBeVisible();
  await expect(page.getByText('Searching…')).toBeHidden();
  await captureScreen(page, 'name-search');
});

test('empty list, failed message and settings', async ({ openApp }) => {
  const member = await createTestMember({ displayName: 'Lena Sample' });
  const page = await openApp(member, { path: '/chats' });
  await expect(page.getByText('No chats yet')).toBeVisible();
  await captureScreen(page, 'empty');

  const longName = 'Alexandria-Wilhelmina Featherstonehaugh von Beispielhausen';
  const { sender, sendMessage } = await createDirectChat(member, longName);
  await sendMessage('Is the clubhouse open on Sunday?');
  const blocks = [
    { memberId: sender.id, blockedMemberId: member.id },
    { memberId: member.id, blockedMemberId: TEST_LOGINS.company.id },
  ];
  await writeDocuments(
    blocks.map((block) => [
      collections.blocks.getDocumentPath(block.memberId, block.blockedMemberId),
      block,
    ]),
  );
  await getChatRow(page, longName).click();
  const composer = page.getByRole('textbox', { name: 'Message' });
  await composer.fill('From ten');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(composer).toBeEmpty();
  await composer.fill('And the café opens at eleven, if you would like lunch');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getChatRow(page, longName).getByRole('img', { name: 'Not sent' })).toBeVisible();
  await captureScreen(page, 'draft-and-failure');

  await page.getByRole('tab', { name: 'Profile' }).click();
  for (const [rowName, text, name] of [
    ['Notification settings', 'Direct messages', 'notification-settings'],
    ['Privacy', 'Read receipts and typing', 'privacy-settings'],
    ['Blocked members', 'Example Print', 'blocked-members'],
  ] as const) {
    await page.getByRole('button', { name: rowName, exact: true }).click();
    await expect(page.getByText(text, { exact: true })).toBeVisible();
    await captureScreen(page, name);
    await page.getByRole('button', { name: 'Back' }).click();
  }
});
