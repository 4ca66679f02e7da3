import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { writePolicySchema } from '../groups/group';
import { idSchema } from '../id';
import { groupPauseSchema, sanctionFormSchema } from './sanction';
import { WRITE_POLICY_FIELDS } from './writeRestriction';

export const MODERATION_ERROR_CODES = [
  'reason_required',
  'writing_paused',
  'sanction_requires_admin',
  'sanction_requires_member',
] as const;

const sanctionTargetSchema = z.object({ groupId: idSchema, memberId: idSchema });
const pausedMemberSchema = groupPauseSchema.extend({ memberId: z.string() });

export type SanctionTarget = z.infer<typeof sanctionTargetSchema>;
export type PausedMember = z.infer<typeof pausedMemberSchema>;

export const moderationCallables = {
  setGroupWritePolicy: {
    access: 'active',
    input: z.object({
      groupId: idSchema,
      field: z.enum(WRITE_POLICY_FIELDS),
      policy: writePolicySchema,
    }),
    output: z.null(),
  },
  /** Counts what `sanctionMember` would remove. */
  countRecentContent: {
    access: 'active',
    input: sanctionTargetSchema,
    output: z.array(z.object({ kind: z.enum(['message', 'post', 'comment']), count: z.number() })),
  },
  sanctionMember: {
    access: 'active',
    input: sanctionTargetSchema.extend({ ...sanctionFormSchema.shape, idempotencyKey: idSchema }),
    output: z.null(),
  },
  acknowledgeSanction: {
    access: 'active',
    input: z.object({ sanctionId: idSchema }),
    output: z.null(),
  },
  listPausedMembers: {
    access: 'active',
    input: z.object({ groupId: idSchema }),
    output: z.array(pausedMemberSchema),
  },
  endGroupPause: { access: 'active', input: sanctionTargetSchema, output: z.null() },
  /** Without `shouldRemoveContent`, the report is dismissed. */
  resolveGroupReport: {
    access: 'active',
    input: z.object({ groupId: idSchema, reportId: idSchema, shouldRemoveContent: z.boolean() }),
    output: z.null(),
  },
} satisfies CallableContracts;
