import { isAnyOf } from '@reduxjs/toolkit';
import { difference } from 'es-toolkit/array/difference';
import { baseApi } from '../../api/baseApi';
import { endAuthSessionIfRevoked, subscribeToAccount, watchMemberId } from '../../api/session.api';
import type { RootState } from '../../reducers';
import {
  accountChanged,
  appStarted,
  appStopped,
  groupAccessRevoked,
  memberActivated,
  memberChanged,
  memberDeactivated,
  selectAccount,
  selectSession,
} from '../../reducers/session.reducer';
import { sessionEnded } from '../../reducers/signIn.reducer';
import { clearDeletedMembers } from '../clearDeletedMembers';
import { restoreDraftsAndOutbox } from '../outbox/outboxStorage';
import { signOut } from '../signOut';
import type { AppListenerApi, AppStartListening } from '../storeTypes';

const isSessionBoundary = isAnyOf(memberChanged, appStopped);

function getActiveMemberId(state: RootState): string | null {
  const account = selectAccount(state);
  return account?.status === 'active' ? account.id : null;
}

async function watchAuthentication(api: AppListenerApi): Promise<void> {
  const { dispatch, extra, take } = api;
  const stopped = take(appStopped.match);
  const unsubscribe = await watchMemberId(extra, (memberId) => {
    const session = selectSession(api.getState());
    if (!session.isRestoring && session.memberId === memberId) return;
    // `signOut` has reset `session.memberId` by now, so this is a session that the server ended.
    if (session.memberId !== null) {
      void extra.offlineCache.clear(session.memberId);
      const account = session.account?.value;
      const reason = account?.status === 'suspended' ? 'suspended' : 'revoked';
      dispatch(sessionEnded(account?.endReason ?? reason));
    }
    dispatch(memberChanged(memberId));
    dispatch(clearDeletedMembers()).catch((error: unknown) => {
      console.warn('clearDeletedMembers failed, and runs again at the next launch', error);
    });
  });
  await stopped;
  unsubscribe();
}

/** Drafts and the outbox load before the account does, so no screen opens without them. */
async function watchAccount(
  memberId: string,
  { dispatch, extra, signal }: AppListenerApi,
): Promise<void> {
  void extra.offlineCache.open(memberId);
  await dispatch(restoreDraftsAndOutbox(memberId));
  if (signal.aborted) return;
  const unsubscribe = subscribeToAccount(extra, memberId, (state) =>
    dispatch(accountChanged(state)),
  );
  await new Promise((resolve) => {
    signal.addEventListener('abort', unsubscribe);
    signal.addEventListener('abort', resolve);
  });
}

function publishActivation(
  previousId: string | null,
  currentId: string | null,
  { dispatch }: AppListenerApi,
): void {
  if (previousId !== null) {
    dispatch(memberDeactivated({ memberId: previousId }));
    dispatch(baseApi.util.resetApiState());
  }
  if (currentId !== null) dispatch(memberActivated({ memberId: currentId }));
}

/** Removes from the device what the changed account may no longer read. */
function purgeRevokedData(api: AppListenerApi): void {
  const { dispatch, extra } = api;
  const previousAccount = selectAccount(api.getOriginalState());
  const account = selectSession(api.getState()).account?.value;
  if (account === null) void dispatch(signOut());
  if (!account) return;
  endAuthSessionIfRevoked(extra, account).catch((error: unknown) => {
    console.warn('endAuthSessionIfRevoked failed, and runs again at the next snapshot', error);
  });
  if (account.status === 'suspended' && previousAccount?.status !== 'suspended') {
    void extra.offlineCache.clear(account.id);
    void extra.offlineCache.open(account.id);
  }
  const groupIds = difference(previousAccount?.groupIds ?? [], account.groupIds);
  if (groupIds.length > 0) dispatch(groupAccessRevoked({ memberId: account.id, groupIds }));
}

export function registerSessionListeners(startListening: AppStartListening): void {
  startListening({ actionCreator: appStarted, effect: (_action, api) => watchAuthentication(api) });

  startListening({
    predicate: (_action, state, previousState) =>
      getActiveMemberId(state) !== getActiveMemberId(previousState),
    effect: (_action, api) => {
      publishActivation(
        getActiveMemberId(api.getOriginalState()),
        getActiveMemberId(api.getState()),
        api,
      );
    },
  });

  startListening({
    matcher: isSessionBoundary,
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      const { memberId } = selectSession(api.getState());
      if (memberId !== null) await watchAccount(memberId, api);
    },
  });

  startListening({
    actionCreator: accountChanged,
    effect: (_action, api) => {
      purgeRevokedData(api);
    },
  });
}
