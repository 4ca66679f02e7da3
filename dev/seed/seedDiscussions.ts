import {
  collections,
  commentSchema,
  createMentionToken,
  HOUR_MS,
  MINUTE_MS,
  postSchema,
  type Comment,
  type Post,
} from '@clubroom/domain';
import { countBy, difference, invariant, maxBy } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { parseDocuments } from '../../functions/src/core/documents';
import { sendReactionNotification } from '../../functions/src/notifications/contentNotifications';
import { sendCommentNotification } from '../../functions/src/threads/sendCommentNotification';
import { adminFirestore, functionsContext } from '../emulators/adminContext';
import { TEST_LOGIN_IDS, TEST_LOGINS } from '../testLogins/testLogins';
import { SAMPLE_EVENTS } from './sampleEvents';
import { SAMPLE_GROUPS } from './sampleGroups';
import type { SeedData } from './SeedData';
import { storeFeedContent } from './storeFeedContent';
import { writeDocuments } from './writeDocuments';

/** For the newest posts, in that order. */
const REACTION_COUNTS = [18, 12, 12, 5, 0, 3, 7, 2];

/** Stores a reaction by each of `memberIds`, with their counts. */
async function storeReactions(
  kind: 'post' | 'comment',
  id: string,
  memberIds: string[],
): Promise<void> {
  const reactions = memberIds.map((memberId, index) => ({
    [`${kind}Id`]: id,
    memberId,
    emoji: index % 3 === 2 ? '❤️' : '👍',
  }));
  await writeDocuments(
    reactions.map((reaction) => [
      collections.feedReactions.getDocumentPath(id, reaction.memberId),
      reaction,
    ]),
  );
  await adminFirestore
    .doc(collections[`${kind}s`].getDocumentPath(id))
    .update({ reactionCounts: countBy(reactions, ({ emoji }) => emoji) });
}

async function storeComment(
  ageMs: number,
  fields: Pick<Comment, 'authorId' | 'text' | 'postId' | 'eventId' | 'replyToId'>,
): Promise<Comment> {
  const createdAt = Date.now() - ageMs;
  const times = { createdAt, updatedAt: createdAt, editedAt: null, deletedAt: null };
  const comment = { ...fields, ...times, id: randomUUID(), attachments: [] };
  await storeFeedContent([comment]);
  await sendCommentNotification(functionsContext, comment);
  return comment;
}

async function seedReplies(post: Post, memberIds: string[]): Promise<void> {
  const { docs } = await adminFirestore
    .collection(collections.comments.getPath())
    .where('postId', '==', post.id)
    .get();
  const question = maxBy(parseDocuments(docs, commentSchema), ({ createdAt }) => createdAt);
  invariant(question, `sample post has no comment: postId=${post.id}`);
  const fields = { postId: post.id, replyToId: question.id };
  const { authorId, groupId } = post;
  const reply = await storeComment(2 * HOUR_MS, {
    ...fields,
    authorId,
    text: 'Yes, but the other way round.',
  });
  await storeComment(40 * MINUTE_MS, {
    ...fields,
    authorId: question.authorId,
    text: `${createMentionToken(authorId)} Perfect, then we finish downhill.`,
  });
  await storeReactions('comment', reply.id, memberIds.slice(0, 3));
  await adminFirestore
    .doc(collections.posts.getDocumentPath(post.id))
    .update({ commentCount: docs.length + 2 });
  for (const actorId of memberIds.slice(0, 5))
    await sendReactionNotification(
      functionsContext,
      { kind: 'post', content: post, authorId, groupId },
      actorId,
    );
}

async function seedEventComments(): Promise<void> {
  const eventId = SAMPLE_EVENTS.moonRun.id;
  const { member, groupAdmin } = TEST_LOGINS;
  const question = await storeComment(9 * HOUR_MS, {
    eventId,
    authorId: member.id,
    text: 'Is there somewhere to leave a bag while we run?',
  });
  await storeComment(8 * HOUR_MS, {
    eventId,
    replyToId: question.id,
    authorId: groupAdmin.id,
    text: 'Yes, in the van at the gate. It stays locked.',
  });
  await adminFirestore.doc(collections.events.getDocumentPath(eventId)).update({ commentCount: 2 });
}

/** Adds reactions, replies and an event's comments to the sample content. */
export async function seedDiscussions({ members, groups }: SeedData): Promise<void> {
  const { docs } = await adminFirestore
    .collection(collections.posts.getPath())
    .orderBy('createdAt', 'desc')
    .get();
  const posts = parseDocuments(docs, postSchema).filter(({ deletedAt }) => deletedAt === null);
  const listReaderIds = ({ groupId, authorId }: Post): string[] =>
    difference(groups.find(({ id }) => id === groupId)?.memberIds ?? members.map(({ id }) => id), [
      ...TEST_LOGIN_IDS,
      authorId,
    ]);
  await Promise.all(
    posts
      .slice(0, REACTION_COUNTS.length)
      .map((post, index) =>
        storeReactions('post', post.id, listReaderIds(post).slice(0, REACTION_COUNTS[index])),
      ),
  );
  const runPost = posts.find(
    ({ groupId, authorId }) =>
      groupId === SAMPLE_GROUPS.trailRunners.id && authorId === TEST_LOGINS.member.id,
  );
  invariant(runPost, 'the member login has no sample post in Trail Runners');
  await Promise.all([seedReplies(runPost, listReaderIds(runPost)), seedEventComments()]);
}
