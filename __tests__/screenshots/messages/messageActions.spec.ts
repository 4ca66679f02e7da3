import { collections, createMentionToken, getShareUrl } from '@clubroom/domain';
import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildPost } from '../../builders/post';
import { expectImageLoaded } from '../../e2e/media/mediaHelpers';
import {
  createDirectChat,
  getComposer,
  getMentionSuggestions,
  getMessage,
  openMessageMenu,
  writeReadCursor,
} from '../../e2e/messages/conversationHelpers';
import { adminFirestore, createTestGroup, createTestMember, endpoints } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';
import { createTestChat, storeMessage } from '../../support/chats';

test('message actions', async ({ openApp }) => {
  const { mei, ada } = await createDirectChat();
  const daniel = await createTestMember({ displayName: 'Daniel Brooks' });
  await createTestGroup({ admins: [mei], name: 'Rowing Crew', visibility: 'hidden' });
  const channelId = await createTestChat([mei, ada, daniel]);
  const [event] = await adminFirestore.collection(collections.events.getPath()).listDocuments();
  const sendText = ({ id }: { id: string }, text: string, overrides = {}) =>
    storeMessage({ channelId, senderId: id, text, ...overrides });

  const pinned = await sendText(ada, 'Boathouse, Sunday at 8. Bring gloves.', {
    isForwarded: true,
  });
  await sendText(
    mei,
    `${createMentionToken(daniel.id)}, meet Ada. She has just joined and rows too.`,
  );
  await sendText(daniel, 'This was last week.', {
    attachments: await storeSampleAttachments(daniel.id, ['sunrise']),
  });
  await sendText(daniel, 'Welcome! Call me on +44 20 7946 0958 if you need a lift.');
  const url = getShareUrl(endpoints.devServerUrl, 'events', event!.id);
  await writeReadCursor(mei.id, await sendText(mei, `Here is the next one. ${url}`));
  await adminFirestore
    .doc(collections.channels.getDocumentPath(channelId))
    .update({ pins: [{ messageId: pinned.id, createdAt: new Date(pinned.createdAt) }] });

  const page = await openApp(mei, { path: `/chats/${channelId}` });
  await expectImageLoaded(getMessage(page, 'last week').getByRole('button', { name: 'Photo' }));
  await captureScreen(page, 'pin-mention-link');

  await getComposer(page).fill('Thanks, @');
  await expect(getMentionSuggestions(page, 'Ada Sample')).toBeVisible();
  await captureScreen(page, 'mention-suggestions');
  await getComposer(page).clear();

  await openMessageMenu(page, 'Call me');
  await captureScreen(page, 'bubble-menu');
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Here is the next one' }).click();
  await captureScreen(page, 'selection');

  await getButton(page, 'Forward').click();
  await page.getByRole('checkbox', { name: 'Rowing Crew' }).click();
  await captureScreen(page, 'forward');
});

test('link cards', async ({ openApp }) => {
  const { mei, ada, channelId, path } = await createDirectChat();
  const group = await createTestGroup({
    admins: [ada],
    members: [mei],
    name: 'Rowing Crew',
    visibility: 'hidden',
  });
  const committee = await createTestGroup({ admins: [ada], visibility: 'hidden' });
  const post = buildPost({
    authorId: ada.id,
    groupId: group.id,
    text: 'The new boats have arrived',
  });
  await storeFeedContent([post]);
  for (const [text, collection, { id }] of [
    ['Have you seen this?', 'posts', post],
    ['', 'groups', group],
    ['This is me', 'members', ada],
    ['', 'groups', committee],
  ] as const) {
    const url = getShareUrl(endpoints.devServerUrl, collection, id);
    await storeMessage({ channelId, senderId: ada.id, text: `${text} ${url}` });
  }

  const page = await openApp(mei, { path });
  await expect(page.getByText('Not available to you')).toBeVisible();
  await expect(page.getByRole('link', { name: post.text })).toBeVisible();
  await captureScreen(page, 'link-cards');
});
