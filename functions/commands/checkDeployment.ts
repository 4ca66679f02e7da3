import { parseSettings } from '@clubroom/domain';
import { spawnSync } from 'node:child_process';
import { readProductionConfig } from '../../config/readProductionConfig';
import type { FunctionsServices } from '../src/core/FunctionsContext';
import { createProductionServices } from '../src/createProductionServices';
import { checkGateway } from '../src/health/checkGateway';
import { checkLinkDomain } from '../src/health/checkLinkDomain';
import { checkMail } from '../src/health/checkMail';
import { checkLargeUpload, checkStorage } from '../src/health/checkStorage';
import { describeError, SettingError } from '../src/health/SettingError';
import { secretsSchema } from '../src/serverSettings';
import { parseDeploymentConfig } from './parseDeploymentConfig';
import { runOperatorCommand } from './runOperatorCommand';

const CHECKS: Record<string, (services: FunctionsServices) => Promise<void>> = {
  mail: checkMail,
  storage: async (services) => {
    await checkStorage(services);
    await checkLargeUpload(services);
  },
  gateway: checkGateway,
  links: checkLinkDomain,
};

function readDeployedSecret(name: string, projectId: string): string {
  const args = ['functions:secrets:access', name, `--project=${projectId}`, '--non-interactive'];
  const { status, stdout } = spawnSync('firebase', args, { encoding: 'utf8' });
  if (status === 0) return stdout;
  throw new SettingError(
    name,
    'The secret cannot be read.',
    `Run "firebase login" and "firebase functions:secrets:set ${name}".`,
  );
}

runOperatorCommand(async () => {
  const selectedNames = process.argv.slice(2);
  if (!selectedNames.every((name) => Object.hasOwn(CHECKS, name))) {
    throw new Error(`The arguments must be among: ${Object.keys(CHECKS).join(', ')}.`);
  }
  const settings = parseDeploymentConfig(readProductionConfig());
  const secrets = parseSettings(
    secretsSchema,
    Object.fromEntries(
      secretsSchema
        .keyof()
        .options.map((name) => [
          name,
          process.env[name] ?? readDeployedSecret(name, settings.firebase.projectId),
        ]),
    ),
  );
  console.log('ok      settings');

  const services = createProductionServices(settings, () => secrets);
  const failedNames: string[] = [];
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    if (selectedNames.length > 0 && !selectedNames.includes(name)) continue;
    try {
      await runCheck(services);
      console.log(`ok      ${name}`);
    } catch (error) {
      failedNames.push(name);
      console.log(`FAILED  ${name}\n        ${describeError(error)}`);
    }
  }
  if (failedNames.length > 0) throw new Error(`Failed checks: ${failedNames.join(', ')}.`);
});
