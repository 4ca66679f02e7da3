import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CommandError } from '../cli/CommandError';
import { runCommand } from '../cli/runCommand';

/** One each for iOS, Android and the functions. */
const MIN_SOURCE_MAP_COUNT = 3;
/** Metro's sources start at the repository root; esbuild's are relative to functions/lib. */
const DEVELOPMENT_SOURCE_PATTERN = /^(\/|\.\.\/\.\.\/)?(dev|benchmarks|__tests__)\//;

function readSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map((source) => source.replace(process.cwd(), ''));
}

runCommand(() => {
  const sourceMapPaths = ['dist', 'functions/lib'].flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.map'))
      .map((name) => path.join(directory, name)),
  );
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
  return Promise.resolve();
});
