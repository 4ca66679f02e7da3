import type { CallableInput, PasskeySummary } from '@clubroom/domain';
import { signInWithCustomToken } from 'firebase/auth';
import { baseApi } from './baseApi';
import { callFunction, createCallableMutation, createRequest } from './core/createRequest';

const authApi = baseApi.enhanceEndpoints({ addTagTypes: ['Passkeys'] }).injectEndpoints({
  endpoints: (build) => ({
    requestSignInCode: build.mutation(createCallableMutation('requestSignInCode')),

    signInWithCode: build.mutation(
      createRequest(async (services, input: CallableInput<'verifySignInCode'>) => {
        const { token } = await callFunction(services, 'verifySignInCode', input);
        await signInWithCustomToken(services.firebase.auth, token);
      }),
    ),

    signInWithPasskey: build.mutation(
      createRequest(async (services, input: CallableInput<'startPasskeySignIn'>) => {
        const { challengeId, optionsJson } = await callFunction(
          services,
          'startPasskeySignIn',
          input,
        );
        const responseJson = await services.passkeys.getCredential(optionsJson);
        if (responseJson === null) return;
        const { token } = await callFunction(services, 'verifyPasskeySignIn', {
          challengeId,
          responseJson,
        });
        await signInWithCustomToken(services.firebase.auth, token);
      }),
    ),

    listPasskeys: build.query({
      ...createCallableMutation('listPasskeys'),
      providesTags: ['Passkeys'],
    }),

    /** Returns false if the member cancels. */
    addPasskey: build.mutation({
      ...createRequest(async (services, platform: PasskeySummary['platform']) => {
        const { challengeId, optionsJson } = await callFunction(
          services,
          'startPasskeyRegistration',
          {},
        );
        const responseJson = await services.passkeys.createCredential(optionsJson);
        if (responseJson === null) return false;
        await callFunction(services, 'verifyPasskeyRegistration', {
          challengeId,
          responseJson,
          platform,
        });
        return true;
      }),
      invalidatesTags: ['Passkeys'],
    }),

    removePasskey: build.mutation({
      ...createCallableMutation('removePasskey'),
      invalidatesTags: ['Passkeys'],
    }),
  }),
});

export const {
  useRequestSignInCodeMutation,
  useSignInWithCodeMutation,
  useSignInWithPasskeyMutation,
  useListPasskeysQuery,
  useAddPasskeyMutation,
  useRemovePasskeyMutation,
} = authApi;
