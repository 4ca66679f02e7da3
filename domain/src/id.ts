import { z } from 'zod';

/** A UUID. It contains neither `/` nor `_`, so it is safe in paths and composite document ids. */
export const idSchema = z.guid();
