import { z } from 'zod';
import { timestampSchema } from '../time';
import { rosterListEntrySchema, storedRosterFieldsSchema } from './rosterEntry';

export const MAX_ROSTER_FILE_SIZE_BYTES = 5_000_000;
export const MAX_ROSTER_ROW_COUNT = 50_000;

export function isRosterTextTooLarge(text: string): boolean {
  return new TextEncoder().encode(text).length > MAX_ROSTER_FILE_SIZE_BYTES;
}

export const dateOrderSchema = z.enum(['dayFirst', 'monthFirst']);

export const rosterFileSchema = z.object({
  text: z.string().refine((text) => !isRosterTextTooLarge(text), 'roster_file_too_large'),
  dateOrder: dateOrderSchema.nullable(),
});

/** Errors after which no row of the file can be trusted. */
const fileErrorCodeSchema = z.enum([
  'file_too_large',
  'too_many_rows',
  'missing_email_column',
  'missing_header',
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
  ]),
  /** The invalid cell. */
  value: z.string().nullable(),
  /** With `membershipNumber`, identifies the row's member, who is then not absent from the file. */
  email: z.string().nullable(),
  membershipNumber: z.string().nullable(),
});

export const rosterPreviewSchema = z.object({
  additions: z.array(z.object({ rowNumber: z.number(), after: storedRosterFieldsSchema })),
  changes: z.array(
    z.object({
      rowNumber: z.number(),
      before: storedRosterFieldsSchema,
      after: storedRosterFieldsSchema,
    }),
  ),
  errors: z.array(rosterErrorSchema),
  unchangedCount: z.number(),
  absentEntries: z.array(rosterListEntrySchema),
});

/** Exists only while an import runs. It is both the import's lock and its progress. */
export const rosterImportProgressSchema = z.object({
  completedCount: z.number(),
  totalCount: z.number(),
  updatedAt: timestampSchema,
});

export type DateOrder = z.infer<typeof dateOrderSchema>;
export type RosterFile = z.infer<typeof rosterFileSchema>;
export type RosterError = z.infer<typeof rosterErrorSchema>;
export type RosterPreview = z.infer<typeof rosterPreviewSchema>;

export function isRosterFileError({ code }: RosterError): boolean {
  return fileErrorCodeSchema.options.some((fileErrorCode) => fileErrorCode === code);
}
