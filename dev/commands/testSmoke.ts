import { runProcess } from '../cli/processes';
import { runCommand } from '../cli/runCommand';
import { startEmulators } from '../emulators/startEmulators';
import { installProductionFunctions } from '../smoke/installProductionFunctions';

runCommand(async (args) => {
  const functionsDirectory = await installProductionFunctions();
  await startEmulators({ shouldWatchFunctions: false, functionsDirectory });
  await runProcess('jest', ['--config=jest.smoke.config.js', ...args], {
    FUNCTIONS_DIRECTORY: functionsDirectory,
  });
});
