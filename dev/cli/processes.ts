import { spawn, spawnSync, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { CommandError } from './CommandError';
import { ROOT_DIRECTORY } from './paths';
import { addCleanup } from './runCommand';

const SHUTDOWN_TIMEOUT_MS = 70_000;

/** Sends `signal` to `child` when the command ends. Resolves to its exit code. */
export function superviseProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGINT',
): Promise<number | null> {
  const exitCode = once(child, 'exit').then(() => child.exitCode);
  addCleanup(async () => {
    child.kill(signal);
    const timer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
    await Promise.allSettled([exitCode]);
    clearTimeout(timer);
  });
  return exitCode;
}

/** Runs `executable`, by default on this terminal, and rejects unless its exit code is 0. */
export async function runProcess(
  executable: string,
  args: string[],
  environment: Record<string, string> = {},
  stdio: StdioOptions = 'inherit',
): Promise<void> {
  const env = { ...process.env, ...environment };
  const child = spawn(executable, args, { cwd: ROOT_DIRECTORY, stdio, env });
  const exitCode = await superviseProcess(child);
  if (exitCode !== 0) {
    throw new CommandError(
      `${executable} ended with ${child.signalCode ?? `code ${String(exitCode)}`}.`,
    );
  }
}

/** Runs `executable` and returns its standard output, whatever its exit code. */
export function readProcessOutput(executable: string, args: string[]): string {
  const { stdout, error } = spawnSync(executable, args, { cwd: ROOT_DIRECTORY, encoding: 'utf8' });
  if (error) throw error;
  return stdout;
}
