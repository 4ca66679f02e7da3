import { noop, once } from 'es-toolkit';
import {
  connect,
  constants,
  createServer,
  type ClientHttp2Stream,
  type Http2Server,
  type IncomingHttpHeaders,
  type ServerHttp2Stream,
} from 'node:http2';
import { CallMeter } from './CallMeter';
import { messageTypes, type RequestMessage, type ResponseMessage } from './messages';
import type { OperationLock } from './OperationLock';
import { RequestTracker } from './RequestTracker';
import { CALLER_HEADER, type UsageLedger } from './UsageLedger';

const TRACKED_METHODS = ['Listen', 'Write', 'Commit', 'BatchWrite'];
const ABORTED_STATUS = '10';
const FRAME_HEADER_BYTES = 5;
/** The proxy reads every gRPC response, so the lease can outlast a slow query on a busy machine. */
const GRPC_LEASE_MS = 20_000;
/** In megabytes. The default of 10 rejects bulk writes. */
const SESSION_OPTIONS = { maxSessionMemory: 1000 };

/** Returns a chunk handler that calls `onFrame` with each length-prefixed gRPC message. */
function createFrameSplitter(onFrame: (frame: Buffer) => void): (chunk: Buffer) => void {
  let buffer = Buffer.alloc(0);
  return (chunk) => {
    buffer = Buffer.concat([buffer, chunk]);
    while (buffer.length >= FRAME_HEADER_BYTES) {
      const frameBytes = FRAME_HEADER_BYTES + buffer.readUInt32BE(1);
      if (buffer.length < frameBytes) return;
      onFrame(buffer.subarray(0, frameBytes));
      buffer = buffer.subarray(frameBytes);
    }
  };
}

function encodeListenRequest(request: RequestMessage): Buffer {
  const message = messageTypes.lookupType('ListenRequest').encode(request).finish();
  const frame = Buffer.concat([Buffer.alloc(FRAME_HEADER_BYTES), message]);
  frame.writeUInt32BE(message.length, 1);
  return frame;
}

/** The emulator reports an aborted transaction as INVALID_ARGUMENT, which the SDK does not retry. */
function correctStatus(headers: IncomingHttpHeaders): IncomingHttpHeaders {
  const message = decodeURIComponent(String(headers['grpc-message']));
  return message === 'Transaction is invalid or closed.'
    ? { ...headers, 'grpc-status': ABORTED_STATUS }
    : headers;
}

function forwardResponse(upstream: ClientHttp2Stream, client: ServerHttp2Stream): void {
  let trailers: IncomingHttpHeaders = {};
  upstream
    .on('response', (headers) => {
      if (client.closed || client.destroyed) return;
      const isTrailersOnly = 'grpc-status' in headers;
      client.respond(correctStatus(headers), {
        endStream: isTrailersOnly,
        waitForTrailers: !isTrailersOnly,
      });
    })
    .on('data', (chunk: Buffer) => client.writable && client.write(chunk))
    .on('trailers', (headers: IncomingHttpHeaders) => (trailers = headers))
    .on('end', () => client.end())
    .on('error', (error: Error) => client.destroy(error));
  client.on('wantTrailers', () => client.sendTrailers(correctStatus(trailers))).on('error', noop);
}

/** Returns an empty message if `messageTypes` lacks `typeName`. */
function decodeFrame(typeName: string, frame: Buffer): RequestMessage & ResponseMessage {
  if (!messageTypes.get(typeName)) return {};
  const type = messageTypes.lookupType(typeName);
  const message = type.decode(frame.subarray(FRAME_HEADER_BYTES));
  return type.toObject(message, { enums: String, longs: String, bytes: String });
}

function forwardTrackedRequests(
  client: ServerHttp2Stream,
  upstream: ClientHttp2Stream,
  tracker: RequestTracker,
  method: string,
): void {
  const forwardFrames = async (frames: Buffer[]): Promise<void> => {
    await tracker.admitRequests(frames.map((frame) => decodeFrame(`${method}Request`, frame)));
    if (upstream.writable && upstream.readable) upstream.write(Buffer.concat(frames));
    else tracker.releaseRequests();
  };
  const endUpstream = async (): Promise<void> => {
    await forwardFrames(tracker.createRemovalRequests().map(encodeListenRequest));
    upstream.end();
  };
  let queue = Promise.resolve();
  const enqueueFrame = (frame: Buffer): void => {
    queue = queue.then(() => forwardFrames([frame]));
  };
  const enqueueEnd = once(() => void queue.then(endUpstream));
  client
    .on('data', createFrameSplitter(enqueueFrame))
    .on('end', enqueueEnd)
    .on('close', enqueueEnd);
  upstream.on('end', () => tracker.releaseRequests()).on('close', () => tracker.releaseRequests());
}

/** Forwards the gRPC calls of the Node SDKs to `emulatorUrl`. */
export function createGrpcProxy(
  emulatorUrl: string,
  lock: OperationLock,
  ledger: UsageLedger,
): Http2Server {
  return createServer(SESSION_OPTIONS).on('session', (session) => {
    const upstreamSession = connect(emulatorUrl, SESSION_OPTIONS)
      .on('goaway', () => session.close())
      .on('close', () => session.destroy())
      .on('error', noop);
    session.on('close', () => upstreamSession.close());
    session.on('stream', (client, headers) => {
      if (upstreamSession.closed || upstreamSession.destroyed) {
        client.on('error', noop).close(constants.NGHTTP2_REFUSED_STREAM);
        return;
      }
      const upstream = upstreamSession.request(headers);
      forwardResponse(upstream, client);
      const method = headers[':path']?.split('/').at(-1) ?? '';
      const meter = new CallMeter(
        ledger,
        headers.authorization,
        headers[CALLER_HEADER]?.toString(),
      );
      const tracker = TRACKED_METHODS.includes(method)
        ? new RequestTracker(lock, method === 'Listen', GRPC_LEASE_MS)
        : null;
      const handleRequestFrame = (frame: Buffer): void =>
        meter.handleRequest(decodeFrame(`${method}Request`, frame));
      const handleResponseFrame = (frame: Buffer): void => {
        const response = decodeFrame(`${method}Response`, frame);
        meter.handleResponse(response);
        tracker?.handleResponse(response);
      };
      client.on('data', createFrameSplitter(handleRequestFrame));
      upstream
        .on('data', createFrameSplitter(handleResponseFrame))
        .on('close', () => meter.releaseListeners());
      if (tracker) forwardTrackedRequests(client, upstream, tracker, method);
      else client.on('close', () => upstream.end()).pipe(upstream);
    });
  });
}
