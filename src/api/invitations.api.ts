import { adminMailingSchema, collections, mailQueueStateSchema } from '@clubroom/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { invokeCallable } from '../services/firebase/invokeCallable';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import { getAdminGrant } from './core/grants';
import { patchRoster, rosterApi } from './roster.api';

const RECENT_MAILING_COUNT = 20;

export const invitationsApi = rosterApi.injectEndpoints({
  endpoints: (build) => ({
    getInvitationSummary: build.query({
      ...createRequest(({ firebase }, _progressKey: string) =>
        invokeCallable(firebase, 'getInvitationSummary', {}),
      ),
      keepUnusedDataFor: 0,
    }),
    listRefusedEntries: build.query({
      ...createRequest(({ firebase }, _refusedCount: number) =>
        invokeCallable(firebase, 'listRefusedEntries', {}),
      ),
      keepUnusedDataFor: 0,
    }),
    listRecentMailings: build.query(
      createQuerySubscription({
        schema: adminMailingSchema,
        getPath: () => collections.mailings.getPath(),
        getQueries: (mailings, _argument: undefined) => [
          query(
            mailings,
            where('type', 'in', adminMailingSchema.shape.type.options),
            orderBy('updatedAt', 'desc'),
            limit(RECENT_MAILING_COUNT),
          ),
        ],
        getRequiredGrant: () => getAdminGrant(null),
      }),
    ),
    getMailQueueState: build.query(
      createDocumentSubscription({
        schema: mailQueueStateSchema,
        getPath: (_argument: undefined) => collections.mailQueueState.getDocumentPath(),
        isPersisted: false,
      }),
    ),
    sendInvitations: build.mutation({
      ...createCallableMutation('sendInvitations'),
      onQueryStarted: ({ entryIds }, lifecycle) =>
        patchRoster(lifecycle, (entries) =>
          entries.map((entry) =>
            entryIds?.includes(entry.id) ? { ...entry, invitationStatus: 'queued' } : entry,
          ),
        ),
    }),
    sendTestInvitation: build.mutation(createCallableMutation('sendTestInvitation')),
    stopMailing: build.mutation(createCallableMutation('stopMailing')),
  }),
});
