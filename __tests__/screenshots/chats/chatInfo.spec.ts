import { SAMPLE_MULTI_CHANNEL_ID } from '../../../dev/seed/sampleMultiChats';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { chooseMembers, getChatRow } from '../../e2e/chats/chatHelpers';
import { callAs } from '../../functions/groups/groupHelpers';
import { createTestMember, writeDocuments } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';
import { createTestChat, storeCurrentMessage } from '../../support/chats';

test('chat info of a multi-person chat', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member, { path: `/chats/${SAMPLE_MULTI_CHANNEL_ID}` });
  await expect(page.getByRole('article').getByText('Sunday at eight, then.')).toBeVisible();
  await captureScreen(page, 'multi-chat');

  await page.getByRole('heading', { name: 'Kofi, Ada' }).click();
  await expect(page.getByRole('button', { name: 'Photo from Kofi' })).toHaveCount(4);
  await captureScreen(page, 'chat-info');
  await getButton(page, 'Leave chat').scrollIntoViewIfNeeded();
  await captureScreen(page, 'chat-info-participants');

  await getButton(page, 'Photos and videos').click();
  for (const [tab, role, name] of [
    ['Photos', 'button', 'Photo from Kofi'],
    ['Files', 'button', 'Coast route'],
    ['Links', 'link', 'timetable'],
  ] as const) {
    await page.getByRole('tab', { name: tab }).click();
    await expect(page.getByRole(role, { name }).first()).toBeVisible();
    await captureScreen(page, `shared-${tab.toLowerCase()}`);
  }
});

test('chat info of a direct and a group chat', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.member, { path: '/chats' });
  await expect(getChatRow(page, 'Kofi, Ada')).toBeVisible();
  await captureScreen(page, 'multi-chat-row');
  for (const [title, lastAction, name] of [
    ['Noor Example', 'Block', 'chat-info-direct'],
    ['Book Circle', 'Leave group', 'chat-info-group'],
  ] as const) {
    await getChatRow(page, title).click();
    await page.getByRole('heading', { name: title }).click();
    await expect(getButton(page, lastAction)).toBeVisible();
    await captureScreen(page, name);
    await getButton(page, 'Back').click();
    await expect(getButton(page, lastAction)).toBeHidden();
    await getButton(page, 'Back').click();
  }
});

test('new chat with a refused member', async ({ openApp }) => {
  const restricted = await createTestMember({ displayName: 'Rosalind Example' });
  await writeDocuments([[`memberSettings/${restricted.id}`, { newChatPolicy: 'sharedGroups' }]]);
  const page = await openApp(TEST_LOGINS.member, { path: '/chats' });
  await getButton(page, 'New message').click();
  await page.getByRole('button', { name: 'Chat with several people' }).click();
  await chooseMembers(page, 'Noor Example', 'Rosalind Example');
  await page.getByRole('searchbox').fill('');
  await captureScreen(page, 'new-chat');

  await getButton(page, 'Next').click();
  await expect(getButton(page, 'Start chat')).toBeVisible();
  await captureScreen(page, 'new-chat-name');
  await getButton(page, 'Start chat').click();
  await expect(page.getByText('Rosalind Example can’t be added.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(page, 'new-chat-refused');
});

test('joins, departures and a member who restricts new chats', async ({ openApp }) => {
  const [late, creator, restricted, departed] = await Promise.all(
    ['Lena', 'Oskar', 'Priya', 'Quentin'].map((name) =>
      createTestMember({ displayName: `${name} Example` }),
    ),
  );
  const channelId = await createTestChat([creator, restricted, departed]);
  await callAs(creator, 'addChatParticipants', { channelId, memberIds: [late.id] });
  await storeCurrentMessage({ channelId, senderId: creator.id, text: 'Welcome, Lena!' });
  await callAs(departed, 'leaveChat', { channelId });
  await writeDocuments([[`memberSettings/${restricted.id}`, { newChatPolicy: 'sharedGroups' }]]);
  const page = await openApp(late, { path: `/chats/${channelId}` });
  await expect(page.getByText('Quentin Example left')).toBeVisible();
  await captureScreen(page, 'multi-chat-notices');

  await page.getByRole('heading', { name: 'Oskar, Priya' }).click();
  await page.getByRole('button', { name: 'Priya Example' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Message' }).click();
  await expect(page.getByText('only accepts new chats from admins')).toBeVisible();
  await captureScreen(page, 'restricted-chat');
});
