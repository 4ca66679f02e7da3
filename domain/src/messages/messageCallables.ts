import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { channelIdSchema, idSchema } from '../id';

export const MESSAGE_ERROR_CODES = ['forward_unavailable'] as const;

export const messageReferenceSchema = z.object({
  channelId: channelIdSchema,
  messageId: idSchema,
});

export const messageCallables = {
  setMessagePinned: {
    access: 'active',
    input: messageReferenceSchema.extend({ isPinned: z.boolean() }),
    output: z.null(),
  },
  prepareForward: {
    access: 'active',
    /** `forwardId` is the id of the new message. Repeating it returns the same copies. */
    input: messageReferenceSchema.extend({ forwardId: idSchema }),
    /** The caller's copy of each object, by the reference of the original. */
    output: z.object({ copiedUrls: z.record(z.string(), z.string()) }),
  },
} satisfies CallableContracts;
