import {
  collections,
  groupInvitationSchema,
  groupWelcomeSchema,
  MAX_GROUP_INVITATION_COUNT,
} from '@clubroom/domain';
import { limit, orderBy, query, where } from 'firebase/firestore';
import { baseApi } from './baseApi';
import { createCallableMutation } from './core/createRequest';
import { createDocumentSubscription, createQuerySubscription } from './core/createSubscription';
import { getAdminGrant } from './core/grants';
import { REQUEST_TIMEOUT_MS } from './core/withTimeout';

export const admissionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getGroupWelcome: build.query(
      createDocumentSubscription({
        schema: groupWelcomeSchema,
        getPath: ({ groupId }: { groupId: string }) =>
          collections.groupWelcomes.getDocumentPath(groupId),
        isPersisted: true,
      }),
    ),

    /** The usable invitations sort first. Expired ones may follow. */
    getGroupInvitations: build.query(
      createQuerySubscription({
        schema: groupInvitationSchema,
        getPath: () => collections.groupInvitations.getPath(),
        getQueries: (invitations, { groupId }: { groupId: string }) => [
          query(
            invitations,
            where('groupId', '==', groupId),
            orderBy('expiresAt', 'desc'),
            limit(MAX_GROUP_INVITATION_COUNT),
          ),
        ],
        getCacheKey: ({ groupId }) => groupId,
        getRequiredGrant: ({ groupId }) => getAdminGrant(groupId),
      }),
    ),

    previewGroupInvitation: build.query({
      ...createCallableMutation('previewGroupInvitation', { timeout: REQUEST_TIMEOUT_MS }),
      keepUnusedDataFor: 0,
    }),

    saveAdmissionSettings: build.mutation(createCallableMutation('saveAdmissionSettings')),
    createGroupInvitation: build.mutation(createCallableMutation('createGroupInvitation')),
    revokeGroupInvitation: build.mutation(createCallableMutation('revokeGroupInvitation')),
    acceptGroupInvitation: build.mutation(createCallableMutation('acceptGroupInvitation')),
  }),
});
