import { collections, deletionRequestSchema } from '@clubroom/domain';
import { limit, orderBy, query } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import { getAdminGrant } from './core/grants';
import { patchRoster } from './roster.api';

/** Completing a request deletes it, so later ones move into this window. */
const REQUEST_QUEUE_SIZE = 100;

export const deletionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getOwnDeletionRequest: build.query(
      createDocumentSubscription({
        schema: deletionRequestSchema,
        getPath: (_argument: undefined, account) =>
          collections.deletionRequests.getDocumentPath(account.id),
        isPersisted: true,
      }),
    ),
    listDeletionRequests: build.query(
      createQuerySubscription({
        schema: deletionRequestSchema,
        getPath: () => collections.deletionRequests.getPath(),
        getQueries: (requests, _argument: undefined) => [
          query(requests, orderBy('deletionRequestedAt'), limit(REQUEST_QUEUE_SIZE)),
        ],
        getRequiredGrant: () => getAdminGrant(null),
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
