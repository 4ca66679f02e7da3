import { noop } from 'es-toolkit';
import { build } from 'esbuild';
import { runCommand } from '../cli/runCommand';
import { FUNCTIONS_BUILD_OPTIONS } from '../emulators/functionsBundle';
import { startEmulators } from '../emulators/startEmulators';

runCommand(async () => {
  await build(FUNCTIONS_BUILD_OPTIONS);
  await startEmulators({ shouldWatchFunctions: false });
  console.log(`The test emulators are ready. Stop them with Ctrl-C or: kill ${process.pid}`);
  await new Promise(noop);
});
