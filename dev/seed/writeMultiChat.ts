import { collections } from '@clubroom/domain';
import { omit } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { toTimestamp } from '../../functions/src/core/documents';
import { adminFirestore } from '../emulators/adminContext';
import { buildMessage } from './buildMessage';
import { writeDocuments } from './writeDocuments';

/** Stores a multi-person chat as if the first of `memberIds` had started it at `createdAtMs`. */
export async function writeMultiChat(
  { channelId, name }: { channelId: string; name: string | null },
  memberIds: string[],
  createdAtMs: number,
): Promise<void> {
  const [senderId, ...inviteeIds] = memberIds;
  const createdAt = toTimestamp(createdAtMs);
  const times = { createdAt, updatedAt: createdAt };
  const notice = buildMessage({
    channelId,
    senderId,
    text: '',
    notice: { type: 'created', memberIds: inviteeIds },
  });
  await writeDocuments([
    [
      collections.channels.getDocumentPath(channelId),
      {
        kind: 'multi',
        memberIds,
        groupId: null,
        lastMessage: null,
        name,
        namedBy: name && senderId,
        createdAt,
        updatedAt: FieldValue.serverTimestamp(),
      },
    ],
    [
      collections.messages.getDocumentPath(channelId, notice.id),
      { ...omit(notice, ['id', 'deletedAt']), ...times },
    ],
  ]);
  for (const memberId of memberIds) {
    await adminFirestore
      .doc(collections.accounts.getDocumentPath(memberId))
      .update({ [`chatHistoryStarts.${channelId}`]: createdAt });
  }
}
