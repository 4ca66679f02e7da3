import { randomUUID } from 'node:crypto';
import { collections, type Account, type Group, type GroupMembership } from '@clubroom/domain';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { chunk, isUndefined, omitBy, pick } from 'es-toolkit';
import { toTimestamp } from '../../functions/src/core/documents';
import { adminFirestore } from '../emulators/adminContext';
import { writeDocuments, type DocumentEntry } from './writeDocuments';

const ACCOUNTS_PER_BATCH = 500;

type GroupIdsField = 'groupIds' | 'adminGroupIds' | 'moderatorGroupIds';
type GroupMember = Pick<Account, 'id' | GroupIdsField>;

interface TestGroupOptions extends Partial<
  Pick<
    Group,
    | 'id'
    | 'name'
    | 'description'
    | 'visibility'
    | 'rules'
    | 'joinQuestions'
    | 'isEarlierChatHidden'
    | 'postPolicy'
    | 'chatPolicy'
    | 'cover'
    | 'coverUploaderId'
    | 'createdBy'
    | 'createdAt'
    | 'archivedAt'
  >
> {
  admins: GroupMember[];
  moderators?: GroupMember[];
  members?: GroupMember[];
  titlesByMemberId?: Record<string, string>;
  /** Receives the index among `admins`, `moderators` and `members`. Defaults to 1 ms apart. */
  getJoinedAt?: (index: number) => number;
  /** Requests, refusals and bans. */
  inactiveMemberships?: (Pick<GroupMembership, 'memberId' | 'status'> & Partial<GroupMembership>)[];
}

export function createMembershipEntry(
  groupId: string,
  membership: Pick<GroupMembership, 'memberId' | 'status'> & Partial<GroupMembership>,
): DocumentEntry {
  const { memberId, status, role = 'member', requestNote = null } = membership;
  const optionalFields = pick(membership, [
    'title',
    'answers',
    'hasAcceptedRules',
    'declineReason',
  ]);
  const joinedAt = toTimestamp(membership.joinedAt ?? Date.now());
  const declinedAt = status === 'declined' ? joinedAt : null;
  return [
    collections.groupMemberships.getDocumentPath(groupId, memberId),
    {
      groupId,
      memberId,
      role,
      status,
      joinedAt,
      declinedAt,
      requestNote,
      ...omitBy(optionalFields, isUndefined),
    },
  ];
}

async function addGroupId(
  firestore: Firestore,
  members: GroupMember[],
  field: GroupIdsField,
  groupId: string,
  getFields: (index: number) => object = () => ({}),
): Promise<void> {
  for (const batchMembers of chunk([...members.entries()], ACCOUNTS_PER_BATCH)) {
    const batch = firestore.batch();
    for (const [index, member] of batchMembers) {
      member[field] = [...member[field], groupId];
      batch.update(firestore.doc(collections.accounts.getDocumentPath(member.id)), {
        [field]: FieldValue.arrayUnion(groupId),
        ...getFields(index),
      });
    }
    await batch.commit();
  }
}

/**
 * Stores a group, public by default, with its channel and memberships. It updates the stored
 * accounts and the given member objects alike, but no device token that is already registered.
 */
export async function createTestGroup(
  {
    id = randomUUID(),
    createdAt = Date.UTC(2024, 2, 15),
    admins,
    moderators = [],
    members = [],
    titlesByMemberId = {},
    getJoinedAt = (index) => createdAt + index,
    inactiveMemberships = [],
    ...overrides
  }: TestGroupOptions,
  firestore = adminFirestore,
): Promise<Group> {
  const activeMembers = [...admins, ...moderators, ...members];
  const group: Group = {
    id,
    name: `Group ${id.slice(0, 8)}`,
    description: '',
    visibility: 'public',
    cover: null,
    coverUploaderId: null,
    postPolicy: 'everyone',
    chatPolicy: 'everyone',
    rules: [],
    joinQuestions: [],
    chatChannelId: id,
    createdBy: admins[0]?.id ?? randomUUID(),
    memberCount: activeMembers.length,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
  const updatedAt = toTimestamp(createdAt);
  const entries: DocumentEntry[] = [
    [
      collections.groups.getDocumentPath(id),
      {
        ...group,
        createdAt: toTimestamp(createdAt),
        updatedAt: FieldValue.serverTimestamp(),
        archivedAt: group.archivedAt ? toTimestamp(group.archivedAt) : null,
      },
    ],
    [
      collections.channels.getDocumentPath(id),
      { kind: 'group', memberIds: null, groupId: id, lastMessage: null, updatedAt },
    ],
    ...activeMembers.map((member, index) =>
      createMembershipEntry(id, {
        memberId: member.id,
        status: 'active',
        role:
          index < admins.length ? 'admin' : moderators.includes(member) ? 'moderator' : 'member',
        title: titlesByMemberId[member.id],
        joinedAt: getJoinedAt(index),
      }),
    ),
    ...inactiveMemberships.map((membership) => createMembershipEntry(id, membership)),
  ];
  await writeDocuments(entries, firestore);
  await addGroupId(firestore, activeMembers, 'groupIds', id, (index) => ({
    [`groupJoinTimes.${id}`]: toTimestamp(getJoinedAt(index)),
  }));
  await addGroupId(firestore, admins, 'adminGroupIds', id);
  await addGroupId(firestore, moderators, 'moderatorGroupIds', id);
  return group;
}
