import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundlePath, PLATFORMS } from '../../config/appBundles';
import { runProcess } from '../cli/processes';
import { runCommand } from '../cli/runCommand';

const INPUT_PATHS = [
  'App.tsx',
  'app.config.ts',
  'app.json',
  'babel.config.js',
  'index.ts',
  'package-lock.json',
  'assets',
  'config',
  'domain/src',
  'src',
];

/** A directory's own time covers the deletion of a file. */
function getLatestModificationMs(inputPath: string): number {
  const stats = statSync(inputPath);
  const names = stats.isDirectory() ? readdirSync(inputPath) : [];
  return Math.max(
    stats.mtimeMs,
    ...names.map((name) => getLatestModificationMs(path.join(inputPath, name))),
  );
}

function areBundlesCurrent(): boolean {
  const modifiedAtMs = Math.max(...INPUT_PATHS.map(getLatestModificationMs));
  return PLATFORMS.map(findBundlePath).every(
    (bundlePath) => bundlePath !== undefined && statSync(bundlePath).mtimeMs > modifiedAtMs,
  );
}

runCommand(async (args) => {
  if (!areBundlesCurrent()) await runProcess('npm', ['run', 'export:app']);
  await runProcess('jest', ['--config=jest.bundles.config.js', ...args]);
});
