import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { idSchema } from '../id';

const MAX_TOKEN_LENGTH = 2000;

/** The native APNs or FCM token of one installation. */
export const pushDeviceSchema = z.object({
  token: z.string().min(1).max(MAX_TOKEN_LENGTH, 'too_long'),
  platform: z.enum(['ios', 'android']),
  /** True while the system shows none of the app's notifications. */
  isPermissionMissing: z.boolean().optional(),
});

export type PushDevice = z.infer<typeof pushDeviceSchema>;

export const pushCallables = {
  registerDeviceToken: { access: 'active', input: pushDeviceSchema, output: z.null() },
  // Public because a sign-out while offline completes without a session. The token is the proof.
  unregisterDeviceToken: {
    access: 'public',
    input: pushDeviceSchema.pick({ token: true }).extend({ memberId: idSchema }),
    output: z.null(),
  },
} satisfies CallableContracts;
