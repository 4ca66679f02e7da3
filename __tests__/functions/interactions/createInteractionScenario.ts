import {
  DEFAULT_RSVP_SETTINGS,
  EXPORTED_COLLECTION_NAMES,
  HOUR_MS,
  type CallableInput,
  type CallableName,
  type OrganizationEvent,
  type Post,
} from '@clubroom/domain';
import { keyBy, union } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { storeTestMembers } from '../../../dev/seed/testMembers';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { readBrand } from '../../../functions/src/brand/readBrand';
import { commentType, messageType, postType } from '../../../functions/src/content/contentTypes';
import { handleContentWrite } from '../../../functions/src/content/handleContentWrite';
import type { DocumentChange } from '../../../functions/src/core/documents';
import type { FunctionsContext } from '../../../functions/src/core/FunctionsContext';
import { serveMailLink } from '../../../functions/src/mail/serveMailLink';
import { unreadDigestJob } from '../../../functions/src/mailNotifications/unreadDigest';
import { retryNotifications } from '../../../functions/src/notifications/notificationQueue';
import { handleVoteWrite } from '../../../functions/src/polls/pollTally';
import { handleRsvpWrite } from '../../../functions/src/rsvps/handleRsvpWrite';
import type { PushNotification } from '../../../functions/src/services/PushSender';
import { buildMessage } from '../../builders/message';
import { buildPoll, getVotePath } from '../../builders/poll';
import { buildPost } from '../../builders/post';
import { createTestGroup, type TestMember } from '../../support/admin';
import { createTestEvent } from '../../support/events';
import { callAs } from '../groups/groupHelpers';
import { createNotificationScenario } from '../mail/createNotificationScenario';

const TRIGGERS: Record<string, (context: FunctionsContext, change: DocumentChange) => unknown> = {
  posts: (context, change) => handleContentWrite(context, postType, change),
  comments: (context, change) => handleContentWrite(context, commentType, change),
  messages: (context, change) => handleContentWrite(context, messageType, change),
  pollVotes: handleVoteWrite,
  rsvps: handleRsvpWrite,
};

/** Runs `operation`, then the `TRIGGERS` of its writes and the notification queue. */
async function runWithTriggers(context: FunctionsContext, operation: () => Promise<unknown>) {
  const { firestore } = context;
  async function readSnapshotsByPath() {
    const queries = Object.keys(TRIGGERS).map((id) => firestore.collectionGroup(id).get());
    const snapshots = (await Promise.all(queries)).flatMap(({ docs }) => docs);
    return keyBy(snapshots, ({ ref }) => ref.path);
  }
  const before = await readSnapshotsByPath();
  await operation();
  const after = await readSnapshotsByPath();
  for (const path of union(Object.keys(before), Object.keys(after))) {
    if (before[path] && after[path]?.updateTime.isEqual(before[path].updateTime)) continue;
    const reference = firestore.doc(path);
    await TRIGGERS[reference.parent.id](context, {
      before: before[path] ?? (await reference.parent.doc().get()),
      after: after[path] ?? (await reference.get()),
    });
  }
  await retryNotifications(context);
}

/**
 * Creates an organization in a project of its own. Admin, Subject and Peer each have a device, and
 * share a group and a multi-person chat. Subject and Peer have voted in a poll. At an event of the
 * group, Subject has the only seat and Peer is waitlisted.
 */
export async function createInteractionScenario() {
  const { firestore, drainQueue, ...organization } = await createNotificationScenario();
  const pushes: PushNotification[] = [];
  const send = async (notifications: PushNotification[]) => {
    pushes.push(...notifications);
    return { failedTokens: [], invalidTokens: [] };
  };
  const context = { ...organization.context, pushSender: { send: jest.fn(send) } };
  const runOperation = (operation: () => Promise<unknown>) => runWithTriggers(context, operation);
  const call = <TName extends CallableName>(
    caller: TestMember,
    name: TName,
    input: CallableInput<TName>,
  ) => callAs(caller, name, input, context);

  const members = await storeTestMembers(
    ['Admin', 'Subject', 'Peer'].map((displayName) => ({
      displayName,
      isOrganizationAdmin: displayName === 'Admin',
    })),
    firestore,
  );
  const [admin, subject, peer] = members;
  const group = await createTestGroup({ admins: [admin], members: [subject, peer] }, firestore);
  const { channelId } = await call(subject, 'createChat', {
    idempotencyKey: randomUUID(),
    memberIds: [peer.id, admin.id],
    name: null,
  });
  for (const member of members) {
    await firestore
      .doc(`accounts/${member.id}`)
      .update({ [`chatHistoryStarts.${channelId}`]: new Date(0) });
    await call(member, 'registerDeviceToken', { token: member.id, platform: 'ios' });
  }

  async function createFullEvent(overrides: Partial<OrganizationEvent> = {}) {
    const rsvpSettings = { ...DEFAULT_RSVP_SETTINGS, capacity: 1 };
    const event = { groupId: group.id, rsvpSettings, ...overrides };
    const { id: eventId } = await createTestEvent(event, firestore);
    await runOperation(async () => {
      const rsvp = { eventId, status: 'going', answeredAt: FieldValue.serverTimestamp() };
      for (const { id: memberId } of [subject, peer])
        await firestore.doc(`rsvps/${eventId}_${memberId}`).set({ ...rsvp, memberId });
    });
    return eventId;
  }

  async function publishPost(overrides: Partial<Post>, voters: TestMember[] = []) {
    const post = buildPost({ authorId: admin.id, groupId: group.id, ...overrides });
    const documentPath = `posts/${post.id}`;
    await runOperation(async () => {
      await storeFeedContent([post], firestore);
      for (const [index, { id: memberId }] of voters.entries()) {
        const vote = { documentPath, memberId, optionIndexes: [index] };
        await firestore.doc(getVotePath(memberId, documentPath)).set(vote);
      }
    });
    return documentPath;
  }

  const publishNotice = () => publishPost({ groupId: null, isOfficialNotice: true });
  const listNames = (isIncluded: (member: TestMember) => boolean) =>
    members.filter(isIncluded).map(({ displayName }) => displayName);

  return {
    context,
    admin,
    subject,
    peer,
    group,
    channelId,
    eventId: await createFullEvent(),
    pollPath: await publishPost({ poll: buildPoll() }, [subject, peer]),
    call,
    runOperation,
    drainQueue,
    createFullEvent,
    publishPost,
    publishNotice,
    readData: async (path: string) => (await firestore.doc(path).get()).data(),

    /** The message is old enough for the unread digest. */
    async storeMessage(sender: TestMember, targetChannelId: string, text = 'Hello') {
      const fields = { channelId: targetChannelId, senderId: sender.id, text };
      const message = buildMessage({ ...fields, createdAt: Date.now() - 2 * HOUR_MS });
      await runOperation(() => writeMessages([message], firestore));
      return { channelId: targetChannelId, messageId: message.id };
    },

    async listPushedNames(operation: () => Promise<unknown>) {
      pushes.length = 0;
      await operation();
      await retryNotifications(context);
      return listNames(({ id }) => pushes.some(({ tokens }) => tokens.includes(id)));
    },

    /** Sends the queued mail and the day's unread digest. */
    async listMailedNames() {
      await unreadDigestJob.run(context);
      const mails = await drainQueue();
      return listNames(({ email }) => mails.some(({ to }) => to === email));
    },

    /** Mails a notice, and returns the function that requests Subject's link to it. */
    async createNoticeLink() {
      await publishNotice();
      const mail = (await drainQueue()).find(({ to }) => to === subject.email)!;
      const request = { path: /\/mail\/confirm-notice\S+/.exec(mail.text)![0], method: 'GET' };
      return async () => (await serveMailLink(context, await readBrand(context), request)).status;
    },

    async exportRsvps(eventId: string) {
      const { text } = await call(admin, 'exportRsvps', { eventId });
      const [, ...rows] = Papa.parse<string[]>(text.trim()).data;
      return rows.map(([name, status]) => `${name}: ${status}`);
    },

    async exportOwnData(member: TestMember) {
      const pages = EXPORTED_COLLECTION_NAMES.map((collectionName) =>
        call(member, 'exportOwnData', { collectionName, cursor: null }),
      );
      return JSON.stringify(await Promise.all(pages));
    },
  };
}

export type InteractionScenario = Awaited<ReturnType<typeof createInteractionScenario>>;
