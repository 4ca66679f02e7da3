import { isoCBOR } from '@simplewebauthn/server/helpers';
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL_DATA = 0x40;

const hashBytes = (data: Buffer | string) => createHash('sha256').update(data).digest();

export interface Ceremony {
  challenge: string;
  origin: string;
  relyingPartyId: string;
  isUserVerified: boolean;
}

/** A software WebAuthn authenticator with one ES256 credential. */
export function createAuthenticator() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);

  function encodeCeremony(type: string, ceremony: Ceremony, extraFlags = 0) {
    const { challenge, origin, relyingPartyId, isUserVerified } = ceremony;
    const flags = USER_PRESENT | (isUserVerified ? USER_VERIFIED : 0) | extraFlags;
    return {
      clientDataJSON: Buffer.from(JSON.stringify({ type, challenge, origin })),
      authenticatorData: Buffer.concat([
        hashBytes(relyingPartyId),
        Buffer.from([flags, 0, 0, 0, 0]),
      ]),
    };
  }

  function serializeResponse(fields: Record<string, Uint8Array>) {
    const id = credentialId.toString('base64url');
    const entries = Object.entries(fields).map(([name, bytes]) => [
      name,
      Buffer.from(bytes).toString('base64url'),
    ]);
    return JSON.stringify({
      id,
      rawId: id,
      type: 'public-key',
      response: Object.fromEntries(entries),
    });
  }

  return {
    createCredential(ceremony: Ceremony) {
      const { clientDataJSON, authenticatorData } = encodeCeremony(
        'webauthn.create',
        ceremony,
        HAS_CREDENTIAL_DATA,
      );
      const { x, y } = publicKey.export({ format: 'jwk' });
      const decodeCoordinate = (value?: string) => new Uint8Array(Buffer.from(value!, 'base64url'));
      const coseKey = isoCBOR.encode(
        new Map<number, number | Uint8Array>([
          [1, 2],
          [3, -7],
          [-1, 1],
          [-2, decodeCoordinate(x)],
          [-3, decodeCoordinate(y)],
        ]),
      );
      const authData = Buffer.concat([
        authenticatorData,
        Buffer.alloc(16),
        Buffer.from([0, credentialId.length]),
        credentialId,
        coseKey,
      ]);
      const attestation = { fmt: 'none', attStmt: new Map(), authData: new Uint8Array(authData) };
      return serializeResponse({
        clientDataJSON,
        attestationObject: isoCBOR.encode(new Map(Object.entries(attestation))),
      });
    },

    getCredential(ceremony: Ceremony) {
      const fields = encodeCeremony('webauthn.get', ceremony);
      const signedData = Buffer.concat([
        fields.authenticatorData,
        hashBytes(fields.clientDataJSON),
      ]);
      return serializeResponse({ ...fields, signature: sign('sha256', signedData, privateKey) });
    },
  };
}
