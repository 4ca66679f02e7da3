import { z } from 'zod';

/** A UUID. It contains neither `/` nor `_`, so it is safe in paths and composite document ids. */
export const idSchema = z.guid();

/** The id of a group, or a prefix followed by one or two UUIDs. */
export const channelIdSchema = z.string().regex(/^[\w-]{36,76}$/);
