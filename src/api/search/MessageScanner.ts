import {
  compareCursors,
  type Channel,
  type Cursor,
  type Message,
  type MessageSearchScope,
} from '@clubroom/domain';
import { remove } from 'es-toolkit/array/remove';
import type { Query } from 'firebase/firestore';
import { createScopeQuery, readMessagePage } from './searchQueries';

/** Most chats contribute few recent messages, so pages start small and grow. */
const FIRST_PAGE_SIZE = 20;
const PAGE_GROWTH_FACTOR = 3;
const MAX_PAGE_SIZE = 250;
const MAX_PARALLEL_QUERY_COUNT = 5;
const HIGHEST_ID = '\uFFFF';

interface ChannelSource {
  channelId: string;
  query: Query;
  /** No unscanned message of this channel is newer. */
  upperBound: Cursor;
  pageSize: number;
}

/** Merges channels newest first. A channel is queried only when the merge nears its last message. */
export class MessageScanner {
  readCount = 0;
  /** The channels that have unscanned messages, by descending `upperBound`. */
  private readonly sources: ChannelSource[] = [];
  /** A message is buffered until no other channel can have a newer one. */
  private readonly bufferedMessages: Message[] = [];

  constructor(private readonly scope: MessageSearchScope) {}

  /** Every message after this time has been returned. Null once nothing is left. */
  get scannedUntil(): number | null {
    return this.sources[0]?.upperBound.createdAt ?? null;
  }

  addChannel({ id, lastMessage, updatedAt }: Channel, messagesQuery: Query): void {
    const { startMs, endMs } = this.scope;
    const newestAt = lastMessage?.createdAt ?? updatedAt;
    if (startMs !== null && newestAt < startMs) return;
    this.sources.push({
      channelId: id,
      query: createScopeQuery(messagesQuery, this.scope),
      upperBound: { createdAt: Math.min(newestAt, endMs ?? Infinity), id: HIGHEST_ID },
      pageSize: FIRST_PAGE_SIZE,
    });
    this.sortSources();
  }

  /** Returns the next older messages, in no order. A failure leaves the scan unchanged. */
  async readBatch(): Promise<Message[]> {
    const bufferedChannelIds = new Set(this.bufferedMessages.map(({ channelId }) => channelId));
    const pages = await Promise.all(
      this.sources
        .slice(0, MAX_PARALLEL_QUERY_COUNT)
        .filter(({ channelId }, index) => index === 0 || !bufferedChannelIds.has(channelId))
        .map(async (source) => ({
          source,
          ...(await readMessagePage(source.query, source.pageSize)),
        })),
    );

    for (const { source, messages, nextQuery } of pages) {
      this.readCount += messages.length;
      this.bufferedMessages.push(...messages);
      source.upperBound = messages.at(-1) ?? source.upperBound;
      source.pageSize = Math.min(source.pageSize * PAGE_GROWTH_FACTOR, MAX_PAGE_SIZE);
      if (nextQuery) source.query = nextQuery;
      else remove(this.sources, (other) => other === source);
    }
    this.sortSources();
    const boundary = this.sources[0]?.upperBound;
    return remove(
      this.bufferedMessages,
      (message) => !boundary || compareCursors(message, boundary) >= 0,
    );
  }

  private sortSources(): void {
    this.sources.sort((left, right) => compareCursors(right.upperBound, left.upperBound));
  }
}
