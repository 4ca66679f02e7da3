import { noop } from 'es-toolkit';
import type { ServerResponse } from 'node:http';
import type { CallMeter } from './CallMeter';
import type { RequestTracker } from './RequestTracker';

/** A connected page always has a request open. A closed one sends no `terminate` request. */
const IDLE_TIMEOUT_MS = 15_000;

/** One WebChannel session, whose listeners are removed when its client ends or abandons it. */
export class ChannelSession {
  id = '';
  private openRequestCount = 0;
  private sentMessageCount = 0;
  private idleTimer: NodeJS.Timeout | undefined;

  constructor(
    readonly tracker: RequestTracker,
    readonly meter: CallMeter,
    private lastPostUrl: URL,
  ) {}

  trackRequest(url: URL, form: URLSearchParams, response: ServerResponse): void {
    const messageCount = Number(form.get('ofs')) + Number(form.get('count'));
    if (messageCount > this.sentMessageCount) {
      this.sentMessageCount = messageCount;
      this.lastPostUrl = url;
    }
    clearTimeout(this.idleTimer);
    this.openRequestCount++;
    response.once('close', () => {
      if (--this.openRequestCount > 0) return;
      this.idleTimer = setTimeout(() => void this.terminateSession(), IDLE_TIMEOUT_MS).unref();
    });
  }

  /** Sends the removals as the client's next POST request. */
  async removeTargets(): Promise<void> {
    this.meter.releaseListeners();
    const requests = this.tracker.createRemovalRequests();
    if (requests.length === 0) return;
    const body = new URLSearchParams({
      count: String(requests.length),
      ofs: String(this.sentMessageCount),
    });
    requests.forEach((request, index) => body.set(`req${index}___data__`, JSON.stringify(request)));
    await this.tracker.admitRequests(requests);
    await this.sendRequest({}, body);
    this.tracker.releaseRequests();
  }

  private async terminateSession(): Promise<void> {
    const hasTargets = this.tracker.createRemovalRequests().length > 0;
    await this.removeTargets();
    if (hasTargets) await this.sendRequest({ TYPE: 'terminate' });
  }

  private async sendRequest(query: Record<string, string>, body?: URLSearchParams): Promise<void> {
    const url = new URL(this.lastPostUrl);
    const requestId = String(Number(url.searchParams.get('RID')) + 1);
    for (const [name, value] of Object.entries({ ...query, SID: this.id, RID: requestId })) {
      url.searchParams.set(name, value);
    }
    this.lastPostUrl = url;
    await fetch(url, { method: 'POST', body, headers: { connection: 'close' } }).catch(noop);
  }
}
