import { omit } from 'es-toolkit';
import { spawn, spawnSync } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { CommandError } from '../cli/CommandError';
import { createTemporaryDirectory } from '../cli/createTemporaryDirectory';
import { EMULATOR_LOG_PATH, STACK_DIRECTORY } from '../cli/paths';
import { assertPortsFree, findExecutable } from '../cli/prerequisites';
import { superviseProcess } from '../cli/processes';
import { LOOPBACK_HOST, PROJECT_ID } from '../endpoints/endpoints';
import { endpoints } from '../endpoints/nodeEndpoints';
import { startFirestoreProxy } from '../firestoreProxy/startFirestoreProxy';
import { createEmulatorConfig, type EmulatorOptions } from './createEmulatorConfig';
import { assertFunctionsLoaded } from './functionsBundle';

function getCliArguments(): string[] {
  // Inspection runs every function in one process instead of one each. The inspector listens on
  // the functions' host and executes any code, so it is enabled on loopback only.
  const inspection =
    endpoints.host === LOOPBACK_HOST ? [`--inspect-functions=${endpoints.ports.inspector}`] : [];
  return [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    ...inspection,
  ];
}

/** Starts the Auth, Firestore and Functions emulators until the command ends. */
export async function startEmulators(options: EmulatorOptions): Promise<void> {
  // macOS has a `java` on PATH even without a runtime.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new CommandError('java was not found on PATH. Install Java 17 or later.');
  }
  const cliPath = findExecutable(
    ['firebase'],
    'Install it: npm install --global firebase-tools@14',
  );
  await assertPortsFree(omit(endpoints.ports, ['app', 'devServer', 'smtp']));

  console.log('Starting the Firebase emulators…');
  await startFirestoreProxy(endpoints);
  await mkdir(STACK_DIRECTORY, { recursive: true });
  await writeFile(
    path.join(STACK_DIRECTORY, 'firebase.json'),
    JSON.stringify(createEmulatorConfig(options), null, 2),
  );
  // The CLI keeps one hub locator file per project id in the temporary directory.
  const temporaryDirectory = await createTemporaryDirectory();

  const cli = spawn(cliPath, getCliArguments(), {
    cwd: STACK_DIRECTORY,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      TMPDIR: temporaryDirectory,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
  });
  const exitCode = superviseProcess(cli);
  const log = createWriteStream(EMULATOR_LOG_PATH);
  cli.stdout.pipe(log, { end: false });
  cli.stderr.pipe(log, { end: false });

  let cliError = '';
  const readiness = new Promise<'ready'>((resolve) => {
    createInterface(cli.stdout).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve('ready');
      if (stripVTControlCharacters(line).startsWith('Error: ')) cliError = `${line} `;
      // The CLI prefixes the functions' own output with `>`.
      if (/^>.*"severity":"(WARNING|ERROR)"|functions: .*Error/.test(line)) console.warn(line);
    });
  });
  if ((await Promise.race([readiness, exitCode])) !== 'ready') {
    throw new CommandError(
      `The Firebase emulators failed to start. ${cliError}See ${EMULATOR_LOG_PATH}.`,
    );
  }
  if (options.functionsDirectory === undefined) await assertFunctionsLoaded();
}
