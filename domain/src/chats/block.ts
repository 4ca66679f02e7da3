import { z } from 'zod';

export const blockSchema = z.object({ memberId: z.string(), blockedMemberId: z.string() });

export type Block = z.infer<typeof blockSchema>;

export function getBlockPath(memberId: string, blockedMemberId: string): string {
  return `blocks/${memberId}_${blockedMemberId}`;
}
