import { readProcessOutput, runProcess } from '../cli/processes';
import { runCommand } from '../cli/runCommand';
import { getStackCount, startTestStacks } from '../emulators/startTestStack';
import { saveIndexUsage } from '../indexes/indexUsage';

function countTestFiles(jestArgs: string[]): number {
  return readProcessOutput('jest', [...jestArgs, '--listTests']).match(/\.test\.ts/g)?.length ?? 0;
}

runCommand(async (args) => {
  const jestArgs = ['--config=jest.emulator.config.js', ...args];
  const stackCount = getStackCount(() => countTestFiles(jestArgs));
  await startTestStacks(stackCount);
  await runProcess('jest', jestArgs, { CLUBROOM_STACK_COUNT: String(stackCount) }).finally(() =>
    saveIndexUsage('emulator', stackCount),
  );
});
