import { pick } from 'es-toolkit';
import { once } from 'node:events';
import { assertPortsFree, isPortFree } from '../cli/prerequisites';
import { addCleanup, runCommand } from '../cli/runCommand';
import { endpoints } from '../endpoints/nodeEndpoints';
import { fetchJson } from '../server/sendRequest';
import { startDevServer } from '../server/startDevServer';
import { clearEmulatorData } from './clearEmulatorData';
import { assertFunctionsLoaded, FUNCTIONS_DIRECTORY } from './functionsBundle';
import { runWithoutTriggers } from './runWithoutTriggers';
import { startEmulators } from './startEmulators';
import { waitForTriggers } from './waitForTriggers';

/** Returns true if `npm run test:stack` runs the emulators of this checkout. */
async function canReuseEmulators(): Promise<boolean> {
  if ((await isPortFree(endpoints.ports.hub)) || (await isPortFree(endpoints.ports.functions))) {
    return false;
  }
  const { backends } = await fetchJson<{ backends: { directory: string }[] }>(
    new URL('/backends', endpoints.functionsUrl).href,
  );
  return backends.some(({ directory }) => directory === FUNCTIONS_DIRECTORY);
}

async function startAllServices(): Promise<void> {
  await assertPortsFree(pick(endpoints.ports, ['app', 'devServer', 'smtp']));
  addCleanup(await startDevServer());
  if (await canReuseEmulators()) {
    await runWithoutTriggers(clearEmulatorData);
    await assertFunctionsLoaded();
    await waitForTriggers();
  } else {
    await startEmulators({ shouldWatchFunctions: false });
  }
}

runCommand(async ([services]) => {
  const parentExit = once(process, 'disconnect');
  if (services === 'emulators') await startEmulators({ shouldWatchFunctions: false });
  else await startAllServices();
  process.send?.('ready');
  await parentExit;
});
