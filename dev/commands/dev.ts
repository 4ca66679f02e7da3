import { retry } from 'es-toolkit';
import { context } from 'esbuild';
import { getAppUrl } from '../browser/appPage';
import { EXPO_ENVIRONMENT } from '../browser/exportWebBundle';
import { EMULATOR_LOG_PATH } from '../cli/paths';
import { assertPortsFree } from '../cli/prerequisites';
import { runProcess } from '../cli/processes';
import { addCleanup, runCommand } from '../cli/runCommand';
import { FUNCTIONS_BUILD_OPTIONS } from '../emulators/functionsBundle';
import { startEmulators } from '../emulators/startEmulators';
import { LOOPBACK_HOST } from '../endpoints/endpoints';
import { endpoints } from '../endpoints/nodeEndpoints';
import { seedOrganization } from '../seed/seedOrganization';
import { sendRequest } from '../server/sendRequest';
import { startDevServer } from '../server/startDevServer';
import { TEST_LOGINS } from '../testLogins/testLogins';

const POLL_INTERVAL_MS = 200;

async function waitForExpo(): Promise<void> {
  const statusUrl = `http://${endpoints.host}:${endpoints.ports.app}/status`;
  await retry(() => sendRequest('GET', statusUrl), { delay: POLL_INTERVAL_MS });
}

function printSummary(): void {
  const logins = Object.values(TEST_LOGINS).map(
    ({ role, email }) => `  ${role.padEnd(20)}${email}`,
  );
  console.log(`
App:    ${getAppUrl(null)}
Inbox:  ${endpoints.devServerUrl}/inbox
Log:    ${EMULATOR_LOG_PATH}

Test logins (one click on the sign-in screen; any other address works too, with its code from the inbox):
${logins.join('\n')}
`);
}

runCommand(async (args) => {
  await assertPortsFree(endpoints.ports);
  addCleanup(await startDevServer());

  const functionsBuild = await context(FUNCTIONS_BUILD_OPTIONS);
  await functionsBuild.rebuild();
  await startEmulators({ shouldWatchFunctions: true });
  await seedOrganization();
  await functionsBuild.watch();

  const hostOption = endpoints.host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const port = String(endpoints.ports.app);
  const expo = runProcess('expo', ['start', 'dev', hostOption, '--port', port, ...args], {
    ...EXPO_ENVIRONMENT,
    REACT_NATIVE_PACKAGER_HOSTNAME: endpoints.host,
  });
  await Promise.all([expo, waitForExpo().then(printSummary)]);
});
