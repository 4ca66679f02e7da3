import { startBrowserStacks } from '../browser/startBrowserStacks';
import { runProcess } from '../cli/processes';
import { runCommand } from '../cli/runCommand';
import { saveIndexUsage } from '../indexes/indexUsage';

runCommand(async (args) => {
  const playwrightArgs = ['test', ...args, '--project=e2e'];
  const stackCount = await startBrowserStacks(playwrightArgs);
  await runProcess('playwright', playwrightArgs, {
    CLUBROOM_STACK_COUNT: String(stackCount),
  }).finally(() => saveIndexUsage('e2e', stackCount));
});
