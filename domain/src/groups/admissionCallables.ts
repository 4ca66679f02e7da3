import { z } from 'zod';
import { editBaselineSchema, type CallableContracts } from '../callableContract';
import { idSchema } from '../id';
import { admissionSettingsSchema, joinApplicationSchema } from './admission';
import { groupInvitationOptionsSchema, groupPreviewSchema } from './groupInvitation';

export const ADMISSION_ERROR_CODES = [
  'answer_required',
  'application_outdated',
  'group_invitation_unusable',
  'group_invitation_limit_reached',
] as const;

export const admissionCallables = {
  saveAdmissionSettings: {
    access: 'active',
    input: admissionSettingsSchema.extend({ groupId: idSchema, baseline: editBaselineSchema }),
    output: z.null(),
  },
  createGroupInvitation: {
    access: 'active',
    input: groupInvitationOptionsSchema.extend({ groupId: idSchema, idempotencyKey: idSchema }),
    output: z.object({ invitationId: z.string() }),
  },
  revokeGroupInvitation: {
    access: 'active',
    input: z.object({ groupId: idSchema, invitationId: idSchema }),
    output: z.null(),
  },
  previewGroupInvitation: {
    access: 'active',
    input: z.object({ secret: idSchema }),
    /** Null for every invitation that would not admit the caller, whatever the cause. */
    output: z.object({ group: groupPreviewSchema.nullable() }),
  },
  acceptGroupInvitation: {
    access: 'active',
    input: joinApplicationSchema.pick({ acceptedRules: true }).extend({ secret: idSchema }),
    output: z.null(),
  },
} satisfies CallableContracts;
