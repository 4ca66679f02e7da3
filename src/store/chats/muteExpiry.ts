import { MINUTE_MS, MUTED_FOREVER } from '@clubroom/domain';
import { createSelector } from '@reduxjs/toolkit';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { getTokenIssuedAt } from '../../api/core/getTokenIssuedAt';
import { readWriteStatus } from '../../api/network.api';
import { mutesChecked } from '../../reducers/chats.reducer';
import {
  selectIsOnline,
  selectServerClockOffsetMs,
  serverClockMeasured,
} from '../../reducers/connectivity.reducer';
import { retryUntilResolved } from '../retryWithBackoff';
import type { AppListenerApi } from '../storeTypes';
import { selectPrefsByChannelId } from './channelSelectors';

/** A timer stops while the phone sleeps, so a long mute is also checked at this interval. */
const MUTE_CHECK_INTERVAL_MS = MINUTE_MS;

const selectMuteEndTimes = createSelector(
  [selectPrefsByChannelId],
  (prefs) =>
    Object.values(prefs)
      .flatMap(({ mutedUntil }) => mutedUntil ?? [])
      .filter((mutedUntil) => mutedUntil < MUTED_FOREVER),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

/** Measures the device clock's offset whenever the timed mutes change. Only they depend on it. */
export async function measureServerClock(api: AppListenerApi): Promise<never> {
  const tokenIssuedAt = await api.pause(getTokenIssuedAt(api.extra.firebase.auth).catch(() => 0));
  // A mute stays stored after its end. One that has ended by both clocks needs no offset.
  const pastTimeMs = Math.min(tokenIssuedAt, Date.now());
  let measuredEndTimes: number[] = [];
  const isMeasurementDue = (): boolean => {
    const endTimes = selectMuteEndTimes(api.getState());
    return (
      endTimes.some((endMs) => endMs > pastTimeMs) &&
      endTimes !== measuredEndTimes &&
      selectIsOnline(api.getState())
    );
  };
  for (;;) {
    if (!isMeasurementDue()) await api.condition(isMeasurementDue);
    measuredEndTimes = selectMuteEndTimes(api.getState());
    const { serverTimeMs } = await retryUntilResolved(api, () => readWriteStatus(api.extra));
    api.dispatch(serverClockMeasured(serverTimeMs - Date.now()));
  }
}

export async function expireMutes(api: AppListenerApi): Promise<never> {
  for (;;) {
    const offsetMs = selectServerClockOffsetMs(api.getState());
    const nowMs = Date.now() + offsetMs;
    api.dispatch(mutesChecked(nowMs));
    const endTimes = selectMuteEndTimes(api.getState());
    const remainingTimesMs = endTimes
      .filter((endMs) => endMs > nowMs)
      .map((endMs) => endMs - nowMs);
    await api.condition(
      (_action, state) =>
        selectMuteEndTimes(state) !== endTimes || selectServerClockOffsetMs(state) !== offsetMs,
      remainingTimesMs.length > 0
        ? Math.min(...remainingTimesMs, MUTE_CHECK_INTERVAL_MS)
        : undefined,
    );
  }
}
