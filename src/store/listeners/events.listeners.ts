import { HOUR_MS, SECOND_MS } from '@clubroom/domain';
import { isAnyOf } from '@reduxjs/toolkit';
import { calendarApi } from '../../api/calendar.api';
import { eventsApi } from '../../api/events.api';
import { feedApi } from '../../api/feed.api';
import { connectivityChanged, selectIsOnline } from '../../reducers/connectivity.reducer';
import { memberActivated, memberDeactivated, selectAccount } from '../../reducers/session.reducer';
import { retryWithBackoff } from '../retryWithBackoff';
import type { AppListenerApi, AppStartListening } from '../storeTypes';
import { registerSessionTask } from './registerSessionTask';

/** A launch through a link or a push may never load the feed. */
const FEED_TIMEOUT_MS = 10 * SECOND_MS;
const MIN_PREFETCH_INTERVAL_MS = 6 * HOUR_MS;

const { getUpcomingEvents, cacheUpcomingEvents } = eventsApi.endpoints;
const selectFeed = feedApi.endpoints.getPosts.select({ groupId: null });

/** A network change during the launch aborts the reads, so a failed attempt is repeated. */
const ATTEMPT_DELAYS_MS = [0, 2 * SECOND_MS, 30 * SECOND_MS];

/**
 * Keeps the next events in the offline cache: once the feed has loaded, and again when the app
 * resumes or reconnects at least `MIN_PREFETCH_INTERVAL_MS` later.
 */
async function prefetchEvents(api: AppListenerApi): Promise<never> {
  await api.condition(
    (_action, state) => selectFeed(state).data?.isStale === false,
    FEED_TIMEOUT_MS,
  );
  for (;;) {
    await retryWithBackoff(api, async () => {
      if (!selectIsOnline(api.getState()))
        await api.condition((_action, state) => selectIsOnline(state));
      const account = selectAccount(api.getState());
      // The listener of the Events tab already writes the cache.
      if (!account || getUpcomingEvents.select(undefined)(api.getState()).data) return true;
      const { error } = await api.pause(
        api.dispatch(cacheUpcomingEvents.initiate(account, { track: false })),
      );
      if (!error) return true;
      console.warn('cacheUpcomingEvents failed', error);
      return undefined;
    });
    const nextPrefetchAtMs = Date.now() + MIN_PREFETCH_INTERVAL_MS;
    await api.condition(
      (action) => connectivityChanged.match(action) && Date.now() >= nextPrefetchAtMs,
    );
  }
}

export function registerEventListeners(startListening: AppStartListening): void {
  registerSessionTask(startListening, prefetchEvents);

  startListening({
    matcher: isAnyOf(memberActivated, memberDeactivated, connectivityChanged),
    effect: async (action, api) => {
      api.cancelActiveListeners();
      const account = memberDeactivated.match(action) ? null : selectAccount(api.getState());
      if (account?.status !== 'active' || !selectIsOnline(api.getState())) return;
      for (const delayMs of ATTEMPT_DELAYS_MS) {
        await api.delay(delayMs);
        const { error } = await api.dispatch(
          calendarApi.endpoints.syncCalendar.initiate({ memberId: account.id }, { track: false }),
        );
        if (!error) return;
        console.warn('Calendar synchronization failed', error);
      }
    },
  });
}
