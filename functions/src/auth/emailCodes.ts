import { randomInt, randomUUID, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import {
  collections,
  DomainError,
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  MAX_EMAIL_CODE_ATTEMPTS,
  MAX_EMAIL_CODES_PER_ADDRESS,
  MAX_SIGN_IN_REQUESTS_PER_IP_ADDRESS,
  MINUTE_MS,
  storedCodeSchema,
} from '@clubroom/domain';
import { delay } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';
import { consumeRateLimit } from '../core/consumeRateLimit';
import { parseDocument, toTimestamp } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { logMailFailure } from '../core/logMailFailure';
import { createCodeMail, EMAIL_CODE_PURPOSES, type EmailCodePurpose } from './createCodeMail';
import { hashToDocumentId } from '../core/hashToDocumentId';

/** Longer than a usual SMTP delivery, so that the response time does not show whether one ran. */
const MIN_DELIVERY_DURATION_MS = 800;

interface CodeIdentity {
  email: string;
  purpose: EmailCodePurpose;
}

function getCodeReference(
  { firestore }: FunctionsContext,
  { email, purpose }: CodeIdentity,
): DocumentReference {
  return firestore.doc(collections.signInCodes.getDocumentPath(purpose, hashToDocumentId(email)));
}

/** Uses scrypt, because all 10^8 codes could be tried against a fast hash in seconds. */
function hashCode(code: string, salt: string): Promise<Buffer> {
  return promisify<string, string, number, Buffer>(scrypt)(code, salt, 32);
}

/**
 * Replaces the code of `email` and mails it if `isEligible`. An ineligible address gets the same
 * limits, errors and stored state, so that no response reveals who is a member.
 */
export async function sendEmailCode(
  context: FunctionsContext,
  request: CodeIdentity & { ipAddress: string; isEligible: boolean },
): Promise<void> {
  const { email, purpose, ipAddress, isEligible } = request;
  await consumeRateLimit(
    context,
    `codeIp_${hashToDocumentId(ipAddress)}`,
    MAX_SIGN_IN_REQUESTS_PER_IP_ADDRESS,
  );
  await consumeRateLimit(
    context,
    `codeEmail_${hashToDocumentId(email)}`,
    MAX_EMAIL_CODES_PER_ADDRESS,
  );

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const salt = randomUUID();
  await getCodeReference(context, request).set({
    codeHash: (await hashCode(code, salt)).toString('hex'),
    salt,
    attemptCount: 0,
    expiresAt: toTimestamp(Date.now() + EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });

  const { mailSender, getConfig } = context;
  const [delivery] = await Promise.allSettled([
    isEligible
      ? mailSender.send(createCodeMail(getConfig(), purpose, email, code))
      : mailSender.verifyConnection(),
    delay(MIN_DELIVERY_DURATION_MS),
  ]);
  if (delivery.status === 'rejected') {
    logMailFailure(`a ${purpose} code`, email, delivery.reason);
    throw new DomainError('mail_unavailable');
  }
}

/** Deletes the stored code if `code` matches it. Otherwise counts the attempt and throws. */
export async function consumeEmailCode(
  context: FunctionsContext,
  request: CodeIdentity & { code: string },
): Promise<void> {
  const reference = getCodeReference(context, request);
  const isCorrect = await context.firestore.runTransaction(async (transaction) => {
    const storedCode = parseDocument(await transaction.get(reference), storedCodeSchema);
    if (
      !storedCode ||
      storedCode.expiresAt <= Date.now() ||
      storedCode.attemptCount >= MAX_EMAIL_CODE_ATTEMPTS
    ) {
      throw new DomainError('code_expired');
    }
    const isMatch = timingSafeEqual(
      await hashCode(request.code, storedCode.salt),
      Buffer.from(storedCode.codeHash, 'hex'),
    );
    if (isMatch) transaction.delete(reference);
    else transaction.update(reference, { attemptCount: storedCode.attemptCount + 1 });
    return isMatch;
  });
  if (!isCorrect) throw new DomainError('code_incorrect');
}

export async function deleteEmailCodes(context: FunctionsContext, email: string): Promise<void> {
  await Promise.all(
    EMAIL_CODE_PURPOSES.map((purpose) => getCodeReference(context, { email, purpose }).delete()),
  );
}
