import type { PushDevice } from '@clubroom/domain';
import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { withTimeout } from '../../api/core/withTimeout';
import { pushApi, readRegistration, registerDevice, unregisterDevice } from '../../api/push.api';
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

interface RegistrationState {
  /** Orders the removal for one member before the registration for the next. */
  runExclusively: SerialQueue;
  /** What the server confirmed since the member was last activated. */
  registeredDevice: PushDevice | null;
}

/** Makes this device's token belong to the active member, and to nobody once they signed out. */
async function reconcileRegistration(api: AppListenerApi, state: RegistrationState): Promise<void> {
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
  if (isEqual(device, state.registeredDevice)) return;
  await registerDevice(services, account.id, device);
  if (selectAccount(api.getState())?.id === account.id) state.registeredDevice = device;
}

async function reconcileWithBackoff(api: AppListenerApi, state: RegistrationState): Promise<void> {
  await retryWithBackoff(api, async () => {
    try {
      await state.runExclusively(() => reconcileRegistration(api, state));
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
  const state: RegistrationState = { runExclusively: createSerialQueue(), registeredDevice: null };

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
    matcher: isAnyOf(
      memberChanged,
      memberActivated,
      connectivityChanged,
      pushTokenChanged,
      pushApi.endpoints.getNotificationPermission.matchFulfilled,
      appStopped,
    ),
    effect: async (action, api) => {
      api.cancelActiveListeners();
      // The server deletes the tokens of a suspended member.
      if (memberActivated.match(action)) state.registeredDevice = null;
      await reconcileWithBackoff(api, state);
    },
  });
}
