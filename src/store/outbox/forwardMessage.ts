import type { Message } from '@clubroom/domain';
import { selectChannelsById } from '../chats/channelSelectors';
import type { AppThunk } from '../storeTypes';
import { enqueueOperation } from './outboxActions';

export type ForwardedMessage = Pick<Message, 'id' | 'channelId' | 'text' | 'attachments'>;

/** Queues a copy of `message` for the chat `channelId`. Its files are copied at delivery. */
export function forwardMessage(
  message: ForwardedMessage,
  channelId: string,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { generateId }) =>
    dispatch(
      enqueueOperation({
        type: 'createContent',
        payload: {
          id: generateId(),
          destination: { kind: 'message', channelId, replyToId: null, isForwarded: true },
          text: message.text,
          attachments: message.attachments.map((attachment) => ({ ...attachment, localUri: null })),
          channelUpdatedAt: selectChannelsById(getState())[channelId]?.updatedAt,
          forwardSource: { channelId: message.channelId, messageId: message.id, copiedAt: null },
        },
      }),
    );
}
