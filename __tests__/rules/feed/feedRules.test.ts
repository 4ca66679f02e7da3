import { ATTACHMENT_LIMITS, MAX_TEXT_LENGTH } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  or,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { buildComment, buildPost } from '../../builders/post';
import { createRulesMember, getFirestoreAs, seedDocuments } from '../../support/rules';

type RulesMember = Awaited<ReturnType<typeof createRulesMember>>;

const groupIds = { public: randomUUID(), request: randomUUID(), hidden: randomUUID() };
const postIds = {
  news: randomUUID(),
  public: randomUUID(),
  request: randomUUID(),
  hidden: randomUUID(),
  removed: randomUUID(),
};
const now = serverTimestamp();
const EDIT = { text: 'Edited', editedAt: now, updatedAt: now };
const DELETION = { text: '', attachments: [], deletedAt: now, updatedAt: now };
let author: RulesMember, admin: RulesMember, nonMember: RulesMember, suspended: RulesMember;

const buildAttachments = (kind: string, count: number) =>
  Array.from({ length: count }, () => ({ kind }));

async function createDocument(member: RulesMember, collectionName: string, overrides: object = {}) {
  const content =
    collectionName === 'posts'
      ? buildPost({ groupId: groupIds.public })
      : buildComment({ postId: postIds.public });
  const reference = doc(member.firestore, collectionName, content.id);
  await setDoc(reference, {
    ...omit(content, ['id']),
    authorId: member.id,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  });
  return reference;
}

beforeAll(async () => {
  const allGroupIds = Object.values(groupIds);
  author = await createRulesMember({ groupIds: allGroupIds });
  admin = await createRulesMember({
    groupIds: allGroupIds,
    adminGroupIds: allGroupIds,
    isOrganizationAdmin: true,
  });
  nonMember = await createRulesMember();
  suspended = await createRulesMember({ groupIds: allGroupIds, status: 'suspended' });
  await seedDocuments({
    [`posts/${postIds.news}`]: buildPost({ groupId: null }),
    [`posts/${postIds.removed}`]: buildPost({ groupId: groupIds.public, deletedAt: 1 }),
  });
  for (const visibility of ['public', 'request', 'hidden'] as const) {
    await seedDocuments({
      [`groups/${groupIds[visibility]}`]: { visibility },
      [`posts/${postIds[visibility]}`]: buildPost({ groupId: groupIds[visibility] }),
    });
  }
});

test.each([
  ['news', assertSucceeds],
  ['public', assertSucceeds],
  ['request', assertFails],
  ['hidden', assertFails],
] as const)(
  'a %s post and its comments are readable according to visibility',
  async (kind, assertNonMemberRead) => {
    const organizationAdmin = await createRulesMember({ isOrganizationAdmin: true });
    const readOperations: ((firestore: RulesMember['firestore']) => Promise<unknown>)[] = [
      (firestore) => getDoc(doc(firestore, 'posts', postIds[kind])),
      (firestore) =>
        getDocs(
          query(
            collection(firestore, 'posts'),
            where('groupId', '==', kind === 'news' ? null : groupIds[kind]),
          ),
        ),
      (firestore) =>
        getDocs(query(collection(firestore, 'comments'), where('postId', '==', postIds[kind]))),
    ];
    for (const read of readOperations) {
      await assertSucceeds(read(author.firestore));
      await assertNonMemberRead(read(nonMember.firestore));
      await assertNonMemberRead(read(organizationAdmin.firestore));
      await assertFails(read(suspended.firestore));
      await assertFails(read(getFirestoreAs(null)));
    }
  },
);

test('the comments of a removed post cannot be read', () =>
  assertFails(
    getDocs(
      query(collection(author.firestore, 'comments'), where('postId', '==', postIds.removed)),
    ),
  ));

test('the Feed query is allowed for joined groups only', async () => {
  const filter = or(where('groupId', '==', null), where('groupId', 'in', Object.values(groupIds)));
  await assertSucceeds(getDocs(query(collection(author.firestore, 'posts'), filter)));
  await assertFails(getDocs(query(collection(nonMember.firestore, 'posts'), filter)));
  await assertFails(getDocs(collection(author.firestore, 'posts')));
  await assertFails(getDocs(collection(author.firestore, 'comments')));
});

describe.each([
  ['posts', ATTACHMENT_LIMITS.post],
  ['comments', ATTACHMENT_LIMITS.comment],
])('%s', (collectionName, limits) => {
  test('accepts content up to the limits', async () => {
    const attachments = Object.entries(limits).flatMap(([kind, count]) =>
      buildAttachments(kind, count),
    );
    await assertSucceeds(
      createDocument(author, collectionName, { text: '😀'.repeat(MAX_TEXT_LENGTH) }),
    );
    await assertSucceeds(createDocument(author, collectionName, { text: '', attachments }));
  });

  test.each([
    ['text over the limit', { text: '😀'.repeat(MAX_TEXT_LENGTH + 1) }],
    ['blank content', { text: ' ' }],
    ['a voice message', { attachments: buildAttachments('voice', 1) }],
    ['a photo over the limit', { attachments: buildAttachments('photo', limits.photo + 1) }],
    ['another author', { authorId: randomUUID() }],
    ['a client timestamp', { createdAt: new Date() }],
    ['an unknown field', { isPinned: true }],
  ])('rejects %s', (_name, overrides) =>
    assertFails(createDocument(author, collectionName, overrides)),
  );

  test('creation needs an active member of the group', async () => {
    await assertFails(createDocument(nonMember, collectionName));
    await assertFails(createDocument(suspended, collectionName));
  });

  test('only the author edits, and an edit sets editedAt', async () => {
    const reference = await createDocument(author, collectionName);
    await assertFails(updateDoc(doc(admin.firestore, reference.path), EDIT));
    await assertFails(updateDoc(reference, omit(EDIT, ['editedAt'])));
    await assertFails(updateDoc(reference, { ...EDIT, text: 'x'.repeat(MAX_TEXT_LENGTH + 1) }));
    await assertFails(updateDoc(reference, { ...EDIT, groupId: groupIds.hidden }));
    await assertFails(updateDoc(reference, { ...EDIT, postId: postIds.news }));
    await assertFails(updateDoc(reference, { ...EDIT, commentCount: 5 }));
    await assertSucceeds(updateDoc(reference, EDIT));
  });

  test('only the author deletes, which empties the content and is final', async () => {
    const reference = await createDocument(author, collectionName);
    await assertFails(deleteDoc(reference));
    await assertFails(updateDoc(doc(admin.firestore, reference.path), DELETION));
    await assertFails(updateDoc(reference, omit(DELETION, ['text'])));
    await assertSucceeds(updateDoc(reference, DELETION));
    await assertFails(updateDoc(reference, { ...EDIT, deletedAt: null }));
    await assertFails(updateDoc(reference, EDIT));
  });
});

test('only an organization admin publishes news, and every member comments on it', async () => {
  await assertSucceeds(createDocument(admin, 'posts', { groupId: null, isNews: true }));
  await assertFails(createDocument(admin, 'posts', { isNews: true }));
  await assertFails(createDocument(author, 'posts', { groupId: null, isNews: true }));
  await assertFails(createDocument(author, 'posts', { groupId: null, isNews: false }));
  await assertSucceeds(createDocument(nonMember, 'comments', { postId: postIds.news }));
});

test('a new post has no comments', () =>
  assertFails(createDocument(author, 'posts', { commentCount: 9 })));

test('a comment holds photos only and needs an undeleted post', async () => {
  await assertFails(
    createDocument(author, 'comments', { attachments: buildAttachments('file', 1) }),
  );
  await assertFails(createDocument(author, 'comments', { postId: postIds.removed }));
  await assertFails(createDocument(author, 'comments', { postId: randomUUID() }));
});

test('an author who left the group can disable the preview and delete, but not enable or edit', async () => {
  const post = buildPost({
    authorId: nonMember.id,
    groupId: groupIds.public,
    isPublicPreviewEnabled: true,
  });
  await seedDocuments({ [`posts/${post.id}`]: post });
  const reference = doc(nonMember.firestore, 'posts', post.id);
  await assertFails(
    updateDoc(doc(admin.firestore, reference.path), {
      isPublicPreviewEnabled: false,
      updatedAt: now,
    }),
  );
  await assertSucceeds(updateDoc(reference, { isPublicPreviewEnabled: false, updatedAt: now }));
  await assertFails(updateDoc(reference, { isPublicPreviewEnabled: true, updatedAt: now }));
  await assertFails(updateDoc(reference, EDIT));
  await assertSucceeds(updateDoc(reference, DELETION));
});

describe('a member whom the author of a post has blocked', () => {
  async function createPostOfBlocker(groupId: string | null, { id }: RulesMember) {
    const post = buildPost({ groupId });
    await seedDocuments({ [`posts/${post.id}`]: post });
    const blockMember = () => seedDocuments({ [`blocks/${post.authorId}_${id}`]: {} });
    return { postId: post.id, blockMember };
  }

  test('cannot comment or edit there, but can delete an earlier comment', async () => {
    const { postId, blockMember } = await createPostOfBlocker(groupIds.public, author);
    const comment = await createDocument(author, 'comments', { postId });
    await blockMember();
    await assertFails(createDocument(author, 'comments', { postId }));
    await assertFails(updateDoc(comment, EDIT));
    await assertSucceeds(updateDoc(comment, DELETION));
  });

  test.each([
    ['on news', null, {}],
    ['as the group’s admin', groupIds.public, { adminGroupIds: [groupIds.public] }],
    ['as an organization admin', groupIds.public, { isOrganizationAdmin: true }],
  ])('can comment %s', async (_, groupId, roles) => {
    const member = await createRulesMember({ groupIds: [groupIds.public], ...roles });
    const { postId, blockMember } = await createPostOfBlocker(groupId, member);
    await blockMember();
    await assertSucceeds(createDocument(member, 'comments', { postId }));
  });
});
