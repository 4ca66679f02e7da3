import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { contentPathSchema } from '../content';

export const feedCallables = {
  removeContent: {
    access: 'active',
    input: z.object({ documentPath: contentPathSchema }),
    output: z.null(),
  },
  /** Gives the outbox what a device cannot know: the server's clock and the current pause. */
  getWriteStatus: {
    access: 'active',
    input: z.object({}),
    output: z.object({ serverTimeMs: z.number(), writingPausedUntil: z.number().nullable() }),
  },
} satisfies CallableContracts;
