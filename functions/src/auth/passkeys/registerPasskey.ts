import {
  DomainError,
  MAX_PASSKEYS_PER_MEMBER,
  storedPasskeySchema,
  type CallableOutput,
} from '@clubroom/domain';
import type { RegistrationResponseJSON } from '@simplewebauthn/server';
import { FieldValue, type QuerySnapshot } from 'firebase-admin/firestore';
import { readBrand } from '../../brand/readBrand';
import type { CallableInvocation } from '../../core/CallableHandler';
import { parseDocuments } from '../../core/documents';
import type { FunctionsContext } from '../../core/FunctionsContext';
import { assertNoRevocationSince } from '../sessions';
import { consumeChallenge, storeChallenge } from './challenges';
import { getRelyingPartyId } from './relyingParty';
import { parseResponse, rejectResponse } from './responses';
import { getPasskeyReference, queryPasskeys } from './storedPasskeys';

function assertBelowLimit(passkeys: QuerySnapshot): void {
  if (passkeys.size >= MAX_PASSKEYS_PER_MEMBER) {
    throw new DomainError('too_many_passkeys', `passkeyCount=${passkeys.size}`);
  }
}

export async function startPasskeyRegistration(
  context: FunctionsContext,
  { caller }: CallableInvocation<'startPasskeyRegistration'>,
): Promise<CallableOutput<'startPasskeyRegistration'>> {
  const passkeys = await queryPasskeys(context.firestore, caller.id).get();
  assertBelowLimit(passkeys);
  const { generateRegistrationOptions } = await import('@simplewebauthn/server');
  const options = await generateRegistrationOptions({
    rpName: (await readBrand(context)).name,
    rpID: getRelyingPartyId(context.getConfig()),
    userID: new TextEncoder().encode(caller.id),
    userName: caller.email,
    userDisplayName: caller.email,
    excludeCredentials: parseDocuments(passkeys.docs, storedPasskeySchema).map(
      ({ credentialId }) => ({ id: credentialId }),
    ),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return storeChallenge(context, options, caller.id);
}

export async function verifyPasskeyRegistration(
  context: FunctionsContext,
  { input, caller }: CallableInvocation<'verifyPasskeyRegistration'>,
): Promise<void> {
  const { firestore } = context;
  const expectations = await consumeChallenge(context, input.challengeId, caller.id);
  const response = parseResponse(input.responseJson) as RegistrationResponseJSON;
  const { verifyRegistrationResponse } = await import('@simplewebauthn/server');
  const result = await verifyRegistrationResponse({ ...expectations, response }).catch(
    rejectResponse,
  );
  if (!result.verified) rejectResponse('the attestation does not match');

  const { credential } = result.registrationInfo;
  await firestore.runTransaction(async (transaction) => {
    await assertNoRevocationSince(firestore, transaction, caller);
    assertBelowLimit(await transaction.get(queryPasskeys(firestore, caller.id)));
    transaction.create(getPasskeyReference(firestore, credential.id), {
      memberId: caller.id,
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey).toString('base64url'),
      counter: credential.counter,
      platform: input.platform,
      createdAt: FieldValue.serverTimestamp(),
      lastUsedAt: null,
    });
  });
}
