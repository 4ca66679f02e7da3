import { DomainError, type ErrorCode } from '@clubroom/domain';
import type { PasskeyService } from '../../src/services/PasskeyService';

async function serializeCredential(
  request: Promise<Credential | null>,
  failureCode: ErrorCode,
): Promise<string | null> {
  try {
    return JSON.stringify(await request);
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw new DomainError(failureCode, String(error));
  }
}

export const browserPasskeys: PasskeyService = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential: (optionsJson) => {
    const options = JSON.parse(optionsJson) as PublicKeyCredentialCreationOptionsJSON;
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return serializeCredential(navigator.credentials.create({ publicKey }), 'passkey_not_created');
  },
  getCredential: (optionsJson) => {
    const options = JSON.parse(optionsJson) as PublicKeyCredentialRequestOptionsJSON;
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return serializeCredential(navigator.credentials.get({ publicKey }), 'passkey_unavailable');
  },
};
