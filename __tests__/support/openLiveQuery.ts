import type { AppStore } from '../../src/store/createAppStore';
import { subscribeToLiveQuery } from '../../src/store/liveQueries';
import { waitUntil } from './waitUntil';

/** Subscribes to a live `endpoint`, and waits until the server has confirmed its value. */
export async function openLiveQuery(store: AppStore, endpoint, argument?: unknown) {
  const unsubscribe = store.dispatch(subscribeToLiveQuery(endpoint, argument));
  const getState = () => endpoint.select(argument)(store.getState()).data;
  const waitForState = (expectedState: object) =>
    waitUntil(() => expect(getState()).toMatchObject(expectedState));
  await waitForState({ isStale: false });
  return { getState, waitForState, unsubscribe };
}
