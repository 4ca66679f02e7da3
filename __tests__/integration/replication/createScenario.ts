import { accountSchema, DAY_MS, getDirectChannelId, HOUR_MS, MINUTE_MS } from '@clubroom/domain';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildMessage } from '../../builders/message';
import { buildComment, buildPost } from '../../builders/post';
import { callAs, createMembers } from '../../functions/groups/groupHelpers';
import { adminFirestore, createTestGroup } from '../../support/admin';
import { createTestClient } from '../../support/client';
import { createTestEvent } from '../../support/events';

/** Returns times of two days ago, each of which occurs three times. */
function listPastTimes(count: number) {
  const startMs = Date.now() - 2 * DAY_MS;
  return range(count).map((index) => startMs + Math.floor(index / 3) * MINUTE_MS);
}

/** Stores the groups and chats of `member`, with more than one page of each kind of content. */
export async function createScenario() {
  const [member, admin, author, blockedMember] = await createMembers(4);
  const roles = { admins: [admin], members: [member, author] };
  const groups = [
    await createTestGroup(roles),
    await createTestGroup({ ...roles, visibility: 'hidden', isEarlierChatHidden: true }),
    await createTestGroup({ ...roles, visibility: 'request' }),
    await createTestGroup(roles),
  ];
  const [publicGroup, hiddenGroup, permanentGroup, deletableGroup] = groups;
  const directChannelId = getDirectChannelId(member.id, author.id);
  const { channelId: multiChannelId } = await callAs(admin, 'createChat', {
    idempotencyKey: randomUUID(),
    memberIds: [member.id, author.id],
    name: 'Planning',
  });

  const buildMessages = (channelId: string, count: number) =>
    listPastTimes(count).map((createdAt, index) => {
      const text = index % 10 === 0 ? `https://example.org/${index}` : `Message ${index}`;
      return buildMessage({ channelId, senderId: author.id, text, createdAt });
    });
  const posts = listPastTimes(48).map((createdAt, index) =>
    buildPost({ groupId: groups[index % groups.length].id, authorId: author.id, createdAt }),
  );
  const threads = posts.slice(0, 3).map(({ id, groupId }) => ({ kind: 'post', id, groupId }));
  const comments = listPastTimes(24).map((createdAt) =>
    buildComment({ postId: threads[2].id, authorId: author.id, createdAt }),
  );
  await Promise.all([
    writeMessages([
      ...buildMessages(permanentGroup.id, 160),
      ...[publicGroup.id, hiddenGroup.id, deletableGroup.id].flatMap((id) => buildMessages(id, 5)),
    ]),
    storeFeedContent([...posts, ...comments]),
    ...range(24).map((index) => {
      const startsAt = Date.now() + (index + 40) * DAY_MS;
      const times = { startsAt, endsAt: startsAt + HOUR_MS, updatedAt: Date.now() - DAY_MS };
      const groupId = groups[index % groups.length].id;
      return createTestEvent({ ...times, groupId, createdBy: admin.id });
    }),
  ]);

  return {
    ...{ member, admin, author, blockedMember },
    ...{ groups, publicGroup, hiddenGroup, permanentGroup, deletableGroup },
    ...{ directChannelId, multiChannelId, threads },
    authorClient: await createTestClient(author),
    readAccount: async ({ id } = member) =>
      accountSchema.parse({ ...(await adminFirestore.doc(`accounts/${id}`).get()).data(), id }),
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
