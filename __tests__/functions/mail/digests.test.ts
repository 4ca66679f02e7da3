import { DAY_MS, getDirectChannelId, HOUR_MS, MUTED_FOREVER, type Message } from '@clubroom/domain';
import { unreadDigestJob } from '../../../functions/src/mailNotifications/unreadDigest';
import { weeklyDigestJob } from '../../../functions/src/mailNotifications/weeklyDigest';
import { sendNotification } from '../../../functions/src/notifications/notificationQueue';
import { buildChannel, buildLastMessage } from '../../builders/channel';
import { buildEvent } from '../../builders/event';
import { buildGroup } from '../../builders/group';
import { buildMessage } from '../../builders/message';
import { buildPost } from '../../builders/post';
import { adminAuth, createTestMember } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { createNotificationScenario } from './createNotificationScenario';

async function createScenario() {
  const scenario = await createNotificationScenario();
  const { context, firestore, storeDocument, addMember, drainQueue } = scenario;
  const hiddenGroup = await storeDocument(
    'groups',
    buildGroup({ name: 'Secret Board', visibility: 'hidden' }),
  );
  const member = await addMember('Ben Sample', { groupIds: [hiddenGroup.id] });

  function storeMessage(overrides: Partial<Message>) {
    const message = buildMessage({
      text: 'Secret text',
      createdAt: Date.now() - 2 * HOUR_MS,
      ...overrides,
    });
    return storeDocument(`channels/${message.channelId}/messages`, message);
  }
  async function receiveMessage(senderName: string, overrides: Partial<Message> = {}) {
    const senderId = (await addMember(senderName)).id;
    const id = getDirectChannelId(member.id, senderId);
    const message = await storeMessage({ channelId: id, senderId, ...overrides });
    const lastMessage = buildLastMessage(message);
    const memberIds = [member.id, senderId];
    await storeDocument(
      'channels',
      buildChannel({ id, kind: 'direct', groupId: null, memberIds, lastMessage }),
    );
    return message;
  }
  async function receiveMention(senderName: string) {
    const message = await storeMessage({
      channelId: hiddenGroup.id,
      senderId: (await addMember(senderName)).id,
    });
    await sendNotification(context, {
      type: 'messageMention',
      parameters: { channelId: hiddenGroup.id, messageId: message.id },
      audience: { type: 'members', memberIds: [member.id] },
      actorId: message.senderId,
      groupId: hiddenGroup.id,
    });
    return message;
  }
  function storeChatPref({ channelId }: Message, fields: object) {
    const id = `${member.id}_${channelId}`;
    return storeDocument('chatPrefs', { id, memberId: member.id, channelId, ...fields });
  }
  function markRead(message: Message) {
    return storeChatPref(message, {
      lastReadCursor: { createdAt: message.createdAt, messageId: message.id },
    });
  }
  /** Renames and backdates the earlier runs' documents, as if `elapsedMs` had started a new interval. */
  async function backdateDeliveries(elapsedMs: number) {
    await firestore.recursiveDelete(firestore.collection('mailings'));
    for (const delivery of (await firestore.collection('mailDeliveries').get()).docs) {
      const updatedAt = new Date(delivery.get('updatedAt').toMillis() - elapsedMs);
      await delivery.ref.parent.add({ ...delivery.data(), updatedAt });
      await delivery.ref.delete();
    }
  }
  async function sendUnreadDigest() {
    await unreadDigestJob.run(context);
    return drainQueue();
  }
  return {
    ...scenario,
    hiddenGroup,
    member,
    receiveMessage,
    receiveMention,
    storeChatPref,
    markRead,
    backdateDeliveries,
    sendUnreadDigest,
  };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

describe('the unread digest', () => {
  test('names only the senders of unread, unmuted and unblocked messages, and quotes nothing', async () => {
    const { member, storeDocument, receiveMessage, ...scenario } = await createScenario();
    const [read, muted, blocked] = await Promise.all([
      receiveMessage('Omitted Read'),
      receiveMessage('Omitted Muted'),
      receiveMessage('Omitted Blocked'),
      receiveMessage('Omitted Deleted', { deletedAt: Date.now() }),
      receiveMessage('Ada <b>'),
      scenario.receiveMention('Tom Tester'),
    ]);
    await scenario.markRead(read);
    await scenario.storeChatPref(muted, { mutedUntil: MUTED_FOREVER });
    const block = { memberId: member.id, blockedMemberId: blocked.senderId };
    await storeDocument('blocks', { id: `${member.id}_${blocked.senderId}`, ...block });

    const mails = await scenario.sendUnreadDigest();

    expect(mails).toMatchObject([{ to: member.email, subject: 'Ada <b> wrote to you' }]);
    expect(mails[0]!.html).toMatch(/Ada &lt;b&gt;[^]*Tom Tester/);
    expect(JSON.stringify(mails)).not.toMatch(/Omitted|Secret/);
    expect(await scenario.sendUnreadDigest()).toEqual([]);
  });

  test('goes out at most once a day, and only for a newer message that is an hour old', async () => {
    const { receiveMessage, backdateDeliveries, sendUnreadDigest } = await createScenario();
    await receiveMessage('Ada Sample', { createdAt: Date.now() - 40 * HOUR_MS });
    expect(await sendUnreadDigest()).toHaveLength(1);

    await backdateDeliveries(DAY_MS);
    await receiveMessage('Mei Sample', { createdAt: Date.now() });
    expect(await sendUnreadDigest()).toEqual([]);

    await backdateDeliveries(0);
    await receiveMessage('Tom Tester');
    expect(await sendUnreadDigest()).toMatchObject([
      { subject: 'Mei Sample, Tom Tester and Ada Sample wrote to you' },
    ]);

    await backdateDeliveries(12 * HOUR_MS);
    expect(await sendUnreadDigest()).toEqual([]);
  });

  test.each<[string, (scenario: Scenario, mention: Message) => Promise<unknown>]>([
    ['read the chat', ({ markRead }, mention) => markRead(mention)],
    [
      'muted the chat',
      ({ storeChatPref }, mention) => storeChatPref(mention, { mutedUntil: MUTED_FOREVER }),
    ],
    [
      'left the group',
      ({ storeDocument, member }) => storeDocument('accounts', { ...member, groupIds: [] }),
    ],
    [
      'chosen the level "nothing"',
      ({ storeDocument, member }, { channelId }) =>
        storeDocument('memberSettings', {
          id: member.id,
          groupNotificationLevels: { [channelId]: 'nothing' },
        }),
    ],
    [
      'turned its mail off',
      ({ storeDocument, member }) =>
        storeDocument('memberSettings', { id: member.id, emailPreferences: { mentions: false } }),
    ],
  ])('omits a mention once the member has %s', async (_description, applyChange) => {
    const scenario = await createScenario();
    const mention = await scenario.receiveMention('Tom Tester');
    await unreadDigestJob.run(scenario.context);
    await applyChange(scenario, mention);
    await scenario.drainQueue();
    const { docs } = await scenario.firestore.collection('mailDeliveries').get();
    expect(docs.map((delivery) => delivery.get('status'))).toEqual(['skipped']);
  });
});

describe('the weekly digest', () => {
  /** Other test files share the Auth emulator, so only `memberIds` are listed. */
  async function sendWeeklyDigest({ context, drainQueue }: Scenario, memberIds: string[]) {
    const listUsers = () => adminAuth.getUsers(memberIds.map((uid) => ({ uid })));
    await weeklyDigestJob.run({ ...context, auth: { listUsers } });
    return drainQueue();
  }

  test('goes to inactive members, with their groups apart from hidden ones', async () => {
    const scenario = await createScenario();
    const { member, hiddenGroup, storeDocument } = scenario;
    const activeMember = await createTestMember();
    const group = await storeDocument('groups', buildGroup());
    const otherGroup = await storeDocument('groups', buildGroup({ name: 'Omitted Group' }));
    const series = {
      id: 'series',
      date: '2090-06-10',
      recurrence: { frequency: 'weekly', untilDate: '2090-07-01' },
    } as const;
    await Promise.all([
      adminAuth.createUser({ uid: member.id }),
      createTestClient(activeMember),
      scenario.addMember('Mei Sample', { id: activeMember.id }),
      storeDocument('accounts', { ...member, groupIds: [group.id, hiddenGroup.id] }),
      ...[
        { groupId: null, text: 'The hall reopens' },
        { groupId: null, text: 'Omitted old news', createdAt: Date.now() - 8 * DAY_MS },
        { groupId: group.id },
        { groupId: group.id, deletedAt: Date.now() },
        { groupId: otherGroup.id },
        { groupId: hiddenGroup.id, text: 'Secret text' },
      ].map((post) => storeDocument('posts', buildPost(post))),
      ...[
        { title: 'Annual meeting', series },
        { title: 'Omitted occurrence', series, startsAt: Date.now() + 8 * DAY_MS },
        { title: 'Omitted event', cancelledAt: Date.now() },
        { title: 'Secret event', groupId: hiddenGroup.id },
      ].map((event) => storeDocument('events', buildEvent(event))),
    ]);

    const mails = await sendWeeklyDigest(scenario, [member.id, activeMember.id]);

    expect(mails).toMatchObject([{ to: member.email }]);
    expect(mails[0]!.text).toMatch(
      /The hall reopens[^]*Annual meeting[^]*Book Circle\n1 new post\n/,
    );
    expect(JSON.stringify(mails)).not.toMatch(/Omitted|Secret/);
  });

  test('is not sent if only a hidden group was active', async () => {
    const scenario = await createScenario();
    await adminAuth.createUser({ uid: scenario.member.id });
    await scenario.storeDocument('posts', buildPost({ groupId: scenario.hiddenGroup.id }));
    expect(await sendWeeklyDigest(scenario, [scenario.member.id])).toEqual([]);
  });
});
