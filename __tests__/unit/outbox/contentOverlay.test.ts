import type { Operation } from '../../../src/api/operations/operations';
import type { OutboxEntry } from '../../../src/reducers/outbox.reducer';
import {
  applyQueuedChanges,
  isPublished,
  listQueuedContent,
} from '../../../src/store/outbox/contentOverlay';
import { buildMessage } from '../../builders/message';
import { buildMessageCreation, buildOutboxEntry } from '../../builders/outboxEntry';
import { buildPost } from '../../builders/post';

const message = buildMessage({ text: 'Stored', reactionCounts: { '👍': 1 } });
const { id: messageId, channelId, updatedAt } = message;
const documentPath = `channels/${channelId}/messages/${messageId}`;
const edit: Operation = { type: 'editContent', payload: { documentPath, text: 'Edited' } };
const deletion: Operation = { type: 'deleteContent', payload: { documentPath } };
const reaction: Operation = {
  type: 'setReaction',
  payload: { documentPath, emoji: '🙏', previousEmoji: '👍', contentUpdatedAt: updatedAt },
};

function applyOperation(operation: Operation, status: OutboxEntry['status'], overrides = {}) {
  return applyQueuedChanges({ ...message, ...overrides }, [
    buildOutboxEntry(operation, { status }),
  ]);
}

test('queued content is unpublished until it is sent', () => {
  const entries = (['pending', 'failed', 'sent'] as const).map((status) =>
    buildOutboxEntry(buildMessageCreation(channelId), { status }),
  );
  expect(listQueuedContent('message', entries).map(isPublished)).toEqual([false, false, true]);
  expect(listQueuedContent('post', entries)).toEqual([]);
});

test('a rejected edit shows its text and its entry, unless the content was deleted', () => {
  expect(applyOperation(edit, 'failed')).toMatchObject({
    text: 'Edited',
    outboxEntry: { status: 'failed' },
  });
  expect(applyOperation(edit, 'failed', { text: '', deletedAt: 1 }).text).toBe('');
});

test('a deletion or a closed link shows while pending, and not after a rejection', () => {
  expect(applyOperation(deletion, 'pending').deletedAt).not.toBeNull();
  expect(applyOperation(deletion, 'failed')).toEqual(message);

  const post = buildPost({ isPublicPreviewEnabled: true });
  const payload = { documentPath: `posts/${post.id}`, isPublicPreviewEnabled: false };
  const entry = buildOutboxEntry({ type: 'editContent', payload });
  expect(applyQueuedChanges(post, [entry])).toMatchObject({
    isPublicPreviewEnabled: false,
    editedAt: null,
  });
  expect(applyQueuedChanges(post, [{ ...entry, status: 'failed' }])).toBe(post);
});

test('an acknowledged reaction is counted until the next version of the message', () => {
  expect(applyOperation(reaction, 'sent').reactionCounts).toEqual({ '🙏': 1 });
  const nextVersion = { updatedAt: updatedAt + 1, reactionCounts: { '🙏': 1 } };
  expect(applyOperation(reaction, 'sent', nextVersion).reactionCounts).toEqual({ '🙏': 1 });
});
