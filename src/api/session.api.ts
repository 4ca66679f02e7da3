import { accountSchema, deletionRequestSchema } from '@clubroom/domain';
import { onAuthStateChanged, signOut } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import type { AppServices } from '../services/AppServices';
import { createSubscriptionSource } from './core/createSubscription';
import { observeDocument } from './core/observe';
import type { MemberArgument, StoreServices } from './StoreServices';

const MEMBER_ID_KEY = 'session/v1/memberId';

export const accountSource = createSubscriptionSource({
  observe: (firestore, { memberId }: MemberArgument) =>
    observeDocument(doc(firestore, 'accounts', memberId), accountSchema),
  cache: { getKey: () => 'account', schema: accountSchema.nullable() },
});

export const DELETION_REQUEST_CACHE = {
  getKey: (): string => 'deletionRequest',
  schema: deletionRequestSchema.nullable(),
};

export async function hasCachedDeletionRequest(
  { offlineCache }: StoreServices,
  memberId: string,
): Promise<boolean> {
  const { getKey, schema } = DELETION_REQUEST_CACHE;
  return Boolean(await offlineCache.read(memberId, getKey(), schema));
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
