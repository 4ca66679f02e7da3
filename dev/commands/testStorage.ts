import { runProcess } from '../cli/processes';
import { runCommand } from '../cli/runCommand';
import { startS3Server } from '../storage/startS3Server';

runCommand(async (args) => {
  const environment = await startS3Server();
  await runProcess('jest', ['--config=jest.storage.config.js', ...args], environment);
});
