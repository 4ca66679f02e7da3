import { MINUTE_MS } from '@clubroom/domain';
import type { OpenQuery } from './LiveQuery';

/** Reopening a listener is billed, so it outlasts a brief visit to another screen. */
export const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

interface Subscriber {
  /** Null for a subscriber that is always active, such as the session. */
  screenId: string | null;
}

/**
 * Pauses the idle live queries: those whose subscribers have all left or are on hidden screens. A
 * query that never had a subscriber is not idle.
 */
export class SubscriberTracker {
  private readonly subscribersByQueryId = new Map<string, Set<Subscriber>>();
  private readonly idleTimersByQueryId = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly visibleScreenIds = new Set<string>();

  constructor(
    private readonly queries: ReadonlyMap<string, Pick<OpenQuery, 'connect' | 'pause'>>,
  ) {}

  /** Returns the function that removes the subscriber. */
  addSubscriber(queryId: string, screenId: string | null): () => void {
    const subscriber = { screenId };
    const subscribers = this.subscribersByQueryId.get(queryId) ?? new Set();
    this.subscribersByQueryId.set(queryId, subscribers.add(subscriber));
    this.updateQuery(queryId);
    return () => {
      subscribers.delete(subscriber);
      this.updateQuery(queryId);
    };
  }

  /** Returns the function that marks the screen as hidden again. */
  markScreenVisible(screenId: string): () => void {
    this.visibleScreenIds.add(screenId);
    this.updateQueries();
    return () => {
      this.visibleScreenIds.delete(screenId);
      this.updateQueries();
    };
  }

  /** Pauses each idle query ahead of its timeout. */
  pauseIdleQueries(): void {
    for (const queryId of this.idleTimersByQueryId.keys()) this.queries.get(queryId)?.pause();
  }

  removeQuery(queryId: string): void {
    this.clearIdleTimer(queryId);
    this.subscribersByQueryId.delete(queryId);
  }

  private updateQueries(): void {
    for (const queryId of this.queries.keys()) this.updateQuery(queryId);
  }

  private updateQuery(queryId: string): void {
    const query = this.queries.get(queryId);
    const subscribers = this.subscribersByQueryId.get(queryId);
    if (!query || !subscribers) return;
    const isActive = [...subscribers].some(
      ({ screenId }) => screenId === null || this.visibleScreenIds.has(screenId),
    );
    if (isActive) {
      this.clearIdleTimer(queryId);
      query.connect();
    } else if (!this.idleTimersByQueryId.has(queryId)) {
      const timer = setTimeout(() => query.pause(), IDLE_TIMEOUT_MS);
      this.idleTimersByQueryId.set(queryId, timer);
    }
  }

  private clearIdleTimer(queryId: string): void {
    clearTimeout(this.idleTimersByQueryId.get(queryId));
    this.idleTimersByQueryId.delete(queryId);
  }
}
