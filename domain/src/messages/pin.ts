import { z } from 'zod';
import { timestampSchema } from '../time';

export const MAX_PIN_COUNT = 3;
export const MAX_PIN_CHANGES_PER_HOUR = 60;

/** `createdAt` is the message's, so that a device can apply its history start. */
export const pinSchema = z.object({ messageId: z.string(), createdAt: timestampSchema });

export type Pin = z.infer<typeof pinSchema>;
