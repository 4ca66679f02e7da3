import { randomUUID, timingSafeEqual } from 'node:crypto';
import { DomainError, MAX_EMAIL_CODE_ATTEMPTS, type StoredCode } from '@clubroom/domain';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { toTimestamp } from '../../core/documents';
import { hashToDocumentId } from '../../core/hashToDocumentId';
import {
  findLinkEmail,
  getCodeReference,
  hashCode,
  isRedeemable,
  parseUnexpiredCode,
  type EmailCodePurpose,
} from './storedCodes';

export type EmailCredential = { email: string; code: string } | { secret: string };

/** A request that repeats `idempotencyKey` succeeds again, as is needed after a lost response. */
export type RedemptionRequest = EmailCredential & { idempotencyKey?: string };

interface Redemption {
  email: string;
  verifiedAt: number;
}

/** Returns the time of the first redemption, so that a repeated one does not outlive a revocation. */
function writeRedemption(
  transaction: Transaction,
  reference: DocumentReference,
  storedCode: StoredCode,
  idempotencyKey: string = randomUUID(),
): number {
  const verifiedAt = storedCode.redemption?.verifiedAt ?? Date.now();
  transaction.update(reference, {
    redemption: { idempotencyKey, verifiedAt: toTimestamp(verifiedAt) },
  });
  return verifiedAt;
}

async function redeemCode(
  firestore: Firestore,
  purpose: EmailCodePurpose,
  { email, code, idempotencyKey }: Extract<RedemptionRequest, { code: string }>,
): Promise<Redemption> {
  const reference = getCodeReference(firestore, { email, purpose });
  const verifiedAt = await firestore.runTransaction(async (transaction) => {
    const storedCode = parseUnexpiredCode(await transaction.get(reference));
    if (
      !storedCode ||
      !isRedeemable(storedCode, idempotencyKey) ||
      storedCode.attemptCount >= MAX_EMAIL_CODE_ATTEMPTS
    ) {
      throw new DomainError('code_expired');
    }
    const { codeHash, salt, attemptCount, codeExpiresAt = storedCode.expiresAt } = storedCode;
    if (!timingSafeEqual(await hashCode(code, salt), Buffer.from(codeHash, 'hex'))) {
      transaction.update(reference, { attemptCount: attemptCount + 1 });
      return null;
    }
    // Checked after the match: `codeExpiresAt` shows whether the last mail was refused.
    if (codeExpiresAt <= Date.now()) throw new DomainError('code_expired');
    return writeRedemption(transaction, reference, storedCode, idempotencyKey);
  });
  if (verifiedAt === null) throw new DomainError('code_incorrect');
  return { email, verifiedAt };
}

async function redeemLink(
  firestore: Firestore,
  purpose: EmailCodePurpose,
  { secret, idempotencyKey }: Extract<RedemptionRequest, { secret: string }>,
): Promise<Redemption> {
  const email = await findLinkEmail(firestore, purpose, secret, idempotencyKey);
  if (email === null) throw new DomainError('link_expired');
  const reference = getCodeReference(firestore, { email, purpose });
  const verifiedAt = await firestore.runTransaction(async (transaction) => {
    const storedCode = parseUnexpiredCode(await transaction.get(reference));
    if (
      !storedCode?.linkExpiries[hashToDocumentId(secret)] ||
      !isRedeemable(storedCode, idempotencyKey)
    ) {
      throw new DomainError('link_expired');
    }
    return writeRedemption(transaction, reference, storedCode, idempotencyKey);
  });
  return { email, verifiedAt };
}

/**
 * Runs `runAction` for the mailbox that the code or link in `request` proves. That invalidates the
 * mailbox's code and all of its links for `purpose`, unless `runAction` fails.
 */
export async function redeemCredential<TResult>(
  firestore: Firestore,
  purpose: EmailCodePurpose,
  request: RedemptionRequest,
  runAction: (email: string, verifiedAt: number) => Promise<TResult>,
): Promise<TResult> {
  const { email, verifiedAt } = await ('secret' in request
    ? redeemLink(firestore, purpose, request)
    : redeemCode(firestore, purpose, request));
  try {
    return await runAction(email, verifiedAt);
  } catch (error) {
    await getCodeReference(firestore, { email, purpose }).update({ redemption: null });
    throw error;
  }
}
