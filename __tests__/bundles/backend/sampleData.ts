import { accountSchema, collections, HOUR_MS } from '@clubroom/domain';
import { pick } from 'es-toolkit';
import { buildAttachment } from '../../builders/attachment';
import { buildChannel, buildLastMessage } from '../../builders/channel';
import { buildEvent } from '../../builders/event';
import { buildGroup, buildMembership } from '../../builders/group';
import { buildDirectory, buildMember } from '../../builders/member';
import { buildMessage } from '../../builders/message';
import { buildComment, buildPost } from '../../builders/post';

const createdAt = Date.now() - HOUR_MS;
const attachments = [
  buildAttachment(),
  buildAttachment({ kind: 'video', mime: 'video/mp4', fileName: 'Walk.mp4', order: 1 }),
  buildAttachment({ kind: 'file', mime: 'application/pdf', fileName: 'Agenda.pdf', order: 2 }),
];

export const ownMember = buildMember({
  displayName: 'Noor Example',
  bio: 'Runs the club.',
  badges: ['admin'],
});
export const otherMember = buildMember({
  displayName: 'Zoë Müller',
  bio: 'Keeps bees.',
  joinedAt: createdAt,
});
export const group = buildGroup({ memberCount: 2 });
export const invitingGroup = buildGroup({ name: 'Sailing', rules: ['Wear a life jacket.'] });
export const event = buildEvent({ createdBy: ownMember.id });
const authorId = otherMember.id;
export const post = buildPost({
  groupId: group.id,
  authorId,
  text: 'Next month’s book 📚',
  attachments,
  commentCount: 1,
  createdAt,
});
export const comment = buildComment({
  postId: post.id,
  authorId,
  text: 'I have a spare copy.',
  createdAt,
});
export const message = buildMessage({
  channelId: group.id,
  senderId: authorId,
  attachments,
  createdAt,
});
export const account = accountSchema.parse({
  id: ownMember.id,
  email: 'admin@example.org',
  status: 'active',
  isOrganizationAdmin: true,
  groupIds: [group.id],
  adminGroupIds: [group.id],
  termsAcceptedAt: createdAt,
});

const members = [ownMember, otherMember];
const lastMessage = buildLastMessage(pick(message, ['id', 'senderId', 'text', 'createdAt']));

export const documentsByPath: Record<string, object> = Object.fromEntries([
  [collections.accounts.getDocumentPath(account.id), account],
  [collections.groups.getDocumentPath(group.id), group],
  [collections.channels.getDocumentPath(group.id), buildChannel({ id: group.id, lastMessage })],
  [collections.messages.getDocumentPath(group.id, message.id), message],
  [collections.posts.getDocumentPath(post.id), post],
  [collections.comments.getDocumentPath(comment.id), comment],
  [collections.events.getDocumentPath(event.id), event],
  ...members.map((member) => [collections.members.getDocumentPath(member.id), member]),
  ...members.map(({ id: memberId }) => [
    collections.groupMemberships.getDocumentPath(group.id, memberId),
    buildMembership({
      groupId: group.id,
      memberId,
      role: memberId === account.id ? 'admin' : 'member',
    }),
  ]),
  [
    collections.fieldShards.getDocumentPath('city', '0'),
    {
      fieldId: 'city',
      entries: JSON.stringify({ [otherMember.id]: ['Zürich'] }),
      updatedAt: createdAt,
    },
  ],
  ...buildDirectory(members).value.map((entries, shardIndex) => [
    collections.directoryShards.getDocumentPath(String(shardIndex)),
    { entries, updatedAt: createdAt },
  ]),
]);
