import { compact } from 'es-toolkit/array/compact';
import { z } from 'zod';
import { createLineSchema } from '../text';
import {
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
  pollSchema,
  type Poll,
} from './poll';

export const EMPTY_POLL: Poll = {
  options: ['', ''],
  timezone: null,
  isMultipleChoice: false,
  isAnonymous: false,
  closesAt: null,
};

const POLL_ISSUES = ['too_few_options', 'duplicate_options', 'closing_time_passed'] as const;

/** Accepts the draft of a poll that can be published now, and drops its blank options. */
export const pollInputSchema = pollSchema
  .extend({
    options: z
      .array(createLineSchema(MAX_POLL_OPTION_LENGTH))
      .overwrite(compact)
      .min(MIN_POLL_OPTION_COUNT, 'too_few_options')
      .max(MAX_POLL_OPTION_COUNT)
      .refine(
        (options) => new Set(options.map((option) => option.toLowerCase())).size === options.length,
        'duplicate_options',
      ),
    closesAt: z
      .number()
      .refine((closesAt) => closesAt > Date.now(), 'closing_time_passed')
      .nullable(),
  })
  .refine(({ isAnonymous, closesAt }) => !isAnonymous || closesAt !== null);

/** Returns why `poll` cannot be published, apart from the length of an option. */
export function listPollIssues(poll: Poll): (typeof POLL_ISSUES)[number][] {
  const issues = pollInputSchema.safeParse(poll).error?.issues ?? [];
  return POLL_ISSUES.filter((code) => issues.some(({ message }) => message === code));
}
