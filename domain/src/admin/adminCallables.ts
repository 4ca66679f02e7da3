import { z } from 'zod';
import { editBaselineSchema, type CallableContracts } from '../callableContract';
import { idSchema } from '../id';
import { MAX_BULK_MEMBER_COUNT, MAX_MEMBER_COUNT } from '../limits';
import { badgeSchema } from '../members/member';
import { organizationSettingsSchema } from './organizationSettings';
import { reportablePathSchema, reportFormSchema } from './report';
import {
  rosterEntryKeySchema,
  rosterFieldsSchema,
  rosterIdentitySchema,
  rosterListEntrySchema,
} from './rosterEntry';
import {
  rosterDescriptionSchema,
  rosterFileSchema,
  rosterPreviewSchema,
  rosterSheetSchema,
  rosterWorkbookSchema,
} from './rosterImport';
import { serviceHealthSchema } from './serviceStatus';

export const ADMIN_ERROR_CODES = [
  'invalid_color',
  'invalid_date',
  'email_in_use',
  'email_locked',
  'roster_full',
  'roster_file_too_large',
  'roster_file_not_utf8',
  'roster_workbook_too_large',
  'roster_workbook_unreadable',
  'roster_import_running',
  'roster_entry_required',
  'account_not_active',
  'report_resolved',
] as const;

const bulkIdsSchema = z.array(idSchema).min(1).max(MAX_BULK_MEMBER_COUNT);

/** A group that a suspension would leave without an admin. */
const requiredSuccessionSchema = z.object({
  groupId: z.string(),
  groupName: z.string(),
  /** Its other members, longest-standing first, including those who are already suspended. */
  candidateIds: z.array(z.string()),
});

const successorChoiceSchema = z.object({ groupId: idSchema, memberId: idSchema });

export type RequiredSuccession = z.infer<typeof requiredSuccessionSchema>;
export type SuccessorChoice = z.infer<typeof successorChoiceSchema>;

export const adminCallables = {
  listRosterEntries: {
    access: 'organizationAdmin',
    isBulk: true,
    input: z.object({}),
    output: z.array(rosterListEntrySchema),
  },
  getRosterEntry: {
    access: 'organizationAdmin',
    input: rosterEntryKeySchema,
    output: rosterListEntrySchema.nullable(),
  },
  listRosterIdentities: {
    access: 'organizationAdmin',
    input: z.object({ keys: z.array(rosterEntryKeySchema).max(MAX_BULK_MEMBER_COUNT) }),
    output: z.array(rosterIdentitySchema),
  },
  saveRosterEntry: {
    access: 'organizationAdmin',
    input: rosterFieldsSchema.extend({
      memberUntil: rosterFieldsSchema.shape.memberUntil.default(null),
      entryId: idSchema.nullable(),
      /** For a null `entryId`: calls with the same key save the same entry. */
      idempotencyKey: idSchema.nullish(),
      baseline: editBaselineSchema,
    }),
    output: rosterListEntrySchema,
  },
  removeRosterEntries: {
    access: 'organizationAdmin',
    isBulk: true,
    input: z.object({ entryIds: bulkIdsSchema }),
    output: z.null(),
  },
  readRosterWorkbook: {
    access: 'organizationAdmin',
    isBulk: true,
    input: rosterWorkbookSchema,
    output: z.array(rosterSheetSchema),
  },
  describeRosterFile: {
    access: 'organizationAdmin',
    isBulk: true,
    input: rosterFileSchema.pick({ text: true }),
    output: rosterDescriptionSchema,
  },
  previewRosterImport: {
    access: 'organizationAdmin',
    isBulk: true,
    input: rosterFileSchema,
    output: rosterPreviewSchema,
  },
  importRoster: {
    access: 'organizationAdmin',
    isBulk: true,
    input: rosterFileSchema,
    output: z.object({ addedCount: z.number(), changedCount: z.number() }),
  },
  exportRoster: {
    access: 'organizationAdmin',
    isBulk: true,
    input: z.object({}),
    output: z.object({ text: z.string() }),
  },
  getSystemStatus: {
    access: 'organizationAdmin',
    input: z.object({}),
    output: z.array(serviceHealthSchema),
  },
  setSignUpPolicy: {
    access: 'organizationAdmin',
    input: organizationSettingsSchema,
    output: z.null(),
  },
  setMemberBadge: {
    access: 'organizationAdmin',
    input: z.object({ memberId: idSchema, badge: badgeSchema, isAssigned: z.boolean() }),
    output: z.null(),
  },
  listRequiredSuccessions: {
    access: 'organizationAdmin',
    isBulk: true,
    /** `suspendedIds` covers every batch of one suspension. */
    input: z.object({ suspendedIds: z.array(idSchema).max(MAX_MEMBER_COUNT) }),
    output: z.array(requiredSuccessionSchema),
  },
  suspendMembers: {
    access: 'organizationAdmin',
    isBulk: true,
    input: z.object({
      memberIds: bulkIdsSchema,
      successors: z.array(successorChoiceSchema).max(MAX_MEMBER_COUNT).default([]),
    }),
    output: z.null(),
  },
  reinstateMember: {
    access: 'organizationAdmin',
    input: z.object({ memberId: idSchema }),
    output: z.null(),
  },
  reportContent: {
    access: 'active',
    input: reportFormSchema.extend({ documentPath: reportablePathSchema }),
    output: z.null(),
  },
  /** With neither flag set, the report is dismissed. */
  resolveReport: {
    access: 'organizationAdmin',
    input: z.object({
      reportId: idSchema,
      shouldRemoveContent: z.boolean(),
      shouldSuspendAuthor: z.boolean(),
    }),
    output: z.null(),
  },
} satisfies CallableContracts;
