import { collections, participantStateSchema } from '@clubroom/domain';
import {
  collection,
  doc,
  limit,
  query,
  serverTimestamp,
  setDoc,
  type CollectionReference,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';
import { createSubscription } from './core/createSubscription';
import { toTimestamp } from './core/documents';
import { observeQuery } from './core/observe';
import { withTimeout } from './core/withTimeout';
import type { MemberArgument } from './StoreServices';

const PARTICIPANT_COUNT = 2;

type ParticipantArgument = MemberArgument & { channelId: string };

function getStateCollection(firestore: Firestore, channelId: string): CollectionReference {
  return collection(firestore, collections.participantStates.getPath(channelId));
}

function mergeOwnState(
  firestore: Firestore,
  { channelId, memberId }: ParticipantArgument,
  changes: DocumentData,
): Promise<void> {
  const reference = doc(getStateCollection(firestore, channelId), memberId);
  return withTimeout(setDoc(reference, changes, { merge: true }));
}

export const participantStatesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listParticipantStates: build.query(
      createSubscription({
        observe: (firestore, { channelId }: ParticipantArgument) =>
          observeQuery(
            query(getStateCollection(firestore, channelId), limit(PARTICIPANT_COUNT)),
            participantStateSchema,
          ),
      }),
    ),

    sendReadReceipt: build.mutation(
      createRequest(({ firebase }, argument: ParticipantArgument & { readAt: number }) =>
        mergeOwnState(firebase.firestore, argument, { readAt: toTimestamp(argument.readAt) }),
      ),
    ),

    sendTypingSignal: build.mutation(
      createRequest(({ firebase }, argument: ParticipantArgument & { isTyping: boolean }) =>
        mergeOwnState(firebase.firestore, argument, {
          typingAt: argument.isTyping ? serverTimestamp() : null,
        }),
      ),
    ),
  }),
});
