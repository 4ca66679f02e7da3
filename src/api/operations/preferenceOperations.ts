import {
  channelSchema,
  collections,
  getThreadFields,
  threadKeySchema,
  rsvpSchema,
  type MemberSettingsChanges,
} from '@clubroom/domain';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { deleteDoc, doc, getDocFromServer, serverTimestamp, setDoc } from 'firebase/firestore';
import { z } from 'zod';
import { toTimestamp } from '../core/documents';
import { withTimeout } from '../core/withTimeout';
import { mergeChatPref } from '../mergeChatPref';
import { readWriteStatus } from '../network.api';
import { defineOperation, readStoredDocument } from './defineOperation';

function getChatPrefPath({ channelId }: { channelId: string }, memberId: string): string {
  return collections.chatPrefs.getDocumentPath(memberId, channelId);
}

export const preferenceOperations = {
  setRsvp: defineOperation({
    schema: rsvpSchema.pick({ eventId: true, status: true, guestCount: true }),
    getPath: ({ eventId }, memberId) => collections.rsvps.getDocumentPath(eventId, memberId),
    write: (reference, rsvp, memberId) =>
      setDoc(reference, {
        ...rsvp,
        memberId,
        answeredAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
      }),
    isApplied: (rsvp, { status, guestCount }) =>
      rsvp.status === status && rsvp.guestCount === guestCount,
  }),

  confirmNotice: defineOperation({
    schema: z.object({ postId: z.string() }),
    getPath: ({ postId }, memberId) =>
      collections.noticeConfirmations.getDocumentPath(postId, memberId),
    write: (reference, { postId }, memberId) =>
      setDoc(reference, { postId, memberId, source: 'app', confirmedAt: serverTimestamp() }),
    isApplied: () => true,
  }),

  setThreadFollowed: defineOperation({
    schema: threadKeySchema.extend({ isFollowing: z.boolean() }),
    getPath: ({ id }, memberId) => collections.threadFollows.getDocumentPath(id, memberId),
    write: (reference, { isFollowing, ...thread }, memberId) =>
      setDoc(reference, { ...getThreadFields(thread), memberId, isFollowing }),
  }),

  setMemberBlocked: defineOperation({
    schema: z.object({ blockedMemberId: z.string(), isBlocked: z.boolean() }),
    getPath: ({ blockedMemberId }, memberId) =>
      collections.blocks.getDocumentPath(memberId, blockedMemberId),
    write: (reference, { blockedMemberId, isBlocked }, memberId) =>
      isBlocked
        ? setDoc(reference, { memberId, blockedMemberId, createdAt: serverTimestamp() })
        : deleteDoc(reference),
  }),

  setChatArchived: defineOperation({
    schema: z.object({
      channelId: z.string(),
      archived: z.boolean(),
      /** `createdAt` of the chat's last message. Absent if a newer one does not un-archive it. */
      lastMessageAt: z.number().optional(),
    }),
    getPath: getChatPrefPath,
    // The server un-archives a chat only for a message that follows the write.
    prepare: async ({ firebase }, change, memberId) => {
      const { channelId, archived, lastMessageAt } = change;
      if (!archived || lastMessageAt === undefined) return change;
      const channel = await readStoredDocument(
        doc(firebase.firestore, collections.channels.getDocumentPath(channelId)),
      );
      const { data: message } = channelSchema.shape.lastMessage.safeParse(channel?.lastMessage);
      const hasNewMessage =
        message && message.senderId !== memberId && message.createdAt > lastMessageAt;
      return { ...change, archived: !hasNewMessage };
    },
    write: async (reference, { channelId, archived }, memberId) => {
      // The server's query for chats to un-archive omits a document without `mutedUntil`.
      const isMuteFieldMissing =
        archived &&
        (await withTimeout(getDocFromServer(reference))).get('mutedUntil') === undefined;
      await mergeChatPref(reference.firestore, memberId, {
        channelId,
        archived,
        archivedAt: archived ? serverTimestamp() : null,
        ...(isMuteFieldMissing && { mutedUntil: null }),
      });
    },
  }),

  setChatMuted: defineOperation({
    schema: z.object({
      channelId: z.string(),
      mutedUntil: z.number().nullable(),
      /** If present, `mutedUntil` is an estimate, and the server's clock determines the end. */
      durationMs: z.number().optional(),
    }),
    getPath: getChatPrefPath,
    prepare: async (services, mute) => {
      if (mute.durationMs === undefined) return mute;
      const { serverTimeMs } = await readWriteStatus(services);
      return { channelId: mute.channelId, mutedUntil: serverTimeMs + mute.durationMs };
    },
    write: ({ firestore }, { channelId, mutedUntil }, memberId) => {
      const timestamp = mutedUntil === null ? null : toTimestamp(mutedUntil);
      return mergeChatPref(firestore, memberId, {
        channelId,
        mutedUntil: timestamp,
        muteChangedAt: serverTimestamp(),
      });
    },
  }),

  setChatPinned: defineOperation({
    schema: z.object({ channelId: z.string(), isPinned: z.boolean() }),
    getPath: getChatPrefPath,
    write: ({ firestore }, change, memberId) => mergeChatPref(firestore, memberId, change),
  }),

  setChatMarkedUnread: defineOperation({
    schema: z.object({ channelId: z.string(), isMarkedUnread: z.boolean() }),
    getPath: getChatPrefPath,
    write: ({ firestore }, change, memberId) => mergeChatPref(firestore, memberId, change),
  }),

  updateMemberSettings: defineOperation({
    // `memberSettingsSchema` would add a default for every setting that did not change.
    schema: z.custom<MemberSettingsChanges>(isPlainObject),
    getPath: (_changes, memberId) => collections.memberSettings.getDocumentPath(memberId),
    write: (reference, changes) => setDoc(reference, changes, { merge: true }),
  }),
};
