import { retry } from 'es-toolkit';
import { context } from 'esbuild';
import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { EXPO_ENVIRONMENT } from '../browser/exportWebBundle';
import { CommandError } from '../cli/CommandError';
import { STACK_DIRECTORY } from '../cli/paths';
import { assertPortsFree } from '../cli/prerequisites';
import { runProcess } from '../cli/processes';
import { addCleanup, runCommand } from '../cli/runCommand';
import { FUNCTIONS_BUILD_OPTIONS } from '../emulators/functionsBundle';
import { startEmulators } from '../emulators/startEmulators';
import { LOOPBACK_HOST } from '../endpoints/endpoints';
import { endpoints } from '../endpoints/nodeEndpoints';
import { getPreviewUrl } from '../preview/createPreviewRouter';
import { seedOrganization } from '../seed/seedOrganization';
import { sendRequest } from '../server/sendRequest';
import { startDevServer } from '../server/startDevServer';
import { TEST_LOGINS } from '../testLogins/testLogins';

const POLL_INTERVAL_MS = 200;

async function startBackend(): Promise<void> {
  const functionsBuild = await context(FUNCTIONS_BUILD_OPTIONS);
  await functionsBuild.rebuild();
  await startEmulators({ shouldWatchFunctions: true });
  await seedOrganization();
  await functionsBuild.watch();
}

/** Expo prints its address too early, so its output is logged unless a phone needs the QR code. */
function runExpo(args: string[]): Promise<void> {
  const isLoopback = endpoints.host === LOOPBACK_HOST;
  const port = String(endpoints.ports.app);
  mkdirSync(STACK_DIRECTORY, { recursive: true });
  return runProcess(
    'expo',
    ['start', 'dev', isLoopback ? '--localhost' : '--lan', '--port', port, ...args],
    { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: endpoints.host },
    isLoopback
      ? ['ignore', openSync(path.join(STACK_DIRECTORY, 'expo.log'), 'w'), 'inherit']
      : 'inherit',
  );
}

/** Metro builds at the first request, during which a browser would show a blank page. */
async function buildWebBundle(): Promise<void> {
  const origin = `http://${endpoints.host}:${endpoints.ports.app}`;
  await retry(() => sendRequest('GET', `${origin}/status`), { delay: POLL_INTERVAL_MS });
  console.log('Building the app…');
  const page = await fetch(origin, { headers: { accept: 'text/html' } });
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (bundlePath === undefined) throw new CommandError(`The page at ${origin} loads no script.`);
  await (await sendRequest('GET', origin + bundlePath)).arrayBuffer();
}

function printSummary(): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ role, email }) => `  ${role.padEnd(20)}${email}`,
  );
  console.log(`
Preview:  ${getPreviewUrl()}
App:      ${endpoints.appUrl}/
Inbox:    ${endpoints.devServerUrl}/inbox
Logs:     ${STACK_DIRECTORY}

Test logins (one click on the sign-in screen; any other address works too, with its code from the inbox):
${logins.join('\n')}
`);
}

runCommand(async (args) => {
  await assertPortsFree(endpoints.ports);
  addCleanup(await startDevServer());
  await Promise.all([
    runExpo(args),
    Promise.all([startBackend(), buildWebBundle()]).then(printSummary),
  ]);
});
