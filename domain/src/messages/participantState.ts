import { z } from 'zod';
import { SECOND_MS, timestampSchema } from '../time';

/** The minimum interval between two writes of `typingAt`. */
export const TYPING_THROTTLE_MS = 8 * SECOND_MS;
/** The time that one write of `typingAt` shows the indicator. */
export const TYPING_TIMEOUT_MS = 11 * SECOND_MS;

export const participantStateSchema = z.object({
  /** The participant's member id. */
  id: z.string(),
  /** `createdAt` of the newest message that the participant has read. */
  readAt: timestampSchema.nullable().default(null),
  typingAt: timestampSchema.nullable().default(null),
});

export type ParticipantState = z.infer<typeof participantStateSchema>;
