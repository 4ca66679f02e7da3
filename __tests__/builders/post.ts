import type { Comment, Content, Post } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';

function buildContent({ createdAt = Date.now() }: Partial<Content>) {
  const id = randomUUID();
  return {
    id,
    authorId: randomUUID(),
    text: `Text ${id}`,
    attachments: [],
    createdAt,
    updatedAt: createdAt,
    editedAt: null,
    deletedAt: null,
  };
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  const { groupId = randomUUID() } = overrides;
  return {
    ...buildContent(overrides),
    groupId,
    isNews: groupId === null,
    isPublicPreviewEnabled: false,
    commentCount: 0,
    ...overrides,
  };
}

export function buildComment(overrides: Partial<Comment> = {}): Comment {
  return {
    ...buildContent(overrides),
    ...(!overrides.eventId && { postId: randomUUID() }),
    ...overrides,
  };
}
