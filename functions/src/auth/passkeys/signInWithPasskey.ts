import {
  MAX_SIGN_IN_REQUESTS_PER_IP_ADDRESS,
  storedPasskeySchema,
  type CallableOutput,
} from '@clubroom/domain';
import type { AuthenticationResponseJSON } from '@simplewebauthn/server';
import { FieldValue } from 'firebase-admin/firestore';
import type { CallableInvocation } from '../../core/CallableHandler';
import { consumeSharedRateLimit } from '../../core/consumeRateLimit';
import { parseDocument } from '../../core/documents';
import type { FunctionsContext } from '../../core/FunctionsContext';
import { hashToDocumentId } from '../../core/hashToDocumentId';
import { createSessionToken } from '../sessions';
import { consumeChallenge, storeChallenge } from './challenges';
import { getRelyingPartyId } from './relyingParty';
import { parseResponse, rejectResponse } from './responses';
import { getPasskeyReference } from './storedPasskeys';

export async function startPasskeySignIn(
  context: FunctionsContext,
  { ipAddress }: CallableInvocation<'startPasskeySignIn'>,
): Promise<CallableOutput<'startPasskeySignIn'>> {
  await consumeSharedRateLimit(
    context,
    `passkeyIp_${hashToDocumentId(ipAddress)}`,
    MAX_SIGN_IN_REQUESTS_PER_IP_ADDRESS,
  );
  const { generateAuthenticationOptions } = await import('@simplewebauthn/server');
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.getConfig()),
    userVerification: 'required',
  });
  return storeChallenge(context, options, null);
}

export async function verifyPasskeySignIn(
  context: FunctionsContext,
  { input }: CallableInvocation<'verifyPasskeySignIn'>,
): Promise<CallableOutput<'verifyPasskeySignIn'>> {
  // Taken before the passkey is read, so that a revocation that removes it ends this session too.
  const verifiedAt = Date.now();
  const expectations = await consumeChallenge(context, input.challengeId, null);
  const response = parseResponse(input.responseJson) as AuthenticationResponseJSON;
  const reference = getPasskeyReference(context.firestore, response.id);
  const passkey = parseDocument(await reference.get(), storedPasskeySchema);
  if (passkey === null) rejectResponse('the credential is unknown');

  const publicKey = new Uint8Array(Buffer.from(passkey.publicKey, 'base64url'));
  const credential = { id: passkey.credentialId, publicKey, counter: passkey.counter };
  const { verifyAuthenticationResponse } = await import('@simplewebauthn/server');
  const result = await verifyAuthenticationResponse({
    ...expectations,
    response,
    credential,
  }).catch(rejectResponse);
  if (!result.verified) rejectResponse('the signature does not match');

  await reference.update({
    counter: result.authenticationInfo.newCounter,
    lastUsedAt: FieldValue.serverTimestamp(),
  });
  return createSessionToken(context, passkey.memberId, verifiedAt);
}
