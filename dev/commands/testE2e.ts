import { startBrowserStack } from '../browser/startBrowserStack';
import { runProcess } from '../cli/processes';
import { runCommand } from '../cli/runCommand';
import { saveIndexUsage } from '../indexes/indexUsage';

runCommand(async (args) => {
  await startBrowserStack();
  await runProcess('playwright', ['test', ...args, '--project=e2e']);
  await saveIndexUsage('e2e');
});
