import { accountSchema, collections } from '@clubroom/domain';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import type { AppServices } from '../services/AppServices';
import { callFunction } from './core/createRequest';
import { createSubscriptionSource } from './core/createSubscription';
import { observeDocument } from './core/observe';
import type { MemberArgument } from './StoreServices';

const MEMBER_ID_KEY = 'session/v1/memberId';

export const accountSource = createSubscriptionSource({
  observe: (firestore, { memberId }: MemberArgument) =>
    observeDocument(doc(firestore, collections.accounts.getDocumentPath(memberId)), accountSchema),
  cache: { getKey: () => 'account', schema: accountSchema.nullable() },
});

export async function isMemberDeleted(services: AppServices, memberId: string): Promise<boolean> {
  return (await callFunction(services, 'getDeletionStatus', { memberId })).isDeleted;
}

function logStorageError(error: unknown): null {
  console.warn(`Cannot access ${MEMBER_ID_KEY}`, error);
  return null;
}

/**
 * Reports the id of the signed-in member, or null. Firebase validates a stored session over the
 * network first, so the last known id is reported ahead of it and the cache shows without delay.
 */
export async function watchMemberId(
  { firebase, storage }: AppServices,
  onChange: (memberId: string | null) => void,
): Promise<() => void> {
  const lastMemberId = await storage.getItem(MEMBER_ID_KEY).catch(logStorageError);
  if (lastMemberId) onChange(lastMemberId);
  return onAuthStateChanged(firebase.auth, (user) => {
    onChange(user?.uid ?? null);
    const update = user
      ? storage.setItem(MEMBER_ID_KEY, user.uid)
      : storage.multiRemove([MEMBER_ID_KEY]);
    update.catch(logStorageError);
  });
}

export function endAuthSession({ firebase }: AppServices): Promise<void> {
  return signOut(firebase.auth);
}
