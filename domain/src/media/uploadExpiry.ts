import { z } from 'zod';
import { DAY_MS, timestampSchema } from '../time';
import type { DraftAttachment } from './attachment';

/** A device uploads an unsent attachment again after this long. */
export const UPLOAD_LIFETIME_MS = 30 * DAY_MS;

/** The server keeps an unreferenced upload this long. The margin covers changes of a device's clock. */
export const UPLOAD_RETENTION_MS = UPLOAD_LIFETIME_MS + 15 * DAY_MS;

/** Returns true if the server may soon delete the objects of the unsent `attachment`. */
export function isUploadExpired({ uploadedAt }: DraftAttachment, nowMs: number): boolean {
  return uploadedAt !== undefined && nowMs - uploadedAt > UPLOAD_LIFETIME_MS;
}

/** An object that may be unreferenced: a signed upload, or one that has lost a reference. */
export const pendingUploadSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  url: z.string(),
  /** The time of the upload. Unknown for an object that is pending for the second time. */
  createdAt: timestampSchema.default(0),
  /** True once a post, comment or message has carried it. */
  isPublished: z.boolean().default(false),
  /** When it last lost a reference. Unless another remains, it is deleted without delay. */
  releasedAt: timestampSchema.optional(),
});

export type PendingUpload = z.infer<typeof pendingUploadSchema>;
