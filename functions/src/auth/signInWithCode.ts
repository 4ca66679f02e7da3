import type { CallableOutput } from '@clubroom/domain';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { consumeEmailCode, sendEmailCode } from './emailCodes';
import { ensureAccount } from './ensureAccount';
import { readSignInEligibility } from './readSignInEligibility';

export async function requestSignInCode(
  context: FunctionsContext,
  { input: { email }, ipAddress }: CallableInvocation<'requestSignInCode'>,
): Promise<void> {
  const { isEligible } = await context.firestore.runTransaction(
    (transaction) => readSignInEligibility(context, transaction, email),
    { readOnly: true },
  );
  await sendEmailCode(context, { email, purpose: 'signIn', ipAddress, isEligible });
}

export async function verifySignInCode(
  context: FunctionsContext,
  { input: { email, code } }: CallableInvocation<'verifySignInCode'>,
): Promise<CallableOutput<'verifySignInCode'>> {
  await consumeEmailCode(context, { email, purpose: 'signIn', code });
  return { token: await context.auth.createCustomToken(await ensureAccount(context, email)) };
}
