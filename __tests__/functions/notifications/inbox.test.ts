import {
  collections,
  createMentionToken,
  DAY_MS,
  inboxEntrySchema,
  MUTED_FOREVER,
  type NotificationLevel,
} from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { waitForTriggers } from '../../../dev/emulators/waitForTriggers';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { deleteExpiredDocuments } from '../../../functions/src/collections/deleteDocuments';
import { parseDocuments } from '../../../functions/src/core/documents';
import { sendMessageNotification } from '../../../functions/src/notifications/contentNotifications';
import { removeInboxActor } from '../../../functions/src/notifications/inboxDeletions';
import { sendNotification } from '../../../functions/src/notifications/notificationQueue';
import { buildInboxEntry } from '../../builders/inboxEntry';
import { buildComment } from '../../builders/post';
import { adminFirestore, createTestMember, functionsContext } from '../../support/admin';
import { deleteMessage, storeMessage, writeChatPrefs } from '../../support/chats';
import { waitForQueuedNotifications } from '../../support/devServer';
import { createTestEvent } from '../../support/events';
import { callAs, manageMembersAs } from '../groups/groupHelpers';
import { createNotifiedGroup, readPushBodies } from './notificationHelpers';

async function readSnapshots({ id }: { id: string }) {
  await waitForTriggers();
  await waitForQueuedNotifications();
  const entries = adminFirestore.collection(collections.inboxEntries.getPath());
  return (await entries.where('memberId', '==', id).get()).docs;
}

async function readEntries(member: { id: string }) {
  return parseDocuments(await readSnapshots(member), inboxEntrySchema);
}

async function updateEntries(member: { id: string }, fields: object) {
  await Promise.all((await readSnapshots(member)).map(({ ref }) => ref.update(fields)));
}

describe('entries', () => {
  test('only a named reader gets one, which holds no text and ends with its message', async () => {
    const { member, group, sendMessage, publishPost } = await createNotifiedGroup();
    const nonMember = await createTestMember();
    await Promise.all([sendMessage(), publishPost()]);

    const tokens = [member.id, nonMember.id].map(createMentionToken).join();
    const message = await sendMessage(`Secret ${tokens}`);

    const documents = (await readSnapshots(member)).map((snapshot) => snapshot.data());
    expect(documents).toMatchObject([{ type: 'messageMention', isRead: false }]);
    expect(JSON.stringify(documents)).not.toMatch(new RegExp(`Secret|Ben|${group.name}`));
    expect(await readEntries(nonMember)).toEqual([]);

    await updateEntries(member, { isRead: true });
    await sendMessageNotification(functionsContext, message);
    expect(await readEntries(member)).toMatchObject([{ isRead: true }]);

    await deleteMessage(message);
    expect(await readEntries(member)).toEqual([]);
  });

  test("a post's removal replaces its comments' entries with one that names no moderator", async () => {
    const { actor, member, publishPost } = await createNotifiedGroup();
    const post = await publishPost({ authorId: member.id });
    await storeFeedContent([buildComment({ postId: post.id, authorId: actor.id })]);
    expect(await readEntries(member)).toMatchObject([{ type: 'comment', actorIds: [actor.id] }]);

    const documentPath = collections.posts.getDocumentPath(post.id);
    await callAs(actor, 'removeContent', { documentPath });

    expect(await readEntries(member)).toMatchObject([{ type: 'contentRemoved', actorIds: [] }]);
  });

  test('simultaneous actors share one entry, which is reset once it is read', async () => {
    const { actor: member, group } = await createNotifiedGroup();

    for (const actorCount of [12, 3]) {
      const actorIds = range(actorCount).map(() => randomUUID());
      await Promise.all(
        actorIds.map((actorId) =>
          sendNotification(functionsContext, {
            type: 'memberAdded',
            parameters: {},
            audience: { type: 'members', memberIds: [member.id] },
            actorId,
            groupId: group.id,
          }),
        ),
      );
      const entries = await readEntries(member);
      expect(entries.map((entry) => entry.actorIds.sort())).toEqual([actorIds.sort()]);
      await updateEntries(member, { isRead: true });
    }
  });

  test('a deleted actor is removed from a grouped entry, which ends with its last actor', async () => {
    const member = { id: randomUUID() };
    const [deletedId, otherId] = [randomUUID(), randomUUID()];
    const { id, ...entry } = buildInboxEntry({
      memberId: member.id,
      actorIds: [deletedId, otherId],
    });
    await adminFirestore.doc(collections.inboxEntries.getDocumentPath(id)).set(entry);

    await removeInboxActor(adminFirestore, deletedId);
    expect(await readEntries(member)).toMatchObject([{ actorIds: [otherId] }]);

    await removeInboxActor(adminFirestore, otherId);
    expect(await readEntries(member)).toEqual([]);
  });

  test('a second promotion by the same admin renews the read entry', async () => {
    const { actor, member, group } = await createNotifiedGroup();
    await manageMembersAs(actor, group, 'promote', member);
    await updateEntries(member, { isRead: true });

    await manageMembersAs(actor, group, 'demote', member);
    await manageMembersAs(actor, group, 'promote', member);

    expect(await readEntries(member)).toMatchObject([{ requiredRole: 'admin', isRead: false }]);
  });

  test('a block stops a mention but not a cancellation, which expires after 90 days', async () => {
    const { actor, member, sendMessage, blockActor, attendEvent } = await createNotifiedGroup();
    const event = await createTestEvent();
    await Promise.all([blockActor(), attendEvent(event.id)]);

    await sendMessage(createMentionToken(member.id));
    await callAs(actor, 'cancelEvent', { eventId: event.id });
    expect(await readEntries(member)).toMatchObject([{ target: { type: 'event', id: event.id } }]);

    await updateEntries(member, { createdAt: new Date(Date.now() - 91 * DAY_MS) });
    await deleteExpiredDocuments(functionsContext);
    expect(await readEntries(member)).toEqual([]);
  });
});

describe('levels', () => {
  const REPLY_BODY = 'Ben Sample replied to you: Reply';

  test.each<{ level?: NotificationLevel; isMuted?: true; expectedBodies: string[] }>([
    { expectedBodies: [REPLY_BODY, 'Post'] },
    { level: 'everything', expectedBodies: [REPLY_BODY, 'Ben Sample: Message', 'Post'] },
    { level: 'everything', isMuted: true, expectedBodies: ['Post'] },
    { level: 'nothing', expectedBodies: [] },
  ])(
    'level=$level and isMuted=$isMuted in a large group select the pushes, but not the entries',
    async ({ level, isMuted, expectedBodies }) => {
      const { actor, member, group, token, sendMessage, publishPost } = await createNotifiedGroup();
      const channelId = group.id;
      const mutedUntil = isMuted ? MUTED_FOREVER : null;
      await writeChatPrefs([{ memberId: member.id, channelId, mutedUntil }]);
      await adminFirestore
        .doc(collections.memberSettings.getDocumentPath(member.id))
        .set({ groupNotificationLevels: level ? { [group.id]: level } : {} });
      const { id: replyToId } = await storeMessage({ channelId, senderId: member.id });
      await waitForTriggers();
      await adminFirestore
        .doc(collections.groups.getDocumentPath(group.id))
        .update({ memberCount: 101 });

      await Promise.all([
        sendMessage('Message'),
        publishPost(),
        storeMessage({ channelId, senderId: actor.id, text: 'Reply', replyToId }),
      ]);

      expect((await readPushBodies(token)).sort()).toEqual(expectedBodies);
      expect(await readEntries(member)).toMatchObject([{ type: 'messageReply' }]);
    },
  );
});
