import { randomUUID } from 'node:crypto';
import { collections, MINUTE_MS } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit';
import { doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { seedDocuments } from '../../support/rules';
import { buildMessageData, createRulesChat, DELETION } from '../messages/createRulesChat';

async function createPausedChat(remainingMs: number) {
  const chat = await createRulesChat('group');
  const accountPath = collections.accounts.getDocumentPath(chat.sender.id);
  const account = await getDoc(doc(chat.sender.firestore, accountPath));
  await seedDocuments({
    [accountPath]: { ...account.data(), writingPausedUntil: new Date(Date.now() + remainingMs) },
  });
  return { ...chat, accountPath };
}

test.each([
  { outcome: 'denied during', remainingMs: MINUTE_MS, assertWrite: assertFails },
  { outcome: 'allowed after', remainingMs: -MINUTE_MS, assertWrite: assertSucceeds },
])('creations, edits and reactions are $outcome a pause', async ({ remainingMs, assertWrite }) => {
  const { sender, channelId, messageId, messagePath } = await createPausedChat(remainingMs);
  const postId = randomUUID();
  const message = buildMessageData(channelId, sender.id);
  const content = { ...omit(message, ['channelId', 'senderId', 'replyToId']), authorId: sender.id };
  const post = {
    ...content,
    groupId: channelId,
    isNews: false,
    isPublicPreviewEnabled: false,
    commentCount: 0,
  };
  await seedDocuments({ [collections.posts.getDocumentPath(postId)]: post });

  for (const [path, data] of Object.entries({
    [collections.messages.getDocumentPath(channelId, randomUUID())]: message,
    [collections.posts.getDocumentPath(randomUUID())]: post,
    [collections.comments.getDocumentPath(randomUUID())]: { ...content, postId },
    [collections.reactions.getDocumentPath(channelId, messageId, sender.id)]: {
      messageId,
      memberId: sender.id,
      emoji: '👍',
    },
  })) {
    await assertWrite(setDoc(doc(sender.firestore, path), data));
  }
  const edit = { text: 'Edited', editedAt: serverTimestamp(), updatedAt: serverTimestamp() };
  await assertWrite(updateDoc(doc(sender.firestore, messagePath), edit));
});

test('a paused member can delete their content, but cannot end the pause', async () => {
  const { sender, messagePath, accountPath } = await createPausedChat(MINUTE_MS);
  await assertSucceeds(updateDoc(doc(sender.firestore, messagePath), DELETION));
  await assertFails(updateDoc(doc(sender.firestore, accountPath), { writingPausedUntil: null }));
});

test('a paused author can disable a public preview once, and cannot enable it', async () => {
  const { sender, channelId } = await createPausedChat(MINUTE_MS);
  const postPath = collections.posts.getDocumentPath(randomUUID());
  const post = { authorId: sender.id, groupId: channelId, isNews: false, deletedAt: null };
  await seedDocuments({ [postPath]: { ...post, isPublicPreviewEnabled: true } });
  const setPreview = (isPublicPreviewEnabled: boolean) =>
    updateDoc(doc(sender.firestore, postPath), {
      isPublicPreviewEnabled,
      updatedAt: serverTimestamp(),
    });

  await assertSucceeds(setPreview(false));
  await assertFails(setPreview(false));
  await assertFails(setPreview(true));
});
