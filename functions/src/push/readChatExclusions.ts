import { chatPrefSchema, collections, isChannelMuted, type Group } from '@clubroom/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { toTimestamp } from '../core/documents';
import { MIN_CACHED_CHANGE_COUNT, readCachedQuery } from '../core/readCachedQuery';
import type { Delivery } from '../notifications/deliverNotification';
import { readMemberIds } from '../notifications/readRecipients';

const muteSchema = chatPrefSchema.pick({ memberId: true, mutedUntil: true });

async function readMutedMemberIds(channelPrefs: Query, group: Group | null): Promise<string[]> {
  const nowMs = Date.now();
  if (group === null || group.memberCount < MIN_CACHED_CHANGE_COUNT)
    return readMemberIds(channelPrefs.where('mutedUntil', '>', toTimestamp(nowMs)));
  const mutes = await readCachedQuery({
    cacheKey: `mutes_${group.id}`,
    groupId: group.id,
    query: channelPrefs,
    changeTimeField: 'muteChangedAt',
    schema: muteSchema,
  });
  return mutes
    .filter(({ mutedUntil }) => isChannelMuted(mutedUntil, nowMs))
    .map(({ memberId }) => memberId);
}

/** Lists the members who muted the message's chat and, at a retry, those who have read it since. */
export async function readChatExclusions(
  firestore: Firestore,
  { content: { message, group }, attemptCount }: Delivery,
): Promise<string[]> {
  if (message === undefined) return [];
  const prefs = firestore
    .collection(collections.chatPrefs.getPath())
    .where('channelId', '==', message.channelId);
  const exclusions = await Promise.all([
    readMutedMemberIds(prefs, group),
    attemptCount === 0
      ? []
      : readMemberIds(
          prefs.where('lastReadCursor.createdAt', '>=', toTimestamp(message.createdAt)),
        ),
  ]);
  return exclusions.flat();
}
