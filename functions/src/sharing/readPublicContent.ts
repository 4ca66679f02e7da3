import { collections, eventSchema, type OrganizationEvent, type Post } from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { isVisibleToAllMembers } from '../content/isVisibleToAllMembers';
import { readPost } from '../content/readPost';
import { parseDocument } from '../core/documents';

/** Returns the post only if its author allows a preview, and it is news or its group is public now. */
export async function readPublicPost(firestore: Firestore, postId: string): Promise<Post | null> {
  const post = await readPost({ firestore }, postId);
  if (!post?.isPublicPreviewEnabled || post.deletedAt !== null) return null;
  return (await isVisibleToAllMembers(firestore, post.groupId)) ? post : null;
}

export async function readPublicEvent(
  firestore: Firestore,
  eventId: string,
): Promise<OrganizationEvent | null> {
  const event = parseDocument(
    await firestore.doc(collections.events.getDocumentPath(eventId)).get(),
    eventSchema,
  );
  return event?.isPublicPreviewEnabled ? event : null;
}
