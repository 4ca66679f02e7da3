import { uniq } from 'es-toolkit/array/uniq';
import { calendarApi } from '../../api/calendar.api';
import { eventsApi } from '../../api/events.api';
import { subscribeToLiveQuery } from '../liveQueries';
import type { AppListenerApi, AppStartListening } from '../storeTypes';
import { registerSessionTask } from './registerSessionTask';

const { getCalendarRecords, syncCalendar } = calendarApi.endpoints;
const { listEventsByEnd } = eventsApi.endpoints;

/** Synchronizes whenever the server confirms the events, so each connection repeats a failed run. */
async function followCalendarEvents(
  api: AppListenerApi,
  memberId: string,
  endTimes: number[],
  isOutdated: () => boolean,
): Promise<void> {
  const selectEvents = listEventsByEnd.select({ endTimes });
  const unsubscribe = api.dispatch(subscribeToLiveQuery(listEventsByEnd, { endTimes }));
  try {
    while (!isOutdated()) {
      const { data } = selectEvents(api.getState());
      if (data?.value && !data.isStale) {
        void api
          .dispatch(syncCalendar.initiate({ memberId, events: data.value }, { track: false }))
          .then(({ error }) => {
            if (error) console.warn('Calendar synchronization failed', error);
          });
      }
      await api.condition((_action, state) => isOutdated() || selectEvents(state).data !== data);
    }
  } finally {
    unsubscribe();
  }
}

async function syncCalendarEntries(api: AppListenerApi, memberId: string): Promise<never> {
  // The type of its `state` depends on the tag types of `calendarApi`.
  const selectRecords = getCalendarRecords.select({ memberId });
  void api.dispatch(getCalendarRecords.initiate({ memberId }));
  for (;;) {
    const { data } = selectRecords(api.getState() as never);
    const isOutdated = (): boolean => selectRecords(api.getState() as never).data !== data;
    const records = Object.values(data ?? {});
    const endTimes = uniq(records.flatMap(({ endsAt }) => endsAt ?? [])).sort((a, b) => a - b);
    if (records.length === 0) await api.condition(isOutdated);
    else await followCalendarEvents(api, memberId, endTimes, isOutdated);
  }
}

export function registerEventListeners(startListening: AppStartListening): void {
  registerSessionTask(startListening, syncCalendarEntries);
}
