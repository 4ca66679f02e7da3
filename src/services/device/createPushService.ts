import {
  ANDROID_NOTIFICATION_CHANNEL_ID,
  pushDeviceSchema,
  pushTargetSchema,
  type PushDevice,
  type PushTarget,
} from '@clubroom/domain';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import * as Notifications from 'expo-notifications';
import { i18n } from '../../i18n';
import type { PushService } from '../push/PushService';

/** Where FCM posts a push whose own channel does not exist: `defaultChannel` in app.json. */
const FALLBACK_CHANNEL_ID = 'signed-out';

/** Returns undefined for a target type that only a later version of the app supports. */
function parseTarget({ request }: Notifications.Notification): PushTarget | undefined {
  return pushTargetSchema.safeParse(request.content.data).data;
}

function parseDevice({ type, data }: Notifications.DevicePushToken): PushDevice {
  return pushDeviceSchema.parse({ platform: type, token: data as unknown });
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
      return () => Notifications.setNotificationHandler(null);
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
  };
}
