import type { RequestListener } from 'node:http';
import sample from '../../../config/production.sample.json';
import { checkLinkDomain } from '../../../functions/src/health/checkLinkDomain';
import { createAssociationFiles } from '../../../functions/src/sharing/associationFiles';
import { startLocalServer } from './startLocalServer';

const config = {
  appleAppId: 'TEAM567890.org.example.clubroom',
  androidPackageName: 'org.example.clubroom',
  androidCertificateFingerprints: ['AB:CD'],
};

function serveFiles(overrides = {}): RequestListener {
  const files = createAssociationFiles({ ...config, ...overrides });
  return (request, response) => response.end(JSON.stringify(files.get(request.url!)));
}

async function runCheck(listener: RequestListener, overrides = {}) {
  const linkBaseUrl = await startLocalServer(listener);
  return checkLinkDomain({ getConfig: () => ({ ...config, ...overrides, linkBaseUrl }) });
}

test('accepts the files that the settings produce', async () => {
  await expect(runCheck(serveFiles())).resolves.toBeUndefined();
});

test.each<[string, RequestListener, RegExp]>([
  [
    'an outdated fingerprint',
    serveFiles({ androidCertificateFingerprints: [] }),
    /assetlinks.json does not match/,
  ],
  ['another site', (_request, response) => response.end('<html>'), /association does not match/],
  [
    'a redirect',
    (_request, response) => response.writeHead(301, { location: '/other' }).end(),
    /status 301/,
  ],
  ['a closed connection', (request) => request.socket.destroy(), /is not served/],
])('names the setting and the remedy for %s', async (_description, listener, expectedProblem) => {
  const result = runCheck(listener);
  await expect(result).rejects.toThrow(expectedProblem);
  await expect(result).rejects.toThrow(/^linkBaseUrl: .*"firebase deploy"/);
});

test.each([
  ['appleTeamId', { appleAppId: `${sample.appleTeamId}.org.example.clubroom` }],
  [
    'androidCertificateFingerprints',
    { androidCertificateFingerprints: sample.androidCertificateFingerprints },
  ],
])('rejects deployed files that hold the sample value of %s', async (settingName, overrides) => {
  await expect(runCheck(serveFiles(overrides), overrides)).rejects.toThrow(`${settingName}: `);
});
