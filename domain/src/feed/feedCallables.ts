import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { contentPathSchema } from '../content';

export const FEED_ERROR_CODES = [] as const;

export const feedCallables = {
  removeContent: {
    access: 'active',
    input: z.object({ documentPath: contentPathSchema }),
    output: z.null(),
  },
} satisfies CallableContracts;
