import type { Firestore, Query } from 'firebase-admin/firestore';

/** Returns one query each for the posts, comments and messages of `memberId`. */
export function queryAuthoredContent(firestore: Firestore, memberId: string): Query[] {
  return [
    firestore.collection('posts').where('authorId', '==', memberId),
    firestore.collection('comments').where('authorId', '==', memberId),
    firestore.collectionGroup('messages').where('senderId', '==', memberId),
  ];
}
