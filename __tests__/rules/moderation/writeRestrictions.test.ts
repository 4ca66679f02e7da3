import { randomUUID } from 'node:crypto';
import {
  collections,
  createMentionToken,
  getWriteRestriction,
  HOUR_MS,
  type Account,
  type Group,
  type GroupWriteKind,
} from '@clubroom/domain';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { mapValues, omit, range } from 'es-toolkit';
import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { buildAccount } from '../../builders/account';
import { buildMediaUrl, SAMPLE_THUMBHASH } from '../../builders/attachment';
import { buildGroup } from '../../builders/group';
import { buildPoll } from '../../builders/poll';
import { getFirestoreAs, seedDocuments } from '../../support/rules';
import { buildMessageData, DELETION } from '../messages/createRulesChat';

const ALL_KINDS: GroupWriteKind[] = ['post', 'comment', 'message', 'reaction'];
const EDIT_TIMES = { editedAt: serverTimestamp(), updatedAt: serverTimestamp() };
const RESTRICTED = { postPolicy: 'moderators', chatPolicy: 'moderators' } as const;

const groupId = randomUUID();

function buildPause(remainingMs: number, pausedGroupId: string = groupId) {
  return { groupPauses: { [pausedGroupId]: { endsAt: Date.now() + remainingMs, reason: 'Spam' } } };
}

/** Stores a group and its member, with one post, comment and message by that member. */
async function createWriter(accountFields: Partial<Account> = {}, groupFields?: Partial<Group>) {
  const account = buildAccount({ groupIds: [groupId], ...accountFields });
  const group = buildGroup({ id: groupId, ...groupFields });
  const firestore = getFirestoreAs(account.id);
  const storedId = randomUUID();
  const message = buildMessageData(groupId, account.id);
  const content = {
    ...omit(message, ['channelId', 'senderId', 'replyToId']),
    authorId: account.id,
  };
  const post = {
    ...content,
    groupId,
    isNews: false,
    isPublicPreviewEnabled: false,
    commentCount: 0,
  };
  const contents = [
    { kind: 'post', path: collections.posts.getPath(), data: post },
    {
      kind: 'comment',
      path: collections.comments.getPath(),
      data: { ...content, postId: storedId },
    },
    { kind: 'message', path: collections.messages.getPath(groupId), data: message },
  ] as const;
  await seedDocuments({
    [`groups/${groupId}`]: group,
    [`accounts/${account.id}`]: {
      ...account,
      groupPauses: mapValues(account.groupPauses, ({ endsAt }) => ({ endsAt: new Date(endsAt) })),
    },
    ...Object.fromEntries(contents.map(({ path, data }) => [`${path}/${storedId}`, data])),
  });
  return { account, group, firestore, storedId, contents };
}

test.each<[string, Partial<Account>, Partial<Group>, GroupWriteKind[]]>([
  ['a member', {}, {}, ALL_KINDS],
  [
    'a member under a post policy',
    {},
    { postPolicy: 'moderators' },
    ['comment', 'message', 'reaction'],
  ],
  [
    'a member under a chat policy',
    {},
    { chatPolicy: 'moderators' },
    ['post', 'comment', 'reaction'],
  ],
  [
    'an organization admin under both policies',
    { isOrganizationAdmin: true },
    RESTRICTED,
    ['comment', 'reaction'],
  ],
  ['a moderator under both policies', { moderatorGroupIds: [groupId] }, RESTRICTED, ALL_KINDS],
  ['an admin under both policies', { adminGroupIds: [groupId] }, RESTRICTED, ALL_KINDS],
  ['a paused member', buildPause(HOUR_MS), {}, []],
  ['a paused moderator', { ...buildPause(HOUR_MS), moderatorGroupIds: [groupId] }, {}, []],
  ['a member whose pause has expired', buildPause(-HOUR_MS), {}, ALL_KINDS],
  ['a member who is paused in another group', buildPause(HOUR_MS, randomUUID()), {}, ALL_KINDS],
  ['an admin of an archived group', { adminGroupIds: [groupId] }, { archivedAt: 1 }, []],
])(
  'the rules and the domain agree on what %s writes',
  async (_name, accountFields, groupFields, allowedKinds) => {
    const { account, group, firestore, storedId, contents } = await createWriter(
      accountFields,
      groupFields,
    );
    const assertWrite = (kind: GroupWriteKind, write: Promise<unknown>) =>
      allowedKinds.includes(kind) ? assertSucceeds(write) : assertFails(write);

    expect(
      ALL_KINDS.filter((kind) => !getWriteRestriction(account, group, kind, Date.now())),
    ).toEqual(allowedKinds);
    const reaction = doc(
      firestore,
      collections.reactions.getDocumentPath(groupId, storedId, account.id),
    );
    await assertWrite(
      'reaction',
      setDoc(reaction, { messageId: storedId, memberId: account.id, emoji: '👍' }),
    );
    await assertSucceeds(deleteDoc(reaction));
    for (const { kind, path, data } of contents) {
      await assertWrite(kind, setDoc(doc(firestore, path, randomUUID()), data));
      await assertWrite(
        kind,
        updateDoc(doc(firestore, path, storedId), { text: 'Edited', ...EDIT_TIMES }),
      );
    }
    for (const { path } of contents)
      await assertSucceeds(updateDoc(doc(firestore, path, storedId), DELETION));
  },
);

test("the largest content stays within the rules' limit on evaluated expressions", async () => {
  const { account, firestore, storedId, contents } = await createWriter(
    { isOrganizationAdmin: true, moderatorGroupIds: [groupId], ...buildPause(-HOUR_MS) },
    RESTRICTED,
  );
  const [post] = contents;
  const url = buildMediaUrl(account.id);
  const cover = { url, thumbnailUrl: url, thumbhash: SAMPLE_THUMBHASH };
  const newsData = { ...post.data, groupId: null, isNews: true, headline: 'Headline', cover };
  const poll = buildPoll({ timezone: 'Europe/London', closesAt: new Date(Date.now() + HOUR_MS) });
  const mentionIds = range(20).map(() => randomUUID());
  const text = mentionIds.map((id) => createMentionToken(id)).join('') + '😀'.repeat(1900);
  for (const { kind, path, data } of [...contents, { ...post, data: newsData }]) {
    const attachments = range(kind === 'comment' ? 4 : 16).map((index) => ({
      kind: index < 10 ? 'photo' : 'file',
    }));
    const content = { ...data, text, mentionIds, attachments };
    const reference = doc(firestore, path, randomUUID());
    await assertSucceeds(setDoc(reference, content));
    await assertSucceeds(updateDoc(reference, { text: `${text}!`, ...EDIT_TIMES }));
    await assertSucceeds(
      setDoc(doc(firestore, path, randomUUID()), {
        ...content,
        ...(kind !== 'comment' && { poll }),
        ...(kind !== 'post' && { replyToId: storedId }),
      }),
    );
  }
});

test('no client writes a pause, a sanction notice or a policy', async () => {
  const { account, firestore } = await createWriter({
    adminGroupIds: [groupId],
    ...buildPause(HOUR_MS),
  });
  await assertFails(updateDoc(doc(firestore, 'accounts', account.id), { groupPauses: {} }));
  await assertFails(updateDoc(doc(firestore, 'accounts', account.id), { sanctionNotices: [] }));
  await assertFails(updateDoc(doc(firestore, 'groups', groupId), RESTRICTED));
});
