import { z } from 'zod';
import { timestampSchema } from './time';

export const rateLimitSchema = z.object({ count: z.number(), expiresAt: timestampSchema });
