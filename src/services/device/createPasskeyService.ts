import { DomainError, type ErrorCode } from '@clubroom/domain';
import { create, get, isSupported } from 'react-native-passkeys';
import type { PasskeyService } from '../PasskeyService';

async function serializeResponse(
  request: Promise<object | null>,
  failureCode: ErrorCode,
): Promise<string | null> {
  try {
    const response = await request;
    return response && JSON.stringify(response);
  } catch (error) {
    const code = error instanceof Error && 'code' in error ? String(error.code) : '';
    // Android puts `UserCancelled` in the message; iOS sets the code `ERR_USER_CANCELLED`.
    if (/user_?cancelled/i.test(`${code} ${String(error)}`)) return null;
    // The library refuses an iPhone that has only a passcode, which iOS itself would accept.
    if (code === 'ERR_BIOMETRIC') throw new DomainError('passkey_needs_biometrics');
    throw new DomainError(failureCode, String(error));
  }
}

export function createPasskeyService(): PasskeyService {
  return {
    isSupported,
    createCredential: (optionsJson) =>
      serializeResponse(
        create(JSON.parse(optionsJson) as Parameters<typeof create>[0]),
        'passkey_not_created',
      ),
    getCredential: (optionsJson) =>
      serializeResponse(
        get(JSON.parse(optionsJson) as Parameters<typeof get>[0]),
        'passkey_unavailable',
      ),
  };
}
