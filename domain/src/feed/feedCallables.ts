import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { contentPathSchema } from '../content';
import { idSchema } from '../id';
import { threadKeySchema } from './thread';

export const feedCallables = {
  removeContent: {
    access: 'active',
    input: z.object({ documentPath: contentPathSchema }),
    output: z.null(),
  },
  /** Stores the tally of an anonymous poll. Does nothing before its `closesAt`, or a second time. */
  publishPollResult: {
    access: 'active',
    input: z.object({ documentPath: contentPathSchema }),
    output: z.null(),
  },
  setCommentsClosed: {
    access: 'active',
    input: threadKeySchema.extend({ id: idSchema, isClosed: z.boolean() }),
    output: z.null(),
  },
  /** Returns the server's time and the caller's `writingPausedUntil`, for the outbox. */
  getWriteStatus: {
    access: 'active',
    input: z.object({}),
    output: z.object({ serverTimeMs: z.number(), writingPausedUntil: z.number().nullable() }),
  },
} satisfies CallableContracts;
