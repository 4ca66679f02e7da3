import { collections } from '@clubroom/domain';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { aggregates } from './aggregates/aggregates';
import { updateAggregate } from './aggregates/updateAggregate';
import { commentType, messageType, postType } from './content/contentTypes';
import { handleContentWrite } from './content/handleContentWrite';
import { handleReactionWrite } from './content/handleReactionWrite';
import type { FunctionsContext } from './core/FunctionsContext';
import { deleteGroupContent } from './groups/deleteGroupContent';
import { sendQueuedMail } from './mail/mailQueue';
import { deliverQueuedNotification } from './notifications/notificationQueue';
import { handleVoteWrite } from './polls/pollTally';
import { syncDeviceTokens } from './push/syncDeviceTokens';
import { handleRsvpWrite } from './rsvps/handleRsvpWrite';
import { withdrawRsvpsOnDeparture } from './rsvps/withdrawRsvps';

/** Cloud Functions by their deployed name. */
export type FunctionExports = Record<string, { __endpoint: unknown }>;

/** For a push to the organization or a group, whose first delivery reads every device. */
const BROADCAST_OPTIONS = { timeoutSeconds: 300, memory: '1GiB' } as const;

/** Each trigger is a Cloud Run service of its own. It may run twice and out of order. */
export function createTriggers(context: FunctionsContext): FunctionExports {
  return {
    onPostWritten: onDocumentWritten(
      { document: collections.posts.triggerPattern, retry: true, ...BROADCAST_OPTIONS },
      ({ data }) => data && handleContentWrite(context, postType, data),
    ),
    onCommentWritten: onDocumentWritten(
      { document: collections.comments.triggerPattern, retry: true },
      ({ data }) => data && handleContentWrite(context, commentType, data),
    ),
    onMessageWritten: onDocumentWritten(
      { document: collections.messages.triggerPattern, retry: true, ...BROADCAST_OPTIONS },
      ({ data }) => data && handleContentWrite(context, messageType, data),
    ),
    onFeedReactionWritten: onDocumentWritten(
      { document: collections.feedReactions.triggerPattern, retry: true },
      ({ data }) => data && handleReactionWrite(context, data),
    ),
    onReactionWritten: onDocumentWritten(
      { document: collections.reactions.triggerPattern, retry: true },
      ({ data }) => data && handleReactionWrite(context, data),
    ),
    onPollVoteWritten: onDocumentWritten(
      { document: collections.pollVotes.triggerPattern, retry: true },
      ({ data }) => data && handleVoteWrite(context, data),
    ),
    onRsvpWritten: onDocumentWritten(
      { document: collections.rsvps.triggerPattern, retry: true },
      ({ data }) => data && handleRsvpWrite(context, data),
    ),
    onGroupMembershipWritten: onDocumentWritten(
      { document: collections.groupMemberships.triggerPattern, retry: true },
      ({ data }) =>
        data &&
        Promise.all([
          updateAggregate(aggregates.memberCount, data),
          withdrawRsvpsOnDeparture(context.firestore, data),
        ]),
    ),
    onNotificationQueued: onDocumentCreated(
      { document: collections.queuedNotifications.triggerPattern, ...BROADCAST_OPTIONS },
      async ({ data }) => {
        // Every later attempt is the schedule's.
        if (data?.get('attemptCount') === 0) await deliverQueuedNotification(context, data.id);
      },
    ),
    // The schedule continues where this run ends.
    onMailingCreated: onDocumentCreated(
      { document: collections.mailings.triggerPattern, timeoutSeconds: 540 },
      () => sendQueuedMail(context),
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
