import type { z } from 'zod';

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
