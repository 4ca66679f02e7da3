import { collections, type ChatPref } from '@clubroom/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { toTimestamp } from '../../functions/src/core/documents';
import { writeDocuments } from './writeDocuments';

type ChatPrefFields = Pick<ChatPref, 'memberId' | 'channelId'> &
  Partial<Omit<ChatPref, 'archived' | 'updatedAt'>>;

/** Stores `prefs`, bypassing the rules. A pref with `archivedAt` is archived. */
export function writeChatPrefs(prefs: readonly ChatPrefFields[]): Promise<void> {
  return writeDocuments(
    prefs.map(
      ({
        memberId,
        channelId,
        archivedAt = null,
        mutedUntil = null,
        muteChangedAt,
        lastReadCursor = null,
        ...flags
      }) => [
        collections.chatPrefs.getDocumentPath(memberId, channelId),
        {
          memberId,
          channelId,
          ...flags,
          updatedAt: FieldValue.serverTimestamp(),
          archived: archivedAt !== null,
          archivedAt: archivedAt === null ? null : toTimestamp(archivedAt),
          mutedUntil: mutedUntil === null ? null : toTimestamp(mutedUntil),
          ...(mutedUntil !== null && {
            muteChangedAt:
              muteChangedAt === undefined
                ? FieldValue.serverTimestamp()
                : toTimestamp(muteChangedAt),
          }),
          lastReadCursor: lastReadCursor && {
            ...lastReadCursor,
            createdAt: toTimestamp(lastReadCursor.createdAt),
          },
        },
      ],
    ),
  );
}
