import { constants } from 'node:os';
import { CommandError } from './CommandError';

const cleanups: (() => Promise<void>)[] = [];

/** Registers `cleanup` to run when the command ends, in reverse order of registration. */
export function addCleanup(cleanup: () => Promise<void>): void {
  cleanups.push(cleanup);
}

function reportError(error: unknown): number {
  console.error(error instanceof CommandError ? error.message : error);
  return 1;
}

/** Runs `main`, then every cleanup, and exits. A failure or a signal also runs the cleanups. */
export function runCommand(main: (args: string[]) => Promise<void>): void {
  const signalExitCode = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
      process.on(signal, () => {
        resolve(128 + constants.signals[signal]);
      });
    }
    process.on('uncaughtException', (error: NodeJS.ErrnoException) => {
      resolve(error.code === 'EPIPE' ? 1 : reportError(error));
    });
  });
  void Promise.race([main(process.argv.slice(2)).then(() => 0), signalExitCode])
    .catch(reportError)
    .then(async (exitCode) => {
      while (cleanups.length > 0) await cleanups.pop()?.().catch(reportError);
      process.exit(exitCode);
    });
}
