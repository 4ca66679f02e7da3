import {
  collections,
  MINUTE_MS,
  queuedNotificationSchema,
  type NotificationRequest,
} from '@clubroom/domain';
import { chunk, mapValues, pick, range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import {
  deliverQueuedNotification,
  enqueueNotification,
  NOTIFICATION_LIFETIME_MS,
  removeMemberFromQueue,
  retryNotifications,
  sendNotification,
} from '../../../functions/src/notifications/notificationQueue';
import { getDeviceTokenReference } from '../../../functions/src/push/deviceTokens';
import type { PushNotification, PushResult } from '../../../functions/src/services/PushSender';
import { triggerlessContext } from '../../support/triggerlessContext';

const { firestore } = triggerlessContext;
const queue = firestore.collection(collections.queuedNotifications.getPath());
const SUCCESS: PushResult = { failedTokens: [], invalidTokens: [] };
const send = jest.fn<Promise<PushResult>, [PushNotification[]]>();
const context = { ...triggerlessContext, pushSender: { send } };

/** Creates members whose id is also the token of their device, and a notification to them. */
async function createAudience(memberCount: number) {
  const groupId = randomUUID();
  const memberIds: string[] = range(memberCount)
    .map(() => randomUUID())
    .sort();
  for (const batchIds of chunk(memberIds, 500)) {
    const batch = firestore.batch();
    for (const memberId of batchIds) {
      const device = { token: memberId, memberId, platform: 'ios', groupIds: [groupId] };
      batch.set(getDeviceTokenReference(firestore, memberId), {
        ...device,
        updatedAt: new Date(0),
      });
    }
    await batch.commit();
  }
  const notification = {
    type: 'deletionReminder',
    parameters: { requestCount: 1, dayCount: 2 },
    audience: { type: 'group', groupId },
    actorId: null,
    groupId: null,
  } satisfies NotificationRequest;
  return { memberIds, notification };
}

async function commitNotification(notification: NotificationRequest) {
  const batch = firestore.batch();
  enqueueNotification(context, batch, notification);
  await batch.commit();
}

function getSentTokens() {
  return send.mock.calls.map(([pushes]) => pushes.flatMap(({ tokens }) => tokens).sort());
}

/** Ages the queue by `elapsedMs`. A mocked clock would expire the deadlines of gRPC. */
async function runRetryJobAfter(elapsedMs: number) {
  for (const snapshot of (await queue.get()).docs) {
    const times = pick(queuedNotificationSchema.parse(snapshot.data()), [
      'nextAttemptAt',
      'expiresAt',
    ]);
    await snapshot.ref.update(mapValues(times, (epochMs) => new Date(epochMs - elapsedMs)));
  }
  await retryNotifications(context);
}

beforeEach(async () => {
  send.mockReset().mockResolvedValue(SUCCESS);
  await firestore.recursiveDelete(queue);
});

test('a notification whose trigger never ran is delivered by the retry job', async () => {
  const { memberIds, notification } = await createAudience(2);
  await commitNotification(notification);

  await runRetryJobAfter(MINUTE_MS);

  expect(getSentTokens()).toEqual([memberIds]);
  expect((await queue.get()).size).toBe(0);
});

test('a second trigger event during an attempt sends nothing', async () => {
  await commitNotification((await createAudience(1)).notification);
  const notificationId = (await queue.get()).docs[0]!.id;
  send.mockImplementationOnce(async () => {
    await deliverQueuedNotification(context, notificationId);
    return SUCCESS;
  });

  await deliverQueuedNotification(context, notificationId);
  await deliverQueuedNotification(context, notificationId);

  expect(send).toHaveBeenCalledTimes(1);
});

test('an attempt that never completes is repeated once its lease expires', async () => {
  await commitNotification((await createAudience(1)).notification);
  const notificationId = (await queue.get()).docs[0]!.id;
  await new Promise<void>((resolve) => {
    send.mockImplementationOnce(() => new Promise(() => resolve()));
    void deliverQueuedNotification(context, notificationId);
  });

  await runRetryJobAfter(6 * MINUTE_MS);
  expect(send).toHaveBeenCalledTimes(1);
  await runRetryJobAfter(6 * MINUTE_MS);
  expect(send).toHaveBeenCalledTimes(2);
});

test('an audience of 5,001 is retried whole after the gateway rejects', async () => {
  const { memberIds, notification } = await createAudience(5001);
  send.mockRejectedValueOnce(new Error('status 502'));

  await sendNotification(context, notification);
  await runRetryJobAfter(MINUTE_MS);

  const [firstTokens, ...retriedTokens] = getSentTokens();
  expect(firstTokens).toEqual(memberIds);
  expect(retriedTokens.flat().sort()).toEqual(memberIds);
});

test('a named audience above the filter limit gets one push per device', async () => {
  const { memberIds, notification } = await createAudience(70);
  const audience = { type: 'members' as const, memberIds: [...memberIds, ...memberIds] };

  await sendNotification(context, { ...notification, audience });

  expect(getSentTokens()).toEqual([memberIds]);
});

test('an invalid token is deleted and not retried', async () => {
  const { memberIds, notification } = await createAudience(2);
  const account = firestore.doc(collections.accounts.getDocumentPath(memberIds[0]));
  await account.set({});
  send.mockResolvedValue({ ...SUCCESS, invalidTokens: memberIds.slice(0, 1) });

  await sendNotification(context, notification);

  const references = memberIds.map((token) => getDeviceTokenReference(firestore, token));
  expect((await firestore.getAll(...references)).map(({ exists }) => exists)).toEqual([
    false,
    true,
  ]);
  expect((await account.get()).get('deletionTimes.deviceTokens')).toBeDefined();
  expect((await queue.get()).size).toBe(0);
});

test('a notification that keeps failing is retried hourly after two hours, until it expires', async () => {
  send.mockRejectedValue(new Error('status 502'));
  await sendNotification(context, (await createAudience(1)).notification);

  const attemptCounts = [];
  for (const minuteCount of [10, 10, 110, 10, 60]) {
    await runRetryJobAfter(minuteCount * MINUTE_MS);
    attemptCounts.push(send.mock.calls.length);
  }
  expect(attemptCounts).toEqual([2, 3, 4, 4, 5]);

  await runRetryJobAfter(NOTIFICATION_LIFETIME_MS);
  expect(send).toHaveBeenCalledTimes(5);
  expect((await queue.get()).size).toBe(0);
});

test("a member's deletion removes their id from the queue and keeps the other recipients", async () => {
  const { memberIds, notification } = await createAudience(2);
  const deletedId = randomUUID();
  const notifications: NotificationRequest[] = [
    { ...notification, actorId: deletedId },
    { ...notification, excludedMemberIds: [deletedId] },
    { ...notification, audience: { type: 'members', memberIds: [deletedId, ...memberIds] } },
    ...[
      [deletedId, 'other'],
      ['other', deletedId],
    ].map(([actorId = '', ...recipientIds]) => ({
      type: 'directMessage' as const,
      parameters: { channelId: `dm_${deletedId}_other`, messageId: 'message' },
      audience: { type: 'members' as const, memberIds: recipientIds },
      actorId,
      groupId: null,
    })),
  ];
  await Promise.all(notifications.map(commitNotification));

  await removeMemberFromQueue(context, deletedId);

  const documents = (await queue.get()).docs.map((snapshot) => snapshot.data());
  expect(JSON.stringify(documents)).not.toContain(deletedId);
  await runRetryJobAfter(MINUTE_MS);
  expect(getSentTokens()).toEqual([memberIds, memberIds, memberIds]);
});
