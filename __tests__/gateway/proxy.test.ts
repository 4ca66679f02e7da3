import { range } from 'es-toolkit';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { startHttpServer, type StopFunction } from '../../dev/server/listen';
import { createGatewayPushSender } from '../../functions/src/services/createGatewayPushSender';
import { buildPushNotification } from '../builders/pushNotification';
import { handleGorushRequest } from '../support/gorushDouble';
import { waitUntil } from '../support/waitUntil';

const settings = z
  .object({
    GATEWAY_HOST: z.string(),
    GORUSH_ADDRESS: z.string(),
    PUSH_GATEWAY_TOKEN: z.string(),
    PROXY_LOG_PATH: z.string(),
  })
  .parse(process.env);
const { GATEWAY_HOST: host, PUSH_GATEWAY_TOKEN: accessToken } = settings;
const url = `https://${host}/api/push`;
const sender = createGatewayPushSender(() => ({ url, accessToken, iosBundleIdentifier: 'app' }));
const [failedToken, invalidToken] = [randomUUID(), randomUUID()];
const errorsByToken = { [failedToken]: 'ServiceUnavailable', [invalidToken]: 'Unregistered' };

let requestCount: number;
let deliveredTokens: string[];
let stopGorush: StopFunction | undefined;

beforeEach(async () => {
  requestCount = 0;
  deliveredTokens = [];
  stopGorush = await startHttpServer(
    (request, response) => {
      requestCount += 1;
      void json(request).then((requestBody) => {
        const result = handleGorushRequest(requestBody, { errorsByToken });
        deliveredTokens.push(...result.deliveredTokens);
        response.end(JSON.stringify(result.responseBody));
      });
    },
    Number(new URL(`http://${settings.GORUSH_ADDRESS}`).port),
  );
});

afterEach(() => stopGorush?.());

test("forwards 5,000 tokens over TLS and returns gorush's results", async () => {
  const tokens = range(5000).map(() => randomBytes(80).toString('hex'));

  const result = await sender.send([
    buildPushNotification({ platform: 'android', tokens }),
    buildPushNotification({ tokens: [failedToken, invalidToken] }),
  ]);

  expect(result).toEqual({
    failedTokens: [failedToken],
    failureReasons: ['ServiceUnavailable'],
    invalidTokens: [invalidToken],
  });
  expect(deliveredTokens.sort()).toEqual(tokens.sort());
});

test.each<[string, Record<string, string>]>([
  ['no token', {}],
  ['an empty token', { authorization: 'Bearer ' }],
  ['another token', { authorization: `Bearer ${randomUUID()}` }],
  ['a truncated token', { authorization: `Bearer ${accessToken.slice(0, -1)}` }],
  ['a token with a suffix', { authorization: `Bearer ${accessToken}0` }],
  ['the token without its scheme', { authorization: accessToken }],
])('rejects a request with %s', async (_, headers) => {
  const response = await fetch(url, { method: 'POST', headers, body: '{}' });

  expect(response.status).toBe(401);
  expect(requestCount).toBe(0);
});

test.each([
  ['GET', '/api/push'],
  ['GET', '/api/config'],
  ['GET', '/metrics'],
  ['POST', '/api/push/other'],
])('does not forward %s %s', async (method, path) => {
  const headers = { authorization: `Bearer ${accessToken}` };

  const response = await fetch(`https://${host}${path}`, { method, headers });

  expect(response.status).toBe(404);
  expect(requestCount).toBe(0);
});

test('does not forward a request without TLS', async () => {
  const headers = { authorization: `Bearer ${accessToken}` };

  const response = await fetch(`http://${host}/api/push`, { method: 'POST', headers });

  expect(response.status).toBe(400);
  expect(requestCount).toBe(0);
});

test('reports a stopped gorush, and logs neither the access token nor the text', async () => {
  await stopGorush?.();
  stopGorush = undefined;
  const body = randomUUID();

  await expect(sender.send([buildPushNotification({ body })])).rejects.toThrow('status 502');

  const readLog = () => readFile(settings.PROXY_LOG_PATH, 'utf8');
  await waitUntil(async () => expect(await readLog()).toContain('/api/push'));
  expect(await readLog()).not.toMatch(new RegExp(`${accessToken}|${body}`));
});
