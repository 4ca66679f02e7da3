import { randomUUID } from 'node:crypto';
import { collections, EVERYONE_MENTION_ID } from '@clubroom/domain';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import {
  CAN_READ_MESSAGE,
  canModerate,
  canReadPosts,
  getMessagePath,
  hasWholeHistory,
  HISTORY_START_MS,
  isAdmin,
  isGroupVisible,
  isMember,
  type Fixture,
  type MessageAge,
  type Predicate,
} from './scenario';

type RuleOperation = [isAllowed: Predicate, run: (fixture: Fixture) => Promise<unknown>];

const canRespond: Predicate = (scenario) =>
  isMember(scenario) && scenario.role !== 'pausedMember' && scenario.mode !== 'archived';
const canPublish: Predicate = (scenario) =>
  canRespond(scenario) && (scenario.mode !== 'restricted' || canModerate(scenario));
const isNeverAllowed = () => false;

function readDocument(getPath: (fixture: Fixture) => string) {
  return (fixture: Fixture) => getDocFromServer(doc(fixture.firestore, getPath(fixture)));
}

function listByGroup(collectionId: string, fields: Record<string, string | undefined> = {}) {
  const filters = Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => where(field, '==', value));
  return ({ firestore, group }: Fixture) =>
    getDocsFromServer(
      query(collection(firestore, collectionId), where('groupId', '==', group.id), ...filters),
    );
}

function createContent(firestore: Firestore, collectionPath: string, fields: object) {
  const now = serverTimestamp();
  const content = { text: 'Hello', attachments: [], editedAt: null, deletedAt: null };
  return setDoc(doc(firestore, collectionPath, randomUUID()), {
    ...content,
    ...fields,
    createdAt: now,
    updatedAt: now,
  });
}

function mergeFields(getPath: (fixture: Fixture) => string, fields: object) {
  return (fixture: Fixture) =>
    setDoc(doc(fixture.firestore, getPath(fixture)), fields, { merge: true });
}

function sendMessage({ firestore, group, subject }: Fixture, fields: object = {}) {
  return createContent(firestore, collections.messages.getPath(group.id), {
    channelId: group.id,
    senderId: subject.id,
    replyToId: null,
    ...fields,
  });
}

function createMessageOperations(age: MessageAge): Record<string, RuleOperation> {
  return {
    [`read the ${age} message`]: [
      CAN_READ_MESSAGE[age],
      readDocument((fixture) => getMessagePath(fixture, age)),
    ],
    [`list the reactions to the ${age} message`]: [
      CAN_READ_MESSAGE[age],
      ({ firestore, group, messageIds }) => {
        const reactions = collection(firestore, collections.reactions.getPath(group.id));
        return getDocsFromServer(query(reactions, where('messageId', '==', messageIds[age])));
      },
    ],
  };
}

/** Independent of each other. */
export const RULE_OPERATIONS: Record<string, RuleOperation> = {
  'read the group': [isGroupVisible, readDocument(({ group }) => `groups/${group.id}`)],
  'read the welcome': [isMember, readDocument(({ group }) => `groupWelcomes/${group.id}`)],
  'read the channel': [isMember, readDocument(({ group }) => `channels/${group.id}`)],
  'list posts': [canReadPosts, listByGroup('posts')],
  'read an event': [canReadPosts, readDocument(({ eventId }) => `events/${eventId}`)],
  'list events': [canReadPosts, listByGroup('events')],
  'write an event': [
    isNeverAllowed,
    mergeFields(({ eventId }) => `events/${eventId}`, { title: 'Renamed' }),
  ],
  'answer an event': [
    (scenario) => isMember(scenario) && scenario.mode !== 'archived',
    ({ firestore, eventId, subject: { id: memberId } }) =>
      setDoc(doc(firestore, collections.rsvps.getDocumentPath(eventId, memberId)), {
        eventId,
        memberId,
        status: 'going',
        guestCount: 0,
        answeredAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
      }),
  ],
  'list admins': [
    isGroupVisible,
    listByGroup('groupMemberships', { status: 'active', role: 'admin' }),
  ],
  'list moderators': [
    isGroupVisible,
    listByGroup('groupMemberships', { status: 'active', role: 'moderator' }),
  ],
  'list ordinary members': [
    canReadPosts,
    listByGroup('groupMemberships', { status: 'active', role: 'member' }),
  ],
  'list all members': [canReadPosts, listByGroup('groupMemberships', { status: 'active' })],
  'list requests': [canModerate, listByGroup('groupMemberships', { status: 'pending' })],
  'list bans': [canModerate, listByGroup('groupMemberships', { status: 'banned' })],
  'list activity': [canModerate, listByGroup('auditEntries')],
  'list invitations': [isAdmin, listByGroup('groupInvitations')],
  'list the reports on others': [
    canModerate,
    ({ firestore, group, subject }) =>
      getDocsFromServer(
        query(
          collection(firestore, 'groupReports'),
          where('groupId', '==', group.id),
          where('authorId', '!=', subject.id),
          orderBy('createdAt'),
        ),
      ),
  ],
  'list all reports': [isNeverAllowed, listByGroup('groupReports')],
  'look up the own membership': [
    isGroupVisible,
    (fixture) => {
      // The app queries a member's own membership by status, and a non-member's without one.
      const status = fixture.subject.groupIds.includes(fixture.group.id) ? 'active' : undefined;
      return listByGroup('groupMemberships', { memberId: fixture.subject.id, status })(fixture);
    },
  ],
  'list messages from the history start': [
    isMember,
    ({ firestore, group }) => {
      const messages = collection(firestore, collections.messages.getPath(group.id));
      return getDocsFromServer(
        query(messages, where('createdAt', '>=', new Date(HISTORY_START_MS))),
      );
    },
  ],
  ...createMessageOperations('earlier'),
  ...createMessageOperations('later'),
  'list all messages': [
    hasWholeHistory,
    ({ firestore, group }) =>
      getDocsFromServer(collection(firestore, `channels/${group.id}/messages`)),
  ],
  'send a message': [canPublish, sendMessage],
  'mention everyone': [
    (scenario) => canPublish(scenario) && isAdmin(scenario),
    (fixture) => sendMessage(fixture, { mentionIds: [EVERYONE_MENTION_ID] }),
  ],
  'react to a message': [
    canRespond,
    ({ firestore, group, subject, messageIds: { later: messageId } }) =>
      setDoc(
        doc(firestore, collections.reactions.getDocumentPath(group.id, messageId, subject.id)),
        { messageId, memberId: subject.id, emoji: '👍' },
      ),
  ],
  'comment on a post': [
    canRespond,
    ({ firestore, subject, postId }) =>
      createContent(firestore, 'comments', { postId, authorId: subject.id }),
  ],
  'react to a post': [
    canRespond,
    ({ firestore, postId, subject: { id: memberId } }) =>
      setDoc(doc(firestore, collections.feedReactions.getDocumentPath(postId, memberId)), {
        postId,
        memberId,
        emoji: '👍',
      }),
  ],
  'list the comments of an event': [
    canReadPosts,
    ({ firestore, eventId }) =>
      getDocsFromServer(query(collection(firestore, 'comments'), where('eventId', '==', eventId))),
  ],
  'comment on an event': [
    canRespond,
    ({ firestore, subject, eventId }) =>
      createContent(firestore, 'comments', { eventId, authorId: subject.id }),
  ],
  'publish a post': [
    canPublish,
    ({ firestore, group, subject }) =>
      createContent(firestore, 'posts', {
        authorId: subject.id,
        groupId: group.id,
        isNews: false,
        isPublicPreviewEnabled: false,
        commentCount: 0,
      }),
  ],
  'write the group': [
    isNeverAllowed,
    mergeFields(({ group }) => `groups/${group.id}`, { name: 'Renamed' }),
  ],
  'write a role': [
    isNeverAllowed,
    mergeFields(
      ({ group, subject }) => collections.groupMemberships.getDocumentPath(group.id, subject.id),
      { role: 'admin' },
    ),
  ],
  'write the account': [
    isNeverAllowed,
    mergeFields(({ subject }) => `accounts/${subject.id}`, { moderatorGroupIds: [randomUUID()] }),
  ],
  'write an audit entry': [
    isNeverAllowed,
    mergeFields(() => `auditEntries/${randomUUID()}`, { action: 'member_joined' }),
  ],
  'write a deletion': [
    isNeverAllowed,
    mergeFields(({ group }) => `groupDeletions/${group.id}`, { createdAt: null }),
  ],
};
