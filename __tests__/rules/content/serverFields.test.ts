import { randomUUID } from 'node:crypto';
import { collections } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { buildPost } from '../../builders/post';
import { createRulesMember, seedDocuments } from '../../support/rules';
import { buildMessageData, createRulesChat, DELETION } from '../messages/createRulesChat';

test.each([{ isRemovedByAdmin: true }, { aggregatedAt: { reactionCounts: new Date(0) } }])(
  'a sender cannot write %j',
  async (fields) => {
    const { sender, channelId, messagePath } = await createRulesChat('direct');
    const newPath = collections.messages.getDocumentPath(channelId, randomUUID());
    const data = buildMessageData(channelId, sender.id, fields);
    await assertFails(setDoc(doc(sender.firestore, newPath), data));
    await assertFails(updateDoc(doc(sender.firestore, messagePath), { ...DELETION, ...fields }));

    await seedDocuments({ [newPath]: data });
    await assertSucceeds(updateDoc(doc(sender.firestore, newPath), DELETION));
  },
);

test.each([{ pinnedAt: new Date(0) }, { pinnedBy: randomUUID() }, { sharedKinds: ['file'] }])(
  "not even a group's admin can write %j to their post",
  async (fields) => {
    const groupId = randomUUID();
    const admin = await createRulesMember({ groupIds: [groupId], adminGroupIds: [groupId] });
    await seedDocuments({
      [collections.groups.getDocumentPath(groupId)]: { visibility: 'public' },
    });
    const { id, ...post } = buildPost({ authorId: admin.id, groupId });
    const reference = doc(admin.firestore, collections.posts.getDocumentPath(id));
    const now = serverTimestamp();
    const data = { ...post, createdAt: now, updatedAt: now };
    const edit = { text: 'Edited', editedAt: now, updatedAt: now };

    await assertFails(setDoc(reference, { ...data, ...fields }));
    await assertSucceeds(setDoc(reference, data));
    await assertFails(updateDoc(reference, { ...edit, ...fields }));
    await seedDocuments({ [reference.path]: { ...data, ...fields } });
    await assertSucceeds(updateDoc(reference, edit));
  },
);

test('neither its author nor an organization admin can read, change or delete a revision', async () => {
  const author = await createRulesMember();
  const path = collections.revisions.getDocumentPath(randomUUID());
  await seedDocuments({ [path]: { authorId: author.id } });
  for (const { firestore } of [author, await createRulesMember({ isOrganizationAdmin: true })]) {
    await assertFails(getDoc(doc(firestore, path)));
    await assertFails(setDoc(doc(firestore, path), { authorId: author.id }));
    await assertFails(deleteDoc(doc(firestore, path)));
  }
});
