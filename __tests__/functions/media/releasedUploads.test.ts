import type { CallableInput, CallableName } from '@clubroom/domain';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { deleteGroupContent } from '../../../functions/src/groups/deleteGroupContent';
import { sweepUploads } from '../../../functions/src/media/sweepUploads';
import { buildPost } from '../../builders/post';
import { adminFirestore, createTestGroup, functionsContext } from '../../support/admin';
import { createAdmin, createCaller } from '../admin/adminHelpers';
import {
  bucketOutageContext,
  listStoredUrls,
  publishComment,
  publishPost,
  readReports,
  REPORT_FORM,
  sendMessage,
  uploadPhoto,
  waitForTriggers,
} from '../content/contentHelpers';
import { callAs } from '../groups/groupHelpers';

type Caller = Awaited<ReturnType<typeof createCaller>>;

const PROFILE = { displayName: 'Ada', bio: '', joinYear: null, photoUrl: null };

function callDuringOutage<TName extends CallableName>(
  caller: Caller,
  name: TName,
  input: CallableInput<TName>,
) {
  return callAs(caller, name, input, bucketOutageContext);
}

async function setProfilePhoto(member: Caller) {
  const { url: photoUrl } = await uploadPhoto(member, 'avatars');
  await member.call('saveProfile', { ...PROFILE, photoUrl });
  return photoUrl;
}

test.each(
  Object.entries({
    'a removed profile photo': async (member: Caller) => {
      await setProfilePhoto(member);
      await callDuringOutage(member, 'saveProfile', PROFILE);
    },
    'a profile photo that an admin removed': async (member: Caller) => {
      const admin = await createAdmin();
      const documentPath = `members/${member.id}`;
      await admin.call('reportContent', { ...REPORT_FORM, documentPath });
      await setProfilePhoto(member);
      await callDuringOutage(admin, 'resolveReport', {
        reportId: (await readReports(documentPath))[0].id,
        shouldRemoveContent: true,
        shouldSuspendAuthor: false,
      });
    },
    'a discarded upload': async (member: Caller) => {
      const { url } = await uploadPhoto(member);
      await callDuringOutage(member, 'deleteUploads', { urls: [url] });
    },
    'a photo of a deleted group': async (member: Caller) => {
      const post = buildPost({ authorId: member.id, attachments: [await uploadPhoto(member)] });
      await storeFeedContent([post]);
      await deleteGroupContent(bucketOutageContext, post.groupId!);
    },
  }),
)('after a bucket outage, the sweep deletes %s', async (_, removeReference) => {
  const member = await createCaller();
  await removeReference(member);
  expect((await listStoredUrls(member)).size).toBe(1);

  await sweepUploads(functionsContext);
  expect(await listStoredUrls(member)).toEqual(new Set());
});

test('deleteUploads keeps referenced objects and those of other members', async () => {
  const [member, peer] = await Promise.all([createCaller(), createCaller()]);
  const photos = [await uploadPhoto(member), await uploadPhoto(member), await uploadPhoto(peer)];
  await sendMessage(member, peer, { attachments: [photos[0]] });

  await member.call('deleteUploads', { urls: photos.map(({ url }) => url) });
  expect(await listStoredUrls(member)).toEqual(new Set([photos[0].url]));
  expect(await listStoredUrls(peer)).toEqual(new Set([photos[2].url]));
});

test('deleteUploads keeps a sent object while its revision is not yet stored', async () => {
  const member = await createCaller();
  const photo = await uploadPhoto(member);
  const message = await sendMessage(member, await createCaller(), { attachments: [photo] });
  await waitForTriggers();
  await adminFirestore.doc(message.documentPath).delete();

  await member.call('deleteUploads', { urls: [photo.url] });
  expect(await listStoredUrls(member)).toEqual(new Set([photo.url]));
});

test('an object stays while another document refers to it, under any scheme', async () => {
  const member = await createCaller();
  const photo = await uploadPhoto(member);
  await sendMessage(member, await createCaller(), { attachments: [photo] });
  const post = await publishPost(member, (await createTestGroup({ admins: [member] })).id);
  const attachments = [{ ...photo, url: photo.url.replace('fake', 's3') }];
  await publishComment(member, post.id, { attachments });

  await post.deleteContent();
  await waitForTriggers();
  expect(await listStoredUrls(member)).toEqual(new Set([photo.url]));
});

test('a removed profile photo that a report keeps is signed for admins, not for members', async () => {
  const [member, reporter, admin] = await Promise.all([
    createCaller(),
    createCaller(),
    createAdmin(),
  ]);
  const reportedUrl = await setProfilePhoto(member);
  await reporter.call('reportContent', { ...REPORT_FORM, documentPath: `members/${member.id}` });
  const currentUrl = await setProfilePhoto(member);
  const urls = [reportedUrl, currentUrl];
  const listSignedUrls = async (caller: Caller) =>
    Object.keys((await caller.call('createDownloadUrls', { urls })).downloadUrls);

  expect(await listStoredUrls(member)).toEqual(new Set(urls));
  expect(await listSignedUrls(admin)).toEqual(urls);
  expect(await listSignedUrls(reporter)).toEqual([currentUrl]);
});
