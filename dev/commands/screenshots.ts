import { range } from 'es-toolkit';
import { getScreenshotBrandColor } from '../browser/getScreenshotBrandColor';
import { startBrowserStacks } from '../browser/startBrowserStacks';
import { runProcess } from '../cli/processes';
import { runCommand } from '../cli/runCommand';

function seedStack(stackIndex: number): Promise<void> {
  return runProcess(process.execPath, [...process.execArgv, require.resolve('./seed')], {
    CLUBROOM_STACK_INDEX: String(stackIndex),
  });
}

runCommand(async (args) => {
  // Reports an invalid colour before the slow steps.
  getScreenshotBrandColor();
  const playwrightArgs = ['test', ...args, '--project=screenshots', '--reporter=list'];
  const stackCount = await startBrowserStacks(playwrightArgs);
  await Promise.all(range(stackCount).map(seedStack));
  await runProcess('playwright', playwrightArgs, { CLUBROOM_STACK_COUNT: String(stackCount) });
});
