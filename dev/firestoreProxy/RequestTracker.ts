import { after, remove } from 'es-toolkit';
import type { RequestMessage, ResponseMessage } from './messages';
import type { OperationLock } from './OperationLock';

interface PendingRequest {
  request: RequestMessage;
  releaseLock: () => void;
  isCurrent: boolean;
}

/** Holds the lock for each request of one stream, until the emulator has completed that request. */
export class RequestTracker {
  /** The targets that were added, and that neither the client nor the emulator has removed. */
  private readonly activeTargetIds = new Set<number>();
  private database: string | undefined;
  private readonly pendingRequests: PendingRequest[] = [];

  constructor(
    private readonly lock: OperationLock,
    private readonly isListenStream: boolean,
    private readonly leaseMs?: number,
  ) {}

  /** Resolves once `requests` may be forwarded together. */
  async admitRequests(requests: RequestMessage[]): Promise<void> {
    if (requests.length === 0) return;
    const kind = this.isListenStream ? 'targetChange' : 'commit';
    const releaseLock = after(requests.length, await this.lock.acquire(kind, this.leaseMs));
    for (const request of requests) {
      this.database ??= request.database;
      if (request.addTarget?.targetId) this.activeTargetIds.add(request.addTarget.targetId);
      // The emulator does not acknowledge the removal of a target that it has denied.
      if (request.removeTarget && !this.activeTargetIds.delete(request.removeTarget)) releaseLock();
      else this.pendingRequests.push({ request, releaseLock, isCurrent: false });
    }
  }

  handleResponse({ targetChange }: ResponseMessage): void {
    if (!this.isListenStream) this.pendingRequests.shift()?.releaseLock();
    if (!targetChange) return;
    const { targetChangeType = 'NO_CHANGE', targetIds = [] } = targetChange;
    const isAddressed = ({ request }: PendingRequest): boolean =>
      targetIds.includes(request.addTarget?.targetId ?? request.removeTarget ?? 0);
    if (targetChangeType === 'ADD') for (const id of targetIds) this.activeTargetIds.add(id);
    if (targetChangeType === 'REMOVE') {
      for (const id of targetIds) this.activeTargetIds.delete(id);
      this.completeRequests(isAddressed);
    }
    // An added target is complete at the first snapshot after it has become current.
    if (targetChangeType === 'NO_CHANGE') this.completeRequests(({ isCurrent }) => isCurrent);
    if (targetChangeType === 'CURRENT') {
      for (const pending of this.pendingRequests.filter(isAddressed)) pending.isCurrent = true;
    }
  }

  /**
   * The emulator keeps the listeners of a closed stream. It evaluates them at every commit, which
   * fails with UNKNOWN once the rules deny one.
   */
  createRemovalRequests(): RequestMessage[] {
    const { database } = this;
    return Array.from(this.activeTargetIds, (removeTarget) => ({ database, removeTarget }));
  }

  /** Call it when no further response can arrive. */
  releaseRequests(): void {
    this.completeRequests(() => true);
  }

  private completeRequests(isComplete: (pending: PendingRequest) => boolean): void {
    for (const { releaseLock } of remove(this.pendingRequests, isComplete)) releaseLock();
  }
}
