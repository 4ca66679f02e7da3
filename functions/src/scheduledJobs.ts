import { DAY_MS, HOUR_MS, SECOND_MS, type ScheduledJobName } from '@clubroom/domain';
import { resumeAccessChanges } from './admin/accountAccess';
import { applyDueAssignments } from './assignments/applyAssignments';
import { deleteExpiredDocuments } from './collections/deleteDocuments';
import type { ScheduledJob } from './core/runDueJobs';
import { completeDueDeletions, sendDeletionReminder } from './deletion/deletionJobs';
import { resumeGroupDeletions } from './groups/deleteGroupContent';
import { resumeRequestResolutions } from './groups/pendingRequests';
import { checkStorage } from './health/checkStorage';
import { updateMemberships } from './lifecycle/renewals';
import { sendQueuedMail } from './mail/mailQueue';
import { unreadDigestJob } from './mailNotifications/unreadDigest';
import { weeklyDigestJob } from './mailNotifications/weeklyDigest';
import { sweepUploads } from './media/sweepUploads';
import { publishDueNews } from './news/publishNews';
import { retryNotifications } from './notifications/notificationQueue';
import { resumeFieldPublishing } from './profiles/fieldShards';
import { sendEventReminders } from './rsvps/sendEventReminders';

/** The jobs of the one schedule, by the id of their `serviceStatuses` document. */
export const scheduledJobs: Record<ScheduledJobName, ScheduledJob> = {
  // Signing needs no request, so only a check shows whether uploads work.
  checkStorage: { intervalMs: HOUR_MS, run: checkStorage },
  retryNotifications: { intervalMs: SECOND_MS, run: retryNotifications },
  sendQueuedMail: { intervalMs: SECOND_MS, run: sendQueuedMail },
  enqueueUnreadDigest: unreadDigestJob,
  enqueueWeeklyDigest: weeklyDigestJob,
  sendEventReminders: { intervalMs: HOUR_MS, run: sendEventReminders },
  publishDueNews: { intervalMs: SECOND_MS, run: publishDueNews },
  completeDueDeletions: { intervalMs: HOUR_MS, run: completeDueDeletions },
  sendDeletionReminder: { intervalMs: DAY_MS, offsetMs: 9 * HOUR_MS, run: sendDeletionReminder },
  updateMemberships: { intervalMs: DAY_MS, run: updateMemberships },
  resumeGroupDeletions: { intervalMs: HOUR_MS, run: resumeGroupDeletions },
  resumeRequestResolutions: { intervalMs: HOUR_MS, run: resumeRequestResolutions },
  resumeAccessChanges: { intervalMs: HOUR_MS, run: resumeAccessChanges },
  applyDueAssignments: { intervalMs: SECOND_MS, run: applyDueAssignments },
  resumeFieldPublishing: { intervalMs: SECOND_MS, run: resumeFieldPublishing },
  deleteExpiredDocuments: { intervalMs: HOUR_MS, run: deleteExpiredDocuments },
  sweepUploads: { intervalMs: SECOND_MS, run: sweepUploads },
};
