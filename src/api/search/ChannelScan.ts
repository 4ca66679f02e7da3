import {
  getChatHistoryStart,
  type Account,
  type Channel,
  type Message,
  type MessageSearchScope,
} from '@clubroom/domain';
import { clamp } from 'es-toolkit/math/clamp';
import { sumBy } from 'es-toolkit/math/sumBy';
import { FULL_RANGE, MAX_ID, type Position } from '../../services/storage/positions';
import { CHANGE_OVERLAP_MS } from '../core/documents';
import { isDenied } from '../core/LiveController';
import { ListReader } from '../core/pagination/ListReader';
import type { ReplicaReference } from '../core/replica/ReplicaRegistry';
import { toAppError } from '../core/toAppError';
import { bindMessageList } from '../messageHistory';
import type { StoreServices } from '../StoreServices';

const MIN_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 250;

interface ChannelScanInput {
  channel: Channel;
  account: Account;
  isOnline: boolean;
}

interface MessagePage {
  messages: Message[];
  position: Position;
  needsServer: boolean;
}

/** Reads the messages of one channel within `scope` from its replica, newest first. */
export class ChannelScan {
  /** A batch never changes, so that it is indexed once. */
  batches: Message[][] = [];
  /** True once the stored messages are exhausted. */
  needsServer = false;
  private readonly start: Position;
  private position: Position;
  private scannedVersion: string | null = null;
  private reference: ReplicaReference<Message> | null = null;

  constructor(
    private readonly services: StoreServices,
    private readonly scope: MessageSearchScope,
    public input: ChannelScanInput,
  ) {
    this.start = this.position = scope.endMs === null ? FULL_RANGE.newer : [scope.endMs, MAX_ID];
  }

  /** No unscanned message is newer. Null once nothing is left. */
  get scannedUntil(): number | null {
    const { lastMessage, updatedAt } = this.input.channel;
    const timeMs = Math.min(this.position[0], lastMessage?.createdAt ?? updatedAt);
    return timeMs < (this.scope.startMs ?? 0) ? null : timeMs;
  }

  /** True if `input` has changed since `batches` were read. */
  get isOutdated(): boolean {
    return this.scannedVersion !== null && this.scannedVersion !== this.getVersion();
  }

  countMessages(afterMs = -Infinity): number {
    return sumBy(
      this.batches,
      (batch) => batch.findLastIndex(({ createdAt }) => createdAt > afterMs) + 1,
    );
  }

  /** Adds a batch, or replaces outdated ones. The replica stays open until `releaseReplica`. */
  async readBatch(remainingBudget: number): Promise<void> {
    const version = this.getVersion();
    let batches = this.isOutdated ? [] : this.batches;
    const page = await this.readPage(remainingBudget).catch((cause: unknown): MessagePage => {
      if (!isDenied({ error: toAppError(cause) })) throw cause;
      // Access was revoked during the search. The other channels are still searched.
      batches = [];
      return { messages: [], position: FULL_RANGE.older, needsServer: false };
    });
    this.batches = [...batches, page.messages];
    this.position = page.position;
    this.needsServer = page.needsServer;
    this.scannedVersion = version;
  }

  releaseReplica(): void {
    this.reference?.release();
    this.reference = null;
  }

  private async readPage(remainingBudget: number): Promise<MessagePage> {
    const { channel, account, isOnline } = this.input;
    const start = this.isOutdated ? this.start : this.position;
    const isServerRead = this.needsServer && !this.isOutdated;
    const pageSize = this.getPageSize(remainingBudget);
    const list = bindMessageList(this.services, account, channel.id, this.scope);
    const previousReference = this.reference;
    this.reference = this.services.replicas.acquireReplica(list.scope);
    previousReference?.release();

    const { replica } = this.reference;
    await (isOnline ? replica.catchUp(channel.updatedAt) : replica.store.loaded);
    const reader = new ListReader(replica, list, 'older', start);
    const hasMissed = (timeMs: number): boolean => !isOnline && !replica.store.isCurrentAt(timeMs);
    // A missed revision could have deleted any of the stored messages.
    if (hasMissed((channel.revisedAt ?? 0) - CHANGE_OVERLAP_MS))
      return { messages: [], position: start, needsServer: true };
    if (start === this.start && hasMissed(Math.min(start[0], channel.lastMessage?.createdAt ?? 0)))
      return {
        messages: await reader.readStoredItems(Infinity),
        position: start,
        needsServer: true,
      };

    const messages = await (isServerRead
      ? reader.readItems(pageSize)
      : reader.readStoredItems(pageSize));
    return {
      // A reader includes the message at its start, which ended the previous batch.
      messages: messages.filter(({ id }) => id !== start[1]),
      position: reader.position,
      needsServer: isServerRead || messages.length < pageSize,
    };
  }

  /** Most channels contribute few messages, so billed pages start small and grow slowly. */
  private getPageSize(remainingBudget: number): number {
    if (this.isOutdated) return Infinity;
    const messageCount = this.countMessages();
    return this.needsServer
      ? clamp(Math.min(Math.ceil(messageCount / 2), remainingBudget), MIN_PAGE_SIZE, MAX_PAGE_SIZE)
      : Math.max(messageCount, MAX_PAGE_SIZE);
  }

  private getVersion(): string {
    const { channel, account, isOnline } = this.input;
    return [channel.updatedAt, getChatHistoryStart(account, channel.id), isOnline].join();
  }
}
