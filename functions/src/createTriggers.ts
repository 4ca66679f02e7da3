import { collections, commentSchema, messageSchema, postSchema, toEpochMs } from '@clubroom/domain';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { aggregates } from './aggregates/aggregates';
import { updateAggregate } from './aggregates/updateAggregate';
import { handleMessageWrite } from './chats/handleMessageWrite';
import { parseDocument } from './core/documents';
import type { FunctionsContext } from './core/FunctionsContext';
import { handleCommentWrite } from './feed/handleCommentWrite';
import { handlePostWrite } from './feed/handlePostWrite';
import { deleteGroupContent } from './groups/deleteGroupContent';
import { deliverQueuedNotification } from './notifications/notificationQueue';
import { syncDeviceTokens } from './push/syncDeviceTokens';

/** Cloud Functions by their deployed name. */
export type FunctionExports = Record<string, { __endpoint: unknown }>;

/** Each trigger is a Cloud Run service of its own. It may run twice and out of order. */
export function createTriggers(context: FunctionsContext): FunctionExports {
  return {
    // News is pushed to the whole organization.
    onPostWritten: onDocumentWritten(
      {
        document: collections.posts.triggerPattern,
        retry: true,
        timeoutSeconds: 300,
        memory: '1GiB',
      },
      ({ data }) =>
        handlePostWrite(
          context,
          parseDocument(data?.before, postSchema),
          parseDocument(data?.after, postSchema),
        ),
    ),
    onCommentWritten: onDocumentWritten(
      { document: collections.comments.triggerPattern, retry: true },
      async ({ data }) => {
        if (data) await updateAggregate(aggregates.commentCount, data);
        await handleCommentWrite(
          context,
          parseDocument(data?.before, commentSchema),
          parseDocument(data?.after, commentSchema),
        );
      },
    ),
    onMessageWritten: onDocumentWritten(
      { document: collections.messages.triggerPattern, retry: true },
      async ({ data }) => {
        const updateTime = data?.after.updateTime ?? data?.before.updateTime;
        if (data === undefined || updateTime === undefined) return;
        await handleMessageWrite(context, {
          before: parseDocument(data.before, messageSchema),
          after: parseDocument(data.after, messageSchema),
          committedAt: toEpochMs(updateTime),
        });
      },
    ),
    onReactionWritten: onDocumentWritten(
      { document: collections.reactions.triggerPattern, retry: true },
      ({ data }) => data && updateAggregate(aggregates.reactionCounts, data),
    ),
    onRsvpWritten: onDocumentWritten(
      { document: collections.rsvps.triggerPattern, retry: true },
      ({ data }) => data && updateAggregate(aggregates.rsvpCounts, data),
    ),
    onGroupMembershipWritten: onDocumentWritten(
      { document: collections.groupMemberships.triggerPattern, retry: true },
      ({ data }) => data && updateAggregate(aggregates.memberCount, data),
    ),
    onNotificationQueued: onDocumentCreated(
      {
        document: collections.queuedNotifications.triggerPattern,
        timeoutSeconds: 300,
        memory: '1GiB',
      },
      async ({ data }) => {
        // Every later attempt is the schedule's.
        if (data?.get('attemptCount') === 0) await deliverQueuedNotification(context, data.id);
      },
    ),
    onMemberSettingsWritten: onDocumentWritten(
      { document: collections.memberSettings.triggerPattern, retry: true },
      ({ data }) => data && syncDeviceTokens(context, data.after.id),
    ),
    onGroupDeletionCreated: onDocumentCreated(
      { document: collections.groupDeletions.triggerPattern, timeoutSeconds: 540 },
      ({ data }) => data && deleteGroupContent(context, data.id),
    ),
  };
}
