import { z } from 'zod';
import { createTextSchema } from '../text';
import { timestampSchema } from '../time';

export const MAX_EVENT_MESSAGES_PER_HOUR = 10;
/** How many of the newest messages an event shows, and a report copies. */
export const MAX_EVENT_MESSAGE_COUNT = 20;

export const eventMessageTextSchema = createTextSchema().min(1);

/** From an organizer to the members whose RSVP is `going` or `maybe`. */
export const eventMessageSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  authorId: z.string(),
  text: z.string(),
  createdAt: timestampSchema,
});

export type EventMessage = z.infer<typeof eventMessageSchema>;
