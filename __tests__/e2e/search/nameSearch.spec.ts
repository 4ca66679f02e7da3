import { createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test, VIEWPORTS } from '../../support/browser';
import { createDirectChat, storeMessage } from '../../support/chats';
import { createUniqueName } from '../../support/createUniqueName';
import { getResults, getSearchField, openChatSearch } from './searchPage';

test('search finds chats and people by name as well as messages', async ({ openApp }) => {
  const name = createUniqueName('Marlow');
  const member = await createTestMember({ displayName: `Own ${name}` });
  const otherMember = await createTestMember({ displayName: `Tom ${name}` });
  const group = await createTestGroup({ name: `${name} Rowers`, admins: [member] });
  const { sender, sendMessage } = await createDirectChat(member, `Ada ${name}`);
  await storeMessage({ channelId: group.id, senderId: member.id, text: 'Welcome' });
  await sendMessage(`See you in ${name}`);
  const page = await openApp(member);
  const getNameRow = (title: string) =>
    page.getByRole('button', { name: title }).filter({ hasNotText: 'See you' });

  await openChatSearch(page);
  await getSearchField(page).fill(name);
  await expect(getResults(page)).toHaveCount(1);
  for (const title of [sender.displayName, group.name, otherMember.displayName])
    await expect(getNameRow(title)).toHaveCount(1);
  await expect(getNameRow(member.displayName)).toHaveCount(0);

  await getNameRow(otherMember.displayName).click();
  await expect(page.getByRole('heading', { name: otherMember.displayName })).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('checkbox', { name: 'Has attachment' }).click();
  await expect(getNameRow(group.name)).toHaveCount(0);

  await test.step('every filter is visible at 320 dp', async () => {
    await page.setViewportSize(VIEWPORTS.narrow);
    for (const label of ['Sender', 'Chat', 'Start date', 'End date'])
      await expect(getButton(page, label)).toBeInViewport({ ratio: 0.99 });
  });
});
