import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { buildPost } from '../../builders/post';
import { createRulesMember, seedDocuments } from '../../support/rules';

type RulesMember = Awaited<ReturnType<typeof createRulesMember>>;

const now = serverTimestamp();
const DELETION = { text: '', attachments: [], deletedAt: now, updatedAt: now };
const { groupId } = buildPost();
let admin: RulesMember, member: RulesMember;

beforeAll(async () => {
  admin = await createRulesMember({ isOrganizationAdmin: true });
  member = await createRulesMember({ groupIds: [groupId!] });
  await seedDocuments({ [`groups/${groupId}`]: { visibility: 'public' } });
});

async function publishNotice(author: RulesMember, overrides = {}) {
  const post = buildPost({
    groupId: null,
    authorId: author.id,
    isOfficialNotice: true,
    ...overrides,
  });
  const reference = doc(author.firestore, 'posts', post.id);
  await setDoc(reference, { ...omit(post, ['id']), createdAt: now, updatedAt: now });
  return reference;
}

function confirmNotice(caller: RulesMember, postId: string, overrides = {}, ownerId = caller.id) {
  return setDoc(doc(caller.firestore, `noticeConfirmations/${postId}_${ownerId}`), {
    postId,
    memberId: ownerId,
    source: 'app',
    confirmedAt: now,
    ...overrides,
  });
}

test('only news can be a notice, which can be deleted but not edited or unmarked', async () => {
  await assertFails(publishNotice(member));
  await assertFails(publishNotice(member, { groupId }));
  await assertSucceeds(publishNotice(member, { groupId, isOfficialNotice: false }));
  await assertFails(publishNotice(admin, { isOfficialNotice: 'yes' }));
  const edit = { text: 'Edited', editedAt: now, updatedAt: now };
  const news = await publishNotice(admin, { isOfficialNotice: false });
  await assertFails(updateDoc(news, { ...edit, isOfficialNotice: true }));
  const notice = await assertSucceeds(publishNotice(admin));
  await assertFails(updateDoc(notice, edit));
  await assertFails(updateDoc(notice, { isOfficialNotice: false, updatedAt: now }));
  await assertSucceeds(updateDoc(notice, DELETION));
});

test('a member confirms once, and only they read the confirmation', async () => {
  const { id } = await publishNotice(admin);
  const path = `noticeConfirmations/${id}_${member.id}`;
  const listConfirmations = ({ firestore }: RulesMember) =>
    getDocs(
      query(collection(firestore, 'noticeConfirmations'), where('memberId', '==', member.id)),
    );
  await assertSucceeds(confirmNotice(member, id));
  await assertSucceeds(listConfirmations(member));
  await assertFails(confirmNotice(member, id));
  await assertFails(deleteDoc(doc(member.firestore, path)));
  await assertFails(getDoc(doc(admin.firestore, path)));
  await assertFails(listConfirmations(admin));
});

test('denies a confirmation that is another’s, malformed or for no current notice', async () => {
  const notice = await publishNotice(admin);
  await assertFails(confirmNotice(admin, notice.id, {}, member.id));
  await assertFails(confirmNotice(admin, notice.id, { memberId: admin.id }, member.id));
  await assertFails(confirmNotice(await createRulesMember({ status: 'suspended' }), notice.id));
  for (const overrides of [{ source: 'mail' }, { confirmedAt: new Date(0) }, { entryId: 'entry' }])
    await assertFails(confirmNotice(member, notice.id, overrides));
  await assertFails(
    confirmNotice(member, (await publishNotice(admin, { isOfficialNotice: false })).id),
  );
  await updateDoc(notice, DELETION);
  await assertFails(confirmNotice(member, notice.id));
});

test('only admins read the record of a notice, and no client writes it', async () => {
  const path = `officialNotices/${buildPost().id}`;
  await seedDocuments({ [path]: { title: 'Annual meeting' } });
  await assertSucceeds(getDoc(doc(admin.firestore, path)));
  await assertFails(getDoc(doc(member.firestore, path)));
  await assertFails(setDoc(doc(admin.firestore, path), {}));
  await assertFails(deleteDoc(doc(admin.firestore, path)));
});
