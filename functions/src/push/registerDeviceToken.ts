import { deviceTokenSchema, DomainError } from '@clubroom/domain';
import { isEqual, sortBy } from 'es-toolkit';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { assertNoRevocationSince } from '../auth/sessions';
import type { CallableInvocation } from '../core/CallableHandler';
import { parseDocument } from '../core/documents';
import type { FunctionsContext } from '../core/FunctionsContext';
import { deleteDeviceTokens, getDeviceTokenReference, readTokenSettings } from './deviceTokens';

/** Bounds what one member adds to a group's push. Reinstalls leave stale tokens. */
export const MAX_TOKENS_PER_MEMBER = 10;

const tokenFieldsSchema = deviceTokenSchema.omit({ updatedAt: true, registeredAt: true });

function getRegistrationTime(snapshot: DocumentSnapshot): number {
  const token = parseDocument(snapshot, deviceTokenSchema);
  return token?.registeredAt ?? token?.updatedAt ?? 0;
}

/** Assigns the token to the caller, and evicts their least recently registered past the limit. */
export async function registerDeviceToken(
  { firestore }: FunctionsContext,
  { input, caller }: CallableInvocation<'registerDeviceToken'>,
): Promise<void> {
  const reference = getDeviceTokenReference(firestore, input.token);
  const { docs } = await reference.parent.where('memberId', '==', caller.id).get();
  const otherTokens = docs.filter(({ id }) => id !== reference.id);
  const evictedTokens = sortBy(otherTokens, [(token) => -getRegistrationTime(token)]).slice(
    MAX_TOKENS_PER_MEMBER - 1,
  );
  await firestore.runTransaction(async (transaction) => {
    const settings = await readTokenSettings(firestore, transaction, caller.id);
    if (settings === null)
      throw new DomainError('permission_denied', `account is not active: memberId=${caller.id}`);
    await assertNoRevocationSince(firestore, transaction, caller);
    const storedFields = parseDocument(await transaction.get(reference), tokenFieldsSchema);
    await deleteDeviceTokens(firestore, transaction, evictedTokens);
    const fields = { ...input, ...settings, memberId: caller.id };
    const now = FieldValue.serverTimestamp();
    // A new `updatedAt` costs a read in the next pushes to each of the member's groups.
    if (isEqual(storedFields, fields)) transaction.update(reference, { registeredAt: now });
    else transaction.set(reference, { ...fields, registeredAt: now, updatedAt: now });
  });
}
