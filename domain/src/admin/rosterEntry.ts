import { z } from 'zod';
import { emailSchema } from '../email';
import { idSchema } from '../id';
import { MAX_TITLE_LENGTH } from '../limits';
import { emailPreferencesSchema } from '../mail/emailPreferences';
import { createTextSchema } from '../text';
import { timestampSchema } from '../time';
import { endReasonSchema } from './membershipTerm';

export const MAX_ROSTER_NAME_LENGTH = MAX_TITLE_LENGTH;
export const MAX_MEMBERSHIP_NUMBER_LENGTH = 40;
export const MIN_MEMBER_SINCE_YEAR = 1900;
export const REMOVED_ENTRY_RETENTION_DAYS = 365;

/** A membership may be recorded before it starts. */
export function getMaxMemberSinceYear(): number {
  return new Date().getUTCFullYear() + 1;
}

/** Accepts one line of at most `maxLength` code points, and parses a blank one to null. */
function createOptionalLineSchema(maxLength: number): z.ZodType<string | null, string | null> {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').normalize())
    .pipe(createTextSchema(maxLength))
    .transform((text) => text || null)
    .nullable();
}

const memberSinceSchema = z.iso.date('invalid_date').refine((date) => {
  const year = Number.parseInt(date, 10);
  return year >= MIN_MEMBER_SINCE_YEAR && year <= getMaxMemberSinceYear();
}, 'invalid_date');

/** Has no upper bound, because spreadsheets record a life membership as 9999-12-31. */
const memberUntilSchema = z.iso
  .date('invalid_date')
  .refine((date) => Number.parseInt(date, 10) >= MIN_MEMBER_SINCE_YEAR, 'invalid_date');

/** The fields that an admin enters, by hand or by import. */
export const rosterFieldsSchema = z.object({
  email: emailSchema,
  name: createOptionalLineSchema(MAX_ROSTER_NAME_LENGTH),
  memberSince: memberSinceSchema.nullable(),
  memberUntil: memberUntilSchema.nullable(),
  membershipNumber: createOptionalLineSchema(MAX_MEMBERSHIP_NUMBER_LENGTH),
});

export const storedRosterFieldsSchema = z.object({
  email: z.string(),
  name: z.string().nullable(),
  /** `YYYY-MM-DD`. */
  memberSince: z.string().nullable(),
  /** The last day of the membership, as `YYYY-MM-DD`. */
  memberUntil: z.string().nullable().default(null),
  membershipNumber: z.string().nullable(),
});

export const ROSTER_FIELD_NAMES = storedRosterFieldsSchema.keyof().options;

export const rosterEntrySchema = storedRosterFieldsSchema.extend({
  id: z.string(),
  /** Null until the first sign-in. */
  memberId: z.string().nullable(),
  /** True if the person joined before their import. Without `memberSince`, they are then not new. */
  isExistingMember: z.boolean().optional(),
  /** Null for a current member. */
  endReason: endReasonSchema.nullable().default(null),
  /** The value of `memberUntil` when the membership last ended. */
  endedMemberUntil: z.string().nullish(),
  /** The time of the latest renewal reminder. */
  remindedAt: timestampSchema.optional(),
  /** The account's earlier addresses, which a spreadsheet may still hold. */
  formerEmails: z.array(z.string()).optional(),
  /** Of the latest invitation or reminder to the current address. Absent before the first. */
  invitationStatus: z.enum(['queued', 'sent', 'refused']).optional(),
  /** When the SMTP server last accepted one. */
  invitedAt: timestampSchema.optional(),
  /** True if the SMTP server refused the latest bulk mail to the current address. */
  isAddressRefused: z.literal(true).optional(),
  /** Set by unsubscribing. The first sign-in copies it to the member's settings. */
  emailPreferences: emailPreferencesSchema.optional(),
  updatedAt: timestampSchema,
});

/** An entry with the state of its account, which admins cannot read directly. */
export const rosterListEntrySchema = rosterEntrySchema
  .omit({ updatedAt: true })
  .extend({ isSuspended: z.boolean() });

export const rosterEntryKeySchema = z.union([
  z.object({ entryId: idSchema }),
  z.object({ memberId: idSchema }),
]);

/** What tells an admin who a person without a profile is. */
export const rosterIdentitySchema = rosterEntrySchema.pick({ id: true, name: true, email: true });

/** Lets the audit log, which holds only ids, name a removed entry. It has that entry's id. */
export const removedRosterEntrySchema = rosterIdentitySchema.extend({
  memberId: z.string().nullable(),
  removedAt: timestampSchema,
});

/** Keeps imports from adding a person who has no entry. `id` is the hash of what identifies them. */
export const suppressedIdentitySchema = z.object({
  id: z.string(),
  reason: z.enum(['deleted', 'deceased']),
});

export type SuppressionReason = z.infer<typeof suppressedIdentitySchema>['reason'];
export type RosterEntryKey = z.infer<typeof rosterEntryKeySchema>;
export type RosterIdentity = z.infer<typeof rosterIdentitySchema>;
export type RosterFields = z.infer<typeof storedRosterFieldsSchema>;
export type RosterEntry = z.infer<typeof rosterEntrySchema>;
export type RosterListEntry = z.infer<typeof rosterListEntrySchema>;

/** Returns false if `entry` must receive no mail that its owner did not request. */
export function canMailRosterEntry({
  endReason,
  isSuspended,
}: Pick<RosterListEntry, 'endReason' | 'isSuspended'>): boolean {
  return endReason === null && !isSuspended;
}

export function getChangedRosterFields(
  before: RosterFields,
  after: RosterFields,
): (keyof RosterFields)[] {
  return ROSTER_FIELD_NAMES.filter((fieldName) => before[fieldName] !== after[fieldName]);
}
