import { collections, getDirectChannelId } from '@clubroom/domain';
import { randomUUID } from 'node:crypto';
import { storeSampleAttachments, storeSampleAvatar } from '../../../dev/media/samples/storeSamples';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildMediaUrl } from '../../builders/attachment';
import { buildMessage } from '../../builders/message';
import { buildComment, buildPost } from '../../builders/post';
import { buildRosterFields } from '../../builders/rosterEntry';
import { createTestGroup, writeDocuments } from '../../support/admin';
import { registerTestDevice } from '../../support/deviceTokens';
import { createAdmin, createCaller } from '../admin/adminHelpers';

/** Creates a member with data in every collection that can refer to one. Each value is unique. */
export async function createMemberWithData() {
  const [admin, member, peer] = await Promise.all([
    createAdmin(),
    createCaller({ email: `${randomUUID()}@example.org` }),
    createCaller(),
  ]);
  const { id: memberId, email } = member;
  const profile = {
    displayName: randomUUID(),
    bio: randomUUID(),
    photoUrl: await storeSampleAvatar(memberId, 1),
  };
  const rosterFields = { email, name: randomUUID(), membershipNumber: randomUUID() };
  const [city, website] = [randomUUID(), `example.org/${randomUUID()}`];
  await member.call('saveProfile', {
    ...profile,
    joinYear: null,
    valueChanges: { city: [city] },
    contactChanges: { website },
  });
  await admin.call('saveRosterEntry', { ...buildRosterFields(rosterFields), entryId: memberId });

  const group = await createTestGroup({ admins: [member], members: [peer] });
  const hiddenGroup = await createTestGroup({ admins: [member], visibility: 'hidden' });
  const requestGroup = await createTestGroup({ admins: [peer], visibility: 'request' });
  const requestNote = randomUUID();
  await member.call('joinGroup', { groupId: requestGroup.id, requestNote });

  const text = randomUUID();
  const channelId = getDirectChannelId(memberId, peer.id);
  const attachments = await storeSampleAttachments(memberId, ['lake']);
  const post = buildPost({
    authorId: memberId,
    groupId: group.id,
    text,
    attachments,
    isPublicPreviewEnabled: true,
  });
  const peerMessage = buildMessage({ channelId, senderId: peer.id, createdAt: Date.now() - 1 });
  const message = buildMessage({ channelId, senderId: memberId, text });
  await storeFeedContent([post, buildComment({ authorId: memberId, postId: post.id, text })]);
  await writeMessages([
    peerMessage,
    message,
    buildMessage({ channelId: group.id, senderId: memberId, text }),
  ]);

  const eventId = randomUUID();
  const createdAt = new Date();
  await writeDocuments([
    [
      `channels/${channelId}/reactions/${peerMessage.id}_${memberId}`,
      { messageId: peerMessage.id, memberId, emoji: '👍' },
    ],
    [`channels/${channelId}/participantStates/${memberId}`, { readAt: createdAt, typingAt: null }],
    [`chatPrefs/${memberId}_${channelId}`, { memberId, channelId, archived: false }],
    [`rsvps/${eventId}_${memberId}`, { eventId, memberId, status: 'going' }],
    [`blocks/${memberId}_${admin.id}`, { memberId, blockedMemberId: admin.id, createdAt }],
    [
      `blocks/${admin.id}_${memberId}`,
      { memberId: admin.id, blockedMemberId: memberId, createdAt },
    ],
    [`pendingUploads/${randomUUID()}`, { memberId, url: buildMediaUrl(memberId), createdAt }],
    [
      `emailChanges/${randomUUID()}`,
      { memberId, oldEmail: `old.${email}`, newEmail: email, changedAt: createdAt },
    ],
    [`memberSettings/${memberId}`, { isReadReceiptEnabled: true }],
    [
      `passkeys/${randomUUID()}`,
      {
        memberId,
        platform: 'ios',
        credentialId: '',
        publicKey: '',
        counter: 0,
        createdAt,
        lastUsedAt: null,
      },
    ],
  ]);
  const [token] = await Promise.all([
    registerTestDevice(member),
    member.call('requestSignInCode', { email }),
    member.call('startPasskeyRegistration', {}),
    ...[
      `members/${memberId}`,
      `posts/${post.id}`,
      collections.messages.getDocumentPath(channelId, message.id),
    ].map((documentPath) =>
      peer.call('reportContent', { documentPath, reason: 'other', details: '' }),
    ),
  ]);

  const personalValues = [
    ...Object.values(profile),
    ...Object.values(rosterFields),
    city,
    website,
    requestNote,
    token,
  ];
  return { admin, member, peer, group, hiddenGroup, post, channelId, text, personalValues };
}
