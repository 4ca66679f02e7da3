import { collections, REACTION_EMOJIS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { aggregates } from '../../../functions/src/aggregates/aggregates';
import { updateAggregate } from '../../../functions/src/aggregates/updateAggregate';
import { postType } from '../../../functions/src/content/contentTypes';
import { handleContentWrite } from '../../../functions/src/content/handleContentWrite';
import { handleReactionWrite } from '../../../functions/src/content/handleReactionWrite';
import { createRemovalFields } from '../../../functions/src/content/removeContent';
import { buildMessage } from '../../builders/message';
import { buildPost } from '../../builders/post';
import { readCreationChange, recordChange } from '../../support/recordChange';
import { triggerlessContext as context } from '../../support/triggerlessContext';
import {
  addComment,
  createThread,
  findDocuments,
  readEntries,
  readEntryTypes,
  readField,
} from './threadHelpers';

const { firestore } = context;

async function addReaction(
  field: 'postId' | 'commentId',
  id: string,
  memberId: string,
  emoji = '👍',
) {
  const change = await recordChange(
    firestore.doc(collections.feedReactions.getDocumentPath(id, memberId)),
    (reaction) => reaction.set({ [field]: id, memberId, emoji }),
  );
  await handleReactionWrite(context, change);
}

test('reactions share one entry, and deleting a post deletes its reactions, replies and follows', async () => {
  const { author, ada, ben, postId } = await createThread();
  const { id: replyToId } = await addComment(author, { postId });
  const reply = await addComment(ben, { postId, replyToId });
  await Promise.all([author, ada, ben].map(({ id }) => addReaction('postId', postId, id)));
  await addReaction('commentId', reply.id, ada.id);
  const entry = (await readEntries(author)).find(({ type }) => type === 'postReaction');
  expect(entry?.actorIds.sort()).toEqual([ada.id, ben.id].sort());
  expect(await readEntryTypes(ben)).toEqual(['commentReaction']);
  expect(await readField(`comments/${reply.id}`, 'reactionCounts')).toEqual({ '👍': 1 });

  const deletion = await recordChange(firestore.doc(`posts/${postId}`), (post) =>
    post.update(createRemovalFields()),
  );
  await handleContentWrite(context, postType, deletion);
  const remainder = await Promise.all([
    ...['comments', 'feedReactions', 'threadFollows'].map((id) =>
      findDocuments(id, 'postId', postId),
    ),
    findDocuments('feedReactions', 'commentId', reply.id),
    ...[author, ben].map(readEntries),
  ]);
  expect(remainder.flat()).toHaveLength(0);
});

test('a reaction to a message gives its sender an entry', async () => {
  const { ada, ben, groupId: channelId } = await createThread();
  const message = buildMessage({ channelId, senderId: ada.id });
  await writeMessages([message], firestore);
  const reference = firestore.doc(
    collections.reactions.getDocumentPath(channelId, message.id, ben.id),
  );
  await reference.set({ messageId: message.id, memberId: ben.id, emoji: '👍' });
  await handleReactionWrite(context, await readCreationChange(reference));
  expect(await readEntries(ada)).toMatchObject([{ type: 'messageReaction', actorIds: [ben.id] }]);
});

test('300 simultaneous reactions give exact counts', async () => {
  const post = buildPost({ groupId: null });
  await storeFeedContent([post], firestore);
  const before = await firestore.collection(collections.feedReactions.getPath()).doc().get();
  await Promise.all(
    range(300).map(async (index) => {
      const memberId = randomUUID();
      const reference = firestore.doc(collections.feedReactions.getDocumentPath(post.id, memberId));
      await reference.set({ postId: post.id, memberId, emoji: REACTION_EMOJIS[index % 3] });
      await updateAggregate(aggregates.postReactionCounts, {
        before,
        after: await reference.get(),
      });
    }),
  );
  expect(await readField(`posts/${post.id}`, 'reactionCounts')).toEqual({
    '👍': 100,
    '❤️': 100,
    '😂': 100,
  });
}, 90_000);
