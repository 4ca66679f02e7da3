import { collections, compareCursors, getDirectMemberIds, type Message } from '@clubroom/domain';
import { groupBy, invariant } from 'es-toolkit';
import { toPreviewData } from '../../functions/src/chats/previewCutoff';
import { extendPreview } from '../../functions/src/chats/updateChannel';
import { toTimestamp } from '../../functions/src/core/documents';
import { runWithoutTriggers } from '../emulators/runWithoutTriggers';
import { writeDocuments } from './writeDocuments';
import { writeMessages } from './writeMessages';

/** Stores the channel of `messages` as of the newest, so only a device without a replica finds it. */
export async function writeChannel(messages: readonly Message[]): Promise<void> {
  const newestMessages = [...messages].sort(compareCursors).reverse();
  invariant(newestMessages[0], 'messages must not be empty');
  const { channelId: id, createdAt } = newestMessages[0];
  const memberIds = getDirectMemberIds(id);
  const fields = {
    kind: memberIds ? 'direct' : 'group',
    memberIds,
    groupId: memberIds ? null : id,
  };
  const updatedAt = toTimestamp(createdAt);
  await writeDocuments([
    [
      collections.channels.getDocumentPath(id),
      {
        ...fields,
        ...toPreviewData(extendPreview(newestMessages)),
        revisedAt: updatedAt,
        updatedAt,
      },
    ],
  ]);
}

/** Stores `messages` and the documents of their channels, without running a trigger per message. */
export function writeChatHistory(messages: readonly Message[]): Promise<void> {
  return runWithoutTriggers(async () => {
    await writeMessages(messages);
    await Promise.all(
      Object.values(groupBy(messages, ({ channelId }) => channelId)).map(writeChannel),
    );
  });
}
