import { inboxEntrySchema, type Comment } from '@clubroom/domain';
import { storeFeedContent } from '../../../dev/seed/storeFeedContent';
import { storeTestMembers } from '../../../dev/seed/testMembers';
import { commentType } from '../../../functions/src/content/contentTypes';
import { handleContentWrite } from '../../../functions/src/content/handleContentWrite';
import { parseDocuments } from '../../../functions/src/core/documents';
import { buildComment, buildPost } from '../../builders/post';
import { createTestGroup, type TestMember } from '../../support/admin';
import { readCreationChange } from '../../support/recordChange';
import { triggerlessContext as context } from '../../support/triggerlessContext';

const { firestore } = context;

export const findDocuments = async (collectionId: string, field: string, value: string) =>
  (await firestore.collection(collectionId).where(field, '==', value).get()).docs;
export const readEntries = async ({ id }: TestMember) =>
  parseDocuments(await findDocuments('inboxEntries', 'memberId', id), inboxEntrySchema);
export const readEntryTypes = async (member: TestMember) =>
  (await readEntries(member)).map(({ type }) => type).sort();
export const readField = async (path: string, field: string) =>
  (await firestore.doc(path).get()).get(field);

export async function addComment({ id: authorId }: TestMember, fields: Partial<Comment>) {
  const comment = buildComment({ authorId, ...fields });
  await storeFeedContent([comment], firestore);
  const change = await readCreationChange(firestore.doc(`comments/${comment.id}`));
  const deliverEvent = () => handleContentWrite(context, commentType, change);
  await deliverEvent();
  return { id: comment.id, deliverEvent };
}

export async function createThread() {
  const [admin, author, ada, ben, nonMember] = await storeTestMembers(
    [{}, {}, {}, {}, {}],
    firestore,
  );
  const { id: groupId } = await createTestGroup(
    { visibility: 'hidden', admins: [admin], members: [author, ada, ben] },
    firestore,
  );
  const post = buildPost({ authorId: author.id, groupId });
  await storeFeedContent([post], firestore);
  return { admin, author, ada, ben, nonMember, groupId, postId: post.id };
}
