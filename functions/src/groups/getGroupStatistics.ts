import {
  collections,
  getChatHistoryStart,
  STATISTICS_WEEK_COUNT,
  WEEK_MS,
  type CallableOutput,
} from '@clubroom/domain';
import { range, zipWith } from 'es-toolkit';
import type { Query } from 'firebase-admin/firestore';
import type { CallableInvocation } from '../core/CallableHandler';
import { toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { runGroupTransaction } from './groupTransaction';
import { queryMemberships } from './membershipQueries';

/** Counts when asked, at one read per week, kind and 1,000 documents, so nothing keeps a counter. */
export async function getGroupStatistics(
  context: FunctionsContext,
  { caller, input: { groupId } }: CallableInvocation<'getGroupStatistics'>,
): Promise<CallableOutput<'getGroupStatistics'>> {
  const chatHistoryStart = await runGroupTransaction(
    context,
    { groupId, actorId: caller.id, requiredRole: 'moderator', isAllowedWhenArchived: true },
    (_scope, actor) => getChatHistoryStart(actor, groupId),
  );
  const periodStartMs = Date.now() - STATISTICS_WEEK_COUNT * WEEK_MS;

  const countByWeek = (query: Query, timeField: string, minTimeMs = 0): Promise<number[]> =>
    Promise.all(
      range(STATISTICS_WEEK_COUNT).map(async (weekIndex) => {
        const startMs = periodStartMs + weekIndex * WEEK_MS;
        const snapshot = await query
          .where(timeField, '>=', toTimestamp(Math.max(startMs, minTimeMs)))
          .where(timeField, '<', toTimestamp(startMs + WEEK_MS))
          .orderBy(timeField, 'desc')
          .count()
          .get();
        return snapshot.data().count;
      }),
    );
  const queryUndeleted = (path: string): Query =>
    context.firestore.collection(path).where('deletedAt', '==', null);

  const posts = queryUndeleted(collections.posts.getPath()).where('groupId', '==', groupId);
  const messages = queryUndeleted(collections.messages.getPath(groupId));
  const [joinCounts, postCounts, messageCounts] = await Promise.all([
    countByWeek(queryMemberships(context, groupId, 'active'), 'joinedAt'),
    countByWeek(posts, 'createdAt'),
    countByWeek(messages, 'createdAt', chatHistoryStart ?? 0),
  ]);
  return {
    joinCounts,
    contentCounts: zipWith(
      postCounts,
      messageCounts,
      (postCount, messageCount) => postCount + messageCount,
    ),
  };
}
