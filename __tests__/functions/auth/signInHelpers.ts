import type { CallableInput, CallableName } from '@clubroom/domain';
import type { CallableRequest } from 'firebase-functions/https';
import { randomUUID } from 'node:crypto';
import { callableHandlers } from '../../../functions/src/callableHandlers';
import { dispatchCallable } from '../../../functions/src/core/dispatchCallable';
import type { FunctionsContext } from '../../../functions/src/core/FunctionsContext';
import { hashToDocumentId } from '../../../functions/src/core/hashToDocumentId';
import { adminFirestore, functionsContext } from '../../support/admin';
import { readEmailCode, readEmailLink } from '../../support/emailCode';
import { addRosterAddress } from '../../support/rosterEntries';

type CallOptions = Partial<FunctionsContext> & { ipAddress?: string };

/** Runs a callable in this process, without a session and by default from a new IP address. */
export function callSignedOut<TName extends CallableName>(
  name: TName,
  data: CallableInput<TName>,
  { ipAddress = randomUUID(), ...services }: CallOptions = {},
) {
  const request = { data, rawRequest: { get: () => ipAddress } } as unknown as CallableRequest;
  return dispatchCallable({ ...functionsContext, ...services }, callableHandlers, name, request);
}

export const getOutcome = (request: Promise<unknown>): Promise<string> =>
  request.then(
    () => 'accepted',
    (error) => error.details?.code ?? error.message,
  );

export const requestCode = (email: string, options?: CallOptions) =>
  getOutcome(callSignedOut('requestSignInCode', { email }, options));

export const verifyCode = (email: string, code: string, options?: CallOptions) =>
  getOutcome(callSignedOut('verifySignInCode', { email, code }, options));

export const readLinkSecret = async (email: string) =>
  (await readEmailLink(email)).replace(/.*\W/, '');

export const getCodeReference = (email: string) =>
  adminFirestore.doc(`signInCodes/signIn_${hashToDocumentId(email)}`);

export const expireMails = (email: string) =>
  getCodeReference(email).update({ expiresAt: new Date(Date.now() - 1) });

export const createUnlistedAddress = () => `${randomUUID()}@example.org`;

export async function receiveCode() {
  const email = await addRosterAddress();
  await requestCode(email);
  const code = await readEmailCode(email);
  return { email, code, wrongCode: code === '00000000' ? '00000001' : '00000000' };
}
