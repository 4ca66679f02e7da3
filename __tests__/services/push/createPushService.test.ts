import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from '../../../src/services/device/createPushService';
import { readNativeSource } from './readNativeSource';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async () => ''),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const target = { type: 'channel', id: 'channel-1' } as const;

function buildNotification(data: object, identifier = 'notification-1') {
  return { request: { identifier, content: { data } } } as Notifications.Notification;
}

function buildResponse(data: object) {
  return { actionIdentifier: 'default', notification: buildNotification(data) };
}

beforeEach(() => jest.clearAllMocks());

test('register creates the Android channel and returns the native token', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'fcm-token' });

  expect(await createPushService().register()).toEqual({ platform: 'android', token: 'fcm-token' });
  // Android rejects a channel without a name.
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('default', {
    name: 'Messages and updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
});

test('unregister leaves only the blocked fallback channel, also without a connection', async () => {
  notifications.unregisterForNotificationsAsync.mockRejectedValue(
    new Error('SERVICE_NOT_AVAILABLE'),
  );

  await expect(createPushService().unregister()).rejects.toThrow('SERVICE_NOT_AVAILABLE');

  const [channelId, channel] = notifications.setNotificationChannelAsync.mock.lastCall ?? [];
  expect(channel).toEqual({ name: 'Not in use', importance: Notifications.AndroidImportance.NONE });
  expect(readNativeSource('BaseNotificationBuilder.kt')).toContain(
    `FALLBACK_CHANNEL_ID = "${channelId}"`,
  );
  expect(notifications.deleteNotificationChannelAsync.mock.calls).toEqual([['default']]);
});

test('onTokenChange reports a rotated token', () => {
  const listener = jest.fn();
  createPushService().onTokenChange(listener);

  notifications.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data: 'apns-token' });

  expect(listener).toHaveBeenCalledWith({ platform: 'ios', token: 'apns-token' });
});

test.each([true, false])('onReceive applies the listener result %s', async (shouldShow) => {
  const listener = jest.fn(() => shouldShow);
  createPushService().onReceive(listener);

  const handler = notifications.setNotificationHandler.mock.lastCall?.[0];

  expect(await handler?.handleNotification(buildNotification(target))).toMatchObject({
    shouldShowBanner: shouldShow,
    shouldShowList: shouldShow,
    shouldPlaySound: shouldShow,
  });
  expect(listener).toHaveBeenCalledWith(target);
});

test('a push in the foreground is reposted once on Android, where it would skip the handler', () => {
  createPushService().onReceive(() => true);
  const emitNotification = notifications.addNotificationReceivedListener.mock.lastCall?.[0];
  const request = {
    identifier: 'channel:channel-1',
    content: { title: 'Ada', body: 'Hello', data: target },
  };

  for (const type of ['push', 'channel']) {
    emitNotification?.({
      request: { ...request, trigger: { type } },
    } as unknown as Notifications.Notification);
  }

  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject(
    Platform.OS === 'android' ? [[{ ...request, trigger: { channelId: 'default' } }]] : [],
  );
});

test('setBadgeCount never dismisses a presented notification on Android', async () => {
  const { setBadgeCount } = createPushService();
  notifications.getPresentedNotificationsAsync.mockResolvedValue([buildNotification(target)]);

  await setBadgeCount(3);
  await setBadgeCount(0);
  expect(notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(
    Platform.OS === 'android' ? 3 : 0,
  );

  notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  await setBadgeCount(0);
  expect(notifications.setBadgeCountAsync).toHaveBeenLastCalledWith(0);
});

test('onOpen reports and clears the push that launched the app', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse(target));
  const listener = jest.fn();

  createPushService().onOpen(listener);

  expect(listener.mock.calls).toEqual([[target]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('onOpen reports later taps and skips an unknown target', () => {
  const listener = jest.fn();
  createPushService().onOpen(listener);
  const emitResponse = notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0];

  emitResponse?.(buildResponse({ type: 'poll', id: 'poll-1' }));
  emitResponse?.(buildResponse(target));

  expect(listener.mock.calls).toEqual([[target]]);
});

test("dismiss removes only the target's notifications", async () => {
  notifications.getPresentedNotificationsAsync.mockResolvedValue([
    buildNotification(target, 'matching'),
    buildNotification({ ...target, id: 'channel-2' }, 'other'),
  ]);

  await createPushService().dismiss(target);

  expect(notifications.dismissNotificationAsync.mock.calls).toEqual([['matching']]);
});
