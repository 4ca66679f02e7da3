import {
  collections,
  MAX_WRITES_PER_WINDOW,
  rateLimitSchema,
  WRITE_WINDOW_MS,
  WRITING_PAUSE_MS,
  type WriteKind,
} from '@clubroom/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { parseDocument, toTimestamp } from '../core/documents';
import { hashToDocumentId } from '../core/hashToDocumentId';

interface MemberWrite {
  memberId: string;
  kind: WriteKind;
  /** Epoch ms on the server's clock. */
  writtenAt: number;
}

export function getWriteCounterPath({ memberId, kind, writtenAt }: MemberWrite): string {
  const windowIndex = Math.floor(writtenAt / WRITE_WINDOW_MS);
  return collections.rateLimits.getDocumentPath(
    `${kind}Writes_${hashToDocumentId(memberId)}_${windowIndex}`,
  );
}

/**
 * Counts `write`, which is already committed, and pauses its member's writing at the limit. Unlike
 * `consumeRateLimit` it needs no transaction, for which a burst of events would contend.
 */
export async function countWrite(firestore: Firestore, write: MemberWrite): Promise<void> {
  const expiresAt = write.writtenAt + WRITE_WINDOW_MS;
  // A backlog of old events must not pause a member who has long stopped.
  if (expiresAt < Date.now()) return;
  const counter = firestore.doc(getWriteCounterPath(write));
  await counter.set(
    { count: FieldValue.increment(1), expiresAt: toTimestamp(expiresAt) },
    { merge: true },
  );
  const count = parseDocument(await counter.get(), rateLimitSchema)?.count ?? 0;
  if (count < MAX_WRITES_PER_WINDOW[write.kind]) return;

  const account = await firestore.doc(collections.accounts.getDocumentPath(write.memberId)).get();
  if (!account.exists) return;
  await firestore
    .batch()
    .update(account.ref, { writingPausedUntil: toTimestamp(Date.now() + WRITING_PAUSE_MS) })
    .delete(counter)
    .commit();
}
