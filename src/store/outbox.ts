import { collections, type OutboxMessage } from '@clubroom/domain';
import { draftChanged, EMPTY_DRAFT, selectDraft } from '../reducers/drafts.reducer';
import {
  outboxMessageRemoved,
  outboxMessageSaved,
  selectUnsentMessages,
} from '../reducers/outbox.reducer';
import type { RootState } from '../reducers';
import { selectSession } from '../reducers/session.reducer';
import { selectChannelsById } from './chats/channelSelectors';
import { discardUploads } from './discardUploads';
import type { AppThunk } from './storeTypes';

export const OUTBOX_COLLECTION = 'outbox';

function selectFailedMessage(state: RootState, messageId: string): OutboxMessage | undefined {
  return selectUnsentMessages(state).find(
    ({ id, status }) => id === messageId && status === 'failed',
  );
}

/**
 * Writes the message to the device, and only then appends it to the outbox. `onQueued` runs in the
 * same tick, so that React commits its changes together with the new row.
 */
function enqueueMessage(
  content: Omit<OutboxMessage, 'queuedAt' | 'status'>,
  onQueued?: () => void,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { durableStorage }) => {
    const lastQueuedAt = selectUnsentMessages(getState()).at(-1)?.queuedAt ?? 0;
    const queuedAt = Math.max(Date.now(), lastQueuedAt + 1);
    const channelUpdatedAt = selectChannelsById(getState())[content.channelId]?.updatedAt;
    const message: OutboxMessage = { ...content, queuedAt, channelUpdatedAt, status: 'pending' };
    await durableStorage.write(message.senderId, OUTBOX_COLLECTION, message.id, message);
    if (selectSession(getState()).memberId !== message.senderId) return;
    dispatch(outboxMessageSaved(message));
    onQueued?.();
  };
}

/** Moves the draft of `channelId` to the outbox. If storage fails, it rejects and keeps the draft. */
export function sendDraft(
  senderId: string,
  channelId: string,
  onQueued?: () => void,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { generateId }) => {
    const { text, attachments, replyToId } = selectDraft(getState(), channelId);
    const content = { channelId, senderId, text: text.trim(), attachments, replyToId };
    if (content.text === '' && attachments.length === 0) return;
    const clearDraft = (): void => {
      // Characters typed during the write start the next message.
      const currentText = selectDraft(getState(), channelId).text;
      const nextText = currentText.startsWith(text) ? currentText.slice(text.length) : '';
      dispatch(draftChanged({ key: channelId, changes: { ...EMPTY_DRAFT, text: nextText } }));
      onQueued?.();
    };
    await dispatch(enqueueMessage({ ...content, id: generateId() }, clearDraft));
  };
}

/** Queues the failed message `messageId` again, behind the messages that are already pending. */
export function retryMessage(messageId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const message = selectFailedMessage(getState(), messageId);
    if (message) await dispatch(enqueueMessage(message));
  };
}

/** Removes the failed message `messageId`. A pending one may already be in flight. */
export function discardMessage(messageId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { durableStorage }) => {
    const message = selectFailedMessage(getState(), messageId);
    if (!message) return;
    await durableStorage.remove(message.senderId, OUTBOX_COLLECTION, messageId);
    dispatch(outboxMessageRemoved(messageId));
    dispatch(
      discardUploads(
        message.attachments,
        collections.messages.getDocumentPath(message.channelId, messageId),
      ),
    );
  };
}
