import { accountSchema, collections, isSessionRevoked, type Account } from '@clubroom/domain';
import { getIdTokenResult, onAuthStateChanged, signOut } from 'firebase/auth';
import type { AppServices } from '../services/AppServices';
import { invokeCallable } from '../services/firebase/invokeCallable';
import { MEMBER_ID_KEY } from '../services/SessionStorage';
import { createDocumentSource } from './core/createSubscription';
import type { LiveState } from './core/LiveController';
import { ACCOUNT_QUERY_ID } from './core/LiveQueryRegistry';
import type { StoreServices } from './StoreServices';

/**
 * Follows the account of `memberId`, on which every other live query depends. It is no endpoint,
 * because it outlives the reset of the API state. Returns the unsubscribe function.
 */
export function subscribeToAccount(
  services: StoreServices,
  memberId: string,
  onState: (state: LiveState<Account | null>) => void,
): () => void {
  const { liveQueries } = services;
  const path = collections.accounts.getDocumentPath(memberId);
  const source = createDocumentSource(services, memberId, path, {
    schema: accountSchema,
    isPersisted: true,
  });
  const closeQuery = liveQueries.openQuery(
    ACCOUNT_QUERY_ID,
    () => source,
    (state) => {
      liveQueries.setAccount(state.value ?? null);
      onState(state);
    },
  );
  return () => {
    closeQuery();
    liveQueries.setAccount(null);
  };
}

export async function isMemberDeleted(services: AppServices, memberId: string): Promise<boolean> {
  return (await invokeCallable(services.firebase, 'getDeletionStatus', { memberId })).isDeleted;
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

/** Firebase would notice a revocation only when it refreshes the ID token, up to an hour later. */
export async function endAuthSessionIfRevoked(
  { firebase: { auth } }: AppServices,
  account: Account,
): Promise<void> {
  if (account.sessionsValidAfter === null) return;
  await auth.authStateReady();
  const user = auth.currentUser;
  if (user?.uid !== account.id) return;
  const { claims } = await getIdTokenResult(user);
  if (user === auth.currentUser && isSessionRevoked(account, claims)) await signOut(auth);
}
