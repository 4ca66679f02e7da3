import { collections, MUTED_FOREVER } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { writeDocuments } from '../../../dev/seed/writeDocuments';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { messageType } from '../../../functions/src/content/contentTypes';
import { handleContentWrite } from '../../../functions/src/content/handleContentWrite';
import { indexChatMutes } from '../../../functions/src/migrations/indexChatMutes';
import { runMigration } from '../../../functions/src/migrations/runMigration';
import { getDeviceTokenReference } from '../../../functions/src/push/deviceTokens';
import { MIN_CACHED_CHANGE_COUNT } from '../../../functions/src/core/readCachedQuery';
import { readCache } from '../../../functions/src/core/queryCaches';
import { syncDeviceTokens } from '../../../functions/src/push/syncDeviceTokens';
import type { PushNotification } from '../../../functions/src/services/PushSender';
import { buildMessage } from '../../builders/message';
import { buildRosterFields } from '../../builders/rosterEntry';
import { createTestGroup, startUsageMeter, TOOLING_CALLER } from '../../support/admin';
import { createEmptyOrganization } from '../../support/emptyOrganization';
import { readCreationChange } from '../../support/recordChange';

const CACHEABLE_TIME = new Date(1000);
const mutedUntil = new Date(MUTED_FOREVER);

let organization: Awaited<ReturnType<typeof createEmptyOrganization>>;

beforeAll(async () => {
  organization = await createEmptyOrganization();
});

/** Creates a group without triggers, whose caches hold `member` and others who have muted it. */
async function createCachedGroup() {
  const { context, admin, signIn } = organization;
  const { firestore } = context;
  const { email } = await admin.call('saveRosterEntry', { ...buildRosterFields(), entryId: null });
  const member = await signIn(email);
  await member.saveProfile();
  const { id: groupId } = await createTestGroup(
    { admins: [await admin.readAccount()], members: [await member.readAccount()] },
    firestore,
  );
  const otherIds = range(MIN_CACHED_CHANGE_COUNT).map(() => randomUUID());
  await firestore.doc(`groups/${groupId}`).update({ memberCount: otherIds.length + 2 });
  await writeDocuments(
    otherIds.flatMap((memberId) => [
      [
        getDeviceTokenReference(firestore, memberId).path,
        {
          memberId,
          token: memberId,
          platform: 'ios',
          groupIds: [groupId],
          updatedAt: CACHEABLE_TIME,
        },
      ],
      [
        collections.chatPrefs.getDocumentPath(memberId, groupId),
        { memberId, channelId: groupId, archived: true, mutedUntil, muteChangedAt: CACHEABLE_TIME },
      ],
    ]),
    firestore,
  );
  const device = { token: randomUUID(), platform: 'ios' } as const;
  const tokenReference = getDeviceTokenReference(firestore, device.token);
  const prefReference = firestore.doc(collections.chatPrefs.getDocumentPath(member.id, groupId));
  const writePref = (fields: object) =>
    prefReference.set({ memberId: member.id, channelId: groupId, ...fields });

  /** Returns the tokens that the message was pushed to. */
  async function sendMessage() {
    const message = buildMessage({
      channelId: groupId,
      senderId: admin.id,
      createdAt: Date.now() + 1,
    });
    await writeMessages([message], firestore);
    const pushedTokens: string[] = [];
    const send = async (pushes: PushNotification[]) => {
      pushedTokens.push(...pushes.flatMap(({ tokens }) => tokens));
      return { failedTokens: [], invalidTokens: [] };
    };
    const reference = firestore.doc(collections.messages.getDocumentPath(groupId, message.id));
    await handleContentWrite(
      { ...context, pushSender: { send } },
      messageType,
      await readCreationChange(reference),
    );
    return pushedTokens;
  }
  async function readCacheText(kind: 'devices' | 'mutes') {
    return JSON.stringify(await readCache(firestore, { cacheKey: `${kind}_${groupId}`, groupId }));
  }

  await member.call('registerDeviceToken', device);
  await tokenReference.update({ updatedAt: CACHEABLE_TIME });
  await writePref({ mutedUntil: CACHEABLE_TIME, muteChangedAt: CACHEABLE_TIME });
  expect(await sendMessage()).toEqual([device.token]);
  expect(await readCacheText('devices')).toContain(device.token);
  expect(await readCacheText('mutes')).toContain(member.id);
  return {
    context,
    admin,
    member,
    groupId,
    otherIds,
    device,
    tokenReference,
    prefReference,
    writePref,
    sendMessage,
    readCacheText,
  };
}

type CachedGroup = Awaited<ReturnType<typeof createCachedGroup>>;

test.each<[string, (group: CachedGroup) => Promise<unknown>]>([
  [
    'a mute',
    ({ writePref }) => writePref({ mutedUntil, muteChangedAt: FieldValue.serverTimestamp() }),
  ],
  [
    'a block',
    ({ context, member, admin }) =>
      context.firestore
        .doc(collections.blocks.getDocumentPath(member.id, admin.id))
        .set({ memberId: member.id, blockedMemberId: admin.id }),
  ],
  [
    'a removal',
    ({ admin, member, groupId }) =>
      admin.call('manageGroupMembers', { groupId, action: 'remove', memberIds: [member.id] }),
  ],
  ['a suspension', ({ admin, member }) => admin.call('suspendMembers', { memberIds: [member.id] })],
  [
    'a sign-out',
    ({ member, device }) =>
      member.call('unregisterDeviceToken', { token: device.token, memberId: member.id }),
  ],
  [
    "the sender's sign-in on the device",
    ({ admin, device }) => admin.call('registerDeviceToken', device),
  ],
  [
    'a synced notification level',
    async ({ context, member, groupId }) => {
      const settings = { groupNotificationLevels: { [groupId]: 'nothing' } };
      await context.firestore.doc(`memberSettings/${member.id}`).set(settings);
      await syncDeviceTokens(context, member.id);
    },
  ],
])('%s stops the push of the next message to a cached device', async (_name, applyChange) => {
  const group = await createCachedGroup();

  await applyChange(group);

  expect(await group.sendMessage()).toEqual([]);
});

test('a message reads no cached token and no muted, archived chat', async () => {
  const { sendMessage } = await createCachedGroup();
  const readUsage = await startUsageMeter([TOOLING_CALLER]);

  await sendMessage();

  // Each cache costs a shard, a query for changes and a count. Un-archiving costs one query.
  expect(await readUsage(['deviceTokens', 'chatPrefs', 'queryCaches'])).toMatchObject({
    readCount: 7,
    writeCount: 0,
  });
});

test('a member who muted, left and joined again gets the next message', async () => {
  const { member, groupId, device, writePref, sendMessage } = await createCachedGroup();
  await writePref({ mutedUntil, muteChangedAt: FieldValue.serverTimestamp() });
  await member.call('leaveGroup', { groupId });
  expect(await sendMessage()).toEqual([]);

  await member.call('joinGroup', { groupId });

  expect(await sendMessage()).toEqual([device.token]);
});

test('a registration advances `updatedAt` only if it changes the token', async () => {
  const { member, device, tokenReference } = await createCachedGroup();
  const readUpdatedAt = async () => (await tokenReference.get()).get('updatedAt').toDate();

  await member.call('registerDeviceToken', device);
  expect(await readUpdatedAt()).toEqual(CACHEABLE_TIME);
  await member.call('registerDeviceToken', { ...device, isPermissionMissing: true });
  expect(await readUpdatedAt()).not.toEqual(CACHEABLE_TIME);
});

test("a member's deletion removes their token and id from the caches", async () => {
  const { admin, member, otherIds, device, readCacheText } = await createCachedGroup();

  await member.call('requestDeletion', { shouldDeleteContent: false });
  await admin.call('completeDeletion', { memberId: member.id });

  for (const text of [await readCacheText('devices'), await readCacheText('mutes')]) {
    expect(text).not.toMatch(new RegExp(`${member.id}|${device.token}`));
    expect(text).toContain(otherIds[0]);
  }
});

test.each([
  { name: 'stays archived and gets no push', fields: { mutedUntil }, isMuted: true },
  { name: 'without `mutedUntil` is un-archived', fields: {}, isMuted: false },
])('a migrated chat $name', async ({ fields, isMuted }) => {
  const { context, prefReference, writePref, sendMessage } = await createCachedGroup();
  await writePref({ archived: true, archivedAt: CACHEABLE_TIME, ...fields });

  expect(await runMigration(context.firestore, [indexChatMutes])).toBe(1);
  expect(await runMigration(context.firestore, [indexChatMutes])).toBe(0);

  expect(await sendMessage()).toHaveLength(isMuted ? 0 : 1);
  expect((await prefReference.get()).get('archived')).toBe(isMuted);
});
