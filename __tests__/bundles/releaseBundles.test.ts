import { PLATFORMS } from '../../config/appBundles';
import { auth } from '../../src/i18n/en/auth';
import { createBackend } from './backend/createBackend';
import { account } from './backend/sampleData';
import { createDevice, type Device } from './runtime/Device';
import { launchApp, readBundle, stopApps, type RunningApp } from './runtime/launchApp';
import { linkCases, tabCases } from './screenCases';

afterEach(stopApps);

/** Signs in and opens each screen online, so that the app itself stores its session and cache. */
async function populateStorage(device: Device) {
  const app = launchApp(device, { backend: createBackend() });
  await app.submitText(auth.email, account.email);
  await app.submitText(auth.code, '12345678');
  for (const { label, expectedTexts } of tabCases) {
    await app.pressTab(label);
    await app.waitForTexts(...expectedTexts);
  }
  for (const { url, expectedTexts } of linkCases) {
    app.openUrl(url);
    await app.waitForTexts(...expectedTexts);
  }
  stopApps();
}

async function expectScreen(app: RunningApp, expectedTexts: string[]) {
  await app.waitForTexts(...expectedTexts);
  expect(app.listAlerts()).toEqual([]);
}

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  it('starts and renders sign-in', async () => {
    await expectScreen(launchApp(createDevice(platform)), [auth.email, auth.sendCode]);
  });

  it.each([
    ['[2, 1].toSorted()', 'toSorted is not a function'],
    ['new Intl.RelativeTimeFormat()', 'RelativeTimeFormat is not a constructor'],
    ['queueMicrotask(() => crypto.randomUUID())', 'crypto is not defined'],
    [
      'try { AbortSignal.abort() } catch (error) { console.warn(error) }',
      'abort is not a function',
    ],
  ])('fails if a screen runs %s, which Hermes lacks', async (statement, expectedMessage) => {
    const source = readBundle(platform).replace(/function SignInScreen\(\) \{/, `$& ${statement};`);
    const app = launchApp(createDevice(platform), { source });
    await expect(app.waitForTexts(auth.sendCode)).rejects.toThrow(expectedMessage);
  });

  describe('offline, from a stored session and cache', () => {
    const populatedDevice = createDevice(platform);
    beforeAll(() => populateStorage(populatedDevice));

    it.each(tabCases)('renders the $label tab', async ({ label, expectedTexts }) => {
      const app = launchApp(createDevice(platform, populatedDevice));
      await app.pressTab(label);
      await expectScreen(app, expectedTexts);
    });

    it.each(linkCases)('renders $routeName from a launch link', async ({ url, offlineTexts }) => {
      const app = launchApp(createDevice(platform, populatedDevice), { launchUrl: url });
      await expectScreen(app, offlineTexts);
    });
  });
});
