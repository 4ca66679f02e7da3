import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';
import { editBaselineSchema, type CallableContracts } from '../callableContract';
import { idSchema } from '../id';
import { MAX_BULK_MEMBER_COUNT, MAX_ROLE_TITLE_LENGTH } from '../limits';
import { MAX_SANCTION_REASON_LENGTH } from '../moderation/sanction';
import { createLineSchema, createTextSchema } from '../text';
import { joinApplicationSchema, requestDeclineSchema } from './admission';
import { groupDetailsSchema, groupSchema, groupVisibilitySchema } from './group';
import { groupAdminActionSchema } from './membershipTransitions';

export const STATISTICS_WEEK_COUNT = 12;

export const GROUP_ERROR_CODES = [
  'banned_from_group',
  'request_cooldown',
  'group_limit_reached',
  'group_member_unavailable',
  'group_already_created',
  'group_archived',
  'title_requires_role',
  'group_not_empty',
  'group_name_mismatch',
  'too_many_pinned_posts',
  'visibility_conflict',
  'visibility_required',
  'no_member_selected',
  'too_many_members_selected',
] as const;

const memberIdsSchema = z
  .array(idSchema)
  .min(1, 'no_member_selected')
  .max(MAX_BULK_MEMBER_COUNT, 'too_many_members_selected')
  .overwrite(uniq);

const groupReferenceSchema = z.object({ groupId: idSchema });

const membershipReferenceSchema = groupReferenceSchema.extend({ memberId: idSchema });

/** A member who receives the caller's admin role and title in the same transaction. */
const successorIdSchema = idSchema.nullish();

export const newGroupSchema = groupDetailsSchema.extend({ adminIds: memberIdsSchema });

/** A member in neither list needed no change, as after a repeated tap. */
const membershipChangeResultSchema = z.object({
  changedMemberIds: z.array(z.string()),
  rejectedMemberIds: z.array(z.string()),
});

/** An empty `title` removes it. */
export const roleTitleSchema = z.object({ title: createLineSchema(MAX_ROLE_TITLE_LENGTH) });

const groupListEntrySchema = groupSchema
  .pick({ id: true, name: true, visibility: true, cover: true, memberCount: true })
  .extend({
    archivedAt: z.number().nullable(),
    adminIds: z.array(z.string()),
    /** The time of the newest post or message. */
    lastActivityAt: z.number().nullable(),
  });

export type GroupListEntry = z.infer<typeof groupListEntrySchema>;
export type NewGroup = z.infer<typeof newGroupSchema>;
export type MembershipChangeResult = z.infer<typeof membershipChangeResultSchema>;

export const groupCallables = {
  createGroup: {
    access: 'organizationAdmin',
    input: newGroupSchema.extend({ idempotencyKey: idSchema, cover: groupSchema.shape.cover }),
    output: groupReferenceSchema,
  },
  updateGroup: {
    access: 'active',
    input: groupReferenceSchema.extend({
      name: groupDetailsSchema.shape.name.nullish(),
      description: groupDetailsSchema.shape.description.nullish(),
      /** Null removes the cover. */
      cover: groupDetailsSchema.shape.cover.optional(),
      /** Of `name`, `description` and `cover`. */
      baseline: editBaselineSchema,
      /** `from` is the visibility that the admin saw when selecting `to`. */
      visibilityChange: z
        .object({ from: groupVisibilitySchema, to: groupVisibilitySchema })
        .nullish(),
    }),
    output: z.null(),
  },
  /** `groupId` is null for news. */
  setPostPinned: {
    access: 'active',
    input: z.object({ groupId: idSchema.nullable(), postId: idSchema, isPinned: z.boolean() }),
    output: z.null(),
  },
  getGroupStatistics: {
    access: 'active',
    input: groupReferenceSchema,
    /** One count for each period of 7 days, oldest first. The last one ends now. */
    output: z.object({
      /** The current members, by the time they joined. */
      joinCounts: z.array(z.number()),
      /** Undeleted posts, and undeleted messages within the caller's chat history. */
      contentCounts: z.array(z.number()),
    }),
  },
  deleteGroup: {
    access: 'active',
    input: groupReferenceSchema.extend({ typedName: createTextSchema() }),
    output: z.null(),
  },
  joinGroup: {
    access: 'active',
    input: groupReferenceSchema.extend(joinApplicationSchema.shape),
    /** The outcome follows the stored visibility, which may be newer than the caller's. */
    output: z.object({ isMember: z.boolean() }),
  },
  withdrawGroupRequest: { access: 'active', input: groupReferenceSchema, output: z.null() },
  leaveGroup: {
    access: 'active',
    input: groupReferenceSchema.extend({ successorId: successorIdSchema }),
    output: z.null(),
  },
  manageGroupMembers: {
    access: 'active',
    input: groupReferenceSchema.extend({
      ...requestDeclineSchema.shape,
      banReason: createTextSchema(MAX_SANCTION_REASON_LENGTH).optional(),
      action: groupAdminActionSchema,
      memberIds: memberIdsSchema,
      successorId: successorIdSchema,
    }),
    output: membershipChangeResultSchema,
  },
  setRoleTitle: {
    access: 'active',
    input: membershipReferenceSchema.extend(roleTitleSchema.shape),
    output: z.null(),
  },
  setGroupArchived: {
    access: 'active',
    input: groupReferenceSchema.extend({ isArchived: z.boolean() }),
    output: z.null(),
  },
  listGroups: {
    access: 'organizationAdmin',
    input: z.object({}),
    output: z.array(groupListEntrySchema),
  },
  listAdminCandidates: {
    access: 'organizationAdmin',
    input: groupReferenceSchema,
    output: z.array(z.string()),
  },
  appointGroupAdmin: {
    access: 'organizationAdmin',
    input: membershipReferenceSchema,
    output: z.null(),
  },
} satisfies CallableContracts;
