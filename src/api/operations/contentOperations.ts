import {
  collections,
  contentDestinationSchema,
  draftAttachmentSchema,
  getCreationFields,
  getDestinationPath,
  getMentionFields,
  getPollId,
  getRemovalFields,
  headlineSchema,
  messageReferenceSchema,
  newsFieldsSchema,
  pollSchema,
  pollVoteSchema,
  reactionSchema,
  toAttachments,
  UPLOAD_LIFETIME_MS,
  type Poll,
} from '@clubroom/domain';
import { omitBy } from 'es-toolkit/object/omitBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { isUndefined } from 'es-toolkit/predicate/isUndefined';
import {
  deleteDoc,
  deleteField,
  doc,
  serverTimestamp,
  setDoc,
  updateDoc,
  type DocumentData,
} from 'firebase/firestore';
import { z } from 'zod';
import type { AppServices } from '../../services/AppServices';
import { invokeCallable } from '../../services/firebase/invokeCallable';
import { toTimestamp } from '../core/documents';
import { getReactionScope } from '../reactionPaths';
import { defineOperation, readStoredDocument } from './defineOperation';

const creationSchema = z.object({
  id: z.string(),
  destination: contentDestinationSchema,
  text: z.string(),
  attachments: z.array(draftAttachmentSchema),
  poll: pollSchema.nullish(),
  /** For a message, the channel's `updatedAt` when it was queued. Absent for a new chat. */
  channelUpdatedAt: z.number().optional(),
  /** See `Draft.attemptedContentId`. */
  attemptedContentId: z.string().nullish(),
  /** The original of a forward. Until `copiedAt` (epoch ms), `attachments` name its objects. */
  forwardSource: messageReferenceSchema.extend({ copiedAt: z.number().nullable() }).optional(),
});

/** An absent field stays as it is stored. */
const changesSchema = z
  .object({
    text: z.string(),
    attachments: z.array(draftAttachmentSchema),
    isPublicPreviewEnabled: z.boolean(),
    ...newsFieldsSchema.shape,
  })
  .partial();

export type ContentCreation = z.infer<typeof creationSchema>;
type ContentChanges = z.infer<typeof changesSchema>;

/** Returns false for a change of the public link alone, which does not set `editedAt`. */
export function isVisibleEdit({ headline, cover, text, attachments }: ContentChanges): boolean {
  return ![headline, cover, text, attachments].every(isUndefined);
}

function toStoredFields(changes: ContentChanges): object {
  const { cover, text, isPublicPreviewEnabled } = changes;
  const headline = changes.headline && headlineSchema.parse(changes.headline);
  const attachments = changes.attachments && toAttachments(changes.attachments);
  return omitBy({ headline, cover, text, attachments, isPublicPreviewEnabled }, isUndefined);
}

function hasFields(document: DocumentData, fields: object): boolean {
  return Object.entries(fields).every(([name, value]) => isEqual(document[name], value));
}

function getCreationPath({ destination, id }: ContentCreation): string {
  return `${getDestinationPath(destination)}/${id}`;
}

function getCollectionPath({ documentPath }: { documentPath: string }): string {
  return documentPath.slice(0, documentPath.lastIndexOf('/'));
}

/**
 * If `attemptedContentId` was published, an identical creation takes that id and so is not repeated.
 * A different one expires its uploads, because deleting either content would delete shared objects.
 */
async function resolveAttemptedContent(
  { firebase }: AppServices,
  payload: ContentCreation,
): Promise<ContentCreation> {
  const { attemptedContentId, ...creation } = payload;
  if (!attemptedContentId) return payload;
  const { destination, attachments } = creation;
  const attempt = { ...creation, id: attemptedContentId };
  const document = await readStoredDocument(doc(firebase.firestore, getCreationPath(attempt)));
  if (document === null) return creation;
  const groupId = destination.kind === 'post' ? destination.groupId : undefined;
  return !creation.poll && hasFields(document, { ...toStoredFields(creation), groupId })
    ? attempt
    : { ...creation, attachments: attachments.map((file) => ({ ...file, uploadedAt: 0 })) };
}

/** Replaces a forward's references with the member's own copies, which expire like any upload. */
async function copyForwardedFiles(
  services: AppServices,
  creation: ContentCreation,
): Promise<ContentCreation> {
  const { id: forwardId, forwardSource, attachments } = creation;
  if (forwardSource === undefined) return creation;
  const { copiedAt, ...source } = forwardSource;
  if (copiedAt !== null && Date.now() - copiedAt < UPLOAD_LIFETIME_MS) return creation;
  const { copiedUrls } = await invokeCallable(services.firebase, 'prepareForward', {
    ...source,
    forwardId,
  });
  const getCopy = (url: string | null): string | null => url && (copiedUrls[url] ?? url);
  return {
    ...creation,
    forwardSource: { ...source, copiedAt: Date.now() },
    attachments: attachments.map((file) => ({
      ...file,
      url: getCopy(file.url),
      thumbnailUrl: getCopy(file.thumbnailUrl),
    })),
  };
}

function toStoredPoll(poll: Poll): object {
  return { ...poll, closesAt: poll.closesAt === null ? null : toTimestamp(poll.closesAt) };
}

/** The target of each is the content's collection, so a change never overtakes the creation. */
export const contentOperations = {
  createContent: defineOperation({
    schema: creationSchema,
    getPath: getCreationPath,
    getTarget: ({ destination }) => getDestinationPath(destination),
    prepare: async (services, creation) =>
      copyForwardedFiles(services, await resolveAttemptedContent(services, creation)),
    write: (reference, creation, memberId) =>
      setDoc(reference, {
        ...getCreationFields(creation.destination, memberId, serverTimestamp()),
        ...toStoredFields(creation),
        ...(!creation.forwardSource && getMentionFields(creation.text)),
        ...(creation.poll && { poll: toStoredPoll(creation.poll) }),
      }),
    isApplied: () => true,
  }),

  editContent: defineOperation({
    schema: changesSchema.extend({ documentPath: z.string() }),
    getPath: ({ documentPath }) => documentPath,
    getTarget: getCollectionPath,
    write: (reference, changes) =>
      updateDoc(reference, {
        ...toStoredFields(changes),
        ...(changes.text !== undefined && {
          mentionIds: deleteField(),
          ...getMentionFields(changes.text),
        }),
        ...(isVisibleEdit(changes) && { editedAt: serverTimestamp() }),
        updatedAt: serverTimestamp(),
      }),
    isApplied: (document, changes) => hasFields(document, toStoredFields(changes)),
  }),

  setVote: defineOperation({
    schema: z.object({
      documentPath: z.string(),
      /** Empty to withdraw the vote. */
      optionIndexes: pollVoteSchema.shape.optionIndexes,
      /** The vote that the tally of the content's version `contentUpdatedAt` includes. */
      previousIndexes: pollVoteSchema.shape.optionIndexes,
      contentUpdatedAt: z.number(),
    }),
    getPath: ({ documentPath }, memberId) =>
      collections.pollVotes.getDocumentPath(memberId, getPollId(documentPath)),
    getTarget: getCollectionPath,
    write: (reference, { documentPath, optionIndexes }, memberId) =>
      optionIndexes.length === 0
        ? deleteDoc(reference)
        : setDoc(reference, { documentPath, memberId, optionIndexes, votedAt: serverTimestamp() }),
    isApplied: (vote, { optionIndexes }) => isEqual(vote.optionIndexes, optionIndexes),
  }),

  deleteContent: defineOperation({
    schema: z.object({ documentPath: z.string() }),
    getPath: ({ documentPath }) => documentPath,
    getTarget: getCollectionPath,
    write: (reference) => updateDoc(reference, getRemovalFields(serverTimestamp(), deleteField())),
    isApplied: ({ deletedAt }) => deletedAt !== null,
  }),

  setReaction: defineOperation({
    schema: z.object({
      documentPath: z.string(),
      /** Null removes the reaction. */
      emoji: reactionSchema.shape.emoji.nullable(),
      /** The reaction that the counts of the message's version `contentUpdatedAt` include. */
      previousEmoji: reactionSchema.shape.emoji.nullable(),
      contentUpdatedAt: z.number(),
    }),
    getPath: ({ documentPath }, memberId) =>
      getReactionScope(documentPath).getDocumentPath(memberId),
    getTarget: getCollectionPath,
    write: (reference, { documentPath, emoji }, memberId) => {
      if (emoji === null) return deleteDoc(reference);
      const { idField, contentId } = getReactionScope(documentPath);
      return setDoc(reference, { [idField]: contentId, memberId, emoji });
    },
    isApplied: (reaction, { emoji }) => reaction.emoji === emoji,
  }),
};
