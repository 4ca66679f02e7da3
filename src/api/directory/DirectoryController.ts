import {
  applyMemberChanges,
  SECOND_MS,
  type DirectoryEntries,
  type MemberDocument,
} from '@clubroom/domain';
import { noop } from 'es-toolkit/function/noop';
import type { FirebaseClients } from '../../services/AppServices';
import { getTokenIssuedAt } from '../core/getTokenIssuedAt';
import {
  createInitialLiveState,
  type LiveController,
  type LiveState,
} from '../core/LiveController';
import { isTransientError, toAppError } from '../core/toAppError';
import {
  CURSOR_OVERLAP_MS,
  readDirectoryShards,
  watchMemberChanges,
  type MemberChanges,
} from './directoryQueries';
import type { ShardCache, ShardSnapshot } from './ShardCache';

/** Spaces the reloads during a burst of changes, and the retries after a failure. */
const MIN_LOAD_INTERVAL_MS = 5 * SECOND_MS;

type DirectoryState = LiveState<DirectoryEntries[]>;

interface DirectoryOptions {
  firebase: FirebaseClients;
  cache: ShardCache<DirectoryEntries>;
  cachedShards: DirectoryEntries[] | undefined;
  publishState: (state: DirectoryState) => void;
  /** Receives the changed members, so that a cached profile agrees with its entry. */
  storeMembers: (members: MemberDocument[]) => void;
}

/** Keeps the whole directory on the device: the shards once, then the changed members. */
export class DirectoryController implements LiveController {
  private state: DirectoryState;
  private changedMembers: MemberDocument[] = [];
  private unsubscribe: (() => void) | undefined;
  /** Defined from when a load is scheduled until it settles. */
  private loadTimer: ReturnType<typeof setTimeout> | undefined;
  private lastLoadAt = -Infinity;
  /** Moves the cursor past the last changes, which the overlap would otherwise reread. */
  private tokenIssuedAt = 0;
  private isClosed = false;

  constructor(private readonly options: DirectoryOptions) {
    this.state = createInitialLiveState(options.cachedShards);
    this.synchronize();
  }

  retry(): void {
    if (this.state.error === null) return;
    this.stopSynchronizing();
    this.lastLoadAt = -Infinity;
    this.setState({ error: null });
    this.synchronize();
  }

  reconnect(): void {
    if (this.unsubscribe === undefined) return;
    this.unsubscribe();
    this.unsubscribe = undefined;
    this.setState({ isStale: true });
    this.synchronize();
  }

  close(): void {
    this.isClosed = true;
    this.stopSynchronizing();
  }

  private synchronize(): void {
    if (this.isClosed) return;
    const { cursor } = this.options.cache;
    if (cursor === null) {
      this.scheduleLoad();
      return;
    }
    getTokenIssuedAt(this.options.firebase.auth).then((time) => (this.tokenIssuedAt = time), noop);
    this.unsubscribe ??= watchMemberChanges(
      this.options.firebase.firestore,
      cursor - CURSOR_OVERLAP_MS,
      (changes) => this.applyChanges(changes),
      (cause) => this.setState({ isStale: true, error: toAppError(cause) }),
    );
  }

  private stopSynchronizing(): void {
    this.unsubscribe?.();
    this.unsubscribe = undefined;
    clearTimeout(this.loadTimer);
    this.loadTimer = undefined;
  }

  private applyChanges({ members, isLimitReached, isFromCache }: MemberChanges): void {
    if (isFromCache) {
      this.setState({ isStale: true });
      return;
    }
    const cursor = this.options.cache.cursor ?? 0;
    const newestAt = members[0]?.updatedAt ?? cursor;
    const oldestAt = members.at(-1)?.updatedAt ?? cursor;
    // A full result that does not reach back to the cursor may have displaced unseen changes.
    const isTruncated = isLimitReached && oldestAt > cursor - CURSOR_OVERLAP_MS;
    // Without a newer change, one load suffices: it moves the cursor past an earlier burst.
    const hasGap = isTruncated && (newestAt > cursor || this.lastLoadAt === -Infinity);
    this.changedMembers = members;
    this.options.storeMembers(members);
    const shards = applyMemberChanges(this.state.value ?? [], members);
    const nextCursor = hasGap ? cursor : Math.max(cursor, newestAt, this.tokenIssuedAt);
    this.commitSnapshot({ shards, cursor: nextCursor }, hasGap);
    if (hasGap) this.scheduleLoad();
  }

  private scheduleLoad(): void {
    const delayMs = Math.max(0, this.lastLoadAt + MIN_LOAD_INTERVAL_MS - performance.now());
    this.loadTimer ??= setTimeout(() => void this.loadShards(), delayMs);
  }

  private async loadShards(): Promise<void> {
    try {
      const { shards, updatedAt, cursor } = await readDirectoryShards(
        this.options.firebase,
      ).finally(() => {
        this.loadTimer = undefined;
        this.lastLoadAt = performance.now();
      });
      const laterMembers = this.changedMembers.filter((member) => member.updatedAt > updatedAt);
      this.commitSnapshot({ shards: applyMemberChanges(shards, laterMembers), cursor }, false);
      this.synchronize();
    } catch (cause) {
      if (this.isClosed) return;
      const error = toAppError(cause);
      this.setState({ isStale: true, error });
      if (isTransientError(error)) this.scheduleLoad();
    }
  }

  private commitSnapshot(snapshot: ShardSnapshot<DirectoryEntries>, isStale: boolean): void {
    if (this.isClosed) return;
    if (snapshot.shards !== this.state.value || snapshot.cursor !== this.options.cache.cursor) {
      this.options.cache.write(snapshot);
    }
    this.setState({ value: snapshot.shards, isStale, error: null });
  }

  private setState(changes: Partial<DirectoryState>): void {
    this.state = { ...this.state, ...changes };
    if (!this.isClosed) this.options.publishState(this.state);
  }
}
