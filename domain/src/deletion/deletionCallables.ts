import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { idSchema } from '../id';

export const DELETION_ERROR_CODES = ['deletion_started', 'confirmation_undelivered'] as const;

export const deletionCallables = {
  requestDeletion: {
    access: 'active',
    input: z.object({ shouldDeleteContent: z.boolean() }),
    output: z.null(),
  },
  cancelDeletion: { access: 'active', input: z.object({}), output: z.null() },
  completeDeletion: {
    access: 'organizationAdmin',
    isBulk: true,
    input: z.object({ memberId: idSchema }),
    output: z.null(),
  },
  /** Public because a deleted member has no session. An unknown id is treated like a current one. */
  getDeletionStatus: {
    access: 'public',
    input: z.object({ memberId: idSchema }),
    output: z.object({ isDeleted: z.boolean() }),
  },
} satisfies CallableContracts;
