import { z } from 'zod';

export const blockSchema = z.object({ memberId: z.string(), blockedMemberId: z.string() });

export type Block = z.infer<typeof blockSchema>;
