import {
  ANDROID_NOTIFICATION_CHANNEL_ID,
  pushDeviceSchema,
  pushTargetSchema,
  type PushDevice,
  type PushTarget,
} from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../../i18n';
import type { PushService } from '../push/PushService';

/** Where expo-notifications posts a push whose own channel does not exist. */
const FALLBACK_CHANNEL_ID = 'expo_notifications_fallback_notification_channel';

/** Returns undefined for a target type that only a later version of the app supports. */
function parseTarget({ request }: Notifications.Notification): PushTarget | undefined {
  return pushTargetSchema.safeParse(request.content.data).data;
}

function parseDevice({ type, data }: Notifications.DevicePushToken): PushDevice {
  return pushDeviceSchema.parse({ platform: type, token: data as unknown });
}

/**
 * In the foreground, expo-notifications neither shows an FCM data message nor passes it to the
 * handler. A local copy under the same identifier reaches the handler.
 */
function repostDataMessage({ request }: Notifications.Notification): void {
  const { identifier, content, trigger } = request;
  const isRemote = trigger !== null && 'type' in trigger && trigger.type === 'push';
  if (Platform.OS !== 'android' || !isRemote) return;
  Notifications.scheduleNotificationAsync({
    identifier,
    content: { title: content.title, body: content.body, data: content.data, sound: true },
    trigger: { channelId: ANDROID_NOTIFICATION_CHANNEL_ID },
  }).catch((error: unknown) => {
    console.warn(`Cannot present notification ${identifier}`, error);
  });
}

export function createPushService(): PushService {
  return {
    async register() {
      await Notifications.setNotificationChannelAsync(ANDROID_NOTIFICATION_CHANNEL_ID, {
        name: i18n.t('push.androidChannelName'),
        importance: Notifications.AndroidImportance.HIGH,
      });
      return parseDevice(await Notifications.getDevicePushTokenAsync());
    },

    async unregister() {
      // Android cannot invalidate a token offline, so later pushes fall back to a blocked channel.
      await Notifications.setNotificationChannelAsync(FALLBACK_CHANNEL_ID, {
        name: i18n.t('push.androidFallbackChannelName'),
        importance: Notifications.AndroidImportance.NONE,
      });
      await Notifications.deleteNotificationChannelAsync(ANDROID_NOTIFICATION_CHANNEL_ID);
      await Notifications.unregisterForNotificationsAsync();
    },

    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener((token) => {
        listener(parseDevice(token));
      });
      return () => subscription.remove();
    },

    onReceive(listener) {
      Notifications.setNotificationHandler({
        handleNotification(notification) {
          const target = parseTarget(notification);
          const shouldShow = target === undefined || listener(target);
          return Promise.resolve({
            shouldShowBanner: shouldShow,
            shouldShowList: shouldShow,
            shouldPlaySound: shouldShow,
            shouldSetBadge: false,
          });
        },
      });
      const subscription = Notifications.addNotificationReceivedListener(repostDataMessage);
      return () => {
        subscription.remove();
        Notifications.setNotificationHandler(null);
      };
    },

    onOpen(listener) {
      const handleResponse = (response: Notifications.NotificationResponse): void => {
        // Otherwise the next subscriber, possibly another member, would open it again.
        Notifications.clearLastNotificationResponse();
        const target = parseTarget(response.notification);
        if (target !== undefined) listener(target);
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },

    async dismiss(target) {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      await Promise.all(
        notifications
          .filter((notification) => isEqual(parseTarget(notification), target))
          .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
      );
    },

    dismissAll: Notifications.dismissAllNotificationsAsync,

    async setBadgeCount(count) {
      // On Android, a count of 0 also dismisses every notification, such as unread news.
      const wouldDismiss =
        count === 0 &&
        Platform.OS === 'android' &&
        (await Notifications.getPresentedNotificationsAsync()).length > 0;
      if (!wouldDismiss) await Notifications.setBadgeCountAsync(count);
    },
  };
}
