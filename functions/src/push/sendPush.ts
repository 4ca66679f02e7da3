import { pushDeviceSchema } from '@clubroom/domain';
import { partition } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';
import type { FunctionsContext } from '../core/FunctionsContext';
import type { PushNotification } from '../services/PushSender';
import type { Recipient } from './deviceTokens';
import type { PushRequest, PushText } from './PushRequest';
import { getGenericBody, isMessageKind, readPushText } from './readPushText';
import { readRecipients } from './readRecipients';

function createNotifications(
  recipients: Recipient[],
  text: PushText,
  { target, collapseId }: PushRequest,
): PushNotification[] {
  return pushDeviceSchema.shape.platform.options
    .map((platform) => {
      const devices = recipients.filter((recipient) => recipient.platform === platform);
      return { ...text, target, collapseId, platform, tokens: devices.map(({ token }) => token) };
    })
    .filter(({ tokens }) => tokens.length > 0);
}

/** Sends a push to its audience. A failure is logged, never thrown: no action depends on it. */
export async function sendPush(context: FunctionsContext, request: PushRequest): Promise<void> {
  const { kind, collapseId } = request;
  try {
    const recipients = await readRecipients(context.firestore, request);
    if (recipients.length === 0) return;
    const text = await readPushText(context, request);
    const [withPreview, withoutPreview] = partition(
      recipients,
      (recipient) => recipient.isMessagePreviewEnabled || !isMessageKind(kind),
    );
    await context.pushSender.send([
      ...createNotifications(withPreview, text, request),
      ...createNotifications(withoutPreview, { ...text, body: getGenericBody(kind) }, request),
    ]);
  } catch (error) {
    logError(`Push failed: kind ${kind}, collapseId ${collapseId}`, error);
  }
}
