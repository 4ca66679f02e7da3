import {
  collections,
  DAY_MS,
  getDefaultPublishTime,
  HOUR_MS,
  MINUTE_MS,
  type Comment,
  type Post,
} from '@clubroom/domain';
import { difference } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { storeSampleAttachments, storeSampleCover } from '../media/samples/storeSamples';
import { TEST_LOGIN_IDS, TEST_LOGINS } from '../testLogins/testLogins';
import { SAMPLE_GROUPS } from './sampleGroups';
import { SAMPLE_POSTS, type SampleContent, type SamplePost } from './samplePosts';
import type { SeedData } from './SeedData';
import { storeFeedContent } from './storeFeedContent';
import { writeDocuments } from './writeDocuments';

const COMMENT_INTERVAL_MS = 25 * MINUTE_MS;
const NEWS_AUTHOR_ID = TEST_LOGINS.organizationAdmin.id;

async function createContent(
  { author, text, attachments = [] }: SampleContent,
  memberIds: string[],
  createdAt: number,
): Promise<Omit<Comment, 'postId'>> {
  const authorId =
    typeof author === 'number'
      ? difference(memberIds, TEST_LOGIN_IDS)[author]
      : TEST_LOGINS[author].id;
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
    ...(sample.headline && { headline: sample.headline }),
    ...(sample.coverScene && { cover: await storeSampleCover(NEWS_AUTHOR_ID, sample.coverScene) }),
    // A group's first member is its admin.
    ...(sample.isPinned && {
      pinnedAt: createdAt,
      pinnedBy: groupId ? memberIds[0] : NEWS_AUTHOR_ID,
    }),
  };
  return [post, ...comments.map((comment) => ({ ...comment, postId: post.id }))];
}

async function storeScheduledNews(): Promise<void> {
  const now = new Date();
  const news = {
    authorId: NEWS_AUTHOR_ID,
    headline: 'Bookings open for the summer camp',
    cover: await storeSampleCover(NEWS_AUTHOR_ID, 'campfire'),
    text: 'Three nights by the lake, with room for forty tents. Families are welcome.',
    attachments: [],
    isOfficialNotice: false,
    isPublicPreviewEnabled: false,
    publishAt: new Date(getDefaultPublishTime(now.getTime() + 2 * DAY_MS)),
    holdReason: null,
    createdAt: now,
    updatedAt: now,
    editedAt: null,
    deletedAt: null,
  };
  await writeDocuments([[collections.scheduledNews.getDocumentPath(randomUUID()), news]]);
}

export async function seedFeed(seedData: SeedData): Promise<void> {
  const threads = await Promise.all(SAMPLE_POSTS.map((sample) => createThread(sample, seedData)));
  await storeFeedContent(threads.flat());
  await storeScheduledNews();
}
