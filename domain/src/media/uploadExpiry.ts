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

/** A signed upload that `sweepUploads` has not yet found in a document. */
export const pendingUploadSchema = z.object({
  id: z.string(),
  memberId: z.string(),
  url: z.string(),
  createdAt: timestampSchema,
});
