import { accountSchema, collections, DomainError, type Account } from '@clubroom/domain';
import { compact } from 'es-toolkit';
import { FirebaseAuthError } from 'firebase-admin/auth';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { readAccountAndMember } from '../admin/readAccountAndMember';
import { writeAuditEntry } from '../audit/writeAuditEntry';
import { parseDocument, readByFieldValues } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';

/** Returns a custom token for a session that starts at `verifiedAt` (epoch ms). */
export async function createSessionToken(
  { auth }: FunctionsContext,
  memberId: string,
  verifiedAt: number,
): Promise<{ token: string }> {
  return { token: await auth.createCustomToken(memberId, { verifiedAt }) };
}

/** An account has no auth user until its first custom token is exchanged. */
export function ignoreMissingUser(error: unknown): void {
  if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
}

/**
 * Reads what ending every session of `memberIds` removes, and returns the function that adds the
 * writes to `transaction`. Call `revokeRefreshTokens` after the commit.
 */
export async function planSessionRevocation(
  firestore: Firestore,
  transaction: Transaction,
  memberIds: string[],
  { shouldRemovePasskeys = false } = {},
): Promise<() => void> {
  const { accounts, calendarSubscriptions, deviceTokens, passkeys } = collections;
  const queries = compact([
    deviceTokens,
    calendarSubscriptions,
    shouldRemovePasskeys && passkeys,
  ]).map((collection) => firestore.collection(collection.getPath()).select());
  const snapshots = await Promise.all(
    queries.map((query) => readByFieldValues(query, 'memberId', memberIds, transaction)),
  );
  return () => {
    for (const { ref } of snapshots.flat()) transaction.delete(ref);
    for (const memberId of memberIds) {
      transaction.update(firestore.doc(accounts.getDocumentPath(memberId)), {
        sessionsValidAfter: FieldValue.serverTimestamp(),
      });
    }
  };
}

/** Keeps a call that was authorized just before a revocation from adding what that has removed. */
export async function assertNoRevocationSince(
  firestore: Firestore,
  transaction: Transaction,
  caller: Account,
): Promise<void> {
  const reference = firestore.doc(collections.accounts.getDocumentPath(caller.id));
  const account = parseDocument(await transaction.get(reference), accountSchema);
  if ((account?.sessionsValidAfter ?? 0) > (caller.sessionsValidAfter ?? 0)) {
    throw new DomainError('unauthenticated', `session revoked: memberId=${caller.id}`);
  }
}

/** Never rejects: a refreshed ID token keeps its session's start time, and is refused anyway. */
export async function revokeRefreshTokens(
  { auth }: FunctionsContext,
  memberId: string,
): Promise<void> {
  try {
    await auth.revokeRefreshTokens(memberId).catch(ignoreMissingUser);
  } catch (error) {
    logError(`revokeRefreshTokens failed: memberId=${memberId}`, error);
  }
}

/** One commit, because a member who has revoked their own session cannot repeat the call. */
export async function revokeSessions(
  context: FunctionsContext,
  { memberId, shouldRemovePasskeys }: { memberId: string; shouldRemovePasskeys: boolean },
  adminId: string | null,
): Promise<void> {
  const { firestore } = context;
  await firestore.runTransaction(async (transaction) => {
    const { account } = await readAccountAndMember(firestore, transaction, memberId);
    const writeRevocation = await planSessionRevocation(firestore, transaction, [account.id], {
      shouldRemovePasskeys,
    });
    writeRevocation();
    if (adminId === null) return;
    writeAuditEntry(context, transaction, {
      groupId: null,
      actorId: adminId,
      action: 'sessions_revoked',
      targetId: memberId,
    });
  });
  await revokeRefreshTokens(context, memberId);
}
