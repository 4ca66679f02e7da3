import { MAX_TITLE_LENGTH } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { buildMediaUrl, SAMPLE_THUMBHASH } from '../../builders/attachment';
import { buildPost } from '../../builders/post';
import { createRulesMember, seedDocuments } from '../../support/rules';

type RulesMember = Awaited<ReturnType<typeof createRulesMember>>;

const now = serverTimestamp();
const { groupId } = buildPost();
let admin: RulesMember, member: RulesMember;

beforeAll(async () => {
  admin = await createRulesMember({ isOrganizationAdmin: true });
  member = await createRulesMember({ groupIds: [groupId!] });
  await seedDocuments({ [`groups/${groupId}`]: { visibility: 'public' } });
});

function buildCover({ id }: RulesMember, overrides = {}) {
  return {
    url: buildMediaUrl(id),
    thumbnailUrl: buildMediaUrl(id),
    thumbhash: SAMPLE_THUMBHASH,
    ...overrides,
  };
}

async function publishPost(author: RulesMember, overrides = {}) {
  const post = buildPost({ groupId: null, authorId: author.id, ...overrides });
  const reference = doc(author.firestore, 'posts', post.id);
  await setDoc(reference, { ...omit(post, ['id']), createdAt: now, updatedAt: now });
  return reference;
}

test('only news has a headline and a cover, which its author edits and a deletion removes', async () => {
  await assertFails(publishPost(member, { groupId, headline: 'Official' }));
  await assertFails(publishPost(member, { groupId, cover: buildCover(member) }));
  const edit = { editedAt: now, updatedAt: now };
  await assertFails(
    updateDoc(await publishPost(member, { groupId }), { ...edit, headline: 'Official' }),
  );

  const headline = '😀'.repeat(MAX_TITLE_LENGTH);
  const news = await assertSucceeds(publishPost(admin, { headline, cover: buildCover(admin) }));
  await assertFails(updateDoc(news, { headline: 'Unmarked edit', updatedAt: now }));
  await assertSucceeds(updateDoc(news, { ...edit, headline: 'Changed', cover: null }));
  const deletion = { text: '', attachments: [], deletedAt: now, updatedAt: now };
  await assertFails(updateDoc(news, deletion));
  await assertSucceeds(
    updateDoc(news, { ...deletion, headline: deleteField(), cover: deleteField() }),
  );
});

test('denies a malformed headline or cover at creation and in an edit', async () => {
  const news = await publishPost(admin);
  for (const fields of [
    { headline: 'x'.repeat(MAX_TITLE_LENGTH + 1) },
    { headline: 'Two\nlines' },
    { headline: 1 },
    { cover: 'picture' },
    { cover: buildCover(member) },
    { cover: buildCover(admin, { thumbnailUrl: 'https://example.org/pixel' }) },
    { cover: buildCover(admin, { thumbhash: 'x'.repeat(37) }) },
    { cover: buildCover(admin, { padding: 'x' }) },
  ]) {
    await assertFails(publishPost(admin, fields));
    await assertFails(updateDoc(news, { ...fields, editedAt: now, updatedAt: now }));
  }
});

test('only active admins read scheduled news, and no client writes it', async () => {
  const path = `scheduledNews/${buildPost().id}`;
  await seedDocuments({ [path]: { authorId: admin.id } });
  const suspended = await createRulesMember({ isOrganizationAdmin: true, status: 'suspended' });
  await assertSucceeds(getDocs(collection(admin.firestore, 'scheduledNews')));
  for (const { firestore } of [member, suspended]) {
    await assertFails(getDoc(doc(firestore, path)));
    await assertFails(getDocs(collection(firestore, 'scheduledNews')));
  }
  await assertFails(setDoc(doc(admin.firestore, path), { authorId: admin.id }));
  await assertFails(deleteDoc(doc(admin.firestore, path)));
});
