import { z } from 'zod';
import { draftAttachmentSchema } from '../media/attachment';
import { messageSchema } from './message';

export const outboxMessageSchema = messageSchema
  .pick({ id: true, channelId: true, senderId: true, text: true, replyToId: true })
  .extend({
    attachments: z.array(draftAttachmentSchema),
    /** Epoch ms, strictly increasing within an outbox even if the device clock moves back. */
    queuedAt: z.number(),
    /** The channel's `updatedAt` when the message was queued. Absent for a new chat. */
    channelUpdatedAt: z.number().optional(),
    status: z.enum(['pending', 'failed', 'sent']),
  });

export type OutboxMessage = z.infer<typeof outboxMessageSchema>;
