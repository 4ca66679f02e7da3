import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundlePath, PLATFORMS, type Platform } from '../../config/appBundles';
import { CommandError } from '../cli/CommandError';
import { runCommand } from '../cli/runCommand';

/** One each for iOS, Android and the functions. */
const MIN_SOURCE_MAP_COUNT = 3;
const MAX_HERMES_BUNDLE_BYTES = 10_000_000;
/** Metro's sources start at the repository root; esbuild's are relative to functions/lib. */
const DEVELOPMENT_SOURCE_PATTERN = /^(\/|\.\.\/\.\.\/)?(dev|benchmarks|__tests__)\//;

function listOutputFiles(extension: string): string[] {
  return ['dist', 'functions/lib'].flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith(extension))
      .map((name) => path.join(directory, name)),
  );
}

function readSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) => source.replace(process.cwd(), ''));
}

function checkSources(sourceMapPaths: string[]): void {
  if (sourceMapPaths.length < MIN_SOURCE_MAP_COUNT) {
    throw new CommandError(
      `Expected ${MIN_SOURCE_MAP_COUNT} source maps. Run npm run build first.`,
    );
  }
  const sources = sourceMapPaths.flatMap(readSources);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new CommandError(`A production bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`None of the ${sources.length} bundled modules is development code.`);
}

function checkSize(platform: Platform): void {
  const bundlePath = findBundlePath(platform)?.replace(/\.js$/, '.hbc');
  if (bundlePath === undefined || !existsSync(bundlePath)) {
    throw new CommandError(`No bytecode for platform ${platform}. Run npm run build first.`);
  }
  const { size } = statSync(bundlePath);
  if (size > MAX_HERMES_BUNDLE_BYTES) {
    throw new CommandError(
      `${bundlePath} has ${size} bytes, expected at most ${MAX_HERMES_BUNDLE_BYTES}`,
    );
  }
  console.log(`${bundlePath} has ${size} bytes.`);
}

runCommand(() => {
  checkSources(listOutputFiles('.map'));
  PLATFORMS.forEach(checkSize);
  return Promise.resolve();
});
