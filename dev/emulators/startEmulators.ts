import { omit } from 'es-toolkit';
import { spawn, spawnSync } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import baseConfig from '../../firebase.dev.json';
import { CommandError } from '../cli/CommandError';
import { createTemporaryDirectory } from '../cli/createTemporaryDirectory';
import { EMULATOR_LOG_PATH, ROOT_DIRECTORY, STACK_DIRECTORY } from '../cli/paths';
import { assertPortsFree, findExecutable } from '../cli/prerequisites';
import { superviseProcess } from '../cli/processes';
import { LOOPBACK_HOST, PROJECT_ID } from '../endpoints/endpoints';
import { endpoints } from '../endpoints/nodeEndpoints';
import { startFirestoreProxy } from '../firestoreProxy/startFirestoreProxy';
import { assertFunctionsLoaded } from './functionsBundle';

interface EmulatorOptions {
  shouldWatchFunctions: boolean;
  /** Replaces the functions' dev entry. */
  functionsDirectory?: string;
}

/** Returns firebase.dev.json with the stack's addresses: the CLI has no options for them. */
function createEmulatorConfig({
  shouldWatchFunctions,
  functionsDirectory = path.join(ROOT_DIRECTORY, baseConfig.functions.source),
}: EmulatorOptions): object {
  const { host, ports } = endpoints;
  const { firestore, functions, emulators } = baseConfig;
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, firestore.rules) },
    functions: {
      ...functions,
      source: path.relative(STACK_DIRECTORY, functionsDirectory),
      // A reload by the file watcher would kill the worker in the middle of a test.
      ignore: shouldWatchFunctions ? [] : ['*'],
    },
    emulators: {
      ...emulators,
      auth: { host, port: ports.auth },
      firestore: {
        host: LOOPBACK_HOST,
        port: ports.firestoreEmulator,
        websocketPort: ports.firestoreWebsocket,
      },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
    },
  };
}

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
