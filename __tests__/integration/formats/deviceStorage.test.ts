import { getDirectChannelId } from '@clubroom/domain';
import { pushApi, readRegistration } from '../../../src/api/push.api';
import { createTestCalendar } from '../../builders/calendarService';
import { buildServices, createMemoryStorage } from '../../builders/services';
import { readDeviceRecords } from '../../fixtures/formatFixtures';
import storageEntries from '../../fixtures/v1/deviceStorage.json';
import documentsByPath from '../../fixtures/v1/firestore.json';
import { adminFirestore } from '../../support/admin';
import { waitUntil } from '../../support/waitUntil';
import { readStoredTexts, startDevice } from '../messages/startDevice';

const memberId = storageEntries['session/v1/memberId'];

const readRecords = (collection: string) => readDeviceRecords(storageEntries, collection);

/** Stores the fixture's account of `email`. Its other documents would affect other tests. */
async function restoreAccount(email: string) {
  const [path, account] = Object.entries<{ email?: string }>(documentsByPath).find(
    ([documentPath, data]) => documentPath.startsWith('accounts/') && data.email === email,
  )!;
  const reference = adminFirestore.doc(path);
  await reference.set(account);
  return reference.id;
}

test('the store opens a phone of format version 1 and delivers its outbox', async () => {
  await restoreAccount('renee.v1@example.org');
  const channelId = getDirectChannelId(memberId, await restoreAccount('soren.v1@example.org'));
  await adminFirestore.recursiveDelete(adminFirestore.doc(`channels/${channelId}`));
  const storage = createMemoryStorage(storageEntries);
  const calendar = createTestCalendar();
  const removeEntry = jest.spyOn(calendar, 'removeEntry');
  const device = await startDevice({ id: memberId }, { storage, calendar });
  const { dispatch, getState } = device.store;

  expect(Object.keys(getState().drafts.draftsByKey)).toHaveLength(3);
  for (const [key, { contentId, ...draft }] of Object.entries(readRecords('drafts')))
    expect(getState().drafts.draftsByKey[key]).toMatchObject({
      ...draft,
      attemptedContentId: contentId,
    });

  await waitUntil(async () => {
    expect(await readStoredTexts(channelId)).toEqual(['By the boathouse', 'Bring water 💧']);
  });
  for (const { status, queuedAt, ...message } of Object.values(readRecords('outbox'))) {
    const { id, attachments, ...fields } = message;
    const storedMessage = await adminFirestore
      .doc(`channels/${message.channelId}/messages/${id}`)
      .get();
    if (status === 'failed') {
      expect(device.listUnsent()).toContainEqual(expect.objectContaining({ id, status, queuedAt }));
      expect(storedMessage.exists).toBe(false);
    } else {
      expect(storedMessage.data()).toMatchObject(fields);
      expect(attachments).toMatchObject(storedMessage.get('attachments'));
    }
  }

  // The entry's event is not restored, so the app removes the entry by its stored id.
  const [{ entryId }] = Object.values(readRecords('calendarEntries'));
  await waitUntil(() => expect(removeEntry).toHaveBeenCalledWith(entryId));

  const permission = dispatch(pushApi.endpoints.getNotificationPermission.initiate(undefined));
  expect(await permission.unwrap()).toMatchObject({ isPromptDismissed: true });
});

test('the push registration of format version 1 is read', async () => {
  const services = buildServices({ storage: createMemoryStorage(storageEntries) });
  expect(await readRegistration(services)).toEqual({ memberId, token: expect.any(String) });
});
