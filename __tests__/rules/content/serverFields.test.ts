import { randomUUID } from 'node:crypto';
import { collections } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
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
