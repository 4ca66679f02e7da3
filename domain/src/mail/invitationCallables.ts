import { z } from 'zod';
import { rosterListEntrySchema } from '../admin/rosterEntry';
import type { CallableContracts } from '../callableContract';
import { idSchema } from '../id';
import { MAX_BULK_MEMBER_COUNT } from '../limits';
import { createTextSchema } from '../text';
import { DAY_MS } from '../time';
import { mailingSchema } from './mailing';

/** A reminder goes only to those whose last invitation or reminder is at least this old. */
export const MIN_REMINDER_INTERVAL_MS = DAY_MS;

export const invitationMailSchema = z.object({
  type: mailingSchema.shape.type.extract(['invitation', 'invitationReminder']),
  message: createTextSchema(),
});

const invitationSummarySchema = z.object({
  /** Everyone who has access, each counted once. */
  counts: z.record(z.enum(['joined', 'sent', 'queued', 'uninvited', 'refused']), z.number()),
  /** Those of `counts.sent` whom a reminder would reach now. */
  remindableCount: z.number(),
  /** Of any mailing, so it includes people who have joined. */
  refusedAddressCount: z.number(),
  /** The `message` of the latest invitation. Null before the first one. */
  lastMessage: z.string().nullable(),
});

export type InvitationMailType = z.infer<typeof invitationMailSchema>['type'];
export type InvitationSummary = z.infer<typeof invitationSummarySchema>;

export const invitationMailCallables = {
  getInvitationSummary: {
    access: 'organizationAdmin',
    input: z.object({}),
    output: invitationSummarySchema,
  },
  listRefusedEntries: {
    access: 'organizationAdmin',
    isBulk: true,
    input: z.object({}),
    output: z.array(rosterListEntrySchema),
  },
  sendInvitations: {
    access: 'organizationAdmin',
    input: invitationMailSchema.extend({
      /** Only these entries, even if they were invited before. */
      entryIds: z.array(idSchema).min(1).max(MAX_BULK_MEMBER_COUNT).nullish(),
      idempotencyKey: idSchema,
    }),
    output: z.null(),
  },
  sendTestInvitation: {
    access: 'organizationAdmin',
    input: invitationMailSchema,
    output: z.null(),
  },
  stopMailing: {
    access: 'organizationAdmin',
    isBulk: true,
    input: z.object({ mailingId: idSchema }),
    output: z.null(),
  },
} satisfies CallableContracts;
