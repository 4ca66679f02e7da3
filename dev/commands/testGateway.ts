import { retry } from 'es-toolkit';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { connect } from 'node:tls';
import { createTemporaryDirectory } from '../cli/createTemporaryDirectory';
import { ROOT_DIRECTORY } from '../cli/paths';
import { assertPortsFree, findExecutable } from '../cli/prerequisites';
import { runProcess, superviseProcess } from '../cli/processes';
import { runCommand } from '../cli/runCommand';
import { CommandError } from '../cli/CommandError';
import { LOOPBACK_HOST } from '../endpoints/endpoints';
import { FIRST_SERVICE_PORT } from '../endpoints/nodeEndpoints';

/** These follow the ports of the S3 server. */
const PORTS = { proxy: FIRST_SERVICE_PORT + 8, gorush: FIRST_SERVICE_PORT + 9 };

async function completeHandshake(rootCertificatePath: string): Promise<void> {
  const ca = await readFile(rootCertificatePath);
  const socket = connect({ host: LOOPBACK_HOST, port: PORTS.proxy, ca });
  await once(socket, 'secureConnect');
  socket.destroy();
}

runCommand(async (args) => {
  const executablePath = findExecutable(['caddy'], 'Install Caddy 2.6 or later.');
  await assertPortsFree(PORTS);
  const directory = await createTemporaryDirectory();
  const settings = {
    GATEWAY_HOST: `${LOOPBACK_HOST}:${PORTS.proxy}`,
    GATEWAY_BIND_ADDRESS: LOOPBACK_HOST,
    GORUSH_ADDRESS: `${LOOPBACK_HOST}:${PORTS.gorush}`,
    PUSH_GATEWAY_TOKEN: randomUUID(),
    PROXY_LOG_PATH: path.join(directory, 'caddy.log'),
    // For a loopback host, Caddy issues the certificate from an authority of its own.
    NODE_EXTRA_CA_CERTS: path.join(directory, 'caddy/pki/authorities/local/root.crt'),
  };
  void superviseProcess(
    spawn(executablePath, ['run', '--config', 'gateway/Caddyfile', '--adapter', 'caddyfile'], {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...settings, XDG_DATA_HOME: directory, XDG_CONFIG_HOME: directory },
      stdio: ['ignore', 'ignore', openSync(settings.PROXY_LOG_PATH, 'w')],
    }),
  );
  try {
    await retry(() => completeHandshake(settings.NODE_EXTRA_CA_CERTS), {
      retries: 150,
      delay: 200,
    });
  } catch {
    throw new CommandError(
      `Caddy did not start:\n${await readFile(settings.PROXY_LOG_PATH, 'utf8')}`,
    );
  }
  await runProcess('jest', ['--config=jest.gateway.config.js', ...args], settings);
});
