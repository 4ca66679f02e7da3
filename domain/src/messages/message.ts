import { z } from 'zod';
import { contentSchema } from '../content';

export const messageSchema = contentSchema.extend({
  channelId: z.string(),
  senderId: z.string(),
  replyToId: z.string().nullable(),
  isForwarded: z.literal(true).optional(),
  reactionCounts: z.record(z.string(), z.number()).default({}),
});

export type Message = z.infer<typeof messageSchema>;
