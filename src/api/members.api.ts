import { collections, memberDocumentSchema } from '@clubroom/domain';
import { z } from 'zod';
import { baseApi } from './baseApi';
import { createLiveEndpoint } from './core/createLiveEndpoint';
import { createCallableMutation, createRequest } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';
import { REQUEST_TIMEOUT_MS } from './core/withTimeout';
import { createDirectorySource } from './directory/createDirectorySource';
import { createFieldShardSource } from './directory/createFieldShardSource';

const STRIP_DISMISSAL_KEY = ['dismissals', 'newMembers'] as const;

const dismissalSchema = z.object({ dismissedAt: z.number() });

export const membersApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDirectory: build.query(
      createLiveEndpoint((services, _argument: undefined, account) =>
        createDirectorySource(services, account.id),
      ),
    ),
    getFieldShards: build.query(
      createLiveEndpoint((services, _argument: undefined, account) =>
        createFieldShardSource(services, account.id),
      ),
    ),
    getMemberProfile: build.query(
      createDocumentSubscription({
        schema: memberDocumentSchema,
        getPath: ({ memberId }: { memberId: string }) =>
          collections.members.getDocumentPath(memberId),
        isPersisted: true,
      }),
    ),
    getProfileDefaults: build.query({
      ...createCallableMutation('getProfileDefaults', { timeout: REQUEST_TIMEOUT_MS }),
      // A sign-out during profile setup does not reset the API state.
      keepUnusedDataFor: 0,
    }),
    /** When the member dismissed the Feed's new members on this device, in epoch ms, or 0. */
    getStripDismissal: build.query({
      ...createRequest(async ({ durableStorage }, memberId: string) => {
        const dismissal = await durableStorage.read(
          memberId,
          ...STRIP_DISMISSAL_KEY,
          dismissalSchema,
        );
        return dismissal?.dismissedAt ?? 0;
      }),
      // Reading it again when the list scrolls back would shift the posts.
      keepUnusedDataFor: Infinity,
    }),
    setStripDismissal: build.mutation(
      createRequest(
        (
          { durableStorage },
          { memberId, dismissedAt }: { memberId: string; dismissedAt: number },
        ) => durableStorage.write(memberId, ...STRIP_DISMISSAL_KEY, { dismissedAt }),
      ),
    ),
    saveProfile: build.mutation(createCallableMutation('saveProfile')),
  }),
});
