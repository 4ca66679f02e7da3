import { collections } from '@clubroom/domain';
import { adminFirestore } from '../../dev/emulators/adminContext';
import { waitForTriggers } from '../../dev/emulators/waitForTriggers';
import { endpoints } from '../../dev/endpoints/nodeEndpoints';
import type { ReceivedMail } from '../../dev/mail/ReceivedMail';
import { fakeObjectStorage } from '../../dev/media/fakeObjectStorage';
import { fetchJson, sendRequest } from '../../dev/server/sendRequest';
import type { PushNotification } from '../../functions/src/services/PushSender';

export { storeObject } from '../../dev/media/storeObject';

function getUrl(collectionPath: string, key: string) {
  return `${endpoints.devServerUrl}/${collectionPath}/${encodeURIComponent(key)}`;
}

async function setFailure(service: string, key: string, shouldFail: boolean) {
  await sendRequest(shouldFail ? 'PUT' : 'DELETE', getUrl(`${service}/failures`, key));
}

/** Returns the mail that `address` received, oldest first. */
export const readMails = (address: string) =>
  fetchJson<ReceivedMail[]>(getUrl('inbox/mails', address));

/** Resolves once each queued notification has had its first attempt. */
export async function waitForQueuedNotifications() {
  const queue = adminFirestore.collection(collections.queuedNotifications.getPath());
  if (!(await queue.limit(1).get()).empty) await waitForTriggers();
}

/** Returns the pushes to the device `token`, oldest first, once the queued ones were attempted. */
export async function readPushes(token: string) {
  await waitForQueuedNotifications();
  return fetchJson<PushNotification[]>(getUrl('push/notifications', token));
}

export const { listObjectKeys } = fakeObjectStorage;

export async function readObject(objectKey: string) {
  const response = await sendRequest('GET', await fakeObjectStorage.signDownload(objectKey));
  return Buffer.from(await response.arrayBuffer());
}

export const setMailFailure = (address: string, shouldFail: boolean) =>
  setFailure('inbox', address, shouldFail);

export const setPushFailure = (token: string, shouldFail: boolean) =>
  setFailure('push', token, shouldFail);

export const setUploadFailure = (memberId: string, shouldFail: boolean) =>
  setFailure('media', memberId, shouldFail);
