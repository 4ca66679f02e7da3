import { collections, MAX_PASSKEYS_PER_MEMBER } from '@clubroom/domain';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import { hashToDocumentId } from '../../core/hashToDocumentId';

export function getPasskeyReference(firestore: Firestore, credentialId: string): DocumentReference {
  return firestore.doc(collections.passkeys.getDocumentPath(hashToDocumentId(credentialId)));
}

export function queryPasskeys(firestore: Firestore, memberId: string): Query {
  return firestore
    .collection(collections.passkeys.getPath())
    .where('memberId', '==', memberId)
    .limit(MAX_PASSKEYS_PER_MEMBER);
}
