import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { z } from 'zod';
import { MINUTE_MS } from '../time';
import { thumbhashSchema } from './thumbhash';

/** In stored order: the rules have no loops, so they check a kind at the indexes that it can have. */
const ATTACHMENT_KINDS = ['voice', 'photo', 'video', 'file'] as const;

export const MAX_VOICE_DURATION_MS = 5 * MINUTE_MS;
export const WAVEFORM_LENGTH = 48;
export const MAX_WAVEFORM_LEVEL = 100;

export const attachmentSchema = z.object({
  id: z.string(),
  kind: z.enum(ATTACHMENT_KINDS),
  url: z.string(),
  mime: z.string(),
  sizeBytes: z.number(),
  fileName: z.string(),
  order: z.number(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  thumbnailUrl: z.string().nullable(),
  thumbhash: thumbhashSchema,
  /** Only a voice message has a duration and a waveform. */
  durationMs: z.int().positive().max(MAX_VOICE_DURATION_MS).optional(),
  waveform: z.array(z.int().min(0).max(MAX_WAVEFORM_LEVEL)).max(WAVEFORM_LENGTH).optional(),
});

/** The length of the longest file name and media type. */
const boundedStringSchema = z.string().max(255);
const dimensionSchema = z.number().positive().nullable().catch(null);

export const boundedAttachmentSchema = attachmentSchema.extend({
  id: boundedStringSchema,
  url: boundedStringSchema,
  mime: boundedStringSchema,
  fileName: boundedStringSchema,
  thumbnailUrl: boundedStringSchema.nullable(),
  width: dimensionSchema,
  height: dimensionSchema,
});

/**
 * Parses stored attachments, and omits the malformed, oversized and repeated ones. The rules cannot
 * check them, and failing the whole document would hide it from readers and moderators.
 */
export const attachmentListSchema = z.array(z.unknown()).transform((entries) =>
  uniqBy(
    entries.flatMap((entry) => boundedAttachmentSchema.safeParse(entry).data ?? []),
    ({ id }) => id,
  ),
);

/** An attachment of a draft or queued message. `url` is null until its upload completes. */
export const draftAttachmentSchema = attachmentSchema.extend({
  url: z.string().nullable(),
  localUri: z.string().nullable(),
  /** Epoch ms on the device's clock. Absent unless this device uploaded `url`. */
  uploadedAt: z.number().optional(),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type DraftAttachment = z.infer<typeof draftAttachmentSchema>;
/** An attachment to display. In queued content it still has its `localUri`. */
export type StoredAttachment = Attachment & { localUri?: string | null };
export type AttachmentKind = Attachment['kind'];
export type AttachmentOwnerType = 'post' | 'comment' | 'message' | 'event';

export const ATTACHMENT_LIMITS: Record<AttachmentOwnerType, Record<AttachmentKind, number>> = {
  post: { voice: 0, photo: 10, video: 1, file: 5 },
  message: { voice: 1, photo: 10, video: 1, file: 5 },
  comment: { voice: 0, photo: 4, video: 0, file: 0 },
  event: { voice: 0, photo: 0, video: 0, file: 10 },
};

/** Returns how many more attachments of `kind` fit beside `attachments`. */
export function getRemainingAttachmentCount(
  ownerType: AttachmentOwnerType,
  attachments: readonly { kind: AttachmentKind }[],
  kind: AttachmentKind,
): number {
  const count = attachments.filter((attachment) => attachment.kind === kind).length;
  return Math.max(ATTACHMENT_LIMITS[ownerType][kind] - count, 0);
}

/** Sorts `attachments` by kind, stably, and sets each `order` to its index. */
export function orderAttachments<T extends Pick<Attachment, 'kind' | 'order'>>(
  attachments: readonly T[],
): T[] {
  return sortBy(attachments, [({ kind }) => ATTACHMENT_KINDS.indexOf(kind)]).map(
    (attachment, order) => ({ ...attachment, order }),
  );
}

/** Returns `drafts` in their stored form. Throws if the `url` of one is still null. */
export function toAttachments(drafts: readonly DraftAttachment[]): Attachment[] {
  return orderAttachments(drafts.map((draft) => attachmentSchema.parse(draft)));
}

export function toDraftAttachments(attachments: readonly Attachment[]): DraftAttachment[] {
  return attachments.map((attachment) => ({ ...attachment, localUri: null }));
}

/** Returns `drafts` for display. Until an upload completes, the local file stands in for its `url`. */
export function toDisplayAttachments(drafts: readonly DraftAttachment[]): StoredAttachment[] {
  return drafts.map((draft) => ({ ...draft, url: draft.url ?? draft.localUri ?? '' }));
}

/** Returns true if `url` is a file on this device. Parsing removes `localUri` from server data. */
export function isLocalAttachment({ url, localUri }: StoredAttachment): boolean {
  return url === localUri;
}
