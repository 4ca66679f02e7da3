import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:https';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { endpoints } from '../../dev/endpoints/nodeEndpoints';
import {
  CERTIFICATE_FILE_NAME,
  CONFIG_FILE_NAME,
  KEY_FILE_NAME,
  SMOKE_SECRETS,
} from '../../dev/smoke/smokeSettings';
import { startSmtpServer } from '../../dev/smoke/startSmtpServer';
import { handleGorushRequest } from '../support/gorushDouble';

const directory = process.env.FUNCTIONS_DIRECTORY!;
const resolvePath = (name: string) => path.join(directory, name);
/** By gorush's platform code. */
const TOKEN_ERRORS = {
  1: 'BadDeviceToken',
  2: 'The registration token is not a valid FCM registration token',
};

const stopFunctions: (() => unknown)[] = [];
afterEach(() => Promise.all(stopFunctions.splice(0).map((stop) => stop())));

function runCheck(name: string, environment: Record<string, string | undefined> = {}) {
  const env = {
    ...process.env,
    ...SMOKE_SECRETS,
    CLUBROOM_CONFIG: resolvePath(CONFIG_FILE_NAME),
    NODE_EXTRA_CA_CERTS: resolvePath(CERTIFICATE_FILE_NAME),
    ...environment,
  };
  const args = ['--import=tsx', 'functions/commands/checkDeployment.ts', name];
  return new Promise((resolve) => {
    execFile(process.execPath, args, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    );
  });
}

const matchFailure = (pattern: RegExp) => ({ exitCode: 1, output: expect.stringMatching(pattern) });

async function startMailServer(overrides = {}) {
  const server = await startSmtpServer(directory, overrides);
  stopFunctions.push(server.stop);
  return server;
}

async function startGateway(errorsByPlatform: Record<number, string>) {
  const [key, cert] = [KEY_FILE_NAME, CERTIFICATE_FILE_NAME].map((name) =>
    readFileSync(resolvePath(name)),
  );
  const server = createServer({ key, cert }, async (request, response) => {
    const body = await json(request);
    const [{ platform, tokens }] = body.notifications;
    const error = errorsByPlatform[platform];
    const { responseBody } = handleGorushRequest(body, {
      errorsByToken: error ? { [tokens[0]]: error } : {},
    });
    const isAuthorized =
      request.headers.authorization === `Bearer ${SMOKE_SECRETS.PUSH_GATEWAY_TOKEN}`;
    response.writeHead(isAuthorized ? 200 : 401).end(JSON.stringify(responseBody));
  });
  stopFunctions.push(() => once(server.close(), 'close'));
  await once(server.listen(endpoints.ports.devServer, endpoints.host), 'listening');
}

describe('settings', () => {
  test.each([
    ['{ "smtp": { "port": 25 } }', /supportEmail: must be.*smtp.port: is blocked/],
    ['{ "region": "europe-west1", }', /invalid.json is not valid JSON/],
  ])('%s fails before any request', async (content, expectedOutput) => {
    writeFileSync(resolvePath('invalid.json'), content);
    expect(await runCheck('mail', { CLUBROOM_CONFIG: resolvePath('invalid.json') })).toEqual(
      matchFailure(expectedOutput),
    );
  });

  test('a secret that the environment lacks comes from the Firebase CLI', async () => {
    const PATH = resolvePath('bin');
    mkdirSync(PATH, { recursive: true });
    const script =
      '#!/bin/sh\n[ "$1 $2" = "functions:secrets:access SMTP_PASSWORD" ] && echo deployed';
    writeFileSync(path.join(PATH, 'firebase'), script, { mode: 0o755 });
    const { logins } = await startMailServer();

    expect(await runCheck('mail', { PATH, SMTP_PASSWORD: undefined })).toMatchObject({
      exitCode: 0,
    });
    expect(logins).toMatchObject([{ password: 'deployed' }]);
    expect(await runCheck('mail', { PATH, PUSH_GATEWAY_TOKEN: undefined })).toEqual(
      matchFailure(/functions:secrets:set PUSH_GATEWAY_TOKEN/),
    );
  });
});

describe('mail', () => {
  const rejectCommand = (_value, _session, callback) => callback(new Error('refused'));

  test('a working server receives a test mail', async () => {
    const { mails } = await startMailServer();
    expect(await runCheck('mail')).toEqual({
      exitCode: 0,
      output: 'ok      settings\nok      mail\n',
    });
    expect(mails).toMatchObject([{ to: [{ address: 'founder@example.org' }] }]);
  });

  test.each([
    ['a refused login', { onAuth: rejectCommand }, /smtp.user, SMTP_PASSWORD: .*smtp.oauth2/],
    ['a refused sender', { onMailFrom: rejectCommand }, /smtp.from.*may send as/],
    [
      'a server without TLS',
      { disabledCommands: ['STARTTLS'] },
      /smtp.host, smtp.port: .*STARTTLS/,
    ],
  ])('%s names the setting and the remedy', async (_description, overrides, expectedOutput) => {
    await startMailServer(overrides);
    expect(await runCheck('mail')).toEqual(matchFailure(expectedOutput));
  });
});

describe('gateway', () => {
  test('passes with the right token only', async () => {
    await startGateway(TOKEN_ERRORS);
    expect(await runCheck('gateway')).toMatchObject({ exitCode: 0 });
    expect(await runCheck('gateway', { PUSH_GATEWAY_TOKEN: 'other' })).toEqual(
      matchFailure(/PUSH_GATEWAY_TOKEN: .*same value/),
    );
  });

  test('an untrusted certificate names the address', async () => {
    await startGateway({});
    expect(await runCheck('gateway', { NODE_EXTRA_CA_CERTS: undefined })).toEqual(
      matchFailure(/pushGatewayUrl: .*self-signed certificate/),
    );
  });

  test.each([
    [
      'a wrong APNs key',
      { ...TOKEN_ERRORS, 1: 'InvalidProviderToken' },
      /cannot send to ios \(InvalidProviderToken\). Check APNS_KEY_ID/,
    ],
    ['an unreported failure', {}, /gorush.yml: .*core.sync/],
  ])(
    '%s names the setting and the remedy',
    async (_description, errorsByPlatform, expectedOutput) => {
      await startGateway(errorsByPlatform);
      expect(await runCheck('gateway')).toEqual(matchFailure(expectedOutput));
    },
  );
});
