import { pushTargetSchema } from '@clubroom/domain';
import { toGorushNotification } from '../../../functions/src/services/gorushFormat';
import { buildPushNotification } from '../../builders/pushNotification';
import { toApnsRequest, toFcmMessage } from '../../support/gorushDouble';
import { readNativeSource } from './readNativeSource';

// No test runs the native code, so these fail when an upgrade changes what it reads.

test("expo-notifications reads each key of Android's data message for its purpose", () => {
  const push = buildPushNotification({ platform: 'android' });
  const { data } = toFcmMessage(toGorushNotification(push, ''));
  const readField = (fileName: string, keyPattern: RegExp) =>
    data[keyPattern.exec(readNativeSource(fileName))?.[1] ?? ''];

  expect({
    title: readField('NotificationData.kt', /val title\b[^[]*\["(\w+)"/),
    text: readField('NotificationData.kt', /val message\b[^[]*\["(\w+)"/),
    dataString: readField('NotificationSerializer.java', /dataBody = data.get\("(\w+)"/),
    identifier: readField('FirebaseMessagingDelegate.kt', /return remoteMessage.data\["(\w+)"/),
    channelId: readField('FirebaseNotificationTrigger.kt', /val channelId[^[]*\["(\w+)"/),
  }).toEqual({
    title: push.title,
    text: push.body,
    dataString: JSON.stringify(push.target),
    identifier: 'channel:channel-1',
    channelId: 'default',
  });
});

test('expo-notifications reads the target from the APNs payload', () => {
  const push = buildPushNotification({ platform: 'ios' });
  const { userInfo } = toApnsRequest(toGorushNotification(push, ''));
  const key = /content.userInfo\["(\w+)"/.exec(readNativeSource('NotificationRecords.swift'))?.[1];

  expect(pushTargetSchema.parse(userInfo[key ?? ''])).toEqual(push.target);
});

test('expo-notifications keeps a data message from the handler, so its repost is no duplicate', () => {
  expect(readNativeSource('NotificationsHandler.kt')).toMatch(/content.isDataOnly\) \{[^}]*return/);
});
