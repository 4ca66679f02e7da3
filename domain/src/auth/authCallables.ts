import { z } from 'zod';
import type { CallableContracts } from '../callableContract';
import { emailSchema } from '../email';
import { idSchema } from '../id';
import { emailCodeSchema, linkSecretSchema } from './emailCode';
import { passkeySummarySchema } from './passkey';

const MAX_WEBAUTHN_RESPONSE_LENGTH = 20_000;

export const AUTH_ERROR_CODES = [
  'code_malformed',
  'code_incorrect',
  'code_expired',
  'email_unchanged',
  'link_malformed',
  'link_expired',
  'mail_unavailable',
  'passkey_rejected',
  'passkey_unavailable',
  'passkey_not_created',
  'passkey_needs_biometrics',
  'too_many_passkeys',
] as const;

const customTokenSchema = z.object({ token: z.string() });
const challengeSchema = z.object({ challengeId: z.string(), optionsJson: z.string() });
const challengeResponseSchema = z.object({
  challengeId: idSchema,
  responseJson: z.string().max(MAX_WEBAUTHN_RESPONSE_LENGTH, 'too_long'),
});
/** Lets the same device redeem a code or link again after a lost response. */
const idempotencyKeySchema = idSchema.optional();
const codeRedemptionSchema = z.object({
  email: emailSchema,
  code: emailCodeSchema,
  idempotencyKey: idempotencyKeySchema,
});
const revocationSchema = z.object({ shouldRemovePasskeys: z.boolean() });

export const authCallables = {
  requestSignInCode: {
    access: 'public',
    input: z.object({ email: emailSchema }),
    /** `hasCode` is false past the hourly limit, when the mail has only a link. */
    output: z.object({ hasCode: z.boolean() }),
  },
  verifySignInCode: {
    access: 'public',
    input: codeRedemptionSchema,
    output: customTokenSchema,
  },
  readSignInLink: {
    access: 'public',
    input: z.object({ secret: linkSecretSchema }),
    output: z.object({ email: z.string() }),
  },
  verifySignInLink: {
    access: 'public',
    input: z.object({ secret: linkSecretSchema, idempotencyKey: idempotencyKeySchema }),
    output: customTokenSchema,
  },
  requestEmailChange: {
    access: 'active',
    input: z.object({ email: emailSchema }),
    output: z.null(),
  },
  confirmEmailChange: { access: 'active', input: codeRedemptionSchema, output: z.null() },
  revokeOwnSessions: { access: 'active', input: revocationSchema, output: z.null() },
  revokeMemberSessions: {
    access: 'organizationAdmin',
    input: revocationSchema.extend({ memberId: idSchema }),
    output: z.null(),
  },
  startPasskeySignIn: { access: 'public', input: z.object({}), output: challengeSchema },
  verifyPasskeySignIn: {
    access: 'public',
    input: challengeResponseSchema,
    output: customTokenSchema,
  },
  startPasskeyRegistration: { access: 'active', input: z.object({}), output: challengeSchema },
  verifyPasskeyRegistration: {
    access: 'active',
    input: challengeResponseSchema.extend({ platform: passkeySummarySchema.shape.platform }),
    output: z.null(),
  },
  listPasskeys: { access: 'active', input: z.object({}), output: z.array(passkeySummarySchema) },
  removePasskey: {
    access: 'active',
    input: z.object({ passkeyId: z.hash('sha256') }),
    output: z.null(),
  },
} satisfies CallableContracts;
