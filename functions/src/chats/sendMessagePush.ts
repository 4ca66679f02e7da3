import {
  collections,
  getDirectMemberIds,
  messageSchema,
  summarizeMessage,
  type Message,
} from '@clubroom/domain';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { sendPush } from '../push/sendPush';

function formatPreview(message: Message): string {
  const { text, attachment } = summarizeMessage(message);
  if (text !== '' || attachment === null) return text;
  return { photo: 'Photo', video: 'Video', file: attachment.fileName }[attachment.kind];
}

/** Notifies the other participants of a message's current text, unless it is already deleted. */
export async function sendMessagePush(
  context: FunctionsContext,
  { id, channelId }: Pick<Message, 'id' | 'channelId'>,
): Promise<void> {
  const snapshot = await context.firestore
    .doc(collections.messages.getDocumentPath(channelId, id))
    .get();
  const message = parseDocument(snapshot, messageSchema);
  if (message === null || message.deletedAt !== null) return;

  const memberIds = getDirectMemberIds(channelId);
  const preview = formatPreview(message);
  await sendPush(context, {
    actorId: message.senderId,
    target: { type: 'channel', id: channelId },
    collapseId: id,
    ...(memberIds === null
      ? {
          audience: { groupId: channelId },
          kind: 'groupMessages',
          groupId: channelId,
          createText: ({ actorName, groupName }) => ({
            title: groupName,
            body: `${actorName}: ${preview}`,
          }),
        }
      : {
          audience: { memberIds },
          kind: 'directMessages',
          groupId: null,
          createText: ({ actorName }) => ({ title: actorName, body: preview }),
        }),
  });
}
