import { z } from 'zod';
import type { CallableContracts } from '../callableContract';

export const chatCallables = {
  repairChannel: {
    access: 'active',
    input: z.object({ channelId: z.string().regex(/^[\w-]{36,76}$/) }),
    output: z.null(),
  },
} satisfies CallableContracts;
