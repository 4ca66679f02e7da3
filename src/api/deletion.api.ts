import { collections, deletionRequestSchema } from '@clubroom/domain';
import { collection, doc, limit, orderBy, query } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createSubscription } from './core/createSubscription';
import { observeDocument, observeQuery } from './core/observe';
import { patchRoster } from './roster.api';
import type { MemberArgument } from './StoreServices';

/** Completing a request deletes it, so later ones move into this window. */
const REQUEST_QUEUE_SIZE = 100;

export const deletionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getOwnDeletionRequest: build.query(
      createSubscription({
        observe: (firestore, { memberId }: MemberArgument) =>
          observeDocument(
            doc(firestore, collections.deletionRequests.getDocumentPath(memberId)),
            deletionRequestSchema,
          ),
        cache: { getKey: () => 'deletionRequest', schema: deletionRequestSchema.nullable() },
      }),
    ),
    listDeletionRequests: build.query(
      createSubscription({
        observe: (firestore, _argument: MemberArgument) =>
          observeQuery(
            query(
              collection(firestore, collections.deletionRequests.getPath()),
              orderBy('deletionRequestedAt'),
              limit(REQUEST_QUEUE_SIZE),
            ),
            deletionRequestSchema,
          ),
      }),
    ),
    requestDeletion: build.mutation(createCallableMutation('requestDeletion')),
    cancelDeletion: build.mutation(createCallableMutation('cancelDeletion')),
    completeDeletion: build.mutation({
      ...createCallableMutation('completeDeletion'),
      onQueryStarted: ({ memberId }, lifecycle) =>
        patchRoster(lifecycle, (entries) => entries.filter((entry) => entry.memberId !== memberId)),
    }),
  }),
});
