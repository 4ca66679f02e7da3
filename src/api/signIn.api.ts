import { EMAIL_CODE_LIFETIME_MS, type CallableInput } from '@clubroom/domain';
import { inRange } from 'es-toolkit/math/inRange';
import { signInWithCustomToken } from 'firebase/auth';
import { z } from 'zod';
import type { AppServices } from '../services/AppServices';
import { invokeCallable } from '../services/firebase/invokeCallable';
import { readStoredJson } from '../services/storage/readStoredJson';
import { baseApi } from './baseApi';
import { createRequest } from './core/createRequest';
import { withTimeout } from './core/withTimeout';

/** The system may end the app while the member is in their mail app. */
const CODE_REQUEST_KEY = 'session/v1/codeRequest';

const codeRequestSchema = z.object({ email: z.string(), sentAt: z.number(), hasCode: z.boolean() });

export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** Never rejects: signing in works without the stored copy. */
export async function storeCodeRequest(
  { storage }: AppServices,
  request: CodeRequest | null,
): Promise<void> {
  const update = request
    ? storage.setItem(CODE_REQUEST_KEY, JSON.stringify(request))
    : storage.multiRemove([CODE_REQUEST_KEY]);
  await update.catch((error: unknown) => console.warn(`Cannot write ${CODE_REQUEST_KEY}`, error));
}

/** Returns the request whose code may still be valid, and removes an older one. */
export async function readCodeRequest(services: AppServices): Promise<CodeRequest | null> {
  const request = await readStoredJson(services.storage, CODE_REQUEST_KEY, codeRequestSchema);
  if (request === undefined) return null;
  if (inRange(Date.now() - request.sentAt, EMAIL_CODE_LIFETIME_MS)) return request;
  await storeCodeRequest(services, null);
  return null;
}

/** Stores the request first, because the mail can arrive before the response does. */
async function requestSignInCode(services: AppServices, email: string): Promise<CodeRequest> {
  let request = await readCodeRequest(services);
  await storeCodeRequest(services, { email, sentAt: Date.now(), hasCode: true });
  try {
    const { hasCode } = await withTimeout(
      invokeCallable(services.firebase, 'requestSignInCode', { email }),
    );
    request = { email, sentAt: Date.now(), hasCode };
    return request;
  } finally {
    await storeCodeRequest(services, request);
  }
}

function completeSignIn(
  services: AppServices,
  verification: Promise<{ token: string }>,
): Promise<void> {
  return withTimeout(
    verification.then(async ({ token }) => {
      await signInWithCustomToken(services.firebase.auth, token);
      void storeCodeRequest(services, null);
    }),
  );
}

const signInApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestSignInCode: build.mutation(createRequest(requestSignInCode)),

    signInWithCode: build.mutation(
      createRequest((services, input: CallableInput<'verifySignInCode'>) =>
        completeSignIn(services, invokeCallable(services.firebase, 'verifySignInCode', input)),
      ),
    ),

    readSignInLink: build.query({
      ...createRequest(({ firebase }, secret: string) =>
        withTimeout(invokeCallable(firebase, 'readSignInLink', { secret })),
      ),
      keepUnusedDataFor: 0,
    }),

    signInWithLink: build.mutation(
      createRequest((services, input: CallableInput<'verifySignInLink'>) =>
        completeSignIn(services, invokeCallable(services.firebase, 'verifySignInLink', input)),
      ),
    ),

    signInWithPasskey: build.mutation(
      createRequest(async (services, input: CallableInput<'startPasskeySignIn'>) => {
        const { challengeId, optionsJson } = await withTimeout(
          invokeCallable(services.firebase, 'startPasskeySignIn', input),
        );
        const responseJson = await services.passkeys.getCredential(optionsJson);
        if (responseJson === null) return;
        const response = { challengeId, responseJson };
        await completeSignIn(
          services,
          invokeCallable(services.firebase, 'verifyPasskeySignIn', response),
        );
      }),
    ),
  }),
});

export const {
  useRequestSignInCodeMutation,
  useSignInWithCodeMutation,
  useReadSignInLinkQuery,
  useSignInWithLinkMutation,
  useSignInWithPasskeyMutation,
} = signInApi;
