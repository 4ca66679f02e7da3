import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';

/** The time that `dropAcknowledgement` discards responses before it resets the connection. */
const RESPONSE_LOSS_DURATION_MS = 200;

/**
 * `dropRequest` resets the connection in place of forwarding the request. `dropAcknowledgement`
 * forwards it, discards the responses and then resets. `dropAllResponses` never resets.
 */
type Fault = 'dropRequest' | 'dropAcknowledgement' | 'dropAllResponses';

const servers: Server[] = [];
const sockets = new Set<Socket>();

afterEach(() => {
  for (const server of servers.splice(0)) server.close();
  for (const socket of sockets) socket.destroy();
});

/**
 * Starts a TCP proxy on loopback to `targetPort`, until the test ends. A fault fires once, on the
 * first request bytes that contain its marker.
 */
export async function startFaultProxy(targetPort: number) {
  const faultsByMarker = new Map<string, Fault>();

  function consumeFaults(chunk: Buffer) {
    const entries = [...faultsByMarker].filter(([marker]) => chunk.includes(marker));
    return entries.map(([marker, fault]) => {
      faultsByMarker.delete(marker);
      return fault;
    });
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
      const faults = consumeFaults(chunk);
      if (faults.includes('dropRequest')) return resetConnection();
      if (faults.includes('dropAcknowledgement'))
        setTimeout(resetConnection, RESPONSE_LOSS_DURATION_MS);
      isDiscardingResponses ||= faults.length > 0;
      upstream.write(chunk);
    });
    upstream.on('data', (chunk) => {
      if (!isDiscardingResponses) client.write(chunk);
    });
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    scheduleFault: (marker: string, fault: Fault) => faultsByMarker.set(marker, fault),
    hasFired: (marker: string) => !faultsByMarker.has(marker),
  };
}
