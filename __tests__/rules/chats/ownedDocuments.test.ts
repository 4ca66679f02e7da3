import {
  collections,
  DEFAULT_MEMBER_SETTINGS,
  getDirectChannelId,
  MUTED_FOREVER,
} from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createRulesMember, getFirestoreAs, seedDocuments } from '../../support/rules';

const OWNED_DOCUMENTS = [
  {
    name: 'chatPrefs',
    getPath: (memberId: string, otherId: string) =>
      collections.chatPrefs.getDocumentPath(memberId, getDirectChannelId(memberId, otherId)),
    buildData: (memberId: string, otherId: string) => ({
      memberId,
      channelId: getDirectChannelId(memberId, otherId),
      archived: true,
      archivedAt: serverTimestamp(),
      mutedUntil: new Date(MUTED_FOREVER),
      muteChangedAt: serverTimestamp(),
      isPinned: true,
      isMarkedUnread: true,
      postsReadAt: new Date(),
      lastReadCursor: { createdAt: new Date(), messageId: randomUUID() },
      updatedAt: serverTimestamp(),
    }),
    invalidChanges: [
      { memberId: randomUUID() },
      { channelId: randomUUID() },
      { archived: 'yes' },
      { archivedAt: new Date(0) },
      { mutedUntil: 1 },
      { muteChangedAt: new Date() },
      { mutedUntil: null, muteChangedAt: null },
      { isPinned: 1 },
      { isMarkedUnread: null },
      { postsReadAt: 1 },
      { updatedAt: new Date(0) },
      { lastReadCursor: { createdAt: new Date() } },
    ],
  },
  {
    name: 'blocks',
    getPath: collections.blocks.getDocumentPath,
    buildData: (memberId: string, blockedMemberId: string) => ({
      memberId,
      blockedMemberId,
      createdAt: serverTimestamp(),
    }),
    invalidChanges: [
      { memberId: randomUUID() },
      { blockedMemberId: randomUUID() },
      { createdAt: new Date(0) },
    ],
  },
  {
    name: 'memberSettings',
    getPath: (memberId: string) => `memberSettings/${memberId}`,
    buildData: () => DEFAULT_MEMBER_SETTINGS,
    invalidChanges: [
      { isMessagePreviewEnabled: 'no' },
      { isReadReceiptEnabled: null },
      { newChatPolicy: 'nobody' },
      { groupNotificationLevels: { group: 'loud' } },
      { groupNotificationLevels: { ['x'.repeat(37)]: 'nothing' } },
      { emailPreferences: { news: 1 } },
      { emailPreferences: { posts: true } },
      { notificationPreferences: { news: 1 } },
      { notificationPreferences: { unknownKind: true } },
    ],
  },
];

describe.each(OWNED_DOCUMENTS)('$name', ({ name, getPath, buildData, invalidChanges }) => {
  async function createOwner() {
    const [owner, other] = await Promise.all([
      createRulesMember(),
      createRulesMember({ isOrganizationAdmin: true }),
    ]);
    return { owner, other, path: getPath(owner.id, other.id), data: buildData(owner.id, other.id) };
  }

  test('only the active owner reads and writes', async () => {
    const { owner, other, path, data } = await createOwner();
    await assertSucceeds(setDoc(doc(owner.firestore, path), data));
    await assertSucceeds(getDoc(doc(owner.firestore, path)));

    await createRulesMember({ id: owner.id, status: 'suspended' });
    for (const firestore of [other.firestore, owner.firestore, getFirestoreAs(null)]) {
      await assertFails(getDoc(doc(firestore, path)));
      await assertFails(
        getDocs(query(collection(firestore, name), where('memberId', '==', owner.id))),
      );
      await assertFails(setDoc(doc(firestore, path), data));
      await assertFails(deleteDoc(doc(firestore, path)));
    }
  });

  test('unknown keys and invalid values are denied', async () => {
    const { owner, path, data } = await createOwner();
    for (const changes of [...invalidChanges, { unknownKey: true }]) {
      await assertFails(setDoc(doc(owner.firestore, path), { ...data, ...changes }));
    }
  });
});

test.each([
  ['a direct chat of two others', getDirectChannelId(randomUUID(), randomUUID())],
  ['the chat of another group', randomUUID()],
])(
  'nobody archives %s, whose next message would show as un-archiving',
  async (_name, channelId) => {
    const { id: memberId, firestore } = await createRulesMember({ isOrganizationAdmin: true });
    const reference = doc(firestore, collections.chatPrefs.getDocumentPath(memberId, channelId));
    await assertFails(
      setDoc(reference, { memberId, channelId, archived: true, updatedAt: serverTimestamp() }),
    );
  },
);

test('the owner lists chat preferences and changes single fields, each with `updatedAt`', async () => {
  const channelId = randomUUID();
  const { id: memberId, firestore } = await createRulesMember({ groupIds: [channelId] });
  const reference = doc(firestore, collections.chatPrefs.getDocumentPath(memberId, channelId));
  const updatedAt = serverTimestamp();

  await assertFails(setDoc(reference, { memberId, channelId }));
  await assertSucceeds(
    setDoc(reference, { memberId, channelId, archived: true, archivedAt: updatedAt, updatedAt }),
  );
  await assertFails(updateDoc(reference, { isPinned: true }));
  await assertSucceeds(updateDoc(reference, { isPinned: true, updatedAt }));
  await assertSucceeds(getDocs(query(reference.parent, where('memberId', '==', memberId))));
});

test('a mute changes only together with `muteChangedAt`', async () => {
  const channelId = randomUUID();
  const { id: memberId, firestore } = await createRulesMember({ groupIds: [channelId] });
  const reference = doc(firestore, collections.chatPrefs.getDocumentPath(memberId, channelId));
  const mergeFields = (fields: object) =>
    setDoc(
      reference,
      { memberId, channelId, updatedAt: serverTimestamp(), ...fields },
      { merge: true },
    );
  const mutedUntil = new Date(MUTED_FOREVER);

  await assertFails(mergeFields({ mutedUntil }));
  await assertFails(mergeFields({ muteChangedAt: new Date(0) }));
  await assertSucceeds(mergeFields({ archived: true, mutedUntil: null }));
  await assertSucceeds(mergeFields({ mutedUntil, muteChangedAt: serverTimestamp() }));
  await assertSucceeds(mergeFields({ isPinned: true }));
  await assertFails(mergeFields({ mutedUntil: null }));
  await assertFails(mergeFields({ muteChangedAt: deleteField() }));
  await assertSucceeds(mergeFields({ mutedUntil: null, muteChangedAt: serverTimestamp() }));
});

test('the blocker lists and removes a block, and the blocked member cannot find it', async () => {
  const [blocker, blocked] = await Promise.all([createRulesMember(), createRulesMember()]);
  const path = collections.blocks.getDocumentPath(blocker.id, blocked.id);
  await seedDocuments({ [path]: { memberId: blocker.id, blockedMemberId: blocked.id } });

  await assertFails(
    getDocs(
      query(collection(blocked.firestore, 'blocks'), where('blockedMemberId', '==', blocked.id)),
    ),
  );
  await assertSucceeds(
    getDocs(query(collection(blocker.firestore, 'blocks'), where('memberId', '==', blocker.id))),
  );
  await assertSucceeds(deleteDoc(doc(blocker.firestore, path)));
});

test('a member cannot block themself', async () => {
  const { id, firestore } = await createRulesMember();

  await assertFails(
    setDoc(doc(firestore, collections.blocks.getDocumentPath(id, id)), {
      memberId: id,
      blockedMemberId: id,
      createdAt: serverTimestamp(),
    }),
  );
});
