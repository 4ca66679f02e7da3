import { z } from 'zod';
import { collections } from './collections';
import { contentTextSchema } from './content';
import { threadFieldsSchema } from './feed/thread';
import { draftAttachmentSchema, orderAttachments } from './media/attachment';
import { listMentionIds } from './mentions';
import { newsFieldsSchema } from './news/news';
import { pollInputSchema } from './polls/pollInput';

/** Accepts the draft of a post, comment or message that is within the limit and not empty. */
export const contentInputSchema = z
  .object({
    text: contentTextSchema,
    attachments: z.array(draftAttachmentSchema).overwrite(orderAttachments),
    poll: pollInputSchema.nullish(),
  })
  .refine(({ text, attachments, poll }) => text !== '' || (attachments.length > 0 && !poll))
  .refine(({ attachments }) => attachments[0]?.kind !== 'voice' || attachments.length === 1);

/** The destination of new content, with the fields that only its kind has. */
export const contentDestinationSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('post'),
    /** Null for news. */
    groupId: z.string().nullable(),
    isPublicPreviewEnabled: z.boolean(),
    isOfficialNotice: z.literal(true).optional(),
    ...newsFieldsSchema.shape,
  }),
  threadFieldsSchema.extend({ kind: z.literal('comment'), replyToId: z.string().optional() }),
  z.object({
    kind: z.literal('message'),
    channelId: z.string(),
    replyToId: z.string().nullable(),
    isForwarded: z.literal(true).optional(),
  }),
]);

export type ContentInput = z.infer<typeof contentInputSchema>;
export type ContentDestination = z.infer<typeof contentDestinationSchema>;

export function getDestinationPath(destination: ContentDestination): string {
  return destination.kind === 'message'
    ? collections.messages.getPath(destination.channelId)
    : collections[`${destination.kind}s`].getPath();
}

function getDestinationFields(
  destination: ContentDestination,
  memberId: string,
): Record<string, unknown> {
  const { kind, ...fields } = destination;
  switch (kind) {
    case 'post':
      return {
        ...fields,
        authorId: memberId,
        isNews: destination.groupId === null,
        commentCount: 0,
      };
    case 'comment':
      return { ...fields, authorId: memberId };
    case 'message':
      return { ...fields, senderId: memberId };
  }
}

/** Returns the stored fields of new content, apart from what its author entered. */
export function getCreationFields(
  destination: ContentDestination,
  memberId: string,
  createdAt: unknown,
): Record<string, unknown> {
  const times = { createdAt, updatedAt: createdAt, editedAt: null, deletedAt: null };
  return { ...getDestinationFields(destination, memberId), ...times };
}

export function getMentionFields(text: string): { mentionIds?: string[] } {
  const mentionIds = listMentionIds(text);
  return mentionIds.length > 0 ? { mentionIds } : {};
}

/** Returns the update that soft-deletes content, from two sentinels of either Firebase SDK. */
export function getRemovalFields<TSentinel>(
  serverTimestamp: TSentinel,
  fieldDeletion: TSentinel,
): Record<string, TSentinel | string | never[]> {
  return {
    text: '',
    mentionIds: fieldDeletion,
    attachments: [],
    headline: fieldDeletion,
    cover: fieldDeletion,
    poll: fieldDeletion,
    pollTally: fieldDeletion,
    deletedAt: serverTimestamp,
    updatedAt: serverTimestamp,
  };
}
