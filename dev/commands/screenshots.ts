import { startBrowserStack } from '../browser/startBrowserStack';
import { runProcess } from '../cli/processes';
import { runCommand } from '../cli/runCommand';
import { seedOrganization } from '../seed/seedOrganization';

runCommand(async (args) => {
  await startBrowserStack();
  await seedOrganization();
  await runProcess('playwright', ['test', ...args, '--project=screenshots', '--reporter=list']);
});
