import { HOUR_MS, MINUTE_MS, type Comment, type Post } from '@clubroom/domain';
import { difference } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { storeSampleAttachments } from '../media/samples/storeSamples';
import { TEST_LOGINS } from '../testLogins/testLogins';
import { SAMPLE_GROUPS } from './sampleGroups';
import { SAMPLE_POSTS, type SampleContent, type SamplePost } from './samplePosts';
import type { SeedData } from './SeedData';
import { storeFeedContent } from './storeFeedContent';

const COMMENT_INTERVAL_MS = 25 * MINUTE_MS;
const LOGIN_IDS = Object.values(TEST_LOGINS).map(({ id }) => id);

async function createContent(
  { author, text, attachments = [] }: SampleContent,
  memberIds: string[],
  createdAt: number,
): Promise<Omit<Comment, 'postId'>> {
  const authorId =
    typeof author === 'number' ? difference(memberIds, LOGIN_IDS)[author] : TEST_LOGINS[author].id;
  if (authorId === undefined)
    throw new RangeError(`author index ${author} exceeds the group's members`);
  return {
    id: randomUUID(),
    authorId,
    text,
    attachments: await storeSampleAttachments(authorId, attachments),
    createdAt,
    updatedAt: createdAt,
    editedAt: null,
    deletedAt: null,
  };
}

async function createThread(
  sample: SamplePost,
  { members, groups }: SeedData,
): Promise<(Post | Comment)[]> {
  const groupId = sample.group && SAMPLE_GROUPS[sample.group].id;
  const memberIds =
    groups.find(({ id }) => id === groupId)?.memberIds ?? members.map(({ id }) => id);
  const createdAt = Date.now() - sample.ageHours * HOUR_MS;
  const comments = await Promise.all(
    (sample.comments ?? []).map((comment, index) =>
      createContent(comment, memberIds, createdAt + (index + 1) * COMMENT_INTERVAL_MS),
    ),
  );
  const post: Post = {
    ...(await createContent(sample, memberIds, createdAt)),
    groupId,
    isNews: groupId === null,
    isPublicPreviewEnabled: groupId === null,
    commentCount: comments.length,
    editedAt: sample.isEdited ? createdAt : null,
    ...(sample.isOfficialNotice && { isOfficialNotice: true }),
    // A group's first member is its admin.
    ...(sample.isPinned && { pinnedAt: createdAt, pinnedBy: memberIds[0] }),
  };
  return [post, ...comments.map((comment) => ({ ...comment, postId: post.id }))];
}

export async function seedFeed(seedData: SeedData): Promise<void> {
  const threads = await Promise.all(SAMPLE_POSTS.map((sample) => createThread(sample, seedData)));
  await storeFeedContent(threads.flat());
}
