import { clamp, range } from 'es-toolkit';
import { build } from 'esbuild';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism, totalmem } from 'node:os';
import { CommandError } from '../cli/CommandError';
import { superviseProcess } from '../cli/processes';
import { addCleanup } from '../cli/runCommand';
import { MAX_STACK_COUNT } from '../endpoints/nodeEndpoints';
import { FUNCTIONS_BUILD_OPTIONS } from './functionsBundle';

/** The emulators, with a test worker and its browser. */
const STACK_MEMORY_BYTES = 3 * 2 ** 30;

/** Returns `CLUBROOM_STACK_COUNT`, or the number of stacks that the cores and the memory allow. */
export function getMaxStackCount(): number {
  const configuredCount = process.env.CLUBROOM_STACK_COUNT;
  if (configuredCount) {
    if (range(1, MAX_STACK_COUNT + 1).includes(Number(configuredCount))) {
      return Number(configuredCount);
    }
    throw new CommandError(
      `CLUBROOM_STACK_COUNT must be an integer from 1 to ${MAX_STACK_COUNT}, received ${configuredCount}`,
    );
  }
  // A stack alternates between using two cores and waiting, and one more stack fills the waits.
  const coreLimit = availableParallelism() / 2 + 1;
  const memoryBytes = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  return clamp(
    Math.floor(Math.min(coreLimit, memoryBytes / STACK_MEMORY_BYTES)),
    1,
    MAX_STACK_COUNT,
  );
}

/** Returns the number of stacks for a test run, which is at most its number of files. */
export function getStackCount(countTestFiles: () => number): number {
  const maxCount = getMaxStackCount();
  return maxCount === 1 ? 1 : clamp(countTestFiles(), 1, maxCount);
}

/**
 * Provides `stackCount` stacks, with current code and no data, until the command ends. Each has a
 * process of its own, because modules read their stack's `endpoints` when they load.
 */
export async function startTestStacks(
  stackCount: number,
  services: 'all' | 'emulators' = 'all',
): Promise<void> {
  await build(FUNCTIONS_BUILD_OPTIONS);
  const children = range(stackCount).map((stackIndex) =>
    fork(require.resolve('./stackProcess'), [services], {
      env: { ...process.env, CLUBROOM_STACK_INDEX: String(stackIndex) },
    }),
  );
  const startups = children.map(async (child, stackIndex) => {
    const readiness = once(child, 'message').then(() => 'ready');
    if ((await Promise.race([readiness, superviseProcess(child)])) !== 'ready') {
      throw new CommandError(`Test stack ${stackIndex} failed to start.`);
    }
  });
  // Runs before the supervisors' cleanups, which would stop the stacks one after another.
  addCleanup(() => {
    for (const child of children) child.kill('SIGINT');
    return Promise.resolve();
  });
  await Promise.all(startups);
}

/** Provides the stack of `endpoints` until the command ends. */
export function startTestStack(): Promise<void> {
  return startTestStacks(1);
}
