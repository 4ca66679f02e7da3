import path from 'node:path';
import baseConfig from '../../firebase.dev.json';
import { ROOT_DIRECTORY, STACK_DIRECTORY } from '../cli/paths';
import { LOOPBACK_HOST } from '../endpoints/endpoints';
import { endpoints } from '../endpoints/nodeEndpoints';

export interface EmulatorOptions {
  shouldWatchFunctions: boolean;
  /** Replaces the functions' dev entry. */
  functionsDirectory?: string;
}

/** Returns firebase.dev.json with the stack's addresses: the CLI has no options for them. */
export function createEmulatorConfig({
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
