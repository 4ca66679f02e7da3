import { DomainError, type CallableOutput } from '@clubroom/domain';
import type { CallableHandler } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { redeemCredential, type RedemptionRequest } from './emailCodes/redeemCredential';
import { sendEmailCode } from './emailCodes/sendEmailCode';
import { findLinkEmail } from './emailCodes/storedCodes';
import { ensureAccount } from './ensureAccount';
import { readSignInEligibility } from './readSignInEligibility';
import { createSessionToken } from './sessions';

export const requestSignInCode: CallableHandler<'requestSignInCode'> = async (
  context,
  { input: { email }, ipAddress },
) => {
  const { isEligible } = await context.firestore.runTransaction(
    (transaction) => readSignInEligibility(context, transaction, email),
    { readOnly: true },
  );
  return sendEmailCode(context, { email, purpose: 'signIn', ipAddress, isEligible });
};

export const readSignInLink: CallableHandler<'readSignInLink'> = async (
  { firestore },
  { input },
) => {
  const email = await findLinkEmail(firestore, 'signIn', input.secret);
  if (email === null) throw new DomainError('link_expired');
  return { email };
};

export function verifySignInCredential(
  context: FunctionsContext,
  { input }: { input: RedemptionRequest },
): Promise<CallableOutput<'verifySignInCode' | 'verifySignInLink'>> {
  return redeemCredential(context.firestore, 'signIn', input, async (email, verifiedAt) =>
    createSessionToken(context, await ensureAccount(context, email), verifiedAt),
  );
}
