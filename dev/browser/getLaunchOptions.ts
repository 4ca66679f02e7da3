import type { LaunchOptions } from '@playwright/test';
import { findExecutable } from '../cli/prerequisites';

const EXECUTABLE_NAMES = [
  // It has no browser UI, which costs the others about a second for each context.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function getLaunchOptions(): LaunchOptions {
  const configuredPath = process.env.CHROMIUM_PATH;
  return {
    executablePath: findExecutable(
      configuredPath ? [configuredPath] : EXECUTABLE_NAMES,
      'Install Chromium, or set CHROMIUM_PATH to its executable.',
    ),
    args: [
      '--disable-gpu',
      '--disable-quic',
      // Blocks the connectivity check that the Firestore SDK sends to an external host.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  };
}
