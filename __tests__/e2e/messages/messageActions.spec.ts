import { getShareUrl } from '@clubroom/domain';
import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { createTestGroup, createTestMember, endpoints } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { storeMessage } from '../../support/chats';
import { expectImageLoaded } from '../media/mediaHelpers';
import {
  chooseMessageAction,
  createDirectChat,
  getComposer,
  getMentionSuggestions,
  getMessage,
  openMessageMenu,
  writeHistory,
  writeReadCursor,
} from './conversationHelpers';

test('a member swipes to reply, and pins a message that the other one then jumps to', async ({
  openApp,
}) => {
  const { mei, ada, channelId, path } = await createDirectChat();
  const getNote = await writeHistory(channelId, ada.id, 30);
  await writeReadCursor(ada.id, getNote(30));
  const adaPage = await openApp(ada, { path });
  await expect(getMessage(adaPage, 'Note 30.')).toBeInViewport();
  const meiPage = await openApp(mei, { path });

  await getMessage(meiPage, 'Note 3.').hover();
  const { x, y, width, height } = (await getMessage(meiPage, 'Note 3.').boundingBox())!;
  await meiPage.mouse.down();
  await meiPage.mouse.move(x + width * 0.9, y + height / 2, { steps: 6 });
  await meiPage.mouse.up();
  await expect(meiPage.getByText('Replying to Ada Sample')).toBeVisible();
  await expect(getComposer(meiPage)).toBeFocused();
  await chooseMessageAction(meiPage, 'Note 4.', 'Pin');

  const pinBar = adaPage.getByRole('button', { name: 'Pinned message Note 4.' });
  await pinBar.click();
  await expect(adaPage.getByTestId('marked-message')).toContainText('Note 4.');
  await expect(getMessage(adaPage, 'Note 4.')).toBeInViewport();
  await chooseMessageAction(meiPage, 'Note 4.', 'Unpin');
  await expect(pinBar).toHaveCount(0);
});

test('a member forwards several messages to a group, and deletes them there', async ({
  openApp,
}) => {
  const { mei, ada, channelId, path } = await createDirectChat();
  const group = await createTestGroup({ admins: [mei] });
  const attachments = await storeSampleAttachments(ada.id, ['sunrise']);
  await storeMessage({ channelId, senderId: ada.id, text: 'The lake', attachments });
  await storeMessage({ channelId, senderId: ada.id, text: 'Bring gloves' });
  const page = await openApp(mei, { path });

  await chooseMessageAction(page, 'Bring gloves', 'Select');
  await page.getByRole('checkbox', { name: 'The lake' }).click();
  await getButton(page, 'Forward').click();
  await page.getByRole('checkbox', { name: group.name }).click();
  await getButton(page, 'Send').click();
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: group.name }).click();

  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(getMessage(page, 'Forwarded')).toHaveCount(2);
  await expectImageLoaded(getMessage(page, 'The lake').getByRole('button', { name: 'Photo' }));
  await expect(page.getByRole('group', { name: /, Sent$/ })).toHaveCount(2);
  await chooseMessageAction(page, 'Bring gloves', 'Select');
  await page.getByRole('checkbox', { name: 'The lake' }).click();
  await getButton(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(getMessage(page, 'Message deleted')).toHaveCount(2);
  await expect(getComposer(page)).toBeVisible();
});

test('a mention marks the chat, and a link is a card only for those who may see its target', async ({
  openApp,
}) => {
  const { mei, ada } = await createDirectChat();
  await createTestMember({ displayName: 'Adam Nonmember' });
  const group = await createTestGroup({ visibility: 'hidden', admins: [mei], members: [ada] });
  const committee = await createTestGroup({ visibility: 'hidden', admins: [mei] });
  const meiPage = await openApp(mei, { path: `/chats/${group.id}` });

  await getComposer(meiPage).pressSequentially('Look, @ad');
  await expect(getMentionSuggestions(meiPage)).toHaveCount(1);
  await getMentionSuggestions(meiPage, 'Ada Sample').click();
  const url = getShareUrl(endpoints.devServerUrl, 'groups', committee.id);
  await getComposer(meiPage).fill(`Look, @Ada Sample ${url}`);
  await getButton(meiPage, 'Send').click();
  await meiPage.getByRole('link', { name: committee.name }).click();
  await expect(meiPage.getByRole('heading', { name: committee.name }).first()).toBeVisible();

  const adaPage = await openApp(ada, { path: '/chats' });
  const row = adaPage.getByRole('button', { name: 'You were mentioned' });
  await expect(row).toContainText('Look, @Ada Sample');
  await row.click();
  await expect(adaPage.getByRole('link', { name: '@Ada Sample' })).toBeVisible();
  await expect(getMessage(adaPage, 'Look')).toContainText('Not available to you');
  await openMessageMenu(adaPage, 'Look');
  await expect(getButton(adaPage, 'Reply')).toBeVisible();
  await expect(adaPage.getByRole('button', { name: /^(Forward|Pin)$/ })).toHaveCount(0);
});
