import { z } from 'zod';

/** `onboarding` admits accounts that are onboarding or active. */
export type AccessLevel = 'public' | 'onboarding' | 'active' | 'organizationAdmin';

export interface CallableContract {
  access: AccessLevel;
  /** For a call that processes the whole roster or all of a member's data. */
  isBulk?: true;
  input: z.ZodType;
  output: z.ZodType;
}

export type CallableContracts = Record<string, CallableContract>;

/**
 * The field values that the caller saw before editing, which the server compares and never stores.
 * Without a baseline, a save replaces every field.
 */
export const editBaselineSchema = z.record(z.string(), z.unknown()).nullish();

export type EditBaseline = z.infer<typeof editBaselineSchema>;
