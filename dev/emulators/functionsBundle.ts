import type { BuildOptions } from 'esbuild';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { dependencies } from '../../functions/package.json';
import { CommandError } from '../cli/CommandError';
import { EMULATOR_LOG_PATH, ROOT_DIRECTORY } from '../cli/paths';
import { endpoints } from '../endpoints/nodeEndpoints';

export const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/functions');
const BUNDLE_PATH = path.join(FUNCTIONS_DIRECTORY, 'lib/index.js');

export const FUNCTIONS_BUILD_OPTIONS: BuildOptions = {
  entryPoints: [path.join(FUNCTIONS_DIRECTORY, 'index.ts')],
  outfile: BUNDLE_PATH,
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
};

/** Rejects unless the Functions emulator runs the bundle that was built last. */
export async function assertFunctionsLoaded(): Promise<void> {
  const response = await fetch(`${endpoints.functionsUrl}/getBuildTime`);
  if (!response.ok || (await response.json()) !== (await stat(BUNDLE_PATH)).mtimeMs) {
    throw new CommandError(`The functions failed to load. See ${EMULATOR_LOG_PATH}.`);
  }
}
