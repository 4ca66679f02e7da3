import type { Account, Channel, Message, MessageSearchScope } from '@clubroom/domain';
import { orderBy } from 'es-toolkit/array/orderBy';
import { union } from 'es-toolkit/array/union';
import { sumBy } from 'es-toolkit/math/sumBy';
import { delay } from 'es-toolkit/promise/delay';
import type { AppError } from '../../types/AppError';
import { toAppError } from '../core/toAppError';
import type { StoreServices } from '../StoreServices';
import { ChannelScan } from './ChannelScan';

/** The scan uses the server until it has this many of the newest messages, and again on request. */
const MESSAGE_BUDGET = 2000;
const MAX_PARALLEL_READ_COUNT = 5;
const MAX_OPEN_REPLICA_COUNT = 8;
/** A channel is read along with the limiting one, unless it is this many messages ahead of it. */
const PREFETCH_MESSAGE_COUNT = 10;
const RETRY_DELAY_MS = 250;

export interface MessageScanState {
  batches: Message[][];
  isScanning: boolean;
  /** Every message after this time, in epoch ms, is in `batches`. Null once nothing is left. */
  scannedUntil: number | null;
  /** Older messages are withheld, so that the results only extend downwards. It never increases. */
  resultStartMs: number;
  error: AppError | null;
}

/**
 * Merges the channels within one scope, newest first. A channel is read only when the merge nears
 * its last message. The scan stops reading when its subscriber leaves.
 */
export class MessageScan {
  private state: MessageScanState = {
    batches: [],
    isScanning: true,
    scannedUntil: null,
    resultStartMs: Infinity,
    error: null,
  };
  private scans: ChannelScan[] = [];
  /** Most recently read first. */
  private openScans: ChannelScan[] = [];
  private maxMessageCount = MESSAGE_BUDGET;
  private isOnline = true;
  private isRunning = false;
  private onChange: (() => void) | null = null;

  constructor(
    private readonly services: StoreServices,
    private readonly scope: MessageSearchScope,
  ) {}

  getState = (): MessageScanState => this.state;

  subscribe = (onChange: () => void): (() => void) => {
    this.onChange = onChange;
    return () => {
      this.onChange = null;
    };
  };

  /** Scans the `channels` that are new or have changed. Offline, it reads only stored messages. */
  setChannels(channels: Channel[], account: Account, isOnline: boolean): void {
    const scansById = new Map(this.scans.map((scan) => [scan.input.channel.id, scan]));
    this.isOnline = isOnline;
    this.scans = channels.map((channel) => {
      const input = { channel, account, isOnline };
      const scan = scansById.get(channel.id) ?? new ChannelScan(this.services, this.scope, input);
      scan.input = input;
      return scan;
    });
    void this.runScan();
  }

  /** Continues after a pause or an error. */
  resumeScan = (): void => {
    this.maxMessageCount = this.countScannedMessages() + MESSAGE_BUDGET;
    void this.runScan();
  };

  private async runScan(): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    let error: AppError | null = null;
    for (let scans = this.selectNextScans(); scans.length > 0; scans = this.selectNextScans()) {
      const isRetry = error !== null;
      if (!scans.some(({ isOutdated }) => isOutdated))
        this.setState({ isScanning: true, error: null });
      error = await this.readBatches(scans);
      if (error === null) continue;
      // A reconnection, or a reset of the replica, aborts the running read.
      if (isRetry || error.code !== 'unavailable') break;
      await delay(RETRY_DELAY_MS);
    }
    this.releaseReplicas(0);
    this.isRunning = false;
    this.setState({ isScanning: false, error: this.selectNextScans().length > 0 ? error : null });
  }

  private selectNextScans(): ChannelScan[] {
    if (this.onChange === null) return [];
    const outdatedScans = this.scans.filter(({ isOutdated }) => isOutdated);
    if (outdatedScans.length > 0) return outdatedScans.slice(0, MAX_PARALLEL_READ_COUNT);

    const scans = orderBy(
      this.scans.filter(
        ({ scannedUntil, needsServer }) => scannedUntil !== null && (this.isOnline || !needsServer),
      ),
      ['scannedUntil', 'needsServer'],
      ['desc', 'asc'],
    ).slice(0, MAX_PARALLEL_READ_COUNT);
    const limitMs = scans[0]?.scannedUntil ?? 0;
    const needsServer = scans[0]?.needsServer ?? false;
    // The budget depends on no page boundary, so that a repeated search pauses at the same message.
    if (needsServer && this.countScannedMessages() >= this.maxMessageCount) return [];
    const isPrefetched = (scan: ChannelScan): boolean =>
      (needsServer || !scan.needsServer) &&
      scan.countMessages() - scan.countMessages(limitMs) < PREFETCH_MESSAGE_COUNT;
    return scans.filter((scan, index) => index === 0 || isPrefetched(scan));
  }

  /** Waits for every read, so that a retry overlaps none. Returns the first error. */
  private async readBatches(scans: ChannelScan[]): Promise<AppError | null> {
    this.openScans = union(scans, this.openScans);
    this.releaseReplicas(MAX_OPEN_REPLICA_COUNT);
    const remainingBudget = this.maxMessageCount - this.countScannedMessages();
    const results = await Promise.allSettled(scans.map((scan) => scan.readBatch(remainingBudget)));
    const failure = results.find((result) => result.status === 'rejected');
    return failure ? toAppError(failure.reason) : null;
  }

  private releaseReplicas(keptCount: number): void {
    for (const scan of this.openScans.splice(keptCount)) scan.releaseReplica();
  }

  /** Returns the time after which every channel is scanned. */
  private getLimitMs(): number {
    return Math.max(...this.scans.map(({ scannedUntil }) => scannedUntil ?? -Infinity));
  }

  private countScannedMessages(): number {
    const limitMs = this.getLimitMs();
    return sumBy(this.scans, (scan) => scan.countMessages(limitMs));
  }

  private setState(status: Pick<MessageScanState, 'isScanning' | 'error'>): void {
    const limitMs = this.getLimitMs();
    this.state = {
      ...status,
      batches: this.scans.flatMap(({ batches }) => batches),
      scannedUntil: limitMs === -Infinity ? null : limitMs,
      resultStartMs: this.isOnline ? Math.min(this.state.resultStartMs, limitMs) : -Infinity,
    };
    this.onChange?.();
  }
}
