import { runProcess } from '../cli/processes';
import { runCommand } from '../cli/runCommand';
import { startTestStack } from '../emulators/startTestStack';
import { saveIndexUsage } from '../indexes/indexUsage';

runCommand(async (args) => {
  await startTestStack();
  await runProcess('jest', ['--config=jest.emulator.config.js', ...args]);
  await saveIndexUsage('emulator');
});
