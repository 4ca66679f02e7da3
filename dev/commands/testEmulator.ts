import { runProcess } from '../cli/processes';
import { runCommand } from '../cli/runCommand';
import { startTestStack } from '../emulators/startTestStack';

runCommand(async (args) => {
  await startTestStack();
  await runProcess('jest', ['--config=jest.emulator.config.js', ...args]);
});
