import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { idSchema } from '../id';
import { eventMessageTextSchema } from './eventMessage';

const eventInputSchema = z.object({ eventId: idSchema });

/** Each requires a caller who manages the event. */
export const rsvpCallables = {
  setCheckIn: {
    access: 'active',
    input: eventInputSchema.extend({ memberId: idSchema, isCheckedIn: z.boolean() }),
    output: z.null(),
  },
  exportRsvps: {
    access: 'active',
    input: eventInputSchema,
    output: z.object({ text: z.string() }),
  },
  sendEventMessage: {
    access: 'active',
    input: eventInputSchema.extend({ idempotencyKey: idSchema, text: eventMessageTextSchema }),
    output: z.null(),
  },
  deleteEventMessage: {
    access: 'active',
    input: eventInputSchema.extend({ eventMessageId: idSchema }),
    output: z.null(),
  },
} satisfies CallableContracts;
