import { callableContracts, getDispatcherName } from '@clubroom/domain';
import { signInWithCustomToken } from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore';
import { execFileSync } from 'node:child_process';
import { copyFileSync, cpSync } from 'node:fs';
import path from 'node:path';
import { endpoints } from '../../dev/endpoints/nodeEndpoints';
import { fetchJson } from '../../dev/server/sendRequest';
import { SMOKE_SECRETS } from '../../dev/smoke/smokeSettings';
import { startSmtpServer, type SmtpServer } from '../../dev/smoke/startSmtpServer';
import { hosting } from '../../firebase.json';
import { buildWorkbook } from '../builders/workbook';
import { createTestClient } from '../support/client';
import { expectErrorCode } from '../support/expectErrorCode';

interface DiscoveredFunction {
  name: string;
  secretEnvironmentVariables: { key: string }[];
}

/** `bootstrapAdminEmail` of the sample configuration. */
const email = 'founder@example.org';
const functionsDirectory = process.env.FUNCTIONS_DIRECTORY!;

let smtpServer: SmtpServer | null = null;
afterEach(async () => {
  await smtpServer?.stop();
  smtpServer = null;
});

test('the CLI discovers every callable and Hosting target, each with the secrets', async () => {
  const { backends } = await fetchJson<{ backends: { functionTriggers: DiscoveredFunction[] }[] }>(
    new URL('/backends', endpoints.functionsUrl).href,
  );
  const functions = backends.flatMap(({ functionTriggers }) => functionTriggers);

  expect(functions.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      ...Object.keys(callableContracts).map(getDispatcherName),
      ...hosting.rewrites.map((rewrite) => rewrite.function.functionId),
    ]),
  );
  for (const { secretEnvironmentVariables } of functions) {
    expect(secretEnvironmentVariables.map(({ key }) => key)).toEqual(Object.keys(SMOKE_SECRETS));
  }
});

test('a code arrives over TLS and signs in the bootstrap admin, who reads a workbook', async () => {
  smtpServer = await startSmtpServer(functionsDirectory);
  const { logins, mails } = smtpServer;
  const { auth, firestore, call } = await createTestClient();

  await call('requestSignInCode', { email });
  const login = {
    username: 'clubroom@example.org',
    password: SMOKE_SECRETS.SMTP_PASSWORD,
    isEncrypted: true,
  };
  expect(logins).toEqual([login, login]);
  expect(mails).toMatchObject([{ to: [{ address: email }] }]);

  const [code] = mails[0]!.text!.match(/\b\d{8}\b/)!;
  const { token } = await call('verifySignInCode', { email, code });
  const { user } = await signInWithCustomToken(auth, token);
  await call('saveProfile', {
    displayName: 'Noor Sample',
    photoUrl: null,
    bio: '',
    joinYear: null,
    hasAcceptedTerms: true,
  });

  const account = await getDoc(doc(firestore, 'accounts', user.uid));
  expect(account.data()).toMatchObject({ email, status: 'active', isOrganizationAdmin: true });
  expect((await call('exportRoster', {})).text).toContain(email);
  // The parser's child process resolves its library outside the bundle.
  const base64 = (await buildWorkbook({ Members: [[email]] })).toString('base64');
  expect(await call('readRosterWorkbook', { base64 })).toMatchObject([{ text: email }]);
});

test('a server without STARTTLS receives neither the password nor a code', async () => {
  smtpServer = await startSmtpServer(functionsDirectory, { disabledCommands: ['STARTTLS'] });
  const { call } = await createTestClient();

  await expectErrorCode(call('requestSignInCode', { email }), 'mail_unavailable');
  expect(smtpServer).toMatchObject({ logins: [], mails: [] });
});

test('the association files come from the settings, not from Hosting', async () => {
  const readFile = (name: string) =>
    fetchJson(`${endpoints.functionsUrl}/servePublicPage/.well-known/${name}`);

  // By default Hosting generates both files, which take precedence over a rewrite.
  expect(hosting.appAssociation).toBe('NONE');
  expect(await readFile('apple-app-site-association')).toMatchObject({
    webcredentials: { apps: ['ABCDE12345.org.example.clubroom'] },
  });
  expect(await readFile('assetlinks.json')).toMatchObject([
    { target: { package_name: 'org.example.clubroom' } },
  ]);
});

test('every function takes the configured region, and none loads a heavy library at start', () => {
  const bundleDirectory = path.join(functionsDirectory, 'lib-in-region');
  cpSync(path.join(functionsDirectory, 'lib'), bundleDirectory, { recursive: true });
  copyFileSync('config/production.sample.json', path.join(bundleDirectory, 'settings.json'));
  const script = `JSON.stringify({
    regions: Object.values(require(process.cwd())).flatMap(({ __endpoint }) => __endpoint.region),
    modulePaths: Object.keys(require.cache),
  })`;
  const { regions, modulePaths } = JSON.parse(
    execFileSync('node', ['--print', script], { cwd: bundleDirectory, encoding: 'utf8' }),
  );

  expect(new Set(regions)).toEqual(new Set(['europe-west1']));
  expect(modulePaths.filter((name: string) => /simplewebauthn|nodemailer/.test(name))).toEqual([]);
});
