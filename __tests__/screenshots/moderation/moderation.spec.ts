import { collections, MINUTE_MS } from '@clubroom/domain';
import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { TEST_LOGINS } from '../../../dev/testLogins/testLogins';
import { buildComment, buildPost } from '../../builders/post';
import { chooseInDialog, openAdministration } from '../../e2e/admin/adminSteps';
import { getArticle } from '../../e2e/feed/feedHelpers';
import {
  chooseMessageAction,
  createDirectChat,
  openMessageMenu,
} from '../../e2e/messages/conversationHelpers';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { expect, getButton, test } from '../../support/browser';
import { captureScreen } from '../../support/captureScreen';
import { deleteMessage, storeMessage } from '../../support/chats';
import { createTestEvent } from '../../support/events';

test('a deleted message, from its menu to its resolved report', async ({ openApp }) => {
  const { mei, ada } = await createDirectChat();
  const { id: channelId } = await createTestGroup({
    admins: [mei],
    members: [ada],
    name: 'Choir',
    visibility: 'hidden',
  });
  const storeSample = (senderId: string, ageMinutes: number, fields: object) =>
    storeMessage({
      channelId,
      senderId,
      createdAt: Date.now() - ageMinutes * MINUTE_MS,
      ...fields,
    });
  await storeSample(ada.id, 40, { text: '', deletedAt: Date.now(), isRemovedByAdmin: true });
  const message = await storeSample(ada.id, 30, {
    text: 'Nobody wants you at the concert. Stay at home.',
    attachments: await storeSampleAttachments(ada.id, [{ pdf: 'Petition' }]),
  });
  await deleteMessage(
    await storeMessage({ ...message, text: 'Only joking!', attachments: [], editedAt: Date.now() }),
  );
  await storeSample(mei.id, 5, { text: 'Rehearsal starts at seven.' });

  const page = await openApp(mei, { path: `/chats/${channelId}` });
  await chooseMessageAction(page, 'Rehearsal starts', 'Delete');
  await expect(page.getByText('A copy is kept')).toBeVisible();
  await captureScreen(page, 'delete-dialog');
  await chooseInDialog(page, 'Cancel');
  await openMessageMenu(page, 'Message deleted');
  await captureScreen(page, 'deleted-message-menu');
  await chooseInDialog(page, 'Report');
  await page.getByRole('radio', { name: 'Harassment or hate' }).click();
  await captureScreen(page, 'report-form');
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Your report was sent')).toBeVisible();

  const adminPage = await openApp(TEST_LOGINS.organizationAdmin);
  await openAdministration(adminPage, 'Reports');
  await getArticle(adminPage, 'Only joking!').getByRole('button', { name: 'Take action' }).click();
  await chooseInDialog(adminPage, 'Suspend author');
  await expect(adminPage.getByText('Suspend Ada Sample?')).toBeVisible();
  await chooseInDialog(adminPage, 'Suspend author');
  await adminPage.getByRole('tab', { name: 'Resolved' }).click();
  await expect(adminPage.getByText('suspended the author')).toBeVisible();
  await captureScreen(adminPage, 'resolved-report');
});

test('deleted and removed comments', async ({ openApp }) => {
  const { mei, ada } = await createDirectChat();
  const group = await createTestGroup({
    admins: [mei],
    members: [ada],
    name: 'Choir',
    visibility: 'hidden',
  });
  const post = buildPost({ authorId: mei.id, groupId: group.id, text: 'Who can sing on Sunday?' });
  const fields = { postId: post.id, authorId: ada.id, text: '', deletedAt: Date.now() };
  await storeFeedContent([
    post,
    buildComment(fields),
    buildComment({ ...fields, isRemovedByAdmin: true }),
  ]);
  const page = await openApp(mei, { path: `/posts/${post.id}` });
  await expect(page.getByText('Comment removed by an admin or moderator')).toBeVisible();
  await captureScreen(page, 'removed-comments');
});

test('the RSVP list after a suspension', async ({ openApp }) => {
  const { id: eventId } = await createTestEvent({
    title: 'Spring concert',
    startsAt: 0,
    endsAt: 0,
  });
  for (const member of [
    { displayName: 'Ivo Example' },
    { displayName: 'Sam Example', status: 'suspended' },
  ] as const) {
    const { id: memberId } = await createTestMember(member);
    await adminFirestore
      .doc(collections.rsvps.getDocumentPath(eventId, memberId))
      .set({ eventId, memberId, status: 'going' });
  }
  const page = await openApp(TEST_LOGINS.organizationAdmin, { path: `/events/${eventId}` });
  await page.getByRole('button', { name: '2 going' }).click();
  await expect(page.getByRole('tab', { name: 'Going · 2' })).toBeVisible();
  await expect(page.getByText('Inactive')).toBeVisible();
  await captureScreen(page, 'suspended-rsvp');
});
