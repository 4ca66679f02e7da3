import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../limits';

export const MAX_ROSTER_COLUMN_COUNT = 500;
/** A column with more distinct values cannot be a status. */
export const MAX_STATUS_VALUE_COUNT = 40;
export const MAX_COLUMN_VALUE_LENGTH = 80;

/** Every use but a profile field, in the order in which they are offered. */
const builtInUseSchema = z.enum([
  'omit',
  'email',
  'fullName',
  'firstName',
  'lastName',
  'groups',
  'singleGroup',
  'memberSince',
  'memberUntil',
  'membershipNumber',
  'status',
  'lastNamePrefix',
]);

export const BUILT_IN_COLUMN_USES = builtInUseSchema.options;

const columnUseSchema = z.union([
  builtInUseSchema,
  z.templateLiteral(['field:', z.string().max(MAX_TITLE_LENGTH)]),
]);

export type BuiltInColumnUse = z.infer<typeof builtInUseSchema>;
export type ColumnUse = z.infer<typeof columnUseSchema>;

export function getProfileFieldUse(fieldId: string): ColumnUse {
  return `field:${fieldId}`;
}

export function isGroupUse(use: ColumnUse): boolean {
  return use === 'groups' || use === 'singleGroup';
}

/** Returns true if at most one column may have `use`. */
export function isExclusiveUse(use: ColumnUse): boolean {
  return use !== 'omit' && !isGroupUse(use);
}

/** Gives `use` to the column at `columnIndex`, and omits the column that held it exclusively. */
export function assignColumnUse(
  columnUses: ColumnUse[],
  columnIndex: number,
  use: ColumnUse,
): ColumnUse[] {
  return columnUses.map((currentUse, index) => {
    if (index === columnIndex) return use;
    return currentUse === use && isExclusiveUse(use) ? 'omit' : currentUse;
  });
}

export const rosterMappingSchema = z.object({
  /** By column index. A column past the end is omitted. */
  columnUses: z
    .array(columnUseSchema)
    .max(MAX_ROSTER_COLUMN_COUNT)
    .refine((uses) => {
      const exclusiveUses = uses.filter(isExclusiveUse);
      return uniq(exclusiveUses).length === exclusiveUses.length;
    }),
  /** The keys of the status column's values whose rows are not imported. */
  excludedStatuses: z.array(z.string().max(MAX_COLUMN_VALUE_LENGTH)).max(MAX_STATUS_VALUE_COUNT),
});

export const rosterColumnSchema = z.object({
  /** Empty if the file has none for this column. */
  heading: z.string(),
  /** Counts the blank value too. */
  distinctValueCount: z.number(),
  /** In the file's order, and complete if there are at most `MAX_STATUS_VALUE_COUNT`. */
  values: z.array(
    z.object({
      /** The same for every spelling of the value. */
      key: z.string(),
      label: z.string(),
      rowCount: z.number(),
      /** The suggestion that applies if the column is the status. */
      isExcluded: z.boolean(),
    }),
  ),
});

/** The choices of earlier imports, newest first. Hashes keep the files' text out of the database. */
export const savedRosterMappingSchema = z.object({
  columns: z.array(z.object({ hash: z.string(), use: columnUseSchema })),
  statuses: z.array(z.object({ hash: z.string(), isExcluded: z.boolean() })),
  groups: z.array(z.object({ hash: z.string(), isSkipped: z.boolean() })).optional(),
});

export type RosterMapping = z.infer<typeof rosterMappingSchema>;
export type RosterColumn = z.infer<typeof rosterColumnSchema>;
export type SavedRosterMapping = z.infer<typeof savedRosterMappingSchema>;

export function canBeStatusColumn({ distinctValueCount }: RosterColumn): boolean {
  return distinctValueCount <= MAX_STATUS_VALUE_COUNT;
}

export function suggestExcludedStatuses(statusColumn: RosterColumn | undefined): string[] {
  return statusColumn?.values.filter(({ isExcluded }) => isExcluded).map(({ key }) => key) ?? [];
}
