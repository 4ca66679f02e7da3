import {
  collections,
  getDirectChannelId,
  listAttachmentUrls,
  type Attachment,
} from '@clubroom/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { buildAttachment, buildMediaUrl } from '../../builders/attachment';
import { buildMessage } from '../../builders/message';
import { buildComment, buildPost } from '../../builders/post';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  type TestMember,
} from '../../support/admin';
import { createTestClient } from '../../support/client';

let author: TestMember;
let participant: TestMember;
let nonMember: TestMember;
let organizationAdmin: TestMember;
let attachments: Attachment[];

beforeEach(async () => {
  [author, participant, nonMember, organizationAdmin] = await Promise.all([
    createTestMember(),
    createTestMember(),
    createTestMember(),
    createTestMember({ isOrganizationAdmin: true }),
  ]);
  attachments = [
    buildAttachment({ url: buildMediaUrl(author.id), thumbnailUrl: buildMediaUrl(author.id) }),
  ];
});

/** Stores a post, its comment and a message with `attachments`; returns their paths. */
async function storeContent(groupId: string | null, channelId: string) {
  const post = buildPost({ authorId: author.id, groupId, attachments });
  const comment = buildComment({
    authorId: author.id,
    postId: post.id,
    attachments,
  });
  const message = buildMessage({
    senderId: author.id,
    channelId,
    attachments,
  });
  await Promise.all([storeFeedContent([post, comment]), writeMessages([message])]);
  return [
    `posts/${post.id}`,
    `comments/${comment.id}`,
    collections.messages.getDocumentPath(channelId, message.id),
  ] as const;
}

async function storeReport(authorId: string, reportedAttachments: Attachment[]) {
  const reference = adminFirestore.doc(`reports/${randomUUID()}`);
  await reference.set({
    documentPath: `posts/${randomUUID()}`,
    authorId,
    reporterId: participant.id,
    reason: 'spam',
    details: '',
    text: '',
    attachments: reportedAttachments,
    createdAt: Timestamp.now(),
  });
  return reference;
}

async function listSignedUrls(
  member: TestMember,
  documentPaths: readonly string[],
  urls: string[] = [],
) {
  const { call } = await createTestClient(member);
  return Object.keys(
    (await call('createDownloadUrls', { documentPaths: [...documentPaths], urls })).downloadUrls,
  );
}

describe('createDownloadUrls', () => {
  it.each(['public', 'request', 'hidden'] as const)(
    'follows the access to a %s group',
    async (visibility) => {
      const { id } = await createTestGroup({
        admins: [author],
        members: [participant],
        visibility,
      });
      const [postPath, commentPath, messagePath] = await storeContent(id, id);
      const urls = listAttachmentUrls(attachments);
      for (const path of [postPath, commentPath, messagePath]) {
        const expected = visibility === 'public' && path !== messagePath ? urls : [];
        expect(await listSignedUrls(participant, [path])).toEqual(urls);
        expect(await listSignedUrls(nonMember, [path], urls)).toEqual(expected);
        expect(await listSignedUrls(organizationAdmin, [path], urls)).toEqual(expected);
      }
    },
  );

  it('signs news for everyone and a direct message for its participants only', async () => {
    const [newsPath, commentPath, messagePath] = await storeContent(
      null,
      getDirectChannelId(author.id, participant.id),
    );
    expect(await listSignedUrls(nonMember, [newsPath, `posts/${randomUUID()}`])).toHaveLength(2);
    expect(await listSignedUrls(nonMember, [commentPath])).toHaveLength(2);
    expect(await listSignedUrls(participant, [messagePath])).toHaveLength(2);
    expect(await listSignedUrls(organizationAdmin, [messagePath])).toEqual([]);
    // News would appear in the feeds of other tests.
    await adminFirestore.doc(newsPath).delete();
  });

  it('does not sign a comment of a removed post', async () => {
    const { id } = await createTestGroup({ admins: [author], members: [participant] });
    const [postPath, commentPath] = await storeContent(id, id);
    await adminFirestore.doc(postPath).update({ deletedAt: Timestamp.now() });
    expect(await listSignedUrls(participant, [commentPath])).toEqual([]);
  });

  it('does not sign another member’s object that a document refers to', async () => {
    const { id } = await createTestGroup({ admins: [author] });
    attachments = [
      buildAttachment({
        url: buildMediaUrl(nonMember.id),
        thumbnailUrl: buildMediaUrl(nonMember.id),
      }),
    ];
    expect(await listSignedUrls(author, await storeContent(id, id))).toEqual([]);
  });

  it('signs avatars and the caller’s own uploads without a document', async () => {
    const expected = [buildMediaUrl(nonMember.id, 'avatars'), buildMediaUrl(author.id)];
    expect(
      await listSignedUrls(
        author,
        [],
        [...expected, buildMediaUrl(nonMember.id), 'fake://avatars/'],
      ),
    ).toEqual(expected);
  });

  it('signs a report’s copy for organization admins, unless it is about them', async () => {
    const { path } = await storeReport(author.id, attachments);
    const ownReport = await storeReport(organizationAdmin.id, [
      buildAttachment({ url: buildMediaUrl(organizationAdmin.id) }),
    ]);
    expect(await listSignedUrls(organizationAdmin, [path, ownReport.path])).toEqual(
      listAttachmentUrls(attachments),
    );
    expect(await listSignedUrls(participant, [path])).toEqual([]);
  });

  it('rejects the path of any other collection', async () => {
    await expect(listSignedUrls(author, [`accounts/${author.id}`])).rejects.toThrow(
      'invalid_input',
    );
  });
});
