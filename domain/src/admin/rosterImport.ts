import { z } from 'zod';
import { timestampSchema } from '../time';
import { endReasonSchema } from './membershipTerm';
import {
  assignmentChangesSchema,
  importGroupOptionsSchema,
  importGroupSchema,
} from './rosterAssignments';
import { rosterListEntrySchema, storedRosterFieldsSchema } from './rosterEntry';
import { rosterColumnSchema, rosterMappingSchema } from './rosterMapping';

export const MAX_ROSTER_FILE_SIZE_BYTES = 5_000_000;
export const MAX_ROSTER_ROW_COUNT = 50_000;

export function isRosterTextTooLarge(text: string): boolean {
  return new TextEncoder().encode(text).length > MAX_ROSTER_FILE_SIZE_BYTES;
}

export const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);

export const rosterFileSchema = z.object({
  text: z.string().refine((text) => !isRosterTextTooLarge(text), 'roster_file_too_large'),
  dateOrder: dateOrderSchema.nullable(),
  /** Without one, the suggested mapping applies. */
  mapping: rosterMappingSchema.nullish(),
  /** True if the people whom the file adds without a join date were members before. */
  areExistingMembers: z.boolean().nullish(),
  groupOptions: importGroupOptionsSchema.nullish(),
});

export const rosterWorkbookSchema = z.object({
  base64: z.string().max(4 * Math.ceil(MAX_ROSTER_FILE_SIZE_BYTES / 3), 'roster_file_too_large'),
});

export const rosterSheetSchema = z.object({
  name: z.string(),
  /** The rows that are not empty, including title and header rows. */
  rowCount: z.number(),
  /** The sheet as CSV, or null if it exceeds the limits of a file. */
  text: z.string().nullable(),
});

/** Errors after which no row of the file can be trusted. */
const fileErrorCodeSchema = z.enum([
  'file_too_large',
  'too_many_rows',
  'too_many_columns',
  'missing_email_column',
  'malformed_quotes',
]);

const rosterErrorSchema = z.object({
  /** 1-based, as a spreadsheet numbers it. */
  rowNumber: z.number(),
  code: z.enum([
    ...fileErrorCodeSchema.options,
    'missing_email',
    'invalid_email',
    'invalid_date',
    'ambiguous_date',
    'invalid_membership_number',
    'too_long',
    'too_many_cells',
    'duplicate_email',
    'email_locked',
    'email_in_use',
    'excluded_status',
    'invalid_profile_value',
    'unknown_profile_option',
    'invalid_group_name',
  ]),
  /** The invalid cell. */
  value: z.string().nullable(),
  /** With `membershipNumber`, identifies the row's member, who is then not absent from the file. */
  email: z.string().nullable(),
  membershipNumber: z.string().nullable(),
});

/** A file's columns with the mapping to offer, or the error that makes the file unreadable. */
export const rosterDescriptionSchema = z.union([
  z.object({
    rowCount: z.number(),
    columns: z.array(rosterColumnSchema),
    mapping: rosterMappingSchema,
  }),
  rosterErrorSchema,
]);

const acceptedRowSchema = z.object({
  rowNumber: z.number(),
  after: storedRosterFieldsSchema,
  assignmentChanges: assignmentChangesSchema.nullable(),
});

/** A row whose person has no access, or regains it. `deceased` and `deleted` rows are skipped. */
const rosterNoticeSchema = storedRosterFieldsSchema.pick({ name: true, email: true }).extend({
  rowNumber: z.number(),
  type: z.enum([...endReasonSchema.options, 'deleted', 'suspended', 'renewed']),
});

export const rosterPreviewSchema = z.object({
  additions: z.array(acceptedRowSchema),
  changes: z.array(acceptedRowSchema.extend({ before: storedRosterFieldsSchema })),
  groups: z.array(importGroupSchema),
  errors: z.array(rosterErrorSchema),
  /** The rows with an excluded status, and the cells that accepted rows are imported without. */
  omissions: z.array(rosterErrorSchema),
  notices: z.array(rosterNoticeSchema),
  unchangedCount: z.number(),
  absentEntries: z.array(rosterListEntrySchema),
  /** Those of `absentEntries` whose row has an excluded status. */
  excludedEntryIds: z.array(z.string()),
});

/** Exists only while an import runs. It is both the import's lock and its progress. */
export const rosterImportProgressSchema = z.object({
  completedCount: z.number(),
  totalCount: z.number(),
  updatedAt: timestampSchema,
});

export type DateOrder = z.infer<typeof dateOrderSchema>;
export type RosterFile = z.infer<typeof rosterFileSchema>;
export type RosterSheet = z.infer<typeof rosterSheetSchema>;
export type RosterDescription = Exclude<z.infer<typeof rosterDescriptionSchema>, RosterError>;
export type RosterError = z.infer<typeof rosterErrorSchema>;
export type RosterNotice = z.infer<typeof rosterNoticeSchema>;
export type RosterPreview = z.infer<typeof rosterPreviewSchema>;

export function isRosterFileError({ code }: RosterError): boolean {
  return fileErrorCodeSchema.options.some((fileErrorCode) => fileErrorCode === code);
}
