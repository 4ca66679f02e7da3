import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { withTimeout } from '../../api/core/withTimeout';
import { pushApi, readRegistration, registerDevice, unregisterDevice } from '../../api/push.api';
import type { RootState } from '../../reducers';
import { connectivityChanged, selectIsOnline } from '../../reducers/connectivity.reducer';
import {
  appStopped,
  memberActivated,
  memberChanged,
  memberDeactivated,
  selectAccount,
  selectSession,
} from '../../reducers/session.reducer';
import { createSerialQueue, type SerialQueue } from '../../services/createSerialQueue';
import { retryWithBackoff } from '../retryWithBackoff';
import type { AppListenerApi, AppStartListening } from '../storeTypes';

const pushTokenChanged = createAction('push/tokenChanged');

const isRegistrationTrigger = isAnyOf(
  memberChanged,
  memberActivated,
  connectivityChanged,
  pushTokenChanged,
  pushApi.endpoints.getNotificationPermission.matchFulfilled,
  appStopped,
);

function isAccountConfirmed(state: RootState): boolean {
  return selectSession(state).account?.isStale === false;
}

/** Makes this device's token belong to the active member, and to nobody once they signed out. */
async function reconcileRegistration(api: AppListenerApi): Promise<void> {
  const services = api.extra;
  const registration = await readRegistration(services);
  const { isRestoring, memberId } = selectSession(api.getState());
  if (isRestoring || api.signal.aborted) return;
  if (registration && registration.memberId !== memberId) {
    await unregisterDevice(services, registration);
  }

  const account = selectAccount(api.getState());
  if (account?.status !== 'active' || !selectIsOnline(api.getState())) return;
  const permissionStatus = await services.permissions.getStatus('notifications');
  const device = {
    ...(await api.pause(withTimeout(services.push.register()))),
    isPermissionMissing: permissionStatus !== 'granted',
  };
  await registerDevice(services, account, device);
}

async function reconcileWithBackoff(
  api: AppListenerApi,
  runExclusively: SerialQueue,
): Promise<void> {
  await retryWithBackoff(api, async () => {
    try {
      await runExclusively(() => reconcileRegistration(api));
      return 'reconciled';
    } catch (error) {
      // Reconnecting starts another attempt.
      if (api.signal.aborted || !selectIsOnline(api.getState())) return 'deferred';
      console.warn('Cannot update the push registration', error);
      return undefined;
    }
  });
}

async function listenForPushes(api: AppListenerApi): Promise<void> {
  let lastToken: string | undefined;
  // Every `register` call also reports its token, so only a different one counts.
  const stopTokenListener = api.extra.push.onTokenChange(({ token }) => {
    if (lastToken !== undefined && token !== lastToken) api.dispatch(pushTokenChanged());
    lastToken = token;
  });
  const stopReceiveListener = api.extra.push.onReceive(
    ({ type, id }) => type !== 'channel' || !api.getState().chats.visibleChannelIds.includes(id),
  );
  await api.take(memberDeactivated.match);
  stopTokenListener();
  stopReceiveListener();
}

export function registerPushListeners(startListening: AppStartListening): void {
  // Orders the removal for one member before the registration for the next.
  const runExclusively = createSerialQueue();

  startListening({
    actionCreator: memberActivated,
    effect: (_action, api) => listenForPushes(api),
  });

  startListening({
    actionCreator: memberChanged,
    effect: async ({ payload: memberId }, { extra: { push } }) => {
      if (memberId !== null) return;
      // Android keeps the badge while a notification is presented.
      await push.dismissAll();
      await push.setBadgeCount(0);
    },
  });

  startListening({
    // The cached account may predate a deletion of the token.
    predicate: (action, state, previousState) =>
      isRegistrationTrigger(action) ||
      (isAccountConfirmed(state) && !isAccountConfirmed(previousState)),
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      await reconcileWithBackoff(api, runExclusively);
    },
  });
}
