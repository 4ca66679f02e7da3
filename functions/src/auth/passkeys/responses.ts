import { DomainError } from '@clubroom/domain';
import { z } from 'zod';

const responseSchema = z.looseObject({ id: z.string() });

export function rejectResponse(cause: unknown): never {
  throw new DomainError('passkey_rejected', `responseJson is not valid: ${String(cause)}`);
}

/** Checks only the credential id; @simplewebauthn/server validates the rest. */
export function parseResponse(responseJson: string): { id: string } {
  try {
    return responseSchema.parse(JSON.parse(responseJson));
  } catch (error) {
    return rejectResponse(error);
  }
}
