import type { QueuedNotification, NotificationRecord } from '@clubroom/domain';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deliverMail } from '../mailNotifications/broadcastMailings';
import { deliverPush, type PushOutcome } from '../push/deliverPush';
import { writeInboxEntries } from './writeInboxEntries';
import type { RenderedNotification } from './NotificationDefinition';
import { readRecipients, type Recipients } from './readRecipients';
import { renderNotification } from './renderNotification';

interface DeliveryProgress extends Pick<QueuedNotification, 'attemptCount' | 'deviceIds'> {
  /** Tells a retry from a new notification with the same cause. Null if it was not queued. */
  queuedAt: number | null;
}

/** What a delivery channel receives. `attemptCount` is 0 at the first attempt. */
export interface Delivery extends DeliveryProgress {
  notification: NotificationRecord;
  content: RenderedNotification;
  recipients: Recipients;
}

/**
 * Makes one delivery attempt on each channel. The text and the recipients are read anew, so a late
 * attempt follows every edit, deletion and loss of access.
 */
export async function deliverNotification(
  context: FunctionsContext,
  notification: NotificationRecord,
  progress: DeliveryProgress,
): Promise<PushOutcome> {
  const content = await renderNotification(context, notification);
  if (content === null) return { status: 'complete' };
  const recipients = await readRecipients(context, notification, content);
  const delivery = { ...progress, notification, content, recipients };
  // An attempt that is left with `deviceIds` follows one that wrote the entries.
  if (progress.deviceIds === null) await writeInboxEntries(context.firestore, delivery);
  if (content.isInboxOnly) return { status: 'complete' };
  const outcome = await deliverPush(context, delivery);
  // After the push, which deletes the tokens of uninstalled apps.
  if (progress.deviceIds === null) await deliverMail(context, delivery);
  return outcome;
}
