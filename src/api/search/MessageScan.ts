import type { Account, Channel, Message, MessageSearchScope } from '@clubroom/domain';
import { unionBy } from 'es-toolkit/array/unionBy';
import type { Firestore, Query } from 'firebase/firestore';
import type { AppError } from '../../types/AppError';
import { toAppError } from '../core/toAppError';
import { createMessagesQuery } from '../createMessagesQuery';
import { MessageScanner } from './MessageScanner';
import { readChangedMessages } from './searchQueries';

/** The scan pauses after about this many messages, until the member requests older ones. */
const READ_BUDGET = 2000;

export interface MessageScanState {
  /** Appended to and never changed, so that each batch is indexed once. */
  batches: Message[][];
  /** Written since the scan began. They replace their copies in `batches`, and may be out of scope. */
  changedMessages: Message[];
  isScanning: boolean;
  /** How far back the scan has looked, in epoch ms. Null once nothing is left. */
  scannedUntil: number | null;
  error: AppError | null;
}

type ScannedChannel = Channel & { messagesQuery: Query };

/** Reads the messages within one scope. It stops reading when its subscriber leaves. */
export class MessageScan {
  private state: MessageScanState = {
    batches: [],
    changedMessages: [],
    isScanning: true,
    scannedUntil: null,
    error: null,
  };
  private readonly scanner: MessageScanner;
  private channels: ScannedChannel[] = [];
  /** Channel id → the channel's `updatedAt` up to which changes have been read. */
  private readonly changeCursors = new Map<string, number>();
  private maxReadCount = READ_BUDGET;
  private isRunning = false;
  private onChange: (() => void) | null = null;

  constructor(
    private readonly firestore: Firestore,
    scope: MessageSearchScope,
  ) {
    this.scanner = new MessageScanner(scope);
  }

  getState = (): MessageScanState => this.state;

  subscribe = (onChange: () => void): (() => void) => {
    this.onChange = onChange;
    return () => {
      this.onChange = null;
    };
  };

  /** Scans the `channels` that are new, and reads the changes of those that were updated. */
  setChannels(channels: Channel[], account: Account): void {
    this.channels = channels.map((channel) => ({
      ...channel,
      messagesQuery: createMessagesQuery(this.firestore, account, channel.id),
    }));
    for (const channel of this.channels.filter(({ id }) => !this.changeCursors.has(id))) {
      this.changeCursors.set(channel.id, channel.updatedAt);
      this.scanner.addChannel(channel, channel.messagesQuery);
    }
    void this.runQueries();
  }

  /** Continues after a pause or an error. */
  resumeScan = (): void => {
    this.maxReadCount = this.scanner.readCount + READ_BUDGET;
    void this.runQueries();
  };

  private async runQueries(): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    let error: AppError | null = null;
    try {
      while (this.onChange !== null) {
        const updatedChannel = this.channels.find(
          ({ id, updatedAt }) => updatedAt !== this.changeCursors.get(id),
        );
        if (updatedChannel) await this.readChanges(updatedChannel);
        if (this.canReadOlder()) await this.readOlder();
        else if (!updatedChannel) break;
      }
    } catch (cause) {
      error = toAppError(cause);
    }
    this.isRunning = false;
    this.setState({ isScanning: false, error });
  }

  private canReadOlder(): boolean {
    return (
      this.onChange !== null &&
      this.scanner.scannedUntil !== null &&
      this.scanner.readCount < this.maxReadCount
    );
  }

  private async readOlder(): Promise<void> {
    this.setState({ isScanning: true, error: null });
    const batch = await this.scanner.readBatch();
    this.setState({ batches: [...this.state.batches, batch] });
  }

  private async readChanges({ id, updatedAt, messagesQuery }: ScannedChannel): Promise<void> {
    const messages = await readChangedMessages(
      messagesQuery,
      this.changeCursors.get(id) ?? updatedAt,
    );
    this.changeCursors.set(id, updatedAt);
    this.setState({
      changedMessages: unionBy(messages, this.state.changedMessages, (message) => message.id),
    });
  }

  private setState(changes: Partial<MessageScanState>): void {
    this.state = { ...this.state, ...changes, scannedUntil: this.scanner.scannedUntil };
    this.onChange?.();
  }
}
