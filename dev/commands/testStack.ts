import { noop } from 'es-toolkit';
import { runCommand } from '../cli/runCommand';
import { getMaxStackCount, startTestStacks } from '../emulators/startTestStack';

runCommand(async () => {
  await startTestStacks(getMaxStackCount(), 'emulators');
  console.log(`The test emulators are ready. Stop them with Ctrl-C or: kill ${process.pid}`);
  await new Promise(noop);
});
