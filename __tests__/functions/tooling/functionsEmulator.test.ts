import { range } from 'es-toolkit';
import { endpoints } from '../../support/admin';

const REQUEST_CASES = [
  { path: 'getBuildTime', expectedBody: /^[\d.]+$/ },
  { path: 'servePublicPage/.well-known/assetlinks.json', expectedBody: /android_app/ },
];

test('each of many consecutive requests reaches its own function', async () => {
  const sendRequests = async ({ path, expectedBody }: (typeof REQUEST_CASES)[number]) => {
    for (let requestIndex = 0; requestIndex < 150; requestIndex++) {
      const response = await fetch(`${endpoints.functionsUrl}/${path}`);
      expect(await response.text()).toMatch(expectedBody);
    }
  };
  await Promise.all(range(2).flatMap(() => REQUEST_CASES.map(sendRequests)));
});
