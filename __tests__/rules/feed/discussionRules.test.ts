import { EVERYONE_MENTION_ID, REACTION_EMOJIS } from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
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
import { randomUUID } from 'node:crypto';
import { buildEvent } from '../../builders/event';
import { buildComment, buildPost } from '../../builders/post';
import { createRulesMember, seedDocuments } from '../../support/rules';

type RulesMember = Awaited<ReturnType<typeof createRulesMember>>;

const groupId = randomUUID();
const now = serverTimestamp();
const EDIT = { text: 'Edited', editedAt: now, updatedAt: now };
let member: RulesMember, admin: RulesMember, nonMember: RulesMember;

beforeAll(async () => {
  member = await createRulesMember({ groupIds: [groupId] });
  admin = await createRulesMember({ groupIds: [groupId], adminGroupIds: [groupId] });
  nonMember = await createRulesMember({ isOrganizationAdmin: true });
  await seedDocuments({ [`groups/${groupId}`]: { visibility: 'hidden' } });
});

async function createContent(
  { id: authorId, firestore }: RulesMember,
  collectionName: string,
  { id, ...fields }: { id: string },
) {
  const reference = doc(firestore, collectionName, id);
  await setDoc(reference, { ...fields, authorId, createdAt: now, updatedAt: now });
  return reference;
}

const createComment = (author: RulesMember, fields: object) =>
  createContent(author, 'comments', buildComment(fields));

const listByField = (
  { firestore }: RulesMember,
  collectionName: string,
  field: string,
  id: string,
) => getDocs(query(collection(firestore, collectionName), where(field, '==', id)));

/** Stores a post or an event with one comment. */
async function seedThread(kind: 'post' | 'event', overrides: object = {}) {
  const parent = (kind === 'post' ? buildPost : buildEvent)({ groupId, ...overrides });
  const fields = { [`${kind}Id`]: parent.id };
  const comment = buildComment({ ...fields, authorId: member.id });
  await seedDocuments({ [`${kind}s/${parent.id}`]: parent, [`comments/${comment.id}`]: comment });
  return { id: parent.id, fields, commentId: comment.id };
}

describe.each(['post', 'event'] as const)('the thread of a %s', (kind) => {
  test('is read and written only by those who see it', async () => {
    const { id, fields, commentId } = await seedThread(kind);
    for (const [caller, assertResult] of [
      [member, assertSucceeds],
      [nonMember, assertFails],
    ] as const) {
      await assertResult(listByField(caller, 'comments', `${kind}Id`, id));
      await assertResult(getDoc(doc(caller.firestore, 'comments', commentId)));
      await assertResult(createComment(caller, fields));
    }
    await assertSucceeds(
      createComment(nonMember, (await seedThread(kind, { groupId: null })).fields),
    );
  });

  test('takes replies to its own comments, one level deep', async () => {
    const { fields, commentId } = await seedThread(kind);
    const reply = await createComment(admin, { ...fields, replyToId: commentId });
    for (const replyToId of [reply.id, (await seedThread(kind)).commentId, randomUUID(), null])
      await assertFails(createComment(admin, { ...fields, replyToId }));
    await assertFails(updateDoc(reply, { ...EDIT, replyToId: reply.id }));
  });

  test('takes no comment or edit once closed, but a deletion', async () => {
    const { fields, commentId } = await seedThread(kind, { commentLock: 'author' });
    const comment = doc(member.firestore, 'comments', commentId);
    await assertFails(createComment(admin, fields));
    await assertFails(updateDoc(comment, EDIT));
    await assertSucceeds(updateDoc(comment, { text: '', deletedAt: now, updatedAt: now }));
  });

  test('has private follows, which only a reader writes', async () => {
    const { id, fields } = await seedThread(kind);
    const getFollow = (caller: RulesMember, owner = caller) =>
      doc(caller.firestore, `threadFollows/${id}_${owner.id}`);
    const follow = { ...fields, memberId: member.id, isFollowing: false };
    await assertSucceeds(getDoc(getFollow(member)));
    await assertSucceeds(setDoc(getFollow(member), follow));
    await assertFails(setDoc(getFollow(member), { ...follow, isFollowing: 'yes' }));
    await assertFails(setDoc(getFollow(member), { ...follow, note: '' }));
    await assertFails(setDoc(getFollow(admin, member), follow));
    await assertFails(setDoc(getFollow(nonMember), { ...follow, memberId: nonMember.id }));
    await assertFails(getDoc(getFollow(admin, member)));
    await assertFails(listByField(admin, 'threadFollows', `${kind}Id`, id));
  });
});

test('a comment has one parent', async () => {
  const [post, event] = [await seedThread('post'), await seedThread('event', { groupId: null })];
  await assertFails(createComment(member, { ...post.fields, ...event.fields }));
});

describe.each([
  ['post', 'postId'],
  ['post', 'commentId'],
  ['event', 'commentId'],
] as const)('a reaction in the thread of a %s by %s', (kind, field) => {
  async function seedTarget(overrides?: object) {
    const thread = await seedThread(kind, overrides);
    const id = field === 'postId' ? thread.id : thread.commentId;
    const getReference = (caller: RulesMember, owner = caller) =>
      doc(caller.firestore, `feedReactions/${id}_${owner.id}`);
    const setReaction = (caller: RulesMember, fields = {}, owner = caller) =>
      setDoc(getReference(caller, owner), {
        [field]: id,
        memberId: owner.id,
        emoji: '👍',
        ...fields,
      });
    return { id, getReference, setReaction };
  }

  test('is written by its owner, also in a closed thread, and listed by readers', async () => {
    const { id, getReference, setReaction } = await seedTarget({ commentLock: 'moderator' });
    await assertSucceeds(getDoc(getReference(member)));
    for (const emoji of REACTION_EMOJIS) await assertSucceeds(setReaction(member, { emoji }));
    for (const fields of [{ emoji: '💩' }, { note: '' }, { messageId: id }, { memberId: admin.id }])
      await assertFails(setReaction(member, fields));
    await assertFails(setReaction(admin, {}, member));
    await assertFails(setReaction(nonMember));
    await assertSucceeds(listByField(admin, 'feedReactions', field, id));
    await assertFails(listByField(nonMember, 'feedReactions', field, id));
    await assertFails(listByField(admin, 'feedReactions', 'memberId', member.id));
    await assertFails(deleteDoc(getReference(admin, member)));
    await assertSucceeds(deleteDoc(getReference(member)));
  });

  if (kind === 'event') return;
  test('is denied under a deleted post, and under the post of a blocker', async () => {
    await assertFails((await seedTarget({ deletedAt: 1 })).setReaction(member));
    const authorId = randomUUID();
    await seedDocuments({ [`blocks/${authorId}_${member.id}`]: {} });
    await assertFails((await seedTarget({ authorId })).setReaction(member));
  });
});

test('only a group admin mentions everyone, and only in a post of that group', async () => {
  const mentionIds = [EVERYONE_MENTION_ID];
  const post = await createContent(admin, 'posts', buildPost({ groupId, mentionIds }));
  await assertFails(createContent(member, 'posts', buildPost({ groupId, mentionIds })));
  await assertFails(createContent(nonMember, 'posts', buildPost({ groupId: null, mentionIds })));
  await assertFails(createComment(admin, { postId: post.id, mentionIds }));
  const memberPost = await createContent(member, 'posts', buildPost({ groupId }));
  await assertFails(updateDoc(memberPost, { ...EDIT, mentionIds }));
});

test.each([{ commentLock: 'author' as const }, { reactionCounts: { '👍': 9 } }])(
  'only the server writes %j',
  async (fields) => {
    await assertFails(createContent(member, 'posts', buildPost({ groupId, ...fields })));
    const post = await createContent(member, 'posts', buildPost({ groupId }));
    await assertFails(updateDoc(post, { ...EDIT, ...fields }));
    await assertFails(createComment(member, { postId: post.id, ...fields }));
  },
);
