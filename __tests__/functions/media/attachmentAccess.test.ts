import {
  collections,
  getDirectChannelId,
  listAttachmentUrls,
  type Attachment,
} from '@clubroom/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { storeSampleAttachments } from '../../../dev/media/samples/storeSamples';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { writeMessages } from '../../../dev/seed/writeMessages';
import { deleteRemovedAttachments } from '../../../functions/src/media/deleteRemovedAttachments';
import { buildAttachment, buildMediaUrl } from '../../builders/attachment';
import { buildMessage } from '../../builders/message';
import { buildComment, buildPost } from '../../builders/post';
import {
  adminFirestore,
  createTestGroup,
  createTestMember,
  functionsContext,
  type TestMember,
} from '../../support/admin';
import { createTestClient } from '../../support/client';
import { listObjectKeys } from '../../support/devServer';
import { waitUntil } from '../../support/waitUntil';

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

/** Stores a post, its comment and a message with the results of `getAttachments`; returns their paths. */
async function storeContent(
  groupId: string | null,
  channelId: string,
  getAttachments = async () => attachments,
) {
  const post = buildPost({ authorId: author.id, groupId, attachments: await getAttachments() });
  const comment = buildComment({
    authorId: author.id,
    postId: post.id,
    attachments: await getAttachments(),
  });
  const message = buildMessage({
    senderId: author.id,
    channelId,
    attachments: await getAttachments(),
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

async function listStoredUrls(memberId: string) {
  return (await listObjectKeys(`uploads/${memberId}/`))
    .map((objectKey) => `fake://${objectKey}`)
    .sort();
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

test('deleteUploads keeps published objects and those of other members', async () => {
  const storedAttachments = await storeSampleAttachments(author.id, [
    { pdf: 'Agenda' },
    { pdf: 'Draft' },
  ]);
  const nonMemberAttachments = await storeSampleAttachments(nonMember.id, [{ pdf: 'Minutes' }]);
  const post = buildPost({ authorId: author.id, attachments: storedAttachments.slice(0, 1) });
  await storeFeedContent([post]);
  const { call } = await createTestClient(author);
  await call('deleteUploads', {
    urls: listAttachmentUrls([...storedAttachments, ...nonMemberAttachments]),
    documentPath: `posts/${post.id}`,
  });
  expect(await listStoredUrls(author.id)).toEqual(listAttachmentUrls(post.attachments));
  expect(await listStoredUrls(nonMember.id)).toEqual(listAttachmentUrls(nonMemberAttachments));
});

describe('deleteRemovedAttachments', () => {
  it('runs when a post, comment or message is edited or deleted', async () => {
    const { id } = await createTestGroup({ admins: [author] });
    const paths = await storeContent(id, id, () =>
      storeSampleAttachments(author.id, ['lake', 'books']),
    );
    const snapshots = await adminFirestore.getAll(...paths.map((path) => adminFirestore.doc(path)));
    const retainedAttachments = snapshots.map((snapshot) =>
      (snapshot.get('attachments') as Attachment[]).slice(0, 1),
    );

    await Promise.all(
      snapshots.map(({ ref }, index) => ref.update({ attachments: retainedAttachments[index] })),
    );
    await waitUntil(async () =>
      expect(await listStoredUrls(author.id)).toEqual(
        listAttachmentUrls(retainedAttachments.flat()).sort(),
      ),
    );

    await Promise.all(
      snapshots.map(({ ref }) =>
        ref.update({ attachments: [], text: '', deletedAt: Timestamp.now() }),
      ),
    );
    await waitUntil(async () => expect(await listStoredUrls(author.id)).toEqual([]));
  });

  it('never deletes another member’s object', async () => {
    const foreignAttachments = await storeSampleAttachments(nonMember.id, ['lake']);
    await deleteRemovedAttachments(functionsContext, author.id, foreignAttachments, []);
    expect(await listStoredUrls(nonMember.id)).toHaveLength(2);
  });

  it('keeps a reported object until the report is resolved', async () => {
    const storedAttachments = await storeSampleAttachments(author.id, ['lake', { pdf: 'Agenda' }]);
    const report = await storeReport(author.id, storedAttachments.slice(1));
    await deleteRemovedAttachments(functionsContext, author.id, storedAttachments, []);
    expect(await listStoredUrls(author.id)).toEqual(listAttachmentUrls(storedAttachments.slice(1)));

    await report.delete();
    await deleteRemovedAttachments(functionsContext, author.id, storedAttachments, []);
    expect(await listStoredUrls(author.id)).toEqual([]);
  });
});
