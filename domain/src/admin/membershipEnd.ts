import { z } from 'zod';

/** Why a membership of the organization ended. A suspension is a sanction, and ends none. */
export const endReasonSchema = z.enum(['lapsed', 'left', 'deceased']);

export type EndReason = z.infer<typeof endReasonSchema>;
