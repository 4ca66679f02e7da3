type OperationKind = 'commit' | 'targetChange';

interface Operation {
  kind: OperationKind;
  leaseMs: number;
  isStalled: boolean;
  onStart: (releaseLock: () => void) => void;
}

/** A commit that runs this long may be waiting for a document lock that a queued commit releases. */
export const COMMIT_STALL_MS = 250;
/** Bounds the delay from a request that gets no response, such as that of a closed page. */
export const LEASE_MS = 1500;

/** Runs one commit or any number of target changes at a time. */
export class OperationLock {
  private readonly runningOperations = new Set<Operation>();
  private readonly queuedOperations = new Set<Operation>();

  /** Resolves to the function that releases the lock, which may be called more than once. */
  acquire(kind: OperationKind, leaseMs = LEASE_MS): Promise<() => void> {
    return new Promise((onStart) => {
      this.queuedOperations.add({ kind, leaseMs, isStalled: false, onStart });
      this.startCompatibleOperations();
    });
  }

  private startCompatibleOperations(): void {
    for (const operation of this.queuedOperations) {
      const isCompatible = [...this.runningOperations].every(({ kind, isStalled }) =>
        operation.kind === 'commit' ? isStalled : kind === 'targetChange',
      );
      if (isCompatible) this.startOperation(operation);
    }
  }

  private startOperation(operation: Operation): void {
    this.queuedOperations.delete(operation);
    this.runningOperations.add(operation);
    const releaseLock = (): void => {
      timers.forEach(clearTimeout);
      if (this.runningOperations.delete(operation)) this.startCompatibleOperations();
    };
    const timers = [setTimeout(releaseLock, operation.leaseMs)];
    if (operation.kind === 'commit') {
      timers.push(setTimeout(() => this.handleStalledCommit(operation), COMMIT_STALL_MS));
    }
    operation.onStart(releaseLock);
  }

  private handleStalledCommit(stalledCommit: Operation): void {
    stalledCommit.isStalled = true;
    for (const operation of this.queuedOperations) {
      if (operation.kind === 'commit') this.startOperation(operation);
    }
  }
}
