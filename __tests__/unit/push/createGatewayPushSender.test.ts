import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { createGatewayPushSender } from '../../../functions/src/services/createGatewayPushSender';
import { buildPushNotification } from '../../builders/pushNotification';
import {
  handleGorushRequest,
  toApnsRequest,
  toFcmMessage,
  type GorushBehavior,
} from '../../support/gorushDouble';

const settings = {
  url: 'https://push.example.org/api/push',
  accessToken: 'secret',
  iosBundleIdentifier: 'org.example.clubroom',
};
const sender = createGatewayPushSender(() => settings);
const target = { type: 'channel', id: 'channel-1' };

function mockGateway(behavior: GorushBehavior = {}) {
  const notifications: unknown[] = [];
  const deliveredTokens: string[] = [];
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockImplementation(async (_, request) => {
    const requestBody = JSON.parse(request?.body as string) as { notifications: unknown[] };
    const result = handleGorushRequest(requestBody, behavior);
    notifications.push(...requestBody.notifications);
    deliveredTokens.push(...result.deliveredTokens);
    return Response.json(result.responseBody);
  });
  return { fetchMock, notifications, deliveredTokens };
}

function createTokens(count: number): string[] {
  return range(count).map(() => randomUUID());
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('the request', () => {
  it('carries the bearer token and follows no redirect', async () => {
    const { fetchMock } = mockGateway();

    await sender.send([buildPushNotification()]);

    expect(fetchMock.mock.calls).toMatchObject([
      [settings.url, { redirect: 'error', headers: { authorization: 'Bearer secret' } }],
    ]);
  });

  it('is not sent without TLS', async () => {
    const { fetchMock } = mockGateway();
    const plainSender = createGatewayPushSender(() => ({
      ...settings,
      url: 'http://push.example.org',
    }));

    await expect(plainSender.send([buildPushNotification()])).rejects.toThrow('must use https:');
    expect(fetchMock).not.toHaveBeenCalled();
  });

  it("becomes an APNs alert in the target's thread", async () => {
    const { notifications } = mockGateway();

    await sender.send([buildPushNotification({ platform: 'ios' })]);

    expect(notifications).toMatchObject([{ platform: 1 }]);
    expect(toApnsRequest(notifications[0])).toEqual({
      topic: 'org.example.clubroom',
      collapseId: 'message-1',
      priority: 10,
      aps: {
        alert: { title: 'Ada Sample', body: 'Say "hello"' },
        sound: 'default',
        'thread-id': 'channel:channel-1',
      },
      userInfo: { body: target },
    });
  });

  it("becomes a high-priority FCM data message with the target's tag", async () => {
    const { notifications } = mockGateway();

    await sender.send([buildPushNotification({ platform: 'android' })]);

    expect(notifications).toMatchObject([{ platform: 2 }]);
    expect(toFcmMessage(notifications[0])).toEqual({
      // A topic would broadcast the push.
      topic: undefined,
      priority: 'high',
      notification: null,
      data: {
        title: 'Ada Sample',
        message: 'Say "hello"',
        body: JSON.stringify(target),
        tag: 'channel:channel-1',
        channelId: 'default',
      },
    });
  });

  it("is split at FCM's batch limit", async () => {
    const { deliveredTokens } = mockGateway();
    const tokens = createTokens(10_001);

    await sender.send([buildPushNotification({ platform: 'android', tokens })]);

    expect(deliveredTokens).toEqual(tokens);
  });
});

describe('the result', () => {
  describe.each([true, false])('with log.hide_token %s', (isTokenHidden) => {
    it.each([
      ['Unregistered', 'invalidTokens'],
      ['ExpiredToken', 'invalidTokens'],
      ['BadDeviceToken', 'invalidTokens'],
      ['Requested entity was not found.', 'invalidTokens'],
      ['NotRegistered', 'invalidTokens'],
      ['The registration token is not a valid FCM registration token', 'invalidTokens'],
      ['ServiceUnavailable', 'failedTokens'],
      ['ExpiredProviderToken', 'failedTokens'],
      ['DeviceTokenNotForTopic', 'failedTokens'],
      ['SenderId mismatch', 'failedTokens'],
    ])('lists a token with the error "%s" in %s', async (error, field) => {
      const token = randomUUID();
      mockGateway({ errorsByToken: { [token]: error }, isTokenHidden });

      const result = await sender.send([buildPushNotification({ tokens: [randomUUID(), token] })]);

      expect(result).toMatchObject({ failedTokens: [], invalidTokens: [], [field]: [token] });
    });
  });

  it.each<[string, GorushBehavior]>([
    ['a failed FCM batch', { batchError: 'Requested entity was not found.' }],
    ['a disabled platform', { isPlatformEnabled: false }],
  ])('lists every token of %s as failed', async (_, behavior) => {
    mockGateway(behavior);
    const tokens = createTokens(2);

    const result = await sender.send([buildPushNotification({ tokens })]);

    expect(result).toMatchObject({ failedTokens: tokens, invalidTokens: [] });
  });

  it('lists only the tokens of a failed request', async () => {
    const { fetchMock, deliveredTokens } = mockGateway();
    fetchMock.mockRejectedValueOnce(new DOMException('timed out', 'TimeoutError'));
    const tokens = createTokens(600);

    const result = await sender.send([buildPushNotification({ tokens })]);

    expect(result.failedTokens).toEqual(tokens.slice(0, 500));
    expect(deliveredTokens).toEqual(tokens.slice(500));
  });

  it('gives the reasons without the token', async () => {
    const token = randomUUID();
    mockGateway({ errorsByToken: { [token]: `Post "/3/device/${token}": timeout` } });

    const result = await sender.send([buildPushNotification({ tokens: [token] })]);

    expect(result.failureReasons).toEqual(['Post "/3/device/[token]": timeout']);
  });

  it.each([
    ['refuses the access token', new Response(null, { status: 401 }), 'status 401'],
    ["returns 200 without gorush's result", Response.json({}), 'counts'],
  ])('is a rejection if the gateway %s', async (_, response, expectedMessage) => {
    mockGateway().fetchMock.mockResolvedValueOnce(response);

    await expect(sender.send([buildPushNotification()])).rejects.toThrow(expectedMessage);
  });
});

test('a request during a restart of the gateway is repeated', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const { fetchMock, deliveredTokens } = mockGateway();
  fetchMock
    .mockRejectedValueOnce(new TypeError('fetch failed', { cause: { code: 'ECONNREFUSED' } }))
    .mockResolvedValueOnce(new Response(null, { status: 502 }));
  const notification = buildPushNotification();

  await Promise.all([sender.send([notification]), jest.runAllTimersAsync()]);

  expect(deliveredTokens).toEqual(notification.tokens);
});
