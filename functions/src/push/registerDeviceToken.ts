import { DomainError } from '@clubroom/domain';
import { sortBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { assertNoRevocationSince } from '../auth/sessions';
import type { CallableInvocation } from '../core/CallableHandler';
import type { FunctionsContext } from '../core/FunctionsContext';
import { getDeviceTokenReference, readTokenSettings } from './deviceTokens';

/** Bounds the reads that one member adds to a group's push. Reinstalls leave stale tokens. */
export const MAX_TOKENS_PER_MEMBER = 10;

/** Assigns the token to the caller, and evicts their least recently registered past the limit. */
export async function registerDeviceToken(
  { firestore }: FunctionsContext,
  { input, caller }: CallableInvocation<'registerDeviceToken'>,
): Promise<void> {
  const reference = getDeviceTokenReference(firestore, input.token);
  const { docs } = await reference.parent.where('memberId', '==', caller.id).select().get();
  const otherTokens = docs.filter(({ id }) => id !== reference.id);
  const evictedTokens = sortBy(otherTokens, [({ updateTime }) => -updateTime.toMillis()]).slice(
    MAX_TOKENS_PER_MEMBER - 1,
  );
  await firestore.runTransaction(async (transaction) => {
    const settings = await readTokenSettings(firestore, transaction, caller.id);
    if (settings === null) throw new DomainError('permission_denied', 'the account is not active');
    await assertNoRevocationSince(firestore, transaction, caller);
    for (const { ref, updateTime } of evictedTokens)
      transaction.delete(ref, { lastUpdateTime: updateTime });
    transaction.set(reference, {
      ...input,
      ...settings,
      memberId: caller.id,
      updatedAt: FieldValue.serverTimestamp(),
    });
  });
}
