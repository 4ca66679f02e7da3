import { collections, getOtherMemberId, participantStateSchema } from '@clubroom/domain';
import {
  doc,
  documentId,
  query,
  serverTimestamp,
  setDoc,
  where,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';
import { createQuerySubscription } from './core/createSubscription';
import { toTimestamp } from './core/documents';
import { withTimeout } from './core/withTimeout';
import type { MemberArgument } from './StoreServices';

type ParticipantArgument = MemberArgument & { channelId: string };

function mergeOwnState(
  firestore: Firestore,
  { channelId, memberId }: ParticipantArgument,
  changes: DocumentData,
): Promise<void> {
  const reference = doc(
    firestore,
    collections.participantStates.getDocumentPath(channelId, memberId),
  );
  return withTimeout(setDoc(reference, changes, { merge: true }));
}

export const participantStatesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Omits the member's own state, each write of which would return as a read. */
    listOtherParticipantStates: build.query(
      createQuerySubscription({
        schema: participantStateSchema,
        getPath: ({ channelId }: { channelId: string }) =>
          collections.participantStates.getPath(channelId),
        getQueries: (states, { channelId }, { id }) => [
          query(states, where(documentId(), '==', getOtherMemberId(channelId, id))),
        ],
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
