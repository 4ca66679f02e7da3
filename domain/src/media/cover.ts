import { z } from 'zod';
import { parseMediaUrl } from './mediaUrl';
import { thumbhashSchema } from './thumbhash';

const uploadUrlSchema = z.string().refine((url) => parseMediaUrl(url)?.namespace === 'uploads');

export const coverSchema = z.object({
  url: uploadUrlSchema,
  thumbnailUrl: uploadUrlSchema.nullable(),
  thumbhash: thumbhashSchema,
});

export type Cover = z.infer<typeof coverSchema>;
