import { noop } from 'es-toolkit';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST, type Endpoints } from '../endpoints/endpoints';
import { createGrpcProxy } from './createGrpcProxy';
import { createHttpProxy } from './createHttpProxy';
import { OperationLock } from './OperationLock';
import { UsageLedger } from './UsageLedger';

const HTTP2_PREFACE = 'PRI';

/**
 * Serves the Firestore emulator at `ports.firestore` until the process exits, and keeps a commit
 * from overlapping another one or the addition or removal of a listener. The emulator does not
 * order them: a listener then loses an update, or its gRPC stream is corrupted.
 */
export async function startFirestoreProxy({ host, ports }: Endpoints): Promise<void> {
  const emulatorUrl = `http://${LOOPBACK_HOST}:${ports.firestoreEmulator}`;
  const lock = new OperationLock();
  const ledger = new UsageLedger();
  const grpcProxy = createGrpcProxy(emulatorUrl, lock, ledger);
  const httpProxy = createHttpProxy(emulatorUrl, lock, ledger);
  const server = createServer({ noDelay: true }, (socket) => {
    socket.on('error', noop).once('data', (chunk) => {
      socket.pause().unshift(chunk);
      if (chunk.toString('latin1').startsWith(HTTP2_PREFACE)) {
        grpcProxy.emit('connection', socket);
      } else {
        httpProxy.emit('connection', socket);
        socket.resume();
      }
    });
  });
  await once(server.listen(ports.firestore, host), 'listening');
}
