import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  or,
  query,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore';
import { seedDocuments } from '../../support/rules';
import { createRulesChat } from '../messages/createRulesChat';

describe.each(['direct', 'group'] as const)('a %s channel', (kind) => {
  async function createChannel() {
    const chat = await createRulesChat(kind);
    const { sender, recipient, channelId } = chat;
    const isDirect = kind === 'direct';
    const data = {
      kind,
      memberIds: isDirect ? [sender.id, recipient.id] : null,
      groupId: isDirect ? null : channelId,
      lastMessage: null,
      updatedAt: new Date(),
    };
    const filter = isDirect
      ? where('memberIds', 'array-contains', recipient.id)
      : where('groupId', 'in', [channelId]);
    const listChannels = (firestore: Firestore) =>
      getDocs(query(collection(firestore, 'channels'), filter));
    return { ...chat, path: `channels/${channelId}`, data, listChannels };
  }

  test('only active participants read it', async () => {
    const { recipient, nonMembers, path, data, listChannels, suspendMember } =
      await createChannel();
    await seedDocuments({ [path]: data });

    await assertSucceeds(getDoc(doc(recipient.firestore, path)));
    expect((await listChannels(recipient.firestore)).size).toBe(1);
    await assertFails(getDocs(collection(recipient.firestore, 'channels')));

    await suspendMember(recipient);
    for (const { firestore } of [...nonMembers, recipient]) {
      await assertFails(getDoc(doc(firestore, path)));
      await assertFails(listChannels(firestore));
    }
  });

  test('a disjunction of own chats and a group needs membership of that group', async () => {
    const { recipient, channelId } = await createChannel();
    const filter = or(
      where('memberIds', 'array-contains', recipient.id),
      where('groupId', '==', channelId),
    );
    const assertResult = kind === 'group' ? assertSucceeds : assertFails;

    await assertResult(getDocs(query(collection(recipient.firestore, 'channels'), filter)));
  });

  test('no participant writes it', async () => {
    const { recipient, path, data } = await createChannel();
    const reference = doc(recipient.firestore, path);

    await assertFails(setDoc(reference, data));
    await seedDocuments({ [path]: data });
    await assertFails(updateDoc(reference, { updatedAt: new Date() }));
    await assertFails(deleteDoc(reference));
  });
});
