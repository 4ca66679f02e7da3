import type { PasskeySummary } from '@clubroom/domain';
import { invokeCallable } from '../services/firebase/invokeCallable';
import { baseApi } from './baseApi';
import { createCallableMutation, createRequest } from './core/createRequest';
import { REQUEST_TIMEOUT_MS } from './core/withTimeout';

const CALL_OPTIONS = { timeout: REQUEST_TIMEOUT_MS };

const authApi = baseApi.enhanceEndpoints({ addTagTypes: ['Passkeys'] }).injectEndpoints({
  endpoints: (build) => ({
    revokeOwnSessions: build.mutation(createCallableMutation('revokeOwnSessions', CALL_OPTIONS)),

    revokeMemberSessions: build.mutation(
      createCallableMutation('revokeMemberSessions', CALL_OPTIONS),
    ),

    listPasskeys: build.query({
      ...createCallableMutation('listPasskeys', CALL_OPTIONS),
      providesTags: ['Passkeys'],
    }),

    /** Returns false if the member cancels. */
    addPasskey: build.mutation({
      ...createRequest(async (services, platform: PasskeySummary['platform']) => {
        const { challengeId, optionsJson } = await invokeCallable(
          services.firebase,
          'startPasskeyRegistration',
          {},
          CALL_OPTIONS,
        );
        const responseJson = await services.passkeys.createCredential(optionsJson);
        if (responseJson === null) return false;
        const input = { challengeId, responseJson, platform };
        await invokeCallable(services.firebase, 'verifyPasskeyRegistration', input, CALL_OPTIONS);
        return true;
      }),
      invalidatesTags: ['Passkeys'],
    }),

    removePasskey: build.mutation({
      ...createCallableMutation('removePasskey', CALL_OPTIONS),
      invalidatesTags: ['Passkeys'],
    }),
  }),
});

export const {
  useRevokeOwnSessionsMutation,
  useRevokeMemberSessionsMutation,
  useListPasskeysQuery,
  useAddPasskeyMutation,
  useRemovePasskeyMutation,
} = authApi;
