import { range } from 'es-toolkit';
import { readProcessOutput } from '../cli/processes';
import { getStackCount, startTestStacks } from '../emulators/startTestStack';
import { getTestEndpoints } from '../endpoints/nodeEndpoints';
import { exportWebBundle } from './exportWebBundle';
import { getLaunchOptions } from './getLaunchOptions';
import { serveWebApp } from './serveWebApp';

function countTestFiles(playwrightArgs: string[]): number {
  const listing = readProcessOutput('playwright', [...playwrightArgs, '--list', '--reporter=list']);
  return Number(/^Total: .* in (\d+) files?$/m.exec(listing)?.[1] ?? 0);
}

/**
 * Provides stacks with the web app for the tests that `playwrightArgs` select, until the command
 * ends. Returns their number.
 */
export async function startBrowserStacks(playwrightArgs: string[]): Promise<number> {
  // Reports a missing Chromium before the slow steps.
  getLaunchOptions();
  const stackCount = getStackCount(() => countTestFiles(playwrightArgs));
  const [bundleDirectory] = await Promise.all([
    exportWebBundle('dev'),
    startTestStacks(stackCount),
  ]);
  for (const { ports } of range(stackCount).map(getTestEndpoints)) {
    await serveWebApp(bundleDirectory, { port: ports.app });
  }
  return stackCount;
}
