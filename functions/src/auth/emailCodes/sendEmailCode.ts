import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import {
  DomainError,
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MS,
  LINK_SECRET_BYTE_COUNT,
  MAX_EMAIL_CODE_ATTEMPTS,
  MAX_EMAIL_CODES_PER_ADDRESS,
  MAX_SIGN_IN_REQUESTS_PER_IP_ADDRESS,
  RateLimitError,
} from '@clubroom/domain';
import { delay, mapValues, pickBy } from 'es-toolkit';
import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import { readBrand } from '../../brand/readBrand';
import { consumeSharedRateLimit, reserveRateLimit } from '../../core/consumeRateLimit';
import { toTimestamp } from '../../core/documents';
import type { FunctionsContext } from '../../core/FunctionsContext';
import { hashToDocumentId } from '../../core/hashToDocumentId';
import { logMailFailure } from '../../core/logMailFailure';
import { createCodeMail } from './createCodeMail';
import { getCodeReference, hashCode, parseUnexpiredCode, type CodeIdentity } from './storedCodes';

/** Longer than a usual SMTP delivery, so that the response time does not show whether one ran. */
const MIN_DELIVERY_DURATION_MS = 800;

interface CodeRequest extends CodeIdentity {
  ipAddress: string;
  isEligible: boolean;
}

interface CodeFields {
  codeHash: string;
  salt: string;
  codeExpiresAt: Timestamp;
}

async function createCodeFields(code: string): Promise<CodeFields> {
  const salt = randomUUID();
  return {
    codeHash: (await hashCode(code, salt)).toString('hex'),
    salt,
    codeExpiresAt: toTimestamp(Date.now() + EMAIL_CODE_LIFETIME_MS),
  };
}

/**
 * Counts a mail to `email`, stores its link, and returns true if it may contain a code. Earlier
 * links stay valid, and so does an earlier code, which only a delivered mail may replace.
 */
function reserveMail(
  firestore: Firestore,
  request: CodeRequest,
  codeFields: CodeFields,
  linkSecret: string,
): Promise<boolean> {
  const reference = getCodeReference(firestore, request);
  return firestore.runTransaction(async (transaction) => {
    const storedCode = parseUnexpiredCode(await transaction.get(reference));
    const previousCode = storedCode?.redemption ? null : storedCode;
    const retryAfterMs = await reserveRateLimit(firestore, transaction, {
      key: `codeEmail_${hashToDocumentId(request.email)}`,
      maxAmountPerHour: MAX_EMAIL_CODES_PER_ADDRESS,
      amount: 1,
    });
    const hasCode = retryAfterMs === null;
    // A change of address is confirmed in the session that requested it, so it has no link.
    if (!hasCode && request.purpose === 'emailChange') throw new RateLimitError(retryAfterMs);
    const nowMs = Date.now();
    if (!hasCode && previousCode) {
      throw new RateLimitError(Math.min(retryAfterMs, previousCode.expiresAt - nowMs));
    }
    const previousLinks = pickBy(previousCode?.linkExpiries ?? {}, (expiry) => expiry > nowMs);
    transaction.set(reference, {
      ...codeFields,
      ...(previousCode && {
        codeHash: previousCode.codeHash,
        salt: previousCode.salt,
        codeExpiresAt: toTimestamp(previousCode.codeExpiresAt ?? previousCode.expiresAt),
      }),
      attemptCount: hasCode ? 0 : MAX_EMAIL_CODE_ATTEMPTS,
      linkExpiries: {
        ...mapValues(previousLinks, (expiry = 0) => toTimestamp(expiry)),
        [hashToDocumentId(linkSecret)]: codeFields.codeExpiresAt,
      },
      email: request.isEligible ? request.email : null,
      redemption: null,
      expiresAt: codeFields.codeExpiresAt,
    });
    return hasCode;
  });
}

/**
 * Mails a link to `email` if `isEligible`, with a code unless the hour's codes are used up. An
 * ineligible address gets the same limits and errors, so that no response reveals who is a member.
 */
export async function sendEmailCode(
  context: FunctionsContext,
  request: CodeRequest,
): Promise<{ hasCode: boolean }> {
  const { firestore, mailSender, getConfig } = context;
  const { email, purpose, ipAddress, isEligible } = request;
  const logFailure = (cause: unknown): void => logMailFailure(`a ${purpose} code`, email, cause);
  await consumeSharedRateLimit(
    context,
    `codeIp_${hashToDocumentId(ipAddress)}`,
    MAX_SIGN_IN_REQUESTS_PER_IP_ADDRESS,
  );
  await mailSender.verifyConnection().catch((cause: unknown) => {
    logFailure(cause);
    throw new DomainError('mail_unavailable');
  });

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const [codeFields, brand] = await Promise.all([createCodeFields(code), readBrand(context)]);
  const linkSecret = randomBytes(LINK_SECRET_BYTE_COUNT).toString('hex');
  const hasCode = await reserveMail(firestore, request, codeFields, linkSecret);

  async function deliverMail(): Promise<void> {
    // A connection takes about as long as a delivery.
    await (isEligible
      ? mailSender.send(
          createCodeMail(getConfig(), brand, request, hasCode ? code : null, linkSecret),
        )
      : mailSender.verifyConnection());
    await getCodeReference(firestore, request).update({ ...codeFields });
  }

  // Only an eligible address can be refused, so the caller must not learn of it.
  await Promise.all([deliverMail().catch(logFailure), delay(MIN_DELIVERY_DURATION_MS)]);
  return { hasCode };
}
