import { IDLE_TIMEOUT_MS, SubscriberTracker } from '../../../src/api/core/SubscriberTracker';

jest.useFakeTimers();

function subscribeFromScreen() {
  const query = {
    isPaused: false,
    connect: () => void (query.isPaused = false),
    pause: () => void (query.isPaused = true),
  };
  const tracker = new SubscriberTracker(new Map([['query', query]]));
  const hideScreen = tracker.markScreenVisible('screen');
  const unsubscribe = tracker.addSubscriber('query', 'screen');
  return { query, tracker, hideScreen, unsubscribe };
}

test.each(['hideScreen', 'unsubscribe'] as const)(
  '%s pauses a query after the timeout',
  (action) => {
    const { query, ...actions } = subscribeFromScreen();

    actions[action]();
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
    expect(query.isPaused).toBe(false);
    jest.advanceTimersByTime(1);
    expect(query.isPaused).toBe(true);
  },
);

test('showing the screen again connects its query and cancels the timeout', () => {
  const { query, tracker, hideScreen } = subscribeFromScreen();
  hideScreen();
  tracker.pauseIdleQueries();
  expect(query.isPaused).toBe(true);

  tracker.markScreenVisible('screen');
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);
  expect(query.isPaused).toBe(false);
});

test.each([
  { screenId: null, isPaused: false },
  { screenId: 'visible', isPaused: false },
  { screenId: 'hidden', isPaused: true },
])(
  'with a second subscriber on screen $screenId, isPaused is $isPaused',
  ({ screenId, isPaused }) => {
    const { query, tracker, hideScreen } = subscribeFromScreen();
    tracker.markScreenVisible('visible');
    tracker.addSubscriber('query', screenId);

    hideScreen();
    tracker.pauseIdleQueries();

    expect(query.isPaused).toBe(isPaused);
  },
);
