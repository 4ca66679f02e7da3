import { SECOND_MS } from '@clubroom/domain';
import { attempt, isEqual } from 'es-toolkit';
import sampleConfig from '../../../config/production.sample.json';
import type { FunctionsServices } from '../core/FunctionsContext';
import { createAssociationFiles } from '../sharing/associationFiles';
import { describeError, SettingError } from './SettingError';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

/** Follows no redirect, like iOS and Android. */
async function fetchText(url: string): Promise<string> {
  try {
    const response = await fetch(url, {
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const text = await response.text();
    if (response.status !== 200) throw new Error(`status ${response.status}`);
    return text;
  } catch (error) {
    throw new SettingError(
      'linkBaseUrl',
      `${url} is not served (${describeError(error)}).`,
      'Connect the domain to Firebase Hosting without a redirect, and run "firebase deploy".',
    );
  }
}

/** The served files would match these values, but no phone would accept them. */
function assertNoSampleIdentity({
  appleAppId,
  androidCertificateFingerprints,
}: ReturnType<FunctionsServices['getConfig']>): void {
  const problem = 'It is the sample value, so links and passkeys fail.';
  if (appleAppId.startsWith(sampleConfig.appleTeamId)) {
    throw new SettingError(
      'appleTeamId',
      problem,
      'Copy the team ID from your Apple Developer account, and run "firebase deploy".',
    );
  }
  if (isEqual(androidCertificateFingerprints, sampleConfig.androidCertificateFingerprints)) {
    throw new SettingError(
      'androidCertificateFingerprints',
      problem,
      'Copy the SHA-256 of the app signing key from Play Console, and run "firebase deploy".',
    );
  }
}

/** Compares the association files that the link domain serves with those of the settings. */
export async function checkLinkDomain({ getConfig }: FunctionsServices): Promise<void> {
  const config = getConfig();
  assertNoSampleIdentity(config);
  for (const [path, expectedContent] of createAssociationFiles(config)) {
    const url = config.linkBaseUrl + path;
    const text = await fetchText(url);
    const [, content] = attempt((): unknown => JSON.parse(text));
    if (!isEqual(content, expectedContent)) {
      throw new SettingError(
        'linkBaseUrl',
        `${url} does not match appleTeamId, iosBundleIdentifier and the Android settings, so links and passkeys fail.`,
        'Run "firebase deploy", and check that the domain points at this project.',
      );
    }
  }
}
