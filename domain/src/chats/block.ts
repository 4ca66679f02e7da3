import { z } from 'zod';

export const blockSchema = z.object({ memberId: z.string(), blockedMemberId: z.string() });
