import { connectFirestoreEmulator, terminate } from 'firebase/firestore';
import { draftChanged } from '../../../src/reducers/drafts.reducer';
import { selectUnsentMessages } from '../../../src/reducers/outbox.reducer';
import { sendDraft } from '../../../src/store/outbox';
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
  const listUnsent = () => selectUnsentMessages(store.getState());

  return {
    ...testStore,
    listUnsent,
    sendText: (channelId: string, text: string) => {
      store.dispatch(draftChanged({ key: channelId, changes: { text } }));
      return store.dispatch(sendDraft(member.id, channelId));
    },
    waitForDelivery: () =>
      waitUntil(() => listUnsent().every(({ status }) => status !== 'pending')),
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
