import { getDirectChannelId, HOUR_MS } from '@clubroom/domain';
import type { Locator } from '@playwright/test';
import { range } from 'es-toolkit';
import { buildLastMessage } from '../../builders/channel';
import {
  createTestGroup,
  createTestMember,
  createTestMembers,
  writeDocuments,
} from '../../support/admin';
import { expect, OFFLINE_ERROR_PATTERN, test, VIEWPORTS } from '../../support/browser';
import { createDirectChat, readChatPref, storeMessage } from '../../support/chats';
import { getChatRow, swipeRow, waitForRegistration } from './chatHelpers';

test('acceptance 07: a chat muted forever gets no push, and its unread count increases', async ({
  openApp,
}) => {
  const member = await createTestMember();
  const [ada, tom] = await Promise.all([
    createDirectChat(member),
    createDirectChat(member, 'Tom Tester'),
  ]);
  const page = await openApp(member, { path: '/chats' });
  const readPushBodies = await waitForRegistration(page, member);
  await ada.sendMessage('Before the mute');
  const row = getChatRow(page, 'Ada Sample');
  await expect(page.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
  await expect.poll(readPushBodies).toEqual(['Before the mute']);

  await swipeRow(row);
  await page.getByRole('button', { name: 'Mute', exact: true }).click();
  await page.getByRole('button', { name: 'Forever' }).click();
  await expect(row.getByRole('img', { name: 'Muted' })).toBeVisible();
  await expect.poll(() => readChatPref(member.id, ada.channelId)).not.toBeNull();
  await ada.sendMessage('During the mute');

  await expect(row.getByRole('img', { name: '2 unread' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  await tom.sendMessage('From another chat');
  await expect.poll(readPushBodies).toEqual(['Before the mute', 'From another chat']);
});

test('acceptance 08: a new message returns an archived chat to the main list', async ({
  openApp,
}) => {
  const member = await createTestMember();
  const { channelId, sendMessage } = await createDirectChat(member);
  await sendMessage('Hello');
  const page = await openApp(member, { path: '/chats' });
  const row = getChatRow(page, 'Ada Sample');
  const archiveButton = page.getByRole('button', { name: 'Archive', exact: true });
  const archivedRow = page.getByRole('button', { name: 'Archived 1' });

  await swipeRow(row);
  await archiveButton.click();
  await expect(row).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await row.click({ delay: 700 });
  await archiveButton.click();
  await archivedRow.click();
  await expect(row).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(row).toBeHidden();
  await expect.poll(() => readChatPref(member.id, channelId)).toMatchObject({ archived: true });

  await sendMessage('Are you coming?');

  await expect(row).toContainText('Are you coming?');
  await expect(archivedRow).toBeHidden();

  await expect(row.getByRole('img', { name: '2 unread' })).toBeVisible();
  await row.click({ delay: 700 });
  await page.getByRole('button', { name: 'Mark as read' }).click();
  await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('a swiped row closes on a tap, a swipe back or a swipe of another row', async ({
  openApp,
}) => {
  const member = await createTestMember();
  for (const name of ['Ada Sample', 'Tom Sample'])
    await (await createDirectChat(member, name)).sendMessage('Hello');
  const page = await openApp(member, { path: '/chats' });
  const [adaRow, tomRow] = [getChatRow(page, 'Ada Sample'), getChatRow(page, 'Tom Sample')];
  const getRowX = async () => (await adaRow.boundingBox())?.x;
  const tapRow = async () => page.mouse.click(100, ((await adaRow.boundingBox())?.y ?? NaN) + 20);
  await expect(tomRow).toBeVisible();

  for (const closeRow of [tapRow, () => swipeRow(adaRow, -200), () => swipeRow(tomRow)]) {
    await swipeRow(adaRow);
    const buttonBox = await page.getByRole('button', { name: 'Mute', exact: true }).boundingBox();
    await expect.poll(getRowX).toBe(-2 * (buttonBox?.width ?? NaN));
    await closeRow();
    await expect.poll(getRowX).toBe(0);
  }

  await adaRow.click();
  await expect(page.getByRole('heading', { name: 'Ada Sample' })).toBeVisible();
});

test('a new chat is listed only once it has a draft or a message, and its row shows each state', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const [member, other] = await Promise.all([createTestMember(), createTestMember()]);
  const page = await openApp(member, { path: '/chats' });
  const row = getChatRow(page, other.displayName);
  const composer = page.getByRole('textbox', { name: 'Message' });
  const backButton = page.getByRole('button', { name: 'Back' });

  async function startChat() {
    await page.getByRole('button', { name: 'New message' }).click();
    await page.getByRole('searchbox').fill(other.displayName);
    await page.getByRole('button', { name: other.displayName }).click();
    await expect(composer).toBeVisible();
  }

  await startChat();
  await backButton.click();
  await expect(page.getByText('No chats yet')).toBeVisible();

  await startChat();
  await composer.fill('Welcome aboard!');
  await backButton.click();
  await expect(row).toContainText('Draft: Welcome aboard!');

  await row.click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send' }).click();
  await backButton.click();
  await expect(row).toContainText('You: Welcome aboard!');
  await expect(row.getByRole('img', { name: 'Pending' })).toBeVisible();
  await page.context().setOffline(false);
  await expect(row.getByRole('img', { name: 'Pending' })).toBeHidden();

  await row.click();
  await composer.fill('One more thing');
  await backButton.click();
  await expect(row).toContainText('Draft: One more thing');
});

test('in landscape the list scrolls, and the open chat is read, muted and archived from its menu', async ({
  openApp,
}) => {
  const member = await createTestMember();
  const otherMembers = await createTestMembers(
    range(55).map((index) => ({ displayName: `Contact ${100 + index}` })),
  );
  await writeDocuments(
    otherMembers.map(({ id }, index) => {
      const createdAt = Date.now() - (index + 1) * HOUR_MS;
      const lastMessage = buildLastMessage({ senderId: member.id, createdAt });
      const channel = {
        kind: 'direct',
        memberIds: [member.id, id],
        groupId: null,
        lastMessage,
        updatedAt: new Date(createdAt),
      };
      return [`channels/${getDirectChannelId(member.id, id)}`, channel];
    }),
  );
  await (await createDirectChat(member)).sendMessage('Hello');
  const page = await openApp(member, { path: '/chats', viewport: VIEWPORTS.landscape });
  const row = getChatRow(page, 'Ada Sample');

  async function chooseMenuActions(...names: (string | RegExp)[]) {
    await page.getByRole('button', { name: 'More options' }).click();
    for (const name of names) await page.getByRole('dialog').getByRole('button', { name }).click();
  }

  await expect(row.getByRole('img', { name: '1 unread' })).toBeVisible();
  await row.click();
  await expect(row).toHaveAttribute('aria-current', 'true');
  await expect(row.getByRole('img', { name: '1 unread' })).toBeHidden();
  await chooseMenuActions('Mute', '8 hours');
  await expect(row.getByRole('img', { name: 'Muted' })).toBeVisible();
  await chooseMenuActions(/Unmute.*Muted until/);
  await expect(row.getByRole('img', { name: 'Muted' })).toBeHidden();
  await chooseMenuActions('Archive');
  await expect(page.getByRole('button', { name: 'Archived 1' })).toBeVisible();
  await chooseMenuActions('Unarchive');

  // The first row lies under the toast, which would capture the whole wheel gesture.
  await getChatRow(page, 'Contact 101').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getChatRow(page, 'Contact 154')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [600], timeout: 30_000 });
});

test('a chat is pinned and marked as unread offline, filtered, and read by opening it', async ({
  openApp,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR_PATTERN);
  const member = await createTestMember();
  const { channelId, sendMessage } = await createDirectChat(member);
  await sendMessage('Hello', { senderId: member.id });
  const group = await createTestGroup({ name: 'Sample Choir', admins: [member] });
  await storeMessage({ channelId: group.id, senderId: member.id, text: 'Welcome' });
  const page = await openApp(member, { path: '/chats' });
  const [directRow, groupRow] = [getChatRow(page, 'Ada Sample'), getChatRow(page, group.name)];
  const getRowTop = async (row: Locator) => (await row.boundingBox())?.y ?? NaN;
  const chooseFilter = (name: string) => page.getByRole('radio', { name }).click();
  await expect(groupRow).toContainText('Welcome');
  await expect(directRow).toContainText('Hello');

  await page.context().setOffline(true);
  for (const [action, marker] of [
    ['Pin to top', 'Pinned'],
    ['Mark as unread', 'Marked as unread'],
  ]) {
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await directRow.hover();
    await page.mouse.down();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.mouse.up();
    await page.getByRole('button', { name: action }).click();
    await expect(directRow.getByRole('img', { name: marker })).toBeVisible();
  }
  expect(await getRowTop(directRow)).toBeLessThan(await getRowTop(groupRow));
  await expect(page.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(() => readChatPref(member.id, channelId))
    .toMatchObject({ isPinned: true, isMarkedUnread: true });

  for (const [filter, listedRow, omittedRow] of [
    ['Direct', directRow, groupRow],
    ['Groups', groupRow, directRow],
    ['Unread', directRow, groupRow],
  ] as const) {
    await chooseFilter(filter);
    await expect(omittedRow).toBeHidden();
    await expect(listedRow).toBeVisible();
  }

  await directRow.click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('No unread chats')).toBeVisible();
  await page.getByRole('button', { name: 'Show all chats' }).click();
  await expect(groupRow).toBeVisible();
  await expect
    .poll(() => readChatPref(member.id, channelId))
    .toMatchObject({ isPinned: true, isMarkedUnread: false });
});
