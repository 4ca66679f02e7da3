import {
  collections,
  inboxEntrySchema,
  inboxTypeSchema,
  isGroupMember,
  MAX_INBOX_ACTOR_COUNT,
  type InboxEntry,
  type NotificationAudience,
} from '@clubroom/domain';
import { chunk, compact, difference, intersection, uniq } from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { readAccounts } from '../auth/findAccounts';
import { parseDocument, toTimestamp } from '../core/documents';
import { hashToDocumentId } from '../core/hashToDocumentId';
import { retryOnConflict } from '../core/retryOnConflict';
import type { Delivery } from './deliverNotification';

const BATCH_SIZE = 250;

const AUDIENCE_ROLES: Partial<Record<NotificationAudience['type'], InboxEntry['requiredRole']>> = {
  groupAdmins: 'admin',
  groupModerators: 'moderator',
  organizationAdmins: 'organizationAdmin',
};

function listContentPaths({ notification, content: { target } }: Delivery): string[] {
  const { channelId, messageId, commentId, eventMessageId } = notification.parameters;
  return compact([
    typeof channelId === 'string' &&
      typeof messageId === 'string' &&
      collections.messages.getDocumentPath(channelId, messageId),
    typeof commentId === 'string' && collections.comments.getDocumentPath(commentId),
    typeof eventMessageId === 'string' && collections.eventMessages.getDocumentPath(eventMessageId),
    target.type === 'post' && collections.posts.getDocumentPath(target.id),
  ]);
}

function getGroupedCommentId({ notification, content }: Delivery): string | null {
  const { commentId } = notification.parameters;
  return content.occurredAt !== undefined && typeof commentId === 'string' ? commentId : null;
}

/** Returns true if `entry` already stands for this notification, as after a repeated trigger. */
function isRecorded(entry: InboxEntry, actorIds: string[], delivery: Delivery): boolean {
  if (!entry.isRead && entry.actorIds.length >= MAX_INBOX_ACTOR_COUNT) return true;
  if ((delivery.content.occurredAt ?? delivery.queuedAt ?? 0) > entry.createdAt) return false;
  const commentId = getGroupedCommentId(delivery);
  if (commentId === null) return difference(actorIds, entry.actorIds).length === 0;
  // A renewed entry no longer lists the comments that were read, whose push may still be retried.
  return entry.isRead || delivery.attemptCount > 0 || (entry.commentIds ?? []).includes(commentId);
}

async function writeEntryBatch(
  firestore: Firestore,
  delivery: Delivery,
  memberIds: string[],
): Promise<void> {
  const { notification, content } = delivery;
  const queuedAt = content.occurredAt ?? delivery.queuedAt;
  const { type, parameters, groupId, actorId, audience } = notification;
  const actorIds = actorId === null || content.ignoresBlocks ? [] : [actorId];
  const snapshots = await firestore.getAll(
    ...memberIds.map((memberId) => {
      const entryId = hashToDocumentId([memberId, type, groupId, content.collapseId].join());
      return firestore.doc(collections.inboxEntries.getDocumentPath(entryId));
    }),
  );
  const contentPaths = listContentPaths(delivery);
  const commentId = getGroupedCommentId(delivery);
  const batch = firestore.batch();
  for (const [index, snapshot] of snapshots.entries()) {
    const stored = parseDocument(snapshot, inboxEntrySchema);
    if (stored && isRecorded(stored, actorIds, delivery)) continue;
    const fields = {
      memberId: memberIds[index],
      type,
      parameters,
      groupId,
      actorIds,
      target: content.target,
      // An entry that groups several unread comments must survive the deletion of one.
      contentPaths:
        stored?.isRead === false ? intersection(contentPaths, stored.contentPaths) : contentPaths,
      ...(commentId !== null && {
        commentIds: stored?.isRead ? [commentId] : FieldValue.arrayUnion(commentId),
      }),
      requiredRole: AUDIENCE_ROLES[audience.type] ?? (content.reachesNonMembers ? null : 'member'),
      isRead: false,
      createdAt: toTimestamp(Math.max(queuedAt ?? Date.now(), stored?.createdAt ?? 0)),
      updatedAt: FieldValue.serverTimestamp(),
    };
    if (stored?.isRead) {
      batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
    } else {
      // A union needs no precondition, so simultaneous actors do not contend.
      const union = actorIds.length > 0 && { actorIds: FieldValue.arrayUnion(...actorIds) };
      batch.set(snapshot.ref, { ...fields, ...union }, { merge: true });
    }
  }
  await batch.commit();
}

/**
 * Stores one entry per named recipient and `collapseId`. An unread entry collects further actors,
 * and a read one starts anew. Idempotent.
 */
export async function writeInboxEntries(firestore: Firestore, delivery: Delivery): Promise<void> {
  const { memberIds, excludedMemberIds, groupIds } = delivery.recipients;
  if (memberIds === null || !inboxTypeSchema.safeParse(delivery.notification.type).success) return;
  for (const batchIds of chunk(difference(uniq(memberIds), excludedMemberIds), BATCH_SIZE)) {
    const recipientIds = (await readAccounts(firestore, firestore, batchIds))
      .filter(
        (account) =>
          account.status === 'active' && groupIds.every((id) => isGroupMember(account, id)),
      )
      .map(({ id }) => id);
    if (recipientIds.length > 0)
      await retryOnConflict(() => writeEntryBatch(firestore, delivery, recipientIds));
  }
}
