import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { endpoints } from '../endpoints/nodeEndpoints';

export type StopFunction = () => Promise<void>;

/** Serves `listener` at `port` of the stack's host. */
export async function startHttpServer(
  listener: RequestListener,
  port: number,
): Promise<StopFunction> {
  const server = createServer(listener).listen(port, endpoints.host);
  // An idle timeout would race with clients that reuse the connection.
  server.keepAliveTimeout = 0;
  await once(server, 'listening');
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
