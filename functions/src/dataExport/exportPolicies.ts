import {
  canSeeGroup,
  collections,
  fieldValuesSchema,
  getValueLabels,
  pollVoteSchema,
  type Account,
  type CollectionDefinition,
  type CollectionName,
} from '@clubroom/domain';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { isVisibleToAllMembers } from '../content/isVisibleToAllMembers';
import { readAccessibleContent } from '../content/readAccessibleContent';
import { readPost } from '../content/readPost';
import { readVisibleEvent } from '../events/readEvent';
import { readGroup } from '../groups/groupQueries';
import { readProfileFields } from '../profiles/profileQueries';

export type ExportRecord = Record<string, unknown>;

/** Adds the names that make `record` readable. Null omits it. */
type RecordDescriber = (
  firestore: Firestore,
  account: Account,
  record: ExportRecord,
) => Promise<ExportRecord | null>;

async function describeValues(firestore: Firestore, storedValues: unknown): Promise<ExportRecord> {
  const values = fieldValuesSchema.parse(storedValues);
  const fields = await readProfileFields(firestore);
  return {
    fields: fields
      .filter(({ id }) => id in values)
      .map((field) => ({ label: field.label, values: getValueLabels(field, values[field.id]) })),
  };
}

export const RECORD_DESCRIBERS: Partial<Record<CollectionName, RecordDescriber>> = {
  profileValues: (firestore, _account, record) => describeValues(firestore, record.values),
  rosterAssignments: (firestore, _account, record) =>
    describeValues(firestore, record.profileValues),
  // A declined or banned membership would reveal that a hidden group still exists.
  groupMemberships: async (firestore, account, record) => {
    const group = await readGroup(firestore, String(record.groupId));
    return group && canSeeGroup(account, group) ? { groupName: group.name, ...record } : null;
  },
  pollVotes: async (firestore, account, record) => {
    const { documentPath, optionIndexes } = pollVoteSchema.parse(record);
    const { content } = (await readAccessibleContent({ firestore }, account, documentPath)) ?? {};
    const options = content?.poll?.options.filter((_option, index) =>
      optionIndexes.includes(index),
    );
    return { question: content?.text ?? null, options: options ?? null, ...record };
  },
  rsvps: async (firestore, account, record) => {
    const event = await readVisibleEvent(firestore, account, String(record.eventId));
    return { eventTitle: event?.title ?? null, ...record };
  },
};

/** Whoever moved `account` may control it, and must not read what was private before the move. */
export async function isWithheldAfterMove(
  firestore: Firestore,
  { movedAt }: Account,
  { id, dataExport }: CollectionDefinition,
  snapshot: QueryDocumentSnapshot,
): Promise<boolean> {
  if (!dataExport?.isPrivate || movedAt === null || snapshot.createTime.toMillis() > movedAt)
    return false;
  const postId: unknown = id === collections.posts.id ? snapshot.id : snapshot.get('postId');
  const post = typeof postId === 'string' ? await readPost({ firestore }, postId) : null;
  return post === null || !(await isVisibleToAllMembers(firestore, post.groupId));
}
