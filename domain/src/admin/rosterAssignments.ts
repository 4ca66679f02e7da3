import { z } from 'zod';
import type { Account } from '../auth/account';
import type { CallableContracts } from '../callableContract';
import { groupSchema, isGroupArchived, type Group } from '../groups/group';
import { newGroupSchema } from '../groups/groupCallables';
import { isGroupAdmin } from '../groups/groupPermissions';
import { groupRoleSchema, type GroupRole } from '../groups/membership';
import { idSchema } from '../id';
import { MAX_GROUPS_PER_MEMBER, MAX_MEMBER_COUNT } from '../limits';
import { fieldValuesSchema } from '../profiles/profileValues';
import { createTextSchema } from '../text';
import { storedRosterFieldsSchema } from './rosterEntry';

/** The first admins of an import's new groups are members of all of them. */
export const MAX_IMPORT_GROUP_COUNT = MAX_GROUPS_PER_MEMBER;

export const ASSIGNMENT_ERROR_CODES = ['too_many_import_groups', 'profile_exists'] as const;

const groupSummarySchema = groupSchema.pick({
  id: true,
  name: true,
  visibility: true,
  cover: true,
});

const groupAssignmentSchema = z.object({
  role: groupRoleSchema,
  source: z.enum(['import', 'entry', 'default']),
  /** Null for a default group. */
  actorId: z.string().nullable(),
  /** The entry's address when `actorId` assigned it. */
  email: z.string(),
  /** False once applied, refused or withdrawn. It stays stored, so that no import repeats it. */
  isPending: z.boolean(),
});

/** The groups and profile values of a roster entry. No client reads it: it names hidden groups. */
export const rosterAssignmentsSchema = z.object({
  entryId: z.string(),
  memberId: z.string().nullable(),
  /** By group id. */
  groups: z.record(z.string(), groupAssignmentSchema),
  /** The latest imported values. */
  profileValues: fieldValuesSchema,
  /** The imported values that the profile received. The member has edited any that differ there. */
  appliedValues: fieldValuesSchema,
  /** True from a change until it has been applied to the member. */
  isDue: z.boolean(),
});

/** A group that an imported file names. */
export const importGroupSchema = z.object({
  /** The file's most frequent spelling. */
  name: z.string(),
  /** `unavailable` is archived, or admits people only through its own admins. */
  status: z.enum(['new', 'matched', 'unavailable']),
  /** Null unless `status` is `matched`. */
  existingGroup: groupSummarySchema.nullable(),
  /** By the import's options, or else as in the latest import that named the group. */
  isSkipped: z.boolean(),
  personCount: z.number(),
  /** Empty unless the group is new. */
  people: z.array(
    storedRosterFieldsSchema.pick({ name: true, email: true }).extend({ rowNumber: z.number() }),
  ),
});

export const importGroupOptionsSchema = newGroupSchema
  .pick({ visibility: true, adminIds: true })
  .extend({
    skippedNames: z.array(createTextSchema()).max(MAX_IMPORT_GROUP_COUNT),
    /** People of the file who become admins of one new group, besides `adminIds`. */
    rowAdmins: z
      .array(z.object({ groupName: createTextSchema(), rowNumber: z.int() }))
      .max(MAX_MEMBER_COUNT),
  });

/** What an import changes in the assignments of one row. */
export const assignmentChangesSchema = z.object({
  addedGroupNames: z.array(z.string()),
  removedGroupNames: z.array(z.string()),
  profileValues: fieldValuesSchema,
});

const assignableGroupSchema = groupSummarySchema.extend({
  isDefault: z.boolean(),
  /** The roles that the caller may assign. */
  roles: z.array(groupRoleSchema),
});

export type AssignableGroup = z.infer<typeof assignableGroupSchema>;
export type GroupAssignment = z.infer<typeof groupAssignmentSchema>;
export type RosterAssignments = z.infer<typeof rosterAssignmentsSchema>;
export type ImportGroup = z.infer<typeof importGroupSchema>;
export type ImportGroupOptions = z.infer<typeof importGroupOptionsSchema>;
export type AssignmentChanges = z.infer<typeof assignmentChangesSchema>;

/**
 * Returns true if the organization admin `actor` may give someone `role` in `group`. For a null
 * `actor`, returns true if every organization admin may.
 */
export function canAssignGroupRole(
  actor: Account | null,
  group: Pick<Group, 'id' | 'visibility' | 'archivedAt' | 'importedName' | 'isDefault'>,
  role: GroupRole,
): boolean {
  if (isGroupArchived(group)) return false;
  if (actor && isGroupAdmin(actor, group.id)) return true;
  if (group.visibility === 'hidden') return false;
  if (group.importedName !== undefined) return true;
  return role === 'member' && (group.visibility === 'public' || group.isDefault === true);
}

export const assignmentCallables = {
  listAssignableGroups: {
    access: 'organizationAdmin',
    input: z.object({}),
    output: z.array(assignableGroupSchema),
  },
  /** The groups, of those that the caller may assign, which the person joins at profile setup. */
  listEntryGroups: {
    access: 'organizationAdmin',
    input: z.object({ entryId: idSchema }),
    output: z.array(assignableGroupSchema.extend({ role: groupRoleSchema })),
  },
  /** A null `role` withdraws the assignment. */
  setEntryGroupRole: {
    access: 'organizationAdmin',
    input: z.object({ entryId: idSchema, groupId: idSchema, role: groupRoleSchema.nullable() }),
    output: z.null(),
  },
  setGroupDefault: {
    access: 'organizationAdmin',
    input: z.object({ groupId: idSchema, isDefault: z.boolean() }),
    output: z.null(),
  },
} satisfies CallableContracts;
