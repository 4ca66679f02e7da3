import { startTestStack } from '../emulators/startTestStack';
import { exportWebBundle } from './exportWebBundle';
import { getLaunchOptions } from './getLaunchOptions';
import { serveWebApp } from './serveWebApp';

/** Provides the test stack and the web app until the command ends. */
export async function startBrowserStack(): Promise<void> {
  // Reports a missing Chromium before the slow steps.
  getLaunchOptions();
  const [bundleDirectory] = await Promise.all([exportWebBundle('dev'), startTestStack()]);
  await serveWebApp(bundleDirectory);
}
