import { range } from 'es-toolkit';
import { createGatewayPushSender } from '../../../functions/src/services/createGatewayPushSender';
import type { PushNotification } from '../../../functions/src/services/PushSender';

const settings = {
  url: 'https://push.example.org/api/push',
  accessToken: 'secret',
  iosBundleIdentifier: 'org.example.clubroom',
};
const sender = createGatewayPushSender(() => settings);
const notification: PushNotification = {
  tokens: ['token-1'],
  platform: 'ios',
  title: 'Ada Sample',
  body: 'Say "hello"\n',
  target: { type: 'channel', id: 'channel-1' },
  collapseId: 'message-1',
};
let fetchMock: jest.SpiedFunction<typeof fetch>;

function getPostedNotifications() {
  return fetchMock.mock.calls.flatMap(
    ([, request]) =>
      (JSON.parse(request?.body as string) as { notifications: { tokens: string[] }[] })
        .notifications,
  );
}

beforeEach(() => {
  fetchMock = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(() => Promise.resolve(Response.json({ success: 'ok' })));
});

afterEach(() => fetchMock.mockRestore());

test("posts gorush's request format with the bearer token", async () => {
  await sender.send([notification, { ...notification, platform: 'android' }]);

  expect(fetchMock.mock.calls).toMatchObject([
    [
      settings.url,
      { method: 'POST', redirect: 'error', headers: { authorization: 'Bearer secret' } },
    ],
  ]);
  const commonFields = {
    tokens: ['token-1'],
    title: 'Ada Sample',
    message: 'Say "hello"\n',
    data: { body: { type: 'channel', id: 'channel-1' } },
    collapse_id: 'message-1',
  };
  expect(getPostedNotifications()).toMatchObject([
    {
      ...commonFields,
      platform: 1,
      topic: 'org.example.clubroom',
      'thread-id': 'channel:channel-1',
    },
    { ...commonFields, platform: 2, android: { notification: { tag: 'message-1' } } },
  ]);
  // On Android, `topic` would broadcast to an FCM topic.
  expect(getPostedNotifications()[1]).not.toHaveProperty('topic');
});

test('splits 5,001 tokens into notifications of at most 500', async () => {
  const tokens = range(5001).map(String);

  await sender.send([{ ...notification, platform: 'android', tokens }]);

  const tokenBatches = getPostedNotifications().map((posted) => posted.tokens);
  expect(tokenBatches.flat()).toEqual(tokens);
  expect(Math.max(...tokenBatches.map((batch) => batch.length))).toBe(500);
});

test('sends the other requests and rejects when one fails', async () => {
  fetchMock.mockResolvedValueOnce(new Response(null, { status: 502 }));

  await expect(sender.send([{ ...notification, tokens: range(5001).map(String) }])).rejects.toThrow(
    'status 502',
  );
  expect(fetchMock).toHaveBeenCalledTimes(2);
});

test('rejects a gateway without TLS', async () => {
  const plainSender = createGatewayPushSender(() => ({
    ...settings,
    url: 'http://localhost/push',
  }));

  await expect(plainSender.send([notification])).rejects.toThrow('must use https:');
  expect(fetchMock).not.toHaveBeenCalled();
});
