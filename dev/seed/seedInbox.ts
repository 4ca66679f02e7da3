import {
  collections,
  commentSchema,
  DAY_MS,
  groupMembershipSchema,
  HOUR_MS,
  messageSchema,
  type NotificationRequest,
} from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { readPost } from '../../functions/src/content/readPost';
import { parseDocuments, toTimestamp } from '../../functions/src/core/documents';
import { queryMemberships } from '../../functions/src/groups/membershipQueries';
import { deliverNotification } from '../../functions/src/notifications/deliverNotification';
import { adminFirestore, functionsContext } from '../emulators/adminContext';
import { TEST_LOGIN_IDS, TEST_LOGINS } from '../testLogins/testLogins';
import { SAMPLE_EVENTS } from './sampleEvents';
import { SAMPLE_GROUPS } from './sampleGroups';

const MAX_UNREAD_AGE_MS = 2 * DAY_MS;

async function deliverAt(queuedAt: number, notification: NotificationRequest): Promise<void> {
  const progress = { attemptCount: 0, deviceIds: null, queuedAt };
  await deliverNotification(functionsContext, notification, progress);
}

async function seedMentions(groupId: string): Promise<void> {
  const { docs } = await adminFirestore
    .collection(collections.messages.getPath(groupId))
    .where('mentionIds', 'array-contains-any', TEST_LOGIN_IDS)
    .get();
  for (const { id, senderId, mentionIds = [], createdAt } of parseDocuments(docs, messageSchema)) {
    await deliverAt(createdAt, {
      type: 'messageMention',
      parameters: { channelId: groupId, messageId: id },
      audience: { type: 'members', memberIds: mentionIds },
      actorId: senderId,
      groupId,
    });
  }
}

async function seedComments(): Promise<void> {
  const { docs } = await adminFirestore
    .collection(collections.comments.getPath())
    .where('authorId', 'in', TEST_LOGIN_IDS)
    .get();
  for (const { id, authorId, postId, createdAt } of parseDocuments(docs, commentSchema)) {
    const post = postId ? await readPost(functionsContext, postId) : null;
    if (post === null) continue;
    await deliverAt(createdAt, {
      type: 'comment',
      parameters: { commentId: id },
      audience: { type: 'members', memberIds: [post.authorId] },
      actorId: authorId,
      groupId: post.groupId,
    });
  }
}

async function seedGroupActivity(groupId: string): Promise<void> {
  const { groupAdmin, member, organizationAdmin } = TEST_LOGINS;
  const fields = { parameters: {}, groupId };
  const { docs } = await queryMemberships(functionsContext, groupId, 'pending').get();
  for (const { memberId, joinedAt } of parseDocuments(docs, groupMembershipSchema)) {
    const audience = { type: 'groupModerators', groupId } as const;
    await deliverAt(joinedAt, { ...fields, type: 'joinRequested', audience, actorId: memberId });
  }
  await deliverAt(Date.now() - 12 * DAY_MS, {
    ...fields,
    type: 'adminAssigned',
    audience: { type: 'groupAdmins', groupId },
    actorId: organizationAdmin.id,
  });
  await deliverAt(Date.now() - 9 * DAY_MS, {
    ...fields,
    type: 'requestApproved',
    audience: { type: 'members', memberIds: [member.id] },
    actorId: groupAdmin.id,
  });
}

async function seedEventChanges(): Promise<void> {
  for (const [{ id: eventId }, field, ageMs] of [
    [SAMPLE_EVENTS.lakesWeekend, 'location', 6 * HOUR_MS],
    [SAMPLE_EVENTS.annualMeeting, 'startsAt', 4 * DAY_MS],
  ] as const) {
    await deliverAt(Date.now() - ageMs, {
      type: 'eventChanged',
      parameters: { eventId, field },
      audience: { type: 'members', memberIds: TEST_LOGIN_IDS },
      actorId: TEST_LOGINS.organizationAdmin.id,
      groupId: null,
    });
  }
}

/** Delivers the notifications that the sample content would have caused for the test logins. */
export async function seedInbox(): Promise<void> {
  await Promise.all([
    seedMentions(SAMPLE_GROUPS.trailRunners.id),
    seedComments(),
    seedGroupActivity(SAMPLE_GROUPS.bookCircle.id),
    seedEventChanges(),
  ]);
  const { docs } = await adminFirestore
    .collection(collections.inboxEntries.getPath())
    .where('createdAt', '<', toTimestamp(Date.now() - MAX_UNREAD_AGE_MS))
    .get();
  await Promise.all(
    docs.map(({ ref }) => ref.update({ isRead: true, updatedAt: FieldValue.serverTimestamp() })),
  );
}
