import {
  collections,
  getChatHistoryStart,
  getThreadKey,
  RECENT_CONTENT_WINDOW_MS,
  timestampSchema,
  type Account,
  type SanctionTarget,
} from '@clubroom/domain';
import { chunk, noop } from 'es-toolkit';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { createRemovalFields } from '../content/removeContent';
import type { CallableHandler } from '../core/CallableHandler';
import { readSnapshots, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { getThreadReference } from '../threads/readThread';
import { runSanctionTransaction } from './sanctionTransaction';

const CONTENT_KINDS = ['message', 'post', 'comment'] as const;
const REMOVALS_PER_TRANSACTION = 200;

/** A comment does not store its group, so its post or event decides. */
async function readRecentComments(
  firestore: Firestore,
  { groupId, memberId }: SanctionTarget,
  sinceMs: number,
): Promise<QueryDocumentSnapshot[]> {
  const { docs } = await firestore
    .collection(collections.comments.getPath())
    .where('authorId', '==', memberId)
    .where('updatedAt', '>=', toTimestamp(sinceMs))
    .select('postId', 'eventId', 'createdAt', 'deletedAt')
    .get();
  const comments = docs.filter(
    (comment) =>
      comment.get('deletedAt') === null &&
      timestampSchema.parse(comment.get('createdAt')) >= sinceMs,
  );
  const getThreadPath = (comment: QueryDocumentSnapshot): string =>
    getThreadReference(firestore, getThreadKey(comment.data())).path;
  const threads = await readSnapshots(firestore, comments.map(getThreadPath));
  const groupThreadPaths = new Set(
    threads.filter((thread) => thread.get('groupId') === groupId).map(({ ref }) => ref.path),
  );
  return comments.filter((comment) => groupThreadPaths.has(getThreadPath(comment)));
}

/** Reads what `target` recently wrote in its group, apart from messages that `actor` cannot read. */
async function readRecentContent(
  firestore: Firestore,
  actor: Account,
  target: SanctionTarget,
): Promise<Record<(typeof CONTENT_KINDS)[number], QueryDocumentSnapshot[]>> {
  const { groupId, memberId } = target;
  const sinceMs = Date.now() - RECENT_CONTENT_WINDOW_MS;
  const chatSinceMs = Math.max(sinceMs, getChatHistoryStart(actor, groupId) ?? 0);
  const queryContent = (collectionPath: string, authorField: string, startMs: number) =>
    firestore
      .collection(collectionPath)
      .where(authorField, '==', memberId)
      .where('deletedAt', '==', null)
      .where('createdAt', '>=', toTimestamp(startMs))
      .orderBy('createdAt', 'desc');
  const [messages, posts, comments] = await Promise.all([
    queryContent(collections.messages.getPath(groupId), 'senderId', chatSinceMs)
      .select('notice')
      .get(),
    queryContent(collections.posts.getPath(), 'authorId', sinceMs)
      .where('groupId', '==', groupId)
      .select()
      .get(),
    readRecentComments(firestore, target, sinceMs),
  ]);
  return {
    message: messages.docs.filter((message) => !message.get('notice')),
    post: posts.docs,
    comment: comments,
  };
}

export const countRecentContent: CallableHandler<'countRecentContent'> = async (
  context,
  { input, caller },
) => {
  await runSanctionTransaction(context, caller.id, input, noop);
  const content = await readRecentContent(context.firestore, caller, input);
  return CONTENT_KINDS.map((kind) => ({ kind, count: content[kind].length })).filter(
    ({ count }) => count > 0,
  );
};

/** Soft-deletes what `countRecentContent` counts, with one audit entry for all of it. */
export async function removeRecentContent(
  context: FunctionsContext,
  actor: Account,
  target: SanctionTarget,
): Promise<void> {
  const { firestore } = context;
  const content = await readRecentContent(firestore, actor, target);
  const references = CONTENT_KINDS.flatMap((kind) => content[kind]).map(({ ref }) => ref);
  for (const [index, chunkReferences] of chunk(references, REMOVALS_PER_TRANSACTION).entries()) {
    await firestore.runTransaction(async (transaction) => {
      const snapshots = await transaction.getAll(...chunkReferences);
      const remaining = snapshots.filter((snapshot) => snapshot.get('deletedAt') === null);
      for (const { ref } of remaining)
        transaction.update(ref, { ...createRemovalFields(), isRemovedByAdmin: true });
      if (index > 0) return;
      writeAuditEntry(context, transaction, {
        groupId: target.groupId,
        actorId: actor.id,
        action: 'recent_content_removed',
        targetId: target.memberId,
      });
    });
  }
}
