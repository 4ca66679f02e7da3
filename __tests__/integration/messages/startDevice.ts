import { connectFirestoreEmulator, terminate } from 'firebase/firestore';
import { draftChanged } from '../../../src/reducers/drafts.reducer';
import { selectUnsentEntries } from '../../../src/reducers/outbox.reducer';
import { sendDraft } from '../../../src/store/outbox/contentDrafts';
import { adminFirestore, endpoints } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

type DeviceOptions = Parameters<typeof startTestStore>[1] & { firestorePort?: number };

/** Starts the real store with a Firestore client of its own, which `terminateApp` ends with it. */
export async function startDevice(
  member: { id: string },
  { firestorePort = endpoints.ports.firestore, ...options }: DeviceOptions = {},
) {
  const firebase = await createTestClient(member);
  connectFirestoreEmulator(firebase.firestore, endpoints.host, firestorePort);
  const testStore = await startTestStore(member, { ...options, firebase });
  const { store } = testStore;
  const listUnsent = () => selectUnsentEntries(store.getState());

  return {
    ...testStore,
    listUnsent,
    sendText: (channelId: string, text: string) => {
      store.dispatch(draftChanged({ key: channelId, changes: { text } }));
      return store.dispatch(
        sendDraft(channelId, () => ({ kind: 'message', channelId, replyToId: null })),
      );
    },
    /** Waits until every entry has its result, and only the failed ones are on the device. */
    waitForDelivery: (timeoutMs?: number) =>
      waitUntil(() => {
        const storedKeys = [...testStore.storage.entries.keys()];
        expect(listUnsent().filter(({ status }) => status === 'pending')).toEqual([]);
        expect(storedKeys.filter((key) => key.includes('/outbox/'))).toHaveLength(
          listUnsent().length,
        );
      }, timeoutMs),
    terminateApp: async () => {
      testStore.stopStore();
      await terminate(firebase.firestore);
    },
  };
}

/** Returns the texts of `channelId` in the order that members see them. */
export async function readStoredTexts(channelId: string) {
  const { docs } = await adminFirestore
    .collection(`channels/${channelId}/messages`)
    .orderBy('createdAt')
    .get();
  return docs.map((snapshot) => snapshot.get('text') as string);
}
