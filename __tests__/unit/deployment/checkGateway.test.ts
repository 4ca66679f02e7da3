import { checkGateway } from '../../../functions/src/health/checkGateway';

test('quotes the reason for which APNs refuses the push', async () => {
  const result = {
    failedTokens: ['token'],
    failureReasons: ['TopicDisallowed'],
    invalidTokens: [],
  };
  await expect(checkGateway({ pushSender: { send: async () => result } })).rejects.toThrow(
    /TopicDisallowed.*iosBundleIdentifier/,
  );
});
