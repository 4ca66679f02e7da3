import { z } from 'zod';
import { MAX_TITLE_LENGTH } from '../limits';
import { coverSchema } from '../media/cover';
import { createNameSchema, createTextSchema } from '../text';
import { DAY_MS, timestampSchema } from '../time';

const NOTICE_DURATION_MS = 7 * DAY_MS;

/** Ordered from the widest audience to the narrowest. */
export const groupVisibilitySchema = z.enum(['public', 'request', 'hidden']);

/** `moderators` includes the group's admins. */
export const writePolicySchema = z.enum(['everyone', 'moderators']);

export const groupSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  visibility: groupVisibilitySchema,
  cover: coverSchema.nullable().default(null),
  coverUploaderId: z.string().nullable().default(null),
  postPolicy: writePolicySchema.default('everyone'),
  chatPolicy: writePolicySchema.default('everyone'),
  chatChannelId: z.string(),
  createdBy: z.string(),
  /** The name under which an import created the group. Later imports still match it. */
  importedName: z.string().optional(),
  /** Of the importer and the people for whom an import created the group as hidden. */
  importHash: z.string().optional(),
  /** Every new member joins the group. Narrowing its visibility ends that. */
  isDefault: z.boolean().optional(),
  memberCount: z.number(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Set while the group is read-only and admits nobody. */
  archivedAt: timestampSchema.nullish(),
  /** The members whom organization admins appointed shortly before or at `adminAppointedAt`. */
  appointedAdminIds: z.array(z.string()).optional(),
  adminAppointedAt: timestampSchema.optional(),
  /** Set while the latest change of `visibility` is a widening. */
  visibilityWidenedAt: timestampSchema.nullish(),
  /** The time of the latest widening, which becomes the history start of whoever joins. */
  chatHistoryStartAt: timestampSchema.optional(),
  /** If true, the history start of whoever joins is the time of that join. */
  isEarlierChatHidden: z.boolean().optional(),
  rules: z.array(z.string()).default([]),
  joinQuestions: z.array(z.string()).default([]),
});

/** The fields that an admin edits, shared by the forms and the callables. */
export const groupDetailsSchema = z.object({
  name: createNameSchema(MAX_TITLE_LENGTH),
  description: createTextSchema(),
  visibility: z.enum(groupVisibilitySchema.options, 'visibility_required'),
  cover: coverSchema.nullable(),
});

export type GroupVisibility = z.infer<typeof groupVisibilitySchema>;
export type Group = z.infer<typeof groupSchema>;
export type GroupDetails = z.infer<typeof groupDetailsSchema>;

export function isGroupArchived({ archivedAt }: Pick<Group, 'archivedAt'>): boolean {
  return typeof archivedAt === 'number';
}

export function isVisibilityWidened(from: GroupVisibility, to: GroupVisibility): boolean {
  const { options } = groupVisibilitySchema;
  return options.indexOf(to) < options.indexOf(from);
}

/** Members who receive no pushes learn of a widening from a notice on the group's page. */
export function isRecentlyWidened({ visibilityWidenedAt }: Group, nowMs: number): boolean {
  return nowMs < (visibilityWidenedAt ?? -Infinity) + NOTICE_DURATION_MS;
}

/** Returns the appointments that the group's page still shows at `nowMs`. */
export function listRecentlyAppointedIds(
  {
    appointedAdminIds = [],
    adminAppointedAt = -Infinity,
  }: Pick<Group, 'appointedAdminIds' | 'adminAppointedAt'>,
  nowMs: number,
): string[] {
  return nowMs < adminAppointedAt + NOTICE_DURATION_MS ? appointedAdminIds : [];
}

/** Phone keyboards capitalize words and replace straight quotes while the admin types. */
export function normalizeGroupName(name: string): string {
  return name
    .normalize()
    .toLowerCase()
    .replace(/[‘’“”"]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

export function isSameGroupName(name: string, otherName: string): boolean {
  return normalizeGroupName(name) === normalizeGroupName(otherName);
}
