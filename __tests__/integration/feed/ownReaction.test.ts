import { collections, REACTION_EMOJIS } from '@clubroom/domain';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { reactionsApi } from '../../../src/api/reactions.api';
import { buildPost } from '../../builders/post';
import { adminFirestore, createTestGroup, createTestMember } from '../../support/admin';
import { openLiveQuery } from '../../support/openLiveQuery';
import { startTestStore } from '../../support/testStore';
import { waitUntil } from '../../support/waitUntil';

const [FIRST_EMOJI, SECOND_EMOJI] = REACTION_EMOJIS;

async function createPost() {
  const member = await createTestMember();
  const { id: groupId } = await createTestGroup({ admins: [member], visibility: 'hidden' });
  const post = buildPost({ groupId, authorId: member.id });
  await storeFeedContent([post]);
  const reference = adminFirestore.doc(
    collections.feedReactions.getDocumentPath(post.id, member.id),
  );
  const storeReaction = (emoji: string) =>
    reference.set({ postId: post.id, memberId: member.id, emoji });
  const openReaction = ({ store }, contentUpdatedAt: number, isChanged = false) =>
    openLiveQuery(store, reactionsApi.endpoints.getOwnReaction, {
      documentPath: collections.posts.getDocumentPath(post.id),
      contentUpdatedAt,
      isChanged,
    });
  return { member, reference, storeReaction, openReaction };
}

test('the own reaction is read again only after its content has changed', async () => {
  const { member, storeReaction, openReaction } = await createPost();
  await storeReaction(FIRST_EMOJI);
  const { storage, ...firstLaunch } = await startTestStore(member);
  await openReaction(firstLaunch, 1);
  await waitUntil(() =>
    [...storage.entries.values()].some((json) => json.includes('"changedAt":1,')),
  );
  firstLaunch.stopStore();
  await storeReaction(SECOND_EMOJI);

  const device = await startTestStore(member, { storage });

  expect((await openReaction(device, 1)).getState().value.emoji).toBe(FIRST_EMOJI);
  expect((await openReaction(device, 2)).getState().value.emoji).toBe(SECOND_EMOJI);
});

test('after a reconnection, a cached reaction follows the listener of a changed one', async () => {
  const { member, reference, storeReaction, openReaction } = await createPost();
  const device = await startTestStore(member);
  const cachedReaction = await openReaction(device, 1);
  device.setOnline(false);
  device.setOnline(true);
  expect(cachedReaction.getState()).toMatchObject({ value: null, isStale: false });
  await openReaction(device, 1, true);

  await storeReaction(FIRST_EMOJI);
  await cachedReaction.waitForState({ value: { emoji: FIRST_EMOJI } });
  await reference.delete();
  await cachedReaction.waitForState({ value: null });
});
