import { listMultiChannelIds } from '@clubroom/domain';
import { sortBy } from 'es-toolkit';
import { Filter } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { writeOperation } from '../../../src/api/operations/operations';
import { buildEventFields } from '../../builders/event';
import { callAs, manageMembersAs } from '../../functions/groups/groupHelpers';
import type { Scenario } from './createScenario';
import { readDocuments, readMessages } from './listCases';

/** Each action derives its parameters from one random `value`. */
export type Actions = Record<string, (value: number) => unknown>;

export const pickElement = <T>(elements: T[], value: number) => elements[value % elements.length];

/** The operations and callables of other members, and of the member's other devices. */
export function createServerActions(scenario: Scenario): Actions {
  const { member, admin, author, threads, multiChannelId, readAccount } = scenario;
  const { publicGroup, hiddenGroup, permanentGroup, deletableGroup } = scenario;
  const groupIds = [publicGroup.id, hiddenGroup.id, permanentGroup.id];

  const writeAsAuthor = (type, payload) =>
    writeOperation(scenario.authorClient.firestore, { type, payload }, author.id);
  const createContent = (destination: object, text: string) =>
    writeAsAuthor('createContent', { id: randomUUID(), destination, text, attachments: [] });
  const isJoined = async ({ id }) => (await readAccount()).groupIds.includes(id);

  /** Returns the paths of a message, a post and a comment of `author`. */
  async function pickContentPaths(value: number) {
    const threadIds = threads.map(({ id }) => id);
    const itemsByPath = {
      [`channels/${permanentGroup.id}/messages`]: await readMessages(permanentGroup.id),
      posts: await readDocuments('posts', Filter.where('groupId', 'in', groupIds)),
      comments: await readDocuments('comments', Filter.where('postId', 'in', threadIds)),
    };
    return Object.entries(itemsByPath).map(([path, items]) => {
      const candidates = items
        .filter(({ id, deletedAt }) => !deletedAt && !threadIds.includes(id))
        .filter(({ authorId, senderId }) => (authorId ?? senderId) === author.id)
        .sort((left, right) => left.createdAt - right.createdAt);
      return `${path}/${pickElement(candidates, value).id}`;
    });
  }
  const changeContent = (applyChange: (documentPath: string) => unknown) => async (value: number) =>
    Promise.all((await pickContentPaths(value)).map((path) => applyChange(path)));

  return {
    sendMessages: async (value) => {
      const channelIds = [...groupIds, scenario.directChannelId, multiChannelId];
      for (const channelId of [permanentGroup.id, pickElement(channelIds, value)])
        await createContent({ kind: 'message', channelId, replyToId: null }, `Message ${value}`);
    },
    createPost: (value) => {
      const groupId = pickElement(groupIds, value);
      return createContent({ kind: 'post', groupId, isPublicPreviewEnabled: false }, 'Post');
    },
    createComment: (value) =>
      createContent({ kind: 'comment', postId: pickElement(threads, value).id }, 'Comment'),
    editContent: changeContent((documentPath) =>
      writeAsAuthor('editContent', { documentPath, text: randomUUID() }),
    ),
    deleteContent: changeContent((documentPath) =>
      writeAsAuthor('deleteContent', { documentPath }),
    ),
    removeContent: changeContent((documentPath) =>
      callAs(admin, 'removeContent', { documentPath }),
    ),
    addReactions: changeContent((documentPath) =>
      writeAsAuthor('setReaction', { documentPath, emoji: '❤️' }),
    ),
    togglePin: async () => {
      const { id: postId, groupId } = threads[2];
      const posts = await readDocuments('posts', Filter.where('groupId', '==', groupId));
      const isPinned = !posts.some(({ pinnedAt }) => pinnedAt);
      await callAs(admin, 'setPostPinned', { groupId, postId, isPinned });
    },
    createEvent: (value) =>
      callAs(admin, 'saveEvent', {
        eventId: randomUUID(),
        groupId: pickElement(groupIds, value),
        fields: buildEventFields(),
      }),
    cancelEvent: async (value) => {
      const events = await readDocuments('events', Filter.where('groupId', 'in', groupIds));
      await callAs(admin, 'cancelEvent', {
        eventId: pickElement(sortBy(events, ['startsAt']), value).id,
      });
    },
    renameGroup: (value) =>
      callAs(admin, 'updateGroup', { groupId: pickElement(groupIds, value), name: randomUUID() }),
    leaveOrJoinGroup: async () =>
      callAs(member, (await isJoined(publicGroup)) ? 'leaveGroup' : 'joinGroup', {
        groupId: publicGroup.id,
      }),
    removeOrAddMember: async () =>
      manageMembersAs(admin, hiddenGroup, (await isJoined(hiddenGroup)) ? 'remove' : 'add', member),
    removeOrAddParticipant: async () => {
      const input = { channelId: multiChannelId, memberId: member.id, memberIds: [member.id] };
      const isParticipant = listMultiChannelIds(await readAccount()).includes(multiChannelId);
      await callAs(admin, isParticipant ? 'removeChatParticipant' : 'addChatParticipants', input);
    },
    deleteGroup: async () => {
      if (!(await isJoined(deletableGroup))) return;
      const { id: groupId, name: typedName } = deletableGroup;
      await manageMembersAs(admin, deletableGroup, 'remove', member, author);
      await callAs(admin, 'deleteGroup', { groupId, typedName });
    },
  };
}
