import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { emailSchema } from '../email';
import { idSchema } from '../id';
import { MAX_MEMBER_COUNT } from '../limits';
import { createTextSchema } from '../text';
import { adminCallables } from './adminCallables';
import { endReasonSchema, renewalSettingsSchema } from './membershipTerm';

const entrySelectionSchema = z.object({
  entryIds: z.array(idSchema).min(1).max(MAX_MEMBER_COUNT),
});

export const lifecycleCallables = {
  endMemberships: {
    access: 'organizationAdmin',
    isBulk: true,
    input: entrySelectionSchema.extend({
      endReason: endReasonSchema,
      successors: adminCallables.suspendMembers.input.shape.successors,
    }),
    output: z.null(),
  },
  restoreMemberships: {
    access: 'organizationAdmin',
    isBulk: true,
    input: entrySelectionSchema,
    output: z.null(),
  },
  sendRenewalReminders: {
    access: 'organizationAdmin',
    input: entrySelectionSchema.extend({ message: createTextSchema() }),
    output: z.null(),
  },
  saveRenewalSettings: {
    access: 'organizationAdmin',
    input: renewalSettingsSchema,
    output: z.null(),
  },
  moveAccount: {
    access: 'organizationAdmin',
    isBulk: true,
    input: z.object({ memberId: idSchema, email: emailSchema }),
    output: z.null(),
  },
} satisfies CallableContracts;
