import { collections, compareCursors, getDirectMemberIds, type Message } from '@clubroom/domain';
import { groupBy, pick } from 'es-toolkit';
import { toTimestamp } from '../../functions/src/core/documents';
import { runWithoutTriggers } from '../emulators/runWithoutTriggers';
import { writeDocuments } from './writeDocuments';
import { writeMessages } from './writeMessages';

export async function writeChannel(newestMessage: Message): Promise<void> {
  const { channelId: id, createdAt } = newestMessage;
  const memberIds = getDirectMemberIds(id);
  const fields = {
    kind: memberIds ? 'direct' : 'group',
    memberIds,
    groupId: memberIds ? null : id,
  };
  const lastMessage = {
    ...pick(newestMessage, ['id', 'senderId', 'text', 'createdAt']),
    attachment: null,
  };
  const updatedAt = toTimestamp(createdAt);
  await writeDocuments([
    [
      collections.channels.getDocumentPath(id),
      { ...fields, lastMessage: { ...lastMessage, createdAt: updatedAt }, updatedAt },
    ],
  ]);
}

/** Stores `messages` and the documents of their channels, without running a trigger per message. */
export function writeChatHistory(messages: readonly Message[]): Promise<void> {
  const newestMessages = Object.values(groupBy(messages, ({ channelId }) => channelId)).map(
    (channelMessages) =>
      channelMessages.reduce((newest, message) =>
        compareCursors(message, newest) > 0 ? message : newest,
      ),
  );
  return runWithoutTriggers(async () => {
    await writeMessages(messages);
    await Promise.all(newestMessages.map(writeChannel));
  });
}
