import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { contentPathSchema } from '../content';
import { MAX_FILE_SIZE_BYTES } from '../limits';
import { AVATAR_MIMES, mimeSchema } from './fileType';

export const MEDIA_ERROR_CODES = [
  'file_too_large',
  'file_empty',
  'file_unreadable',
  'unsupported_photo',
  'unsupported_video',
  'location_not_removed',
  'too_many_uploads',
  'upload_failed',
  'download_failed',
] as const;

export const MAX_UPLOAD_URLS_PER_HOUR = 300;
export const MAX_UPLOAD_BYTES_PER_HOUR = 2_000_000_000;
/** Every member's device downloads avatars, so they have a limit of their own. */
const MAX_AVATAR_SIZE_BYTES = 2_000_000;
export const MAX_DOWNLOAD_BATCH_SIZE = 50;
export const DOWNLOAD_URL_TTL_SECONDS = 3600;

const MAX_MEDIA_URL_LENGTH = 200;

const mediaUrlsSchema = z.array(z.string().max(MAX_MEDIA_URL_LENGTH)).max(MAX_DOWNLOAD_BATCH_SIZE);

function createSizeSchema(maxSizeBytes: number): z.ZodInt {
  return z.int().min(1, 'file_empty').max(maxSizeBytes, 'file_too_large');
}

export const mediaCallables = {
  createUploadUrl: {
    access: 'onboarding',
    input: z.discriminatedUnion('namespace', [
      z.object({
        namespace: z.literal('uploads'),
        mime: mimeSchema,
        sizeBytes: createSizeSchema(MAX_FILE_SIZE_BYTES),
      }),
      z.object({
        namespace: z.literal('avatars'),
        mime: z.enum(AVATAR_MIMES),
        sizeBytes: createSizeSchema(MAX_AVATAR_SIZE_BYTES),
      }),
    ]),
    output: z.object({
      url: z.string(),
      uploadUrl: z.string(),
      headers: z.record(z.string(), z.string()),
    }),
  },
  deleteUploads: {
    access: 'active',
    input: z.object({ urls: mediaUrlsSchema }),
    output: z.null(),
  },
  createDownloadUrls: {
    access: 'active',
    input: z.object({
      /** The documents whose attachments and cover to sign. */
      documentPaths: z
        .array(
          z.union([
            contentPathSchema,
            z.string().regex(/^(reports|groupReports|groups|events|scheduledNews)\/[\w-]{1,200}$/),
          ]),
        )
        .max(MAX_DOWNLOAD_BATCH_SIZE)
        .default([]),
      /** References that need no document: avatars, and the caller's own uploads. */
      urls: mediaUrlsSchema.default([]),
    }),
    /** Signed URLs by stable reference. What the caller may not read is absent. */
    output: z.object({ downloadUrls: z.record(z.string(), z.string()) }),
  },
} satisfies CallableContracts;
