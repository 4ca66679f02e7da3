import type { QueuedNotification, NotificationRecord } from '@clubroom/domain';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deliverPush, type PushOutcome } from '../push/deliverPush';
import type { RenderedNotification } from './NotificationDefinition';
import { readRecipients, type Recipients } from './readRecipients';
import { renderNotification } from './renderNotification';

type DeliveryProgress = Pick<QueuedNotification, 'attemptCount' | 'deviceIds'>;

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
  { attemptCount, deviceIds }: DeliveryProgress,
): Promise<PushOutcome> {
  const content = await renderNotification(context, notification);
  if (content === null) return { status: 'complete' };
  const recipients = await readRecipients(context, notification, content);
  return deliverPush(context, { notification, content, recipients, attemptCount, deviceIds });
}
