import { z } from 'zod';
import { timestampSchema } from '../time';

export const groupVisibilitySchema = z.enum(['public', 'request', 'hidden']);

export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  visibility: groupVisibilitySchema,
  chatChannelId: z.string(),
  createdBy: z.string(),
  memberCount: z.number(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type GroupVisibility = z.infer<typeof groupVisibilitySchema>;
export type Group = z.infer<typeof groupSchema>;
