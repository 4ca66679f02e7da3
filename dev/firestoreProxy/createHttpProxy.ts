import { noop, partial } from 'es-toolkit';
import {
  createServer,
  request as sendHttpRequest,
  type IncomingMessage,
  type Server,
  type ServerResponse,
} from 'node:http';
import { pipeline } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';
import { StringDecoder } from 'node:string_decoder';
import { CallMeter } from './CallMeter';
import { ChannelSession } from './ChannelSession';
import type { RequestMessage, ResponseMessage } from './messages';
import type { OperationLock } from './OperationLock';
import { RequestTracker } from './RequestTracker';
import { USAGE_PATH, type UsageLedger } from './UsageLedger';

const CHANNEL_PATH_PATTERN = /\/(Listen|Write)\/channel$/;
const REST_PATH_PATTERN = /:(batchGet|commit|runQuery|runAggregationQuery)$/;
const MESSAGE_FIELD_PATTERN = /^req\d+___data__$/;

/** A message of the stream, or a control name with its argument, such as `['c', sessionId]`. */
type ChannelPayload = [(ResponseMessage & { error?: unknown }) | string, string?];

/** Returns a chunk handler that calls `onPayload` for each entry of a WebChannel response. */
function createPayloadSplitter(
  onPayload: (payload: ChannelPayload) => void,
): (chunk: Buffer) => void {
  const decoder = new StringDecoder();
  let text = '';
  let endIndex = 0;
  return (chunk) => {
    text += decoder.write(chunk);
    // Matching copies the whole text, so doing it for every chunk of an entry is quadratic.
    if (text.length < endIndex) return;
    for (let prefix; (prefix = /^\d+\n/.exec(text)?.[0]);) {
      endIndex = prefix.length + Number(prefix);
      if (text.length < endIndex) return;
      for (const entry of JSON.parse(text.slice(prefix.length, endIndex)) as unknown[]) {
        if (Array.isArray(entry) && Array.isArray(entry[1])) onPayload(entry[1] as ChannelPayload);
      }
      text = text.slice(endIndex);
      endIndex = 0;
    }
  };
}

/** Omits a Write stream's handshake: it commits nothing, and the SDK may never fetch its response. */
function parseChannelRequests(form: URLSearchParams): RequestMessage[] {
  return [...form]
    .filter(([fieldName]) => MESSAGE_FIELD_PATTERN.test(fieldName))
    .map(([, json]) => JSON.parse(json) as RequestMessage)
    .filter(({ addTarget, removeTarget, writes }) => addTarget ?? removeTarget ?? writes?.length);
}

function meterRestCall(meter: CallMeter, requestBody: Buffer, upstream: IncomingMessage): void {
  const chunks: Buffer[] = [];
  meter.handleRequest(JSON.parse(requestBody.toString()) as RequestMessage);
  upstream
    .on('data', (chunk: Buffer) => chunks.push(chunk))
    .on('end', () => {
      const responses = [JSON.parse(Buffer.concat(chunks).toString())].flat() as ResponseMessage[];
      for (const response of responses) meter.handleResponse(response);
    });
}

/**
 * Forwards REST and WebChannel requests to `emulatorUrl`. A WebChannel stream is a session, whose
 * POST requests carry the client's messages and whose GET responses carry the emulator's.
 */
export function createHttpProxy(
  emulatorUrl: string,
  lock: OperationLock,
  ledger: UsageLedger,
): Server {
  const sessionsById = new Map<string, ChannelSession>();

  function getSession(url: URL, form: URLSearchParams): ChannelSession | null {
    const streamName = CHANNEL_PATH_PATTERN.exec(url.pathname)?.[1];
    if (!streamName) return null;
    const session = sessionsById.get(url.searchParams.get('SID') ?? '');
    if (session) return session;
    const meter = new CallMeter(ledger, form.get('headers') ?? '');
    return new ChannelSession(new RequestTracker(lock, streamName === 'Listen'), meter, url);
  }

  function trackPayload(session: ChannelSession, [message, sessionId = '']: ChannelPayload): void {
    if (message === 'c') sessionsById.set((session.id = sessionId), session);
    if (typeof message === 'string') return;
    session.meter.handleResponse(message);
    if (message.error) session.tracker.releaseRequests();
    else session.tracker.handleResponse(message);
  }

  async function forwardRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = new URL(emulatorUrl);
    const { pathname, search } = new URL(request.url ?? '', emulatorUrl);
    Object.assign(url, { pathname, search });
    const body = await readBuffer(request);
    const form = new URLSearchParams(CHANNEL_PATH_PATTERN.test(pathname) ? body.toString() : '');
    const session = getSession(url, form);
    if (url.searchParams.get('TYPE') === 'terminate') await session?.removeTargets();
    session?.trackRequest(url, form, response);
    const channelRequests = parseChannelRequests(form);
    for (const channelRequest of channelRequests) session?.meter.handleRequest(channelRequest);
    await session?.tracker.admitRequests(channelRequests);
    const releaseLock = pathname.endsWith(':commit') ? await lock.acquire('commit') : noop;

    const { method, headers } = request;
    // The emulator closes a kept-alive connection without notice, so none is reused.
    const upstreamRequest = sendHttpRequest(url, { method, headers, agent: false }, (upstream) => {
      response.writeHead(upstream.statusCode ?? 502, upstream.headers).flushHeaders();
      pipeline(upstream, response, (error) => error && session?.tracker.releaseRequests());
      if (session) upstream.on('data', createPayloadSplitter(partial(trackPayload, session)));
      if (method === 'POST' && upstream.statusCode === 200 && REST_PATH_PATTERN.test(pathname))
        meterRestCall(new CallMeter(ledger, headers.authorization), body, upstream);
    });
    upstreamRequest
      .on('error', () => response.destroy())
      .on('close', releaseLock)
      .end(body);
  }

  // An idle timeout would race with clients that reuse the connection.
  return createServer({ keepAliveTimeout: 0 }, (request, response) => {
    if (request.url === USAGE_PATH) response.end(JSON.stringify(ledger.getReport()));
    else forwardRequest(request, response).catch(() => response.destroy());
  });
}
