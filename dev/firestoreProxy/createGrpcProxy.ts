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
import { parse } from 'protobufjs';
import type { OperationLock } from './OperationLock';
import { RequestTracker, type StreamMessage } from './RequestTracker';

const TRACKED_METHOD_PATTERN = /\/(Listen|Write|Commit|BatchWrite)$/;
const ABORTED_STATUS = '10';
const FRAME_HEADER_BYTES = 5;
/** The proxy reads every gRPC response, so the lease can outlast a slow query on a busy machine. */
const GRPC_LEASE_MS = 20_000;
/** In megabytes. The default of 10 rejects bulk writes. */
const SESSION_OPTIONS = { maxSessionMemory: 1000 };

/** The part of google/firestore/v1/firestore.proto that the proxy reads and writes. */
const { root: messageTypes } = parse(`
  syntax = "proto3";
  message Target { int32 target_id = 5; }
  message ListenRequest { string database = 1; Target add_target = 2; int32 remove_target = 3; }
  enum TargetChangeType { NO_CHANGE = 0; ADD = 1; REMOVE = 2; CURRENT = 3; RESET = 4; }
  message TargetChange { TargetChangeType target_change_type = 1; repeated int32 target_ids = 2; }
  message ListenResponse { TargetChange target_change = 2; }
`);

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

function encodeListenRequest(request: StreamMessage): Buffer {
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

function forwardTrackedRequests(
  client: ServerHttp2Stream,
  upstream: ClientHttp2Stream,
  lock: OperationLock,
  isListenStream: boolean,
): void {
  const tracker = new RequestTracker(lock, isListenStream, GRPC_LEASE_MS);
  const decodeFrame = (typeName: string, frame: Buffer): StreamMessage => {
    if (!isListenStream) return {};
    const type = messageTypes.lookupType(typeName);
    return type.toObject(type.decode(frame.subarray(FRAME_HEADER_BYTES)), { enums: String });
  };
  const forwardFrames = async (frames: Buffer[]): Promise<void> => {
    await tracker.admitRequests(frames.map((frame) => decodeFrame('ListenRequest', frame)));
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
  const trackFrame = (frame: Buffer): void =>
    tracker.handleResponse(decodeFrame('ListenResponse', frame));
  client
    .on('data', createFrameSplitter(enqueueFrame))
    .on('end', enqueueEnd)
    .on('close', enqueueEnd);
  upstream
    .on('data', createFrameSplitter(trackFrame))
    .on('end', () => tracker.releaseRequests())
    .on('close', () => tracker.releaseRequests());
}

/** Forwards the gRPC calls of the Node SDKs to `emulatorUrl`. */
export function createGrpcProxy(emulatorUrl: string, lock: OperationLock): Http2Server {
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
      const method = TRACKED_METHOD_PATTERN.exec(headers[':path'] ?? '')?.[1];
      if (method) forwardTrackedRequests(client, upstream, lock, method === 'Listen');
      else client.on('close', () => upstream.end()).pipe(upstream);
    });
  });
}
