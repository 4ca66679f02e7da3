import { DEFAULT_REGION } from '@clubroom/domain';
import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sampleConfig from '../../config/production.sample.json';
import { createTemporaryDirectory } from '../cli/createTemporaryDirectory';
import { ROOT_DIRECTORY } from '../cli/paths';
import { findExecutable } from '../cli/prerequisites';
import { runProcess } from '../cli/processes';
import { LOOPBACK_HOST } from '../endpoints/endpoints';
import { endpoints } from '../endpoints/nodeEndpoints';
import {
  CERTIFICATE_FILE_NAME,
  CONFIG_FILE_NAME,
  KEY_FILE_NAME,
  SMOKE_SECRETS,
} from './smokeSettings';

function createCertificate(directory: string): Promise<void> {
  return runProcess(findExecutable(['openssl'], 'Install OpenSSL.'), [
    ...['req', '-x509', '-nodes', '-days', '1'],
    ...['-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256'],
    ...['-subj', `/CN=${LOOPBACK_HOST}`, '-addext', `subjectAltName=IP:${LOOPBACK_HOST}`],
    ...['-keyout', path.join(directory, KEY_FILE_NAME)],
    ...['-out', path.join(directory, CERTIFICATE_FILE_NAME)],
  ]);
}

function writeEnvironmentFile(filePath: string, variables: Record<string, string>): Promise<void> {
  const lines = Object.entries(variables).map(([name, value]) => `${name}=${value}\n`);
  return writeFile(filePath, lines);
}

/**
 * Builds the production functions and installs them as Cloud Build does: outside the workspace,
 * from their own lock file. Returns the directory, which has the sample settings with
 * every server on loopback.
 */
export async function installProductionFunctions(): Promise<string> {
  const directory = await createTemporaryDirectory();
  const copySource = (name: string): Promise<void> =>
    cp(path.join(ROOT_DIRECTORY, 'functions', name), path.join(directory, name), {
      recursive: true,
    });

  const unusedOrigin = `https://${LOOPBACK_HOST}:${endpoints.ports.devServer}`;
  const configPath = path.join(directory, CONFIG_FILE_NAME);
  const config = {
    ...sampleConfig,
    region: DEFAULT_REGION,
    smtp: { ...sampleConfig.smtp, host: LOOPBACK_HOST, port: endpoints.ports.smtp },
    storage: { ...sampleConfig.storage, bucketUrl: `${unusedOrigin}/clubroom` },
    pushGatewayUrl: `${unusedOrigin}/api/push`,
  };
  await writeFile(configPath, JSON.stringify(config));
  await runProcess('npm', ['run', 'build:functions'], { CLUBROOM_CONFIG: configPath });
  await Promise.all([
    copySource('package.json'),
    copySource('package-lock.json'),
    copySource('lib'),
  ]);
  await runProcess('npm', ['ci', `--prefix=${directory}`, '--omit=dev', '--no-audit', '--no-fund']);

  await createCertificate(directory);
  await writeEnvironmentFile(path.join(directory, '.env.local'), {
    NODE_EXTRA_CA_CERTS: path.join(directory, CERTIFICATE_FILE_NAME),
  });
  // The emulator requests a secret that is missing from this file from Secret Manager.
  await writeEnvironmentFile(path.join(directory, '.secret.local'), SMOKE_SECRETS);
  return directory;
}
