import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** The time that responses are discarded before the connection is reset. */
const RESPONSE_LOSS_DURATION_MS = 60;

export type Fault = 'dropRequest' | 'dropAcknowledgement';

/**
 * Starts a TCP proxy on loopback to `targetPort`. A fault fires once, on the first request bytes
 * that contain its marker: `dropRequest` resets the connection in place of forwarding them, and
 * `dropAcknowledgement` forwards them, discards the responses and then resets the connection.
 */
export async function startFaultProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  const faultsByMarker = new Map<string, Fault>();
  const firedFaults: Fault[] = [];

  function takeFault(chunk: Buffer) {
    for (const [marker, fault] of faultsByMarker) {
      if (!chunk.includes(marker)) continue;
      faultsByMarker.delete(marker);
      firedFaults.push(fault);
      return fault;
    }
    return null;
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    let isDiscardingResponses = false;
    const resetConnection = () => {
      for (const socket of [client, upstream]) {
        sockets.delete(socket);
        socket.destroy();
      }
    };
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', resetConnection).on('close', resetConnection);
    }
    client.on('data', (chunk) => {
      const fault = takeFault(chunk);
      if (fault === 'dropRequest') return resetConnection();
      if (fault === 'dropAcknowledgement') {
        isDiscardingResponses = true;
        setTimeout(resetConnection, RESPONSE_LOSS_DURATION_MS);
      }
      upstream.write(chunk);
    });
    upstream.on('data', (chunk) => {
      if (!isDiscardingResponses) client.write(chunk);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    firedFaults,
    scheduleFault: (marker: string, fault: Fault) => faultsByMarker.set(marker, fault),
    stop: async () => {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
