import { create, get } from 'react-native-passkeys';
import { createPasskeyService } from '../../../src/services/device/createPasskeyService';

jest.mock('react-native-passkeys', () => ({
  create: jest.fn(),
  get: jest.fn(),
  isSupported: () => true,
}));

test('passes the options and serializes the response without its methods', async () => {
  jest.mocked(create).mockResolvedValue({
    id: 'a',
    response: { getPublicKey: () => 'key', clientDataJSON: 'b' },
  } as never);
  expect(await createPasskeyService().createCredential('{"challenge":"c"}')).toBe(
    '{"id":"a","response":{"clientDataJSON":"b"}}',
  );
  expect(create).toHaveBeenCalledWith({ challenge: 'c' });
});

test.each([
  ['Android', Object.assign(new Error('UserCancelled'), { code: 'Passkey Get' })],
  [
    'iOS',
    Object.assign(new Error('The operation couldn’t be completed.'), {
      code: 'ERR_USER_CANCELLED',
    }),
  ],
])('returns null for a cancellation on %s', async (_platform, error) => {
  jest.mocked(get).mockRejectedValue(error);
  expect(await createPasskeyService().getCredential('{}')).toBeNull();
});

test('reports any other failure with the code of its operation', async () => {
  jest.mocked(get).mockRejectedValue(new Error('NoCredentials'));
  jest.mocked(create).mockRejectedValue(new Error('InvalidStateError'));
  const { getCredential, createCredential } = createPasskeyService();
  await expect(getCredential('{}')).rejects.toThrow('passkey_unavailable');
  await expect(createCredential('{}')).rejects.toThrow('passkey_not_created');
});

test('names the cause on an iPhone that has a passcode but no Face ID or Touch ID', async () => {
  const error = Object.assign(new Error('Biometrics must be enabled'), { code: 'ERR_BIOMETRIC' });
  jest.mocked(get).mockRejectedValue(error);
  jest.mocked(create).mockRejectedValue(error);
  const { getCredential, createCredential } = createPasskeyService();
  await expect(getCredential('{}')).rejects.toThrow('passkey_needs_biometrics');
  await expect(createCredential('{}')).rejects.toThrow('passkey_needs_biometrics');
});
