import { createServer } from 'node:net';
import which from 'which';
import { endpoints } from '../endpoints/nodeEndpoints';
import { CommandError } from './CommandError';

/** Returns the path of the first of `names` that is installed, or throws with `installationHint`. */
export function findExecutable(names: string[], installationHint: string): string {
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new CommandError(`${names[0] ?? ''} was not found on PATH. ${installationHint}`);
  return executablePath;
}

export function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const server = createServer().listen(port, endpoints.host, () => server.close());
    server.on('close', () => {
      resolve(true);
    });
    server.on('error', (error: NodeJS.ErrnoException) => {
      if (error.code === 'EADDRINUSE') resolve(false);
      else
        reject(new CommandError(`DEV_HOST must be an address of this computer: ${error.message}`));
    });
  });
}

export async function assertPortsFree(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      throw new CommandError(
        `Port ${port} (${name}) is in use. Stop its process, or set CLUBROOM_PORT_OFFSET to another multiple of 100.`,
      );
    }
  }
}
