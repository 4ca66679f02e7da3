import { collections, memberDocumentSchema } from '@clubroom/domain';
import { baseApi } from './baseApi';
import { createLiveEndpoint } from './core/createLiveEndpoint';
import { createCallableMutation } from './core/createRequest';
import { createDocumentSubscription } from './core/createSubscription';
import { REQUEST_TIMEOUT_MS } from './core/withTimeout';
import { createDirectorySource } from './directory/createDirectorySource';
import { createFieldShardSource } from './directory/createFieldShardSource';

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
    saveProfile: build.mutation(createCallableMutation('saveProfile')),
  }),
});
