import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { contentPathSchema } from '../content';

export const feedCallables = {
  removeContent: {
    access: 'active',
    input: z.object({ documentPath: contentPathSchema }),
    output: z.null(),
  },
} satisfies CallableContracts;
