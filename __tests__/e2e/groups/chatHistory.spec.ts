import { expect, getButton, test } from '../../support/browser';
import { storeMessage } from '../../support/chats';
import { createWidenedGroup, getRow, getTab } from './groupSteps';

test('a member who joins a widened group sees a notice that its earlier chat is not shown', async ({
  openApp,
}) => {
  const { admin, newMember, group, earlierMessage } = await createWidenedGroup();
  const page = await openApp(newMember, { path: `/groups/${group.id}` });
  await getButton(page, 'Join group').click();
  await expect(getButton(page, /^Group chat/)).toBeVisible();
  await getTab(page, 'Chats').click();
  await expect(getRow(page, group.name)).toContainText('You joined');

  await getRow(page, group.name).click();
  await expect(page.getByText('Earlier messages aren’t shown')).toBeVisible();
  const reply = { senderId: admin.id, text: 'As I said', replyToId: earlierMessage.id };
  await storeMessage({ channelId: group.id, ...reply });
  await expect(page.getByRole('article')).toHaveText([/From before you joined.*As I said/]);
  await expect(page.getByText('Earlier messages aren’t shown')).toBeVisible();
  await expect(page.getByText(earlierMessage.text)).toHaveCount(0);
});
