import {
  eventSchema,
  groupSchema,
  postSchema,
  type OrganizationEvent,
  type Post,
} from '@clubroom/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocument } from '../core/documents';

/** Returns the post only if its author allows a preview, and it is news or its group is public now. */
export async function readPublicPost(firestore: Firestore, postId: string): Promise<Post | null> {
  const post = parseDocument(await firestore.doc(`posts/${postId}`).get(), postSchema);
  if (!post?.isPublicPreviewEnabled || post.deletedAt !== null) return null;
  if (post.groupId === null) return post;
  const group = parseDocument(await firestore.doc(`groups/${post.groupId}`).get(), groupSchema);
  return group?.visibility === 'public' ? post : null;
}

export async function readPublicEvent(
  firestore: Firestore,
  eventId: string,
): Promise<OrganizationEvent | null> {
  const event = parseDocument(await firestore.doc(`events/${eventId}`).get(), eventSchema);
  return event?.isPublicPreviewEnabled ? event : null;
}
