import { z } from 'zod';
import { contentSchema } from '../content';

export const postSchema = contentSchema.extend({
  authorId: z.string(),
  groupId: z.string().nullable(),
  isNews: z.boolean(),
  isPublicPreviewEnabled: z.boolean(),
  commentCount: z.number(),
});

export const commentSchema = contentSchema.extend({
  postId: z.string(),
  authorId: z.string(),
});

export type Post = z.infer<typeof postSchema>;
export type Comment = z.infer<typeof commentSchema>;
