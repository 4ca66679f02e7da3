import {
  collections,
  commentSchema,
  inboxEntrySchema,
  inboxTypeSchema,
  isGroupMember,
  MAX_INBOX_ACTOR_COUNT,
  type InboxEntry,
  type NotificationAudience,
} from '@clubroom/domain';
import {
  chunk,
  compact,
  difference,
  intersection,
  maxBy,
  memoize,
  uniq,
  without,
} from 'es-toolkit';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { readAccounts } from '../auth/findAccounts';
import { createDocumentDeleter } from '../collections/recordDeletion';
import { parseDocument, toTimestamp } from '../core/documents';
import { drainQuery } from '../core/drainQuery';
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

/** Deletes the entries about the post, comment or message at `documentPath`. */
export function deleteInboxEntries(firestore: Firestore, documentPath: string): Promise<void> {
  return drainQuery(
    firestore
      .collection(collections.inboxEntries.getPath())
      .where('contentPaths', 'array-contains', documentPath),
    createDocumentDeleter(firestore, collections.inboxEntries),
  );
}

/** Rebuilds each entry that lists `commentId` from its other comments, or deletes it if none remains. */
export function removeInboxComment(firestore: Firestore, commentId: string): Promise<void> {
  const readComment = memoize(async (id: string) =>
    parseDocument(
      await firestore.doc(collections.comments.getDocumentPath(id)).get(),
      commentSchema,
    ),
  );
  const query = firestore
    .collection(collections.inboxEntries.getPath())
    .where('commentIds', 'array-contains', commentId);
  const deleteEntry = createDocumentDeleter(firestore, collections.inboxEntries);
  return retryOnConflict(() =>
    drainQuery(query, async (batch, snapshot) => {
      const entry = parseDocument(snapshot, inboxEntrySchema);
      const otherIds = without(entry?.commentIds ?? [], commentId);
      const comments = compact(await Promise.all(otherIds.map((id) => readComment(id)))).filter(
        ({ deletedAt, authorId }) => deletedAt === null && entry?.actorIds.includes(authorId),
      );
      const latestComment = maxBy(comments, ({ createdAt }) => createdAt);
      const precondition = { lastUpdateTime: snapshot.updateTime };
      if (latestComment === undefined) return deleteEntry(batch, snapshot, precondition);
      const authorIds = uniq(comments.map(({ authorId }) => authorId));
      const fields = {
        commentIds: comments.map(({ id }) => id),
        actorIds: [...without(authorIds, latestComment.authorId), latestComment.authorId],
        'parameters.commentId': latestComment.id,
        updatedAt: FieldValue.serverTimestamp(),
      };
      return batch.update(snapshot.ref, fields, precondition);
    }),
  );
}

/** Removes `actorId` from each entry, and deletes those that have no other actor. */
export function removeInboxActor(firestore: Firestore, actorId: string): Promise<void> {
  const deleteEntry = createDocumentDeleter(firestore, collections.inboxEntries);
  const fields = {
    actorIds: FieldValue.arrayRemove(actorId),
    updatedAt: FieldValue.serverTimestamp(),
  };
  return drainQuery(
    firestore
      .collection(collections.inboxEntries.getPath())
      .where('actorIds', 'array-contains', actorId),
    (batch, snapshot) =>
      (parseDocument(snapshot, inboxEntrySchema)?.actorIds.length ?? 0) > 1
        ? batch.update(snapshot.ref, fields)
        : deleteEntry(batch, snapshot),
  );
}
