import { pushDeviceSchema, truncateText } from '@clubroom/domain';
import { chunk, partition } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { inspect } from 'node:util';
import type { FunctionsContext } from '../core/FunctionsContext';
import type { Delivery } from '../notifications/deliverNotification';
import type { RenderedNotification } from '../notifications/NotificationDefinition';
import { getGenericBody } from '../notifications/renderNotification';
import type { PushNotification, PushResult } from '../services/PushSender';
import { deleteDeviceTokens, getDeviceTokenReference } from './deviceTokens';
import { isAllowedByLevel } from './isAllowedByLevel';
import { acquirePushQuota, getRateLimitKey, isMessageSuperseded } from './pushRateLimit';
import { readChatExclusions } from './readChatExclusions';
import { readDevices, type Device } from './readDevices';

/** In code points. Title and body together stay below the 4 KB payload limit. */
const MAX_PUSH_TEXT_LENGTH = 180;
const DELETION_BATCH_SIZE = 250;

export type PushOutcome =
  | { status: 'complete' }
  | { status: 'rateLimited'; coalescingKey: string }
  | { status: 'failed'; deviceIds: string[] };

async function selectDevices(firestore: Firestore, delivery: Delivery): Promise<Device[]> {
  const { content, recipients, deviceIds, attemptCount } = delivery;
  // A retry would replace the later message in the chat's notification. The member whom a
  // message mentions may get no push for the later one.
  if (
    attemptCount > 0 &&
    content.kind !== 'mentions' &&
    content.message &&
    (await isMessageSuperseded(firestore, content.message))
  ) {
    return [];
  }
  const devices = (await readDevices(firestore, recipients, deviceIds)).filter(
    ({ notificationPreferences, groupNotificationLevels }) =>
      (notificationPreferences[content.kind] ||
        notificationPreferences[content.replacedKind ?? content.kind]) &&
      isAllowedByLevel(delivery, groupNotificationLevels),
  );
  if (devices.length === 0) return [];
  const excludedIds = new Set(await readChatExclusions(firestore, delivery));
  return devices.filter(({ memberId }) => !excludedIds.has(memberId));
}

function createPushes(devices: Device[], content: RenderedNotification): PushNotification[] {
  return pushDeviceSchema.shape.platform.options
    .map((platform) => ({
      tokens: devices.filter((device) => device.platform === platform).map(({ token }) => token),
      platform,
      title: truncateText(content.title, MAX_PUSH_TEXT_LENGTH),
      body: truncateText(content.body, MAX_PUSH_TEXT_LENGTH),
      target: content.target,
      collapseId: content.collapseId,
    }))
    .filter(({ tokens }) => tokens.length > 0);
}

async function sendPushes(
  { pushSender }: FunctionsContext,
  devices: Device[],
  content: RenderedNotification,
): Promise<PushResult> {
  const [withPreview, withoutPreview] = partition(
    devices,
    ({ isMessagePreviewEnabled }) => isMessagePreviewEnabled || content.message === undefined,
  );
  try {
    return await pushSender.send([
      ...createPushes(withPreview, content),
      ...createPushes(withoutPreview, { ...content, body: getGenericBody(content) }),
    ]);
  } catch (error) {
    return {
      failedTokens: devices.map(({ token }) => token),
      failureReasons: [inspect(error)],
      invalidTokens: [],
    };
  }
}

async function deleteDevices(firestore: Firestore, devices: Device[]): Promise<void> {
  for (const batchDevices of chunk(devices, DELETION_BATCH_SIZE)) {
    const batch = firestore.batch();
    const references = batchDevices.map(({ token }) => getDeviceTokenReference(firestore, token));
    await deleteDeviceTokens(firestore, batch, await firestore.getAll(...references));
    await batch.commit();
  }
}

function filterByTokens(devices: Device[], tokens: string[]): Device[] {
  const includedTokens = new Set(tokens);
  return devices.filter(({ token }) => includedTokens.has(token));
}

/** Defers the latest of the pushes that exceed one rate limit. */
async function deferPush(
  firestore: Firestore,
  { notification, content: { message, kind } }: Delivery,
): Promise<PushOutcome> {
  const rateLimitKey = getRateLimitKey(notification);
  if (message === undefined) return { status: 'rateLimited', coalescingKey: rateLimitKey };
  if (kind === 'mentions')
    return {
      status: 'rateLimited',
      coalescingKey: `${notification.type}_${message.channelId}_${message.senderId}`,
    };
  // Triggers run out of order, so the messages decide which is the latest, not the last write.
  if (await isMessageSuperseded(firestore, message)) return { status: 'complete' };
  return { status: 'rateLimited', coalescingKey: `${rateLimitKey}_${message.id}` };
}

/** Pushes to the recipients' devices whose settings allow it, and deletes invalid tokens. */
export async function deliverPush(
  context: FunctionsContext,
  delivery: Delivery,
): Promise<PushOutcome> {
  const devices = await selectDevices(context.firestore, delivery);
  if (devices.length === 0) return { status: 'complete' };
  if (delivery.attemptCount === 0 && !(await acquirePushQuota(context, delivery))) {
    return deferPush(context.firestore, delivery);
  }
  const result = await sendPushes(context, devices, delivery.content);
  const invalidDevices = filterByTokens(devices, result.invalidTokens);
  // A rejection would repeat the push, and the next push reports the same tokens again.
  await deleteDevices(context.firestore, invalidDevices).catch((error: unknown) => {
    logError(`deleting ${invalidDevices.length} invalid device tokens failed`, error);
  });
  const deviceIds = filterByTokens(devices, result.failedTokens).map(({ id }) => id);
  if (deviceIds.length === 0) return { status: 'complete' };
  logError(`push will be retried: deviceCount=${deviceIds.length}`, {
    reasons: result.failureReasons,
  });
  return { status: 'failed', deviceIds };
}
