import { randomUUID } from 'node:crypto';
import { collections, DomainError, MINUTE_MS, storedChallengeSchema } from '@clubroom/domain';
import { parseDocument, toTimestamp } from '../../core/documents';
import type { FunctionsContext } from '../../core/FunctionsContext';
import { getPasskeyOrigins, getRelyingPartyId } from './relyingParty';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

interface Expectations {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
}

/** Stores the challenge of `options`. `memberId` is the registering member, or null for a sign-in. */
export async function storeChallenge(
  { firestore }: FunctionsContext,
  options: { challenge: string },
  memberId: string | null,
): Promise<{ challengeId: string; optionsJson: string }> {
  const challengeId = randomUUID();
  await firestore.doc(collections.passkeyChallenges.getDocumentPath(challengeId)).create({
    challenge: options.challenge,
    memberId,
    expiresAt: toTimestamp(Date.now() + CHALLENGE_LIFETIME_MS),
  });
  return { challengeId, optionsJson: JSON.stringify(options) };
}

/** Deletes the challenge `challengeId` and returns what a response to it must match. */
export async function consumeChallenge(
  { firestore, getConfig }: FunctionsContext,
  challengeId: string,
  memberId: string | null,
): Promise<Expectations> {
  const reference = firestore.doc(collections.passkeyChallenges.getDocumentPath(challengeId));
  const expectedChallenge = await firestore.runTransaction(async (transaction) => {
    const storedChallenge = parseDocument(await transaction.get(reference), storedChallengeSchema);
    if (storedChallenge?.memberId !== memberId || storedChallenge.expiresAt <= Date.now()) {
      throw new DomainError(
        'passkey_rejected',
        `challenge is unknown, used or expired: challengeId=${challengeId}`,
      );
    }
    transaction.delete(reference);
    return storedChallenge.challenge;
  });
  return {
    expectedChallenge,
    expectedOrigin: getPasskeyOrigins(getConfig()),
    expectedRPID: getRelyingPartyId(getConfig()),
    requireUserVerification: true,
  };
}
