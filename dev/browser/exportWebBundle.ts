import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../cli/paths';
import { runProcess } from '../cli/processes';

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const INPUT_PATHS = [
  'App.tsx',
  'app.json',
  'babel.config.js',
  'package-lock.json',
  'assets',
  'dev',
  'domain',
  'src',
];
const GENERATED_NAMES = new Set(['node_modules', '.expo', 'lib', 'results']);

function listFiles(inputPath: string): string[] {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath)
    .filter((name) => !GENERATED_NAMES.has(name))
    .flatMap((name) => listFiles(path.join(inputPath, name)));
}

function hashInputs(inputPaths: string[]): string {
  const hash = createHash('sha256');
  for (const filePath of inputPaths.flatMap((name) => listFiles(path.join(ROOT_DIRECTORY, name)))) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Exports `workspace` in production mode, unless it is current, and returns the output directory. */
export async function exportWebBundle(workspace: 'dev' | 'benchmarks'): Promise<string> {
  const outputDirectory = path.join(CACHE_DIRECTORY, `web-${workspace}`);
  const markerPath = path.join(
    outputDirectory,
    `.inputs-${hashInputs([...INPUT_PATHS, workspace])}`,
  );
  if (!existsSync(markerPath)) {
    const args = ['export', '--platform', 'web', '--output-dir', outputDirectory, workspace];
    await runProcess('expo', args, EXPO_ENVIRONMENT);
    writeFileSync(markerPath, '');
  }
  return outputDirectory;
}
