import { createMentionToken, EVERYONE_MENTION_ID } from '@clubroom/domain';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { buildComment } from '../../builders/post';
import {
  createInteractionScenario,
  type InteractionScenario,
} from '../interactions/createInteractionScenario';

let scenario: InteractionScenario;

beforeAll(async () => {
  scenario = await createInteractionScenario();
});

/** Replaces the text by mentions of `mentionIds`, and returns the names of the pushed members. */
function editMentions(documentPath: string, mentionIds: string[], overrides = {}) {
  const fields = { text: `Edited ${mentionIds.map(createMentionToken).join()}`, mentionIds };
  const reference = scenario.context.firestore.doc(documentPath);
  return scenario.listPushedNames(() =>
    scenario.runOperation(() => reference.update({ ...fields, ...overrides })),
  );
}

async function createMessage(channelId: string) {
  const { messageId } = await scenario.storeMessage(scenario.admin, channelId);
  return `channels/${channelId}/messages/${messageId}`;
}

async function createComment() {
  const { context, admin, pollPath } = scenario;
  const comment = buildComment({ authorId: admin.id, postId: context.firestore.doc(pollPath).id });
  await storeFeedContent([comment], context.firestore);
  return `comments/${comment.id}`;
}

test.each([
  ['post', () => scenario.publishPost({})],
  ['comment', createComment],
  ['group message', () => createMessage(scenario.group.id)],
  ['multi-person message', () => createMessage(scenario.channelId)],
])('an edit of a %s notifies a newly mentioned member once', async (_kind, createContent) => {
  const { subject, peer } = scenario;
  const documentPath = await createContent();
  expect(await editMentions(documentPath, [subject.id])).toEqual(['Subject']);
  expect(await editMentions(documentPath, [peer.id])).toEqual(['Peer']);
  expect(await editMentions(documentPath, [subject.id, peer.id])).toEqual([]);
});

test('an edit that mentions everyone notifies the group, unless the rules did not check it', async () => {
  const mentionEveryone = async (overrides = {}) =>
    editMentions(await createMessage(scenario.group.id), [EVERYONE_MENTION_ID], overrides);
  expect(await mentionEveryone({ mentionIds: [] })).toEqual([]);
  expect(await mentionEveryone()).toEqual(['Subject', 'Peer']);
});
